// Command covestly is the production server and its operator commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/urfave/cli/v3"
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

	root := &cli.Command{
		Name:  "covestly",
		Usage: "the Covestly server, configured by environment variables",
		Commands: []*cli.Command{
			{Name: "serve", Usage: "apply pending migrations and serve the API", Action: serveAPI},
			{Name: "migrate", Usage: "apply pending migrations and exit", Action: migrateDatabase},
		},
	}
	return root.Run(ctx, arguments)
}
