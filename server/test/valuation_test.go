package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/test/testfile"
)

// setEstimate makes the model answer with these JSON values.
func (s *testServer) setEstimate(low, mid, high string) {
	s.setModelResult(fmt.Sprintf(`{"isIdentified":true,"assetName":"Dive watch","reasoning":"Good condition.",
		"low":%s,"mid":%s,"high":%s,"confidence":"medium"}`, low, mid, high), nil)
}

func (m *member) finishValuation(overrides ...object) openapi.Valuation {
	m.server.t.Helper()
	return m.waitForValuation(m.createValuation(overrides...).ID)
}

func (m *member) finishRerun(id string, body object) openapi.Valuation {
	m.server.t.Helper()
	m.post("/valuations/"+id+"/rerun", body).requireStatus(http.StatusOK)
	return m.waitForValuation(id)
}

func (m *member) getValuationTotals() []openapi.ValuationCurrencyTotal {
	m.server.t.Helper()
	return decodeBody[openapi.ValuationTotals](m.get("/valuations/totals"), http.StatusOK).Totals
}

func TestCreateValuation_ValuesPhotoWithoutDescriptionInChosenCurrency(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.setEstimate("90000", "120000", "150000")
	alex := server.signUp("Alex Rivera")

	result := alex.finishValuation(object{"description": "", "currency": "JPY", "photoKeys": []string{alex.uploadPhoto("valuation_photo")}})

	require.Equal(t, openapi.AiStatusReady, result.Status)
	assert.Equal(t, []string{"90000", "120000", "150000"}, []string{*result.Low, *result.Mid, *result.High})
	assert.Equal(t, "Dive watch", result.Title)
}

func TestCreateValuation_SendsPhotosToModelWithoutLocation(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	receiveCall := server.holdModelCalls()
	alex := server.signUp("Alex Rivera")
	photo := alex.uploadFile("valuation_photo", testfile.CreateJPEGWithEXIF(64, 48, 1))

	created := alex.createValuation(object{"photoKeys": []string{photo.Key}})

	images := receiveCall().request.JPEGImages
	require.Equal(t, [][]byte{server.downloadFile(created.Photos[0].URL)}, images)
	assert.NotContains(t, string(images[0]), testfile.GPSDatum)
}

func TestCreateValuation_RequiresPhotoOrDescription(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.post("/valuations", buildValuationRequest(object{"description": " "})).requireFieldError("description", "required")
}

func TestCreateValuation_RejectsVaultDocumentAsPhoto(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	key := alex.uploadFile("document", testfile.CreateJPEG(64, 48)).Key

	result := alex.post("/valuations", buildValuationRequest(object{"photoKeys": []string{key}}))

	requireFileUnavailable(result)
}

func TestCreateValuation_RejectsAnotherMembersPhoto(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	key := server.signUp("Alex Rivera").uploadPhoto("valuation_photo")

	result := server.signUp("Maya Chen").post("/valuations", buildValuationRequest(object{"photoKeys": []string{key}}))

	requireFileUnavailable(result)
}

func requireFileUnavailable(result *response) {
	result.t.Helper()
	result.requireProblem(http.StatusUnprocessableEntity, "file_unavailable")
}

func TestCreateValuation_RepeatedIDWithPhotoCreatesOneValuation(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	request := object{"id": uuid.NewString(), "photoKeys": []string{alex.uploadPhoto("valuation_photo")}}

	alex.createValuation(request)
	alex.createValuation(request)

	assert.Len(t, decodeBody[openapi.ValuationList](alex.get("/valuations"), http.StatusOK).Items, 1)
}

func TestCreateValuation_FailsOnAmountWithDecimalComma(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.setEstimate("5", `"7,50"`, "1000")

	result := server.signUp("Alex Rivera").finishValuation(object{"currency": "EUR"})

	assert.Equal(t, openapi.AiFailureReasonInvalidResponse, *result.FailureReason)
	assert.Nil(t, result.Mid)
}

func TestCreateValuation_FailsOnUnorderedAmounts(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.setEstimate("300", "200", "100")

	assert.Equal(t, openapi.AiStatusFailed, server.signUp("Alex Rivera").finishValuation().Status)
}

func TestCreateValuation_ShowsNoPriceForUnidentifiedAsset(t *testing.T) {
	t.Parallel()

	result := startServer(t).signUp("Alex Rivera").finishValuation(object{"description": "Simulate unidentified"})

	assert.Equal(t, openapi.AiFailureReasonUnidentifiedAsset, *result.FailureReason)
	assert.Nil(t, result.Mid)
}

func TestValuation_IsNotFoundForAnotherMember(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	path := "/valuations/" + server.signUp("Alex Rivera").finishValuation().ID
	maya := server.signUp("Maya Chen")

	for _, result := range []*response{
		maya.get(path), maya.patch(path, object{"title": "Mine"}), maya.post(path+"/rerun", object{}),
		maya.post(path+"/retry", nil), maya.delete(path),
	} {
		result.requireProblem(http.StatusNotFound, "not_found")
	}
	assert.Empty(t, maya.getValuationTotals())
}

