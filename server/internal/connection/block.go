package connection

import (
	"context"
	"errors"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/realtime"
	"covestly/internal/user"
)

// Block is one member's block of another.
type Block struct {
	BlockerID string `gorm:"primaryKey"`
	BlockedID string `gorm:"primaryKey"`
	CreatedAt time.Time
	Blocked   user.Summary `gorm:"->;foreignKey:BlockedID"`
}

// Block makes blockerID block blockedID. It ends their connection and pending
// request, and a trigger revokes the pending group invites between them.
func (s *Service) Block(ctx context.Context, blockerID, blockedID string) error {
	if blockerID == blockedID {
		return apperror.NewFieldError("id", apperror.FieldInvalid, "id must not be the caller's id")
	}
	var isVisibleToBlocked bool
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		if _, err := database.FindOne[user.Summary](tx.Where("id = ?", blockedID).Scopes(user.ExcludeDeleted)); err != nil {
			return err
		}
		// A declined request stays, or a block and an unblock would reset its cooldown.
		deletion := selectBetween(tx, blockerID, blockedID).Where("status <> ?", StatusDeclined).Delete(&Connection{})
		pair := []string{blockerID, blockedID}
		hasInvite, err := database.Exists(tx.Table("group_invites").Where("inviter_id IN ? AND invitee_id IN ? AND status = 'pending'", pair, pair))
		if err := errors.Join(deletion.Error, err); err != nil {
			return err
		}
		isVisibleToBlocked = deletion.RowsAffected > 0 || hasInvite
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&Block{BlockerID: blockerID, BlockedID: blockedID}).Error
	})
	if err != nil {
		return err
	}
	s.hub.PublishResourceChanged(realtime.ResourceConnection, blockedID, blockerID)
	// An event without a visible change would disclose the block.
	if isVisibleToBlocked {
		s.hub.PublishResourceChanged(realtime.ResourceConnection, blockerID, blockedID)
	}
	return nil
}

// Unblock lifts the block of blockedID by blockerID. It restores no connection.
func (s *Service) Unblock(ctx context.Context, blockerID, blockedID string) error {
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Delete(&Block{BlockerID: blockerID, BlockedID: blockedID}).Error
	})
	if err != nil {
		return err
	}
	s.hub.PublishResourceChanged(realtime.ResourceConnection, blockedID, blockerID)
	return nil
}

// ListBlocks returns the blocks that blockerID made, newest first.
func (s *Service) ListBlocks(ctx context.Context, blockerID string, request database.PageRequest) (database.Page[Block], error) {
	query := s.db.Read(ctx).Preload("Blocked").Where("blocker_id = ?", blockerID)
	return database.Paginate(query, request, database.Keyset[Block]{
		Columns:    []string{"created_at", "blocked_id"},
		Descending: true,
		GetValues:  func(block Block) []any { return []any{block.CreatedAt, block.BlockedID} },
	})
}

// CheckContactable returns nil if senderID may send recipientID a request or an
// invite, and otherwise apperror.ErrNotFound, ErrMemberBlocked or ErrMemberUnavailable.
func CheckContactable(tx *gorm.DB, senderID, recipientID string) error {
	recipient, err := database.FindOne[user.User](tx.Select("id", "suspended_at").Where("id = ?", recipientID).Scopes(user.ExcludeDeleted))
	if err != nil {
		return err
	}
	var blockerIDs []string
	pair := []string{senderID, recipientID}
	err = tx.Model(&Block{}).Where("blocker_id IN ? AND blocked_id IN ?", pair, pair).Pluck("blocker_id", &blockerIDs).Error
	switch {
	case err != nil:
		return err
	case slices.Contains(blockerIDs, senderID):
		return ErrMemberBlocked
	case len(blockerIDs) > 0, recipient.SuspendedAt != nil:
		return ErrMemberUnavailable
	default:
		return nil
	}
}
