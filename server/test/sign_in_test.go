package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covestly/internal/auth"
	"covestly/internal/database"
	"covestly/internal/user"
)

func (s *testServer) attemptSignIn(email, password string) *response {
	s.t.Helper()
	return s.newVisitor().post("/auth/login", object{"email": email, "password": password})
}

// setSuspendedAt changes only the user's row, and leaves the sessions in place.
func (s *testServer) setSuspendedAt(userID string) {
	s.t.Helper()
	require.NoError(s.t, s.app.DB.Write(s.t.Context(), func(tx *gorm.DB) error {
		return tx.Model(&user.User{ID: userID}).Update("suspended_at", s.clock.Now()).Error
	}))
}

func TestSignIn_IgnoresCaseAndSpacesOfEmail(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	assert.Equal(t, alex.id, server.signIn(" "+strings.ToUpper(alex.email)+"\n").id)
}

func TestSignIn_AnswersWrongPasswordAndUnknownEmailAlike(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	wrongPassword := server.attemptSignIn(alex.email, "another password").requireProblem(http.StatusUnauthorized, "invalid_credentials")
	unknownEmail := server.attemptSignIn("nobody@example.com", testPassword).requireProblem(http.StatusUnauthorized, "invalid_credentials")

	assert.Equal(t, wrongPassword.Detail, unknownEmail.Detail)
}

func TestSignIn_LeavesPasswordUntrimmed(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.newVisitor().post("/auth/signup", newSignUpBody(object{"password": " spaced password "})).requireStatus(http.StatusCreated)

	server.attemptSignIn("alex@example.com", "spaced password").requireStatus(http.StatusUnauthorized)
	server.attemptSignIn("alex@example.com", " spaced password ").requireStatus(http.StatusOK)
}

func TestSignIn_AcceptsPasswordWithDecomposedAccent(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.newVisitor().post("/auth/signup", newSignUpBody(object{"password": "caf\u00e9 au lait"})).requireStatus(http.StatusCreated)

	server.attemptSignIn("alex@example.com", "cafe\u0301 au lait").requireStatus(http.StatusOK)
}

func TestSignIn_RefusesPasswordThatOnlyMatchesItsFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	password := strings.Repeat("a", 72)
	server.newVisitor().post("/auth/signup", newSignUpBody(object{"password": password})).requireStatus(http.StatusCreated)

	server.attemptSignIn("alex@example.com", password+"b").requireFieldError("password", "too_long")
}

func TestSignIn_RecordsDeviceName(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.signOut()

	server.newVisitor().post("/auth/login", object{"email": alex.email, "password": testPassword, "deviceName": "Pixel 9"}).
		requireStatus(http.StatusOK)

	session, err := database.FindOne[auth.Session](server.app.DB.Read(t.Context()))
	require.NoError(t, err)
	assert.Equal(t, "Pixel 9", session.DeviceName)
}

func TestSignIn_LimitsAttemptsByAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t, withVariable("RATE_LIMIT_SIGN_IN_PER_ACCOUNT", "1/1m"))
	alex, elena := server.signUp("Alex Rivera"), server.signUp("Elena Soto")
	server.attemptSignIn(alex.email, "another password").requireStatus(http.StatusUnauthorized)

	problem := server.attemptSignIn(alex.email, testPassword).requireProblem(http.StatusTooManyRequests, "rate_limited")

	assert.WithinDuration(t, startTime.Add(time.Minute), *problem.RetryAt, time.Millisecond)
	server.attemptSignIn(elena.email, testPassword).requireStatus(http.StatusOK)
}

func TestSuspension_RefusesSignIn(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	server.setSuspendedAt(alex.id)

	server.attemptSignIn(alex.email, testPassword).requireProblem(http.StatusForbidden, "account_suspended")
}

func TestSuspension_StaysHiddenWithoutPassword(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	server.setSuspendedAt(alex.id)

	server.attemptSignIn(alex.email, "another password").requireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestSuspension_RefusesExistingTokens(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")

	server.setSuspendedAt(alex.id)

	alex.get("/users/me").requireProblem(http.StatusUnauthorized, "unauthenticated")
	server.refreshSession(alex.getSession().RefreshToken).requireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}
