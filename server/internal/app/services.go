package app

import (
	"context"
	"time"

	"covestly/internal/auth"
	"covestly/internal/config"
	"covestly/internal/mail"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
	"covestly/internal/user"
)

// buildServices constructs the features, lowest first, and registers their background work.
func (a *App) buildServices(cfg config.Config, dependencies Dependencies, limiters ratelimit.Factory) error {
	hub := realtime.NewHub(a.clock, a.logger)
	a.addWorker("sockets", func(ctx context.Context) error {
		defer hub.Close()
		hub.RunHeartbeat(ctx)
		return nil
	})

	outbox := mail.NewOutbox(dependencies.Mailer, a.logger)
	a.addWorker("mail", outbox.Run)

	a.Services.Users = user.NewService(a.DB)
	a.Services.Auth = auth.NewService(cfg, auth.Dependencies{
		DB:           a.DB,
		Clock:        a.clock,
		Limiters:     limiters,
		Outbox:       outbox,
		OnSessionEnd: hub.CloseSessionSockets,
	})
	a.addPeriodicJob("session expiry", time.Hour, a.Services.Auth.DeleteExpired)

	return nil
}
