package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/internal/moderation"
	"covestly/internal/openapi"
)

// markerText is part of every text that the member of a populatedAccount writes.
const markerText = "zephyrine"

// populatedAccount is a member with a row in every table, and the members around them.
type populatedAccount struct {
	server *testServer
	alex   chatMember
	// marcus is a connection, a member of alex's group, and the owner of joinedGroup.
	marcus                  chatMember
	ownedGroup, joinedGroup openapi.Group
	directConversationID    string
	document                openapi.VaultDocument
	deal                    openapi.Deal
}

func startPopulatedAccount(t testing.TB) populatedAccount {
	t.Helper()
	account := startServer(t).populateAccount()
	account.addReports()
	return account
}

// populateAccount adds the records that the API alone can create, so it also serves a serverProcess.
func (s *testServer) populateAccount() populatedAccount {
	s.t.Helper()
	account := populatedAccount{
		server: s,
		alex:   s.signUp("Alex " + markerText).joinChat(),
		marcus: s.signUp("Marcus Bell").joinChat(),
	}
	account.addProfileRecords()
	account.addSocialRecords()
	account.addMessages()
	account.addPrivateRecords()
	account.addDeals()
	return account
}

func (a *populatedAccount) addProfileRecords() {
	a.alex.patch("/users/me", object{
		"aboutMe": markerText, "interests": []string{markerText}, "photoKey": a.alex.uploadPhoto("profile_photo"),
	}).requireStatus(http.StatusOK)
	a.alex.registerDevice()
	a.alex.patch("/notification-preferences", object{"invites": false}).requireStatus(http.StatusOK)
	a.server.requestPasswordReset(a.alex.email).requireStatus(http.StatusAccepted)
	a.alex.createTicket(object{"subject": markerText, "body": markerText})
}

func (a *populatedAccount) addSocialRecords() {
	alex, marcus, priya := a.alex.member, a.marcus.member, a.server.signUp("Priya Nair")
	a.directConversationID = createDirectConversation(alex, marcus)

	a.ownedGroup = decodeBody[openapi.Group](alex.post("/groups", object{
		"name": markerText, "visibility": "public", "photoKey": alex.uploadPhoto("group_photo"),
	}), http.StatusCreated)
	addGroupMember(alex, a.ownedGroup.ID, marcus)
	a.joinedGroup = createGroup(marcus, "Index Investors", "private")
	addGroupMember(marcus, a.joinedGroup.ID, alex)

	formerGroup := createGroup(priya, "Watch Collectors", "private")
	addGroupMember(priya, formerGroup.ID, alex)
	priya.delete("/groups/" + formerGroup.ID + "/members/" + alex.id).requireStatus(http.StatusNoContent)
	alex.blockMember(priya)
	priya.blockMember(alex)
}

func (a *populatedAccount) addMessages() {
	a.marcus.socket.sendText(a.directConversationID, "Written by Marcus")
	for _, conversationID := range []string{a.directConversationID, *a.ownedGroup.ConversationID, *a.joinedGroup.ConversationID} {
		a.alex.socket.sendMessage(object{
			"conversationId": conversationID, "text": markerText, "imageKey": a.alex.uploadPhoto("message_image"),
		})
	}
}

func (a *populatedAccount) addPrivateRecords() {
	a.alex.waitForPlan(a.alex.createPlan(buildSavings(), object{"title": markerText}).ID)
	photoKeys := []string{a.alex.uploadPhoto("valuation_photo")}
	a.alex.waitForValuation(a.alex.createValuation(object{"description": markerText, "photoKeys": photoKeys}).ID)
	issuer := a.alex.createIssuer(markerText, 2024)
	a.document = a.alex.createDocument(object{"name": markerText, "notes": markerText, "issuerId": issuer.ID})
	a.alex.uploadPhoto("message_image") // An upload that is never attached.
}

func (a *populatedAccount) addDeals() {
	a.deal = a.alex.createDealWithPDF(object{"title": markerText})
	a.alex.createDeal(object{"title": markerText, "groupId": a.joinedGroup.ID})
	a.marcus.addDealInterest(a.deal.ID)
	a.alex.addDealInterest(a.marcus.createDeal().ID)
}

func (a *populatedAccount) addReports() {
	t := a.server.t
	a.alex.post("/reports", object{"targetType": "member", "targetId": a.marcus.id, "reason": "spam", "details": markerText}).
		requireStatus(http.StatusCreated)
	a.marcus.post("/reports", object{"targetType": "member", "targetId": a.alex.id, "reason": "scam"}).requireStatus(http.StatusCreated)

	removedDeal := a.alex.createDeal(object{"title": markerText})
	target := moderation.Target{TargetType: moderation.TargetDeal, TargetID: removedDeal.ID}
	require.NoError(t, a.server.app.Services.Moderation.RemoveContent(t.Context(), target, moderation.Annotation{Operator: "dana"}))
}

// listTraces returns the values by which a row is recognized as alex's. Call it before the deletion.
func (a *populatedAccount) listTraces() []string {
	traces := a.server.queryColumn("SELECT key FROM files WHERE uploader_id = ?", a.alex.id)
	return append(traces, markerText, a.alex.id, a.alex.email, a.ownedGroup.ID, a.deal.ID)
}
