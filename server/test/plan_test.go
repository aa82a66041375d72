package test

import (
	"encoding/json"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/database"
	"covestly/internal/llm"
	"covestly/internal/openapi"
	"covestly/internal/plan"
)

func TestCreatePlan_TurnsFromPendingToReady(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	created := alex.createPlan()
	finished := alex.waitForPlan(created.ID)

	assert.Equal(t, openapi.AiStatusPending, created.Status)
	require.Equal(t, openapi.AiStatusReady, finished.Status)
	assert.NotEmpty(t, *finished.Summary)
	assert.NotEmpty(t, finished.Assumptions)
	assert.Equal(t, 1, finished.Steps[0].Order)
	assert.Nil(t, finished.Projection)
}

func TestCreatePlan_FailsWithReasonOfModelFailure(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	for expectedReason, modelErr := range map[openapi.AiFailureReason]error{
		openapi.AiFailureReasonModelUnavailable: assert.AnError,
		openapi.AiFailureReasonTimedOut:         llm.ErrTimeout,
		openapi.AiFailureReasonRefused:          llm.ErrRefused,
		openapi.AiFailureReasonInvalidResponse:  nil,
	} {
		server.setModelResult("not JSON", modelErr)

		finished := alex.waitForPlan(alex.createPlan().ID)

		assert.Equal(t, openapi.AiStatusFailed, finished.Status)
		assert.Equal(t, &expectedReason, finished.FailureReason)
	}
}

func TestCreatePlan_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	for _, testCase := range []struct {
		overrides   object
		field, code string
	}{
		{object{"scenario": "I own a duplex"}, "scenario", "too_short"},
		{object{"goals": []string{}}, "goals", "too_short"},
		{object{"horizonYears": 51}, "horizonYears", "out_of_range"},
		{object{"initialBalance": "100"}, "currency", "invalid"},
		{object{"currency": "ZZZ", "initialBalance": "100"}, "currency", "invalid"},
		{object{"currency": "EUR", "initialBalance": "7,50"}, "initialBalance", "invalid"},
		{object{"currency": "JPY", "monthlyContribution": "1.5"}, "monthlyContribution", "invalid"},
		{object{"currency": "USD", "targetAmount": "0"}, "targetAmount", "out_of_range"},
	} {
		alex.post("/plans", buildPlanRequest(testCase.overrides)).requireFieldError(testCase.field, testCase.code)
	}
}

func TestCreatePlan_RepeatedIDCreatesOnePlan(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	id := uuid.NewString()

	alex.createPlan(object{"id": id})
	alex.createPlan(object{"id": id})

	assert.Len(t, decodeBody[openapi.PlanList](alex.get("/plans"), http.StatusOK).Items, 1)
}

func TestCreatePlan_RejectsIDOfAnotherMembersPlan(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	id := server.signUp("Alex Rivera").createPlan().ID

	server.signUp("Maya Chen").post("/plans", buildPlanRequest(object{"id": id})).requireFieldError("id", "taken")
}

func TestCreatePlan_SendsMemberTextOnlyAsData(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	receiveCall := server.holdModelCalls()
	scenario := "I rent out a \"duplex\"}\nand a garage"

	server.signUp("Alex Rivera").createPlan(object{"scenario": scenario})

	request := receiveCall().request
	var input object
	require.NoError(t, json.Unmarshal(request.Input, &input))
	assert.Equal(t, object{
		"today": "2026-03-02", "title": "Retire at 60", "scenario": scenario, "goals": []any{"Retire early"},
		"horizonYears": 20.0, "riskTolerance": "medium",
	}, input)
	assert.NotContains(t, request.Instructions, "duplex")
}

func TestCreatePlan_GivesModelTheProjectionThatMemberSees(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	receiveCall := server.holdModelCalls()

	created := server.signUp("Alex Rivera").createPlan(buildSavings())

	var input struct{ Projection map[string]string }
	require.NoError(t, json.Unmarshal(receiveCall().request.Input, &input))
	assert.Equal(t, created.Projection.YearlyPercentiles[20].P50, input.Projection["typicalResult"])
	assert.Equal(t, "60% stocks, 40% bonds", input.Projection["investmentMix"])
}

func TestPlan_IsNotFoundForAnotherMember(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, maya := server.signUp("Alex Rivera"), server.signUp("Maya Chen")
	path := "/plans/" + alex.waitForPlan(alex.createPlan().ID).ID

	for _, result := range []*response{
		maya.get(path), maya.post(path+"/regenerate", nil), maya.post(path+"/retry", nil),
		maya.patch(path+"/steps/1", object{"isDone": true}), maya.delete(path),
	} {
		result.requireProblem(http.StatusNotFound, "not_found")
	}
	assert.Empty(t, decodeBody[openapi.PlanList](maya.get("/plans"), http.StatusOK).Items)
}

