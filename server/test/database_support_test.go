package test

import (
	"fmt"
	"slices"
	"strings"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covestly/internal/database"
)

func (s *testServer) queryColumn(query string, args ...any) []string {
	s.t.Helper()
	var values []string
	require.NoError(s.t, s.app.DB.Read(database.WithoutOwnerScope(s.t.Context())).Raw(query, args...).Scan(&values).Error)
	return values
}

func (s *testServer) executeStatement(statement string) {
	s.t.Helper()
	require.NoError(s.t, s.app.DB.Write(database.WithoutOwnerScope(s.t.Context()), func(tx *gorm.DB) error {
		return tx.Exec(statement).Error
	}))
}

func (s *testServer) listTables() []string {
	return s.queryColumn("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name")
}

// listTablesContaining searches every column of every table, without regard to letter case.
func (s *testServer) listTablesContaining(traces []string) []string {
	s.t.Helper()
	return slices.DeleteFunc(s.listTables(), func(table string) bool {
		columns := s.queryColumn("SELECT name FROM pragma_table_info(?)", table)
		rows := s.queryColumn(fmt.Sprintf(`SELECT lower(concat_ws(' ', "%s")) FROM %q`, strings.Join(columns, `", "`), table))
		content := strings.Join(rows, "\n")
		return !slices.ContainsFunc(traces, func(trace string) bool { return strings.Contains(content, strings.ToLower(trace)) })
	})
}

// failWrites rolls back each transaction in which the trigger event occurs, as a crash there would.
func (s *testServer) failWrites(triggerEvent string) (allowWrites func()) {
	s.executeStatement("CREATE TRIGGER fail_writes BEFORE " + triggerEvent + " BEGIN SELECT RAISE(ABORT, 'interrupted'); END")
	return func() { s.executeStatement("DROP TRIGGER fail_writes") }
}
