// Package httpapi serves the API of openapi.yaml. It translates between the generated types and the
// features, with one file of handlers a resource.
package httpapi

import (
	"log/slog"

	"covestly/internal/account"
	"covestly/internal/auth"
	"covestly/internal/chat"
	"covestly/internal/connection"
	"covestly/internal/database"
	"covestly/internal/deal"
	"covestly/internal/document"
	"covestly/internal/file"
	"covestly/internal/group"
	"covestly/internal/moderation"
	"covestly/internal/notification"
	"covestly/internal/plan"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
	"covestly/internal/support"
	"covestly/internal/user"
	"covestly/internal/validation"
	"covestly/internal/valuation"
)

// Services are the features that the handlers call.
type Services struct {
	Accounts      *account.Service
	Auth          *auth.Service
	Chat          *chat.Service
	Connections   *connection.Service
	Deals         *deal.Service
	Groups        *group.Service
	Users         *user.Service
	Files         *file.Service
	Documents     *document.Service
	Hub           *realtime.Hub
	Moderation    *moderation.Service
	Notifications *notification.Service
	Plans         *plan.Service
	Support       *support.Service
	Valuations    *valuation.Service
}

// Server implements the operations of openapi.yaml.
type Server struct {
	Services

	db        *database.DB
	logger    *slog.Logger
	validator *validation.Validator

	operations         map[routeKey]operation
	addressLimiter     *ratelimit.Limiter
	memberLimiter      *ratelimit.Limiter
	socketFrameLimiter *ratelimit.Limiter
	// socketStartSlots bounds the sockets that authenticate at once. When all apps reconnect, they
	// wait here, and not ahead of other members' requests in the queue of the read pool.
	socketStartSlots chan struct{}
}
