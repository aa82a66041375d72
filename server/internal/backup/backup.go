// Package backup copies a data directory and brings the copy back. A backup has the layout of a data
// directory. Its database appears last, so a directory without one is an incomplete copy.
package backup

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"github.com/jonboulle/clockwork"

	"covestly/internal/auth"
	"covestly/internal/blob"
	"covestly/internal/database"
)

const (
	directoryMode        = 0o700
	stagingDirectoryName = "incomplete"
)

// Create copies the database and the files of dataDirectory to backupDirectory, which must be empty
// or absent. The server may be running; its file cleanup waits until Create returns.
func Create(ctx context.Context, dataDirectory, backupDirectory string) error {
	if err := checkHasDatabase(dataDirectory); err != nil {
		return err
	}
	blobDirectory := filepath.Join(dataDirectory, blob.DirectoryName)
	if _, err := os.Stat(blobDirectory); errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("directory %q has no %q directory, which the server creates at its first start", dataDirectory, blob.DirectoryName)
	}
	// A blob is complete before its row commits, and the lock keeps it. So the files that are copied
	// after the database include all that the database names.
	unlock, err := blob.LockRemoval(ctx, blobDirectory)
	if err != nil {
		return err
	}
	return errors.Join(copyData(ctx, dataDirectory, backupDirectory, func(string) error { return nil }), unlock())
}

// Restore copies a backup to dataDirectory, which must be empty or absent, migrates it, and ends
// all sessions, so that no app keeps state that is newer than the backup.
func Restore(ctx context.Context, backupDirectory, dataDirectory string, clock clockwork.Clock) error {
	if err := checkHasDatabase(backupDirectory); err != nil {
		return err
	}
	return copyData(ctx, backupDirectory, dataDirectory, func(stagingDirectory string) error {
		db, err := database.Open(ctx, stagingDirectory, clock)
		if err != nil {
			return err
		}
		return errors.Join(db.Write(ctx, auth.RevokeAllCredentials), db.Close())
	})
}

// copyData calls editDatabase on the staged database. After an error, targetDirectory is empty again.
func copyData(ctx context.Context, sourceDirectory, targetDirectory string, editDatabase func(stagingDirectory string) error) (err error) {
	if err := errors.Join(checkIsEmpty(targetDirectory), checkIsOutside(targetDirectory, sourceDirectory)); err != nil {
		return err
	}
	stagingDirectory := filepath.Join(targetDirectory, stagingDirectoryName)
	blobDirectory := filepath.Join(targetDirectory, blob.DirectoryName)
	if err := os.MkdirAll(stagingDirectory, directoryMode); err != nil {
		return err
	}
	defer func() {
		if err != nil {
			err = errors.Join(err, os.RemoveAll(blobDirectory))
		}
		err = errors.Join(err, os.RemoveAll(stagingDirectory), blob.SyncDirectory(targetDirectory))
	}()

	if err := database.Copy(ctx, sourceDirectory, stagingDirectory); err != nil {
		return err
	}
	if err := editDatabase(stagingDirectory); err != nil {
		return err
	}
	if err := blob.CopyStore(ctx, filepath.Join(sourceDirectory, blob.DirectoryName), blobDirectory); err != nil {
		return err
	}
	return os.Rename(filepath.Join(stagingDirectory, database.FileName), filepath.Join(targetDirectory, database.FileName))
}

func checkHasDatabase(directory string) error {
	_, err := os.Stat(filepath.Join(directory, database.FileName))
	if errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("directory %q has no %s, so it is neither a data directory nor a complete backup", directory, database.FileName)
	}
	return err
}

func checkIsEmpty(directory string) error {
	entries, err := os.ReadDir(directory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	if len(entries) > 0 {
		return fmt.Errorf("directory %q must be empty or absent, but it contains %q", directory, entries[0].Name())
	}
	return nil
}

func checkIsOutside(directory, sourceDirectory string) error {
	path, err := filepath.Abs(directory)
	if err != nil {
		return err
	}
	sourcePath, err := filepath.Abs(sourceDirectory)
	if err != nil {
		return err
	}
	if strings.HasPrefix(path, sourcePath+string(filepath.Separator)) {
		return fmt.Errorf("directory %q must be outside %q, which is being copied", directory, sourceDirectory)
	}
	return nil
}
