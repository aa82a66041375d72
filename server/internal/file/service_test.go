package file_test

import (
	"bytes"
	"context"
	"errors"
	"io"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"filippo.io/age"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/blob"
	"covestly/internal/database"
	"covestly/internal/file"
	"covestly/internal/signedurl"
	"covestly/internal/user"
	"covestly/test/testdb"
	"covestly/test/testfile"
)

type fixture struct {
	t          *testing.T
	clock      *clockwork.FakeClock
	db         *database.DB
	blobs      *blob.Store
	files      *file.Service
	uploaderID string
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	const quotaBytes = 1 << 30
	clock := clockwork.NewFakeClock()
	db := testdb.Open(t, clock)
	identity, err := age.GenerateX25519Identity()
	require.NoError(t, err)
	blobs, err := blob.OpenStore(t.TempDir(), identity.String())
	require.NoError(t, err)
	files := file.NewService(db, blobs, signedurl.NewSigner([]byte("key"), clock), clock, quotaBytes)
	return &fixture{t: t, clock: clock, db: db, blobs: blobs, files: files, uploaderID: testdb.CreateUser(t, db, "Alex").ID}
}

func (f *fixture) uploadPhoto() string {
	f.t.Helper()
	upload, err := f.files.Upload(f.t.Context(), f.uploaderID, file.PurposeProfilePhoto, bytes.NewReader(testfile.CreateJPEG(8, 8)))
	require.NoError(f.t, err)
	return upload.Key
}

func (f *fixture) attachFile(uploaderID, key string, purpose file.Purpose) error {
	return f.db.Write(f.t.Context(), func(tx *gorm.DB) error {
		_, err := file.Attach(tx, uploaderID, key, purpose)
		return err
	})
}

func (f *fixture) setProfilePhoto(key string) {
	f.t.Helper()
	require.NoError(f.t, f.attachFile(f.uploaderID, key, file.PurposeProfilePhoto))
	require.NoError(f.t, f.db.Write(f.t.Context(), func(tx *gorm.DB) error {
		return tx.Model(&user.User{ID: f.uploaderID}).Update("photo_key", key).Error
	}))
}

func (f *fixture) listBlobNames() []string {
	f.t.Helper()
	var names []string
	for batch, err := range f.blobs.ListNames() {
		require.NoError(f.t, err)
		names = append(names, batch...)
	}
	return names
}

func TestAttach_RejectsSecondUse(t *testing.T) {
	f := createFixture(t)
	key := f.uploadPhoto()
	require.NoError(t, f.attachFile(f.uploaderID, key, file.PurposeProfilePhoto))

	require.ErrorIs(t, f.attachFile(f.uploaderID, key, file.PurposeProfilePhoto), file.ErrUnavailable)
}

func TestAttach_RejectsAnotherPurpose(t *testing.T) {
	f := createFixture(t)

	require.ErrorIs(t, f.attachFile(f.uploaderID, f.uploadPhoto(), file.PurposeGroupPhoto), file.ErrUnavailable)
}

func TestUpload_RemovesBlobOfInterruptedStream(t *testing.T) {
	f := createFixture(t)
	stream := io.MultiReader(bytes.NewReader(testfile.RenderPDF(200_000)), iotest.ErrReader(errors.New("connection reset")))

	_, err := f.files.Upload(t.Context(), f.uploaderID, file.PurposeDocument, stream)

	require.ErrorIs(t, err, apperror.ErrValidation)
	require.Empty(t, f.listBlobNames())
}

func TestRemoveDeletedFiles_KeepsUnattachedUploadBefore24Hours(t *testing.T) {
	f := createFixture(t)
	key := f.uploadPhoto()
	f.clock.Advance(24*time.Hour - time.Second)

	require.NoError(t, f.files.RemoveDeletedFiles(t.Context()))

	require.NoError(t, f.attachFile(f.uploaderID, key, file.PurposeProfilePhoto))
}

func TestRemoveDeletedFiles_RemovesOnlyUnattachedUploadAfter24Hours(t *testing.T) {
	f := createFixture(t)
	attachedKey := f.uploadPhoto()
	f.setProfilePhoto(attachedKey)
	f.uploadPhoto()
	f.clock.Advance(24 * time.Hour)

	require.NoError(t, f.files.RemoveDeletedFiles(t.Context()))

	require.Equal(t, []string{attachedKey + ".content", attachedKey + ".thumbnail"}, f.listBlobNames())
}

func TestRemoveDeletedFiles_RemovesReplacedPhoto(t *testing.T) {
	f := createFixture(t)
	f.setProfilePhoto(f.uploadPhoto())
	currentKey := f.uploadPhoto()
	f.setProfilePhoto(currentKey)

	require.NoError(t, f.files.RemoveDeletedFiles(t.Context()))

	require.Equal(t, []string{currentKey + ".content", currentKey + ".thumbnail"}, f.listBlobNames())
}

func TestRemoveDeletedFiles_RemovesFilesOfDeletedUser(t *testing.T) {
	f := createFixture(t)
	f.setProfilePhoto(f.uploadPhoto())
	require.NoError(t, f.db.Write(t.Context(), func(tx *gorm.DB) error { return tx.Delete(&user.User{ID: f.uploaderID}).Error }))

	require.NoError(t, f.files.RemoveDeletedFiles(t.Context()))

	require.Empty(t, f.listBlobNames())
}

func TestRemoveDeletedFiles_KeepsBlobsWhileRemovalIsLocked(t *testing.T) {
	f := createFixture(t)
	f.uploadPhoto()
	f.clock.Advance(24 * time.Hour)
	unlock, err := f.blobs.LockRemoval(t.Context())
	require.NoError(t, err)
	defer func() { require.NoError(t, unlock()) }()
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	require.Error(t, f.files.RemoveDeletedFiles(ctx))

	require.Len(t, f.listBlobNames(), 2)
}

func TestRemoveOrphanedBlobs_RemovesOnlyBlobsWithoutRow(t *testing.T) {
	f := createFixture(t)
	key := f.uploadPhoto()
	_, err := f.blobs.Write(key[:2]+"-orphan.content", strings.NewReader("partial"))
	require.NoError(t, err)

	require.NoError(t, f.files.RemoveOrphanedBlobs(t.Context()))

	require.Equal(t, []string{key + ".content", key + ".thumbnail"}, f.listBlobNames())
}

// callbackReader runs a function when the stream reaches it.
type callbackReader func()

func (callback callbackReader) Read([]byte) (int, error) {
	callback()
	return 0, io.EOF
}

func TestRemoveOrphanedBlobs_KeepsUploadInProgress(t *testing.T) {
	f := createFixture(t)
	content := testfile.RenderPDF(200_000)
	stream := io.MultiReader(bytes.NewReader(content), callbackReader(func() {
		require.NoError(t, f.files.RemoveOrphanedBlobs(t.Context()))
	}))

	upload, err := f.files.Upload(t.Context(), f.uploaderID, file.PurposeDocument, stream)

	require.NoError(t, err)
	storedContent, err := f.files.ReadContent(t.Context(), upload.Key)
	require.NoError(t, err)
	require.Equal(t, content, storedContent)
}
