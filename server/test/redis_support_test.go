package test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/test/testredis"
)

// startRedis returns a Redis that no other test uses, so the test may stop it.
func startRedis(t *testing.T) *testredis.Server {
	t.Helper()
	redis, err := testredis.Start()
	require.NoError(t, err)
	t.Cleanup(redis.Stop)
	return redis
}

func startServerWithOwnRedis(t *testing.T) (*testServer, *testredis.Server) {
	t.Helper()
	redis := startRedis(t)
	return startServer(t, withVariable("REDIS_URL", redis.AllocateURL())), redis
}

// startServerWithoutRedis also returns the stopped Redis that the server is configured for.
func startServerWithoutRedis(t *testing.T) (*testServer, *testredis.Server) {
	t.Helper()
	redis := startRedis(t)
	redis.Stop()
	return startServer(t, withVariable("REDIS_URL", redis.AllocateURL())), redis
}

// recoverPlanUntilReady repeats the periodic recovery job, which the fake clock holds back.
func (m *member) recoverPlanUntilReady(id string) {
	t := m.server.t
	t.Helper()
	waitUntil(t, func() bool {
		require.NoError(t, m.server.app.Services.Plans.RecoverPending(t.Context()))
		return m.getPlan(id).Status == openapi.AiStatusReady
	})
}
