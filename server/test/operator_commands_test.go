package test

import (
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/admin"
	"covestly/internal/openapi"
	"covestly/internal/realtime"
)

func TestReportsList_ShowsWhoReportedWhat(t *testing.T) {
	t.Parallel()
	reported := startReportedImage(t)

	output := reported.server.runCommand("reports", "list")

	assert.Equal(t, "Report "+reported.reportID+`
  Filed         | 2026-03-02T09:00:00Z
  Target        | message `+reported.message.ID+`
  Author        | @`+reported.marcus.handle+" "+reported.marcus.id+`
  Reporter      | @`+reported.alex.handle+" "+reported.alex.id+`
  Reason        | scam
  Details       | He asked for a wire.
`, output)
}

func TestReportsList_ContinuesFromThePrintedCursor(t *testing.T) {
	t.Parallel()
	reported := startReportedImage(t)
	secondID := reported.alex.createReport("member", reported.marcus.id)
	cursor := regexp.MustCompile(`--cursor (\S+)`).FindStringSubmatch(reported.server.runCommand("reports", "list", "--limit", "1"))[1]

	output := reported.server.runCommand("reports", "list", "--cursor", cursor)

	assert.Contains(t, output, secondID)
	assert.NotContains(t, output, reported.reportID)
}

func TestReportsResolve_MovesTheReportToTheResolvedList(t *testing.T) {
	t.Parallel()
	reported := startReportedImage(t)

	reported.server.runAction("reports", "resolve", reported.reportID)

	assert.Equal(t, "No reports.\n", reported.server.runCommand("reports", "list"))
	assert.Contains(t, reported.server.runCommand("reports", "list", "--resolved"), reported.reportID)
}

func TestContentRemove_ClearsAMessageOnOpenSockets(t *testing.T) {
	t.Parallel()
	reported := startReportedImage(t)

	reported.server.runAction("content", "remove", "message", reported.message.ID)

	updated := waitForEvent[openapi.Message](reported.alex.socket, "message.updated")
	assert.Empty(t, updated.Text)
	assert.Nil(t, updated.Image)
}

func TestContentRemove_DeletesADealWithItsCard(t *testing.T) {
	t.Parallel()
	audience := startGroupAudience(t)
	deal := audience.poster.createDeal(audience.request)

	audience.server.runAction("content", "remove", "deal", deal.ID)

	audience.poster.requireDealHidden(deal)
	assert.True(t, audience.viewer.listMessages(audience.conversationID, "").Items[0].IsDeleted)
}

func TestContentRemove_DeletesAGroup(t *testing.T) {
	t.Parallel()
	audience := startGroupAudience(t)

	audience.server.runAction("content", "remove", "group", audience.groupID)

	audience.owner.get("/groups/"+audience.groupID).requireProblem(http.StatusNotFound, "not_found")
}

func TestContentRemove_RemovesNothingWithoutItsRecord(t *testing.T) {
	t.Parallel()
	audience := startGroupAudience(t)
	deal := audience.poster.createDeal(audience.request)
	cardID := audience.viewer.listMessages(audience.conversationID, "").Items[0].ID
	audience.server.failWrites("INSERT ON moderation_actions")

	targetIDs := map[string]string{"deal": deal.ID, "message": cardID, "group": audience.groupID, "member": audience.poster.id}
	for targetType, id := range targetIDs {
		require.Error(t, audience.server.tryAction("content", "remove", targetType, id))
	}

	// Removing any of the four would delete or change the deal.
	assert.Equal(t, deal, audience.poster.getDeal(deal.ID))
}

func TestContentRemove_ClearsAProfile(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	marcus := direct.marcus
	marcus.patch("/users/me", object{"aboutMe": "Send crypto", "photoKey": marcus.uploadPhoto("profile_photo")}).requireStatus(http.StatusOK)

	direct.server.runAction("content", "remove", "member", marcus.handle)

	profile := direct.alex.getMemberProfile(marcus.member)
	assert.Equal(t, "Covestly member", profile.Member.User.DisplayName)
	assert.Empty(t, profile.AboutMe)
	assert.Nil(t, profile.Member.User.Photo)
}

func TestMembersSuspend_EndsSessionsAndSockets(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	refreshToken := direct.marcus.getSession().RefreshToken

	direct.server.runAction("members", "suspend", "@"+direct.marcus.handle)

	direct.marcus.socket.requireClose(realtime.CloseUnauthorized)
	direct.marcus.get("/users/me").requireStatus(http.StatusUnauthorized)
	direct.server.refreshSession(refreshToken).requireProblem(http.StatusUnauthorized, "invalid_refresh_token")
	direct.server.attemptSignIn(direct.marcus.email, testPassword).requireProblem(http.StatusForbidden, "account_suspended")
}

