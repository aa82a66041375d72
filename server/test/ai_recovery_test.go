package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/aijob"
	"covestly/internal/openapi"
)

const maxPendingDuration = 5 * time.Minute

func TestAIRecovery_FinishesPlanWhenRedisReturns(t *testing.T) {
	t.Parallel()
	server, redis := startServerWithoutRedis(t)
	alex := server.signUp("Alex Rivera")
	id := alex.createPlan().ID
	waitUntil(t, func() bool { return strings.Contains(server.logs.String(), "task not enqueued") })

	require.NoError(t, redis.Resume())

	alex.recoverPlanUntilReady(id)
}

func TestAIRecovery_FailsRecordsWithinFiveMinutesWithoutRedis(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithoutRedis(t)
	alex := server.signUp("Alex Rivera")
	planID, valuationID := alex.createPlan().ID, alex.createValuation().ID

	server.clock.Advance(maxPendingDuration - aijob.RecoveryInterval)

	assert.Equal(t, openapi.AiFailureReasonTimedOut, *alex.waitForPlan(planID).FailureReason)
	assert.Equal(t, openapi.AiFailureReasonTimedOut, *alex.waitForValuation(valuationID).FailureReason)
}

func TestAIRecovery_ResumesAttemptAfterRestart(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	receiveCall := server.holdModelCalls()
	alex := server.signUp("Alex Rivera")
	id := alex.createPlan().ID
	receiveCall()

	server.restart()
	receiveCall().respondWithSample()

	assert.Equal(t, openapi.AiStatusReady, alex.waitForPlan(id).Status)
}

func TestAIRecovery_DoesNotRepeatRunningAttempt(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	receiveCall := server.holdModelCalls()
	alex := server.signUp("Alex Rivera")
	alex.createPlan()
	receiveCall()

	require.NoError(t, server.app.Services.Plans.RecoverPending(t.Context()))
	alex.createValuation()

	assert.Equal(t, "valuation", receiveCall().request.OutputName)
}

func TestAIRecovery_DiscardsOutputOfSupersededAttempt(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	receiveCall := server.holdModelCalls()
	alex := server.signUp("Alex Rivera")
	id := alex.createPlan().ID
	timedOutCall := receiveCall()
	server.clock.Advance(maxPendingDuration)
	alex.waitForPlan(id)
	alex.post("/plans/"+id+"/retry", nil).requireStatus(http.StatusOK)

	timedOutCall.output <- "not JSON"
	receiveCall().respondWithSample()

	assert.Equal(t, openapi.AiStatusReady, alex.waitForPlan(id).Status)
}

func TestAIRecovery_DiscardsOutputOfDeletedPlan(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	receiveCall := server.holdModelCalls()
	alex := server.signUp("Alex Rivera")
	id := alex.createPlan().ID
	call := receiveCall()

	alex.delete("/plans/" + id).requireStatus(http.StatusNoContent)
	call.respondWithSample()
	server.waitForIdleQueue()

	alex.get("/plans/"+id).requireProblem(http.StatusNotFound, "not_found")
	assert.NotContains(t, server.logs.String(), "task failed")
}
