package test

import (
	"bytes"
	"crypto/rand"
	"database/sql"
	"path/filepath"

	"github.com/stretchr/testify/require"

	"covestly/internal/database"
	"covestly/test/testfile"
)

// requireCoreFeatures requires that new members can sign in, chat and use the vault.
func (s *testServer) requireCoreFeatures() {
	s.t.Helper()
	chat := s.createDirectChat()
	chat.requireDelivery("Still here")

	alex, content := s.signIn(chat.alex.email), createRandomPDF(1<<10)
	key := alex.uploadFile("document", content).Key
	alex.createDocument(object{"fileKey": key})
	require.Equal(s.t, content, s.downloadFile(alex.getFileURL(key)))
}

// requireDelivery requires that a message of alex is acknowledged and reaches marcus.
func (c directChat) requireDelivery(text string) {
	c.server.t.Helper()
	sent := c.alex.socket.sendText(c.id, text)
	require.Equal(c.server.t, sent.ID, waitForEvent[struct{ ID string }](c.marcus.socket, "message.new").ID)
}

// createRandomPDF returns a PDF that differs from every other one, and does not compress.
func createRandomPDF(paddingBytes int) []byte {
	padding := make([]byte, paddingBytes)
	_, _ = rand.Read(padding) // Read never fails.
	return bytes.Join([][]byte{testfile.CreatePDF("Statement"), padding}, nil)
}

// requireDatabaseIntegrity opens the database file beside the server.
func (s *testServer) requireDatabaseIntegrity() {
	s.t.Helper()
	db, err := sql.Open("sqlite3", "file:"+filepath.Join(s.environment["DATA_DIRECTORY"], database.FileName)+"?mode=ro")
	require.NoError(s.t, err)
	defer db.Close()

	var result string
	var violationCount int
	require.NoError(s.t, db.QueryRow("PRAGMA integrity_check").Scan(&result))
	require.NoError(s.t, db.QueryRow("SELECT count(*) FROM pragma_foreign_key_check").Scan(&violationCount))
	require.Equal(s.t, "ok", result)
	require.Zero(s.t, violationCount, "foreign key violations")
}
