package test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

// sendOwnerOnlyRequests calls each operation that only a group's owner may call.
func sendOwnerOnlyRequests(caller *member, groupID string, target *member) []*response {
	path := "/groups/" + groupID
	return []*response{
		caller.patch(path, object{"name": "Renamed"}),
		caller.get(path + "/invites"),
		caller.get(path + "/invite-candidates"),
		caller.sendGroupInvite(groupID, target),
		caller.delete(path + "/members/" + target.id),
		caller.delete(path),
	}
}

func TestCreateGroup_MakesTheCallerItsOwner(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	group := createGroup(alex, "Multifamily Club", "private")

	assert.Equal(t, alex.id, group.OwnerID)
	assert.Equal(t, openapi.GroupMembershipOwner, group.Membership)
	assert.Equal(t, 1, group.MemberCount)
	alex.get("/conversations/" + *group.ConversationID).requireStatus(http.StatusOK)
}

func TestCreateGroup_RetryWithTheSameIDMakesNoDuplicate(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	body := object{"id": uuid.NewString(), "name": "Multifamily Club", "visibility": "private", "photoKey": alex.uploadPhoto("group_photo")}

	alex.post("/groups", body).requireStatus(http.StatusCreated)
	alex.post("/groups", body).requireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Multifamily Club"}, alex.listGroupNames("/groups"))
}

func TestCreateGroup_RefusesAnotherOwnersID(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	group := createGroup(server.signUp("Alex Rivera"), "Multifamily Club", "public")

	server.signUp("Dana Kim").post("/groups", object{"id": group.ID, "name": "Copy", "visibility": "public"}).requireFieldError("id", "taken")
}

func TestCreateGroup_WithAMembersIDRevealsNoDealOfThatMember(t *testing.T) {
	t.Parallel()
	audience := startConnectionAudience(t)
	deal := audience.poster.createDealWithPDF(nil)
	stranger := audience.server.signUp("Dana Kim")

	response := stranger.post("/groups", object{"id": audience.poster.id, "name": "Club", "visibility": "private"})

	response.requireFieldError("id", "taken")
	stranger.requireDealHidden(deal)
}

func TestCreateGroup_EnforcesTextLimits(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.post("/groups", object{"name": " ab ", "visibility": "public"}).requireFieldError("name", "too_short")
	alex.post("/groups", object{"name": "Club", "description": strings.Repeat("a", 501), "visibility": "public"}).
		requireFieldError("description", "too_long")
}

func TestCreateGroup_RefusesAnotherMembersPhoto(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	photoKey := server.signUp("Dana Kim").uploadPhoto("group_photo")

	server.signUp("Alex Rivera").post("/groups", object{"name": "Club", "visibility": "public", "photoKey": photoKey}).
		requireProblem(http.StatusUnprocessableEntity, "file_unavailable")
}

