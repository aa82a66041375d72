package auth

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/user"
)

// SignUp creates an account and its first session. It returns user.ErrEmailTaken.
func (s *Service) SignUp(ctx context.Context, credentials Credentials, displayName string) (Grant, error) {
	passwordHash, err := s.passwords.hashPassword(ctx, credentials.Password)
	if err != nil {
		return Grant{}, err
	}

	var grant Grant
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		member, err := user.Create(tx, credentials.Email, passwordHash, displayName)
		if err != nil {
			return err
		}
		grant, err = s.startSession(tx, member, credentials.DeviceName)
		return err
	})
	return grant, err
}

// SignIn starts a session. It returns ErrInvalidCredentials, ErrAccountSuspended and
// apperror.ErrRateLimited.
func (s *Service) SignIn(ctx context.Context, credentials Credentials) (Grant, error) {
	if err := s.signInLimiter.Allow(credentials.Email); err != nil {
		return Grant{}, err
	}
	verified, err := database.FindOne[user.User](s.db.Read(ctx).Where("email = ?", credentials.Email))
	if err != nil && !errors.Is(err, apperror.ErrNotFound) {
		return Grant{}, err
	}
	if err := s.passwords.verifyPassword(ctx, verified.PasswordHash, credentials.Password); err != nil {
		return Grant{}, err
	}

	var grant Grant
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		// The password may have been reset, or the account suspended or deleted, while bcrypt ran.
		member, err := database.FindOne[user.User](tx.Where("id = ? AND password_hash = ?", verified.ID, verified.PasswordHash))
		if errors.Is(err, apperror.ErrNotFound) {
			return ErrInvalidCredentials
		}
		if err != nil {
			return err
		}
		grant, err = s.startSession(tx, member, credentials.DeviceName)
		return err
	})
	return grant, err
}
