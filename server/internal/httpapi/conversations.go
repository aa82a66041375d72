package httpapi

import (
	"context"

	"covestly/internal/chat"
	"covestly/internal/openapi"
)

// ListConversations implements GET /conversations.
func (s *Server) ListConversations(ctx context.Context, request openapi.ListConversationsRequestObject) (openapi.ListConversationsResponseObject, error) {
	page, err := s.Chat.ListConversations(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListConversations200JSONResponse{
		Items:      mapSlice(page.Items, s.toConversation),
		NextCursor: toOptional(page.NextCursor),
	}, nil
}

// OpenDirectConversation implements POST /conversations.
func (s *Server) OpenDirectConversation(ctx context.Context, request openapi.OpenDirectConversationRequestObject) (openapi.OpenDirectConversationResponseObject, error) {
	view, err := s.Chat.OpenDirectConversation(ctx, getUserID(ctx), request.Body.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.OpenDirectConversation200JSONResponse(s.toConversation(view)), nil
}

// GetConversation implements GET /conversations/{id}.
func (s *Server) GetConversation(ctx context.Context, request openapi.GetConversationRequestObject) (openapi.GetConversationResponseObject, error) {
	view, err := s.Chat.GetConversation(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetConversation200JSONResponse(s.toConversation(view)), nil
}

// UpdateConversation implements PATCH /conversations/{id}.
func (s *Server) UpdateConversation(ctx context.Context, request openapi.UpdateConversationRequestObject) (openapi.UpdateConversationResponseObject, error) {
	view, err := s.Chat.SetMuted(ctx, getUserID(ctx), request.ID, request.Body.IsMuted)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateConversation200JSONResponse(s.toConversation(view)), nil
}

func (s *Server) toConversation(view chat.ConversationView) openapi.Conversation {
	conversation := openapi.Conversation{
		ID:                     view.ID,
		Kind:                   openapi.ConversationKind(view.Kind),
		ExternalChannelID:      "conversation:" + view.ID,
		GroupID:                view.GroupID,
		Peer:                   s.toOptionalUserSummary(view.Peer),
		Revision:               view.Revision,
		LastMessageAt:          view.LastMessageAt,
		UnreadCount:            view.UnreadCount,
		ReadSequenceNumber:     view.ReadSequenceNumber,
		PeerReadSequenceNumber: view.PeerReadSequenceNumber,
		IsMuted:                view.IsMuted,
		CanPost:                view.CanPost,
		BlockedUserIds:         append([]string{}, view.BlockedUserIDs...),
	}
	if view.GroupID != nil {
		conversation.Group = &openapi.ConversationGroup{
			ID:          *view.GroupID,
			Name:        view.Group.Name,
			Photo:       s.toSignedImage(view.Group.PhotoKey),
			IsPrivate:   view.Group.IsPrivate,
			MemberCount: view.Group.MemberCount,
			OwnerID:     view.Group.OwnerID,
		}
	}
	if view.LastMessage != nil {
		conversation.LastMessage = new(s.toMessage(*view.LastMessage))
	}
	if view.ParticipantIDs != nil {
		conversation.ParticipantIds = &view.ParticipantIDs
	}
	return conversation
}
