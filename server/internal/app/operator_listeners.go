package app

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net"

	"covestly/internal/admin"
	"covestly/internal/httpapi"
)

// addOperatorServers opens the admin and metrics addresses, and registers the workers that serve them.
func (a *App) addOperatorServers(ctx context.Context) error {
	adminListener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.config.AdminAddress)
	if err != nil {
		return fmt.Errorf("ADMIN_ADDRESS: %w", err)
	}
	metricsListener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.config.MetricsAddress)
	if err != nil {
		return errors.Join(fmt.Errorf("METRICS_ADDRESS: %w", err), adminListener.Close())
	}
	endpoint := admin.Endpoint{Address: adminListener.Addr().String(), Token: rand.Text()}
	removeEndpoint, err := endpoint.Publish(a.config.DataDirectory)
	if err != nil {
		return errors.Join(err, adminListener.Close(), metricsListener.Close())
	}

	adminHandler := httpapi.NewAdminHandler(a.Services, a.logger.With("listener", "admin"), endpoint.Token)
	a.addWorker("admin API", func(ctx context.Context) error {
		return errors.Join(a.serveUntilCanceled(ctx, adminListener, adminHandler), removeEndpoint())
	})
	a.addWorker("metrics", func(ctx context.Context) error {
		return a.serveUntilCanceled(ctx, metricsListener, a.newMetricsHandler())
	})
	a.logger.InfoContext(ctx, "operator addresses opened",
		"adminAddress", endpoint.Address, "metricsAddress", metricsListener.Addr().String())
	return nil
}
