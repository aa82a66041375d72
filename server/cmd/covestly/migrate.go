package main

import (
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"
	"github.com/urfave/cli/v3"

	"covestly/internal/app"
)

func newMigrateCommand(dataDirectory string) *cli.Command {
	return &cli.Command{
		Name:  "migrate",
		Usage: "apply pending migrations and exit",
		Action: func(ctx context.Context, _ *cli.Command) error {
			if err := app.Migrate(ctx, dataDirectory, clockwork.NewRealClock()); err != nil {
				return err
			}
			fmt.Printf("The database in %s is up to date.\n", dataDirectory)
			return nil
		},
	}
}
