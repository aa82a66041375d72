package group

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/chat"
	"covestly/internal/database"
	"covestly/internal/user"
)

// Role is a member's rank in a group.
type Role string

// The roles of a Member.
const (
	RoleOwner  Role = "owner"
	RoleMember Role = "member"
)

// Member is a user who belongs to a group.
type Member struct {
	GroupID  string `gorm:"primaryKey"`
	UserID   string `gorm:"primaryKey"`
	Role     Role
	JoinedAt time.Time    `gorm:"autoCreateTime"`
	User     user.Summary `gorm:"->;foreignKey:UserID"`
}

// TableName names the table for GORM.
func (Member) TableName() string { return "group_members" }

// groupRemoval records that the owner removed a member.
type groupRemoval struct {
	GroupID string `gorm:"primaryKey"`
	UserID  string `gorm:"primaryKey"`
}

// Join adds userID to a public group, or to one that invited them. It changes
// nothing for a member. It returns ErrFull or ErrInviteRequired.
func (s *Service) Join(ctx context.Context, userID, groupID string) (View, error) {
	return s.changeGroup(ctx, userID, groupID, func(tx *gorm.DB) error {
		return addMember(tx, userID, groupID)
	})
}

func addMember(tx *gorm.DB, userID, groupID string) error {
	view, err := findView(tx, userID, groupID)
	switch {
	case err != nil, view.isMember():
		return err
	case view.Membership == MembershipRemoved:
		return ErrInviteRequired
	case view.MemberCount >= MaxMemberCount:
		return ErrFull
	}
	if view.Membership == MembershipInvited {
		err := errors.Join(
			updateInviteStatus(tx, view.InviteID, InviteAccepted),
			tx.Delete(&groupRemoval{GroupID: groupID, UserID: userID}).Error,
		)
		if err != nil {
			return err
		}
	}
	if err := tx.Create(&Member{GroupID: groupID, UserID: userID, Role: RoleMember}).Error; err != nil {
		return err
	}
	return chat.AddGroupParticipant(tx, groupID, userID)
}

// Leave removes userID from a group. An owner gets ErrOwnerCannotLeave while
// other members remain, and otherwise deletes the group by leaving.
func (s *Service) Leave(ctx context.Context, userID, groupID string) error {
	var isDeleted bool
	err := s.writeAndPublish(ctx, userID, groupID, func(tx *gorm.DB) error {
		view, err := findView(tx, userID, groupID)
		switch {
		case err != nil:
			return err
		case view.Membership != MembershipOwner:
			return deleteMember(tx, userID, groupID)
		case view.MemberCount > 1:
			return ErrOwnerCannotLeave
		default:
			isDeleted = true
			return recordDeletion(tx, groupID)
		}
	})
	if err != nil || !isDeleted {
		return err
	}
	return s.finishDeletion(ctx, Group{ID: groupID, OwnerID: userID})
}

// RemoveMember removes userID from a group until they are invited again (owner
// only). It returns ErrOwnerCannotLeave for the owner's own id.
func (s *Service) RemoveMember(ctx context.Context, ownerID, groupID, userID string) error {
	return s.writeAndPublish(ctx, ownerID, groupID, func(tx *gorm.DB) error {
		if _, err := findOwnedView(tx, ownerID, groupID); err != nil {
			return err
		}
		if userID == ownerID {
			return ErrOwnerCannotLeave
		}
		if err := deleteMember(tx, userID, groupID); err != nil {
			return err
		}
		return tx.Create(&groupRemoval{GroupID: groupID, UserID: userID}).Error
	})
}

func deleteMember(tx *gorm.DB, userID, groupID string) error {
	deletion := tx.Delete(&Member{GroupID: groupID, UserID: userID})
	if deletion.Error != nil {
		return deletion.Error
	}
	if deletion.RowsAffected == 0 {
		return apperror.ErrNotFound.WithMessage("user %s is not a member of group %s", userID, groupID)
	}
	return chat.RemoveGroupParticipant(tx, groupID, userID)
}

// ListMembers returns a group's members: the owner, then the newest first.
// Only a member may list them.
func (s *Service) ListMembers(ctx context.Context, viewerID, groupID string, request database.PageRequest) (page database.Page[Member], err error) {
	err = s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		view, err := findView(tx, viewerID, groupID)
		if err != nil {
			return err
		}
		if !view.isMember() {
			return apperror.ErrForbidden.WithMessage("the caller is not a member of group %s", groupID)
		}
		page, err = database.Paginate(tx.Preload("User").Where("group_id = ?", groupID), request, database.Keyset[Member]{
			Columns:    []string{"role", "joined_at", "user_id"},
			Descending: true,
			GetValues:  func(member Member) []any { return []any{string(member.Role), member.JoinedAt, member.UserID} },
		})
		return err
	})
	return page, err
}
