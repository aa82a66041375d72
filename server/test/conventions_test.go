package test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

func (s *testServer) attemptSignInVia(forwardedFor string) *response {
	s.t.Helper()
	visitor := s.newVisitor()
	request := visitor.newRequest(http.MethodPost, "/auth/login", strings.NewReader("{}"))
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return visitor.sendRequest(request)
}

func TestHealth_AnswersVisitor(t *testing.T) {
	t.Parallel()
	health := decodeBody[openapi.Health](startServer(t).newVisitor().get("/healthz"), http.StatusOK)

	assert.Equal(t, openapi.HealthStatusOk, health.Status)
}

func TestUnknownPath_IsProblem(t *testing.T) {
	t.Parallel()
	startServer(t).newVisitor().get("/unknown").requireProblem(http.StatusNotFound, "not_found")
}

func TestProblem_CarriesRequestIDOfLogEntry(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	response := server.newVisitor().get("/users/me")

	problem := response.requireProblem(http.StatusUnauthorized, "unauthenticated")
	assert.Equal(t, response.header.Get("X-Request-Id"), problem.RequestID)
	waitUntil(t, func() bool { return strings.Contains(server.logs.String(), problem.RequestID) })
}

func TestInternalError_HidesCauseFromClient(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	require.NoError(t, server.app.DB.Close())

	problem := server.newVisitor().get("/healthz").requireProblem(http.StatusInternalServerError, "internal_error")

	assert.NotContains(t, problem.Detail, "database is closed")
	waitUntil(t, func() bool { return strings.Contains(server.logs.String(), "database is closed") })
}

func TestBody_IsRefusedPastSizeLimit(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	response := alex.patch("/users/me", object{"aboutMe": strings.Repeat(" ", 256<<10)})

	response.requireProblem(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestBody_MustBeOneJSONObject(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	for _, body := range []string{"", "{", "null", "[]", "{} {}", strings.Repeat("[", 100_000)} {
		alex.send(http.MethodPatch, "/users/me", "application/json", strings.NewReader(body)).
			requireProblem(http.StatusBadRequest, "validation_failed")
	}
}

func TestBody_MayStartWithByteOrderMark(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	response := alex.send(http.MethodPatch, "/users/me", "application/json", strings.NewReader("\uFEFF{\"aboutMe\": \"Hi\"}\r\n"))

	assert.Equal(t, "Hi", decodeBody[openapi.CurrentUser](response, http.StatusOK).AboutMe)
}

func TestQueryParameter_IsValidated(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.get("/plans?limit=101").requireFieldError("limit", "out_of_range")
	alex.get("/plans?limit=ten").requireFieldError("limit", "invalid")
	alex.get("/plans?cursor=garbage").requireFieldError("cursor", "invalid")
}

func TestQueryParameter_CountsAsAbsentWhenEmpty(t *testing.T) {
	t.Parallel()
	startServer(t).signUp("Alex Rivera").get("/plans?limit=&cursor=").requireStatus(http.StatusOK)
}

func TestPathParameter_IsNotFoundWhenMalformed(t *testing.T) {
	t.Parallel()
	startServer(t).signUp("Alex Rivera").get("/plans/42").requireProblem(http.StatusNotFound, "not_found")
}

func TestAddressLimit_IgnoresHeaderOfUntrustedProxy(t *testing.T) {
	t.Parallel()
	server := startServer(t, withVariable("RATE_LIMIT_AUTH_PER_ADDRESS", "1/1m"))
	server.attemptSignInVia("192.0.2.1").requireStatus(http.StatusBadRequest)

	server.attemptSignInVia("192.0.2.2").requireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestAddressLimit_CountsEachClientOfTrustedProxy(t *testing.T) {
	t.Parallel()
	server := startServer(t, withVariable("RATE_LIMIT_AUTH_PER_ADDRESS", "1/1m"), withVariable("TRUSTED_PROXIES", "127.0.0.1"))
	server.attemptSignInVia("192.0.2.1").requireStatus(http.StatusBadRequest)

	server.attemptSignInVia("192.0.2.2").requireStatus(http.StatusBadRequest)
	server.attemptSignInVia("192.0.2.1").requireStatus(http.StatusTooManyRequests)
}

func TestAddressLimit_CountsIPv6SubnetAsOneClient(t *testing.T) {
	t.Parallel()
	server := startServer(t, withVariable("RATE_LIMIT_AUTH_PER_ADDRESS", "1/1m"), withVariable("TRUSTED_PROXIES", "127.0.0.1"))
	server.attemptSignInVia("2001:db8::1").requireStatus(http.StatusBadRequest)

	server.attemptSignInVia("2001:db8::2").requireStatus(http.StatusTooManyRequests)
}

func TestMemberLimit_AffectsOnlyThatMember(t *testing.T) {
	t.Parallel()
	server := startServer(t, withVariable("RATE_LIMIT_REQUESTS_PER_MEMBER", "1/1m"))
	alex, elena := server.signUp("Alex Rivera"), server.signUp("Elena Soto")
	alex.get("/users/me").requireStatus(http.StatusOK)

	alex.get("/users/me").requireProblem(http.StatusTooManyRequests, "rate_limited")
	elena.get("/users/me").requireStatus(http.StatusOK)
}

func TestShutdown_FinishesRequestInFlight(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	bodyReader, bodyWriter := io.Pipe()
	request := alex.newRequest(http.MethodPatch, "/users/me", bodyReader)
	// The client then reads the body only after the handler has asked for it.
	request.Header.Set("Expect", "100-continue")
	responses := make(chan *response, 1)
	go func() { responses <- alex.sendRequest(request) }()
	_, err := io.WriteString(bodyWriter, `{"aboutMe":`)
	require.NoError(t, err)

	go server.stop()
	waitUntil(t, func() bool { return strings.Contains(server.logs.String(), "server stopping") })
	_, err = io.WriteString(bodyWriter, `"Hi"}`)
	require.NoError(t, err)
	require.NoError(t, bodyWriter.Close())

	assert.Equal(t, "Hi", decodeBody[openapi.CurrentUser](<-responses, http.StatusOK).AboutMe)
}
