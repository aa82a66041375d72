package test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

// object is a JSON object.
type object = map[string]any

// client sends requests, and checks each response against openapi.yaml.
type client struct {
	server *testServer
	// getAccessToken returns the bearer token, or "" for a visitor.
	getAccessToken func() string
}

func (s *testServer) newVisitor() *client {
	return s.newClient("")
}

// newClient returns a client that always presents accessToken.
func (s *testServer) newClient(accessToken string) *client {
	return &client{server: s, getAccessToken: func() string { return accessToken }}
}

func (c *client) get(path string) *response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodGet, path, nil)
}

func (c *client) post(path string, body any) *response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodPost, path, body)
}

func (c *client) put(path string, body any) *response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodPut, path, body)
}

func (c *client) patch(path string, body any) *response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodPatch, path, body)
}

func (c *client) delete(path string) *response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodDelete, path, nil)
}

// sendJSON sends no body when body is nil.
func (c *client) sendJSON(method, path string, body any) *response {
	c.server.t.Helper()
	if body == nil {
		return c.send(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.send(method, path, "application/json", bytes.NewReader(encodedBody))
}

func (c *client) send(method, path, contentType string, body io.Reader) *response {
	c.server.t.Helper()
	request := c.newRequest(method, path, body)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	return c.sendRequest(request)
}

// newRequest and sendRequest are for tests that set their own headers.
func (c *client) newRequest(method, path string, body io.Reader) *http.Request {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.url+path, body)
	require.NoError(t, err)
	if accessToken := c.getAccessToken(); accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	return request
}

func (c *client) sendRequest(request *http.Request) *response {
	t := c.server.t
	t.Helper()
	received, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	body, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	require.NoError(t, received.Body.Close())

	result := &response{t: t, status: received.StatusCode, header: received.Header, body: body}
	requireContractMatch(request, result)
	return result
}

type response struct {
	t      testing.TB
	status int
	header http.Header
	body   []byte
}

func (r *response) requireStatus(expectedStatus int) *response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.status, "response body: %.1000s", r.body)
	return r
}

func (r *response) requireProblem(expectedStatus int, expectedCode string) openapi.Problem {
	r.t.Helper()
	problem := decodeBody[openapi.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, problem.Code, "detail: %s", problem.Detail)
	return problem
}

// requireFieldError requires a validation failure that includes expectedCode for field.
func (r *response) requireFieldError(field, expectedCode string) {
	r.t.Helper()
	problem := r.requireProblem(http.StatusBadRequest, "validation_failed")
	require.NotNil(r.t, problem.FieldErrors, "detail: %s", problem.Detail)
	codeByField := map[string]string{}
	for _, fieldError := range *problem.FieldErrors {
		codeByField[fieldError.Field] = fieldError.Code
	}
	require.Equal(r.t, expectedCode, codeByField[field], "field errors: %v", *problem.FieldErrors)
}

// decodeBody requires expectedStatus and returns the JSON body.
func decodeBody[T any](r *response, expectedStatus int) T {
	r.t.Helper()
	var body T
	require.NoError(r.t, json.Unmarshal(r.requireStatus(expectedStatus).body, &body))
	return body
}

// sendConcurrently runs requestCount requests at once, and counts their responses by status.
func sendConcurrently(requestCount int, sendRequest func(index int) *response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = sendRequest(index).status })
	}
	requests.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
