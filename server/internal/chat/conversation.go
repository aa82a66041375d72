package chat

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/connection"
	"covestly/internal/database"
	"covestly/internal/realtime"
)

// GetConversation returns a conversation with its ParticipantIDs. It returns ErrNotFound unless
// userID is a participant.
func (s *Service) GetConversation(ctx context.Context, userID, conversationID string) (ConversationView, error) {
	var view ConversationView
	err := s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		views, err := findViews(tx, userID, []string{conversationID})
		if err != nil {
			return err
		}
		if len(views) == 0 {
			return apperror.ErrNotFound
		}
		view = views[0]
		view.ParticipantIDs, err = listParticipantIDs(tx, conversationID)
		return err
	})
	return view, err
}

// OpenDirectConversation returns the conversation of two members, and creates it on first use.
// Creating it returns ErrConnectionRequired unless they are connected.
func (s *Service) OpenDirectConversation(ctx context.Context, userID, peerID string) (ConversationView, error) {
	var conversationID string
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		existing, err := database.FindOne[participant](tx.Where("peer_id = ? AND user_id = ?", peerID, userID))
		if errors.Is(err, apperror.ErrNotFound) {
			conversationID, err = s.createDirectConversation(tx, userID, peerID)
			return err
		}
		conversationID = existing.ConversationID
		return err
	})
	if err != nil {
		return ConversationView{}, err
	}
	return s.GetConversation(ctx, userID, conversationID)
}

// SetMuted turns a conversation's pushes off or on for userID. It returns ErrNotFound unless
// userID is a participant.
func (s *Service) SetMuted(ctx context.Context, userID, conversationID string, isMuted bool) (ConversationView, error) {
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Model(&participant{ConversationID: conversationID, UserID: userID}).Update("is_muted", isMuted).Error
	})
	if err != nil {
		return ConversationView{}, fmt.Errorf("mute conversation %s: %w", conversationID, err)
	}
	view, err := s.GetConversation(ctx, userID, conversationID)
	if err != nil {
		return ConversationView{}, err
	}
	s.hub.PublishResourceChanged(realtime.ResourceConversation, conversationID, userID)
	return view, nil
}

func (s *Service) createDirectConversation(tx *gorm.DB, userID, peerID string) (string, error) {
	areConnected, err := connection.AreConnected(tx, userID, peerID)
	if err != nil {
		return "", err
	}
	if !areConnected {
		return "", ErrConnectionRequired
	}
	row := conversation{ID: database.NewID(), Kind: KindDirect, LastMessageAt: s.clock.Now()}
	if err := tx.Create(&row).Error; err != nil {
		return "", fmt.Errorf("create direct conversation: %w", err)
	}
	return row.ID, tx.Create([]participant{
		{ConversationID: row.ID, UserID: userID, PeerID: &peerID},
		{ConversationID: row.ID, UserID: peerID, PeerID: &userID},
	}).Error
}

// findParticipant returns ErrNotFound unless userID takes part in the conversation.
func findParticipant(query *gorm.DB, userID, conversationID string) (participant, error) {
	return database.FindOne[participant](query.
		Select("*, (SELECT revision FROM conversations WHERE id = conversation_id) AS conversation_revision").
		Where("conversation_id = ? AND user_id = ?", conversationID, userID))
}

func listParticipantIDs(query *gorm.DB, conversationID string) ([]string, error) {
	var userIDs []string
	if err := query.Model(&participant{}).Where("conversation_id = ?", conversationID).Pluck("user_id", &userIDs).Error; err != nil {
		return nil, fmt.Errorf("list participants of conversation %s: %w", conversationID, err)
	}
	return userIDs, nil
}
