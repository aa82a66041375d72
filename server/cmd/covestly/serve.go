package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"

	"covestly/internal/app"
	"covestly/internal/config"
)

func serveAPI(ctx context.Context, _ *cli.Command) (err error) {
	settings, err := config.Load[settings](env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies, err := newDependencies(settings)
	if err != nil {
		return err
	}
	application, err := app.New(ctx, settings.Config, dependencies)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	return application.Serve(ctx, listener)
}
