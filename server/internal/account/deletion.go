package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/auth"
	"covestly/internal/database"
	"covestly/internal/group"
	"covestly/internal/user"
)

// deletedAccount records a deletion until the user's row is gone.
type deletedAccount struct {
	UserID string `gorm:"primaryKey"`
	// IsDetached means that nothing of the account can be read any more.
	IsDetached bool
}

// ListOwnedGroups returns the groups that Delete would delete, largest first.
func (s *Service) ListOwnedGroups(ctx context.Context, userID string) ([]group.Group, error) {
	var groups []group.Group
	if err := s.db.Read(ctx).Where("owner_id = ?", userID).Order("member_count DESC, id").Find(&groups).Error; err != nil {
		return nil, fmt.Errorf("list owned groups: %w", err)
	}
	return groups, nil
}

// Delete deletes an account in short transactions, of which the first makes the deletion irreversible.
// When it returns nil, nothing of the account can be read. FinishDeletions does the rest, also after
// a failure. It returns the errors of auth.Service.ConfirmPassword.
func (s *Service) Delete(ctx context.Context, userID, password string) error {
	member, err := s.auth.ConfirmPassword(ctx, userID, "password", password)
	if err != nil {
		return err
	}
	// A large account can outlast the request's timeout.
	ctx = context.WithoutCancel(ctx)
	if err := s.db.Write(ctx, func(tx *gorm.DB) error { return s.recordDeletion(tx, member) }); err != nil {
		return fmt.Errorf("record deletion of account %s: %w", userID, err)
	}
	// The app signs out when its socket closes, and would not wait for the response.
	defer s.hub.CloseUserSockets(userID)
	return s.detachAccount(ctx, userID)
}

// recordDeletion leaves the member suspended, a state that every feature handles, until they are detached.
func (s *Service) recordDeletion(tx *gorm.DB, member user.User) error {
	if err := auth.RevokeUserCredentials(tx, member); err != nil {
		return err
	}
	if err := tx.Model(&user.User{ID: member.ID}).Update("suspended_at", s.clock.Now()).Error; err != nil {
		return err
	}
	return tx.Create(&deletedAccount{UserID: member.ID}).Error
}

// detachAccount removes or hides everything of a deleted account, unless that is done. A request and
// the periodic job that call it at the same time share one run.
func (s *Service) detachAccount(ctx context.Context, userID string) error {
	_, err, _ := s.detachments.Do(userID, func() (any, error) {
		isPending, err := database.Exists(s.db.Read(ctx).Model(&deletedAccount{}).Where("user_id = ? AND NOT is_detached", userID))
		if err != nil || !isPending {
			return nil, err
		}
		return nil, s.removeAccountRecords(ctx, userID)
	})
	if err != nil {
		return fmt.Errorf("detach account %s: %w", userID, err)
	}
	return nil
}

func (s *Service) removeAccountRecords(ctx context.Context, userID string) error {
	stale := staleRecords{}
	// A later attempt cannot tell whom the batches of a failed one affected.
	defer stale.publish(s.hub)
	if err := stale.addRelations(s.db.Read(ctx), userID); err != nil {
		return err
	}
	for _, write := range accountRemovals {
		if err := s.db.WriteInBatches(database.WithoutOwnerScope(ctx), write, sql.Named("userID", userID)); err != nil {
			return err
		}
	}
	conversationIDs, err := s.chat.HideSenderMessages(ctx, userID)
	if err != nil {
		return err
	}
	if err := stale.addConversations(s.db.Read(ctx), userID, conversationIDs); err != nil {
		return err
	}
	return s.db.Write(ctx, func(tx *gorm.DB) error { return anonymizeUser(tx, userID) })
}

// anonymizeUser frees the email address and the handle: an id is valid as neither.
func anonymizeUser(tx *gorm.DB, userID string) error {
	err := tx.Model(&user.User{ID: userID}).Updates(map[string]any{
		"email": userID, "handle": userID, "display_name": "", "about_me": "", "interests": "[]", "photo_key": nil,
	}).Error
	if err != nil {
		return err
	}
	return tx.Model(&deletedAccount{UserID: userID}).Update("is_detached", true).Error
}

// FinishDeletions resumes the deletions that were interrupted, and then removes what is left of each
// deleted account: its messages' content and the user's row.
func (s *Service) FinishDeletions(ctx context.Context) error {
	var userIDs []string
	err := s.db.Read(ctx).Model(&deletedAccount{}).Order("is_detached").Pluck("user_id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("list deleted accounts: %w", err)
	}
	// One account's failure must not hold up the others.
	for _, userID := range userIDs {
		err = errors.Join(err, s.finishDeletion(ctx, userID))
	}
	return err
}

func (s *Service) finishDeletion(ctx context.Context, userID string) error {
	if err := s.detachAccount(ctx, userID); err != nil {
		return err
	}
	if err := s.chat.PurgeSenderMessages(ctx, userID); err != nil {
		return err
	}
	// The cascades remove any row that a request in flight wrote during the deletion.
	return s.db.Write(ctx, func(tx *gorm.DB) error { return tx.Delete(&user.User{ID: userID}).Error })
}
