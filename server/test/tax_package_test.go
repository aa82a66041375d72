package test

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"io"
	"io/fs"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/test/testfile"
)

func (m *member) getTaxPackageURL() openapi.TaxPackageURL {
	m.server.t.Helper()
	return decodeBody[openapi.TaxPackageURL](m.get("/tax-years/2025/package-url"), http.StatusOK)
}

func (m *member) downloadTaxPackage() *zip.Reader {
	m.server.t.Helper()
	return m.server.downloadArchive(m.getTaxPackageURL().URL)
}

func (s *testServer) downloadArchive(signedURL string) *zip.Reader {
	s.t.Helper()
	content := s.downloadFile(signedURL)
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(s.t, err)
	return archive
}

func listEntryNames(archive *zip.Reader) []string {
	var names []string
	for _, entry := range archive.File {
		names = append(names, entry.Name)
	}
	return names
}

// readCSVEntry also requires the byte-order mark by which a spreadsheet recognizes UTF-8.
func readCSVEntry(t *testing.T, archive *zip.Reader, name string) [][]string {
	t.Helper()
	content, err := fs.ReadFile(archive, name)
	require.NoError(t, err)
	text, hasByteOrderMark := strings.CutPrefix(string(content), "\uFEFF")
	require.True(t, hasByteOrderMark)
	rows, err := csv.NewReader(strings.NewReader(text)).ReadAll()
	require.NoError(t, err)
	return rows
}

func TestTaxPackage_HoldsDocumentsOfYearUnderUniqueNames(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createDocument(object{"name": "Maple"})
	alex.createDocument(object{"name": "maple"})
	alex.createDocument(object{"name": "Zeznanie żółć 税.pdf", "docType": "tax_return"})
	alex.createDocument(object{"name": "Previous year", "taxYear": 2024})

	require.Equal(t,
		[]string{"K-1/Maple.pdf", "K-1/maple (2).pdf", "Tax return/Zeznanie żółć 税.pdf", "Index.csv", "Missing K-1s.csv"},
		listEntryNames(alex.downloadTaxPackage()))
}

func TestTaxPackage_HoldsAmendmentInsteadOfReplacedK1(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	original := alex.createDocument(object{"name": "Original"})
	amendedContent := testfile.CreatePDF("Amended K-1")
	alex.createDocument(object{"name": "Amended", "replacesDocumentId": original.ID, "fileKey": alex.uploadFile("document", amendedContent).Key})

	archive := alex.downloadTaxPackage()

	require.NotContains(t, listEntryNames(archive), "K-1/Original.pdf")
	content, err := fs.ReadFile(archive, "K-1/Amended.pdf")
	require.NoError(t, err)
	require.Equal(t, amendedContent, content)
}

func TestTaxPackage_IndexDescribesEachDocument(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	issuer := alex.createIssuer("Maple Court, LP", 2020)
	alex.createDocument(object{"name": "Maple", "issuerId": issuer.ID, "isFinal": true, "notes": "Sold in \"June\"\nSee box 9"})

	require.Equal(t, [][]string{
		{"File", "Name", "Type", "Tax year", "Issuer", "Amended", "Final", "Uploaded (UTC)", "Notes"},
		{"K-1/Maple.pdf", "Maple", "K-1", "2025", "Maple Court, LP", "", "Yes", "2026-03-02", "Sold in \"June\"\nSee box 9"},
	}, readCSVEntry(t, alex.downloadTaxPackage(), "Index.csv"))
}

func TestTaxPackage_ListsMissingK1s(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createDocument(object{"issuerId": alex.createIssuer("Maple", 2020).ID})
	alex.createIssuer("Harbor", 2020)

	require.Equal(t, [][]string{{"Issuer", "Tax year"}, {"Harbor", "2025"}}, readCSVEntry(t, alex.downloadTaxPackage(), "Missing K-1s.csv"))
}

func TestTaxPackage_EscapesFormulas(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createDocument(object{"name": "=SUM(A1)", "notes": "@NOW()"})
	alex.createIssuer("+1+1", 2020)

	archive := alex.downloadTaxPackage()

	require.Subset(t, readCSVEntry(t, archive, "Index.csv")[1], []string{"K-1/=SUM(A1).pdf", "'=SUM(A1)", "'@NOW()"})
	require.Equal(t, "'+1+1", readCSVEntry(t, archive, "Missing K-1s.csv")[1][0])
}

func TestTaxPackage_KeepsNameWithPathInsideItsDirectory(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createDocument(object{"name": "../x"})

	require.Equal(t, "K-1/_x.pdf", listEntryNames(alex.downloadTaxPackage())[0])
}

func TestGetTaxPackageURL_SummarizesOwnDocumentsOnly(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	document := alex.createDocument(object{})
	alex.createIssuer("Harbor", 2020)
	server.signUp("Maya Chen").createDocument(object{})

	summary := alex.getTaxPackageURL()

	require.Equal(t, []any{"Tax package 2025.zip", 1, 1, document.SizeBytes},
		[]any{summary.FileName, summary.DocumentCount, summary.MissingCount, summary.SizeBytes})
}

func TestDownloadTaxPackage_RejectsURLChangedToAnotherOwner(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, maya := server.signUp("Alex Rivera"), server.signUp("Maya Chen")

	response := server.newVisitor().get(strings.Replace(maya.getTaxPackageURL().URL, maya.id, alex.id, 1))

	response.requireProblem(http.StatusForbidden, "invalid_signature")
}

func TestDownloadTaxPackage_RejectsExpiredURL(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	signedURL := server.signUp("Alex Rivera").getTaxPackageURL().URL

	server.clock.Advance(10 * time.Minute)

	server.newVisitor().get(signedURL).requireProblem(http.StatusForbidden, "url_expired")
}

func TestDownloadTaxPackage_FailsTransferWhenFileIsUnreadable(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.createDocument(object{"fileKey": alex.uploadFile("document", createPDFOfSize(100_000)).Key})
	unreadableKey := alex.createDocument(object{}).FileKey
	for _, path := range server.listBlobPaths() {
		if strings.Contains(path, unreadableKey) {
			require.NoError(t, os.Truncate(path, 0))
		}
	}
	received, err := server.httpClient.Do(server.newVisitor().newRequest(http.MethodGet, alex.getTaxPackageURL().URL, nil))
	require.NoError(t, err)
	defer received.Body.Close()

	_, err = io.Copy(io.Discard, received.Body)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
