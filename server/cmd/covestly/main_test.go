package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/blob"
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

func TestMigrate_CreatesNoDatabaseBesideStoredFiles(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("DATA_DIRECTORY", directory)
	require.NoError(t, os.Mkdir(filepath.Join(directory, blob.DirectoryName), 0o700))

	err := runCommand([]string{"covestly", "migrate"})

	require.ErrorContains(t, err, "has stored files but no covestly.db")
	assert.NoFileExists(t, filepath.Join(directory, database.FileName))
}
