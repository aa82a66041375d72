// Package deal implements the investment opportunities that members share with their connections
// or with a group. docs/deals.md states the audience rules.
package deal

import (
	"time"

	"github.com/jonboulle/clockwork"

	"covestly/internal/apperror"
	"covestly/internal/chat"
	"covestly/internal/database"
	"covestly/internal/file"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
	"covestly/internal/signedurl"
)

// ErrClosed refuses an edit of a closed deal, or new interest in it.
var ErrClosed = apperror.New(apperror.Conflict, "deal_closed", "the poster closed the deal")

var errPosterOnly = apperror.ErrForbidden.WithMessage("the caller is not the poster of the deal")

// Deal is a row of the deals table.
type Deal struct {
	ID       string
	PosterID string
	// GroupID is nil when the audience is the poster's connections.
	GroupID *string
	// AudienceID is GroupID, or else PosterID.
	AudienceID string
	Terms
	SearchText string
	CreatedAt  time.Time
	EditedAt   *time.Time
	ClosedAt   *time.Time
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Hub    *realtime.Hub
	Chat   *chat.Service
	Files  *file.Service
	Signer *signedurl.Signer
	// CreateLimiter and EditLimiter count by poster.
	CreateLimiter *ratelimit.Limiter
	EditLimiter   *ratelimit.Limiter
}

// Service implements the rules of deals. To anyone but its poster and its current audience, each
// method reports a deal as apperror.ErrNotFound. A poster-only method returns apperror.ErrForbidden
// to the audience.
type Service struct {
	db            *database.DB
	clock         clockwork.Clock
	hub           *realtime.Hub
	chat          *chat.Service
	files         *file.Service
	signer        *signedurl.Signer
	createLimiter *ratelimit.Limiter
	editLimiter   *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		hub:           dependencies.Hub,
		chat:          dependencies.Chat,
		files:         dependencies.Files,
		signer:        dependencies.Signer,
		createLimiter: dependencies.CreateLimiter,
		editLimiter:   dependencies.EditLimiter,
	}
}