func TestCreateGroup_IsRateLimited(t *testing.T) {
	t.Parallel()
	alex := startServer(t, withVariable("RATE_LIMIT_GROUPS_PER_MEMBER", "1/1h")).signUp("Alex Rivera")
	createGroup(alex, "First Club", "public")

	alex.post("/groups", object{"name": "Second Club", "visibility": "public"}).requireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestPrivateGroup_IsIndistinguishableFromMissingGroup(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, outsider := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	collectProblems := func(groupID string) []openapi.Problem {
		path := "/groups/" + groupID
		responses := append(sendOwnerOnlyRequests(outsider, groupID, alex),
			outsider.get(path), outsider.get(path+"/members"), outsider.post(path+"/join", nil), outsider.post(path+"/leave", nil))
		return mapItems(responses, func(refusal *response) openapi.Problem {
			problem := refusal.requireProblem(http.StatusNotFound, "not_found")
			problem.RequestID = ""
			return problem
		})
	}

	assert.Equal(t, collectProblems(uuid.NewString()), collectProblems(createGroup(alex, "Multifamily Club", "private").ID))
}

func TestOwnerOnlyOperations_AreForbiddenToMembers(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	group := createGroup(alex, "Multifamily Club", "private")
	addGroupMember(alex, group.ID, dana)

	for _, refusal := range sendOwnerOnlyRequests(dana, group.ID, alex) {
		refusal.requireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestGetGroup_WithholdsTheConversationFromOutsiders(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	group := createGroup(server.signUp("Alex Rivera"), "Index Investors", "public")

	assert.Nil(t, server.signUp("Dana Kim").getGroup(group.ID).ConversationID)
}

func TestListGroups_PagesMostRecentlyJoinedFirst(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	createGroup(server.signUp("Dana Kim"), "Not Joined", "public")
	for _, name := range []string{"First Club", "Second Club", "Third Club"} {
		createGroup(alex, name, "private")
	}

	names := mapItems(listAllPages[openapi.Group](alex, "/groups?limit=2"), func(group openapi.Group) string { return group.Name })

	assert.Equal(t, []string{"Third Club", "Second Club", "First Club"}, names)
}

func TestSearchPublicGroups_NeverFindsPrivateGroups(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	createGroup(alex, "Multifamily Club", "private")

	assert.Empty(t, dana.listGroupNames("/groups/public?query=multifamily"))
	assert.Empty(t, dana.listGroupNames("/groups/public"))
	assert.Empty(t, alex.listGroupNames("/groups/public?query=multifamily"))
}

func TestSearchPublicGroups_RanksNameAboveDescription(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.post("/groups", object{"name": "Bogleheads", "description": "Index funds", "visibility": "public"}).requireStatus(http.StatusCreated)
	createGroup(alex, "Index Investors", "public")

	assert.Equal(t, []string{"Index Investors", "Bogleheads"}, alex.listGroupNames("/groups/public?query=index"))
}

func TestSearchPublicGroups_BlankQueryListsJoinableGroupsBySize(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	addGroupMember(dana, createGroup(dana, "Larger Club", "public").ID, server.signUp("Tom Okafor"))
	createGroup(dana, "Smaller Club", "public")
	createGroup(alex, "Own Club", "public")

	names := mapItems(listAllPages[openapi.Group](alex, "/groups/public?limit=1"), func(group openapi.Group) string { return group.Name })

	assert.Equal(t, []string{"Larger Club", "Smaller Club"}, names)
}

func TestUpdateGroup_ChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	expected := createGroup(alex, "Multifamily Club", "private")
	expected.Description = "Apartment deals"

	updated := decodeBody[openapi.Group](alex.patch("/groups/"+expected.ID, object{"description": "Apartment deals"}), http.StatusOK)

	assert.Equal(t, expected, updated)
}

func TestUpdateGroup_RemovingThePhotoDeletesItsFile(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	group, photoKey := createGroup(alex, "Multifamily Club", "private"), alex.uploadPhoto("group_photo")
	alex.patch("/groups/"+group.ID, object{"photoKey": photoKey}).requireStatus(http.StatusOK)
	require.Equal(t, photoKey, alex.getGroup(group.ID).Photo.Key)

	alex.patch("/groups/"+group.ID, object{"photoKey": nil}).requireStatus(http.StatusOK)

	assert.Nil(t, alex.getGroup(group.ID).Photo)
	alex.get("/files/"+photoKey+"/url").requireProblem(http.StatusNotFound, "not_found")
}

func TestUpdateGroup_BecomingPrivateLeavesSearch(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	group := createGroup(alex, "Index Investors", "public")

	alex.patch("/groups/"+group.ID, object{"visibility": "private"}).requireStatus(http.StatusOK)

	assert.Empty(t, alex.listGroupNames("/groups/public?query=index"))
}

func TestUpdateGroup_BecomesPublicWhileOnlyTheOwnerPosted(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	group := createGroup(alex, "Index Investors", "private")
	alex.connectSocket().sendText(*group.ConversationID, "Welcome")

	alex.patch("/groups/"+group.ID, object{"visibility": "public"}).requireStatus(http.StatusOK)

	assert.Equal(t, []string{"Index Investors"}, alex.listGroupNames("/groups/public?query=index"))
}

func TestUpdateGroup_StaysPrivateOnceAnotherMemberPosted(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	group := createGroup(alex, "Multifamily Club", "private")
	addGroupMember(alex, group.ID, dana)
	dana.connectSocket().sendText(*group.ConversationID, "Between us")
	dana.post("/groups/"+group.ID+"/leave", nil).requireStatus(http.StatusNoContent)

	alex.patch("/groups/"+group.ID, object{"visibility": "public"}).requireProblem(http.StatusConflict, "group_history_private")
}

func TestUpdateGroup_StaysPrivateAfterThePosterDeletedTheirAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	group := createGroup(alex, "Multifamily Club", "private")
	addGroupMember(alex, group.ID, dana)
	dana.insertMessages(*group.ConversationID, 1)

	dana.deleteAccount()

	alex.patch("/groups/"+group.ID, object{"visibility": "public"}).requireProblem(http.StatusConflict, "group_history_private")
}

func TestDeleteGroup_RemovesItsConversationAndInvites(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana, tom := server.signUp("Alex Rivera"), server.signUp("Dana Kim"), server.signUp("Tom Okafor")
	group := createGroup(alex, "Index Investors", "public")
	addGroupMember(alex, group.ID, dana)
	alex.inviteToGroup(group.ID, tom)

	alex.delete("/groups/" + group.ID).requireStatus(http.StatusNoContent)

	assert.Empty(t, dana.listGroupNames("/groups"))
	dana.get("/conversations/"+*group.ConversationID).requireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, 0, tom.getInvitationCounts().GroupInviteCount)
}

func TestDeleteGroup_TellsItsMembersSockets(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	group := createGroup(alex, "Multifamily Club", "private")
	addGroupMember(alex, group.ID, dana)
	socket := dana.connectSocket()

	alex.delete("/groups/" + group.ID).requireStatus(http.StatusNoContent)

	event := waitForEvent[openapi.ResourceChangedEvent](socket, "resource.changed")
	assert.Equal(t, openapi.ResourceChangedEvent{Resource: openapi.ChangedResourceGroup, ID: group.ID}, event)
}

func TestDeleteGroup_CompletesAfterItsRequestEnds(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	group := createGroup(alex, "Multifamily Club", "public")
	endedContext, cancel := context.WithCancel(t.Context())
	cancel()

	require.NoError(t, server.app.Services.Groups.Delete(endedContext, alex.id, group.ID))

	alex.get("/groups/"+group.ID).requireProblem(http.StatusNotFound, "not_found")
}
