// Command covestly is the production server and its operator commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"

	"covestly/cmd/covestly/operator"
	"covestly/internal/config"
)

func main() {
	if err := runCommand(os.Args); err != nil {
		fmt.Fprintln(os.Stderr, "covestly:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	storage, err := config.Load[config.Storage](env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	root := &cli.Command{
		Name:  "covestly",
		Usage: "the Covestly server, configured by environment variables",
		Commands: append([]*cli.Command{
			{Name: "serve", Usage: "apply pending migrations and serve the API", Action: serveAPI},
			newMigrateCommand(storage.DataDirectory),
			newBackupCommand(storage.DataDirectory),
			newRestoreCommand(storage.DataDirectory),
		}, operator.NewCommands(storage.DataDirectory)...),
	}
	return root.Run(ctx, arguments)
}
