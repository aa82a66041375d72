package test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/internal/push"
)

// getNextPushTokens sends a message from alex and returns the tokens that its push goes to.
func (g groupChat) getNextPushTokens() []string {
	g.server.t.Helper()
	earlierCount := len(g.server.pushes.listPushes())
	g.alex.socket.sendText(g.id, "hello")
	return g.server.waitForPushes(earlierCount + 1)[earlierCount].tokens
}

func TestNotificationPreferences_AreEnabledByDefault(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	preferences := decodeBody[openapi.NotificationPreferences](alex.get("/notification-preferences"), http.StatusOK)

	assert.Equal(t, openapi.NotificationPreferences{Messages: true, Invites: true, Requests: true, AiReady: true}, preferences)
}

func TestNotificationPreferences_UpdateChangesOnlyTheGivenToggles(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.patch("/notification-preferences", object{"messages": false, "invites": false, "aiReady": false}).requireStatus(http.StatusOK)

	updated := alex.patch("/notification-preferences", object{"messages": true, "invites": false})

	assert.Equal(t, openapi.NotificationPreferences{Messages: true, Requests: true}, decodeBody[openapi.NotificationPreferences](updated, http.StatusOK))
}

func TestPush_DirectMessageReachesARecipientWithAnOpenSocket(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	token := direct.marcus.registerDevice()

	direct.alex.socket.sendText(direct.id, "hello")

	payload := push.Payload{Title: "Alex Rivera", Body: "hello", Target: push.TargetConversation, TargetID: direct.id}
	assert.Equal(t, []sentPush{{Payload: payload, tokens: []string{token}}}, direct.server.waitForPushes(1))
}

func TestPush_GroupPhotoNamesTheGroupAndTheSender(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.marcus.registerDevice()

	group.alex.socket.sendMessage(object{"conversationId": group.id, "imageKey": group.alex.uploadPhoto("message_image")})

	sent := group.server.waitForPushes(1)[0]
	assert.Equal(t, "Multifamily Club", sent.Title)
	assert.Equal(t, "Alex Rivera: Sent a photo", sent.Body)
}

func TestPush_TruncatesALongText(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.marcus.registerDevice()

	direct.alex.socket.sendText(direct.id, strings.Repeat("😀", 4000))

	assert.Equal(t, strings.Repeat("😀", 199)+"…", direct.server.waitForPushes(1)[0].Body)
}

func TestPush_ReachesEveryDeviceExceptTheSenders(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.alex.registerDevice()
	expectedTokens := []string{group.marcus.registerDevice(), group.server.signIn(group.marcus.email).registerDevice()}

	assert.ElementsMatch(t, expectedTokens, group.getNextPushTokens())
}

func TestPush_SkipsARecipientWho(t *testing.T) {
	t.Parallel()
	actions := map[string]func(group groupChat){
		"disabled messages": func(group groupChat) {
			group.priya.patch("/notification-preferences", object{"messages": false}).requireStatus(http.StatusOK)
		},
		"muted the conversation": func(group groupChat) {
			group.priya.patch("/conversations/"+group.id, object{"isMuted": true}).requireStatus(http.StatusOK)
		},
		"blocked the sender": func(group groupChat) { group.priya.blockMember(group.alex.member) },
		"signed out":         func(group groupChat) { group.priya.signOut() },
		"reset the password on another device": func(group groupChat) {
			code := group.server.fetchResetCode(group.priya.email)
			group.server.confirmPasswordReset(group.priya.email, code).requireStatus(http.StatusOK)
		},
	}
	for name, act := range actions {
		t.Run(name, func(t *testing.T) {
			group := startGroupChat(t)
			group.priya.registerDevice()
			otherToken := group.marcus.registerDevice()

			act(group)

			assert.Equal(t, []string{otherToken}, group.getNextPushTokens())
		})
	}
}

func TestPush_NeedsOnlyItsOwnToggle(t *testing.T) {
	t.Parallel()
	triggerByToggle := map[string]func(recipient, other *member){
		"requests": func(recipient, other *member) { other.requestConnection(recipient) },
		"invites": func(recipient, other *member) {
			other.inviteToGroup(createGroup(other, "Multifamily Club", "private").ID, recipient)
		},
		"aiReady": func(recipient, _ *member) { recipient.createPlan() },
	}
	for toggle, trigger := range triggerByToggle {
		t.Run(toggle, func(t *testing.T) {
			server := startServer(t)
			alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
			token := alex.registerDevice()
			preferences := object{"messages": false, "invites": false, "requests": false, "aiReady": false}
			preferences[toggle] = true
			alex.patch("/notification-preferences", preferences).requireStatus(http.StatusOK)

			trigger(alex, dana)

			assert.Equal(t, []string{token}, server.waitForPushes(1)[0].tokens)
		})
	}
}

func TestPush_IgnoresThePreferencesOfOtherCategories(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	token := group.priya.registerDevice()

	group.priya.patch("/notification-preferences", object{"invites": false}).requireStatus(http.StatusOK)

	assert.Equal(t, []string{token}, group.getNextPushTokens())
}

func TestPush_StopsAfterASignOutThatWasDelayedPastTheAccessToken(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.priya.registerDevice()
	otherToken := group.marcus.registerDevice()
	refreshToken := group.priya.getSession().RefreshToken
	group.server.clock.Advance(2 * tokenRefreshAge)
	group.alex = group.alex.joinChat()

	group.server.newVisitor().post("/auth/logout", object{"refreshToken": refreshToken}).requireStatus(http.StatusNoContent)

	assert.Equal(t, []string{otherToken}, group.getNextPushTokens())
}

func TestRegisterDeviceToken_ReplacesTheSessionsToken(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.priya.registerDevice()

	newToken := group.priya.registerDevice()

	assert.Equal(t, []string{newToken}, group.getNextPushTokens())
}

func TestRegisterDeviceToken_TakesTheTokenFromThePreviousAccount(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	sharedToken, otherToken := group.priya.registerDevice(), group.marcus.registerDevice()

	group.server.signUp("Tom Okafor").put("/device-token", object{"token": sharedToken, "platform": "ios"}).requireStatus(http.StatusNoContent)

	assert.Equal(t, []string{otherToken}, group.getNextPushTokens())
}

func TestRegisterDeviceToken_RefusesCharactersOfAURLPath(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.put("/device-token", object{"token": "a1/b2?c3", "platform": "ios"}).requireFieldError("token", "invalid")
}

func TestPush_RemovesADeadToken(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	deadToken, liveToken := group.priya.registerDevice(), group.marcus.registerDevice()
	group.server.pushes.respond = func(context.Context) ([]string, error) { return []string{deadToken}, assert.AnError }

	require.Contains(t, group.getNextPushTokens(), deadToken)

	// The failure is logged after the removal.
	waitUntil(t, func() bool { return strings.Contains(group.server.logs.String(), assert.AnError.Error()) })
	assert.Equal(t, []string{liveToken}, group.getNextPushTokens())
}

func TestPush_HangingGatewayDelaysNoMessage(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.marcus.registerDevice()
	direct.server.pushes.respond = func(ctx context.Context) ([]string, error) {
		<-ctx.Done()
		return nil, ctx.Err()
	}
	const messageCount = 50

	for range messageCount {
		direct.alex.socket.sendText(direct.id, "hello")
	}

	assert.Len(t, direct.marcus.socket.drainEventTypes(), messageCount)
	assert.Less(t, len(direct.server.waitForPushes(1)), messageCount, "the senders must still be blocked")
}
