package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

// inviteScenario is a private group whose owner has invited one member.
type inviteScenario struct {
	server         *testServer
	owner, invitee *member
	groupID        string
	invitePath     string
}

func startInviteScenario(t *testing.T, options ...serverOption) inviteScenario {
	t.Helper()
	server := startServer(t, options...)
	owner, invitee := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	invitee.registerDevice()
	groupID := createGroup(owner, "Multifamily Club", "private").ID
	invitePath := "/group-invites/" + owner.inviteToGroup(groupID, invitee).ID
	return inviteScenario{server: server, owner: owner, invitee: invitee, groupID: groupID, invitePath: invitePath}
}

func TestCreateGroupInvite_IsListedForOwnerAndInvitee(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)

	received := listAllPages[openapi.GroupInvite](s.invitee, "/group-invites?")
	sent := listAllPages[openapi.GroupInvite](s.owner, "/groups/"+s.groupID+"/invites?")

	require.Len(t, received, 1)
	assert.Equal(t, "Multifamily Club", received[0].Group.Name)
	assert.Equal(t, "Alex Rivera", received[0].Inviter.DisplayName)
	require.Len(t, sent, 1)
	assert.Equal(t, "Dana Kim", sent[0].Invitee.DisplayName)
}

func TestCreateGroupInvite_ShowsTheGroupButNotItsContent(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)

	group := s.invitee.getGroup(s.groupID)

	assert.Equal(t, openapi.GroupMembershipInvited, group.Membership)
	assert.Nil(t, group.ConversationID)
	s.invitee.get("/groups/"+s.groupID+"/members").requireProblem(http.StatusForbidden, "forbidden")
}

func TestCreateGroupInvite_RepeatMakesNoSecondInviteOrPush(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)

	s.owner.inviteToGroup(s.groupID, s.invitee)

	assert.Equal(t, 1, s.invitee.getInvitationCounts().GroupInviteCount)
	assert.Equal(t, []string{"Alex Rivera invited you to Multifamily Club."}, s.server.collectPushBodies(1))
}

func TestCreateGroupInvite_RefusesAMember(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)
	s.invitee.post(s.invitePath+"/accept", nil).requireStatus(http.StatusOK)

	s.owner.sendGroupInvite(s.groupID, s.invitee).requireProblem(http.StatusConflict, "already_group_member")
}

func TestCreateGroupInvite_RefusesAFullGroup(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	groupID := createGroup(alex, "Index Investors", "public").ID
	growPublicGroup(t, server, groupID, 250)

	alex.sendGroupInvite(groupID, dana).requireProblem(http.StatusConflict, "group_full")
}

func TestCreateGroupInvite_IsRateLimited(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t, withVariable("RATE_LIMIT_GROUP_INVITES_PER_MEMBER", "1/1h"))

	s.owner.sendGroupInvite(s.groupID, s.server.signUp("Tom Okafor")).requireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestListReceivedGroupInvites_OmitsASuspendedOwner(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	owner, invitee := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	owner.inviteToGroup(createGroup(owner, "Multifamily Club", "private").ID, invitee)

	server.setSuspendedAt(owner.id)

	assert.Empty(t, listAllPages[openapi.GroupInvite](invitee, "/group-invites?limit=1"))
	assert.Zero(t, invitee.getInvitationCounts().GroupInviteCount)
}

func TestAcceptGroupInvite_AddsTheInviteeToGroupAndChat(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)

	group := decodeBody[openapi.Group](s.invitee.post(s.invitePath+"/accept", nil), http.StatusOK)

	assert.Equal(t, []string{"Alex Rivera", "Dana Kim"}, s.owner.listGroupMemberNames(s.groupID))
	s.invitee.get("/conversations/" + *group.ConversationID).requireStatus(http.StatusOK)
	assert.Equal(t, 0, s.invitee.getInvitationCounts().GroupInviteCount)
}

