package realtime

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

// CloseUnauthorized is the close code for a missing, invalid or expired token or an ended session.
const CloseUnauthorized = 4401

const (
	// maxQueuedFrameCount bounds the memory that a client which stops reading can hold.
	maxQueuedFrameCount = 512
	writeTimeout        = 10 * time.Second
	closeTimeout        = time.Second
)

type outgoingFrame struct {
	messageType int
	payload     []byte
}

// Socket is the writing side of one WebSocket connection. Its writer goroutine exists only while
// frames are queued, so an idle socket holds no stack or buffer for writing.
type Socket struct {
	connection *websocket.Conn

	mutex        sync.Mutex
	queuedFrames []outgoingFrame
	isWriting    bool
	isClosed     bool
}

// Close discards the queued frames and ends the connection with a close code, without blocking.
func (s *Socket) Close(code int, reason string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.closeLocked(code, reason)
}

func (s *Socket) closeLocked(code int, reason string) {
	if s.isClosed {
		return
	}
	s.isClosed = true
	s.queuedFrames = nil
	go func() {
		// Both calls fail only when the peer is already gone or has stopped reading.
		_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, reason), time.Now().Add(closeTimeout))
		_ = s.connection.Close()
	}()
}

func (s *Socket) isOpen() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return !s.isClosed
}

func (s *Socket) enqueueFrame(frame outgoingFrame) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queuedFrames) >= maxQueuedFrameCount {
		s.closeLocked(websocket.CloseTryAgainLater, "client reads too slowly")
	}
	if s.isClosed {
		return
	}
	s.queuedFrames = append(s.queuedFrames, frame)
	if !s.isWriting {
		s.isWriting = true
		go s.writeQueuedFrames()
	}
}

// dequeueFrame returns the oldest queued frame, or false when the writer goroutine must exit.
func (s *Socket) dequeueFrame() (outgoingFrame, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queuedFrames) == 0 {
		s.queuedFrames = nil
		s.isWriting = false
		return outgoingFrame{}, false
	}
	frame := s.queuedFrames[0]
	s.queuedFrames = s.queuedFrames[1:]
	return frame, true
}

func (s *Socket) writeQueuedFrames() {
	for frame, ok := s.dequeueFrame(); ok; frame, ok = s.dequeueFrame() {
		if err := s.writeFrame(frame); err != nil {
			s.Close(websocket.CloseTryAgainLater, "write failed")
		}
	}
}

func (s *Socket) writeFrame(frame outgoingFrame) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(frame.messageType, frame.payload)
}
