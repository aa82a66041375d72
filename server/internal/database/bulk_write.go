package database

import (
	"cmp"
	"context"
	"fmt"

	"gorm.io/gorm"
)

// BatchSize is the number of rows that one transaction of a bulk operation changes. Every other
// write waits for that transaction, and each row costs a page in each of its indexes.
const BatchSize = 32

// BulkWrite deletes or updates an unbounded number of rows. Its fields are trusted SQL.
type BulkWrite struct {
	Table string
	// Key lists the primary key's columns in a WITHOUT ROWID table.
	Key       string
	Condition string
	// Assignments makes the write an update, which must leave Condition false.
	Assignments string
	// BatchSize is set for rows with large cascades.
	BatchSize int
}

// WriteInBatches applies write in a series of transactions, between which other writes run, until no
// row matches. After an interruption, calling it again continues with the remaining rows.
func (db *DB) WriteInBatches(ctx context.Context, write BulkWrite, args ...any) error {
	statement := write.buildStatement()
	for {
		var rowCount int64
		err := db.Write(ctx, func(tx *gorm.DB) error {
			result := tx.Exec(statement, args...)
			rowCount = result.RowsAffected
			return result.Error
		})
		if err != nil {
			return fmt.Errorf("write batch of table %s: %w", write.Table, err)
		}
		if rowCount == 0 {
			return nil
		}
		// Batches fill the log faster than the periodic checkpoint empties it.
		if err := db.Checkpoint(ctx); err != nil {
			return err
		}
	}
}

func (w BulkWrite) buildStatement() string {
	action := "DELETE FROM " + w.Table
	if w.Assignments != "" {
		action = "UPDATE " + w.Table + " SET " + w.Assignments
	}
	key := cmp.Or(w.Key, "rowid")
	return fmt.Sprintf("%s WHERE (%s) IN (SELECT %s FROM %s WHERE %s LIMIT %d)",
		action, key, key, w.Table, w.Condition, cmp.Or(w.BatchSize, BatchSize))
}
