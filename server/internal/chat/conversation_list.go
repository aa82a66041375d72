package chat

import (
	"context"

	"gorm.io/gorm"

	"covestly/internal/database"
)

// The order is sorted from the member's own conversations. An index for it would need a write for
// every participant on every message.
var conversationKeyset = database.Keyset[conversation]{
	Columns:    []string{"last_message_at", "id"},
	Descending: true,
	GetValues:  func(row conversation) []any { return []any{row.LastMessageAt, row.ID} },
}

// ListConversations returns the conversations of userID, latest message first. A direct
// conversation appears once it has a message.
func (s *Service) ListConversations(ctx context.Context, userID string, request database.PageRequest) (database.Page[ConversationView], error) {
	var page database.Page[ConversationView]
	err := s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		query := tx.Model(&conversation{}).
			Select("id", "last_message_at").
			Where("id IN (SELECT conversation_id FROM participants WHERE user_id = ?)", userID).
			Where("kind = ? OR last_message_id IS NOT NULL", KindGroup)
		rows, err := database.Paginate(query, request, conversationKeyset)
		if err != nil {
			return err
		}
		conversationIDs := make([]string, len(rows.Items))
		for index, row := range rows.Items {
			conversationIDs[index] = row.ID
		}
		page.NextCursor = rows.NextCursor
		page.Items, err = findViews(tx, userID, conversationIDs)
		return err
	})
	return page, err
}
