package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"covestly/internal/openapi"
	"covestly/test/testfile"
)

func TestCreateDeal_ShowsEveryTermToAudience(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	attachment := a.poster.uploadDealPDF("Summary")

	dealID := a.poster.createDeal(a.request, attachment, object{
		"minimumAmount": "25000", "currency": "USD", "targetReturnPercent": 12.5,
		"closingDate": "2026-04-30", "link": "HTTPS://example.com/Maple?a=1",
	}).ID

	assert.Equal(t, openapi.Deal{
		ID:     dealID,
		Poster: openapi.UserSummary{ID: a.poster.id, DisplayName: "Priya Nair", Handle: a.poster.handle},
		Group:  &openapi.DealGroup{ID: a.groupID, Name: new("Multifamily Club")},
		Title:  "Maple Court Apartments", Sponsor: "Northgate Partners", Summary: "A 96-unit garden complex.",
		Category: openapi.DealCategoryRealEstate, Relation: openapi.DealRelationInvestor,
		MinimumAmount: new("25000.00"), Currency: new("USD"), TargetReturnPercent: new(12.5),
		ClosingDate: new("2026-04-30"), Link: new("https://example.com/Maple?a=1"),
		Attachment: &openapi.DealAttachment{
			Key: attachment["attachmentKey"].(string), Name: "Summary.pdf", SizeBytes: int64(len(testfile.CreatePDF("Summary"))),
		},
		CreatedAt: startTime,
	}, a.viewer.getDeal(dealID))
}

func TestCreateDeal_RejectsInvalidTerms(t *testing.T) {
	t.Parallel()
	poster := startServer(t).signUp("Priya Nair")
	for _, testCase := range []struct {
		override    object
		field, code string
	}{
		{object{"title": strings.Repeat("a", 81)}, "title", "too_long"},
		{object{"relation": "friend"}, "relation", "invalid"},
		{object{"minimumAmount": "100"}, "currency", "required"},
		{object{"minimumAmount": "100", "currency": "ZZZ"}, "currency", "invalid"},
		{object{"minimumAmount": "100.5", "currency": "JPY"}, "minimumAmount", "invalid"},
		{object{"targetReturnPercent": 101}, "targetReturnPercent", "out_of_range"},
		{object{"closingDate": "2027-02-30"}, "closingDate", "invalid"},
		{object{"closingDate": "2026-02-28"}, "closingDate", "out_of_range"},
		{object{"link": "http://example.com"}, "link", "invalid"},
		{object{"link": "https://"}, "link", "invalid"},
		{object{"link": "https://example.com/a b"}, "link", "invalid"},
		{object{"link": "https://bank.example@example.com"}, "link", "invalid"},
		{object{"attachmentKey": "key"}, "attachmentName", "required"},
	} {
		poster.post("/deals", buildDealRequest(testCase.override)).requireFieldError(testCase.field, testCase.code)
	}
}

func TestCreateDeal_AcceptsClosingDateThatIsTodayInAnotherZone(t *testing.T) {
	t.Parallel()
	poster := startServer(t).signUp("Priya Nair")

	assert.Equal(t, new("2026-03-01"), poster.createDeal(object{"closingDate": "2026-03-01"}).ClosingDate)
}

func TestCreateDeal_RejectsImageAsAttachment(t *testing.T) {
	t.Parallel()
	poster := startServer(t).signUp("Priya Nair")
	attachment := object{"attachmentKey": poster.uploadPhoto("deal_attachment"), "attachmentName": "Summary.pdf"}

	poster.post("/deals", buildDealRequest(attachment)).requireFieldError("attachmentKey", "invalid")
}

func TestCreateDeal_RejectsUploadOfAnotherMember(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)

	a.poster.post("/deals", buildDealRequest(a.viewer.uploadDealPDF("Summary"))).requireProblem(http.StatusUnprocessableEntity, "file_unavailable")
}

func TestCreateDeal_IsRateLimited(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t, withVariable("RATE_LIMIT_DEALS_PER_MEMBER", "1/24h"))
	a.poster.createDeal()

	a.poster.post("/deals", buildDealRequest()).requireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestUpdateDeal_IsRateLimited(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t, withVariable("RATE_LIMIT_DEAL_EDITS_PER_MEMBER", "1/1h"))
	deal := a.poster.updateDeal(a.poster.createDeal().ID, object{"title": "Other"})

	a.poster.put("/deals/"+deal.ID, buildDealRequest()).requireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestUpdateDeal_MarksDealAsEdited(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	dealID := a.poster.createDeal().ID
	a.server.clock.Advance(time.Minute)

	a.poster.updateDeal(dealID, object{"title": "Other"})

	assert.Equal(t, new(startTime.Add(time.Minute)), a.viewer.getDeal(dealID).EditedAt)
}

func TestUpdateDeal_DoesNotMarkUnchangedDeal(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	terms := object{"minimumAmount": "25000", "currency": "USD"}

	assert.Nil(t, a.poster.updateDeal(a.poster.createDeal(terms).ID, terms).EditedAt)
}

func TestUpdateDeal_ClearsAbsentTerms(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	dealID := a.poster.createDealWithPDF(object{"targetReturnPercent": 12}).ID

	deal := a.poster.updateDeal(dealID)

	assert.Nil(t, deal.TargetReturnPercent)
	a.viewer.get("/deals/"+dealID+"/attachment-url").requireProblem(http.StatusNotFound, "not_found")
}

func TestUpdateDeal_KeepsClosingDateThatHasPassed(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	terms := object{"closingDate": "2026-03-02"}
	dealID := a.poster.createDeal(terms).ID
	a.server.clock.Advance(72 * time.Hour)

	assert.Equal(t, new("2026-03-02"), a.poster.updateDeal(dealID, terms, object{"title": "Other"}).ClosingDate)
}

func TestUpdateDeal_KeepsAttachmentWithSameKey(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	attachment := a.poster.uploadDealPDF("Summary")

	deal := a.poster.updateDeal(a.poster.createDeal(attachment).ID, attachment, object{"title": "Other"})

	assert.Equal(t, testfile.CreatePDF("Summary"), a.server.downloadFile(a.viewer.getDealAttachmentURL(deal.ID)))
}

func TestUpdateDeal_ReleasesReplacedAttachment(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	deal := a.poster.createDealWithPDF(nil)

	a.poster.updateDeal(deal.ID, a.poster.uploadDealPDF("Revised"))

	assert.Equal(t, testfile.CreatePDF("Revised"), a.server.downloadFile(a.viewer.getDealAttachmentURL(deal.ID)))
	a.poster.get("/files/"+deal.Attachment.Key+"/url").requireProblem(http.StatusNotFound, "not_found")
}

func TestUpdateDeal_RejectsClosedDeal(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	deal := a.poster.closeDeal(a.poster.createDeal().ID)

	a.poster.put("/deals/"+deal.ID, buildDealRequest()).requireProblem(http.StatusConflict, "deal_closed")
}

func TestCloseDeal_KeepsFirstClosingTime(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	deal := a.poster.closeDeal(a.poster.createDeal().ID)
	a.server.clock.Advance(time.Minute)

	a.poster.closeDeal(deal.ID)

	assert.Equal(t, new(startTime), a.viewer.getDeal(deal.ID).ClosedAt)
}

func TestDeleteDeal_ReleasesAttachment(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	deal := a.poster.createDealWithPDF(nil)

	a.poster.delete("/deals/" + deal.ID).requireStatus(http.StatusNoContent)

	a.poster.get("/files/"+deal.Attachment.Key+"/url").requireProblem(http.StatusNotFound, "not_found")
}
