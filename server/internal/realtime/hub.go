// Package realtime delivers events to members' open WebSockets. Delivery is best effort and never
// blocks the publisher: the database is the authority, and a client catches up from it.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
)

// HeartbeatInterval is the period of protocol pings and of the check for expired access tokens.
const HeartbeatInterval = 25 * time.Second

// MaxSocketsPerUser bounds one user's sockets; a further one closes the oldest with code 1008.
const MaxSocketsPerUser = 32

// Identity is the authenticated owner of a socket.
type Identity struct {
	UserID    string
	SessionID string
	// ExpiresAt is the expiry of the latest access token that the socket presented.
	ExpiresAt time.Time
}

// Hub is the registry of this process's sockets.
type Hub struct {
	clock  clockwork.Clock
	logger *slog.Logger

	mutex sync.RWMutex
	// identities has every open socket; the identity is zero until the socket subscribes.
	identities    map[*Socket]Identity
	socketsByUser map[string][]*Socket
	isClosed      bool
	readers       sync.WaitGroup
}

// NewHub returns an empty hub.
func NewHub(clock clockwork.Clock, logger *slog.Logger) *Hub {
	return &Hub{
		clock:         clock,
		logger:        logger,
		identities:    make(map[*Socket]Identity),
		socketsByUser: make(map[string][]*Socket),
	}
}

// Subscribe routes the events of identity.UserID to socket. Calling it again for the same user
// renews the identity. It must be called from the socket's FrameHandler.
func (h *Hub) Subscribe(socket *Socket, identity Identity) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.identities[socket].UserID == "" {
		sockets := h.socketsByUser[identity.UserID]
		if len(sockets) >= MaxSocketsPerUser {
			sockets[0].Close(websocket.ClosePolicyViolation, "too many sockets for one user")
			sockets = slices.Delete(sockets, 0, 1)
		}
		h.socketsByUser[identity.UserID] = append(sockets, socket)
	}
	h.identities[socket] = identity
}

// Publish encodes event once and queues it on every socket of userIDs.
func (h *Hub) Publish(userIDs []string, event Event) {
	h.PublishExcept(userIDs, event, nil)
}

// PublishExcept is Publish without delivery to excludedSocket.
func (h *Hub) PublishExcept(userIDs []string, event Event, excludedSocket *Socket) {
	frame, ok := h.encodeEvent(event)
	if !ok {
		return
	}
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range userIDs {
		for _, socket := range h.socketsByUser[userID] {
			if socket != excludedSocket {
				socket.enqueueFrame(frame)
			}
		}
	}
}

// Reply queues event on one socket, subscribed or not.
func (h *Hub) Reply(socket *Socket, event Event) {
	if frame, ok := h.encodeEvent(event); ok {
		socket.enqueueFrame(frame)
	}
}

// CloseSessionSockets closes the sockets of a session that ended.
func (h *Hub) CloseSessionSockets(userID, sessionID string) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, socket := range h.socketsByUser[userID] {
		if h.identities[socket].SessionID == sessionID {
			socket.Close(CloseUnauthorized, "session ended")
		}
	}
}

// CloseUserSockets closes the sockets of a user whose sessions all ended.
func (h *Hub) CloseUserSockets(userID string) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, socket := range h.socketsByUser[userID] {
		socket.Close(CloseUnauthorized, "session ended")
	}
}

// CountSockets returns the number of open sockets.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return len(h.identities)
}

// RunHeartbeat pings the sockets and closes those with an expired access token until ctx is done.
func (h *Hub) RunHeartbeat(ctx context.Context) {
	ticker := h.clock.NewTicker(HeartbeatInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
			h.checkSockets()
		}
	}
}

// Close closes every socket, refuses new ones and waits until their handlers have returned.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	for socket := range h.identities {
		socket.Close(websocket.CloseGoingAway, "server is shutting down")
	}
	h.mutex.Unlock()
	h.readers.Wait()
}

func (h *Hub) checkSockets() {
	now := h.clock.Now()
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for socket, identity := range h.identities {
		switch {
		case identity.UserID == "":
			// The read deadline ends a socket that never authenticates.
		case now.After(identity.ExpiresAt):
			socket.Close(CloseUnauthorized, "access token expired")
		default:
			socket.enqueueFrame(outgoingFrame{messageType: websocket.PingMessage})
		}
	}
}

func (h *Hub) encodeEvent(event Event) (outgoingFrame, bool) {
	payload, err := json.Marshal(event)
	if err != nil {
		h.logger.Error("encode socket event", "type", event.Type, "error", err)
		return outgoingFrame{}, false
	}
	return outgoingFrame{messageType: websocket.TextMessage, payload: payload}, true
}

func (h *Hub) isSubscribed(socket *Socket) bool {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.identities[socket].UserID != ""
}

func (h *Hub) removeSocket(socket *Socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := h.identities[socket].UserID
	delete(h.identities, socket)
	h.socketsByUser[userID] = slices.DeleteFunc(h.socketsByUser[userID], func(other *Socket) bool {
		return other == socket
	})
	if len(h.socketsByUser[userID]) == 0 {
		delete(h.socketsByUser, userID)
	}
}
