package test

import (
	"bytes"
	"image"
	"image/jpeg"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covestly/internal/file"
	"covestly/internal/openapi"
	"covestly/test/testfile"
)

func (s *testServer) listBlobPaths() []string {
	s.t.Helper()
	paths, err := filepath.Glob(filepath.Join(s.environment["DATA_DIRECTORY"], "files", "*", "*"))
	require.NoError(s.t, err)
	return paths
}

func createPDFOfSize(sizeBytes int) []byte {
	content := testfile.CreatePDF("Statement")
	return append(content, bytes.Repeat([]byte{'\n'}, sizeBytes-len(content))...)
}

func TestUploadFile_ReturnsDocumentByteForByte(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	testCases := []struct {
		name, expectedType string
		content            []byte
	}{
		{"PDF", "application/pdf", testfile.CreatePDF("K-1")},
		{"PDF after 12 other bytes", "application/pdf", slices.Concat([]byte("twelve bytes"), testfile.CreatePDF("K-1"))},
		{"JPEG with EXIF", "image/jpeg", testfile.CreateJPEGWithEXIF(40, 20, 6)},
		{"PNG", "image/png", testfile.CreateTransparentPNG(4, 4)},
		{"WebP", "image/webp", []byte("RIFF\x10\x00\x00\x00WEBPVP8 \x00\x00\x00\x00")},
		{"HEIC named car.jpg", "image/heic", testfile.CreateHEICHeader()},
		{"TIFF", "image/tiff", []byte("II*\x00\x08\x00\x00\x00")},
	}
	for _, testCase := range testCases {
		upload := alex.uploadFile("document", testCase.content)

		download := server.newVisitor().get(alex.getFileURL(upload.Key)).requireStatus(http.StatusOK)

		require.Equal(t, testCase.content, download.body, testCase.name)
		require.Equal(t, testCase.expectedType, upload.MimeType, testCase.name)
		require.Equal(t, testCase.expectedType, download.header.Get("Content-Type"), testCase.name)
	}
}

func TestUploadFile_StoresPhotoUprightWithoutGPS(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	for _, purpose := range []string{"profile_photo", "group_photo", "message_image", "valuation_photo"} {
		upload := alex.uploadFile(purpose, testfile.CreateJPEGWithEXIF(80, 40, 6))

		content := server.downloadFile(alex.getFileURL(upload.Key))
		photo, err := jpeg.Decode(bytes.NewReader(content))
		require.NoError(t, err)
		require.Equal(t, image.Pt(40, 80), photo.Bounds().Size(), purpose)
		require.NotContains(t, string(content), testfile.GPSDatum, purpose)
	}
}

func TestUploadFile_RejectsHEICAsPhoto(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	response := alex.sendUpload("valuation_photo", bytes.NewReader(testfile.CreateHEICHeader()))

	response.requireProblem(http.StatusUnsupportedMediaType, "unsupported_file_type")
}

func TestUploadFile_RejectsDisallowedContent(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	for _, content := range []string{"", "<html><body>Statement</body></html>", "PK\x03\x04 archive"} {
		alex.sendUpload("document", strings.NewReader(content)).requireProblem(http.StatusUnsupportedMediaType, "unsupported_file_type")
	}
}

func TestUploadFile_RejectsPhotoWithHugeDimensions(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	response := server.signUp("Alex Rivera").sendUpload("profile_photo", bytes.NewReader(testfile.CreatePNGWithDeclaredSize(50_000, 50_000)))

	response.requireProblem(http.StatusRequestEntityTooLarge, "image_too_large")
	require.Empty(t, server.listBlobPaths())
}

func TestUploadFile_AcceptsExactly25MB(t *testing.T) {
	t.Parallel()
	upload := startServer(t).signUp("Alex Rivera").uploadFile("document", createPDFOfSize(26_214_400))

	require.EqualValues(t, 26_214_400, upload.SizeBytes)
}

func TestUploadFile_RejectsOneByteOver25MB(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	response := server.signUp("Alex Rivera").sendUpload("document", bytes.NewReader(createPDFOfSize(26_214_401)))

	response.requireProblem(http.StatusRequestEntityTooLarge, "file_too_large")
	require.Empty(t, server.listBlobPaths())
}

func TestUploadFile_RequiresFilePart(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	body := strings.Replace(multipartPrefix, `name="file"`, `name="attachment"`, 1) + "content" + multipartSuffix

	alex.send(http.MethodPost, "/files?purpose=document", multipartContentType, strings.NewReader(body)).requireFieldError("file", "required")
}

func TestUploadFile_RejectsFileOverQuotaWithAmountUsed(t *testing.T) {
	t.Parallel()
	alex := startServer(t, withVariable("STORAGE_QUOTA_BYTES", "5000")).signUp("Alex Rivera")
	alex.uploadFile("document", createPDFOfSize(3000))

	response := alex.sendUpload("document", bytes.NewReader(createPDFOfSize(2001)))

	require.Contains(t, response.requireProblem(http.StatusRequestEntityTooLarge, "storage_quota_exceeded").Detail, "3000 of 5000")
}

