// Package account exports and deletes everything that belongs to one member.
package account

import (
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/singleflight"

	"covestly/internal/auth"
	"covestly/internal/chat"
	"covestly/internal/database"
	"covestly/internal/file"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
	"covestly/internal/signedurl"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Auth          *auth.Service
	Chat          *chat.Service
	Files         *file.Service
	Hub           *realtime.Hub
	Signer        *signedurl.Signer
	ExportLimiter *ratelimit.Limiter
}

// Service implements the data export and account deletion.
type Service struct {
	db            *database.DB
	clock         clockwork.Clock
	auth          *auth.Service
	chat          *chat.Service
	files         *file.Service
	hub           *realtime.Hub
	signer        *signedurl.Signer
	exportLimiter *ratelimit.Limiter
	detachments   singleflight.Group
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		auth:          dependencies.Auth,
		chat:          dependencies.Chat,
		files:         dependencies.Files,
		hub:           dependencies.Hub,
		signer:        dependencies.Signer,
		exportLimiter: dependencies.ExportLimiter,
	}
}
