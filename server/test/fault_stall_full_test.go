//go:build faults

package test

import (
	"bytes"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// maxStallDuration is the server's stall timeout, which runs on the real clock, with a margin.
const maxStallDuration = 3 * time.Minute

func TestFault_StalledDownloadIsEnded(t *testing.T) {
	t.Parallel()
	server := startProcess(t)
	alex := server.signUp("Alex Rivera")

	body := server.startDownload(alex.getFileURL(alex.uploadLargeDocument()))

	require.Eventually(t, func() bool { return strings.Contains(server.logs.String(), "/files/:key/:variant") }, maxStallDuration, time.Second)
	_, err := io.Copy(io.Discard, body)
	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestFault_StalledUploadIsEndedAndRemoved(t *testing.T) {
	t.Parallel()
	server := startProcess(t)

	server.signUp("Alex Rivera").startStalledUpload()

	waitUntil(t, func() bool { return len(server.listBlobPaths()) == 1 })
	require.Eventually(t, func() bool { return len(server.listBlobPaths()) == 0 }, maxStallDuration, time.Second)
}

func TestFault_SlowTransfersOutlastRequestTimeout(t *testing.T) {
	t.Parallel()
	const pause = 40 * time.Second
	server := startProcess(t)
	alex := server.signUp("Alex Rivera")
	alex.uploadLargeDocument()
	download := server.startDownload(alex.getExportURL().URL)
	remainder, remainderWriter := io.Pipe()
	time.AfterFunc(pause, func() { remainderWriter.CloseWithError(io.EOF) })

	_, uploadErr := alex.tryUpload("document", io.MultiReader(bytes.NewReader(createRandomPDF(100<<10)), remainder))
	_, downloadErr := io.Copy(io.Discard, download)

	require.NoError(t, uploadErr)
	require.NoError(t, downloadErr)
}
