package chat

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"covestly/internal/database"
)

// PurgeInterval is the period of the jobs that remove the messages which a deletion has hidden.
const PurgeInterval = 5 * time.Second

// senderPurge writes to the rows what the view visible_messages shows of them.
var senderPurge = database.BulkWrite{
	Table: "messages",
	Condition: `sender_id = @senderID
		AND EXISTS (SELECT 1 FROM deleted_senders WHERE conversation_id = messages.conversation_id AND sender_id = @senderID)`,
	Assignments: `sender_id = NULL, text = '', image_key = NULL, reply_to_message_id = NULL, deal_id = NULL, is_deleted = TRUE,
		revision = (SELECT revision FROM deleted_senders WHERE conversation_id = messages.conversation_id AND sender_id = @senderID)`,
}

// HideSenderMessages makes every message of senderID read as cleared, in one new revision of each
// conversation, and returns the ids of those conversations. senderID must be a participant of none.
// Repeating it takes no further revision.
func (s *Service) HideSenderMessages(ctx context.Context, senderID string) ([]string, error) {
	var conversationIDs []string
	err := s.db.Read(ctx).Table("messages").Distinct().Where("sender_id = ?", senderID).Pluck("conversation_id", &conversationIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list conversations of sender %s: %w", senderID, err)
	}
	for batch := range slices.Chunk(conversationIDs, database.BatchSize) {
		if err := s.db.Write(ctx, func(tx *gorm.DB) error { return insertDeletedSender(tx, senderID, batch) }); err != nil {
			return nil, fmt.Errorf("hide messages of sender %s: %w", senderID, err)
		}
	}
	return conversationIDs, nil
}

func insertDeletedSender(tx *gorm.DB, senderID string, conversationIDs []string) error {
	const isUnmarked = `id IN @conversationIDs
		AND NOT EXISTS (SELECT 1 FROM deleted_senders WHERE conversation_id = conversations.id AND sender_id = @senderID)`
	args := map[string]any{"senderID": senderID, "conversationIDs": conversationIDs}
	if err := tx.Exec("UPDATE conversations SET revision = revision + 1 WHERE "+isUnmarked, args).Error; err != nil {
		return err
	}
	return tx.Exec(`INSERT INTO deleted_senders (conversation_id, sender_id, revision)
		SELECT id, @senderID, revision FROM conversations WHERE `+isUnmarked, args).Error
}

// PurgeSenderMessages clears the rows that HideSenderMessages hid. No reader sees a difference.
func (s *Service) PurgeSenderMessages(ctx context.Context, senderID string) error {
	return s.db.WriteInBatches(ctx, senderPurge, sql.Named("senderID", senderID))
}

// PurgeDeletedConversations removes the conversations that lost their group or their last
// participant, with their messages.
func (s *Service) PurgeDeletedConversations(ctx context.Context) error {
	var conversationIDs []string
	if err := s.db.Read(ctx).Table("deleted_conversations").Pluck("conversation_id", &conversationIDs).Error; err != nil {
		return fmt.Errorf("list deleted conversations: %w", err)
	}
	for _, conversationID := range conversationIDs {
		if err := s.db.WriteInBatches(ctx, database.BulkWrite{Table: "messages", Condition: "conversation_id = ?"}, conversationID); err != nil {
			return err
		}
		if err := s.db.Write(ctx, func(tx *gorm.DB) error { return tx.Delete(&conversation{ID: conversationID}).Error }); err != nil {
			return fmt.Errorf("delete conversation %s: %w", conversationID, err)
		}
	}
	return nil
}
