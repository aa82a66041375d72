package database

import (
	"context"
	"fmt"
	"time"
)

// The periods at which the server calls Checkpoint and TruncateLog.
const (
	CheckpointInterval    = 250 * time.Millisecond
	LogTruncationInterval = 10 * time.Minute
)

const (
	// minCheckpointPageCount spares a nearly idle server the checkpoint's disk synchronizations.
	minCheckpointPageCount = 500
	// maxLogPageCount is the size of the write-ahead log at which a commit runs the checkpoint itself,
	// while other writes wait. The log grows to it only when writes never pause.
	maxLogPageCount = 4000
)

// Checkpoint copies the pages of the write-ahead log to the database file once there are
// minCheckpointPageCount of them. Writes continue meanwhile.
func (db *DB) Checkpoint(ctx context.Context) error {
	pendingPageCount, err := db.runCheckpoint(ctx, "NOOP")
	if err == nil && pendingPageCount >= minCheckpointPageCount {
		_, err = db.runCheckpoint(ctx, "PASSIVE")
	}
	return err
}

// TruncateLog empties the write-ahead log, which holds earlier versions of deleted rows. It leaves
// the log as it is when a long read, such as a backup, still uses it.
func (db *DB) TruncateLog(ctx context.Context) error {
	_, err := db.runCheckpoint(ctx, "TRUNCATE")
	return err
}

// runCheckpoint returns the number of pages that are still only in the log.
func (db *DB) runCheckpoint(ctx context.Context, mode string) (int, error) {
	var isBusy bool
	var logPageCount, copiedPageCount int
	row := db.checkpointPool.QueryRowContext(ctx, "PRAGMA wal_checkpoint("+mode+")")
	if err := row.Scan(&isBusy, &logPageCount, &copiedPageCount); err != nil {
		return 0, fmt.Errorf("checkpoint in mode %s: %w", mode, err)
	}
	return logPageCount - copiedPageCount, nil
}
