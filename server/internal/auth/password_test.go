package auth

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

func TestPasswordHasher_WaitsWhileAllSlotsAreTaken(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher := newPasswordHasher(bcrypt.MinCost)
		hash, err := hasher.hashPassword(t.Context(), "password")
		require.NoError(t, err)
		for hasher.slots.TryAcquire(1) {
			continue
		}

		// The empty hash is that of an unknown account, which must do the same work.
		for _, storedHash := range []string{hash, ""} {
			ctx, cancel := context.WithTimeout(t.Context(), time.Second)
			require.ErrorIs(t, hasher.verifyPassword(ctx, storedHash, "password"), context.DeadlineExceeded)
			cancel()
		}
	})
}
