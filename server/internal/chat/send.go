package chat

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/file"
	"covestly/internal/notification"
	"covestly/internal/push"
	"covestly/internal/realtime"
)

// Draft is a message to store. It needs a text, an image or a deal.
type Draft struct {
	ConversationID string
	SenderID       string
	// ClientID is unique for the sender, and makes a repeated send return the first message.
	ClientID         string
	Text             string
	ImageKey         *string
	ReplyToMessageID *string
	DealID           *string
}

// SendMessage stores a draft and, once it is committed, publishes it and acknowledges it to origin.
// It returns ErrRateLimited or the errors of InsertMessage.
func (s *Service) SendMessage(draft Draft, origin *realtime.Socket) error {
	if err := s.messageLimiter.Allow(draft.SenderID); err != nil {
		return err
	}
	var change Change
	return s.batchWriter.write(
		func(tx *gorm.DB) (err error) {
			change, err = InsertMessage(tx, draft, s.clock.Now())
			return err
		},
		func() {
			change.Origin = origin
			s.PublishChange(change)
		},
	)
}

// InsertMessage stores a draft in the caller's transaction; pass the result to PublishChange after
// the commit. Before writing anything, it returns ErrNotFound to a sender who is no participant,
// ErrConnectionRequired, a validation error, or the error of file.Attach.
func InsertMessage(tx *gorm.DB, draft Draft, now time.Time) (Change, error) {
	var originalID string
	err := database.BindQuery(tx, "SELECT id FROM messages WHERE sender_id = ? AND client_id = ?", draft.SenderID, draft.ClientID).
		Row().Scan(&originalID)
	if errors.Is(err, sql.ErrNoRows) {
		return insertNewMessage(tx, draft, now)
	}
	if err != nil {
		return Change{}, fmt.Errorf("find message by clientId: %w", err)
	}
	original, err := findMessage(tx.Where("id = ?", originalID))
	return Change{Message: original}, err
}

func insertNewMessage(tx *gorm.DB, draft Draft, now time.Time) (Change, error) {
	state, err := findPostingState(tx, draft.ConversationID, draft.SenderID)
	if err != nil {
		return Change{}, err
	}
	if draft.Text == "" && draft.ImageKey == nil && draft.DealID == nil {
		return Change{}, apperror.NewFieldError("text", apperror.FieldRequired, "text must not be empty without imageKey")
	}
	quotedMessage, err := findQuotedMessage(tx, draft)
	if err != nil {
		return Change{}, err
	}
	if draft.ImageKey != nil {
		if _, err := file.Attach(tx, draft.SenderID, *draft.ImageKey, file.PurposeMessageImage); err != nil {
			return Change{}, err
		}
	}

	message := Message{
		ID:               database.NewID(),
		ConversationID:   draft.ConversationID,
		SenderID:         &draft.SenderID,
		Sender:           &state.sender,
		ClientID:         draft.ClientID,
		SequenceNumber:   state.revision + 1,
		Revision:         state.revision + 1,
		Text:             draft.Text,
		ImageKey:         draft.ImageKey,
		ReplyToMessageID: draft.ReplyToMessageID,
		ReplyToMessage:   quotedMessage,
		DealID:           draft.DealID,
		// The database keeps milliseconds, and the event must equal a later fetch.
		SentAt: now.UTC().Truncate(time.Millisecond),
	}
	if err := appendMessage(tx, message); err != nil {
		return Change{}, fmt.Errorf("append message to conversation %s: %w", draft.ConversationID, err)
	}
	return Change{Message: message, RecipientIDs: state.participantIDs, notification: buildNotification(state, message)}, nil
}

func findQuotedMessage(tx *gorm.DB, draft Draft) (*Message, error) {
	if draft.ReplyToMessageID == nil {
		return nil, nil
	}
	quotedMessage, err := database.FindOne[Message](
		tx.Preload("Sender").Where("id = ? AND conversation_id = ?", *draft.ReplyToMessageID, draft.ConversationID))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, apperror.NewFieldError("replyToMessageId", apperror.FieldInvalid,
			"replyToMessageId must be a message of this conversation, got %s", *draft.ReplyToMessageID)
	}
	return &quotedMessage, err
}

func appendMessage(tx *gorm.DB, message Message) error {
	err := tx.Exec(`
		INSERT INTO messages (id, conversation_id, sender_id, client_id, sequence_number, revision,
			text, image_key, reply_to_message_id, deal_id, sent_at, is_deleted)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, FALSE)`,
		message.ID, message.ConversationID, message.SenderID, message.ClientID, message.SequenceNumber, message.Revision,
		message.Text, message.ImageKey, message.ReplyToMessageID, message.DealID, message.SentAt,
	).Error
	if err != nil {
		return err
	}
	return tx.Exec("UPDATE conversations SET revision = ?, last_message_id = ?, last_message_at = ? WHERE id = ?",
		message.Revision, message.ID, message.SentAt, message.ConversationID).Error
}

func buildNotification(state postingState, message Message) notification.Notification {
	payload := push.Payload{
		Title:    state.sender.DisplayName,
		Body:     message.Text,
		Target:   push.TargetConversation,
		TargetID: message.ConversationID,
	}
	switch {
	case message.DealID != nil:
		payload.Body = "Shared a deal"
	case message.Text == "":
		payload.Body = "Sent a photo"
	}
	if state.groupName != nil {
		payload.Title, payload.Body = *state.groupName, state.sender.DisplayName+": "+payload.Body
	}
	return notification.Notification{
		RecipientIDs: state.listPushRecipientIDs(),
		Category:     notification.CategoryMessages,
		Payload:      payload,
	}
}
