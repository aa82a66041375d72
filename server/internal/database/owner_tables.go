package database

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
)

const ownerColumn = "owner_id"

// A table is owner-only when it has the owner column, so a new table is protected by default.
// The one exception is groups, whose rows name an owner and are read by other members.
const selectOwnerTables = `
	SELECT json_group_array(tables.name)
	FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
	WHERE tables.type = 'table' AND columns.name = 'owner_id' AND tables.name <> 'groups'`

const createImmutableOwnerTrigger = `
	CREATE TRIGGER IF NOT EXISTS "%[1]s_owner_is_immutable"
	BEFORE UPDATE OF owner_id ON "%[1]s" WHEN NEW.owner_id IS NOT OLD.owner_id
	BEGIN SELECT RAISE(ABORT, 'owner_id is immutable'); END`

// protectOwnerTables makes owner_id immutable in each owner-only table, and returns their names.
func protectOwnerTables(ctx context.Context, pool *sql.DB) (map[string]bool, error) {
	var encodedNames []byte
	if err := pool.QueryRowContext(ctx, selectOwnerTables).Scan(&encodedNames); err != nil {
		return nil, fmt.Errorf("list owner-only tables: %w", err)
	}
	var names []string
	if err := json.Unmarshal(encodedNames, &names); err != nil {
		return nil, fmt.Errorf("decode owner-only table names: %w", err)
	}

	tables := make(map[string]bool, len(names))
	for _, name := range names {
		if _, err := pool.ExecContext(ctx, fmt.Sprintf(createImmutableOwnerTrigger, name)); err != nil {
			return nil, fmt.Errorf("create owner trigger on %s: %w", name, err)
		}
		tables[name] = true
	}
	return tables, nil
}
