package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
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
	a.addPeriodicJobOnClock(a.clock, name, interval, run)
}

func (a *App) addPeriodicJobOnClock(clock clockwork.Clock, name string, interval time.Duration, run func(ctx context.Context) error) {
	failures := a.metrics.jobFailures.WithLabelValues(name)
	a.addWorker(name, func(ctx context.Context) error {
		ticker := clock.NewTicker(interval)
		defer ticker.Stop()
		for {
			if err := run(ctx); err != nil && ctx.Err() == nil {
				failures.Inc()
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
	if err := a.addOperatorServers(ctx); err != nil {
		return errors.Join(err, listener.Close())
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
		defer stopWorkers()
		return a.serveUntilCanceled(groupContext, listener, a.handler)
	})

	a.logger.InfoContext(ctx, "server started", "address", listener.Addr().String())
	<-groupContext.Done()
	a.logger.InfoContext(ctx, "server stopping")
	return group.Wait()
}

// serveUntilCanceled returns once the requests in flight have finished.
func (a *App) serveUntilCanceled(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := a.newHTTPServer(handler)
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
		shutdownError := a.shutDownServer(context.WithoutCancel(ctx), server)
		if err := <-serveResult; !errors.Is(err, http.ErrServerClosed) {
			return errors.Join(err, shutdownError)
		}
		return shutdownError
	}
}

func (a *App) newHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
}

func (a *App) shutDownServer(ctx context.Context, server *http.Server) error {
	ctx, cancel := context.WithTimeout(ctx, shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		a.logger.WarnContext(ctx, "closing requests that outlasted the shutdown timeout", "error", err)
		return server.Close()
	}
	return nil
}
