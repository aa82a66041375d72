package app

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/gofrs/flock"

	"covestly/internal/blob"
	"covestly/internal/database"
)

const lockFileName = "server.lock"

// lockDataDirectory refuses the two states in which the orphan scan would remove members' files:
// another server is receiving uploads, or the database that names the files is missing.
func lockDataDirectory(dataDirectory string) (unlock func() error, err error) {
	if !isAbsent(filepath.Join(dataDirectory, blob.DirectoryName)) && isAbsent(filepath.Join(dataDirectory, database.FileName)) {
		return nil, fmt.Errorf("DATA_DIRECTORY %q has stored files but no %s; put the database back, or restore a backup to an empty directory",
			dataDirectory, database.FileName)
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

func isAbsent(path string) bool {
	_, err := os.Stat(path)
	return errors.Is(err, fs.ErrNotExist)
}
