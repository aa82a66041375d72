package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"covestly/internal/openapi"
)

func TestBlockMember_EndsTheConnection(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	connectMembers(alex, dana)

	alex.blockMember(dana)

	assert.Empty(t, listPeerNames(alex, "/connections?"))
	assert.Empty(t, listPeerNames(dana, "/connections?"))
}

func TestBlockMember_IsShownOnlyToTheBlocker(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")

	alex.blockMember(dana)

	assert.Equal(t, openapi.ConnectionStateBlocked, alex.getConnectionState(dana))
	assert.Equal(t, openapi.ConnectionStateNone, dana.getConnectionState(alex))
	assert.Empty(t, listAllPages[openapi.Block](dana, "/blocks?"))
}

func TestBlockMember_SendsNoEventToABlockedStranger(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	socket := dana.connectSocket()

	alex.blockMember(dana)

	assert.Empty(t, socket.drainEventTypes())
}

func TestBlockMember_HidesBothFromSearchAndSuggestions(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")

	alex.blockMember(dana)

	assert.Empty(t, alex.searchMemberNames(dana.handle))
	assert.Empty(t, dana.searchMemberNames(alex.handle))
	assert.Empty(t, alex.listMemberNames("/users/suggestions"))
	assert.Empty(t, dana.listMemberNames("/users/suggestions"))
}

func TestBlockMember_RefusesRequestsInBothDirections(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")

	alex.blockMember(dana)

	dana.sendConnectionRequest(alex).requireProblem(http.StatusForbidden, "member_unavailable")
	alex.sendConnectionRequest(dana).requireProblem(http.StatusConflict, "member_blocked")
}

func TestBlockMember_RefusesInvites(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")

	alex.blockMember(dana)

	dana.sendGroupInvite(createGroup(dana, "Tax Circle", "private").ID, alex).requireProblem(http.StatusForbidden, "member_unavailable")
}

func TestBlockMember_WithdrawsOnlyTheirPendingInvitations(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana, tom := server.signUp("Alex Rivera"), server.signUp("Dana Kim"), server.signUp("Tom Okafor")
	for _, sender := range []*member{dana, tom} {
		sender.requestConnection(alex)
		sender.inviteToGroup(createGroup(sender, "Tax Circle", "private").ID, alex)
	}

	alex.blockMember(dana)

	assert.Equal(t, openapi.InvitationCounts{ConnectionRequestCount: 1, GroupInviteCount: 1}, alex.getInvitationCounts())
}

func TestBlockMember_KeepsSharedGroups(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	group := createGroup(alex, "Multifamily Club", "private")
	addGroupMember(alex, group.ID, dana)

	alex.blockMember(dana)

	assert.Equal(t, openapi.GroupMembershipMember, dana.getGroup(group.ID).Membership)
}

func TestBlockMember_RefusesOneself(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.put("/blocks/"+alex.id, nil).requireFieldError("id", "invalid")
}

func TestUnblockMember_LeavesTheOtherSidesBlock(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	alex.blockMember(dana)
	dana.blockMember(alex)

	alex.unblockMember(dana)

	alex.sendConnectionRequest(dana).requireProblem(http.StatusForbidden, "member_unavailable")
}

func TestUnblockMember_AllowsRequestsButRestoresNoConnection(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	connectMembers(alex, dana)
	alex.blockMember(dana)

	alex.unblockMember(dana)

	assert.Equal(t, openapi.ConnectionStatusPending, dana.requestConnection(alex).Status)
}

func TestUnblockMember_KeepsTheCooldownOfADeclinedRequest(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	declineRequest(alex, dana)

	alex.blockMember(dana)
	alex.unblockMember(dana)

	alex.sendConnectionRequest(dana).requireProblem(http.StatusConflict, "request_declined_recently")
}

func TestListBlocks_PagesEachBlockOnceNewestFirst(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana, tom := server.signUp("Alex Rivera"), server.signUp("Dana Kim"), server.signUp("Tom Okafor")
	alex.blockMember(dana)
	alex.blockMember(tom)
	alex.blockMember(tom)

	blockedIDs := mapItems(listAllPages[openapi.Block](alex, "/blocks?limit=1"), func(block openapi.Block) string { return block.User.ID })

	assert.Equal(t, []string{tom.id, dana.id}, blockedIDs)
}
