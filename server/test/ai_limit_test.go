package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"covestly/internal/openapi"
)

const aiDailyLimit = 20

func (m *member) createPlans(count int) {
	m.server.t.Helper()
	for range count {
		m.createPlan()
	}
}

func requireDailyLimit(result *response) openapi.Problem {
	result.t.Helper()
	return result.requireProblem(http.StatusTooManyRequests, "daily_limit_reached")
}

func TestDailyLimit_ThirtyConcurrentRequestsCreateTwenty(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	countByStatus := sendConcurrently(30, func(int) *response { return alex.post("/plans", buildPlanRequest()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 10}, countByStatus)
	assert.Len(t, decodeBody[openapi.PlanList](alex.get("/plans?limit=100"), http.StatusOK).Items, 20)
}

func TestDailyLimit_FreesOneRequestAtRetryAt(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.createPlan()
	server.clock.Advance(time.Hour)
	alex.createPlans(aiDailyLimit - 1)

	retryAt := *requireDailyLimit(alex.post("/plans", buildPlanRequest())).RetryAt
	server.clock.Advance(server.clock.Until(retryAt))

	assert.Equal(t, startTime.Add(24*time.Hour), retryAt)
	alex.createPlan()
	requireDailyLimit(alex.post("/plans", buildPlanRequest()))
}

func TestDailyLimit_DeletingRefundsNothing(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createPlans(aiDailyLimit - 1)

	alex.delete("/plans/" + alex.createPlan().ID).requireStatus(http.StatusNoContent)

	requireDailyLimit(alex.post("/plans", buildPlanRequest()))
}

func TestDailyLimit_CountsRegenerate(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createPlans(aiDailyLimit - 2)
	id := alex.waitForPlan(alex.createPlan().ID).ID

	alex.post("/plans/"+id+"/regenerate", nil).requireStatus(http.StatusOK)

	requireDailyLimit(alex.post("/plans", buildPlanRequest()))
}

func TestDailyLimit_IgnoresRegenerateWhilePending(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.holdModelCalls()
	alex := server.signUp("Alex Rivera")
	alex.createPlans(aiDailyLimit - 1)

	alex.post("/plans/"+alex.createPlan().ID+"/regenerate", nil).requireStatus(http.StatusOK)
}

func TestDailyLimit_ExemptsFirstThreeRetries(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.failModelCalls()
	alex := server.signUp("Alex Rivera")
	alex.createPlans(aiDailyLimit - 1)
	id := alex.waitForPlan(alex.createPlan().ID).ID

	for range 3 {
		alex.post("/plans/"+id+"/retry", nil).requireStatus(http.StatusOK)
		alex.waitForPlan(id)
	}

	requireDailyLimit(alex.post("/plans/"+id+"/retry", nil))
}

func TestDailyLimit_IsPerMember(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signUp("Alex Rivera").createPlans(aiDailyLimit)

	server.signUp("Maya Chen").post("/plans", buildPlanRequest()).requireStatus(http.StatusCreated)
}

func TestDailyLimit_CountsValuationsApartFromPlans(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createPlans(aiDailyLimit)

	for range aiDailyLimit {
		alex.createValuation()
	}

	requireDailyLimit(alex.post("/valuations", buildValuationRequest()))
}
