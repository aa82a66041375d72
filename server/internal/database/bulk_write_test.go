package database

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const bulkRowCount = 2*BatchSize + 1

// openBulkFixture returns a database with bulkRowCount events at baseTime, and one an hour later.
func openBulkFixture(t *testing.T) *DB {
	t.Helper()
	db := openFixture(t)
	events := []event{{ID: "later", OccurredAt: baseTime.Add(time.Hour)}}
	for index := range bulkRowCount {
		events = append(events, event{ID: strconv.Itoa(index), OccurredAt: baseTime})
	}
	require.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) error { return tx.Create(events).Error }))
	return db
}

func listEventIDs(t *testing.T, query *gorm.DB) (ids []string) {
	t.Helper()
	require.NoError(t, query.Model(&event{}).Pluck("id", &ids).Error)
	return ids
}

func TestWriteInBatches_DeletesEveryMatchingRow(t *testing.T) {
	db := openBulkFixture(t)

	require.NoError(t, db.WriteInBatches(t.Context(), BulkWrite{Table: "events", Condition: "occurred_at = ?"}, baseTime))

	assert.Equal(t, []string{"later"}, listEventIDs(t, db.Read(t.Context())))
}

func TestWriteInBatches_UpdatesEveryMatchingRow(t *testing.T) {
	db := openBulkFixture(t)
	write := BulkWrite{Table: "events", Key: "id", Condition: "occurred_at = ?", Assignments: "occurred_at = 0"}

	require.NoError(t, db.WriteInBatches(t.Context(), write, baseTime))

	assert.Len(t, listEventIDs(t, db.Read(t.Context()).Where("occurred_at = 0")), bulkRowCount)
}

func TestWriteInBatches_CommitsEachBatch(t *testing.T) {
	db := openBulkFixture(t)
	_, err := db.writePool.ExecContext(t.Context(), `CREATE TRIGGER fail_second_batch BEFORE DELETE ON events
		WHEN OLD.id = '`+strconv.Itoa(BatchSize+1)+`' BEGIN SELECT RAISE(ABORT, 'interrupted'); END`)
	require.NoError(t, err)

	err = db.WriteInBatches(t.Context(), BulkWrite{Table: "events", Condition: "occurred_at = ?"}, baseTime)

	require.ErrorContains(t, err, "interrupted")
	assert.Len(t, listEventIDs(t, db.Read(t.Context()).Where("occurred_at = ?", baseTime)), bulkRowCount-BatchSize)
}
