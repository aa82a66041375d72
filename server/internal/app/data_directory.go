package app

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/gofrs/flock"
	"github.com/jonboulle/clockwork"

	"covestly/internal/blob"
	"covestly/internal/database"
)

const lockFileName = "server.lock"

// Migrate applies the pending migrations of dataDirectory. It creates no database beside stored files.
func Migrate(ctx context.Context, dataDirectory string, clock clockwork.Clock) error {
	if err := checkFilesHaveDatabase(dataDirectory); err != nil {
		return err
	}
	db, err := database.Open(ctx, dataDirectory, clock)
	if err != nil {
		return err
	}
	return db.Close()
}

// lockDataDirectory refuses the two states in which the orphan scan would remove members' files:
// another server is receiving uploads, or the database that names the files is missing.
func lockDataDirectory(dataDirectory string) (unlock func() error, err error) {
	if err := checkFilesHaveDatabase(dataDirectory); err != nil {
		return nil, err
	}
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create DATA_DIRECTORY: %w", err)
	}
	lock := flock.New(filepath.Join(dataDirectory, lockFileName))
	isLocked, err := lock.TryLock()
	if err != nil {
		return nil, fmt.Errorf("lock DATA_DIRECTORY: %w", err)
	}
	if !isLocked {
		return nil, fmt.Errorf("DATA_DIRECTORY %q is in use by another server", dataDirectory)
	}
	return lock.Unlock, nil
}

func checkFilesHaveDatabase(dataDirectory string) error {
	if !isAbsent(filepath.Join(dataDirectory, blob.DirectoryName)) && isAbsent(filepath.Join(dataDirectory, database.FileName)) {
		return fmt.Errorf("DATA_DIRECTORY %q has stored files but no %s; put the database back, or restore a backup to an empty directory",
			dataDirectory, database.FileName)
	}
	return nil
}

func isAbsent(path string) bool {
	_, err := os.Stat(path)
	return errors.Is(err, fs.ErrNotExist)
}
