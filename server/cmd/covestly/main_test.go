package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/database"
)

func TestServe_NamesEveryMissingVariable(t *testing.T) {
	names := []string{"SECRET_KEY", "FILE_ENCRYPTION_KEY", "REDIS_URL", "SMTP_HOST", "MAIL_FROM", "SUPPORT_EMAIL", "TERMS_URL", "PRIVACY_POLICY_URL"}
	for _, name := range names {
		t.Setenv(name, "")
	}

	err := runCommand([]string{"covestly", "serve"})

	for _, name := range names {
		assert.ErrorContains(t, err, name)
	}
}

func TestMigrate_NeedsNoSecret(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("DATA_DIRECTORY", directory)
	t.Setenv("SECRET_KEY", "")

	require.NoError(t, runCommand([]string{"covestly", "migrate"}))

	assert.FileExists(t, filepath.Join(directory, database.FileName))
}
