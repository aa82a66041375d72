package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

func (m *member) createIssuer(name string, firstTaxYear int) openapi.Issuer {
	m.server.t.Helper()
	return decodeBody[openapi.Issuer](m.post("/issuers", object{"name": name, "firstTaxYear": firstTaxYear}), http.StatusCreated)
}

func (m *member) getChecklist(taxYear int) openapi.K1Checklist {
	m.server.t.Helper()
	return decodeBody[openapi.K1Checklist](m.get(fmt.Sprintf("/tax-years/%d/k1-checklist", taxYear)), http.StatusOK)
}

// describeChecklist returns "name: status" for each item.
func (m *member) describeChecklist(taxYear int) []string {
	m.server.t.Helper()
	var descriptions []string
	for _, item := range m.getChecklist(taxYear).Items {
		descriptions = append(descriptions, fmt.Sprintf("%s: %s", item.Issuer.Name, item.Status))
	}
	return descriptions
}

func TestGetK1Checklist_ListsIssuersInRangeByName(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createDocument(object{"issuerId": alex.createIssuer("Maple", 2023).ID})
	alex.createIssuer("harbor", 2025)
	alex.createIssuer("Future", 2026)
	alex.post("/issuers", object{"name": "Sold", "firstTaxYear": 2020, "lastTaxYear": 2024}).requireStatus(http.StatusCreated)

	require.Equal(t, []string{"harbor: missing", "Maple: received"}, alex.describeChecklist(2025))
	require.Equal(t, []string{"Maple: missing", "Sold: missing"}, alex.describeChecklist(2024))
}

func TestGetK1Checklist_CountsTwoHoldingsOfOnePartnershipSeparately(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createIssuer("Maple Court LP", 2025)
	alex.createDocument(object{"issuerId": alex.createIssuer("Maple Court LP", 2025).ID})

	checklist := alex.getChecklist(2025)

	require.Equal(t, 1, checklist.ReceivedCount)
	require.Equal(t, 1, checklist.MissingCount)
}

func TestCreateDocument_FinalK1EndsIssuersRange(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	document := alex.createDocument(object{"issuerId": alex.createIssuer("Maple", 2020).ID, "isFinal": true})

	require.True(t, document.IsFinal)
	require.Equal(t, 2025, *document.Issuer.LastTaxYear)
	require.Empty(t, alex.describeChecklist(2026))
}

func TestUpdateDocument_UnmarkingFinalReopensIssuersRange(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	document := alex.createDocument(object{"issuerId": alex.createIssuer("Maple", 2020).ID, "isFinal": true})

	alex.updateDocument(document.ID, object{"isFinal": false})

	require.Equal(t, []string{"Maple: missing"}, alex.describeChecklist(2026))
}

func TestDeleteDocument_FinalK1ReopensIssuersRange(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	document := alex.createDocument(object{"issuerId": alex.createIssuer("Maple", 2020).ID, "isFinal": true})

	alex.delete("/documents/" + document.ID).requireStatus(http.StatusNoContent)

	require.Equal(t, []string{"Maple: missing"}, alex.describeChecklist(2026))
}

func TestDeleteDocument_KeepsIssuersRangeWhileAnotherFinalK1Remains(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	original := alex.createDocument(object{"issuerId": alex.createIssuer("Maple", 2020).ID, "isFinal": true})
	amendment := alex.createDocument(object{"replacesDocumentId": original.ID})

	alex.delete("/documents/" + amendment.ID).requireStatus(http.StatusNoContent)

	require.Empty(t, alex.describeChecklist(2026))
}

func TestUpdateDocument_MovesFinalMarkToCorrectedIssuer(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	document := alex.createDocument(object{"issuerId": alex.createIssuer("Maple", 2020).ID, "isFinal": true})

	alex.updateDocument(document.ID, object{"issuerId": alex.createIssuer("Harbor", 2020).ID})

	require.Equal(t, []string{"Maple: missing"}, alex.describeChecklist(2026))
}

func TestCreateDocument_EarlierK1ExtendsIssuersRange(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.createDocument(object{"issuerId": alex.createIssuer("Maple", 2025).ID, "taxYear": 2023})

	require.Equal(t, []string{"Maple: missing"}, alex.describeChecklist(2024))
}

func TestCreateDocument_ValidatesIssuer(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	issuerID := alex.createIssuer("Maple", 2020).ID

	alex.postDocument(object{"issuerId": issuerID, "docType": "deed"}).requireFieldError("docType", "invalid")
	alex.postDocument(object{"issuerId": issuerID, "taxYear": nil}).requireFieldError("taxYear", "required")
	server.signUp("Maya Chen").postDocument(object{"issuerId": issuerID}).requireFieldError("issuerId", "invalid")
}

func TestCreateDocument_AmendmentMarksAndKeepsReplacedK1(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	original := alex.createDocument(object{"issuerId": alex.createIssuer("Maple", 2020).ID})

	amendment := alex.createDocument(object{"replacesDocumentId": original.ID, "taxYear": nil})

	require.Equal(t, &amendment.ID, alex.getDocument(original.ID).ReplacedByDocumentID)
	require.Equal(t, amendment.ID, alex.getChecklist(2025).Items[0].Document.ID)
}