func TestRenameValuation_DuringModelCallKeepsMembersTitle(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	receiveCall := server.holdModelCalls()
	alex := server.signUp("Alex Rivera")
	id := alex.createValuation().ID
	call := receiveCall()

	alex.patch("/valuations/"+id, object{"title": "Dad’s watch"}).requireStatus(http.StatusOK)
	call.respondWithSample()

	assert.Equal(t, "Dad’s watch", alex.waitForValuation(id).Title)
}

func TestRerunValuation_KeepsEarlierEstimateInDatedHistory(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	server.setEstimate("1", "2", "3")
	id := alex.finishValuation().ID
	server.clock.Advance(time.Hour)
	server.setEstimate("4", "5", "6")

	history := alex.finishRerun(id, object{}).History

	assert.Equal(t, []openapi.ValuationEstimate{
		{Low: "4.00", Mid: "5.00", High: "6.00", Confidence: "medium", EstimatedAt: startTime.Add(time.Hour)},
		{Low: "1.00", Mid: "2.00", High: "3.00", Confidence: "medium", EstimatedAt: startTime},
	}, history)
}

func TestRerunValuation_FailureKeepsPreviousEstimate(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	ready := alex.finishValuation()
	server.failModelCalls()

	failed := alex.finishRerun(ready.ID, object{})

	assert.Equal(t, openapi.AiStatusFailed, failed.Status)
	assert.Equal(t, ready.Mid, failed.Mid)
}

func TestRerunValuation_ReleasesOnlyRemovedPhotos(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	keptKey, removedKey, addedKey := alex.uploadPhoto("valuation_photo"), alex.uploadPhoto("valuation_photo"), alex.uploadPhoto("valuation_photo")
	before := alex.finishValuation(object{"photoKeys": []string{keptKey, removedKey}})

	after := alex.finishRerun(before.ID, object{"photoKeys": []string{keptKey, addedKey}})

	require.Equal(t, openapi.AiStatusReady, after.Status)
	assert.Equal(t, addedKey, after.Photos[1].Key)
	server.newVisitor().get(before.Photos[0].URL).requireStatus(http.StatusOK)
	server.newVisitor().get(before.Photos[1].URL).requireStatus(http.StatusNotFound)
}

func TestRerunValuation_RejectsRemovingEveryInput(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	result := alex.post("/valuations/"+alex.finishValuation().ID+"/rerun", object{"description": ""})

	result.requireFieldError("description", "required")
}

func TestRerunValuation_RejectsNewInputsWhilePending(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.holdModelCalls()
	alex := server.signUp("Alex Rivera")

	result := alex.post("/valuations/"+alex.createValuation().ID+"/rerun", object{"description": "A gold watch"})

	result.requireProblem(http.StatusConflict, "request_in_progress")
}

func TestRerunValuation_PastDailyLimitKeepsInputs(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	ready := alex.finishValuation()
	for range aiDailyLimit - 1 {
		alex.createValuation()
	}

	requireDailyLimit(alex.post("/valuations/"+ready.ID+"/rerun", object{"description": "A gold watch"}))

	assert.Equal(t, ready, alex.getValuation(ready.ID))
}

func TestDeleteValuation_ReleasesPhotos(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	ready := alex.finishValuation(object{"photoKeys": []string{alex.uploadPhoto("valuation_photo")}})

	alex.delete("/valuations/" + ready.ID).requireStatus(http.StatusNoContent)

	server.newVisitor().get(ready.Photos[0].URL).requireStatus(http.StatusNotFound)
}

func TestGetValuationTotals_SumsEachCurrencyExactly(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	server.setEstimate("0.10", "0.20", "0.30")
	alex.finishValuation(object{"category": "art"})
	alex.finishValuation(object{"currency": "KWD"})
	server.setEstimate("0.20", "0.40", "0.60")
	alex.finishValuation()

	assert.Equal(t, []openapi.ValuationCurrencyTotal{
		{
			Currency: "USD", ValuationCount: 2, Low: "0.30", Mid: "0.60", High: "0.90",
			Categories: []openapi.ValuationCategoryTotal{{Category: "watch", Mid: "0.40"}, {Category: "art", Mid: "0.20"}},
		},
		{
			Currency: "KWD", ValuationCount: 1, Low: "0.100", Mid: "0.200", High: "0.300",
			Categories: []openapi.ValuationCategoryTotal{{Category: "watch", Mid: "0.200"}},
		},
	}, alex.getValuationTotals())
}

func TestGetValuationTotals_OmitsValuationsWithoutEstimate(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.failModelCalls()
	alex := server.signUp("Alex Rivera")
	alex.finishValuation()

	assert.Empty(t, alex.getValuationTotals())
}
