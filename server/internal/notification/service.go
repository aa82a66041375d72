// Package notification keeps members' device tokens and notification preferences, and sends push
// notifications in the background.
package notification

import (
	"context"
	"log/slog"

	"covestly/internal/database"
	"covestly/internal/push"
)

// PushSender hands a payload to the push services of devices.
type PushSender interface {
	// Send returns the tokens that are permanently invalid, also together with an error.
	Send(ctx context.Context, devices []push.Device, payload push.Payload) (deadTokens []string, err error)
}

// Service implements the notification operations.
type Service struct {
	db     *database.DB
	sender PushSender
	logger *slog.Logger
	queue  chan Notification
}

// NewService returns a service that sends nothing until Run is called. With a nil sender, push is
// off and notifications are discarded.
func NewService(db *database.DB, sender PushSender, logger *slog.Logger) *Service {
	return &Service{db: db, sender: sender, logger: logger, queue: make(chan Notification, queueCapacity)}
}
