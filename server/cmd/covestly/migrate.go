package main

import (
	"context"
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/urfave/cli/v3"

	"covestly/internal/config"
	"covestly/internal/database"
)

func migrateDatabase(ctx context.Context, _ *cli.Command) error {
	storage, err := config.Load[config.Storage](env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, storage.DataDirectory, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	fmt.Printf("The database in %s is up to date.\n", storage.DataDirectory)
	return db.Close()
}
