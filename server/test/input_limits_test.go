package test

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/internal/file"
	"covestly/test/testfile"
)

const (
	// concurrentRequestCount makes a costly refusal exceed the memory cap.
	concurrentRequestCount = 16
	// endlessBodyBytes is far past every limit. It only bounds a test of a server that never refuses.
	endlessBodyBytes = 8 * file.MaxSizeBytes
)

// endlessBody yields the letter x, and counts what the client has sent.
type endlessBody struct{ sentBytes atomic.Int64 }

func (b *endlessBody) Read(buffer []byte) (int, error) {
	if b.sentBytes.Add(int64(len(buffer))) > endlessBodyBytes {
		return 0, io.EOF
	}
	return copy(buffer, bytes.Repeat([]byte{'x'}, len(buffer))), nil
}

func TestInput_CostlyRequestsAreRefusedUnderMemoryCap(t *testing.T) {
	t.Parallel()
	server := startProcess(t)
	alex := server.signUp("Alex Rivera")
	patchProfile := func(body string) func() error {
		return func() error {
			return alex.trySend(http.MethodPatch, "/users/me", "application/json", strings.NewReader(body), nil)
		}
	}
	cases := []struct {
		name           string
		sendRequest    func() error
		expectedDetail string
	}{
		{"deep JSON", patchProfile(`{"interests":` + strings.Repeat("[", 200_000)), "exceeded max depth"},
		{"long array of invalid items", patchProfile(`{"interests":[` + strings.Repeat("1,", 130_000) + `1]}`), "maximum number of items is 10"},
		{"small image with huge dimensions", func() error {
			_, err := alex.tryUpload("profile_photo", bytes.NewReader(testfile.CreatePNGWithDeclaredSize(60_000, 60_000)))
			return err
		}, "image_too_large"},
		{"long header", func() error { return server.newClient(strings.Repeat("x", 40<<10)).tryGet("/users/me", nil) }, "Request Header Fields Too Large"},
	}

	for _, testCase := range cases {
		refusals := make([]error, concurrentRequestCount)
		var requests sync.WaitGroup
		for index := range refusals {
			requests.Go(func() { refusals[index] = testCase.sendRequest() })
		}
		requests.Wait()
		for _, refusal := range refusals {
			require.ErrorContains(t, refusal, testCase.expectedDetail, testCase.name)
		}
	}
	server.requireCoreFeatures()
}

func TestInput_EndlessBodyIsCutOff(t *testing.T) {
	t.Parallel()
	server := startProcess(t)
	alex := server.signUp("Alex Rivera")
	cases := []struct{ name, path, contentType, prefix string }{
		{"JSON", "/plans", "application/json", `{"title": "`},
		{"file part", "/files?purpose=document", multipartContentType, multipartPrefix + "%PDF-1.4\n"},
		{"other part", "/files?purpose=document", multipartContentType, strings.Replace(multipartPrefix, `name="file"`, `name="notes"`, 1)},
	}

	for _, testCase := range cases {
		body := &endlessBody{}
		// The client gets either the refusal or a closed connection, whichever it notices first.
		require.Error(t, alex.trySend(http.MethodPost, testCase.path, testCase.contentType, io.MultiReader(strings.NewReader(testCase.prefix), body), nil))
		require.Less(t, body.sentBytes.Load(), int64(endlessBodyBytes), testCase.name)
	}
	require.Empty(t, server.listBlobPaths())
}

func TestInput_ConcurrentUploadsAreLimitedForEachMember(t *testing.T) {
	t.Parallel()
	const maxConcurrentUploadCount = 16
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	for range maxConcurrentUploadCount {
		alex.startStalledUpload()
	}
	waitUntil(t, func() bool { return len(server.listBlobPaths()) == maxConcurrentUploadCount })

	refusal := alex.sendUpload("document", bytes.NewReader(testfile.CreatePDF("Deed")))

	refusal.requireProblem(http.StatusTooManyRequests, "rate_limited")
	server.requireCoreFeatures()
}
