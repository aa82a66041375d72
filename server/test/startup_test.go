package test

import (
	"os"
	"path/filepath"
	"testing"

	"filippo.io/age"
	"github.com/stretchr/testify/require"

	"covestly/internal/app"
	"covestly/internal/blob"
	"covestly/internal/config"
	"covestly/internal/database"
)

// getStartupError builds another application from the server's settings.
func (s *testServer) getStartupError() error {
	s.t.Helper()
	cfg, err := config.Load[config.Config](s.environment)
	require.NoError(s.t, err)
	_, err = app.New(s.t.Context(), cfg, s.newDependencies())
	return err
}

func TestStartup_RejectsWrongEncryptionKey(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.stop()
	identity, err := age.GenerateX25519Identity()
	require.NoError(t, err)

	server.environment["FILE_ENCRYPTION_KEY"] = identity.String()

	require.ErrorIs(t, server.getStartupError(), blob.ErrWrongEncryptionKey)
}

func TestStartup_RejectsDataDirectoryOfRunningServer(t *testing.T) {
	t.Parallel()

	require.ErrorContains(t, startServer(t).getStartupError(), "in use by another server")
}

func TestStartup_RejectsStoredFilesWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.stop()

	require.NoError(t, os.Remove(filepath.Join(server.environment["DATA_DIRECTORY"], database.FileName)))

	require.ErrorContains(t, server.getStartupError(), "has stored files but no covestly.db")
}
