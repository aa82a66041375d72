package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/mail"
	"covestly/internal/user"
)

const (
	resetCodeLength      = 8
	resetCodeLifetime    = 30 * time.Minute
	maxResetAttemptCount = 5
)

const resetMailBody = `Enter this code in Covestly to choose a new password:

%s

The code works once and expires in %.0f minutes. Covestly will never ask you to share it.

If you didn't ask for it, you can ignore this email. Your password stays the same.
`

// passwordReset is the outstanding code of one address. An address without an account has a row
// too, so that requests and attempts do the same work, and take the same time, for every address.
type passwordReset struct {
	EmailHash    string `gorm:"primaryKey"`
	UserID       *string
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestPasswordReset voids the address's previous code, and mails a new one if the address has an
// account. It returns apperror.ErrRateLimited.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	if err := s.resetLimiter.Allow(email); err != nil {
		return err
	}
	code := rand.Text()[:resetCodeLength]
	reset := passwordReset{
		EmailHash: s.hashResetValue(email),
		CodeHash:  s.hashResetValue(code),
		ExpiresAt: s.clock.Now().Add(resetCodeLifetime),
	}
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		member, err := database.FindOne[user.User](tx.Select("id").Where("email = ?", email))
		if err == nil {
			reset.UserID = &member.ID
		} else if !errors.Is(err, apperror.ErrNotFound) {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error
	})
	if err != nil {
		return fmt.Errorf("store reset code: %w", err)
	}

	if reset.UserID != nil {
		s.outbox.Enqueue(mail.Message{
			To:      email,
			Subject: "Your Covestly password reset code",
			Body:    fmt.Sprintf(resetMailBody, code, resetCodeLifetime.Minutes()),
		})
	}
	return nil
}

// ConfirmPasswordReset sets credentials.Password as the new password, ends every session of the
// account and starts a new one. It returns ErrInvalidResetCode and ErrAccountSuspended.
func (s *Service) ConfirmPasswordReset(ctx context.Context, credentials Credentials, code string) (Grant, error) {
	reset, err := s.verifyResetCode(ctx, credentials.Email, code)
	if err != nil {
		return Grant{}, err
	}
	passwordHash, err := s.passwords.hashPassword(ctx, credentials.Password)
	if err != nil {
		return Grant{}, err
	}

	var grant Grant
	var endedSessions []Session
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		member, err := redeemResetCode(tx, reset, passwordHash)
		if err != nil {
			return err
		}
		if endedSessions, err = deleteSessions(tx.Where("user_id = ?", member.ID)); err != nil {
			return err
		}
		grant, err = s.startSession(tx, member, credentials.DeviceName)
		return err
	})
	if err != nil {
		return Grant{}, err
	}
	s.publishSessionEnds(endedSessions)
	return grant, nil
}

// verifyResetCode commits the attempt before it compares, so concurrent guesses share the limit.
func (s *Service) verifyResetCode(ctx context.Context, email, code string) (passwordReset, error) {
	var reset passwordReset
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Model(&reset).Clauses(clause.Returning{}).
			Where("email_hash = ? AND expires_at > ? AND attempt_count < ?",
				s.hashResetValue(email), s.clock.Now(), maxResetAttemptCount).
			Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	})
	if err != nil {
		return passwordReset{}, fmt.Errorf("count reset attempt: %w", err)
	}
	if !hmac.Equal([]byte(reset.CodeHash), []byte(s.hashResetValue(code))) || reset.UserID == nil {
		return passwordReset{}, ErrInvalidResetCode
	}
	return reset, nil
}

// redeemResetCode fails when the code was used or replaced after it was verified.
func redeemResetCode(tx *gorm.DB, reset passwordReset, passwordHash string) (user.User, error) {
	deletion := tx.Where("code_hash = ?", reset.CodeHash).Delete(&reset)
	if deletion.Error != nil {
		return user.User{}, fmt.Errorf("delete reset code: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return user.User{}, ErrInvalidResetCode
	}
	if err := tx.Model(&user.User{ID: *reset.UserID}).Update("password_hash", passwordHash).Error; err != nil {
		return user.User{}, fmt.Errorf("update password: %w", err)
	}
	return database.FindOne[user.User](tx.Where("id = ?", reset.UserID))
}

// hashResetValue is keyed, because a 40-bit code would not survive a search of its plain hash.
func (s *Service) hashResetValue(value string) string {
	mac := hmac.New(sha256.New, s.resetKey)
	mac.Write([]byte(strings.ToLower(value)))
	return hex.EncodeToString(mac.Sum(nil))
}
