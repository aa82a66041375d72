package auth

import (
	"context"
	"errors"
	"fmt"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
)

// passwordHasher runs bcrypt on at most half of the cores, so that a burst of sign-ins queues up
// and leaves the other cores to chat.
type passwordHasher struct {
	cost  int
	slots *semaphore.Weighted
}

func newPasswordHasher(cost int) *passwordHasher {
	return &passwordHasher{cost: cost, slots: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2)))}
}

func (h *passwordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait to hash password: %w", err)
	}
	defer h.slots.Release(1)

	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword returns ErrInvalidCredentials unless password matches hash. An empty hash matches
// nothing and takes as long as a real one, so the response time does not reveal who has an account.
func (h *passwordHasher) verifyPassword(ctx context.Context, hash, password string) error {
	if hash == "" {
		if _, err := h.hashPassword(ctx, password); err != nil {
			return err
		}
		return ErrInvalidCredentials
	}

	if err := h.slots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait to verify password: %w", err)
	}
	defer h.slots.Release(1)

	err := bcrypt.CompareHashAndPassword([]byte(hash), []byte(password))
	if errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		return ErrInvalidCredentials
	}
	return err
}
