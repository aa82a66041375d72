package test

import (
	"net/http"
	"testing"

	"covestly/internal/openapi"
	"covestly/test/testfile"
)

// dealAudience is a poster and one member of the audience that request addresses.
type dealAudience struct {
	server         *testServer
	poster, viewer *member
	request        object
	// owner, groupID and conversationID are set for a group, which is public.
	owner                   *member
	groupID, conversationID string
}

func startConnectionAudience(t testing.TB, options ...serverOption) dealAudience {
	t.Helper()
	server := startServer(t, options...)
	poster, viewer := server.signUp("Priya Nair"), server.signUp("Marcus Bell")
	connectMembers(poster, viewer)
	return dealAudience{server: server, poster: poster, viewer: viewer}
}

func startGroupAudience(t testing.TB, options ...serverOption) dealAudience {
	t.Helper()
	server := startServer(t, options...)
	owner, poster, viewer := server.signUp("Alex Rivera"), server.signUp("Priya Nair"), server.signUp("Marcus Bell")
	conversationID, groupID := createGroupConversation(owner, poster, viewer)
	return dealAudience{
		server: server, poster: poster, viewer: viewer, request: object{"groupId": groupID},
		owner: owner, groupID: groupID, conversationID: conversationID,
	}
}

func buildDealRequest(overrides ...object) object {
	return mergeObjects(object{
		"title": "Maple Court Apartments", "sponsor": "Northgate Partners", "category": "real_estate",
		"summary": "A 96-unit garden complex.", "relation": "investor",
	}, overrides...)
}

func (m *member) createDeal(overrides ...object) openapi.Deal {
	return decodeBody[openapi.Deal](m.post("/deals", buildDealRequest(overrides...)), http.StatusCreated)
}

func (m *member) uploadDealPDF(title string) object {
	return object{"attachmentKey": m.uploadFile("deal_attachment", testfile.CreatePDF(title)).Key, "attachmentName": title + ".pdf"}
}

func (m *member) createDealWithPDF(override object) openapi.Deal {
	return m.createDeal(m.uploadDealPDF("Summary"), override)
}

func (m *member) updateDeal(dealID string, overrides ...object) openapi.Deal {
	return decodeBody[openapi.Deal](m.put("/deals/"+dealID, buildDealRequest(overrides...)), http.StatusOK)
}

func (m *member) closeDeal(dealID string) openapi.Deal {
	return decodeBody[openapi.Deal](m.post("/deals/"+dealID+"/close", nil), http.StatusOK)
}

func (m *member) getDeal(dealID string) openapi.Deal {
	return decodeBody[openapi.Deal](m.get("/deals/"+dealID), http.StatusOK)
}

func (m *member) getDealAttachmentURL(dealID string) string {
	return decodeBody[openapi.SignedURL](m.get("/deals/"+dealID+"/attachment-url"), http.StatusOK).URL
}

func (m *member) addDealInterest(dealID string) openapi.Deal {
	return decodeBody[openapi.Deal](m.put("/deals/"+dealID+"/interest", nil), http.StatusOK)
}

func (m *member) listDealTitles(query string) []string {
	return mapItems(decodeBody[openapi.DealPage](m.get("/deals"+query), http.StatusOK).Items,
		func(deal openapi.Deal) string { return deal.Title })
}

func (m *member) listInterestedNames(dealID string) []string {
	return mapItems(listAllPages[openapi.DealInterest](m, "/deals/"+dealID+"/interests?limit=1"),
		func(interest openapi.DealInterest) string { return interest.User.DisplayName })
}
