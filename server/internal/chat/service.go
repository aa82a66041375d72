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

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Hub           *realtime.Hub
	Notifications *notification.Service
	// MessageLimiter counts by sender.
	MessageLimiter *ratelimit.Limiter
}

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

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:             dependencies.DB,
		clock:          dependencies.Clock,
		hub:            dependencies.Hub,
		notifications:  dependencies.Notifications,
		messageLimiter: dependencies.MessageLimiter,
		batchWriter:    &batchWriter{db: dependencies.DB},
		changeListener: func(Change) {},
	}
}
