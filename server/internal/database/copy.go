package database

import (
	"context"
	"errors"
	"fmt"
	"path/filepath"
)

// copyOptions opens the source read-only. FULL makes VACUUM INTO sync the copy.
const copyOptions = sharedOptions + "&mode=ro&_synchronous=FULL"

// Copy writes one consistent state of the database in sourceDirectory to targetDirectory, while a
// server may be writing to it. It applies no migration.
func Copy(ctx context.Context, sourceDirectory, targetDirectory string) error {
	targetPath, err := filepath.Abs(filepath.Join(targetDirectory, FileName))
	if err != nil {
		return err
	}
	if err := createPrivateFile(targetPath); err != nil {
		return fmt.Errorf("create database copy: %w", err)
	}
	sourcePath := filepath.Join(sourceDirectory, FileName)
	pool := openPool(sourcePath, copyOptions, 1)
	_, err = pool.ExecContext(ctx, "VACUUM INTO ?", targetPath)
	if err := errors.Join(err, pool.Close()); err != nil {
		return fmt.Errorf("copy database %s: %w", sourcePath, err)
	}
	return nil
}
