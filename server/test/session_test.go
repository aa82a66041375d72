package test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/auth"
	"covestly/internal/openapi"
	"covestly/internal/realtime"
)

const sessionIdleTimeout = 60 * 24 * time.Hour

func (s *testServer) rotateSession(session openapi.AuthSession) openapi.AuthSession {
	s.t.Helper()
	return decodeBody[openapi.AuthSession](s.refreshSession(session.RefreshToken), http.StatusOK)
}

func TestAccessToken_ExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	device := server.newClient(server.signUp("Alex Rivera").getAccessToken())

	server.clock.Advance(15*time.Minute - time.Second)
	device.get("/users/me").requireStatus(http.StatusOK)

	server.clock.Advance(time.Second)
	device.get("/users/me").requireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestAccessToken_NeedsItsOwnSignature(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alexToken, elenaToken := server.signUp("Alex Rivera").getAccessToken(), server.signUp("Elena Soto").getAccessToken()

	splicedToken := alexToken[:strings.LastIndex(alexToken, ".")] + elenaToken[strings.LastIndex(elenaToken, "."):]

	server.newClient(splicedToken).get("/users/me").requireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestTokens_AreNotInterchangeable(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	session := server.signUp("Alex Rivera").getSession()

	server.newClient(session.RefreshToken).get("/users/me").requireProblem(http.StatusUnauthorized, "unauthenticated")
	server.refreshSession(session.AccessToken).requireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestSession_SurvivesRestart(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	server.restart()

	alex.get("/users/me").requireStatus(http.StatusOK)
}

func TestRefresh_RotatesToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	first := server.signUp("Alex Rivera").getSession()

	second := server.rotateSession(first)

	assert.NotEqual(t, first.RefreshToken, second.RefreshToken)
	server.newClient(second.AccessToken).get("/users/me").requireStatus(http.StatusOK)
}

func TestRefresh_ContinuesSessionAfterLostResponse(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	first := server.signUp("Alex Rivera").getSession()
	lost := server.rotateSession(first)
	server.clock.Advance(time.Hour)

	repeated := server.rotateSession(first)

	assert.Equal(t, lost.RefreshToken, repeated.RefreshToken)
	server.newClient(server.rotateSession(repeated).AccessToken).get("/users/me").requireStatus(http.StatusOK)
}

func TestRefresh_GivesConcurrentRequestsOneToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	first := server.signUp("Alex Rivera").getSession()

	refreshTokens := make([]string, 5)
	var requests sync.WaitGroup
	for index := range refreshTokens {
		requests.Go(func() { refreshTokens[index] = server.rotateSession(first).RefreshToken })
	}
	requests.Wait()

	for _, refreshToken := range refreshTokens[1:] {
		assert.Equal(t, refreshTokens[0], refreshToken)
	}
}

func TestRefresh_RevokesSessionOnOlderToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	first := server.signUp("Alex Rivera").getSession()
	third := server.rotateSession(server.rotateSession(first))

	server.refreshSession(first.RefreshToken).requireProblem(http.StatusUnauthorized, "invalid_refresh_token")

	server.refreshSession(third.RefreshToken).requireProblem(http.StatusUnauthorized, "invalid_refresh_token")
	server.newClient(third.AccessToken).get("/users/me").requireStatus(http.StatusUnauthorized)
}

func TestRefresh_IsRateLimited(t *testing.T) {
	t.Parallel()
	server := startServer(t, withVariable("RATE_LIMIT_REFRESH_PER_SESSION", "1/1m"))
	session := server.rotateSession(server.signUp("Alex Rivera").getSession())

	server.refreshSession(session.RefreshToken).requireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestRefresh_ExpiresAfter60IdleDays(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	session := server.signUp("Alex Rivera").getSession()

	for range 2 {
		server.clock.Advance(sessionIdleTimeout - time.Second)
		session = server.rotateSession(session)
	}
	server.clock.Advance(sessionIdleTimeout)

	server.refreshSession(session.RefreshToken).requireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestDeleteExpired_RemovesOnlyIdleSessions(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signUp("Alex Rivera")
	server.clock.Advance(sessionIdleTimeout)
	elena := server.signUp("Elena Soto")

	require.NoError(t, server.app.Services.Auth.DeleteExpired(t.Context()))

	var userIDs []string
	require.NoError(t, server.app.DB.Read(t.Context()).Model(&auth.Session{}).Pluck("user_id", &userIDs).Error)
	assert.Equal(t, []string{elena.id}, userIDs)
}

func TestSignOut_EndsSessionAtOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	alex.signOut()

	alex.get("/users/me").requireProblem(http.StatusUnauthorized, "unauthenticated")
	server.refreshSession(alex.getSession().RefreshToken).requireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestSignOut_ClosesOnlySocketOfItsSession(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := server.signUp("Alex Rivera")
	phoneSocket, tabletSocket := phone.connectSocket(), server.signIn(phone.email).connectSocket()

	phone.signOut()

	phoneSocket.requireClose(realtime.CloseUnauthorized)
	assert.Empty(t, tabletSocket.drainEventTypes())
}

func TestSignOut_KeepsOtherDevices(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := server.signUp("Alex Rivera")
	tablet := server.signIn(phone.email)

	phone.signOut()

	tablet.get("/users/me").requireStatus(http.StatusOK)
}

func TestSignOut_SucceedsWithoutSession(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.signOut()

	for _, refreshToken := range []string{alex.getSession().RefreshToken, "not a token"} {
		server.newVisitor().post("/auth/logout", object{"refreshToken": refreshToken}).requireStatus(http.StatusNoContent)
	}
}

// Every authenticated request pays this cost.
func BenchmarkAuthenticate(b *testing.B) {
	server := startServer(b)
	accessToken := server.signUp("Alex Rivera").getAccessToken()

	for b.Loop() {
		_, err := server.app.Services.Auth.Authenticate(b.Context(), accessToken)
		require.NoError(b, err)
	}
}
