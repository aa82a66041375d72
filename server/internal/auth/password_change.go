package auth

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/user"
)

// ErrIncorrectPassword is not of kind Unauthenticated, because the caller's session is still valid.
var ErrIncorrectPassword = apperror.New(apperror.Invalid, "incorrect_password", "password does not match the account's")

// ConfirmPassword returns the signed-in member if password is theirs. It returns ErrIncorrectPassword,
// as an error of the request's field fieldName, and apperror.ErrRateLimited.
func (s *Service) ConfirmPassword(ctx context.Context, userID, fieldName, password string) (user.User, error) {
	// The key is not the email address, so a stranger's failed sign-ins cannot block a password change.
	if err := s.signInLimiter.Allow(userID); err != nil {
		return user.User{}, err
	}
	member, err := database.FindOne[user.User](s.db.Read(ctx).Where("id = ?", userID))
	if err != nil {
		return user.User{}, err
	}
	err = s.passwords.verifyPassword(ctx, member.PasswordHash, password)
	if errors.Is(err, ErrInvalidCredentials) {
		return user.User{}, ErrIncorrectPassword.WithField(fieldName, apperror.FieldInvalid)
	}
	return member, err
}

// ChangePassword sets newPassword, voids any reset code and ends every session but the caller's.
// It returns the errors of ConfirmPassword.
func (s *Service) ChangePassword(ctx context.Context, caller Identity, currentPassword, newPassword string) error {
	member, err := s.ConfirmPassword(ctx, caller.UserID, "currentPassword", currentPassword)
	if err != nil {
		return err
	}
	passwordHash, err := s.passwords.hashPassword(ctx, newPassword)
	if err != nil {
		return err
	}

	var endedSessions []Session
	err = s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if err := replacePasswordHash(tx, member, passwordHash); err != nil {
			return err
		}
		endedSessions, err = deleteSessions(tx.Where("user_id = ? AND id <> ?", member.ID, caller.SessionID))
		return err
	})
	if err != nil {
		return err
	}
	s.publishSessionEnds(endedSessions)
	return nil
}

// replacePasswordHash fails when the password changed while bcrypt ran.
func replacePasswordHash(tx *gorm.DB, member user.User, passwordHash string) error {
	update := tx.Model(&user.User{ID: member.ID}).Where("password_hash = ?", member.PasswordHash).
		Update("password_hash", passwordHash)
	if update.Error != nil {
		return fmt.Errorf("update password: %w", update.Error)
	}
	if update.RowsAffected == 0 {
		return ErrIncorrectPassword
	}
	return tx.Where("user_id = ?", member.ID).Delete(&passwordReset{}).Error
}
