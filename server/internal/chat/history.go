package chat

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"covestly/internal/database"
)

// MaxChangeCount is the largest catch-up; a client that is further behind loads the newest page.
const MaxChangeCount = 200

// HistoryPage is a run of messages, newest first.
type HistoryPage struct {
	Messages []Message
	HasMore  bool
	// Revision is the conversation's revision in the snapshot that Messages was read from.
	Revision int64
}

// ChangeSet holds the messages that were created or changed up to Revision, in display order.
type ChangeSet struct {
	Messages []Message
	Revision int64
	// RequiresReload means that the client cannot catch up from its revision. Messages is empty.
	RequiresReload bool
}

// ListMessages returns up to limit messages before a sequence number. It returns ErrNotFound
// unless userID is a participant.
func (s *Service) ListMessages(ctx context.Context, userID, conversationID string, beforeSequenceNumber int64, limit int) (HistoryPage, error) {
	var page HistoryPage
	err := s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		reader, err := findParticipant(tx, userID, conversationID)
		if err != nil {
			return err
		}
		page.Revision = reader.ConversationRevision
		page.Messages, err = findMessages(tx.
			Where("conversation_id = ? AND sequence_number < ?", conversationID, beforeSequenceNumber).
			Order("sequence_number DESC").Limit(limit + 1))
		return err
	})
	if len(page.Messages) > limit {
		page.Messages, page.HasMore = page.Messages[:limit], true
	}
	return page, err
}

// ListChanges returns what changed after afterRevision. It returns ErrNotFound unless userID is a
// participant.
func (s *Service) ListChanges(ctx context.Context, userID, conversationID string, afterRevision int64) (ChangeSet, error) {
	var changes ChangeSet
	err := s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		reader, err := findParticipant(tx, userID, conversationID)
		if err != nil {
			return err
		}
		changes.Revision = reader.ConversationRevision
		if afterRevision > changes.Revision || changes.Revision-afterRevision > MaxChangeCount {
			changes.RequiresReload = true
			return nil
		}
		// Each branch of the union reads one range of its own index.
		changes.Messages, err = findMessages(tx.Where(`id IN (
			SELECT id FROM messages WHERE conversation_id = @conversation AND sequence_number > @revision
			UNION
			SELECT id FROM messages WHERE conversation_id = @conversation AND revision > @revision AND revision > sequence_number
			UNION
			SELECT id FROM deleted_senders AS deletion CROSS JOIN messages INDEXED BY messages_by_sequence_number USING (conversation_id, sender_id)
			WHERE conversation_id = @conversation AND deletion.revision > @revision
		)`, map[string]any{"conversation": conversationID, "revision": afterRevision}).Limit(MaxChangeCount + 1))
		return err
	})
	// An account deletion changes any number of messages in one revision.
	if len(changes.Messages) > MaxChangeCount {
		changes.Messages, changes.RequiresReload = nil, true
	}
	slices.SortFunc(changes.Messages, func(first, second Message) int {
		return cmp.Compare(first.SequenceNumber, second.SequenceNumber)
	})
	return changes, err
}

// GetMessage returns one message. It returns ErrNotFound unless userID is a participant.
func (s *Service) GetMessage(ctx context.Context, userID, conversationID, messageID string) (Message, error) {
	return findReadableMessage(s.db.Read(ctx), userID, conversationID, messageID)
}

func findReadableMessage(query *gorm.DB, userID, conversationID, messageID string) (Message, error) {
	return findMessage(query.
		Where("id = ? AND conversation_id = ?", messageID, conversationID).
		Where("EXISTS (SELECT 1 FROM participants WHERE conversation_id = visible_messages.conversation_id AND user_id = ?)", userID))
}

func findMessage(query *gorm.DB) (Message, error) {
	return database.FindOne[Message](preloadMessageRelations(query))
}

func findMessages(query *gorm.DB) ([]Message, error) {
	var messages []Message
	if err := preloadMessageRelations(query).Find(&messages).Error; err != nil {
		return nil, fmt.Errorf("find messages: %w", err)
	}
	return messages, nil
}

func preloadMessageRelations(query *gorm.DB) *gorm.DB {
	return query.Preload("Sender").Preload("ReplyToMessage.Sender")
}
