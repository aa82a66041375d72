package database

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const (
	pageSizeBytes = 4096
	markerText    = "marker of the tested row"
)

// insertMarkedRow writes a row that starts with markerText and fills at least pageCount pages.
func insertMarkedRow(t *testing.T, db *DB, pageCount int) {
	t.Helper()
	row := note{ID: "marked", Text: markerText + strings.Repeat("x", pageCount*pageSizeBytes)}
	require.NoError(t, insertRows(WithOwner(t.Context(), "owner"), db, &row))
}

// hasMarker reports whether the database file, or its companion with suffix, contains markerText.
func hasMarker(t *testing.T, db *DB, suffix string) bool {
	t.Helper()
	var path string
	require.NoError(t, db.readPool.QueryRowContext(t.Context(), "SELECT file FROM pragma_database_list").Scan(&path))
	content, err := os.ReadFile(path + suffix)
	require.NoError(t, err)
	return strings.Contains(string(content), markerText)
}

func TestCheckpoint_CopiesALongLogToTheDatabaseFile(t *testing.T) {
	db := openFixture(t)
	insertMarkedRow(t, db, minCheckpointPageCount)

	require.NoError(t, db.Checkpoint(t.Context()))

	assert.True(t, hasMarker(t, db, ""))
}

func TestCheckpoint_LeavesAShortLog(t *testing.T) {
	db := openFixture(t)
	insertMarkedRow(t, db, 1)

	require.NoError(t, db.Checkpoint(t.Context()))

	assert.False(t, hasMarker(t, db, ""))
}

func TestWrite_LeavesTheCheckpointToTheBackgroundBelowTheMaximumLogSize(t *testing.T) {
	db := openFixture(t)

	insertMarkedRow(t, db, maxLogPageCount/2)

	assert.False(t, hasMarker(t, db, ""))
}

func TestTruncateLog_ErasesADeletedRowFromBothFiles(t *testing.T) {
	db := openFixture(t)
	insertMarkedRow(t, db, 1)
	require.NoError(t, db.Write(WithOwner(t.Context(), "owner"), func(tx *gorm.DB) error {
		return tx.Delete(&note{ID: "marked"}).Error
	}))
	require.True(t, hasMarker(t, db, "-wal"))

	require.NoError(t, db.TruncateLog(t.Context()))

	assert.False(t, hasMarker(t, db, "-wal"))
	assert.False(t, hasMarker(t, db, ""))
}

func TestTruncateLog_LeavesALogThatAReadStillUses(t *testing.T) {
	db := openFixture(t)
	insertMarkedRow(t, db, 1)

	require.NoError(t, db.ReadSnapshot(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, tx.Find(&[]event{}).Error)
		return db.TruncateLog(t.Context())
	}))

	assert.True(t, hasMarker(t, db, "-wal"))
}
