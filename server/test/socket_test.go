package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/internal/realtime"
)

func TestSocket_RefusesARequestWithoutAnUpgrade(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	received, err := server.httpClient.Do(server.newVisitor().newRequest(http.MethodGet, "/ws", nil))

	require.NoError(t, err)
	require.NoError(t, received.Body.Close())
	assert.Equal(t, http.StatusBadRequest, received.StatusCode)
	assert.Equal(t, "application/problem+json", received.Header.Get("Content-Type"))
}

func TestSocket_ClosesUnlessTheFirstFrameIsAuth(t *testing.T) {
	t.Parallel()
	socket := startServer(t).dialSocket()

	socket.sendFrame("ping", nil)

	socket.requireClose(realtime.CloseUnauthorized)
}

func TestSocket_ClosesOnAnInvalidToken(t *testing.T) {
	t.Parallel()
	socket := startServer(t).dialSocket()

	socket.sendFrame("auth", object{"accessToken": "invalid"})

	socket.requireClose(realtime.CloseUnauthorized)
}

func TestSocket_ClosesOnAnotherUsersToken(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.alex.socket.sendFrame("auth", object{"accessToken": direct.marcus.getAccessToken()})

	direct.alex.socket.requireClose(realtime.CloseUnauthorized)
}

func TestSocket_OutlivesItsTokenOnlyAfterANewAuthFrame(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.server.clock.Advance(tokenRefreshAge)
	direct.alex.socket.sendFrame("auth", object{"accessToken": direct.alex.getAccessToken()})
	require.Empty(t, direct.alex.socket.drainEventTypes())

	direct.server.clock.Advance(2 * time.Minute)

	direct.marcus.socket.requireClose(realtime.CloseUnauthorized)
	assert.Equal(t, "hello", direct.alex.socket.sendText(direct.id, "hello").Text)
}

func TestSocket_ShutdownClosesWithGoingAway(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.server.stop()

	direct.alex.socket.requireClose(websocket.CloseGoingAway)
}

func TestSocket_RefusesAMalformedFrameAndStaysOpen(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	frames := []string{
		``,
		`not json`,
		`[]`,
		`{"type":"unknown"}`,
		`{"type":"read"}`,
		`{"type":"read","data":{"conversationId":7,"sequenceNumber":"x"}}`,
		`{"type":"message.send","data":{"text":"no ids"}}`,
		strings.Repeat("[", 20000),
	}

	for _, frame := range frames {
		require.NoError(t, direct.alex.socket.connection.WriteMessage(websocket.TextMessage, []byte(frame)))
		refusal := readEvent[openapi.SocketErrorEvent](direct.alex.socket, "socket.error")
		assert.Equal(t, "validation_failed", refusal.Code, "frame: %.80s", frame)
	}

	assert.Empty(t, direct.marcus.socket.drainEventTypes())
	assert.Equal(t, "hello", direct.alex.socket.sendText(direct.id, "hello").Text)
}

func TestSocket_OversizedFrameClosesOnlyItsSocket(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	oversized := direct.alex.connectSocket()

	// The server may close before the whole frame is written.
	_ = oversized.connection.WriteMessage(websocket.TextMessage, make([]byte, realtime.MaxFrameBytes+1))

	oversized.requireClose(websocket.CloseMessageTooBig)
	direct.marcus.socket.sendText(direct.id, "hello")
	assert.Equal(t, "hello", readEvent[openapi.Message](direct.alex.socket, "message.new").Text)
}

func TestSocket_FrameRateLimitLeavesMessagesAlone(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t, withVariable("RATE_LIMIT_SOCKET_FRAMES_PER_MEMBER", "1/1m"))
	direct.alex.socket.drainEventTypes()

	direct.alex.socket.sendFrame("typing", object{"conversationId": direct.id})

	assert.Equal(t, "rate_limited", readEvent[openapi.SocketErrorEvent](direct.alex.socket, "socket.error").Code)
	assert.Equal(t, "hello", direct.alex.socket.sendText(direct.id, "hello").Text)
}
