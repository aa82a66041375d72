package account

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/auth"
	"covestly/internal/group"
	"covestly/internal/realtime"
)

// selectStaleRecords lists what other members' apps must refetch once @userID is deleted.
const selectStaleRecords = `
	WITH peers (id) AS (
		SELECT addressee_id FROM connections WHERE requester_id = @userID
		UNION SELECT requester_id FROM connections WHERE addressee_id = @userID
		UNION SELECT blocker_id FROM blocks WHERE blocked_id = @userID
		UNION SELECT user_id FROM participants WHERE peer_id = @userID
	), affected_groups (id) AS (
		SELECT group_id FROM group_members WHERE user_id = @userID
		UNION SELECT group_id FROM group_invites WHERE invitee_id = @userID AND status = 'pending'
		-- A group that the member has left still holds their messages.
		UNION SELECT group_id FROM conversations WHERE id IN (SELECT conversation_id FROM messages WHERE sender_id = @userID)
	), affected_deals (id, audience_id) AS (
		-- One event refreshes every deal on a screen, so one deal stands for each audience.
		SELECT max(id), audience_id FROM deals WHERE poster_id = @userID OR group_id IN (SELECT id FROM groups WHERE owner_id = @userID)
		GROUP BY audience_id
	)
	SELECT 'connection' AS resource, @userID AS id, id AS recipient_id FROM peers
	UNION SELECT 'group', group_id, user_id FROM group_members WHERE group_id IN affected_groups
	UNION SELECT 'group', group_id, invitee_id FROM group_invites WHERE inviter_id = @userID AND status = 'pending'
	UNION SELECT 'deal', id, peer_id FROM affected_deals JOIN connection_edges ON user_id = audience_id
	UNION SELECT 'deal', id, user_id FROM affected_deals JOIN group_members ON group_id = audience_id
	UNION SELECT 'deal', id, poster_id FROM deals WHERE id IN (SELECT deal_id FROM deal_interests WHERE user_id = @userID)`

type staleRecord struct {
	Resource    realtime.Resource
	ID          string
	RecipientID string
}

// ListOwnedGroups returns the groups that Delete would delete, largest first.
func (s *Service) ListOwnedGroups(ctx context.Context, userID string) ([]group.Group, error) {
	var groups []group.Group
	if err := s.db.Read(ctx).Where("owner_id = ?", userID).Order("member_count DESC, id").Find(&groups).Error; err != nil {
		return nil, fmt.Errorf("list owned groups: %w", err)
	}
	return groups, nil
}

// Delete deletes an account in one transaction. The schema's cascades and triggers remove everything
// that depends on the user's row, and queue the blobs for the cleanup job.
// It returns the errors of auth.Service.ConfirmPassword.
func (s *Service) Delete(ctx context.Context, userID, password string) error {
	member, err := s.auth.ConfirmPassword(ctx, userID, "password", password)
	if err != nil {
		return err
	}

	var staleRecords []staleRecord
	// A long message history can outlast the request's timeout, which would undo every attempt.
	err = s.db.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
		if err := tx.Raw(selectStaleRecords, sql.Named("userID", userID)).Scan(&staleRecords).Error; err != nil {
			return fmt.Errorf("list stale records: %w", err)
		}
		// The password may have changed while bcrypt ran.
		deletion := tx.Where("password_hash = ?", member.PasswordHash).Delete(&member)
		if deletion.Error == nil && deletion.RowsAffected == 0 {
			return auth.ErrIncorrectPassword
		}
		return deletion.Error
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}

	s.hub.CloseUserSockets(userID)
	for _, record := range staleRecords {
		s.hub.PublishResourceChanged(record.Resource, record.ID, record.RecipientID)
	}
	return nil
}
