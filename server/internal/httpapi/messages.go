package httpapi

import (
	"cmp"
	"context"
	"math"
	"strconv"

	"covestly/internal/apperror"
	"covestly/internal/chat"
	"covestly/internal/database"
	"covestly/internal/openapi"
	"covestly/internal/user"
)

// ListMessages implements GET /conversations/{id}/messages.
func (s *Server) ListMessages(ctx context.Context, request openapi.ListMessagesRequestObject) (openapi.ListMessagesResponseObject, error) {
	beforeSequenceNumber, err := parseMessageCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	limit := cmp.Or(fromOptional(request.Params.Limit), database.DefaultPageLimit)
	page, err := s.Chat.ListMessages(ctx, getUserID(ctx), request.ID, beforeSequenceNumber, limit)
	if err != nil {
		return nil, err
	}
	response := openapi.ListMessages200JSONResponse{Items: mapSlice(page.Messages, s.toMessage), Revision: page.Revision}
	if page.HasMore {
		response.NextCursor = new(strconv.FormatInt(page.Messages[limit-1].SequenceNumber, 10))
	}
	return response, nil
}

// ListMessageChanges implements GET /conversations/{id}/changes.
func (s *Server) ListMessageChanges(ctx context.Context, request openapi.ListMessageChangesRequestObject) (openapi.ListMessageChangesResponseObject, error) {
	changes, err := s.Chat.ListChanges(ctx, getUserID(ctx), request.ID, request.Params.AfterRevision)
	if err != nil {
		return nil, err
	}
	return openapi.ListMessageChanges200JSONResponse{
		Items:          mapSlice(changes.Messages, s.toMessage),
		Revision:       changes.Revision,
		RequiresReload: changes.RequiresReload,
	}, nil
}

// GetMessage implements GET /conversations/{id}/messages/{messageId}.
func (s *Server) GetMessage(ctx context.Context, request openapi.GetMessageRequestObject) (openapi.GetMessageResponseObject, error) {
	message, err := s.Chat.GetMessage(ctx, getUserID(ctx), request.ID, request.MessageID)
	if err != nil {
		return nil, err
	}
	return openapi.GetMessage200JSONResponse(s.toMessage(message)), nil
}

// DeleteMessage implements DELETE /conversations/{id}/messages/{messageId}.
func (s *Server) DeleteMessage(ctx context.Context, request openapi.DeleteMessageRequestObject) (openapi.DeleteMessageResponseObject, error) {
	message, err := s.Chat.DeleteMessage(ctx, getUserID(ctx), request.ID, request.MessageID)
	if err != nil {
		return nil, err
	}
	return openapi.DeleteMessage200JSONResponse(s.toMessage(message)), nil
}

func parseMessageCursor(cursor *string) (int64, error) {
	if cursor == nil {
		return math.MaxInt64, nil
	}
	sequenceNumber, err := strconv.ParseInt(*cursor, 10, 64)
	if err != nil {
		return 0, apperror.NewFieldError("cursor", apperror.FieldInvalid, "cursor must be a sequenceNumber, got %q", *cursor)
	}
	return sequenceNumber, nil
}

func (s *Server) toMessage(message chat.Message) openapi.Message {
	return openapi.Message{
		ID:             message.ID,
		ConversationID: message.ConversationID,
		ClientID:       message.ClientID,
		SequenceNumber: message.SequenceNumber,
		Revision:       message.Revision,
		SenderID:       message.SenderID,
		Sender:         s.toOptionalUserSummary(message.Sender),
		Text:           message.Text,
		Image:          s.toSignedImage(message.ImageKey),
		ReplyTo:        s.toMessageQuote(message.ReplyToMessage),
		DealID:         message.DealID,
		IsDeleted:      message.IsDeleted,
		SentAt:         message.SentAt,
	}
}

func (s *Server) toMessageQuote(message *chat.Message) *openapi.MessageQuote {
	if message == nil {
		return nil
	}
	return &openapi.MessageQuote{
		ID:             message.ID,
		SequenceNumber: message.SequenceNumber,
		Sender:         s.toOptionalUserSummary(message.Sender),
		Text:           message.Text,
		HasImage:       message.ImageKey != nil,
		DealID:         message.DealID,
		IsDeleted:      message.IsDeleted,
	}
}

func (s *Server) toOptionalUserSummary(summary *user.Summary) *openapi.UserSummary {
	if summary == nil {
		return nil
	}
	return new(s.toUserSummary(*summary))
}
