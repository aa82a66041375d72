package test

import (
	"encoding/json"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

var getSpecification = sync.OnceValues(openapi.GetSpec)

// socketClient is one WebSocket. It checks each frame that it reads against openapi.yaml.
type socketClient struct {
	t          testing.TB
	connection *websocket.Conn
}

type serverFrame struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

// dialSocket opens a socket without authenticating it.
func (s *testServer) dialSocket() *socketClient {
	s.t.Helper()
	connection, handshake, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(s.url, "http")+"/ws", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, handshake.Body.Close())
	// A test may already have closed the connection.
	s.t.Cleanup(func() { _ = connection.Close() })
	return &socketClient{t: s.t, connection: connection}
}

// connectSocket opens a socket and waits until it is subscribed.
func (m *member) connectSocket() *socketClient {
	m.server.t.Helper()
	socket := m.server.dialSocket()
	socket.sendFrame("auth", object{"accessToken": m.getAccessToken()})
	readEvent[openapi.SocketReadyEvent](socket, "socket.ready")
	return socket
}

func (c *socketClient) sendFrame(frameType string, data any) {
	c.t.Helper()
	require.NoError(c.t, c.connection.WriteJSON(object{"type": frameType, "data": data}))
}

// sendDraft sends a message.send frame, with a new clientId unless draft has one.
func (c *socketClient) sendDraft(draft object) {
	c.t.Helper()
	if draft["clientId"] == nil {
		draft["clientId"] = uuid.NewString()
	}
	c.sendFrame("message.send", draft)
}

// sendMessage sends a draft and returns its acknowledgement.
func (c *socketClient) sendMessage(draft object) openapi.Message {
	c.t.Helper()
	c.sendDraft(draft)
	return waitForEvent[openapi.Message](c, "message.ack")
}

func (c *socketClient) sendText(conversationID, text string) openapi.Message {
	c.t.Helper()
	return c.sendMessage(object{"conversationId": conversationID, "text": text})
}

// requireRejection sends a draft and requires that it is rejected with expectedCode.
func (c *socketClient) requireRejection(draft object, expectedCode string) {
	c.t.Helper()
	c.sendDraft(draft)
	rejection := waitForEvent[openapi.MessageRejectedEvent](c, "message.rejected")
	require.Equal(c.t, expectedCode, rejection.Code, "detail: %s", rejection.Detail)
	require.Equal(c.t, draft["clientId"], rejection.ClientID)
}

func (c *socketClient) readPayload() ([]byte, error) {
	c.t.Helper()
	require.NoError(c.t, c.connection.SetReadDeadline(time.Now().Add(conditionTimeout)))
	_, payload, err := c.connection.ReadMessage()
	return payload, err
}

func (c *socketClient) readFrame() serverFrame {
	c.t.Helper()
	payload, err := c.readPayload()
	require.NoError(c.t, err)
	specification, err := getSpecification()
	require.NoError(c.t, err)
	var value any
	require.NoError(c.t, json.Unmarshal(payload, &value))
	require.NoError(c.t, specification.Components.Schemas["ServerFrame"].Value.VisitJSON(value))

	var frame serverFrame
	require.NoError(c.t, json.Unmarshal(payload, &frame))
	return frame
}

// drainEventTypes returns the types of all pending frames. The server answers a ping after it has
// processed this socket's earlier frames, and after the events that were already published.
func (c *socketClient) drainEventTypes() []string {
	c.t.Helper()
	c.sendFrame("ping", nil)
	var eventTypes []string
	for frame := c.readFrame(); frame.Type != "pong"; frame = c.readFrame() {
		eventTypes = append(eventTypes, frame.Type)
	}
	return eventTypes
}

// requireClose skips pending frames and requires that the server closes with expectedCode.
func (c *socketClient) requireClose(expectedCode int) {
	c.t.Helper()
	var err error
	for err == nil {
		_, err = c.readPayload()
	}
	require.True(c.t, websocket.IsCloseError(err, expectedCode), "expected close code %d, got %v", expectedCode, err)
}

// readEvent requires that the next frame has expectedType, and returns its data.
func readEvent[T any](c *socketClient, expectedType string) T {
	c.t.Helper()
	frame := c.readFrame()
	require.Equal(c.t, expectedType, frame.Type, "data: %s", frame.Data)
	return decodeEvent[T](c, frame)
}

// waitForEvent skips frames until one has expectedType, and returns its data. A refusal fails the test.
func waitForEvent[T any](c *socketClient, expectedType string) T {
	c.t.Helper()
	frame := c.readFrame()
	for ; frame.Type != expectedType; frame = c.readFrame() {
		require.NotContains(c.t, []string{"message.rejected", "socket.error"}, frame.Type, "data: %s", frame.Data)
	}
	return decodeEvent[T](c, frame)
}

func decodeEvent[T any](c *socketClient, frame serverFrame) T {
	c.t.Helper()
	var data T
	require.NoError(c.t, json.Unmarshal(frame.Data, &data))
	return data
}