func TestMembersSuspend_StopsPushes(t *testing.T) {
	t.Parallel()
	club := startGroupChat(t)
	club.marcus.registerDevice()
	expectedToken := club.priya.registerDevice()
	club.server.runAction("members", "suspend", club.marcus.id)

	club.alex.socket.sendText(club.id, "hello")

	assert.Equal(t, []string{expectedToken}, club.server.waitForPushes(1)[0].tokens)
}

func TestMembersSuspend_MailsHowToAppealWithoutTheNote(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	marcus := server.signUp("Marcus Bell")

	server.runAction("members", "suspend", strings.ToUpper(marcus.email))

	server.waitForMailCount(1)
	notice := server.smtp.ListMessages()[0]
	assert.Equal(t, marcus.email, notice.To)
	assert.Contains(t, notice.Body, "support@example.com")
	assert.NotContains(t, notice.Body, "Confirmed scam")
}

func TestMembersReinstate_AllowsSignInButRevivesNoSession(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	marcus := server.signUp("Marcus Bell")
	server.runAction("members", "suspend", marcus.handle)

	server.runAction("members", "reinstate", marcus.handle)

	marcus.get("/users/me").requireStatus(http.StatusUnauthorized)
	server.attemptSignIn(marcus.email, testPassword).requireStatus(http.StatusOK)
}

func TestActionsList_RecordsEveryAction(t *testing.T) {
	t.Parallel()
	reported := startReportedImage(t)
	server, marcus := reported.server, reported.marcus
	server.runAction("content", "remove", "message", reported.message.ID)
	server.runAction("members", "suspend", marcus.handle)
	server.runAction("reports", "resolve", reported.reportID)
	server.runAction("members", "reinstate", marcus.handle)

	output := server.runCommand("actions", "list")

	assert.Equal(t, []string{
		"reinstate member " + marcus.id, "resolve report " + reported.reportID,
		"suspend member " + marcus.id, "remove message " + reported.message.ID,
	}, regexp.MustCompile(`(?m)(reinstate|resolve|suspend|remove) .*$`).FindAllString(output, -1))
	assert.Equal(t, 4, strings.Count(output, "  Operator      | dana\n  Note          | Confirmed scam\n"))
}

func TestActions_NameTheCauseOfARefusalAndRecordNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	for expectedMessage, arguments := range map[string][]string{
		`member "nobody" does not exist`:                          {"members", "suspend", "nobody"},
		"the member is not suspended":                             {"members", "reinstate", alex.handle},
		`report "1" does not exist`:                               {"reports", "resolve", "1"},
		`message "1" does not exist`:                              {"content", "remove", "message", "1"},
		`type must be member, message, group or deal, got "plan"`: {"content", "remove", "plan", "1"},
		"usage: covestly content remove":                          {"content", "remove", "1"},
	} {
		require.ErrorContains(t, server.tryAction(arguments...), expectedMessage)
	}
	assert.Equal(t, "No actions.\n", server.runCommand("actions", "list"))
}

func TestActions_RequireANote(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	_, err := server.tryCommand("members", "suspend", server.signUp("Alex Rivera").handle, "--operator", "dana", "--note", " ")

	assert.ErrorContains(t, err, "must not be blank")
}

func TestTicketsList_ShowsTheSenderAndTheText(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.post("/support/tickets", object{"subject": "Missing K-1", "body": "deal\u202efdp.exe"}).requireStatus(http.StatusCreated)

	output := server.runCommand("tickets", "list")

	assert.Contains(t, output, alex.email)
	assert.Contains(t, output, "Missing K-1")
	assert.NotContains(t, output, "\u202e")
}

func TestAdminAPI_RefusesARequestWithoutItsToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	endpoint, err := admin.ReadEndpoint(server.environment["DATA_DIRECTORY"])
	require.NoError(t, err)
	body := `{"Kind":"suspend","TargetID":"` + alex.id + `"}`

	for _, authorization := range []string{"", "Bearer " + alex.getAccessToken()} {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, "http://"+endpoint.Address+"/actions", strings.NewReader(body))
		require.NoError(t, err)
		request.Header = http.Header{"Authorization": {authorization}, "Content-Type": {"text/plain"}, "Origin": {"https://example.com"}}
		refusal, err := server.httpClient.Do(request)
		require.NoError(t, err)
		require.NoError(t, refusal.Body.Close())
		assert.Equal(t, http.StatusUnauthorized, refusal.StatusCode)
	}
	alex.get("/users/me").requireStatus(http.StatusOK)
}

func TestAdminEndpointFile_IsPrivateAndRemovedAtShutdown(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.waitUntilServing()
	info, err := os.Stat(filepath.Join(server.environment["DATA_DIRECTORY"], admin.EndpointFileName))
	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode())

	server.stop()

	_, err = admin.NewClient(server.environment["DATA_DIRECTORY"])
	assert.ErrorContains(t, err, "no server is running")
}
