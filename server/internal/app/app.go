// Package app wires the server together and runs it. Both entry points and the API tests use it.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"covestly/internal/config"
	"covestly/internal/database"
	"covestly/internal/httpapi"
	"covestly/internal/llm"
	"covestly/internal/mail"
	"covestly/internal/notification"
	"covestly/internal/ratelimit"
)

// Dependencies are the parts that differ between production, development and tests.
type Dependencies struct {
	Clock  clockwork.Clock
	Logger *slog.Logger
	Mailer mail.Sender
	Model  llm.Model
	// PushSender is nil when push is off.
	PushSender notification.PushSender
	// RateLimitMultiplier scales every rate limit. Zero means 1.
	RateLimitMultiplier int
	// Middleware runs on every HTTP request.
	Middleware []gin.HandlerFunc
}

// App is a wired server.
type App struct {
	DB       *database.DB
	Services httpapi.Services

	config  config.Config
	metrics metrics
	clock   clockwork.Clock
	logger  *slog.Logger
	handler http.Handler
	workers []worker
	// unlock releases the data directory.
	unlock func() error
}

// New opens and migrates the database and builds every service. Nothing runs until Serve.
// The caller must Close the App.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	if err := cfg.Validate(); err != nil {
		return nil, err
	}
	unlock, err := lockDataDirectory(cfg.DataDirectory)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, cfg.DataDirectory, dependencies.Clock)
	if err != nil {
		return nil, errors.Join(err, unlock())
	}
	a := &App{DB: db, config: cfg, metrics: newMetrics(), clock: dependencies.Clock, logger: dependencies.Logger, unlock: unlock}

	limiters := ratelimit.Factory{Clock: a.clock, Multiplier: dependencies.RateLimitMultiplier}
	if err := a.buildServices(cfg, dependencies, limiters); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	// The log fills in real time, and a fake clock would replay millions of these ticks for a skipped month.
	a.addPeriodicJobOnClock(clockwork.NewRealClock(), "checkpoint", database.CheckpointInterval, db.Checkpoint)
	a.addPeriodicJob("log truncation", database.LogTruncationInterval, db.TruncateLog)
	a.registerGauges()
	a.handler, err = httpapi.NewHandler(cfg, httpapi.Dependencies{
		Services:   a.Services,
		DB:         db,
		Logger:     a.logger,
		Limiters:   limiters,
		Metrics:    a.metrics.registry,
		Middleware: dependencies.Middleware,
	})
	if err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

// Close releases the database and the data directory. Call it after Serve has returned.
func (a *App) Close() error {
	return errors.Join(a.DB.Close(), a.unlock())
}
