//go:build snapshot

package test

import (
	"archive/zip"
	"encoding/json"
	"flag"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/internal/backup"
)

var releaseVersion = flag.String("release", "", "version that names the snapshot, such as 1.0.0")

// TestWriteReleaseSnapshot stores a populated data directory for the upgrade tests of later releases.
func TestWriteReleaseSnapshot(t *testing.T) {
	require.NotEmpty(t, *releaseVersion, "the flag -release is required")
	account := startPopulatedAccount(t)
	environment, directory := account.server.environment, t.TempDir()

	require.NoError(t, os.CopyFS(filepath.Join(directory, snapshotExportDirectory), account.alex.downloadExport()))
	require.NoError(t, backup.Create(t.Context(), environment["DATA_DIRECTORY"], filepath.Join(directory, snapshotDataDirectory)))
	manifest, err := json.Marshal(snapshotManifest{
		FileEncryptionKey: environment["FILE_ENCRYPTION_KEY"],
		RefreshToken:      account.alex.getSession().RefreshToken,
		Email:             account.alex.email,
	})
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(filepath.Join(directory, snapshotManifestName), manifest, 0o600))

	output, err := os.OpenFile(filepath.Join(snapshotDirectory, *releaseVersion+".zip"), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o644)
	require.NoError(t, err)
	archive := zip.NewWriter(output)
	require.NoError(t, archive.AddFS(os.DirFS(directory)))
	require.NoError(t, archive.Close())
	require.NoError(t, output.Close())
}
