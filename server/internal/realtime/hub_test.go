package realtime_test

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"covestly/internal/realtime"
)

const (
	tokenLifetime    = 2 * realtime.HeartbeatInterval
	conditionTimeout = 30 * time.Second
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

type fixture struct {
	t     *testing.T
	hub   *realtime.Hub
	clock *clockwork.FakeClock
	url   string
}

// startHub serves a hub whose sockets subscribe with a frame of the form "userID sessionID".
func startHub(t *testing.T) *fixture {
	t.Helper()
	clock := clockwork.NewFakeClock()
	hub := realtime.NewHub(clock, slog.New(slog.DiscardHandler))
	handleFrame := func(socket *realtime.Socket, frame []byte) {
		fields := strings.Fields(string(frame))
		hub.Subscribe(socket, realtime.Identity{UserID: fields[0], SessionID: fields[1], ExpiresAt: clock.Now().Add(tokenLifetime)})
		hub.Reply(socket, realtime.Event{Type: "ready"})
	}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		hub.Accept(writer, request, handleFrame, func(reason error) { t.Error(reason) })
	}))
	t.Cleanup(server.Close)
	t.Cleanup(hub.Close)
	return &fixture{t: t, hub: hub, clock: clock, url: "ws" + strings.TrimPrefix(server.URL, "http")}
}

func (f *fixture) dial() *websocket.Conn {
	f.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(f.url, nil)
	require.NoError(f.t, err)
	require.NoError(f.t, response.Body.Close())
	require.NoError(f.t, connection.SetReadDeadline(time.Now().Add(conditionTimeout)))
	f.t.Cleanup(func() { assert.NoError(f.t, connection.Close()) })
	return connection
}

func (f *fixture) connect(userID, sessionID string) *websocket.Conn {
	f.t.Helper()
	connection := f.dial()
	require.NoError(f.t, connection.WriteMessage(websocket.TextMessage, []byte(userID+" "+sessionID)))
	f.requireEvent(connection, "ready")
	return connection
}

func (f *fixture) requireEvent(connection *websocket.Conn, expectedType string) {
	f.t.Helper()
	var event realtime.Event
	require.NoError(f.t, connection.ReadJSON(&event))
	require.Equal(f.t, expectedType, event.Type)
}

func (f *fixture) requireClose(connection *websocket.Conn, expectedCode int) {
	f.t.Helper()
	_, _, err := connection.ReadMessage()
	require.True(f.t, websocket.IsCloseError(err, expectedCode), "expected close code %d, got %v", expectedCode, err)
}

func (f *fixture) startHeartbeat() {
	f.t.Helper()
	ctx, cancel := context.WithCancel(context.Background())
	f.t.Cleanup(cancel)
	go f.hub.RunHeartbeat(ctx)
	require.NoError(f.t, f.clock.BlockUntilContext(ctx, 1))
}

func TestPublish_ReachesEverySocketOfTheGivenUsersOnly(t *testing.T) {
	f := startHub(t)
	phone, tablet, other := f.connect("alex", "phone"), f.connect("alex", "tablet"), f.connect("tom", "phone")

	f.hub.Publish([]string{"alex", "offline"}, realtime.Event{Type: "first"})
	f.hub.Publish([]string{"tom"}, realtime.Event{Type: "second"})

	f.requireEvent(phone, "first")
	f.requireEvent(tablet, "first")
	f.requireEvent(other, "second")
}

func TestPublish_KeepsTheOrderOfEvents(t *testing.T) {
	f := startHub(t)
	connection := f.connect("alex", "phone")

	for index := range 200 {
		f.hub.Publish([]string{"alex"}, realtime.Event{Type: "counter", Data: index})
	}

	for index := range 200 {
		var event struct{ Data int }
		require.NoError(t, connection.ReadJSON(&event))
		require.Equal(t, index, event.Data)
	}
}