func TestGetStorageUsage_CountsOnlyOwnFiles(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.uploadFile("document", createPDFOfSize(3000))
	server.signUp("Maya Chen").uploadFile("document", createPDFOfSize(2000))

	usage := decodeBody[openapi.StorageUsage](alex.get("/storage"), http.StatusOK)

	require.Equal(t, openapi.StorageUsage{UsedBytes: 3000, QuotaBytes: 5 << 30}, usage)
}

func TestUploadFile_LeavesNothingAfterClientDisconnects(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	body, bodyWriter := io.Pipe()
	request := alex.newRequest(http.MethodPost, "/files?purpose=document", io.MultiReader(
		strings.NewReader(multipartPrefix), bytes.NewReader(createPDFOfSize(1<<20)), body))
	request.Header.Set("Content-Type", multipartContentType)
	requestError := make(chan error)
	go func() {
		_, err := server.httpClient.Do(request) //nolint:bodyclose // The request fails, so there is no body.
		requestError <- err
	}()
	waitUntil(t, func() bool { return len(server.listBlobPaths()) == 1 })

	bodyWriter.CloseWithError(io.ErrClosedPipe)

	require.Error(t, <-requestError)
	waitUntil(t, func() bool { return len(server.listBlobPaths()) == 0 })
	require.Zero(t, decodeBody[openapi.StorageUsage](alex.get("/storage"), http.StatusOK).UsedBytes)
}

func TestDataDirectory_HoldsNoFilePlaintext(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.uploadFile("document", testfile.CreatePDF("Ordinary business income"))
	photo := server.downloadFile(alex.getFileURL(alex.uploadPhoto("profile_photo")))

	dataDirectory := os.DirFS(server.environment["DATA_DIRECTORY"])
	err := fs.WalkDir(dataDirectory, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := fs.ReadFile(dataDirectory, path)
		require.False(t, bytes.Contains(content, []byte("Ordinary business income")) || bytes.Contains(content, photo[:64]), path)
		return err
	})

	require.NoError(t, err)
	require.Len(t, server.listBlobPaths(), 3)
}

func TestCleanupJob_RemovesBlobOfDeletedDocument(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.delete("/documents/" + alex.createDocument(object{}).ID).requireStatus(http.StatusNoContent)

	waitUntil(t, func() bool {
		server.clock.Advance(file.CleanupInterval)
		return len(server.listBlobPaths()) == 0
	})
}

func TestGetFileURL_HidesAnotherMembersKey(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	key := server.signUp("Alex Rivera").uploadPhoto("profile_photo")

	server.signUp("Maya Chen").get("/files/"+key+"/url").requireProblem(http.StatusNotFound, "not_found")
}

func TestDownloadFile_ServesRange(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	content := testfile.RenderPDF(200_000, testfile.Page{Title: "K-1"})
	request := server.newVisitor().newRequest(http.MethodGet, alex.getFileURL(alex.uploadFile("document", content).Key), nil)
	request.Header.Set("Range", "bytes=200000-200099")

	response := server.newVisitor().sendRequest(request).requireStatus(http.StatusPartialContent)

	require.Equal(t, content[200_000:200_100], response.body)
}

func TestDownloadFile_ServesDocumentAsAttachment(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	signedURL := alex.getFileURL(alex.uploadFile("document", testfile.CreatePDF("K-1")).Key)

	response := server.newVisitor().get(signedURL).requireStatus(http.StatusOK)

	require.Equal(t, "attachment", response.header.Get("Content-Disposition"))
}

func TestDownloadFile_ServesThumbnailOfProfilePhoto(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	key := alex.uploadFile("profile_photo", testfile.CreateJPEG(960, 96)).Key
	profile := decodeBody[openapi.CurrentUser](alex.patch("/users/me", object{"photoKey": key}), http.StatusOK)

	thumbnail, err := jpeg.DecodeConfig(bytes.NewReader(server.downloadFile(profile.Photo.ThumbnailURL)))

	require.NoError(t, err)
	require.Equal(t, 480, thumbnail.Width)
}

func TestDownloadFile_RejectsExpiredURL(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	signedURL := alex.getFileURL(alex.uploadPhoto("profile_photo"))

	server.clock.Advance(10 * time.Minute)

	server.newVisitor().get(signedURL).requireProblem(http.StatusForbidden, "url_expired")
}

func TestDownloadFile_RejectsModifiedURL(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	key, otherKey := alex.uploadPhoto("profile_photo"), alex.uploadPhoto("profile_photo")
	signedURL := alex.getFileURL(key)

	for original, replacement := range map[string]string{key: otherKey, "expires=": "expires=9", "signature=": "signature=A", "/content": "/thumbnail"} {
		server.newVisitor().get(strings.Replace(signedURL, original, replacement, 1)).requireProblem(http.StatusForbidden, "invalid_signature")
	}
}

func TestDownloadFile_RejectsURLOfDeletedDocument(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	document := alex.createDocument(object{})
	signedURL := alex.getFileURL(document.FileKey)

	alex.delete("/documents/" + document.ID).requireStatus(http.StatusNoContent)

	server.newVisitor().get(signedURL).requireProblem(http.StatusNotFound, "not_found")
}
