package main

import (
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"
	"github.com/urfave/cli/v3"

	"covestly/internal/database"
)

func newMigrateCommand(dataDirectory string) *cli.Command {
	return &cli.Command{
		Name:  "migrate",
		Usage: "apply pending migrations and exit",
		Action: func(ctx context.Context, _ *cli.Command) error {
			db, err := database.Open(ctx, dataDirectory, clockwork.NewRealClock())
			if err != nil {
				return err
			}
			fmt.Printf("The database in %s is up to date.\n", dataDirectory)
			return db.Close()
		},
	}
}
