package realtime

import (
	"net/http"
	"runtime/debug"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

// MaxFrameBytes bounds an incoming frame; a larger one closes the socket with code 1009. It fits a
// 4,000-character message in which every character is a JSON-escaped surrogate pair.
const MaxFrameBytes = 64 << 10

const (
	readBufferBytes       = 512
	authenticationTimeout = 10 * time.Second
	// idleTimeout tolerates one lost pong.
	idleTimeout = 2*HeartbeatInterval + 10*time.Second
)

// writeBufferPool lends a buffer to a socket for the duration of one write.
var writeBufferPool sync.Pool

// FrameHandler processes the incoming frames of one socket, one at a time and in order.
type FrameHandler func(socket *Socket, frame []byte)

// Accept upgrades the request and reads its frames in a new goroutine, so that the HTTP handler
// returns and releases its stack and buffers. For an invalid handshake it calls refuse, which
// writes the response.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request, handleFrame FrameHandler, refuse func(reason error)) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  readBufferBytes,
		WriteBufferPool: &writeBufferPool,
		// A socket authenticates with a token in its first frame, never with a cookie, so a page
		// of another origin gains no authority by connecting.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) { refuse(reason) },
	}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		h.logger.Debug("socket upgrade failed", "reason", err)
		return
	}
	socket := &Socket{connection: connection}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		socket.Close(websocket.CloseGoingAway, "server is shutting down")
		return
	}
	h.identities[socket] = Identity{}
	h.readers.Go(func() {
		err := h.readFrames(socket, handleFrame)
		h.logger.Debug("socket closed", "reason", err)
		h.removeSocket(socket)
		socket.Close(websocket.CloseGoingAway, "read failed or timed out")
	})
}

// readFrames returns the error that ended the connection.
func (h *Hub) readFrames(socket *Socket, handleFrame FrameHandler) error {
	connection := socket.connection
	extendDeadline := func() error {
		if !h.isSubscribed(socket) {
			return nil
		}
		return connection.SetReadDeadline(time.Now().Add(idleTimeout))
	}
	connection.SetReadLimit(MaxFrameBytes)
	connection.SetPongHandler(func(string) error { return extendDeadline() })
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return err
	}
	for {
		_, frame, err := connection.ReadMessage()
		if err != nil {
			return err
		}
		if socket.isOpen() {
			h.dispatchFrame(socket, frame, handleFrame)
		}
		if err := extendDeadline(); err != nil {
			return err
		}
	}
}

// dispatchFrame closes the socket when handleFrame panics, so that the panic does not end the process.
func (h *Hub) dispatchFrame(socket *Socket, frame []byte, handleFrame FrameHandler) {
	defer func() {
		if panicValue := recover(); panicValue != nil {
			h.logger.Error("panic in socket frame handler", "panic", panicValue, "stack", string(debug.Stack()))
			socket.Close(websocket.CloseInternalServerErr, "internal error")
		}
	}()
	handleFrame(socket, frame)
}
