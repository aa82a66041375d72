package chat

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
)

// DeleteMessage clears a message for everyone. It returns ErrNotFound unless userID can read the
// message, and ErrForbidden unless userID sent it or owns its group.
func (s *Service) DeleteMessage(ctx context.Context, userID, conversationID, messageID string) (Message, error) {
	var change Change
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		message, err := findReadableMessage(tx, userID, conversationID, messageID)
		if err != nil {
			return err
		}
		if err := checkCanDelete(tx, userID, message); err != nil {
			return err
		}
		change, err = ClearMessage(tx, messageID)
		return err
	})
	if err != nil {
		return Message{}, err
	}
	s.PublishChange(change)
	return change.Message, nil
}

// ClearMessage clears a message's content in the caller's transaction, without checking any
// permission; pass the result to PublishChange after the commit. It returns ErrNotFound for an
// unknown messageID, and changes nothing in a message that is already cleared.
func ClearMessage(tx *gorm.DB, messageID string) (Change, error) {
	message, err := findMessage(tx.Where("id = ?", messageID))
	if err != nil || message.IsDeleted {
		return Change{Message: message}, err
	}
	if err := clearContent(tx, message); err != nil {
		return Change{}, fmt.Errorf("clear message %s: %w", messageID, err)
	}
	change := Change{deletedDealID: message.DealID}
	if change.Message, err = findMessage(tx.Where("id = ?", messageID)); err != nil {
		return Change{}, err
	}
	change.RecipientIDs, err = listParticipantIDs(tx, message.ConversationID)
	return change, err
}

func clearContent(tx *gorm.DB, message Message) error {
	err := tx.Model(&conversation{ID: message.ConversationID}).Update("revision", gorm.Expr("revision + 1")).Error
	if err != nil {
		return err
	}
	return tx.Table("messages").Where("id = ?", message.ID).Updates(map[string]any{
		"text":                "",
		"image_key":           nil,
		"reply_to_message_id": nil,
		"deal_id":             nil,
		"is_deleted":          true,
		"revision":            gorm.Expr("(SELECT revision FROM conversations WHERE id = ?)", message.ConversationID),
	}).Error
}

func checkCanDelete(tx *gorm.DB, userID string, message Message) error {
	if message.SenderID != nil && *message.SenderID == userID {
		return nil
	}
	isGroupOwner, err := database.Exists(tx.Model(&conversation{}).
		Joins("JOIN groups ON groups.id = conversations.group_id").
		Where("conversations.id = ? AND groups.owner_id = ?", message.ConversationID, userID))
	if err != nil || isGroupOwner {
		return err
	}
	return apperror.ErrForbidden.WithMessage("only its sender or the group's owner may delete message %s", message.ID)
}
