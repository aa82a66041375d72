package account

import (
	"regexp"
	"slices"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/database"
	"covestly/test/testdb"
)

// tablesWithoutDataset gives the reason why a table has no JSON file of its own.
var tablesWithoutDataset = map[string]string{
	"goose_db_version":      "holds no member data",
	"sqlite_sequence":       "holds no member data",
	"files":                 "written by writeFiles",
	"deleted_files":         "keys of deleted files",
	"deleted_accounts":      "an unfinished deletion",
	"deleted_groups":        "an unfinished deletion",
	"deleted_senders":       "an unfinished deletion",
	"deleted_conversations": "an unfinished deletion",
	"password_resets":       "a credential",
	"device_tokens":         "a credential",
	"connection_edges":      "derived from connections",
	"user_search_terms":     "derived from the profile",
	"user_sort_keys":        "derived from the profile",
	"user_interest_tags":    "derived from the profile",
	"group_search_terms":    "derived from the group",
	"group_removals":        "the group's own access list",
	"conversations":         "shared state, reached through participants",
	"file_holds":            "the operator's record",
	"moderation_actions":    "the operator's record",
	"ai_requests":           "a counter for the daily limit",
}

// omittedColumns are credentials, derived values, bookkeeping, others' content and the member's own id.
var omittedColumns = map[string][]string{
	"users":                            {"password_hash", "suspended_at"},
	"sessions":                         {"id", "user_id", "generation"},
	"disabled_notification_categories": {"user_id"},
	"connections":                      {"updated_at"},
	"blocks":                           {"blocker_id"},
	"groups":                           {"owner_id"},
	"group_members":                    {"user_id"},
	"group_invites":                    {"id"},
	"participants":                     {"user_id", "read_sequence_number"},
	"messages":                         {"sender_id", "client_id", "sequence_number", "revision"},
	"plans":                            {"owner_id", "failure_reason", "attempt_id", "retry_count", "requested_at"},
	"valuations":                       {"owner_id", "failure_reason", "attempt_id", "retry_count", "requested_at"},
	"documents":                        {"owner_id", "search_text", "mime_type", "size_bytes", "content_hash"},
	"issuers":                          {"owner_id", "sort_name"},
	"deals":                            {"poster_id", "audience_id", "search_text"},
	"deal_interests":                   {"user_id"},
	"reports":                          {"reporter_id", "author_id", "target_id", "resolved_at", "fields"},
	"support_tickets":                  {"user_id", "next_mail_at", "mailed_at"},
}

func listSchemaNames(t *testing.T, db *database.DB, query string, args ...any) []string {
	t.Helper()
	var names []string
	require.NoError(t, db.Read(t.Context()).Raw(query, args...).Scan(&names).Error)
	require.NotEmpty(t, names)
	return names
}

func TestDatasets_CoverEveryTable(t *testing.T) {
	db := testdb.Open(t, clockwork.NewFakeClock())

	for _, table := range listSchemaNames(t, db, "SELECT name FROM sqlite_schema WHERE type = 'table'") {
		hasDataset := slices.ContainsFunc(datasets, func(source dataset) bool { return source.table == table })
		_, hasReason := tablesWithoutDataset[table]
		assert.NotEqual(t, hasDataset, hasReason, "table %s must be in either datasets or tablesWithoutDataset", table)
	}
}

func TestDatasets_CoverEveryColumn(t *testing.T) {
	db := testdb.Open(t, clockwork.NewFakeClock())

	for _, source := range datasets {
		for _, column := range listSchemaNames(t, db, "SELECT name FROM pragma_table_info(?)", source.table) {
			isExported := regexp.MustCompile(`(^|, )` + column + `(,|$)`).MatchString(source.columns)
			assert.NotEqual(t, isExported, slices.Contains(omittedColumns[source.table], column),
				"column %s.%s must be in either its dataset or omittedColumns", source.table, column)
		}
	}
}
