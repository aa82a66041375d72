package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"covestly/internal/apperror"
	"covestly/internal/openapi"
	"covestly/internal/realtime"
)

// socketSession is the state of one socket. The hub calls handleFrame for one frame at a time.
type socketSession struct {
	server *Server
	// userID is empty until the first auth frame succeeds.
	userID string
}

// serveSocket implements GET /ws; docs/chat-protocol.md describes the frames.
func (s *Server) serveSocket(c *gin.Context) {
	session := &socketSession{server: s}
	s.Hub.Accept(c.Writer, c.Request, session.handleFrame, func(reason error) {
		writeProblem(c, apperror.ErrValidation.WithMessage("%v", reason))
	})
}

func (s *socketSession) handleFrame(socket *realtime.Socket, frame []byte) {
	request, err := decodeClientFrame(s.server.validator, frame)
	if s.userID == "" {
		s.startSession(socket, request)
		return
	}
	if err == nil {
		err = s.dispatchRequest(socket, request)
	}
	if err != nil {
		s.refuseFrame(socket, frame, err)
	}
}

func (s *socketSession) dispatchRequest(socket *realtime.Socket, request any) error {
	// Messages have a limit of their own, so that other frames cannot use it up.
	if request, ok := request.(*openapi.SendMessageRequest); ok {
		return s.sendMessage(socket, request)
	}
	if err := s.server.socketFrameLimiter.Allow(s.userID); err != nil {
		return err
	}
	switch request := request.(type) {
	case *openapi.SocketAuthRequest:
		s.authenticate(socket, request.AccessToken)
	case *openapi.MarkReadRequest:
		return s.markRead(request)
	case *openapi.ReportTypingRequest:
		return s.reportTyping(request)
	case pingRequest:
		s.server.Hub.Reply(socket, realtime.Event{Type: "pong"})
	}
	return nil
}

func (s *socketSession) startSession(socket *realtime.Socket, request any) {
	authRequest, ok := request.(*openapi.SocketAuthRequest)
	if !ok {
		socket.Close(realtime.CloseUnauthorized, "the first frame must be auth with an accessToken")
		return
	}
	s.server.socketStartSlots <- struct{}{}
	defer func() { <-s.server.socketStartSlots }()
	if !s.authenticate(socket, authRequest.AccessToken) {
		return
	}
	// A session that ended between the check and the subscription had no socket to close then.
	if s.authenticate(socket, authRequest.AccessToken) {
		s.server.Hub.Reply(socket, realtime.Event{Type: "socket.ready", Data: openapi.SocketReadyEvent{UserID: s.userID}})
	}
}

// authenticate subscribes the socket with the token's identity, or closes it and returns false.
func (s *socketSession) authenticate(socket *realtime.Socket, accessToken string) bool {
	identity, err := s.server.Auth.Authenticate(context.Background(), accessToken)
	switch {
	case err != nil && apperror.From(err).Kind == apperror.Internal:
		s.server.logger.Error("authenticate socket", "error", err)
		socket.Close(websocket.CloseInternalServerErr, "internal error")
	case err != nil:
		socket.Close(realtime.CloseUnauthorized, "accessToken is invalid or expired")
	case s.userID != "" && s.userID != identity.UserID:
		socket.Close(realtime.CloseUnauthorized, "accessToken belongs to another user")
	default:
		s.userID = identity.UserID
		s.server.Hub.Subscribe(socket, realtime.Identity(identity))
		return true
	}
	return false
}

func (s *socketSession) refuseFrame(socket *realtime.Socket, frame []byte, err error) {
	appError := classifyError(context.Background(), err)
	if apperror.From(err).Kind == apperror.Internal {
		s.server.logger.Error("handle socket frame", "userId", s.userID, "error", err)
	}
	event := realtime.Event{Type: "socket.error", Data: openapi.SocketErrorEvent{Code: appError.Code, Detail: appError.Message}}
	if clientID := findClientID(frame); clientID != "" {
		event = realtime.Event{
			Type: "message.rejected",
			Data: openapi.MessageRejectedEvent{ClientID: clientID, Code: appError.Code, Detail: appError.Message},
		}
	}
	s.server.Hub.Reply(socket, event)
}
