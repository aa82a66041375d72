package queue

import (
	"context"
	"errors"
	"time"

	"github.com/redis/go-redis/v9"
)

func init() {
	// The client writes plain text to standard error. asynq logs the same failures.
	redis.SetLogger(silentLogger{})
}

type silentLogger struct{}

func (silentLogger) Printf(context.Context, string, ...any) {}

// errorDelayHook delays the result of a failed command by pollInterval. asynq polls again at once
// after an error, which would occupy a processor while Redis refuses the password or is out of memory.
type errorDelayHook struct{}

func (errorDelayHook) DialHook(next redis.DialHook) redis.DialHook { return next }

func (errorDelayHook) ProcessPipelineHook(next redis.ProcessPipelineHook) redis.ProcessPipelineHook {
	return next
}

func (errorDelayHook) ProcessHook(next redis.ProcessHook) redis.ProcessHook {
	return func(ctx context.Context, command redis.Cmder) error {
		err := next(ctx, command)
		// Only scripts are delayed: asynq polls with one, and a new connection probes for optional commands.
		if command.Name() == "evalsha" && err != nil && !errors.Is(err, redis.Nil) && !redis.HasErrorPrefix(err, "NOSCRIPT") {
			time.Sleep(pollInterval)
		}
		return err
	}
}
