package test

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"filippo.io/age"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covestly/internal/app"
	"covestly/internal/backup"
	"covestly/internal/blob"
	"covestly/internal/database"
	"covestly/internal/file"
	"covestly/test/testfile"
)

func (s *testServer) createBackup() string {
	s.t.Helper()
	backupDirectory := filepath.Join(s.t.TempDir(), "backup")
	require.NoError(s.t, backup.Create(s.t.Context(), s.environment["DATA_DIRECTORY"], backupDirectory))
	return backupDirectory
}

// restoreBackup stops the server and gives it a new data directory with the backup's content.
func (s *testServer) restoreBackup(backupDirectory string) {
	s.t.Helper()
	s.stop()
	s.environment["DATA_DIRECTORY"] = s.t.TempDir()
	require.NoError(s.t, backup.Restore(s.t.Context(), backupDirectory, s.environment["DATA_DIRECTORY"], s.clock))
}

// dumpTables returns every row of every table as SQL literals, which show each value's type.
func (s *testServer) dumpTables() map[string][]string {
	rowsByTable := map[string][]string{}
	for _, table := range s.listTables() {
		columns := s.queryColumn(`SELECT 'quote("' || name || '")' FROM pragma_table_info(?)`, table)
		rowsByTable[table] = s.queryColumn(fmt.Sprintf("SELECT concat_ws(',', %s) FROM %q ORDER BY 1", strings.Join(columns, ", "), table))
	}
	return rowsByTable
}

func (s *testServer) dumpBlobs() map[string][]byte {
	contentByName := map[string][]byte{}
	for _, path := range s.listBlobPaths() {
		content, err := os.ReadFile(path)
		require.NoError(s.t, err)
		contentByName[filepath.Base(path)] = content
	}
	return contentByName
}

func TestRestore_BringsBackEveryRecordAndFile(t *testing.T) {
	t.Parallel()
	server := startPopulatedAccount(t).server
	waitUntil(t, func() bool {
		return len(server.queryColumn("SELECT id FROM support_tickets WHERE mailed_at IS NULL")) == 0
	})
	server.runFileCleanup()
	expectedTables, expectedBlobs := server.dumpTables(), server.dumpBlobs()
	for _, revokedTable := range []string{"sessions", "device_tokens", "password_resets"} {
		require.NotEmpty(t, expectedTables[revokedTable], revokedTable)
		expectedTables[revokedTable] = nil
	}

	server.restoreBackup(server.createBackup())
	server.start()

	assert.Equal(t, expectedTables, server.dumpTables())
	assert.Equal(t, expectedBlobs, server.dumpBlobs())
}

func TestRestore_EndsAllSessions(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	server.restoreBackup(server.createBackup())
	server.start()

	alex.get("/users/me").requireStatus(http.StatusUnauthorized)
	server.refreshSession(alex.getSession().RefreshToken).requireProblem(http.StatusUnauthorized, "invalid_refresh_token")
	server.attemptSignIn(alex.email, testPassword).requireStatus(http.StatusOK)
}

func TestRestore_WithAnotherKeyStopsStartup(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.restoreBackup(server.createBackup())
	otherIdentity, err := age.GenerateX25519Identity()
	require.NoError(t, err)
	server.environment["FILE_ENCRYPTION_KEY"] = otherIdentity.String()

	err = server.getStartupError()

	require.ErrorIs(t, err, blob.ErrWrongEncryptionKey)
	assert.ErrorContains(t, err, "must be kept separately")
}

func TestRestore_RefusesADirectoryInUse(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	backupDirectory := server.createBackup()
	alex := server.signUp("Alex Rivera")

	err := backup.Restore(t.Context(), backupDirectory, server.environment["DATA_DIRECTORY"], server.clock)

	require.ErrorContains(t, err, "must be empty or absent")
	alex.get("/users/me").requireStatus(http.StatusOK)
}

func TestRestore_RefusesAnIncompleteBackup(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	backupDirectory := server.createBackup()
	require.NoError(t, os.Remove(filepath.Join(backupDirectory, database.FileName)))

	err := backup.Restore(t.Context(), backupDirectory, t.TempDir(), server.clock)

	assert.ErrorContains(t, err, "nor a complete backup")
}

func TestRestore_OfADamagedBackupLeavesTheDirectoryEmpty(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	backupDirectory, dataDirectory := server.createBackup(), t.TempDir()
	require.NoError(t, os.Truncate(filepath.Join(backupDirectory, database.FileName), 8192))

	require.Error(t, backup.Restore(t.Context(), backupDirectory, dataDirectory, server.clock))

	entries, err := os.ReadDir(dataDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestBackup_RefusesADirectoryInsideTheDataDirectory(t *testing.T) {
	t.Parallel()
	dataDirectory := startServer(t).environment["DATA_DIRECTORY"]

	err := backup.Create(t.Context(), dataDirectory, filepath.Join(dataDirectory, blob.DirectoryName, "backup"))

	assert.ErrorContains(t, err, "must be outside")
}

func TestBackup_RefusesADirectoryThatWasNeverServed(t *testing.T) {
	t.Parallel()
	dataDirectory := t.TempDir()
	require.NoError(t, app.Migrate(t.Context(), dataDirectory, clockwork.NewRealClock()))

	err := backup.Create(t.Context(), dataDirectory, t.TempDir())

	assert.ErrorContains(t, err, "which the server creates at its first start")
}

func TestBackup_HasTheFileOfEveryRowWhileFilesComeAndGo(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	files, content := server.app.Services.Files, testfile.CreatePDF("Statement")
	alex.uploadFile("document", content)
	churnContext, stopChurn := context.WithCancel(t.Context())
	var churn sync.WaitGroup
	churn.Go(func() {
		for churnContext.Err() == nil {
			assert.NoError(t, server.replaceUploads(alex.id, content))
			assert.NoError(t, files.RemoveDeletedFiles(t.Context()))
		}
	})

	backupDirectories := []string{server.createBackup(), server.createBackup(), server.createBackup()}
	stopChurn()
	churn.Wait()

	for _, backupDirectory := range backupDirectories {
		server.restoreBackup(backupDirectory)
		server.start()
		keys := server.queryColumn("SELECT key FROM files")
		require.NotEmpty(t, keys)
		for _, key := range keys {
			restoredContent, err := server.app.Services.Files.ReadContent(t.Context(), key)
			require.NoError(t, err)
			assert.Equal(t, content, restoredContent)
		}
	}
}

// replaceUploads stores one file and deletes the rows of all others.
func (s *testServer) replaceUploads(uploaderID string, content []byte) error {
	upload, err := s.app.Services.Files.Upload(s.t.Context(), uploaderID, file.PurposeDocument, bytes.NewReader(content))
	if err != nil {
		return err
	}
	return s.app.DB.Write(s.t.Context(), func(tx *gorm.DB) error { return tx.Where("key <> ?", upload.Key).Delete(&file.File{}).Error })
}
