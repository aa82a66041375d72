package chat

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"covestly/internal/database"
)

// CreateGroupConversation creates a group's conversation in the caller's transaction, with its
// owner as the first participant, and returns the conversation's id.
func CreateGroupConversation(tx *gorm.DB, groupID, ownerID string, now time.Time) (string, error) {
	row := conversation{ID: database.NewID(), Kind: KindGroup, GroupID: &groupID, LastMessageAt: now}
	if err := tx.Create(&row).Error; err != nil {
		return "", fmt.Errorf("create conversation of group %s: %w", groupID, err)
	}
	return row.ID, AddGroupParticipant(tx, groupID, ownerID)
}

// AddGroupParticipant adds a member to a group's conversation in the caller's transaction. The
// member can read the whole history, and none of it counts as unread.
func AddGroupParticipant(tx *gorm.DB, groupID, userID string) error {
	row, err := database.FindOne[conversation](tx.Where("group_id = ?", groupID))
	if err != nil {
		return fmt.Errorf("find conversation of group %s: %w", groupID, err)
	}
	return tx.Create(&participant{ConversationID: row.ID, UserID: userID, ReadSequenceNumber: row.Revision}).Error
}

// RemoveGroupParticipant removes a member from a group's conversation in the caller's transaction.
// No message that commits later reaches the member.
func RemoveGroupParticipant(tx *gorm.DB, groupID, userID string) error {
	return tx.Where("conversation_id = (SELECT id FROM conversations WHERE group_id = ?) AND user_id = ?", groupID, userID).
		Delete(&participant{}).Error
}

// HasGroupMessagesFromOthers reports whether anyone but ownerID has posted in a group.
func HasGroupMessagesFromOthers(tx *gorm.DB, groupID, ownerID string) (bool, error) {
	return database.Exists(tx.Table("messages").
		Where("conversation_id = (SELECT id FROM conversations WHERE group_id = ?)", groupID).
		Where("sender_id IS DISTINCT FROM ?", ownerID))
}
