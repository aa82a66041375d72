// Package auth signs members up and in, and manages their sessions and passwords.
package auth

import (
	"time"

	"github.com/jonboulle/clockwork"

	"covestly/internal/apperror"
	"covestly/internal/config"
	"covestly/internal/database"
	"covestly/internal/mail"
	"covestly/internal/ratelimit"
	"covestly/internal/user"
)

// The errors of this package.
var (
	ErrInvalidCredentials  = apperror.New(apperror.Unauthenticated, "invalid_credentials", "email or password is incorrect")
	ErrInvalidRefreshToken = apperror.New(apperror.Unauthenticated, "invalid_refresh_token", "refreshToken belongs to no active session")
	ErrAccountSuspended    = apperror.New(apperror.Forbidden, "account_suspended", "the account is suspended")
	ErrInvalidResetCode    = apperror.New(apperror.Invalid, "invalid_reset_code", "code is incorrect, expired or used up").
				WithField("code", apperror.FieldInvalid)
)

// Identity is the caller that an access token proves.
type Identity struct {
	UserID    string
	SessionID string
	ExpiresAt time.Time
}

// Grant is a session's current tokens, with its member.
type Grant struct {
	AccessToken  string
	RefreshToken string
	User         user.User
}

// Credentials is what a member presents to start a session.
type Credentials struct {
	Email      string
	Password   string
	DeviceName string
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB       *database.DB
	Clock    clockwork.Clock
	Limiters ratelimit.Factory
	Outbox   *mail.Outbox
	// OnSessionEnd is called for each ended session, after the commit.
	OnSessionEnd func(userID, sessionID string)
}

// Service implements sign-up, sign-in, sessions and password reset.
type Service struct {
	db           *database.DB
	clock        clockwork.Clock
	outbox       *mail.Outbox
	onSessionEnd func(userID, sessionID string)

	passwords *passwordHasher
	tokens    tokenCodec
	resetKey  []byte

	signInLimiter  *ratelimit.Limiter
	resetLimiter   *ratelimit.Limiter
	refreshLimiter *ratelimit.Limiter
}

// NewService returns a Service whose keys, hash cost and rate limits come from cfg.
func NewService(cfg config.Config, dependencies Dependencies) *Service {
	return &Service{
		db:             dependencies.DB,
		clock:          dependencies.Clock,
		outbox:         dependencies.Outbox,
		onSessionEnd:   dependencies.OnSessionEnd,
		passwords:      newPasswordHasher(cfg.PasswordHashCost),
		tokens:         tokenCodec{key: cfg.DeriveKey("session-token"), clock: dependencies.Clock},
		resetKey:       cfg.DeriveKey("password-reset"),
		signInLimiter:  dependencies.Limiters.New(cfg.RateLimits.SignInPerAccount),
		resetLimiter:   dependencies.Limiters.New(cfg.RateLimits.PasswordResetPerAccount),
		refreshLimiter: dependencies.Limiters.New(cfg.RateLimits.RefreshPerSession),
	}
}
