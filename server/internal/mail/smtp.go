package mail

import (
	"context"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// SMTPConfig locates the mail server.
type SMTPConfig struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// Security is "starttls", "tls" (implicit TLS) or "none" (for a relay on a private network).
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender delivers each message over its own SMTP connection.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender checks config without connecting.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an email address, got %q", config.From)
	}

	options := []gomail.Option{gomail.WithPort(config.Port)}
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", config.Security)
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}

	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := outgoing.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := outgoing.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	if message.ReplyTo != "" {
		if err := outgoing.ReplyTo(message.ReplyTo); err != nil {
			return fmt.Errorf("set reply address: %w", err)
		}
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	// The client observes ctx only while it dials. After that, its own timeout for each command ends the goroutine.
	result := make(chan error, 1)
	go func() { result <- s.client.DialAndSendWithContext(ctx, outgoing) }()
	select {
	case <-ctx.Done():
		return fmt.Errorf("wait for the mail server: %w", ctx.Err())
	case err := <-result:
		return err
	}
}
