package test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/internal/realtime"
)

const (
	newPassword    = "a brand new password"
	wrongResetCode = "00000000" // Base32 has no zero.
)

var resetCodePattern = regexp.MustCompile(`(?m)^[A-Z2-7]{8}$`)

func (s *testServer) requestPasswordReset(email string) *response {
	s.t.Helper()
	return s.newVisitor().post("/auth/password-reset", object{"email": email})
}

// fetchResetCode requests a reset and returns the code of the mail that arrives.
func (s *testServer) fetchResetCode(email string) string {
	s.t.Helper()
	previousCount := len(s.smtp.ListMessages())
	s.requestPasswordReset(email).requireStatus(http.StatusAccepted)
	waitUntil(s.t, func() bool { return len(s.smtp.ListMessages()) > previousCount })

	message := s.smtp.ListMessages()[previousCount]
	require.Equal(s.t, email, message.To)
	require.Regexp(s.t, resetCodePattern, message.Body)
	return resetCodePattern.FindString(message.Body)
}

func (s *testServer) confirmPasswordReset(email, code string) *response {
	s.t.Helper()
	return s.newVisitor().post("/auth/password-reset/confirm", object{"email": email, "code": code, "password": newPassword})
}

func TestPasswordReset_ReplacesPassword(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	server.confirmPasswordReset(alex.email, server.fetchResetCode(alex.email)).requireStatus(http.StatusOK)

	server.attemptSignIn(alex.email, testPassword).requireStatus(http.StatusUnauthorized)
	server.attemptSignIn(alex.email, newPassword).requireStatus(http.StatusOK)
}

func TestPasswordReset_ReplacesEverySessionWithNewOne(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, elena := server.signUp("Alex Rivera"), server.signUp("Elena Soto")

	session := decodeBody[openapi.AuthSession](server.confirmPasswordReset(alex.email, server.fetchResetCode(alex.email)), http.StatusOK)

	alex.get("/users/me").requireStatus(http.StatusUnauthorized)
	server.newClient(session.AccessToken).get("/users/me").requireStatus(http.StatusOK)
	elena.get("/users/me").requireStatus(http.StatusOK)
}

func TestPasswordReset_ClosesOpenSockets(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	socket := alex.connectSocket()

	server.confirmPasswordReset(alex.email, server.fetchResetCode(alex.email)).requireStatus(http.StatusOK)

	socket.requireClose(realtime.CloseUnauthorized)
}

func TestPasswordReset_AcceptsCodeInLowercase(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	code := server.fetchResetCode(alex.email)

	server.confirmPasswordReset(alex.email, strings.ToLower(code)+" ").requireStatus(http.StatusOK)
}

func TestPasswordReset_CodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	code := server.fetchResetCode(alex.email)
	server.confirmPasswordReset(alex.email, code).requireStatus(http.StatusOK)

	server.confirmPasswordReset(alex.email, code).requireProblem(http.StatusBadRequest, "invalid_reset_code")
}

func TestPasswordReset_CodeExpiresAfter30Minutes(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, elena := server.signUp("Alex Rivera"), server.signUp("Elena Soto")
	alexCode, elenaCode := server.fetchResetCode(alex.email), server.fetchResetCode(elena.email)

	server.clock.Advance(30*time.Minute - time.Second)
	server.confirmPasswordReset(alex.email, alexCode).requireStatus(http.StatusOK)

	server.clock.Advance(time.Second)
	server.confirmPasswordReset(elena.email, elenaCode).requireProblem(http.StatusBadRequest, "invalid_reset_code")
}

func TestPasswordReset_AllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	for _, testCase := range []struct{ wrongAttemptCount, expectedStatus int }{
		{5, http.StatusBadRequest},
		{4, http.StatusOK},
	} {
		code := server.fetchResetCode(alex.email)
		for range testCase.wrongAttemptCount {
			server.confirmPasswordReset(alex.email, wrongResetCode).requireProblem(http.StatusBadRequest, "invalid_reset_code")
		}
		server.confirmPasswordReset(alex.email, code).requireStatus(testCase.expectedStatus)
	}
}

func TestPasswordReset_NewRequestVoidsPreviousCode(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	firstCode := server.fetchResetCode(alex.email)

	secondCode := server.fetchResetCode(alex.email)

	server.confirmPasswordReset(alex.email, firstCode).requireProblem(http.StatusBadRequest, "invalid_reset_code")
	server.confirmPasswordReset(alex.email, secondCode).requireStatus(http.StatusOK)
}

func TestPasswordReset_RefusesCodeOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, elena := server.signUp("Alex Rivera"), server.signUp("Elena Soto")
	server.fetchResetCode(alex.email)

	response := server.confirmPasswordReset(alex.email, server.fetchResetCode(elena.email))

	response.requireProblem(http.StatusBadRequest, "invalid_reset_code")
}

func TestPasswordReset_AnswersUnknownEmailAlikeAndSendsNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	server.requestPasswordReset("nobody@example.com").requireStatus(http.StatusAccepted)
	server.confirmPasswordReset("nobody@example.com", wrongResetCode).requireProblem(http.StatusBadRequest, "invalid_reset_code")

	server.fetchResetCode(alex.email)
	assert.Len(t, server.smtp.ListMessages(), 1)
}

func TestPasswordReset_LimitsKnownAndUnknownEmailAlike(t *testing.T) {
	t.Parallel()
	server := startServer(t, withVariable("RATE_LIMIT_PASSWORD_RESET_PER_ACCOUNT", "1/1h"))

	for _, email := range []string{server.signUp("Alex Rivera").email, "nobody@example.com"} {
		server.requestPasswordReset(email).requireStatus(http.StatusAccepted)
		server.requestPasswordReset(email).requireProblem(http.StatusTooManyRequests, "rate_limited")
	}
}

func TestPasswordReset_DoesNotLiftSuspension(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	server.setSuspendedAt(alex.id)

	response := server.confirmPasswordReset(alex.email, server.fetchResetCode(alex.email))

	response.requireProblem(http.StatusForbidden, "account_suspended")
}

func TestPasswordReset_LogsNoSecret(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	code := server.fetchResetCode(alex.email)

	session := decodeBody[openapi.AuthSession](server.confirmPasswordReset(alex.email, code), http.StatusOK)
	server.newClient(session.AccessToken).get("/users/me").requireStatus(http.StatusOK)
	server.stop()

	for _, secret := range []string{code, testPassword, newPassword, alex.email, session.AccessToken, session.RefreshToken} {
		assert.NotContains(t, strings.ToLower(server.logs.String()), strings.ToLower(secret))
	}
}
