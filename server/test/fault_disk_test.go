package test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/test/testfile"
)

// longText needs new database pages, however much room the existing ones have.
var longText = strings.Repeat("😀", 4000)

// setMaxPageCount makes SQLite report a full disk past pageCount pages, or past its current size.
func (s *testServer) setMaxPageCount(pageCount string) {
	s.t.Helper()
	s.executeStatement("PRAGMA max_page_count = " + pageCount)
}

func TestFault_UploadsLeaveFreeSpaceForChat(t *testing.T) {
	t.Parallel()
	chat := startDirectChat(t, withVariable("MIN_FREE_DISK_BYTES", "9000000000000000000"))

	refusal := chat.alex.sendUpload("document", bytes.NewReader(testfile.CreatePDF("Deed")))

	refusal.requireProblem(http.StatusInsufficientStorage, "disk_full")
	require.Empty(t, chat.server.listBlobPaths())
	chat.requireDelivery("Still here")
}

func TestFault_FullDatabaseRejectsMessageUntilSpaceReturns(t *testing.T) {
	t.Parallel()
	chat := startDirectChat(t)
	draft := object{"conversationId": chat.id, "text": longText}
	chat.server.setMaxPageCount("1")

	chat.alex.socket.requireRejection(draft, "disk_full")
	require.Empty(t, chat.marcus.listMessages(chat.id, "").Items)

	chat.server.setMaxPageCount("1000000")
	chat.alex.socket.sendMessage(draft)
	require.Len(t, chat.marcus.listMessages(chat.id, "").Items, 1)
}
