// Package account exports and deletes everything that belongs to one member.
package account

import (
	"github.com/jonboulle/clockwork"

	"covestly/internal/auth"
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
	files         *file.Service
	hub           *realtime.Hub
	signer        *signedurl.Signer
	exportLimiter *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		auth:          dependencies.Auth,
		files:         dependencies.Files,
		hub:           dependencies.Hub,
		signer:        dependencies.Signer,
		exportLimiter: dependencies.ExportLimiter,
	}
}
