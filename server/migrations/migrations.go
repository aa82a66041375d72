// Package migrations embeds the numbered SQL files that build the schema.
package migrations

import "embed"

// Files holds the migrations, in the format of goose.
//
//go:embed *.sql
var Files embed.FS
