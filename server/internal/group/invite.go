package group

import (
	"context"
	"time"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/connection"
	"covestly/internal/database"
	"covestly/internal/notification"
	"covestly/internal/push"
	"covestly/internal/realtime"
	"covestly/internal/user"
)

// InviteStatus is the stage of an Invite.
type InviteStatus string

// The statuses of an Invite.
const (
	InvitePending  InviteStatus = "pending"
	InviteAccepted InviteStatus = "accepted"
	InviteDeclined InviteStatus = "declined"
	InviteRevoked  InviteStatus = "revoked"
)

// Invite is an owner's offer to join a group.
type Invite struct {
	ID        string
	GroupID   string
	InviterID string
	InviteeID string
	Status    InviteStatus
	CreatedAt time.Time
	Inviter   user.Summary `gorm:"->;foreignKey:InviterID"`
	Invitee   user.Summary `gorm:"->;foreignKey:InviteeID"`
	// Group is the group as the caller sees it.
	Group View `gorm:"-"`
}

// TableName names the table for GORM.
func (Invite) TableName() string { return "group_invites" }

// Invite invites inviteeID to a group (owner only), or returns their pending
// invite. It returns ErrAlreadyMember, ErrFull or an error of connection.CheckContactable.
func (s *Service) Invite(ctx context.Context, ownerID, groupID, inviteeID string) (Invite, error) {
	var invite Invite
	var isCreated bool
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		view, err := findOwnedView(tx, ownerID, groupID)
		if err != nil {
			return err
		}
		if isCreated, err = s.insertInvite(tx, view.Group, inviteeID); err != nil {
			return err
		}
		invite, err = database.FindOne[Invite](selectPendingInvites(tx).Where("group_id = ? AND invitee_id = ?", groupID, inviteeID))
		invite.Group = view
		return err
	})
	if err != nil {
		return Invite{}, err
	}
	if isCreated {
		s.publishInviteChange(invite)
		s.notifications.Notify(notification.Notification{
			RecipientIDs: []string{inviteeID},
			Category:     notification.CategoryInvites,
			Payload: push.Payload{
				Title: "Group invite", Body: invite.Inviter.DisplayName + " invited you to " + invite.Group.Name + ".",
				Target: push.TargetInvitations,
			},
		})
	}
	return invite, nil
}

func (s *Service) insertInvite(tx *gorm.DB, group Group, inviteeID string) (isCreated bool, err error) {
	if err := connection.CheckContactable(tx, group.OwnerID, inviteeID); err != nil {
		return false, err
	}
	memberships, err := findMemberships(tx, group.ID, []string{inviteeID})
	switch membership := memberships[inviteeID]; {
	case err != nil, membership == MembershipInvited:
		return false, err
	case membership == MembershipMember, membership == MembershipOwner:
		return false, ErrAlreadyMember
	case group.MemberCount >= MaxMemberCount:
		return false, ErrFull
	}
	if err := s.inviteLimiter.Allow(group.OwnerID); err != nil {
		return false, err
	}
	invite := Invite{ID: database.NewID(), GroupID: group.ID, InviterID: group.OwnerID, InviteeID: inviteeID, Status: InvitePending}
	return true, tx.Create(&invite).Error
}

// AcceptInvite adds userID to the group that invited them, and changes nothing
// when repeated. It returns ErrInviteNotPending, or ErrFull with the invite left pending.
func (s *Service) AcceptInvite(ctx context.Context, userID, inviteID string) (View, error) {
	invite, err := findOwnInvite(s.db.Read(ctx), userID, inviteID)
	if err != nil {
		return View{}, err
	}
	if invite.InviteeID != userID {
		return View{}, apperror.ErrForbidden.WithMessage("only the invitee can accept invite %s", inviteID)
	}
	return s.changeGroup(ctx, userID, invite.GroupID, func(tx *gorm.DB) error {
		memberships, err := findMemberships(tx, invite.GroupID, []string{userID})
		if err != nil {
			return err
		}
		if memberships[userID] != MembershipInvited && memberships[userID] != MembershipMember {
			return ErrInviteNotPending
		}
		return addMember(tx, userID, invite.GroupID)
	})
}

// DeclineInvite declines an invite sent to userID. It returns ErrInviteNotPending.
func (s *Service) DeclineInvite(ctx context.Context, userID, inviteID string) error {
	return s.closeInvite(ctx, userID, inviteID, InviteDeclined)
}

// RevokeInvite revokes an invite that ownerID sent. It returns ErrInviteNotPending.
func (s *Service) RevokeInvite(ctx context.Context, ownerID, inviteID string) error {
	return s.closeInvite(ctx, ownerID, inviteID, InviteRevoked)
}

func (s *Service) closeInvite(ctx context.Context, userID, inviteID string, status InviteStatus) error {
	var invite Invite
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		invite, err = findOwnInvite(tx, userID, inviteID)
		switch {
		case err != nil:
			return err
		case status == InviteDeclined && userID != invite.InviteeID, status == InviteRevoked && userID != invite.InviterID:
			return apperror.ErrForbidden.WithMessage("the caller cannot set invite %s to %s", inviteID, status)
		case invite.Status != InvitePending && invite.Status != status:
			return ErrInviteNotPending
		default:
			return updateInviteStatus(tx, inviteID, status)
		}
	})
	if err != nil {
		return err
	}
	s.publishInviteChange(invite)
	return nil
}

func findOwnInvite(tx *gorm.DB, userID, inviteID string) (Invite, error) {
	return database.FindOne[Invite](tx.Where("id = ? AND ? IN (inviter_id, invitee_id)", inviteID, userID))
}

func updateInviteStatus(tx *gorm.DB, inviteID string, status InviteStatus) error {
	return tx.Model(&Invite{ID: inviteID}).Update("status", status).Error
}

func (s *Service) publishInviteChange(invite Invite) {
	s.hub.PublishResourceChanged(realtime.ResourceInvitation, invite.ID, invite.InviterID, invite.InviteeID)
}
