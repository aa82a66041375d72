package test

import (
	"archive/zip"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io/fs"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/internal/signedurl"
)

func (m *member) getExportURL() openapi.AccountExportURL {
	m.server.t.Helper()
	return decodeBody[openapi.AccountExportURL](m.get("/users/me/export-url"), http.StatusOK)
}

func (m *member) downloadExport() *zip.Reader {
	m.server.t.Helper()
	return m.server.downloadArchive(m.getExportURL().URL)
}

// readExportRecords returns the records of each JSON file, by file name.
func readExportRecords(t testing.TB, archive fs.FS) map[string][]object {
	t.Helper()
	names, err := fs.Glob(archive, "*.json")
	require.NoError(t, err)
	recordsByName := map[string][]object{}
	for _, name := range names {
		content, err := fs.ReadFile(archive, name)
		require.NoError(t, err)
		var records []object
		require.NoError(t, json.Unmarshal(content, &records), name)
		recordsByName[name] = records
	}
	require.NotEmpty(t, recordsByName)
	return recordsByName
}

func TestAccountExport_HasRecordsInEveryFile(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)

	for name, records := range readExportRecords(t, account.alex.downloadExport()) {
		assert.NotEmpty(t, records, name)
	}
}

func TestAccountExport_HoldsNoRecordOfAnotherMember(t *testing.T) {
	t.Parallel()
	stranger := startPopulatedAccount(t).server.signUp("Sam Okafor")

	archive := stranger.downloadExport()

	for name, records := range readExportRecords(t, archive) {
		if name == "profile.json" || name == "devices.json" {
			assert.Len(t, records, 1, name)
		} else {
			assert.Empty(t, records, name)
		}
	}
}

func TestAccountExport_OmitsCredentialsAndOtherMembersText(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)
	privateValues := account.server.queryColumn("SELECT password_hash FROM users UNION SELECT token FROM device_tokens")

	content := fmt.Sprint(readExportRecords(t, account.alex.downloadExport()))

	for _, value := range append(privateValues, account.marcus.email, "Written by Marcus") {
		assert.NotContains(t, content, value)
	}
}

func TestAccountExport_KeepsTypesOfValues(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)

	records := readExportRecords(t, account.alex.downloadExport())

	assert.Subset(t, records["plans.json"][0], object{
		"title": markerText, "goals": []any{"Retire early"}, "horizonYears": 20.0, "createdAt": "2026-03-02T09:00:00Z",
	})
	assert.Subset(t, records["sent_messages.json"][0], object{"isDeleted": false, "replyToMessageId": nil})
}

func TestAccountExport_HoldsEveryFileUnchanged(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)

	archive := account.alex.downloadExport()

	var digests []string
	for _, record := range readExportRecords(t, archive)["files.json"] {
		content, err := fs.ReadFile(archive, fmt.Sprint(record["path"]))
		require.NoError(t, err)
		digests = append(digests, fmt.Sprintf("%x", sha256.Sum256(content)))
	}
	assert.ElementsMatch(t, account.server.queryColumn("SELECT content_hash FROM files WHERE uploader_id = ?", account.alex.id), digests)
}

func TestAccountExport_NamesDocumentsSafelyAndUniquely(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	for _, name := range []string{"Maple", "maple", "../Zeznanie żółć"} {
		alex.createDocument(object{"name": name})
	}

	assert.Subset(t, listEntryNames(alex.downloadExport()), []string{
		"files/document/Maple.pdf", "files/document/maple (2).pdf", "files/document/_Zeznanie żółć.pdf",
	})
}

func TestAccountExport_ListsMessagesInOrderAcrossBatches(t *testing.T) {
	t.Parallel()
	const messageCount = 1001
	direct := startDirectChat(t)
	direct.alex.insertMessages(direct.id, messageCount)

	messages := readExportRecords(t, direct.alex.downloadExport())["sent_messages.json"]

	require.Len(t, messages, messageCount)
	for index, message := range messages {
		require.Equal(t, strconv.Itoa(index+1), message["text"])
	}
}

func TestAccountExport_URLStopsWorkingAtSignOut(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	signedURL := alex.getExportURL().URL

	alex.signOut()

	alex.server.newVisitor().get(signedURL).requireProblem(http.StatusNotFound, "not_found")
}

func TestAccountExport_URLExpires(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	signedURL := server.signUp("Alex Rivera").getExportURL().URL

	server.clock.Advance(signedurl.Lifetime)

	server.newVisitor().get(signedURL).requireProblem(http.StatusForbidden, "url_expired")
}

func TestAccountExport_SignatureCoversSession(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	_, ownQuery, _ := strings.Cut(server.signUp("Alex Rivera").getExportURL().URL, "?")
	otherPath, _, _ := strings.Cut(server.signUp("Marcus Bell").getExportURL().URL, "?")

	server.newVisitor().get(otherPath+"?"+ownQuery).requireProblem(http.StatusForbidden, "invalid_signature")
}

func TestAccountExport_IsRateLimited(t *testing.T) {
	t.Parallel()
	alex := startServer(t, withVariable("RATE_LIMIT_EXPORTS_PER_MEMBER", "1/1h")).signUp("Alex Rivera")
	alex.getExportURL()

	alex.get("/users/me/export-url").requireProblem(http.StatusTooManyRequests, "rate_limited")
}

func BenchmarkAccountExport_50000Messages(b *testing.B) {
	direct := startDirectChat(b, withVariable("RATE_LIMIT_EXPORTS_PER_MEMBER", "1000000/1h"))
	direct.alex.insertMessages(direct.id, 50_000)

	for b.Loop() {
		direct.alex.downloadExport()
	}
}
