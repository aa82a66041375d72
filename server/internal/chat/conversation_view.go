package chat

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"covestly/internal/user"
)

// unreadCountExpression counts the messages that the row "participant" has not read, apart from
// those that a group shows collapsed. It stops at 100, so its cost does not grow with a backlog.
const unreadCountExpression = `(SELECT count(*) FROM (
	SELECT 1 FROM messages
	WHERE conversation_id = participant.conversation_id AND sequence_number > participant.read_sequence_number
		AND sender_id <> participant.user_id AND NOT is_deleted
		AND NOT EXISTS (SELECT 1 FROM deleted_senders WHERE conversation_id = messages.conversation_id AND sender_id = messages.sender_id)
		AND (sender_id = participant.peer_id
			OR NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = participant.user_id AND blocked_id = sender_id))
	LIMIT 100) AS unread)`

const viewQuery = `
SELECT conversation.*, participant.peer_id, participant.read_sequence_number, participant.is_muted,
	` + unreadCountExpression + ` AS unread_count,
	` + canPostExpression + ` AS can_post,
	peer.read_sequence_number AS peer_read_sequence_number,
	groups.name AS group_name, groups.photo_key AS group_photo_key, groups.owner_id AS group_owner_id,
	groups.visibility = 'private' AS group_is_private, groups.member_count AS group_member_count
FROM participants AS participant
JOIN conversations AS conversation ON conversation.id = participant.conversation_id
LEFT JOIN participants AS peer ON peer.conversation_id = conversation.id AND peer.user_id = participant.peer_id
LEFT JOIN groups ON groups.id = conversation.group_id
WHERE participant.conversation_id IN ? AND participant.user_id = ?
ORDER BY conversation.last_message_at DESC, conversation.id DESC`

// ConversationView is a conversation as one participant sees it.
type ConversationView struct {
	ID                     string
	Kind                   Kind
	Revision               int64
	LastMessageID          *string
	LastMessageAt          time.Time
	ReadSequenceNumber     int64
	PeerReadSequenceNumber int64
	UnreadCount            int
	IsMuted                bool
	CanPost                bool
	// GroupID is nil, and Group is zero, in a direct conversation.
	GroupID *string
	Group   GroupSummary `gorm:"embedded;embeddedPrefix:group_"`
	// PeerID and Peer are nil in a group, and once the peer's account is deleted.
	PeerID *string
	Peer   *user.Summary `gorm:"-"`

	LastMessage *Message `gorm:"-"`
	// BlockedUserIDs are, in a group, the members whom the viewer blocked.
	BlockedUserIDs []string `gorm:"-"`
	// ParticipantIDs is nil in lists.
	ParticipantIDs []string `gorm:"-"`
}

// GroupSummary is what a conversation shows of its group.
type GroupSummary struct {
	Name        string
	PhotoKey    *string
	OwnerID     string
	IsPrivate   bool
	MemberCount int
}

// findViews returns the views of those conversationIDs in which userID takes part, latest message
// first, with a fixed number of statements.
func findViews(tx *gorm.DB, userID string, conversationIDs []string) ([]ConversationView, error) {
	var views []ConversationView
	if err := tx.Raw(viewQuery, conversationIDs, userID).Find(&views).Error; err != nil {
		return nil, fmt.Errorf("find conversations: %w", err)
	}
	if err := loadPeers(tx, views); err != nil {
		return nil, err
	}
	if err := loadLastMessages(tx, views); err != nil {
		return nil, err
	}
	return views, loadBlockedUserIDs(tx, userID, views)
}

func loadPeers(tx *gorm.DB, views []ConversationView) error {
	var peerIDs []string
	for _, view := range views {
		if view.PeerID != nil {
			peerIDs = append(peerIDs, *view.PeerID)
		}
	}
	peers, err := user.FindSummaries(tx, peerIDs)
	if err != nil {
		return err
	}
	for index, view := range views {
		if view.PeerID != nil {
			views[index].Peer = new(peers[*view.PeerID])
		}
	}
	return nil
}

func loadLastMessages(tx *gorm.DB, views []ConversationView) error {
	var messageIDs []string
	viewsByID := make(map[string]*ConversationView, len(views))
	for index, view := range views {
		viewsByID[view.ID] = &views[index]
		if view.LastMessageID != nil {
			messageIDs = append(messageIDs, *view.LastMessageID)
		}
	}
	messages, err := findMessages(tx.Where("id IN ?", messageIDs))
	for index, message := range messages {
		viewsByID[message.ConversationID].LastMessage = &messages[index]
	}
	return err
}

func loadBlockedUserIDs(tx *gorm.DB, userID string, views []ConversationView) error {
	var blockedUserIDs []string
	if err := tx.Raw("SELECT blocked_id FROM blocks WHERE blocker_id = ?", userID).Find(&blockedUserIDs).Error; err != nil {
		return fmt.Errorf("find blocked members: %w", err)
	}
	for index, view := range views {
		if view.Kind == KindGroup {
			views[index].BlockedUserIDs = blockedUserIDs
		}
	}
	return nil
}
