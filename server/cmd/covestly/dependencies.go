package main

import (
	"log/slog"
	"os"

	"github.com/jonboulle/clockwork"

	"covestly/internal/app"
	"covestly/internal/config"
	"covestly/internal/llm"
	"covestly/internal/mail"
	"covestly/internal/push"
)

// settings adds the addresses of the outside services to the shared configuration.
type settings struct {
	config.Config
	SMTP           mail.SMTPConfig
	LLM            llm.ClientConfig
	PushGatewayURL string     `env:"PUSH_GATEWAY_URL"`
	IOSBundleID    string     `env:"IOS_BUNDLE_ID" envDefault:"com.covestly.app"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

func newDependencies(settings settings) (app.Dependencies, error) {
	mailer, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return app.Dependencies{}, err
	}
	dependencies := app.Dependencies{
		Clock:  clockwork.NewRealClock(),
		Logger: slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Mailer: mailer,
		Model:  llm.NewClient(settings.LLM),
	}
	if settings.PushGatewayURL == "" {
		dependencies.Logger.Warn("push notifications are off because PUSH_GATEWAY_URL is not set")
	} else {
		dependencies.PushSender = push.NewGorushSender(settings.PushGatewayURL, settings.IOSBundleID)
	}
	return dependencies, nil
}
