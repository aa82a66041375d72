package database

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

var baseTime = time.Date(2026, time.March, 2, 9, 0, 0, 0, time.UTC)

// event is a row of a shared table.
type event struct {
	ID         string
	OccurredAt time.Time
}

// note is a row of an owner-only table.
type note struct {
	ID      string
	OwnerID string
	Text    string
}

// openFixture returns a database that also has the tables of event and note.
func openFixture(t *testing.T) *DB {
	t.Helper()
	directory := t.TempDir()
	prepareDatabase(t, directory, `
		CREATE TABLE events (id TEXT PRIMARY KEY, occurred_at TIMESTAMP NOT NULL);
		CREATE TABLE notes (id TEXT PRIMARY KEY, owner_id TEXT NOT NULL, text TEXT NOT NULL);`)
	db, err := Open(t.Context(), directory, clockwork.NewFakeClockAt(baseTime))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

func prepareDatabase(t *testing.T, directory, statements string) {
	t.Helper()
	db, err := Open(t.Context(), directory, clockwork.NewFakeClockAt(baseTime))
	require.NoError(t, err)
	_, err = db.writePool.ExecContext(t.Context(), statements)
	require.NoError(t, errors.Join(err, db.Close()))
}

func insertRows(ctx context.Context, db *DB, rows any) error {
	return db.Write(ctx, func(tx *gorm.DB) error { return tx.Create(rows).Error })
}

func TestOpen_MakesCommitsDurable(t *testing.T) {
	db := openFixture(t)

	for pragma, expected := range map[string]string{"journal_mode": "wal", "synchronous": "2", "foreign_keys": "1"} {
		var actual string
		require.NoError(t, db.writePool.QueryRowContext(t.Context(), "PRAGMA "+pragma).Scan(&actual))
		assert.Equal(t, expected, actual, pragma)
	}
}

func TestOpen_HidesItsFilesFromOtherUsers(t *testing.T) {
	directory := t.TempDir()
	db, err := Open(t.Context(), directory, clockwork.NewRealClock())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })

	for _, name := range []string{FileName, FileName + "-wal"} {
		info, err := os.Stat(filepath.Join(directory, name))
		require.NoError(t, err)
		assert.Equal(t, os.FileMode(0o600), info.Mode(), name)
	}
}

func TestOpen_RefusesNewerSchema(t *testing.T) {
	directory := t.TempDir()
	prepareDatabase(t, directory, "INSERT INTO goose_db_version (version_id, is_applied) VALUES (99999, 1)")

	_, err := Open(t.Context(), directory, clockwork.NewRealClock())

	assert.ErrorContains(t, err, "schema version 99999 is newer")
}

func TestOpen_AcceptsDirectoryWithURLCharacters(t *testing.T) {
	directory := t.TempDir() + "/100% mine? #1"

	prepareDatabase(t, directory, "SELECT 1")

	assert.FileExists(t, directory+"/"+FileName)
}

func TestRead_RefusesWrites(t *testing.T) {
	err := openFixture(t).Read(t.Context()).Create(&event{ID: "a"}).Error

	assert.ErrorContains(t, err, "readonly")
}

func TestWrite_RollsBackOnError(t *testing.T) {
	db := openFixture(t)

	err := db.Write(t.Context(), func(tx *gorm.DB) error {
		return errors.Join(tx.Create(&event{ID: "a"}).Error, assert.AnError)
	})

	require.ErrorIs(t, err, assert.AnError)
	exists, err := Exists(db.Read(t.Context()).Model(&event{}))
	require.NoError(t, err)
	assert.False(t, exists)
}

func TestWrite_ReportsFullDisk(t *testing.T) {
	db := openFixture(t)
	_, err := db.writePool.ExecContext(t.Context(), "PRAGMA max_page_count = 1")
	require.NoError(t, err)

	err = insertRows(t.Context(), db, &event{ID: string(make([]byte, 1<<20))})

	assert.True(t, IsDiskFull(err), "error: %v", err)
}

func TestTimes_CompareByInstantAcrossZones(t *testing.T) {
	db := openFixture(t)
	sydney, honolulu := time.FixedZone("AEDT", 11*3600), time.FixedZone("HST", -10*3600)
	require.NoError(t, insertRows(t.Context(), db, []event{
		{"third", baseTime.Add(time.Second).In(honolulu)},
		{"first", baseTime},
		{"second", baseTime.Add(500 * time.Millisecond).In(sydney)},
	}))

	var events []event
	err := db.Read(t.Context()).Where("occurred_at > ?", baseTime.In(sydney)).Order("occurred_at").Find(&events).Error

	require.NoError(t, err)
	assert.Equal(t, []event{{"second", baseTime.Add(500 * time.Millisecond)}, {"third", baseTime.Add(time.Second)}}, events)
}
