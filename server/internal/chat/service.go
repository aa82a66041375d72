// Package chat implements conversations and messages. docs/chat-protocol.md describes the rules.
package chat

import (
	"github.com/jonboulle/clockwork"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/notification"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
)

// ErrConnectionRequired refuses a direct conversation or message between members who are not
// connected. A block gives the same error, so the blocked member cannot detect it.
var ErrConnectionRequired = apperror.New(apperror.Forbidden, "connection_required", "a direct conversation requires an accepted connection")

// Service implements the chat operations.
type Service struct {
	db             *database.DB
	batchWriter    *batchWriter
	hub            *realtime.Hub
	notifications  *notification.Service
	messageLimiter *ratelimit.Limiter
	clock          clockwork.Clock
	changeListener func(Change)
}

// NewService returns a service whose messageLimiter bounds the messages of each sender.
func NewService(
	db *database.DB,
	hub *realtime.Hub,
	notifications *notification.Service,
	messageLimiter *ratelimit.Limiter,
	clock clockwork.Clock,
) *Service {
	return &Service{
		db:             db,
		batchWriter:    &batchWriter{db: db},
		hub:            hub,
		notifications:  notifications,
		messageLimiter: messageLimiter,
		clock:          clock,
		changeListener: func(Change) {},
	}
}
