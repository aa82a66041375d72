package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covestly/internal/openapi"
	"covestly/internal/user"
	"covestly/test/testdb"
)

// growPublicGroup adds members to a new public group until it has memberCount.
func growPublicGroup(t *testing.T, server *testServer, groupID string, memberCount int) {
	t.Helper()
	for range memberCount - 1 {
		_, err := server.app.Services.Groups.Join(t.Context(), testdb.CreateUser(t, server.app.DB, "Member").ID, groupID)
		require.NoError(t, err)
	}
}

func TestJoinGroup_GivesAccessToTheConversation(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	group, dana := createGroup(server.signUp("Alex Rivera"), "Index Investors", "public"), server.signUp("Dana Kim")

	joined := decodeBody[openapi.Group](dana.post("/groups/"+group.ID+"/join", nil), http.StatusOK)

	assert.Equal(t, 2, joined.MemberCount)
	dana.get("/conversations/" + *joined.ConversationID + "/messages").requireStatus(http.StatusOK)
}

func TestJoinGroup_ConcurrentJoinsStopAt250Members(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	group := createGroup(alex, "Index Investors", "public")
	growPublicGroup(t, server, group.ID, 249)
	applicants := signUpMembers(server, 20)

	countByStatus := sendConcurrently(len(applicants), func(index int) *response {
		return applicants[index].post("/groups/"+group.ID+"/join", nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, countByStatus)
	assert.Equal(t, 250, alex.getGroup(group.ID).MemberCount)
	assert.Len(t, listAllPages[openapi.GroupMember](alex, "/groups/"+group.ID+"/members?limit=100"), 250)
}

func TestListGroupMembers_PutsTheOwnerFirst(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	group := createGroup(alex, "Multifamily Club", "private")
	for _, name := range []string{"Dana Kim", "Tom Okafor"} {
		server.clock.Advance(time.Minute)
		addGroupMember(alex, group.ID, server.signUp(name))
	}

	assert.Equal(t, []string{"Alex Rivera", "Tom Okafor", "Dana Kim"}, alex.listGroupMemberNames(group.ID))
}

func TestListGroupMembers_IsForbiddenToOutsidersOfPublicGroup(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	group := createGroup(server.signUp("Alex Rivera"), "Index Investors", "public")

	server.signUp("Dana Kim").get("/groups/"+group.ID+"/members").requireProblem(http.StatusForbidden, "forbidden")
}

func TestLeaveGroup_EndsAccessToTheHistory(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	group := createGroup(alex, "Index Investors", "public")
	addGroupMember(alex, group.ID, dana)

	dana.post("/groups/"+group.ID+"/leave", nil).requireStatus(http.StatusNoContent)

	dana.get("/conversations/"+*group.ConversationID+"/messages").requireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, []string{"Alex Rivera"}, alex.listGroupMemberNames(group.ID))
}

func TestLeaveGroup_RefusesTheOwnerWhileOthersRemain(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	group := createGroup(alex, "Multifamily Club", "private")
	addGroupMember(alex, group.ID, server.signUp("Dana Kim"))

	alex.post("/groups/"+group.ID+"/leave", nil).requireProblem(http.StatusConflict, "owner_cannot_leave")
}

func TestLeaveGroup_LastMemberDeletesTheGroup(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	group := createGroup(alex, "Index Investors", "public")

	alex.post("/groups/"+group.ID+"/leave", nil).requireStatus(http.StatusNoContent)

	alex.get("/groups/"+group.ID).requireProblem(http.StatusNotFound, "not_found")
}

func TestRemoveGroupMember_RequiresInviteToReturnToPublicGroup(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	group := createGroup(alex, "Index Investors", "public")
	addGroupMember(alex, group.ID, dana)

	alex.delete("/groups/" + group.ID + "/members/" + dana.id).requireStatus(http.StatusNoContent)

	dana.post("/groups/"+group.ID+"/join", nil).requireProblem(http.StatusForbidden, "group_invite_required")
	addGroupMember(alex, group.ID, dana)
	assert.Equal(t, openapi.GroupMembershipMember, dana.getGroup(group.ID).Membership)
}

func TestRemoveGroupMember_RefusesTheOwner(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	group := createGroup(alex, "Multifamily Club", "private")

	alex.delete("/groups/"+group.ID+"/members/"+alex.id).requireProblem(http.StatusConflict, "owner_cannot_leave")
}

func TestGroupMemberCount_FollowsTheDeletionOfAUser(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	group := createGroup(alex, "Multifamily Club", "private")
	addGroupMember(alex, group.ID, dana)

	require.NoError(t, server.app.DB.Write(t.Context(), func(tx *gorm.DB) error { return tx.Delete(&user.User{ID: dana.id}).Error }))

	assert.Equal(t, 1, alex.getGroup(group.ID).MemberCount)
}
