package test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/internal/push"
)

func listPeerNames(m *member, path string) []string {
	return mapItems(listAllPages[openapi.Connection](m, path),
		func(connection openapi.Connection) string { return connection.Peer.User.DisplayName })
}

func declineRequest(requester, addressee *member) openapi.Connection {
	request := requester.requestConnection(addressee)
	return decodeBody[openapi.Connection](addressee.post("/connections/"+request.ID+"/decline", nil), http.StatusOK)
}

func TestRequestConnection_IsPendingForBothSides(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")

	alex.requestConnection(dana)

	assert.Equal(t, []string{"Dana Kim"}, listPeerNames(alex, "/connections/requests?direction=outgoing"))
	assert.Equal(t, []string{"Alex Rivera"}, listPeerNames(dana, "/connections/requests?direction=incoming"))
	assert.Equal(t, 0, alex.getInvitationCounts().ConnectionRequestCount)
	assert.Equal(t, 1, dana.getInvitationCounts().ConnectionRequestCount)
}

func TestRequestConnection_RepeatReturnsTheSameRequest(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	first := alex.requestConnection(dana)

	repeated := decodeBody[openapi.Connection](alex.sendConnectionRequest(dana), http.StatusOK)

	assert.Equal(t, first, repeated)
}

func TestRequestConnection_AcceptsReversePendingRequest(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	request := alex.requestConnection(dana)

	reverse := decodeBody[openapi.Connection](dana.sendConnectionRequest(alex), http.StatusOK)

	assert.Equal(t, request.ID, reverse.ID)
	assert.Equal(t, openapi.ConnectionStatusAccepted, reverse.Status)
}

func TestRequestConnection_SimultaneousRequestsBecomeOneConnection(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")

	var requests sync.WaitGroup
	for range 5 {
		requests.Go(func() { alex.sendConnectionRequest(dana) })
		requests.Go(func() { dana.sendConnectionRequest(alex) })
	}
	requests.Wait()

	assert.Equal(t, []string{"Dana Kim"}, listPeerNames(alex, "/connections?"))
	assert.Equal(t, []string{"Alex Rivera"}, listPeerNames(dana, "/connections?"))
}

func TestRequestConnection_RefusesOneself(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.sendConnectionRequest(alex).requireFieldError("addresseeId", "invalid")
}

func TestRequestConnection_RefusesUnknownMember(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.post("/connections", object{"addresseeId": uuid.NewString()}).requireProblem(http.StatusNotFound, "not_found")
}

func TestRequestConnection_RefusesSuspendedMember(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	server.setSuspendedAt(dana.id)

	alex.sendConnectionRequest(dana).requireProblem(http.StatusForbidden, "member_unavailable")
}

func TestRequestConnection_IsRateLimited(t *testing.T) {
	t.Parallel()
	server := startServer(t, withVariable("RATE_LIMIT_CONNECTION_REQUESTS_PER_MEMBER", "1/1h"))
	alex := server.signUp("Alex Rivera")
	alex.requestConnection(server.signUp("Dana Kim"))

	alex.sendConnectionRequest(server.signUp("Tom Okafor")).requireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestRequestConnection_WaitsSevenDaysAfterDecline(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	alexRequest := alex.requestConnection(dana)
	server.clock.Advance(time.Hour)
	dana.post("/connections/"+alexRequest.ID+"/decline", nil).requireStatus(http.StatusOK)

	server.clock.Advance(7*24*time.Hour - time.Second)
	alex.sendConnectionRequest(dana).requireProblem(http.StatusConflict, "request_declined_recently")
	assert.WithinDuration(t, server.clock.Now().Add(time.Second), *alex.getMemberProfile(dana).RequestAllowedAt, 0)

	server.clock.Advance(time.Second)
	alex.sendConnectionRequest(dana).requireStatus(http.StatusCreated)
}

func TestRequestConnection_DeclinerMayAskAtOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	declineRequest(alex, dana)

	assert.Equal(t, openapi.ConnectionStatusPending, dana.requestConnection(alex).Status)
}

func TestRequestConnection_PushesOnceToTheAddressee(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	alex.registerDevice()
	dana.registerDevice()

	alex.requestConnection(dana)
	alex.sendConnectionRequest(dana).requireStatus(http.StatusOK)

	assert.Equal(t, []string{"Alex Rivera wants to connect with you."}, server.collectPushBodies(1))
}

