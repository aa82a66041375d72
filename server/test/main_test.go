// Package test holds the API tests. Each one runs the whole server, over real HTTP, SQLite and Redis.
package test

import (
	"log"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covestly/test/testredis"
)

const (
	conditionTimeout      = 20 * time.Second
	conditionPollInterval = 5 * time.Millisecond
)

// sharedRedis gives each test server a logical database of its own.
var sharedRedis *testredis.Server

// buildDirectory holds the production binary, for the tests that run it.
var buildDirectory string

func TestMain(m *testing.M) {
	var err error
	if buildDirectory, err = os.MkdirTemp("", "covestly-test"); err != nil {
		log.Fatal(err)
	}
	if sharedRedis, err = testredis.Start(); err != nil {
		log.Fatal(err)
	}
	defer sharedRedis.Stop()
	defer os.RemoveAll(buildDirectory)
	m.Run()
}

// waitUntil polls condition, for the effects of background work.
func waitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(conditionTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "condition is still false after %s", conditionTimeout)
		time.Sleep(conditionPollInterval)
	}
}
