package chat

import (
	"time"

	"covestly/internal/user"
)

// Kind distinguishes direct from group conversations.
type Kind string

// The conversation kinds.
const (
	KindDirect Kind = "direct"
	KindGroup  Kind = "group"
)

// Message is a row of the messages table. Deleting it clears the content and keeps the row.
type Message struct {
	ID             string
	ConversationID string
	// SenderID and Sender are nil once the sender's account is deleted.
	SenderID *string
	Sender   *user.Summary
	ClientID string
	// SequenceNumber is the conversation's revision at creation, and the display order.
	SequenceNumber int64
	// Revision is the conversation's revision at the latest change of this message.
	Revision         int64
	Text             string
	ImageKey         *string
	ReplyToMessageID *string
	ReplyToMessage   *Message
	DealID           *string
	IsDeleted        bool
	SentAt           time.Time
}

// TableName makes GORM read messages through the view that applies unfinished deletions. A write
// names the table messages.
func (Message) TableName() string { return "visible_messages" }

type conversation struct {
	ID            string
	Kind          Kind
	GroupID       *string
	Revision      int64
	LastMessageID *string
	LastMessageAt time.Time
}

type participant struct {
	ConversationID     string `gorm:"primaryKey"`
	UserID             string `gorm:"primaryKey"`
	PeerID             *string
	ReadSequenceNumber int64
	IsMuted            bool
	// ConversationRevision is not a column; findParticipant fills it.
	ConversationRevision int64 `gorm:"->"`
}