func TestRequestConnection_TellsTheAddresseesSocket(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	socket := dana.connectSocket()

	alex.requestConnection(dana)

	event := waitForEvent[openapi.ResourceChangedEvent](socket, "resource.changed")
	assert.Equal(t, openapi.ResourceChangedEvent{Resource: openapi.ChangedResourceConnection, ID: alex.id}, event)
}

func TestAcceptConnection_ConnectsBothSides(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")

	connectMembers(alex, dana)

	assert.Equal(t, openapi.ConnectionStateConnected, alex.getConnectionState(dana))
	assert.Equal(t, openapi.ConnectionStateConnected, dana.getConnectionState(alex))
	assert.Equal(t, 0, dana.getInvitationCounts().ConnectionRequestCount)
}

func TestAcceptConnection_PushOpensTheNewConnectionsProfile(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	alex.registerDevice()

	connectMembers(alex, dana)

	sent := server.waitForPushes(1)[0]
	assert.Equal(t, push.TargetUser, sent.Target)
	assert.Equal(t, dana.id, sent.TargetID)
}

func TestAcceptConnection_IsOnlyForTheAddressee(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, stranger := server.signUp("Alex Rivera"), server.signUp("Tom Okafor")
	path := "/connections/" + alex.requestConnection(server.signUp("Dana Kim")).ID + "/accept"

	alex.post(path, nil).requireProblem(http.StatusForbidden, "forbidden")
	stranger.post(path, nil).requireProblem(http.StatusNotFound, "not_found")
}

func TestAcceptConnection_RefusesDeclinedRequest(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	declined := declineRequest(alex, dana)

	dana.post("/connections/"+declined.ID+"/accept", nil).requireProblem(http.StatusConflict, "request_not_pending")
}

func TestRemoveConnection_EndsItForBothSides(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	connection := connectMembers(alex, dana)

	dana.delete("/connections/" + connection.ID).requireStatus(http.StatusNoContent)

	assert.Equal(t, openapi.ConnectionStateNone, alex.getConnectionState(dana))
	assert.Empty(t, listPeerNames(dana, "/connections?"))
}

func TestRemoveConnection_WithdrawsOwnRequest(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")

	alex.delete("/connections/" + alex.requestConnection(dana).ID).requireStatus(http.StatusNoContent)

	assert.Equal(t, 0, dana.getInvitationCounts().ConnectionRequestCount)
}

func TestRemoveConnection_CannotEraseTheCooldown(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	declined := declineRequest(alex, dana)

	alex.delete("/connections/"+declined.ID).requireProblem(http.StatusConflict, "request_not_pending")
}

func TestListConnections_PagesByNameIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	for _, name := range []string{"Zoe Martin", "Élodie Roux", "ben Carter", "Fiona Walsh", "Dana Kim"} {
		connectMembers(alex, server.signUp(name))
	}

	assert.Equal(t, []string{"ben Carter", "Dana Kim", "Élodie Roux", "Fiona Walsh", "Zoe Martin"}, listPeerNames(alex, "/connections?limit=2"))
}

func TestListConnections_FiltersByQuery(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	connectMembers(alex, server.signUp("Dana Kim"))
	connectMembers(alex, server.signUp("Tom Okafor"))
	server.signUp("Dana Stranger")

	assert.Equal(t, []string{"Dana Kim"}, listPeerNames(alex, "/connections?query=dan"))
}

func TestListConnectionRequests_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	for _, name := range []string{"First Sender", "Second Sender", "Third Sender"} {
		server.signUp(name).requestConnection(alex)
	}

	assert.Equal(t, []string{"Third Sender", "Second Sender", "First Sender"}, listPeerNames(alex, "/connections/requests?direction=incoming&limit=2"))
}

func TestGetMemberProfile_NamesMutualConnections(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana, tom := server.signUp("Alex Rivera"), server.signUp("Dana Kim"), server.signUp("Tom Okafor")
	connectMembers(alex, tom)
	connectMembers(dana, tom)
	connectMembers(dana, server.signUp("Priya Nair"))

	profile := alex.getMemberProfile(dana)

	assert.Equal(t, 1, profile.Member.MutualConnectionCount)
	require.Len(t, profile.MutualConnections, 1)
	assert.Equal(t, tom.id, profile.MutualConnections[0].ID)
}

func TestGetMemberProfile_OmitsTheEmailAddress(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")

	assert.NotContains(t, string(alex.get("/users/"+dana.id).requireStatus(http.StatusOK).body), dana.email)
}
