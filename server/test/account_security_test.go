package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/internal/realtime"
)

func (m *member) sendPasswordChange(currentPassword string) *response {
	return m.put("/users/me/password", object{"currentPassword": currentPassword, "newPassword": newPassword})
}

func (m *member) listSessions() []openapi.DeviceSession {
	m.server.t.Helper()
	return decodeBody[openapi.DeviceSessionPage](m.get("/sessions"), http.StatusOK).Items
}

func TestChangePassword_ReplacesPassword(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.sendPasswordChange(testPassword).requireStatus(http.StatusNoContent)

	visitor := alex.server.newVisitor()
	visitor.post("/auth/login", object{"email": alex.email, "password": testPassword}).requireStatus(http.StatusUnauthorized)
	visitor.post("/auth/login", object{"email": alex.email, "password": newPassword}).requireStatus(http.StatusOK)
}

func TestChangePassword_EndsOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	phone := startServer(t).signUp("Alex Rivera")
	tablet := phone.server.signIn(phone.email).joinChat()

	phone.sendPasswordChange(testPassword).requireStatus(http.StatusNoContent)

	tablet.socket.requireClose(realtime.CloseUnauthorized)
	tablet.get("/users/me").requireStatus(http.StatusUnauthorized)
	phone.get("/users/me").requireStatus(http.StatusOK)
}

func TestChangePassword_VoidsResetCode(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	code := alex.server.fetchResetCode(alex.email)

	alex.sendPasswordChange(testPassword).requireStatus(http.StatusNoContent)

	alex.server.confirmPasswordReset(alex.email, code).requireProblem(http.StatusBadRequest, "invalid_reset_code")
}

func TestChangePassword_RefusesIncorrectPasswordOnItsField(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	problem := alex.sendPasswordChange("not the password").requireProblem(http.StatusBadRequest, "incorrect_password")

	assert.Equal(t, "currentPassword", (*problem.FieldErrors)[0].Field)
}

func TestChangePassword_LimitsGuesses(t *testing.T) {
	t.Parallel()
	alex := startServer(t, withVariable("RATE_LIMIT_SIGN_IN_PER_ACCOUNT", "1/10m")).signUp("Alex Rivera")
	alex.sendPasswordChange("not the password").requireStatus(http.StatusBadRequest)

	alex.sendPasswordChange(testPassword).requireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestListSessions_MarksCurrentDeviceAmongOwnSessions(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := server.signUp("Alex Rivera")
	server.signUp("Marcus Bell")
	server.clock.Advance(time.Minute)
	server.newVisitor().post("/auth/login", object{"email": phone.email, "password": testPassword, "deviceName": "iPad"}).requireStatus(http.StatusOK)

	sessions := phone.listSessions()

	require.Len(t, sessions, 2)
	assert.Equal(t, "iPad", sessions[0].DeviceName)
	assert.Equal(t, []bool{false, true}, []bool{sessions[0].IsCurrent, sessions[1].IsCurrent})
}

func TestEndSession_SignsDeviceOutAtOnce(t *testing.T) {
	t.Parallel()
	phone := startServer(t).signUp("Alex Rivera")
	tablet := phone.server.signIn(phone.email).joinChat()

	phone.delete("/sessions/" + phone.listSessions()[0].ID).requireStatus(http.StatusNoContent)

	tablet.socket.requireClose(realtime.CloseUnauthorized)
	tablet.get("/users/me").requireStatus(http.StatusUnauthorized)
	assert.Len(t, phone.listSessions(), 1)
}

func TestEndSession_HidesAnotherMembersSession(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, marcus := server.signUp("Alex Rivera"), server.signUp("Marcus Bell")

	marcus.delete("/sessions/"+alex.listSessions()[0].ID).requireProblem(http.StatusNotFound, "not_found")

	alex.get("/users/me").requireStatus(http.StatusOK)
}
