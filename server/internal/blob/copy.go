package blob

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// DirectoryName is the name of the store's directory in the data directory.
const DirectoryName = "files"

// LockRemoval is Store.LockRemoval for a process that has no encryption key.
func LockRemoval(ctx context.Context, directory string) (unlock func() error, err error) {
	return (&Store{directory: directory}).LockRemoval(ctx)
}

// CopyStore copies a store, still encrypted, to a new directory. The copy is on disk when it
// returns. A blob that is being written may be copied in part or not at all.
func CopyStore(ctx context.Context, sourceDirectory, targetDirectory string) error {
	source, target := &Store{directory: sourceDirectory}, &Store{directory: targetDirectory}
	if err := copyFile(filepath.Join(sourceDirectory, keyCheckFileName), filepath.Join(targetDirectory, keyCheckFileName)); err != nil {
		return fmt.Errorf("copy key check file: %w", err)
	}
	for names, err := range source.ListNames() {
		if err != nil {
			return err
		}
		if err := copyShard(ctx, source, target, names); err != nil {
			return err
		}
	}
	return SyncDirectory(targetDirectory)
}

func copyShard(ctx context.Context, source, target *Store, names []string) error {
	var shardDirectory string
	for _, name := range names {
		if err := ctx.Err(); err != nil {
			return err
		}
		err := copyFile(source.getPath(name), target.getPath(name))
		// A failed upload removes its own blob without the removal lock.
		if errors.Is(err, fs.ErrNotExist) {
			continue
		}
		if err != nil {
			return fmt.Errorf("copy blob %s: %w", name, err)
		}
		shardDirectory = filepath.Dir(target.getPath(name))
	}
	if shardDirectory == "" {
		return nil
	}
	return SyncDirectory(shardDirectory)
}

func copyFile(sourcePath, targetPath string) error {
	source, err := os.Open(sourcePath)
	if err != nil {
		return err
	}
	defer source.Close()
	if err := os.MkdirAll(filepath.Dir(targetPath), directoryMode); err != nil {
		return err
	}
	target, err := os.OpenFile(targetPath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, err = io.Copy(target, source)
	return errors.Join(err, target.Sync(), target.Close())
}
