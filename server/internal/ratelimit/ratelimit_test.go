package ratelimit

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/apperror"
)

var twoPerMinute = Rule{Count: 2, Period: time.Minute}

func countAllowed(limiter *Limiter, key string) int {
	allowedCount := 0
	for limiter.Allow(key) == nil {
		allowedCount++
	}
	return allowedCount
}

func TestAllow_CountsKeysSeparately(t *testing.T) {
	limiter := Factory{Clock: clockwork.NewFakeClock()}.New(twoPerMinute)

	assert.Equal(t, 2, countAllowed(limiter, "alex"))
	assert.Equal(t, 2, countAllowed(limiter, "elena"))
}

func TestAllow_SucceedsAtRetryTimeDespiteRefusals(t *testing.T) {
	clock := clockwork.NewFakeClock()
	limiter := Factory{Clock: clock}.New(twoPerMinute)
	countAllowed(limiter, "alex")

	err := limiter.Allow("alex")

	require.ErrorIs(t, err, apperror.ErrRateLimited)
	delay := clock.Until(apperror.From(err).RetryAt)
	assert.Equal(t, 30*time.Second, delay)
	clock.Advance(delay)
	assert.Equal(t, 1, countAllowed(limiter, "alex"))
}

func TestAllow_EvictsOnlyIdleKeys(t *testing.T) {
	clock := clockwork.NewFakeClock()
	limiter := Factory{Clock: clock}.New(twoPerMinute)
	countAllowed(limiter, "idle")
	clock.Advance(59 * time.Second)
	countAllowed(limiter, "active")
	clock.Advance(2 * time.Second)

	require.Error(t, limiter.Allow("active"))
	assert.NotContains(t, limiter.buckets, "idle")
}

func TestFactory_MultipliesCount(t *testing.T) {
	limiter := Factory{Clock: clockwork.NewFakeClock(), Multiplier: 10}.New(twoPerMinute)

	assert.Equal(t, 20, countAllowed(limiter, "alex"))
}

func TestRule_RefusesMalformedText(t *testing.T) {
	for _, text := range []string{"", "60", "60/", "0/1m", "60/0s", "many/1m", "60/minute"} {
		assert.ErrorContains(t, new(Rule).UnmarshalText([]byte(text)), "COUNT/PERIOD", text)
	}
}
