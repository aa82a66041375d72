package database

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/apperror"
)

func newEventKeyset(isDescending bool) Keyset[event] {
	return Keyset[event]{
		Columns:    []string{"occurred_at", "id"},
		Descending: isDescending,
		GetValues:  func(row event) []any { return []any{row.OccurredAt, row.ID} },
	}
}

func openEvents(t *testing.T) *DB {
	t.Helper()
	db := openFixture(t)
	later := baseTime.Add(time.Millisecond)
	require.NoError(t, insertRows(t.Context(), db, []event{{"d", baseTime}, {"a", later}, {"b", later}, {"c", later}}))
	return db
}

func listPages(t *testing.T, db *DB, request PageRequest, keyset Keyset[event]) []string {
	t.Helper()
	page, err := Paginate(db.Read(t.Context()), request, keyset)
	require.NoError(t, err)
	ids := ""
	for _, row := range page.Items {
		ids += row.ID
	}
	if page.NextCursor == "" {
		return []string{ids}
	}
	return append([]string{ids}, listPages(t, db, PageRequest{Cursor: page.NextCursor, Limit: request.Limit}, keyset)...)
}

func TestPaginate_VisitsEachRowOnceDespiteEqualTimes(t *testing.T) {
	db := openEvents(t)

	assert.Equal(t, []string{"da", "bc"}, listPages(t, db, PageRequest{Limit: 2}, newEventKeyset(false)))
	assert.Equal(t, []string{"cb", "ad"}, listPages(t, db, PageRequest{Limit: 2}, newEventKeyset(true)))
}

func TestPaginate_RepeatsNoRowAfterInsert(t *testing.T) {
	db, keyset := openEvents(t), newEventKeyset(true)
	firstPage, err := Paginate(db.Read(t.Context()), PageRequest{Limit: 2}, keyset)
	require.NoError(t, err)

	require.NoError(t, insertRows(t.Context(), db, &event{"e", baseTime.Add(time.Hour)}))

	assert.Equal(t, []string{"ad"}, listPages(t, db, PageRequest{Cursor: firstPage.NextCursor}, keyset))
}

func TestPaginate_RefusesMalformedCursor(t *testing.T) {
	db := openEvents(t)
	for _, content := range []string{"{", "{}", "[1]", `[1,"a",2]`, `[1.5,"a"]`, `[null,"a"]`, `[[1],"a"]`} {
		cursor := base64.RawURLEncoding.EncodeToString([]byte(content))

		_, err := Paginate(db.Read(t.Context()), PageRequest{Cursor: cursor}, newEventKeyset(false))

		require.ErrorIs(t, err, apperror.ErrValidation, content)
	}
}

func FuzzDecodeCursor(f *testing.F) {
	f.Add(`[1772442000000,"a"]`)
	f.Add(`[1e400,{}]`)
	f.Fuzz(func(t *testing.T, content string) {
		values, err := decodeCursor(base64.RawURLEncoding.EncodeToString([]byte(content)), 2)
		if err != nil {
			require.ErrorIs(t, err, apperror.ErrValidation)
			return
		}
		cursor, err := encodeCursor(values)
		require.NoError(t, err)
		decodedAgain, err := decodeCursor(cursor, 2)
		require.NoError(t, err)
		assert.Equal(t, values, decodedAgain)
	})
}
