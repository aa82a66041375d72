package httpapi

import (
	"context"

	"covestly/internal/chat"
	"covestly/internal/openapi"
	"covestly/internal/realtime"
)

func (s *socketSession) sendMessage(socket *realtime.Socket, request *openapi.SendMessageRequest) error {
	return s.server.Chat.SendMessage(chat.Draft{
		ConversationID:   request.ConversationID,
		SenderID:         s.userID,
		ClientID:         request.ClientID,
		Text:             fromOptional(request.Text),
		ImageKey:         request.ImageKey,
		ReplyToMessageID: request.ReplyToMessageID,
	}, socket)
}

func (s *socketSession) markRead(request *openapi.MarkReadRequest) error {
	marker, err := s.server.Chat.MarkRead(s.userID, request.ConversationID, request.SequenceNumber)
	if err != nil {
		return err
	}
	s.server.Hub.Publish(marker.RecipientIDs, realtime.Event{
		Type: "read",
		Data: openapi.ReadEvent{ConversationID: request.ConversationID, UserID: s.userID, SequenceNumber: marker.SequenceNumber},
	})
	return nil
}

func (s *socketSession) reportTyping(request *openapi.ReportTypingRequest) error {
	typist, recipientIDs, err := s.server.Chat.FindTypingAudience(context.Background(), s.userID, request.ConversationID)
	if err != nil {
		return err
	}
	s.server.Hub.Publish(recipientIDs, realtime.Event{
		Type: "typing",
		Data: openapi.TypingEvent{ConversationID: request.ConversationID, UserID: s.userID, DisplayName: typist.DisplayName},
	})
	return nil
}

// publishMessageChange sends the socket events of a committed change.
func (s *Server) publishMessageChange(change chat.Change) {
	message := s.toMessage(change.Message)
	eventType := "message.new"
	if message.Revision > message.SequenceNumber {
		eventType = "message.updated"
	}
	s.Hub.PublishExcept(change.RecipientIDs, realtime.Event{Type: eventType, Data: message}, change.Origin)
	if change.Origin != nil {
		s.Hub.Reply(change.Origin, realtime.Event{Type: "message.ack", Data: message})
	}
}
