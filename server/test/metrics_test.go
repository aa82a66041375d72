package test

import (
	"io"
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (s *testServer) scrapeMetrics() string {
	s.t.Helper()
	s.waitUntilServing()
	address := regexp.MustCompile(`"metricsAddress":"([^"]+)"`).FindStringSubmatch(s.logs.String())[1]
	scrape, err := s.httpClient.Get("http://" + address + "/metrics")
	require.NoError(s.t, err)
	defer scrape.Body.Close()
	content, err := io.ReadAll(scrape.Body)
	require.NoError(s.t, err)
	return string(content)
}

func TestMetrics_LabelRequestsByRouteTemplate(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.getMemberProfile(direct.marcus.member)

	metrics := direct.server.scrapeMetrics()

	assert.Contains(t, metrics, `covestly_http_request_duration_seconds_count{route="GET /users/:id",status="200"} 1`)
	assert.NotContains(t, metrics, direct.marcus.id)
}

func TestMetrics_CountSocketsAndWaitingWork(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.server.holdModelCalls()
	direct.server.smtp.SetUnavailable(true)
	direct.alex.createPlan()
	direct.alex.createReport("member", direct.marcus.id)
	direct.alex.post("/support/tickets", object{"subject": "Help", "body": "Please"}).requireStatus(http.StatusCreated)

	metrics := direct.server.scrapeMetrics()

	for _, expectedLine := range []string{
		"covestly_open_sockets 2", "covestly_open_reports 1", "covestly_unmailed_tickets 1",
		"covestly_pending_plans 1", "covestly_pending_valuations 0",
	} {
		assert.Contains(t, metrics, "\n"+expectedLine+"\n")
	}
}

func TestMetrics_AreAbsentFromTheAPIAddress(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	refusal, err := server.httpClient.Get(server.url + "/metrics")

	require.NoError(t, err)
	require.NoError(t, refusal.Body.Close())
	assert.Equal(t, http.StatusNotFound, refusal.StatusCode)
}
