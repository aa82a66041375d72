package database

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/pressly/goose/v3"

	"covestly/migrations"
)

func applyMigrations(ctx context.Context, pool *sql.DB) error {
	// Out-of-order application lets branches that each add a migration merge in any order.
	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, migrations.Files, goose.WithAllowOutofOrder(true))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	schemaVersion, supportedVersion, err := provider.GetVersions(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if schemaVersion > supportedVersion {
		return fmt.Errorf("schema version %d is newer than version %d of this build; upgrade the server",
			schemaVersion, supportedVersion)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
