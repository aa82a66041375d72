// Package ratelimit limits how often something happens for a key, such as a member or an address.
// The counts live in memory, so a restart resets them.
package ratelimit

import (
	"fmt"
	"maps"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"

	"covestly/internal/apperror"
)

const evictionInterval = time.Minute

// Rule allows a burst of Count events, and regains them evenly over Period.
type Rule struct {
	Count  int
	Period time.Duration
}

// UnmarshalText parses COUNT/PERIOD, such as "60/1m".
func (r *Rule) UnmarshalText(text []byte) error {
	countText, periodText, _ := strings.Cut(string(text), "/")
	count, countErr := strconv.Atoi(countText)
	period, periodErr := time.ParseDuration(periodText)
	if countErr != nil || periodErr != nil || count <= 0 || period <= 0 {
		return fmt.Errorf("rate limit must be a positive COUNT/PERIOD such as 60/1m, got %q", text)
	}
	*r = Rule{Count: count, Period: period}
	return nil
}

// Factory creates limiters that share a clock and a multiplier.
type Factory struct {
	Clock clockwork.Clock
	// Multiplier scales the Count of every rule, for load tests. Zero means 1.
	Multiplier int
}

// New returns a limiter that applies rule to each key separately.
func (f Factory) New(rule Rule) *Limiter {
	rule.Count *= max(f.Multiplier, 1)
	return &Limiter{clock: f.Clock, rule: rule, buckets: map[string]*rate.Limiter{}}
}

// Limiter holds one token bucket a key. It is safe for concurrent use.
type Limiter struct {
	clock clockwork.Clock
	rule  Rule

	mutex          sync.Mutex
	buckets        map[string]*rate.Limiter
	nextEvictionAt time.Time
}

// Allow counts one event for key, or returns apperror.ErrRateLimited with the time to retry.
func (l *Limiter) Allow(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	now := l.clock.Now()
	l.evictFullBuckets(now)
	bucket, ok := l.buckets[key]
	if !ok {
		bucket = rate.NewLimiter(rate.Limit(float64(l.rule.Count)/l.rule.Period.Seconds()), l.rule.Count)
		l.buckets[key] = bucket
	}

	reservation := bucket.ReserveN(now, 1)
	delay := reservation.DelayFrom(now)
	if delay == 0 {
		return nil
	}
	reservation.CancelAt(now)
	return apperror.ErrRateLimited.
		WithMessage("the rate limit of %d per %s is exceeded", l.rule.Count, l.rule.Period).
		WithRetryAt(now.Add(delay))
}

// evictFullBuckets bounds memory by the keys in recent use: a full bucket equals a new one.
func (l *Limiter) evictFullBuckets(now time.Time) {
	if now.Before(l.nextEvictionAt) {
		return
	}
	l.nextEvictionAt = now.Add(evictionInterval)
	maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.rule.Count)
	})
}
