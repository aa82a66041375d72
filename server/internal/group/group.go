// Package group implements groups, their members and their invites. Each group
// has one conversation, whose participants are the group's members.
package group

import (
	"time"

	"github.com/jonboulle/clockwork"

	"covestly/internal/apperror"
	"covestly/internal/connection"
	"covestly/internal/database"
	"covestly/internal/notification"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
)

// MaxMemberCount is the size limit of a group, its owner included.
const MaxMemberCount = 250

// The errors of this package.
var (
	ErrFull             = apperror.New(apperror.Conflict, "group_full", "the group has 250 members")
	ErrInviteRequired   = apperror.New(apperror.Forbidden, "group_invite_required", "a removed member can return only by invite")
	ErrOwnerCannotLeave = apperror.New(apperror.Conflict, "owner_cannot_leave", "the owner must delete the group instead of leaving it")
	ErrHistoryPrivate   = apperror.New(apperror.Conflict, "group_history_private", "a private group in which other members posted cannot become public")
	ErrAlreadyMember    = apperror.New(apperror.Conflict, "already_group_member", "the invitee is a member of the group")
	ErrInviteNotPending = apperror.New(apperror.Conflict, "invite_not_pending", "the invite was already answered or revoked")
)

// Visibility says who can find and join a group.
type Visibility string

// The visibilities of a Group.
const (
	VisibilityPublic  Visibility = "public"
	VisibilityPrivate Visibility = "private"
)

// Group is a named set of members with one owner.
type Group struct {
	ID          string
	Name        string
	Description string
	Visibility  Visibility
	OwnerID     string
	PhotoKey    *string
	// MemberCount is kept by triggers on group_members.
	MemberCount int `gorm:"->"`
	CreatedAt   time.Time
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Hub           *realtime.Hub
	Notifications *notification.Service
	Connections   *connection.Service
	// CreateLimiter and InviteLimiter count by owner.
	CreateLimiter *ratelimit.Limiter
	InviteLimiter *ratelimit.Limiter
}

// Service implements the rules of groups. To anyone but its members and
// invitees, each method reports a private group as apperror.ErrNotFound. An
// owner-only method returns apperror.ErrForbidden to others who can see the group.
type Service struct {
	db            *database.DB
	clock         clockwork.Clock
	hub           *realtime.Hub
	notifications *notification.Service
	connections   *connection.Service
	createLimiter *ratelimit.Limiter
	inviteLimiter *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		hub:           dependencies.Hub,
		notifications: dependencies.Notifications,
		connections:   dependencies.Connections,
		createLimiter: dependencies.CreateLimiter,
		inviteLimiter: dependencies.InviteLimiter,
	}
}
