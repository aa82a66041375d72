package test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/test/testfile"
)

// postDocument uploads a unique PDF file and sends fields over those of a K-1 for 2025.
func (m *member) postDocument(fields object) *response {
	m.server.t.Helper()
	body := mergeObjects(object{"name": "Schedule K-1", "docType": "k1", "taxYear": 2025}, fields)
	if body["fileKey"] == nil {
		body["fileKey"] = m.uploadFile("document", testfile.CreatePDF(uuid.NewString())).Key
	}
	return m.post("/documents", body)
}

func (m *member) createDocument(fields object) openapi.VaultDocument {
	m.server.t.Helper()
	return decodeBody[openapi.VaultDocument](m.postDocument(fields), http.StatusCreated)
}

func (m *member) getDocument(id string) openapi.VaultDocument {
	m.server.t.Helper()
	return decodeBody[openapi.VaultDocument](m.get("/documents/"+id), http.StatusOK)
}

func (m *member) updateDocument(id string, changes object) openapi.VaultDocument {
	m.server.t.Helper()
	return decodeBody[openapi.VaultDocument](m.patch("/documents/"+id, changes), http.StatusOK)
}

func (m *member) listDocumentNames(rawQuery string) []string {
	m.server.t.Helper()
	names := []string{}
	for _, document := range decodeBody[openapi.DocumentPage](m.get("/documents?"+rawQuery), http.StatusOK).Items {
		names = append(names, document.Name)
	}
	return names
}

func TestCreateDocument_TakesTypeAndSizeFromUpload(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	upload := alex.uploadFile("document", testfile.CreateHEICHeader())

	document := alex.createDocument(object{"fileKey": upload.Key, "name": "car.jpg", "docType": "other"})

	require.Equal(t, "image/heic", document.MimeType)
	require.Equal(t, "car.heic", document.FileName)
	require.Equal(t, upload.SizeBytes, document.SizeBytes)
}

func TestCreateDocument_KeepsUnicodeName(t *testing.T) {
	t.Parallel()
	const name = "Zeznanie żółć 税.pdf"

	document := startServer(t).signUp("Alex Rivera").createDocument(object{"name": name})

	require.Equal(t, name, document.Name)
	require.Equal(t, name, document.FileName)
}

func TestCreateDocument_KeepsTaxYearApartFromUploadTime(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	uploadTime := time.Date(2026, time.December, 31, 13, 30, 0, 0, time.UTC)
	server.clock.Advance(uploadTime.Sub(server.clock.Now()))

	document := server.signUp("Alex Rivera").createDocument(object{"taxYear": 2025})

	require.Equal(t, uploadTime, document.UploadedAt)
	require.Equal(t, 2025, *document.TaxYear)
}

func TestCreateDocument_ReturnsExistingDocumentForRepeatedID(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	first := alex.createDocument(object{"id": uuid.NewString()})

	second := alex.createDocument(object{"id": first.ID, "fileKey": first.FileKey})

	require.Equal(t, first, second)
	require.Len(t, alex.listDocumentNames(""), 1)
}

func TestCreateDocument_RejectsAnotherMembersID(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	document := server.signUp("Alex Rivera").createDocument(object{})

	server.signUp("Maya Chen").postDocument(object{"id": document.ID}).requireFieldError("id", "taken")
}

func TestCreateDocument_RejectsAnotherMembersFileKey(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	upload := server.signUp("Alex Rivera").uploadFile("document", testfile.CreatePDF("K-1"))

	response := server.signUp("Maya Chen").postDocument(object{"fileKey": upload.Key})

	response.requireProblem(http.StatusUnprocessableEntity, "file_unavailable")
}

func TestCreateDocument_KeepsUploadUsableAfterValidationError(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	upload := alex.uploadFile("document", testfile.CreatePDF("K-1"))
	alex.postDocument(object{"fileKey": upload.Key, "isFinal": true}).requireFieldError("issuerId", "required")

	alex.postDocument(object{"fileKey": upload.Key}).requireStatus(http.StatusCreated)
}

