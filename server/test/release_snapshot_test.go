package test

import (
	"archive/zip"
	"encoding/json"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

// A snapshot is a ZIP archive of what one release stored. It never changes once released.
const (
	snapshotDirectory     = "testdata/releases"
	snapshotManifestName  = "manifest.json"
	snapshotDataDirectory = "data"
	// snapshotExportDirectory holds the member's data export, as that release produced it.
	snapshotExportDirectory = "export"
)

// snapshotManifest holds what opens a snapshot's data directory.
type snapshotManifest struct {
	FileEncryptionKey string `json:"fileEncryptionKey"`
	RefreshToken      string `json:"refreshToken"`
	Email             string `json:"email"`
}

type releaseSnapshot struct {
	snapshotManifest
	server *testServer
	export fs.FS
}

// runForEachSnapshot calls test with a server started on each release's data directory.
func runForEachSnapshot(t *testing.T, test func(*testing.T, releaseSnapshot)) {
	paths, err := filepath.Glob(filepath.Join(snapshotDirectory, "*.zip"))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		t.Run(filepath.Base(path), func(t *testing.T) { test(t, openSnapshot(t, path)) })
	}
}

func openSnapshot(t *testing.T, path string) releaseSnapshot {
	archive, err := zip.OpenReader(path)
	require.NoError(t, err)
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, archive))
	require.NoError(t, archive.Close())

	snapshot := releaseSnapshot{export: os.DirFS(filepath.Join(directory, snapshotExportDirectory))}
	manifest, err := os.ReadFile(filepath.Join(directory, snapshotManifestName))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(manifest, &snapshot.snapshotManifest))
	snapshot.server = startServer(t,
		withVariable("DATA_DIRECTORY", filepath.Join(directory, snapshotDataDirectory)),
		withVariable("FILE_ENCRYPTION_KEY", snapshot.FileEncryptionKey))
	return snapshot
}

// resumeSession continues the session that the member had before the upgrade.
func (s releaseSnapshot) resumeSession() *member {
	return s.server.newMember(decodeBody[openapi.AuthSession](s.server.refreshSession(s.RefreshToken), http.StatusOK))
}

func TestUpgrade_KeepsPasswords(t *testing.T) {
	t.Parallel()
	runForEachSnapshot(t, func(t *testing.T, snapshot releaseSnapshot) {
		assert.Equal(t, snapshot.Email, snapshot.server.signIn(snapshot.Email).email)
	})
}

func TestUpgrade_KeepsEveryRecord(t *testing.T) {
	t.Parallel()
	runForEachSnapshot(t, func(t *testing.T, snapshot releaseSnapshot) {
		recordsByName := readExportRecords(t, snapshot.resumeSession().downloadExport())

		for name, expectedRecords := range readExportRecords(t, snapshot.export) {
			require.Len(t, recordsByName[name], len(expectedRecords), name)
			for index, expectedRecord := range expectedRecords {
				// A later release may add fields.
				assert.Subset(t, recordsByName[name][index], expectedRecord, name)
			}
		}
	})
}

func TestUpgrade_KeepsEveryFile(t *testing.T) {
	t.Parallel()
	runForEachSnapshot(t, func(t *testing.T, snapshot releaseSnapshot) {
		export := snapshot.resumeSession().downloadExport()

		records := readExportRecords(t, snapshot.export)["files.json"]
		require.NotEmpty(t, records)
		for _, record := range records {
			path := record["path"].(string)
			expectedContent, err := fs.ReadFile(snapshot.export, path)
			require.NoError(t, err)
			content, err := fs.ReadFile(export, path)
			require.NoError(t, err)
			assert.Equal(t, expectedContent, content, path)
		}
	})
}
