package test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

func TestFault_CoreFeaturesWorkWhenRedisIsAbsentAtStartup(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithoutRedis(t)

	server.requireCoreFeatures()
}

func TestFault_CoreFeaturesWorkWhenRedisGoesDown(t *testing.T) {
	t.Parallel()
	server, redis := startServerWithOwnRedis(t)
	alex := server.signUp("Alex Rivera")
	alex.waitForPlan(alex.createPlan().ID)

	redis.Stop()
	alex.createPlan()

	server.requireCoreFeatures()
}

func TestFault_RunningPlanFinishesWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server, redis := startServerWithOwnRedis(t)
	receiveCall := server.holdModelCalls()
	alex := server.signUp("Alex Rivera")
	id := alex.createPlan().ID
	call := receiveCall()

	redis.Stop()
	call.respondWithSample()

	require.Equal(t, openapi.AiStatusReady, alex.waitForPlan(id).Status)
}

func TestFault_PlanFinishesAfterRedisRestartsEmpty(t *testing.T) {
	t.Parallel()
	server, redis := startServerWithOwnRedis(t)
	alex := server.signUp("Alex Rivera")
	alex.waitForPlan(alex.createPlan().ID)
	redis.Stop()
	id := alex.createPlan().ID

	require.NoError(t, redis.Resume())

	alex.recoverPlanUntilReady(id)
}
