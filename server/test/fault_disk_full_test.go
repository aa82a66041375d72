//go:build faults

package test

import (
	"bytes"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/test/testfile"
)

const smallDiskBytes = 64 << 20

// mountSmallDisk needs the mount namespace that `npm run test:faults` creates.
func mountSmallDisk(t *testing.T) string {
	t.Helper()
	directory := t.TempDir()
	output, err := exec.Command("mount", "-t", "tmpfs", "-o", fmt.Sprint("size=", smallDiskBytes), "tmpfs", directory).CombinedOutput()
	require.NoError(t, err, "%s", output)
	t.Cleanup(func() { require.NoError(t, exec.Command("umount", directory).Run()) })
	return directory
}

func TestFault_UploadsCannotFillRealDisk(t *testing.T) {
	t.Parallel()
	server := startProcess(t, withVariable("DATA_DIRECTORY", mountSmallDisk(t)), withVariable("MIN_FREE_DISK_BYTES", "16000000"))
	chat := server.createDirectChat()

	waitUntil(t, func() bool {
		return chat.alex.sendUpload("document", bytes.NewReader(createRandomPDF(200<<10))).status == http.StatusInsufficientStorage
	})

	chat.requireDelivery(longText)
	server.signIn(chat.marcus.email)
}

func TestFault_ServerRecoversFromRealFullDisk(t *testing.T) {
	t.Parallel()
	directory := mountSmallDisk(t)
	server := startProcess(t, withVariable("DATA_DIRECTORY", directory), withVariable("MIN_FREE_DISK_BYTES", "0"))
	chat := server.createDirectChat()
	content := testfile.CreatePDF("Deed")
	key := chat.alex.uploadFile("document", content).Key
	// A restart empties the write-ahead log, whose old space would take the next writes.
	server.stop()
	server.start()
	socket := chat.alex.connectSocket()
	paddingPath := filepath.Join(directory, "padding")

	require.ErrorIs(t, os.WriteFile(paddingPath, make([]byte, smallDiskBytes), 0o600), syscall.ENOSPC)

	socket.requireRejection(object{"conversationId": chat.id, "text": longText}, "disk_full")
	chat.alex.sendUpload("document", bytes.NewReader(content)).requireProblem(http.StatusInsufficientStorage, "disk_full")
	chat.alex.post("/plans", buildPlanRequest()).requireProblem(http.StatusInsufficientStorage, "disk_full")
	require.Equal(t, content, server.downloadFile(chat.alex.getFileURL(key)))

	require.NoError(t, os.Remove(paddingPath))
	server.requireCoreFeatures()
	server.requireDatabaseIntegrity()
}
