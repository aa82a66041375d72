package group

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/database"
)

// isInDeletedGroup checks the record of the deletion, because a client can reuse a deleted group's id.
const isInDeletedGroup = "group_id = (SELECT group_id FROM deleted_groups WHERE group_id = ?)"

// groupRemovals keeps the group's cascade short. Pending invites stay, so that their invitees are told.
var groupRemovals = []database.BulkWrite{
	{Table: "deal_interests", Key: "user_id, deal_id", Condition: "deal_id IN (SELECT id FROM deals WHERE " + isInDeletedGroup + ")"},
	{Table: "deals", Condition: isInDeletedGroup},
	{Table: "group_invites", Condition: isInDeletedGroup + " AND status <> 'pending'"},
}

// Delete deletes a group (owner only) in short transactions, of which the first makes the deletion
// irreversible. When it returns nil, nothing of the group can be read.
func (s *Service) Delete(ctx context.Context, ownerID, groupID string) error {
	return s.Remove(ctx, Group{ID: groupID, OwnerID: ownerID}, func(tx *gorm.DB) error {
		_, err := findOwnedView(tx, ownerID, groupID)
		return err
	})
}

// Remove is Delete without its permission check. It runs prepare in the first transaction.
func (s *Service) Remove(ctx context.Context, group Group, prepare func(*gorm.DB) error) error {
	// A group with many deals can outlast the request's timeout.
	ctx = context.WithoutCancel(ctx)
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		if err := prepare(tx); err != nil {
			return err
		}
		return recordDeletion(tx, group.ID)
	})
	if err != nil {
		return err
	}
	return s.finishDeletion(ctx, group)
}

// FinishDeletions resumes the deletions that were interrupted.
func (s *Service) FinishDeletions(ctx context.Context) error {
	var groups []Group
	err := s.db.Read(ctx).Where("id IN deleted_groups").Find(&groups).Error
	if err != nil {
		return fmt.Errorf("list deleted groups: %w", err)
	}
	for _, group := range groups {
		err = errors.Join(err, s.finishDeletion(ctx, group))
	}
	return err
}

func recordDeletion(tx *gorm.DB, groupID string) error {
	return tx.Exec("INSERT OR IGNORE INTO deleted_groups (group_id) SELECT id FROM groups WHERE id = ?", groupID).Error
}

// finishDeletion ends with the group's row. Its trigger makes the conversation unreachable, and
// chat.Service.PurgeDeletedConversations later removes the messages.
func (s *Service) finishDeletion(ctx context.Context, group Group) error {
	for _, write := range groupRemovals {
		if err := s.db.WriteInBatches(ctx, write, group.ID); err != nil {
			return err
		}
	}
	return s.writeAndPublish(ctx, group.OwnerID, group.ID, func(tx *gorm.DB) error {
		return tx.Where("id IN deleted_groups").Delete(&group).Error
	})
}