func TestCreateDocument_ValidatesReplacedDocument(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	k1, deed := alex.createDocument(object{}), alex.createDocument(object{"docType": "deed"})

	alex.postDocument(object{"replacesDocumentId": deed.ID}).requireFieldError("replacesDocumentId", "invalid")
	alex.postDocument(object{"replacesDocumentId": k1.ID, "taxYear": 2024}).requireFieldError("replacesDocumentId", "invalid")
	server.signUp("Maya Chen").postDocument(object{"replacesDocumentId": k1.ID}).requireFieldError("replacesDocumentId", "invalid")
}

func TestCreateDocument_RejectsSecondAmendmentOfOneK1(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	original := alex.createDocument(object{})
	alex.createDocument(object{"replacesDocumentId": original.ID})

	alex.postDocument(object{"replacesDocumentId": original.ID}).requireProblem(http.StatusConflict, "document_replaced")
}

func TestUpdateDocument_RejectsAmendmentCycle(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	original := alex.createDocument(object{})
	amendment := alex.createDocument(object{"replacesDocumentId": original.ID})

	alex.patch("/documents/"+original.ID, object{"replacesDocumentId": amendment.ID}).requireProblem(http.StatusConflict, "document_replaced")
	alex.patch("/documents/"+amendment.ID, object{"replacesDocumentId": amendment.ID}).requireFieldError("replacesDocumentId", "invalid")
}

func TestUpdateDocument_RenamesReplacedK1(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	original := alex.createDocument(object{})
	alex.createDocument(object{"replacesDocumentId": original.ID})

	require.Equal(t, "Original", alex.updateDocument(original.ID, object{"name": "Original"}).Name)
}

func TestDeleteDocument_MakesReplacedK1CurrentAgain(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	original := alex.createDocument(object{"issuerId": alex.createIssuer("Maple", 2020).ID})
	amendment := alex.createDocument(object{"replacesDocumentId": original.ID})

	alex.delete("/documents/" + amendment.ID).requireStatus(http.StatusNoContent)

	require.Equal(t, original.ID, alex.getChecklist(2025).Items[0].Document.ID)
}

func TestDeleteDocument_KeepsOriginalReplacedByLaterAmendment(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	original := alex.createDocument(object{})
	firstAmendment := alex.createDocument(object{"replacesDocumentId": original.ID})
	secondAmendment := alex.createDocument(object{"replacesDocumentId": firstAmendment.ID})

	alex.delete("/documents/" + firstAmendment.ID).requireStatus(http.StatusNoContent)

	require.Equal(t, &secondAmendment.ID, alex.getDocument(original.ID).ReplacedByDocumentID)
}

func TestUpdateIssuer_RejectsRangeThatEndsBeforeItStarts(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.patch("/issuers/"+alex.createIssuer("Maple", 2025).ID, object{"lastTaxYear": 2024}).requireFieldError("lastTaxYear", "out_of_range")
}

func TestUpdateIssuer_SortsByNewName(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createIssuer("Harbor", 2025)

	alex.patch("/issuers/"+alex.createIssuer("Maple", 2025).ID, object{"name": "Aspen"}).requireStatus(http.StatusOK)

	require.Equal(t, []string{"Aspen: missing", "Harbor: missing"}, alex.describeChecklist(2025))
}

func TestDeleteIssuer_KeepsItsDocuments(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	issuer := alex.createIssuer("Maple", 2025)
	document := alex.createDocument(object{"issuerId": issuer.ID})

	alex.delete("/issuers/" + issuer.ID).requireStatus(http.StatusNoContent)

	require.Nil(t, alex.getDocument(document.ID).Issuer)
}

func TestIssuers_AreHiddenFromAnotherMember(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	issuer := server.signUp("Alex Rivera").createIssuer("Maple", 2025)
	maya := server.signUp("Maya Chen")

	require.Empty(t, decodeBody[openapi.IssuerList](maya.get("/issuers"), http.StatusOK).Items)
	require.Empty(t, maya.describeChecklist(2025))
	maya.patch("/issuers/"+issuer.ID, object{"name": "Mine"}).requireProblem(http.StatusNotFound, "not_found")
	maya.delete("/issuers/"+issuer.ID).requireProblem(http.StatusNotFound, "not_found")
}

func TestCreateIssuer_ReturnsExistingIssuerForRepeatedID(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	body := object{"id": uuid.NewString(), "name": "Maple Court LP", "firstTaxYear": 2024}
	first := decodeBody[openapi.Issuer](alex.post("/issuers", body), http.StatusCreated)

	second := decodeBody[openapi.Issuer](alex.post("/issuers", body), http.StatusCreated)

	require.Equal(t, first, second)
}

func TestCreateIssuer_RejectsIssuerOverLimit(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	for range 500 {
		alex.createIssuer("Fund", 2025)
	}

	alex.post("/issuers", object{"name": "Fund", "firstTaxYear": 2025}).requireProblem(http.StatusConflict, "issuer_limit_reached")
}
