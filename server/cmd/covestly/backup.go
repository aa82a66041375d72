package main

import (
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"
	"github.com/urfave/cli/v3"

	"covestly/internal/backup"
)

func newBackupCommand(dataDirectory string) *cli.Command {
	return &cli.Command{
		Name:      "backup",
		Usage:     "copy the database and the files to an empty directory, also while serving",
		ArgsUsage: "BACKUP_DIRECTORY",
		Before:    requireBackupDirectory,
		Action: func(ctx context.Context, command *cli.Command) error {
			if err := backup.Create(ctx, dataDirectory, command.Args().First()); err != nil {
				return err
			}
			fmt.Printf("Saved a backup in %s. It does not contain FILE_ENCRYPTION_KEY; keep that key separately.\n", command.Args().First())
			return nil
		},
	}
}

func newRestoreCommand(dataDirectory string) *cli.Command {
	return &cli.Command{
		Name:      "restore",
		Usage:     "copy a backup to an empty DATA_DIRECTORY and end all sessions",
		ArgsUsage: "BACKUP_DIRECTORY",
		Before:    requireBackupDirectory,
		Action: func(ctx context.Context, command *cli.Command) error {
			if err := backup.Restore(ctx, command.Args().First(), dataDirectory, clockwork.NewRealClock()); err != nil {
				return err
			}
			fmt.Printf("Restored the backup to %s. Every member must sign in again.\n", dataDirectory)
			return nil
		},
	}
}

func requireBackupDirectory(ctx context.Context, command *cli.Command) (context.Context, error) {
	if command.NArg() != 1 || command.Args().First() == "" {
		return ctx, fmt.Errorf("usage: %s %s", command.FullName(), command.ArgsUsage)
	}
	return ctx, nil
}
