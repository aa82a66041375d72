package group

import (
	"cmp"
	"context"

	"gorm.io/gorm"

	"covestly/internal/chat"
	"covestly/internal/database"
	"covestly/internal/file"
	"covestly/internal/realtime"
	"covestly/internal/search"
	"covestly/internal/user"
)

// Draft describes a new group.
type Draft struct {
	// ID is optional. Repeating a Create with the same ID returns the first group.
	ID          string
	Name        string
	Description string
	Visibility  Visibility
	PhotoKey    *string
}

// Changes lists the fields to edit. A nil field is unchanged.
type Changes struct {
	Name        *string
	Description *string
	Visibility  *Visibility
	// PhotoKey points to an empty string to remove the photo.
	PhotoKey *string
}

// Create creates a group and its conversation, with ownerID as the only member.
func (s *Service) Create(ctx context.Context, ownerID string, draft Draft) (View, error) {
	group := Group{
		ID: cmp.Or(draft.ID, database.NewID()), Name: draft.Name, Description: draft.Description,
		Visibility: draft.Visibility, OwnerID: ownerID, PhotoKey: draft.PhotoKey,
	}
	return s.changeGroup(ctx, ownerID, group.ID, func(tx *gorm.DB) error {
		return database.CreateOnce(tx.Model(&Group{}).Where("owner_id = ?", ownerID), group.ID, func() error {
			if err := s.createLimiter.Allow(ownerID); err != nil {
				return err
			}
			return s.insertGroup(tx, group)
		})
	})
}

func (s *Service) insertGroup(tx *gorm.DB, group Group) error {
	if err := checkIDNamesNoUser(tx, group.ID); err != nil {
		return err
	}
	if group.PhotoKey != nil {
		if _, err := file.Attach(tx, group.OwnerID, *group.PhotoKey, file.PurposeGroupPhoto); err != nil {
			return err
		}
	}
	if err := tx.Create(&group).Error; err != nil {
		return err
	}
	if err := tx.Create(&Member{GroupID: group.ID, UserID: group.OwnerID, Role: RoleOwner}).Error; err != nil {
		return err
	}
	if _, err := chat.CreateGroupConversation(tx, group.ID, group.OwnerID, s.clock.Now()); err != nil {
		return err
	}
	return updateSearchIndex(tx, group)
}

// checkIDNamesNoUser keeps the ids of groups and users disjoint. The index of the deal feed names an
// audience by either, so a group with a user's id would share that user's range.
func checkIDNamesNoUser(tx *gorm.DB, groupID string) error {
	isUserID, err := database.Exists(tx.Model(&user.User{}).Where("id = ?", groupID))
	if isUserID {
		return database.ErrIDTaken
	}
	return err
}

// Update edits a group (owner only). It returns ErrHistoryPrivate when a change
// to public would show other members' private messages to whoever joins.
func (s *Service) Update(ctx context.Context, ownerID, groupID string, changes Changes) (View, error) {
	return s.changeGroup(ctx, ownerID, groupID, func(tx *gorm.DB) error {
		view, err := findOwnedView(tx, ownerID, groupID)
		if err != nil {
			return err
		}
		group := view.Group
		group.Name = *cmp.Or(changes.Name, &group.Name)
		group.Description = *cmp.Or(changes.Description, &group.Description)
		group.Visibility = *cmp.Or(changes.Visibility, &group.Visibility)

		if view.Visibility == VisibilityPrivate && group.Visibility == VisibilityPublic {
			hasPrivateHistory, err := chat.HasGroupMessagesFromOthers(tx, groupID, ownerID)
			if err != nil {
				return err
			}
			if hasPrivateHistory {
				return ErrHistoryPrivate
			}
		}
		group.PhotoKey, err = file.ReplaceAttachment(tx, ownerID, group.PhotoKey, changes.PhotoKey, file.PurposeGroupPhoto)
		if err != nil {
			return err
		}
		if err := tx.Model(&group).Select("name", "description", "visibility", "photo_key").Updates(group).Error; err != nil {
			return err
		}
		return updateSearchIndex(tx, group)
	})
}

func updateSearchIndex(tx *gorm.DB, group Group) error {
	if group.Visibility == VisibilityPrivate {
		return search.UnindexGroup(tx, group.ID)
	}
	return search.IndexGroup(tx, group.ID, group.Name, group.Description)
}

// changeGroup is writeAndPublish for a write after which actorID still sees the group.
func (s *Service) changeGroup(ctx context.Context, actorID, groupID string, write func(*gorm.DB) error) (view View, err error) {
	err = s.writeAndPublish(ctx, actorID, groupID, func(tx *gorm.DB) error {
		if err := write(tx); err != nil {
			return err
		}
		view, err = findView(tx, actorID, groupID)
		return err
	})
	return view, err
}

// writeAndPublish runs write in a transaction. After the commit it tells
// actorID, and those who were members or invitees before it, to refetch the group.
func (s *Service) writeAndPublish(ctx context.Context, actorID, groupID string, write func(*gorm.DB) error) error {
	var recipientIDs []string
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		err := tx.Raw(`
			SELECT @actorID
			UNION SELECT user_id FROM group_members WHERE group_id = @groupID
			UNION SELECT invitee_id FROM group_invites WHERE group_id = @groupID AND status = 'pending'`,
			map[string]any{"actorID": actorID, "groupID": groupID}).Scan(&recipientIDs).Error
		if err != nil {
			return err
		}
		return write(tx)
	})
	if err != nil {
		return err
	}
	s.hub.PublishResourceChanged(realtime.ResourceGroup, groupID, recipientIDs...)
	return nil
}
