// Package moderation takes members' reports and implements the operator's actions on them.
// docs/moderation.md describes the rules.
package moderation

import (
	"github.com/jonboulle/clockwork"

	"covestly/internal/apperror"
	"covestly/internal/chat"
	"covestly/internal/connection"
	"covestly/internal/database"
	"covestly/internal/deal"
	"covestly/internal/group"
	"covestly/internal/mail"
	"covestly/internal/plan"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
	"covestly/internal/valuation"
)

// The errors of this package.
var (
	ErrOwnContent       = apperror.New(apperror.Unprocessable, "own_content", "targetId names the caller's own content")
	ErrAlreadyResolved  = apperror.New(apperror.Conflict, "report_resolved", "the report is already resolved")
	ErrAlreadySuspended = apperror.New(apperror.Conflict, "already_suspended", "the member is already suspended")
	ErrNotSuspended     = apperror.New(apperror.Conflict, "not_suspended", "the member is not suspended")
)

// TargetType is the kind of record that a report or an action concerns.
type TargetType string

// The target types. TargetReport occurs only in actions.
const (
	TargetMember    TargetType = "member"
	TargetMessage   TargetType = "message"
	TargetGroup     TargetType = "group"
	TargetDeal      TargetType = "deal"
	TargetPlan      TargetType = "plan"
	TargetValuation TargetType = "valuation"
	TargetReport    TargetType = "report"
)

// Target names one record.
type Target struct {
	TargetType TargetType
	TargetID   string
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB          *database.DB
	Clock       clockwork.Clock
	Hub         *realtime.Hub
	Outbox      *mail.Outbox
	Connections *connection.Service
	Chat        *chat.Service
	Groups      *group.Service
	Deals       *deal.Service
	Plans       *plan.Service
	Valuations  *valuation.Service
	// ReportLimiter counts by reporter.
	ReportLimiter *ratelimit.Limiter
	// SupportEmail is the address at which a suspended member appeals.
	SupportEmail string
}

// Service implements reports and moderation. Every method but CreateReport is for the operator,
// and checks no permission.
type Service struct {
	dependencies Dependencies
	db           *database.DB
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{dependencies: dependencies, db: dependencies.DB}
}
