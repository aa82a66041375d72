package main

import (
	"encoding/json"
	"log"
	"net/http"
	"slices"
	"strconv"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"covestly/internal/openapi"
	"covestly/internal/realtime"
)

// The faults of a message.send frame. With any other value, the frame is processed normally.
const (
	faultDropMessage    = "drop-message"    // Neither stores nor answers.
	faultDropAck        = "drop-ack"        // Stores and broadcasts, without an acknowledgement.
	faultDropConnection = "drop-connection" // Stores and broadcasts, then drops the connection.
)

// chatServer treats every connected user as a participant of every conversation.
type chatServer struct {
	mutex         sync.Mutex
	userIDs       map[*websocket.Conn]string
	messages      map[string][]openapi.Message
	pendingFaults []string
}

type clientFrame struct {
	Type string `json:"type"`
	Data struct {
		AccessToken    string `json:"accessToken"`
		ConversationID string `json:"conversationId"`
		ClientID       string `json:"clientId"`
		Text           string `json:"text"`
	} `json:"data"`
}

func newChatServer() *chatServer {
	return &chatServer{userIDs: map[*websocket.Conn]string{}, messages: map[string][]openapi.Message{}}
}

func (s *chatServer) newHandler() http.Handler {
	router := http.NewServeMux()
	router.HandleFunc("GET /ws", s.serveSocket)
	router.HandleFunc("GET /conversations/{id}/changes", s.listChanges)
	router.HandleFunc("POST /faults", s.setFaults)
	router.HandleFunc("POST /disconnect", s.dropConnections)
	return router
}

func (s *chatServer) serveSocket(writer http.ResponseWriter, request *http.Request) {
	upgrader := websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		logFailure(err)
		return
	}
	var frame clientFrame
	for connection.ReadJSON(&frame) == nil {
		s.handleFrame(connection, frame)
		frame = clientFrame{}
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.dropConnection(connection)
}

func (s *chatServer) handleFrame(connection *websocket.Conn, frame clientFrame) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	_, isSubscribed := s.userIDs[connection]
	switch frame.Type {
	case "auth":
		if !isSubscribed {
			s.userIDs[connection] = frame.Data.AccessToken
			writeEvent(connection, "socket.ready", openapi.SocketReadyEvent{UserID: frame.Data.AccessToken})
		}
	case "ping":
		writeEvent(connection, "pong", nil)
	case "message.send":
		// A dropped connection has no sender, yet its read buffer may still hold frames.
		if isSubscribed {
			s.handleSend(connection, frame)
		}
	}
}

func (s *chatServer) handleSend(connection *websocket.Conn, frame clientFrame) {
	var fault string
	if len(s.pendingFaults) > 0 {
		fault, s.pendingFaults = s.pendingFaults[0], s.pendingFaults[1:]
	}
	switch fault {
	case faultDropMessage:
	case faultDropAck:
		s.storeMessage(connection, frame)
	case faultDropConnection:
		s.storeMessage(connection, frame)
		s.dropConnection(connection)
	default:
		writeEvent(connection, "message.ack", s.storeMessage(connection, frame))
	}
}

// storeMessage stores and broadcasts a new message, or returns the original of a duplicate.
func (s *chatServer) storeMessage(sender *websocket.Conn, frame clientFrame) openapi.Message {
	senderID := s.userIDs[sender]
	history := s.messages[frame.Data.ConversationID]
	if index := slices.IndexFunc(history, func(message openapi.Message) bool {
		return *message.SenderID == senderID && message.ClientID == frame.Data.ClientID
	}); index >= 0 {
		return history[index]
	}
	revision := int64(len(history) + 1)
	message := openapi.Message{
		ID:             uuid.NewString(),
		ConversationID: frame.Data.ConversationID,
		ClientID:       frame.Data.ClientID,
		SequenceNumber: revision,
		Revision:       revision,
		SenderID:       &senderID,
		Sender:         &openapi.UserSummary{ID: senderID, DisplayName: senderID, Handle: senderID},
		Text:           frame.Data.Text,
		SentAt:         time.Now().UTC(),
	}
	s.messages[message.ConversationID] = append(history, message)
	for connection := range s.userIDs {
		if connection != sender {
			writeEvent(connection, "message.new", message)
		}
	}
	return message
}

func (s *chatServer) listChanges(writer http.ResponseWriter, request *http.Request) {
	afterRevision, err := strconv.Atoi(request.URL.Query().Get("afterRevision"))
	if err != nil || afterRevision < 0 {
		http.Error(writer, "afterRevision must be a non-negative integer", http.StatusBadRequest)
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	history := s.messages[request.PathValue("id")]
	writer.Header().Set("Content-Type", "application/json")
	logFailure(json.NewEncoder(writer).Encode(openapi.MessageChanges{
		Items:    append([]openapi.Message{}, history[min(afterRevision, len(history)):]...),
		Revision: int64(len(history)),
	}))
}

func (s *chatServer) setFaults(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := json.NewDecoder(request.Body).Decode(&s.pendingFaults); err != nil {
		http.Error(writer, "body must be a JSON array of fault names", http.StatusBadRequest)
	}
}

func (s *chatServer) dropConnections(http.ResponseWriter, *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for connection := range s.userIDs {
		s.dropConnection(connection)
	}
}

// dropConnection closes the TCP connection without a close frame, as a network failure does.
func (s *chatServer) dropConnection(connection *websocket.Conn) {
	delete(s.userIDs, connection)
	// The error is that of a connection which is already closed.
	_ = connection.Close()
}

func writeEvent(connection *websocket.Conn, eventType string, data any) {
	logFailure(connection.WriteJSON(realtime.Event{Type: eventType, Data: data}))
}

func logFailure(err error) {
	if err != nil {
		log.Print(err)
	}
}
