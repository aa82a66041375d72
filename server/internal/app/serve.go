package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout bounds reading a request and writing its response. Streaming operations extend it.
	transferTimeout = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
	maxHeaderBytes  = 32 << 10
)

type worker struct {
	name string
	run  func(ctx context.Context) error
}

// addWorker registers background work. run must return when its context is canceled; an error
// before that stops the server.
func (a *App) addWorker(name string, run func(ctx context.Context) error) {
	a.workers = append(a.workers, worker{name: name, run: run})
}

// addPeriodicJob registers a job that runs at startup and then every interval. A failure is logged,
// and the next run is its retry.
func (a *App) addPeriodicJob(name string, interval time.Duration, run func(ctx context.Context) error) {
	a.addWorker(name, func(ctx context.Context) error {
		ticker := a.clock.NewTicker(interval)
		defer ticker.Stop()
		for {
			if err := run(ctx); err != nil && ctx.Err() == nil {
				a.logger.ErrorContext(ctx, "periodic job failed", "job", name, "error", err)
			}
			select {
			case <-ctx.Done():
				return nil
			case <-ticker.Chan():
			}
		}
	})
}

// Serve answers requests on listener and runs the workers until ctx is canceled or one of them
// fails. It then lets the requests in flight finish, and stops the workers last.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()

	group, groupContext := errgroup.WithContext(ctx)
	for _, worker := range a.workers {
		group.Go(func() error {
			if err := worker.run(workerContext); err != nil && !errors.Is(err, context.Canceled) {
				return fmt.Errorf("worker %q: %w", worker.name, err)
			}
			return nil
		})
	}
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-groupContext.Done()
		defer stopWorkers()
		return a.shutDownServer(workerContext, server)
	})

	a.logger.InfoContext(ctx, "server started", "address", listener.Addr().String())
	return group.Wait()
}

func (a *App) shutDownServer(ctx context.Context, server *http.Server) error {
	a.logger.InfoContext(ctx, "server stopping")
	ctx, cancel := context.WithTimeout(ctx, shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		a.logger.WarnContext(ctx, "closing requests that outlasted the shutdown timeout", "error", err)
		return server.Close()
	}
	return nil
}