func TestPublish_ClosesASocketThatStopsReadingAndServesTheOthers(t *testing.T) {
	f := startHub(t)
	f.connect("stalled", "phone")
	reader := f.connect("reader", "phone")
	event := realtime.Event{Type: "large", Data: strings.Repeat("x", 32<<10)}

	for range 1500 {
		f.hub.Publish([]string{"stalled", "reader"}, event)
		require.NoError(t, reader.SetReadDeadline(time.Now().Add(conditionTimeout)))
		_, _, err := reader.ReadMessage()
		require.NoError(t, err)
	}

	require.Eventually(t, func() bool { return f.hub.CountSockets() == 1 }, conditionTimeout, 10*time.Millisecond)
}

func TestSubscribe_AgainDoesNotDuplicateEvents(t *testing.T) {
	f := startHub(t)
	connection := f.connect("alex", "phone")
	require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte("alex phone")))
	f.requireEvent(connection, "ready")

	f.hub.Publish([]string{"alex"}, realtime.Event{Type: "first"})
	f.hub.Publish([]string{"alex"}, realtime.Event{Type: "second"})

	f.requireEvent(connection, "first")
	f.requireEvent(connection, "second")
}

func TestCloseSessionSockets_KeepsOtherSessionsOpen(t *testing.T) {
	f := startHub(t)
	phone, tablet := f.connect("alex", "phone"), f.connect("alex", "tablet")

	f.hub.CloseSessionSockets("alex", "phone")
	f.hub.Publish([]string{"alex"}, realtime.Event{Type: "later"})

	f.requireClose(phone, realtime.CloseUnauthorized)
	f.requireEvent(tablet, "later")
}

func TestCloseUserSockets_ClosesEverySessionOfThatUser(t *testing.T) {
	f := startHub(t)
	phone, tablet, other := f.connect("alex", "phone"), f.connect("alex", "tablet"), f.connect("tom", "phone")

	f.hub.CloseUserSockets("alex")
	f.hub.Publish([]string{"tom"}, realtime.Event{Type: "later"})

	f.requireClose(phone, realtime.CloseUnauthorized)
	f.requireClose(tablet, realtime.CloseUnauthorized)
	f.requireEvent(other, "later")
}

func TestSubscribe_ClosesTheOldestSocketPastTheLimit(t *testing.T) {
	f := startHub(t)
	oldest, second := f.connect("alex", "phone"), f.connect("alex", "phone")

	for range realtime.MaxSocketsPerUser - 1 {
		f.connect("alex", "phone")
	}
	f.hub.Publish([]string{"alex"}, realtime.Event{Type: "later"})

	f.requireClose(oldest, websocket.ClosePolicyViolation)
	f.requireEvent(second, "later")
}

func TestRunHeartbeat_PingsSubscribedSockets(t *testing.T) {
	f := startHub(t)
	connection := f.connect("alex", "phone")
	connection.SetPingHandler(func(string) error { return assert.AnError })
	f.startHeartbeat()

	f.clock.Advance(realtime.HeartbeatInterval)

	_, _, err := connection.ReadMessage()
	require.ErrorIs(t, err, assert.AnError)
}

func TestRunHeartbeat_ClosesASocketWhoseTokenExpired(t *testing.T) {
	f := startHub(t)
	connection := f.connect("alex", "phone")
	f.startHeartbeat()

	f.clock.Advance(tokenLifetime + time.Second)

	f.requireClose(connection, realtime.CloseUnauthorized)
}

func TestAccept_ClosesOnlyTheSocketWhoseHandlerPanics(t *testing.T) {
	f := startHub(t)
	healthy, broken := f.connect("alex", "phone"), f.dial()

	require.NoError(t, broken.WriteMessage(websocket.TextMessage, []byte("missing-session-id")))

	f.requireClose(broken, websocket.CloseInternalServerErr)
	f.hub.Publish([]string{"alex"}, realtime.Event{Type: "later"})
	f.requireEvent(healthy, "later")
}

func TestClose_EndsOpenAndLaterSockets(t *testing.T) {
	f := startHub(t)
	connection := f.connect("alex", "phone")

	f.hub.Close()

	f.requireClose(connection, websocket.CloseGoingAway)
	f.requireClose(f.dial(), websocket.CloseGoingAway)
}
