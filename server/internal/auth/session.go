package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/user"
)

const sessionIdleTimeout = 60 * 24 * time.Hour

// Session is one signed-in device. Ending a session deletes its row, and with it its push token.
type Session struct {
	ID         string
	UserID     string
	DeviceName string
	// Generation numbers the current refresh token, from 1.
	Generation int
	CreatedAt  time.Time
	// LastUsedAt is the time of the last refresh, so it trails use by at most an access token's lifetime.
	LastUsedAt time.Time
}

// Authenticate returns the caller that accessToken proves, or apperror.ErrUnauthenticated. It reads
// the session on every call, so an ended session or a suspension takes effect at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	claims, isValid := s.tokens.parseToken(accessToken, accessAudience)
	if !isValid {
		return Identity{}, apperror.ErrUnauthenticated
	}
	// SQLite would compile a join again on every run; see docs/performance.md.
	isActive, err := database.Exists(s.db.Read(ctx).Model(&Session{}).
		Where("id = ? AND (SELECT suspended_at FROM users WHERE id = sessions.user_id) IS NULL", claims.SessionID))
	if err != nil {
		return Identity{}, fmt.Errorf("find session: %w", err)
	}
	if !isActive {
		return Identity{}, apperror.ErrUnauthenticated
	}
	return Identity{UserID: claims.Subject, SessionID: claims.SessionID, ExpiresAt: claims.ExpiresAt.Time}, nil
}

// Refresh rotates the refresh token. The previous generation gets the current one again, because its
// response may have been lost. An older generation is a stolen copy, and ends the session.
// It returns ErrInvalidRefreshToken and apperror.ErrRateLimited.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (Grant, error) {
	claims, isValid := s.tokens.parseToken(refreshToken, refreshAudience)
	if !isValid {
		return Grant{}, ErrInvalidRefreshToken
	}
	if err := s.refreshLimiter.Allow(claims.SessionID); err != nil {
		return Grant{}, err
	}

	var grant Grant
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		grant, err = s.rotateSession(tx, claims)
		return err
	})
	if errors.Is(err, apperror.ErrNotFound) {
		if err := s.deleteSession(ctx, claims.SessionID); err != nil {
			return Grant{}, err
		}
		return Grant{}, ErrInvalidRefreshToken
	}
	return grant, err
}

// rotateSession returns apperror.ErrNotFound when claims do not continue an active session.
func (s *Service) rotateSession(tx *gorm.DB, claims tokenClaims) (Grant, error) {
	now := s.clock.Now()
	session, err := database.FindOne[Session](tx.Where("id = ? AND generation IN ? AND last_used_at > ?",
		claims.SessionID, []int{claims.Generation, claims.Generation + 1}, now.Add(-sessionIdleTimeout)))
	if err != nil {
		return Grant{}, err
	}
	member, err := database.FindOne[user.User](tx.Where("id = ? AND suspended_at IS NULL", session.UserID))
	if err != nil {
		return Grant{}, err
	}

	session.Generation, session.LastUsedAt = claims.Generation+1, now
	if err := tx.Select("generation", "last_used_at").Updates(&session).Error; err != nil {
		return Grant{}, fmt.Errorf("rotate session: %w", err)
	}
	return s.tokens.issueGrant(session, member)
}

// SignOut ends the session of refreshToken, whatever its generation. A token without a session
// grants nothing already, so it is no error.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	claims, isValid := s.tokens.parseToken(refreshToken, refreshAudience)
	if !isValid {
		return nil
	}
	return s.deleteSession(ctx, claims.SessionID)
}

// DeleteExpired removes idle sessions and expired reset codes.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.clock.Now()
	// An idle session has no socket to close, because its last access token has expired.
	idleSessions := database.BulkWrite{Table: "sessions", Condition: "last_used_at <= ?"}
	if err := s.db.WriteInBatches(ctx, idleSessions, now.Add(-sessionIdleTimeout)); err != nil {
		return err
	}
	return s.db.WriteInBatches(ctx, database.BulkWrite{Table: "password_resets", Condition: "expires_at <= ?"}, now)
}

func (s *Service) startSession(tx *gorm.DB, member user.User, deviceName string) (Grant, error) {
	if member.SuspendedAt != nil {
		return Grant{}, ErrAccountSuspended
	}
	session := Session{
		ID:         database.NewID(),
		UserID:     member.ID,
		DeviceName: deviceName,
		Generation: 1,
		LastUsedAt: s.clock.Now(),
	}
	if err := tx.Create(&session).Error; err != nil {
		return Grant{}, fmt.Errorf("insert session: %w", err)
	}
	return s.tokens.issueGrant(session, member)
}

func (s *Service) deleteSession(ctx context.Context, sessionID string) error {
	var endedSessions []Session
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		endedSessions, err = deleteSessions(tx.Where("id = ?", sessionID))
		return err
	})
	if err != nil {
		return err
	}
	s.publishSessionEnds(endedSessions)
	return nil
}

// deleteSessions returns the sessions that it deleted. Pass them to publishSessionEnds after the commit.
func deleteSessions(query *gorm.DB) ([]Session, error) {
	var sessions []Session
	returning := clause.Returning{Columns: []clause.Column{{Name: "id"}, {Name: "user_id"}}}
	if err := query.Clauses(returning).Delete(&sessions).Error; err != nil {
		return nil, fmt.Errorf("delete sessions: %w", err)
	}
	return sessions, nil
}

func (s *Service) publishSessionEnds(sessions []Session) {
	for _, session := range sessions {
		s.onSessionEnd(session.UserID, session.ID)
	}
}
