package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"covestly/internal/database"
	"covestly/internal/openapi"
)

func TestCreateDeal_PostsCardInGroupChat(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	socket := a.viewer.connectSocket()

	deal := a.poster.createDeal(a.request)

	assert.Equal(t, &deal.ID, waitForEvent[openapi.Message](socket, "message.new").DealID)
}

func TestCreateDeal_PushesToGroupWithoutTerms(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	a.viewer.registerDevice()

	a.poster.createDeal(a.request)

	assert.Equal(t, []string{"Priya Nair: Shared a deal"}, a.server.collectPushBodies(1))
}

func TestCreateDeal_PostsOneCardForRepeatedID(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	request := object{"id": database.NewID(), "groupId": a.groupID}
	firstDeal := a.poster.createDeal(request)

	assert.Equal(t, firstDeal, a.poster.createDeal(request))
	assert.Len(t, a.viewer.listMessages(a.conversationID, "").Items, 1)
}

func TestCreateDeal_RejectsGroupOfOthers(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	outsider := a.server.signUp("Dana Kim")

	for _, groupID := range []string{a.groupID, database.NewID()} {
		outsider.post("/deals", buildDealRequest(object{"groupId": groupID})).requireFieldError("groupId", "invalid")
	}
}

func TestCreateDeal_RejectsIDOfAnotherMemberWithoutPostingCard(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.owner.createDeal()

	a.poster.post("/deals", buildDealRequest(a.request, object{"id": deal.ID})).requireFieldError("id", "taken")

	assert.Empty(t, a.viewer.listMessages(a.conversationID, "").Items)
}

func TestDeleteDeal_ClearsCard(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.poster.createDeal(a.request)
	socket := a.viewer.connectSocket()

	a.poster.delete("/deals/" + deal.ID).requireStatus(http.StatusNoContent)

	assert.True(t, waitForEvent[openapi.Message](socket, "message.updated").IsDeleted)
}

func TestDeleteMessage_DeletesDealOfCard(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.poster.createDeal(a.request)

	a.owner.deleteMessage(a.owner.listMessages(a.conversationID, "").Items[0]).requireStatus(http.StatusOK)

	a.poster.requireDealHidden(deal)
}

func TestDeleteMessage_OfCardTellsTheGroupToRefetchTheDeal(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.poster.createDeal(a.request)
	socket := a.viewer.connectSocket()

	a.owner.deleteMessage(a.owner.listMessages(a.conversationID, "").Items[0]).requireStatus(http.StatusOK)

	assert.Equal(t, []string{"deal " + deal.ID}, socket.readChangedResources(1))
}

func TestDeleteGroup_DeletesItsDeals(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.viewer.addDealInterest(a.poster.createDealWithPDF(a.request).ID)

	a.owner.delete("/groups/" + a.groupID).requireStatus(http.StatusNoContent)

	a.poster.requireDealHidden(deal)
}

func TestDealChange_InformsAudience(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	socket := a.viewer.connectSocket()

	deal := a.poster.createDeal()
	a.poster.updateDeal(deal.ID, object{"title": "Other"})
	a.poster.closeDeal(deal.ID)
	a.poster.delete("/deals/" + deal.ID).requireStatus(http.StatusNoContent)

	expected := openapi.ResourceChangedEvent{Resource: openapi.ChangedResourceDeal, ID: deal.ID}
	for range 4 {
		assert.Equal(t, expected, readEvent[openapi.ResourceChangedEvent](socket, "resource.changed"))
	}
}

func TestDealChange_InformsNobodyOutsideAudience(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	socket := a.viewer.connectSocket()

	a.poster.createDeal()

	assert.Empty(t, socket.drainEventTypes())
}

func TestAddDealInterest_InformsPosterButNotAudience(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.poster.createDeal(a.request)
	posterSocket, ownerSocket := a.poster.connectSocket(), a.owner.connectSocket()

	a.viewer.addDealInterest(deal.ID)

	assert.Equal(t, []string{"resource.changed"}, posterSocket.drainEventTypes())
	assert.Empty(t, ownerSocket.drainEventTypes())
}
