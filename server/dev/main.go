// Command dev runs the server for development, with stand-ins for the outside services, sample data
// and test logins. It needs no variable, only a running Redis.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"covestly/internal/app"
	"covestly/internal/llm"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if err := pingRedis(ctx, settings.RedisURL); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("%w; stop the program that has the port, or set HTTP_ADDRESS", err)
	}

	model, err := newModel()
	if err != nil {
		return err
	}
	application, err := app.New(ctx, settings.Config, newDependencies(settings, model))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()

	if err := seedSampleData(ctx, application); err != nil {
		return fmt.Errorf("%w; delete the directory %s before the next start", err, settings.DataDirectory)
	}
	printTestLogins()
	return application.Serve(ctx, listener)
}

func newDependencies(settings settings, model llm.Model) app.Dependencies {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	return app.Dependencies{
		Clock:               clockwork.NewRealClock(),
		Logger:              logger,
		Mailer:              logMailer{logger: logger},
		Model:               model,
		PushSender:          logPushSender{logger: logger},
		RateLimitMultiplier: settings.RateLimitMultiplier,
		Middleware:          []gin.HandlerFunc{newPreviewCORS()},
	}
}

// newPreviewCORS admits the browser preview, which another port serves. Phones need no CORS.
func newPreviewCORS() gin.HandlerFunc {
	options := cors.DefaultConfig()
	options.AllowAllOrigins = true
	options.AddAllowHeaders("Authorization", "Range")
	options.AddExposeHeaders("Content-Disposition", "Retry-After", "X-Request-Id")
	return cors.New(options)
}
