// Package connection relates members to each other: requests, connections,
// blocks, and the search and suggestions that lead to them.
package connection

import (
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/notification"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
)

// declineCooldown is the time after which a declined request can be sent again.
const declineCooldown = 7 * 24 * time.Hour

// The errors of this package.
var (
	// ErrMemberUnavailable covers both a suspension and a block by the other
	// member, so that a block is not disclosed.
	ErrMemberUnavailable = apperror.New(apperror.Forbidden, "member_unavailable", "the member cannot be contacted")
	ErrMemberBlocked     = apperror.New(apperror.Conflict, "member_blocked", "the caller has blocked the member")
	ErrDeclinedRecently  = apperror.New(apperror.Conflict, "request_declined_recently", "the member declined a request in the last 7 days")
	ErrRequestNotPending = apperror.New(apperror.Conflict, "request_not_pending", "the request was already answered")
)

// Status is the stage of a Connection.
type Status string

// The statuses of a Connection.
const (
	StatusPending  Status = "pending"
	StatusAccepted Status = "accepted"
	StatusDeclined Status = "declined"
)

// Connection is a request from one member to another, and its answer.
type Connection struct {
	ID          string
	RequesterID string
	AddresseeID string
	Status      Status
	CreatedAt   time.Time
	UpdatedAt   time.Time
}

func (c Connection) getPeerID(userID string) string {
	if c.RequesterID == userID {
		return c.AddresseeID
	}
	return c.RequesterID
}

// getCooldownEnd returns the time from which a declined request can be repeated.
func (c Connection) getCooldownEnd() time.Time {
	return c.UpdatedAt.Add(declineCooldown)
}

func (c Connection) isInCooldown(userID string, now time.Time) bool {
	return c.Status == StatusDeclined && c.RequesterID == userID && now.Before(c.getCooldownEnd())
}

// connectionEdge is one direction of an accepted Connection. Triggers write it.
type connectionEdge struct {
	UserID       string
	PeerID       string
	ConnectionID string
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Hub           *realtime.Hub
	Notifications *notification.Service
	// RequestLimiter counts each member's new requests.
	RequestLimiter *ratelimit.Limiter
}

// Service implements the rules of connections and blocks.
type Service struct {
	db             *database.DB
	clock          clockwork.Clock
	hub            *realtime.Hub
	notifications  *notification.Service
	requestLimiter *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:             dependencies.DB,
		clock:          dependencies.Clock,
		hub:            dependencies.Hub,
		notifications:  dependencies.Notifications,
		requestLimiter: dependencies.RequestLimiter,
	}
}

// AreConnected reports whether two members have an accepted connection, and so
// may message each other. A block ends the connection.
func AreConnected(tx *gorm.DB, userID, peerID string) (bool, error) {
	return database.Exists(tx.Model(&connectionEdge{}).Where("user_id = ? AND peer_id = ?", userID, peerID))
}

// selectBetween selects the connections, in any status, of userID with peerIDs.
func selectBetween(tx *gorm.DB, userID string, peerIDs ...string) *gorm.DB {
	return tx.Where(
		"(requester_id = ? AND addressee_id IN ?) OR (requester_id IN ? AND addressee_id = ?)",
		userID, peerIDs, peerIDs, userID)
}

func (s *Service) publishChange(userID, peerID string) {
	s.hub.PublishResourceChanged(realtime.ResourceConnection, peerID, userID)
	s.hub.PublishResourceChanged(realtime.ResourceConnection, userID, peerID)
}