func TestAcceptGroupInvite_RepeatChangesNothing(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)
	s.invitee.post(s.invitePath+"/accept", nil).requireStatus(http.StatusOK)

	group := decodeBody[openapi.Group](s.invitee.post(s.invitePath+"/accept", nil), http.StatusOK)

	assert.Equal(t, 2, group.MemberCount)
}

func TestAcceptGroupInvite_CannotBeReusedAfterRemoval(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)
	s.invitee.post(s.invitePath+"/accept", nil).requireStatus(http.StatusOK)
	s.owner.delete("/groups/" + s.groupID + "/members/" + s.invitee.id).requireStatus(http.StatusNoContent)

	s.invitee.post(s.invitePath+"/accept", nil).requireProblem(http.StatusConflict, "invite_not_pending")
}

func TestAcceptGroupInvite_IsOnlyForTheInvitee(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)

	s.owner.post(s.invitePath+"/accept", nil).requireProblem(http.StatusForbidden, "forbidden")
	s.server.signUp("Tom Okafor").post(s.invitePath+"/accept", nil).requireProblem(http.StatusNotFound, "not_found")
}

func TestAcceptGroupInvite_StaysPendingWhileTheGroupIsFull(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)
	s.owner.patch("/groups/"+s.groupID, object{"visibility": "public"}).requireStatus(http.StatusOK)
	growPublicGroup(t, s.server, s.groupID, 250)

	s.invitee.post(s.invitePath+"/accept", nil).requireProblem(http.StatusConflict, "group_full")

	assert.Equal(t, 1, s.invitee.getInvitationCounts().GroupInviteCount)
}

func TestDeclineGroupInvite_HidesThePrivateGroupAgain(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)

	s.invitee.post(s.invitePath+"/decline", nil).requireStatus(http.StatusNoContent)

	s.invitee.get("/groups/"+s.groupID).requireProblem(http.StatusNotFound, "not_found")
}

func TestRevokeGroupInvite_PreventsAccepting(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)

	s.owner.delete(s.invitePath).requireStatus(http.StatusNoContent)

	s.invitee.post(s.invitePath+"/accept", nil).requireProblem(http.StatusConflict, "invite_not_pending")
}

func TestRevokeGroupInvite_IsOnlyForTheOwner(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)

	s.invitee.delete(s.invitePath).requireProblem(http.StatusForbidden, "forbidden")
}

func TestRevokeGroupInvite_TellsTheInviteesSocket(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)
	socket := s.invitee.connectSocket()

	s.owner.delete(s.invitePath).requireStatus(http.StatusNoContent)

	assert.Equal(t, openapi.ChangedResourceInvitation, waitForEvent[openapi.ResourceChangedEvent](socket, "resource.changed").Resource)
}

func TestListInviteCandidates_BlankQueryListsConnectionsWithTheirMembership(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)
	priya := s.server.signUp("Priya Nair")
	addGroupMember(s.owner, s.groupID, priya)
	for _, peer := range []*member{s.invitee, priya, s.server.signUp("Tom Okafor")} {
		connectMembers(s.owner, peer)
	}

	memberships := mapItems(listAllPages[openapi.InviteCandidate](s.owner, "/groups/"+s.groupID+"/invite-candidates?limit=2"),
		func(candidate openapi.InviteCandidate) string { return string(candidate.Membership) })

	assert.Equal(t, []string{"invited", "member", "none"}, memberships)
}

func TestListInviteCandidates_QueryFindsMembersWhoAreNotConnections(t *testing.T) {
	t.Parallel()
	s := startInviteScenario(t)
	tom := s.server.signUp("Tom Okafor")

	candidates := listAllPages[openapi.InviteCandidate](s.owner, "/groups/"+s.groupID+"/invite-candidates?query=tom")

	require.Len(t, candidates, 1)
	assert.Equal(t, tom.id, candidates[0].User.ID)
}