func TestDocuments_AreHiddenFromAnotherMember(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	document := server.signUp("Alex Rivera").createDocument(object{})
	maya := server.signUp("Maya Chen")

	require.Empty(t, maya.listDocumentNames(""))
	maya.get("/documents/"+document.ID).requireProblem(http.StatusNotFound, "not_found")
	maya.patch("/documents/"+document.ID, object{"name": "Mine"}).requireProblem(http.StatusNotFound, "not_found")
	maya.delete("/documents/"+document.ID).requireProblem(http.StatusNotFound, "not_found")
	maya.get("/files/"+document.FileKey+"/url").requireProblem(http.StatusNotFound, "not_found")
}

func TestUploadFile_NamesOwnDocumentWithSameContent(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	content := testfile.CreatePDF("K-1")
	existing := alex.createDocument(object{"fileKey": alex.uploadFile("document", content).Key})

	upload := alex.uploadFile("document", content)

	require.Equal(t, &openapi.DocumentReference{ID: existing.ID, Name: existing.Name}, upload.DuplicateDocument)
}

func TestUploadFile_IgnoresAnotherMembersSameContent(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	content := testfile.CreatePDF("K-1")
	alex.createDocument(object{"fileKey": alex.uploadFile("document", content).Key})

	require.Nil(t, server.signUp("Maya Chen").uploadFile("document", content).DuplicateDocument)
}

func TestListDocuments_CombinesFilters(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	issuer := alex.createIssuer("Maple Court LP", 2024)
	alex.createDocument(object{"name": "Maple 2024", "taxYear": 2024, "issuerId": issuer.ID})
	alex.createDocument(object{"name": "Maple 2025"})
	alex.createDocument(object{"name": "Maple deed", "docType": "deed"})
	alex.createDocument(object{"name": "Harbor 2025"})

	require.Equal(t, []string{"Maple deed"}, alex.listDocumentNames("docType=deed"))
	require.Equal(t, []string{"Maple 2024"}, alex.listDocumentNames("taxYear=2024"))
	require.Equal(t, []string{"Maple 2024"}, alex.listDocumentNames("issuerId="+issuer.ID))
	require.Equal(t, []string{"Maple 2025"}, alex.listDocumentNames("docType=k1&taxYear=2025&query=map"))
}

func TestListDocuments_SearchesNamesAsText(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	for _, name := range []string{"Schedule K-1", "Zeznanie żółć 税金", "100% owned"} {
		alex.createDocument(object{"name": name})
	}

	for query, expectedName := range map[string]string{"k1": "Schedule K-1", "ZOLC": "Zeznanie żółć 税金", "金": "Zeznanie żółć 税金", "%": "100% owned"} {
		require.Equal(t, []string{expectedName}, alex.listDocumentNames("query="+url.QueryEscape(query)), query)
	}
}

func TestListDocuments_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	for _, name := range []string{"First", "Second", "Third"} {
		alex.createDocument(object{"name": name})
	}

	firstPage := decodeBody[openapi.DocumentPage](alex.get("/documents?limit=2"), http.StatusOK)

	require.Equal(t, "Third", firstPage.Items[0].Name)
	require.Equal(t, []string{"First"}, alex.listDocumentNames("cursor="+*firstPage.NextCursor))
}

func TestUpdateDocument_RenameChangesOnlyName(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	expected := alex.createDocument(object{"notes": "From the portal", "issuerId": alex.createIssuer("Maple Court LP", 2020).ID, "isFinal": true})
	expected.Name, expected.FileName = "Harbor", "Harbor.pdf"

	require.Equal(t, expected, alex.updateDocument(expected.ID, object{"name": "Harbor"}))
}

func TestUpdateDocument_MakesNewNameSearchable(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.updateDocument(alex.createDocument(object{"name": "Scan"}).ID, object{"name": "Harbor"})

	require.Equal(t, []string{"Harbor"}, alex.listDocumentNames("query=harbor"))
	require.Empty(t, alex.listDocumentNames("query=scan"))
}

func TestUpdateDocument_ClearsTaxYearAndNotes(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	updated := alex.updateDocument(alex.createDocument(object{"notes": "Draft"}).ID, object{"taxYear": nil, "notes": ""})

	require.Nil(t, updated.TaxYear)
	require.Empty(t, updated.Notes)
}

func TestListTaxYears_ListsEachYearOnceNewestFirst(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	for _, taxYear := range []any{2023, 2025, nil, 2025} {
		alex.createDocument(object{"taxYear": taxYear})
	}

	require.Equal(t, []int{2025, 2023}, decodeBody[openapi.TaxYearList](alex.get("/tax-years"), http.StatusOK).Items)
}
