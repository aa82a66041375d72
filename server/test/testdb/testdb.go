// Package testdb gives package tests a real, migrated database.
package testdb

import (
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/user"
)

// Open returns an empty database that is removed when the test ends.
func Open(t testing.TB, clock clockwork.Clock) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), t.TempDir(), clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

// CreateUser inserts a user who has a unique email address and handle, and no password.
func CreateUser(t testing.TB, db *database.DB, displayName string) user.User {
	t.Helper()
	var member user.User
	require.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) (err error) {
		member, err = user.Create(tx, database.NewID()+"@example.com", "", displayName)
		return err
	}))
	return member
}
