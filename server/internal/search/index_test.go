package search_test

import (
	"fmt"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/search"
	"covestly/internal/user"
	"covestly/test/testdb"
)

// openWithCommonName returns a database in which "John" has more rows than one query scans.
func openWithCommonName(t *testing.T) *database.DB {
	t.Helper()
	db := testdb.Open(t, clockwork.NewFakeClock())
	require.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) error {
		for index := range 2600 {
			handle := fmt.Sprintf("member_%d", index)
			member := user.User{ID: database.NewID(), Email: handle + "@example.com", Handle: handle, Interests: []string{}}
			require.NoError(t, tx.Create(&member).Error)
			require.NoError(t, search.IndexUser(tx, member.ID, search.UserText{DisplayName: "John"}))
		}
		return nil
	}))
	return db
}

func TestFindMatches_WithACommonTerm(t *testing.T) {
	db := openWithCommonName(t)
	rareMember := testdb.CreateUser(t, db, "John Wu")

	t.Run("finds a record by its rarer term", func(t *testing.T) {
		ids, err := search.UserIndex.FindMatches(db.Read(t.Context()), search.ParseQuery("john wu"))

		require.NoError(t, err)
		assert.Equal(t, []string{rareMember.ID}, ids)
	})
	t.Run("stops at MaxMatchCount", func(t *testing.T) {
		ids, err := search.UserIndex.FindMatches(db.Read(t.Context()), search.ParseQuery("john"))

		require.NoError(t, err)
		assert.Len(t, ids, search.MaxMatchCount)
	})
}
