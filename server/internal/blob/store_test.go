package blob

import (
	"bytes"
	"context"
	"io"
	"os"
	"strings"
	"testing"

	"filippo.io/age"
	"github.com/stretchr/testify/require"
)

func generateEncryptionKey(t *testing.T) string {
	t.Helper()
	identity, err := age.GenerateX25519Identity()
	require.NoError(t, err)
	return identity.String()
}

func createStoreWithBlob(t *testing.T, name, content string) *Store {
	t.Helper()
	store, err := OpenStore(t.TempDir(), generateEncryptionKey(t))
	require.NoError(t, err)
	_, err = store.Write(name, strings.NewReader(content))
	require.NoError(t, err)
	return store
}

func TestWrite_StoresNoPlaintext(t *testing.T) {
	store := createStoreWithBlob(t, "ab12", "ordinary business income")

	storedBytes, err := os.ReadFile(store.getPath("ab12"))

	require.NoError(t, err)
	require.NotContains(t, string(storedBytes), "business")
}

func TestOpen_ReadsFromOffsetInLaterChunk(t *testing.T) {
	const offset = 200_000
	store := createStoreWithBlob(t, "ab12", strings.Repeat("x", offset)+"suffix")
	content, err := store.Open("ab12")
	require.NoError(t, err)
	defer content.Close()

	_, err = content.Seek(offset, io.SeekStart)
	require.NoError(t, err)
	suffix, err := io.ReadAll(content)

	require.NoError(t, err)
	require.Equal(t, "suffix", string(suffix))
}

func TestOpen_RejectsModifiedBlob(t *testing.T) {
	store := createStoreWithBlob(t, "ab12", "content")
	storedBytes, err := os.ReadFile(store.getPath("ab12"))
	require.NoError(t, err)
	modifiedBytes := bytes.Clone(storedBytes)
	modifiedBytes[len(modifiedBytes)-1] ^= 1
	require.NoError(t, os.WriteFile(store.getPath("ab12"), modifiedBytes, fileMode))

	_, err = store.Open("ab12")

	require.ErrorContains(t, err, "decrypt blob ab12")
}

func TestOpenStore_AcceptsOriginalKey(t *testing.T) {
	store := createStoreWithBlob(t, "ab12", "content")

	_, err := OpenStore(store.directory, store.identity.String())

	require.NoError(t, err)
}

func TestOpenStore_RejectsAnotherKey(t *testing.T) {
	store := createStoreWithBlob(t, "ab12", "content")

	_, err := OpenStore(store.directory, generateEncryptionKey(t))

	require.ErrorIs(t, err, ErrWrongEncryptionKey)
}

func TestOpenStore_RejectsMalformedKey(t *testing.T) {
	_, err := OpenStore(t.TempDir(), "password")

	require.ErrorIs(t, err, errMalformedEncryptionKey)
}

func TestListNames_YieldsOnlyBlobs(t *testing.T) {
	store := createStoreWithBlob(t, "ab12", "content")

	var names []string
	for batch, err := range store.ListNames() {
		require.NoError(t, err)
		names = append(names, batch...)
	}

	require.Equal(t, []string{"ab12"}, names)
}

func TestLockRemoval_WaitsWhileLockIsHeld(t *testing.T) {
	store := createStoreWithBlob(t, "ab12", "content")
	unlock, err := store.LockRemoval(t.Context())
	require.NoError(t, err)
	defer func() { require.NoError(t, unlock()) }()
	ctx, cancel := context.WithTimeout(t.Context(), removalLockRetryInterval/10)
	defer cancel()

	_, err = store.LockRemoval(ctx)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}
