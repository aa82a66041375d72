package chat

import (
	"context"

	"gorm.io/gorm"

	"covestly/internal/user"
)

// ReadMarker is a read marker that advanced.
type ReadMarker struct {
	SequenceNumber int64
	// RecipientIDs are the reader and, in a direct conversation, the peer. It is empty when the
	// marker was already at or past the requested sequence number.
	RecipientIDs []string
}

// MarkRead advances a member's read marker, which never decreases and never passes the
// conversation's revision. It returns ErrNotFound unless userID is a participant.
func (s *Service) MarkRead(userID, conversationID string, sequenceNumber int64) (ReadMarker, error) {
	var marker ReadMarker
	err := s.batchWriter.write(func(tx *gorm.DB) error {
		reader, err := findParticipant(tx, userID, conversationID)
		if err != nil {
			return err
		}
		marker.SequenceNumber = min(sequenceNumber, reader.ConversationRevision)
		if marker.SequenceNumber <= reader.ReadSequenceNumber {
			return nil
		}
		marker.RecipientIDs = []string{userID}
		if reader.PeerID != nil {
			marker.RecipientIDs = append(marker.RecipientIDs, *reader.PeerID)
		}
		return tx.Model(&reader).Update("read_sequence_number", marker.SequenceNumber).Error
	}, func() {})
	return marker, err
}

// FindTypingAudience returns the typist and the members who see the typing indicator. It returns
// ErrNotFound or ErrConnectionRequired when userID may not post.
func (s *Service) FindTypingAudience(ctx context.Context, userID, conversationID string) (user.Summary, []string, error) {
	state, err := findPostingState(s.db.Read(ctx), conversationID, userID)
	if err != nil {
		return user.Summary{}, nil, err
	}
	return state.sender, state.listListenerIDs(), nil
}
