// Package queue carries tasks to workers through asynq and Redis.
//
// Delivery is best effort: a task can be lost or delivered twice. The database is the record of
// pending work, and its users enqueue again whatever has not finished.
package queue

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	queueName         = "covestly"
	workerCount       = 32
	bufferedTaskCount = 1024
	// asynq polls an empty queue, so this interval is the typical delay before a task starts.
	pollInterval = 100 * time.Millisecond
	// shutdownTimeout bounds the wait for a Redis that hangs.
	shutdownTimeout = 3 * time.Second
)

// Handler processes one task. Its context is canceled at shutdown. Its error is logged, not retried.
type Handler func(ctx context.Context, payload []byte) error

// Queue is both the producer and the consumer of one asynq queue.
type Queue struct {
	redisOptions asynq.RedisConnOpt
	logger       *slog.Logger
	handlers     map[string]Handler
	unsentTasks  chan *asynq.Task
}

// New validates redisURL without connecting, so the server starts while Redis is down.
func New(redisURL string, logger *slog.Logger) (*Queue, error) {
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which may hold a password.
		return nil, errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database]")
	}
	return &Queue{
		redisOptions: redisOptions,
		logger:       logger,
		handlers:     map[string]Handler{},
		unsentTasks:  make(chan *asynq.Task, bufferedTaskCount),
	}, nil
}

// RegisterHandler must be called before Run.
func (q *Queue) RegisterHandler(taskType string, handler Handler) {
	q.handlers[taskType] = handler
}

// Enqueue returns at once, so a slow or absent Redis never delays a request.
func (q *Queue) Enqueue(taskType string, payload []byte) {
	select {
	case q.unsentTasks <- asynq.NewTask(taskType, payload):
	default:
		q.logger.Warn("task dropped: the send buffer is full", "taskType", taskType)
	}
}

// Run sends and processes tasks until ctx ends, then waits up to shutdownTimeout for the running
// handlers and for Redis.
func (q *Queue) Run(ctx context.Context) error {
	result := make(chan error, 1)
	go func() { result <- q.runWorkers(ctx) }()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
	}
	select {
	case err := <-result:
		return err
	case <-time.After(shutdownTimeout):
		q.logger.Warn("queue did not stop within its shutdown timeout")
		return nil
	}
}

func (q *Queue) runWorkers(ctx context.Context) error {
	client, ok := q.redisOptions.MakeRedisClient().(redis.UniversalClient)
	if !ok {
		return fmt.Errorf("options of type %T must make a redis.UniversalClient", q.redisOptions)
	}
	defer client.Close()
	client.AddHook(errorDelayHook{})

	server := asynq.NewServerFromRedisClient(client, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{queueName: 1},
		TaskCheckInterval: pollInterval,
		Logger:            asynqLogger{q.logger},
		LogLevel:          asynq.WarnLevel,
	})
	router := asynq.NewServeMux()
	for taskType, handler := range q.handlers {
		// The handler gets Run's context: asynq cancels its own only after a shutdown timeout.
		router.HandleFunc(taskType, func(_ context.Context, task *asynq.Task) error {
			if err := handler(ctx, task.Payload()); err != nil && ctx.Err() == nil {
				q.logger.ErrorContext(ctx, "task failed", "taskType", taskType, "error", err)
			}
			return nil
		})
	}
	if err := server.Start(router); err != nil {
		return fmt.Errorf("start queue workers: %w", err)
	}
	defer server.Shutdown()
	return q.sendTasks(ctx)
}

func (q *Queue) sendTasks(ctx context.Context) error {
	client := asynq.NewClient(q.redisOptions)
	for {
		select {
		case <-ctx.Done():
			return client.Close()
		case task := <-q.unsentTasks:
			if _, err := client.EnqueueContext(ctx, task, asynq.Queue(queueName), asynq.MaxRetry(0)); err != nil {
				q.logger.WarnContext(ctx, "task not enqueued", "taskType", task.Type(), "error", err)
			}
		}
	}
}

// asynqLogger implements asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug("asynq", "detail", fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info("asynq", "detail", fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn("asynq", "detail", fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error("asynq", "detail", fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.Error(args...) }