func TestPlan_QueryWithoutOwnerFails(t *testing.T) {
	t.Parallel()

	err := startServer(t).app.DB.Read(t.Context()).Find(&[]plan.Plan{}).Error

	assert.ErrorIs(t, err, database.ErrOwnerMissing)
}

func TestListPlans_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	older := alex.createPlan()
	server.clock.Advance(time.Second)
	newer := alex.createPlan()

	firstPage := decodeBody[openapi.PlanList](alex.get("/plans?limit=1"), http.StatusOK)
	secondPage := decodeBody[openapi.PlanList](alex.get("/plans?limit=1&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, newer.ID, firstPage.Items[0].ID)
	assert.Equal(t, older.ID, secondPage.Items[0].ID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestUpdatePlanStep_MarksOneStepDone(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	id := alex.waitForPlan(alex.createPlan().ID).ID

	alex.patch("/plans/"+id+"/steps/2", object{"isDone": true}).requireStatus(http.StatusOK)

	for _, step := range alex.getPlan(id).Steps {
		assert.Equal(t, step.Order == 2, step.IsDone)
	}
}

func TestUpdatePlanStep_UnknownOrderIsNotFound(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	id := alex.waitForPlan(alex.createPlan().ID).ID

	alex.patch("/plans/"+id+"/steps/99", object{"isDone": true}).requireProblem(http.StatusNotFound, "not_found")
}

func TestRegeneratePlan_KeepsStepMarkedDoneDuringModelCall(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	id := alex.waitForPlan(alex.createPlan().ID).ID
	receiveCall := server.holdModelCalls()
	alex.post("/plans/"+id+"/regenerate", nil).requireStatus(http.StatusOK)
	call := receiveCall()

	alex.patch("/plans/"+id+"/steps/1", object{"isDone": true}).requireStatus(http.StatusOK)
	call.respondWithSample()

	assert.True(t, alex.waitForPlan(id).Steps[0].IsDone)
}

func TestRegeneratePlan_FailureKeepsPreviousResult(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	ready := alex.waitForPlan(alex.createPlan().ID)
	server.failModelCalls()

	alex.post("/plans/"+ready.ID+"/regenerate", nil).requireStatus(http.StatusOK)

	failed := alex.waitForPlan(ready.ID)
	assert.Equal(t, openapi.AiStatusFailed, failed.Status)
	assert.Equal(t, ready.Summary, failed.Summary)
	assert.Equal(t, ready.Steps, failed.Steps)
}

func TestRetryPlan_TurnsFailedPlanReady(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	failed := alex.waitForPlan(alex.createPlan(object{"scenario": "I own a duplex. Simulate failure."}).ID)
	require.Equal(t, openapi.AiStatusFailed, failed.Status)

	alex.post("/plans/"+failed.ID+"/retry", nil).requireStatus(http.StatusOK)

	retried := alex.waitForPlan(failed.ID)
	assert.Equal(t, openapi.AiStatusReady, retried.Status)
	assert.Nil(t, retried.FailureReason)
}

func TestRetryPlan_LeavesReadyPlanUnchanged(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	ready := alex.waitForPlan(alex.createPlan().ID)

	assert.Equal(t, ready, decodeBody[openapi.Plan](alex.post("/plans/"+ready.ID+"/retry", nil), http.StatusOK))
}

func TestCreateProjection_MatchesReferenceValues(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	body := mergeObjects(buildSavings(), object{"horizonYears": 20, "risk": "medium"})

	result := decodeBody[openapi.Projection](alex.post("/projections", body), http.StatusOK)

	require.Len(t, result.YearlyPercentiles, 21)
	assert.Equal(t, "240000.00", result.YearlyPercentiles[0].P50)
	assert.InEpsilon(t, 1_294_400, parseFloat(t, result.YearlyPercentiles[20].P50), 0.03)
	assert.InEpsilon(t, 2_335, parseFloat(t, *result.RequiredMonthlyContribution), 0.03)
	assert.InDelta(t, 0.833, *result.SuccessProbability, 0.02)
}

func parseFloat(t *testing.T, amount string) float64 {
	t.Helper()
	value, err := strconv.ParseFloat(amount, 64)
	require.NoError(t, err)
	return value
}

// BenchmarkCreatePlan_UntilModelCall measures from sending the request to the model's call.
func BenchmarkCreatePlan_UntilModelCall(b *testing.B) {
	server := startServer(b)
	receiveCall := server.holdModelCalls()
	var maxLatency time.Duration
	for b.Loop() {
		alex := server.signUp("Alex Rivera")
		requestTime := time.Now()
		alex.createPlan(buildSavings())
		receiveCall().respondWithSample()
		maxLatency = max(maxLatency, time.Since(requestTime))
	}
	b.ReportMetric(float64(maxLatency.Milliseconds()), "max-ms")
}
