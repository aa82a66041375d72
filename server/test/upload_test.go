package test

import (
	"bytes"
	"io"
	"net/http"
	"strings"

	"covestly/internal/openapi"
	"covestly/test/testfile"
)

const (
	multipartContentType = "multipart/form-data; boundary=test-boundary"
	// Every upload claims to be a JPEG by its name and a binary by its type. The server must ignore both.
	multipartPrefix = "--test-boundary\r\n" +
		"Content-Disposition: form-data; name=\"file\"; filename=\"car.jpg\"\r\n" +
		"Content-Type: application/octet-stream\r\n\r\n"
	multipartSuffix = "\r\n--test-boundary--\r\n"
)

// sendUpload streams content to POST /files.
func (c *client) sendUpload(purpose string, content io.Reader) *response {
	c.server.t.Helper()
	body := io.MultiReader(strings.NewReader(multipartPrefix), content, strings.NewReader(multipartSuffix))
	return c.send(http.MethodPost, "/files?purpose="+purpose, multipartContentType, body)
}

func (c *client) uploadFile(purpose string, content []byte) openapi.UploadedFile {
	c.server.t.Helper()
	return decodeBody[openapi.UploadedFile](c.sendUpload(purpose, bytes.NewReader(content)), http.StatusCreated)
}

// uploadPhoto uploads a small JPEG image and returns its key.
func (c *client) uploadPhoto(purpose string) string {
	c.server.t.Helper()
	return c.uploadFile(purpose, testfile.CreateJPEG(32, 24)).Key
}

func (c *client) getFileURL(key string) string {
	c.server.t.Helper()
	return decodeBody[openapi.SignedURL](c.get("/files/"+key+"/url"), http.StatusOK).URL
}

// downloadFile reads a signed URL without an access token.
func (s *testServer) downloadFile(signedURL string) []byte {
	s.t.Helper()
	return s.newVisitor().get(signedURL).requireStatus(http.StatusOK).body
}
