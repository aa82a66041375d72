package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"

	gomail "github.com/wneessen/go-mail"
)

// SMTPConfig locates the mail server.
type SMTPConfig struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	// Port defaults to the standard port of Security.
	Port int `env:"SMTP_PORT"`
	// Security is "starttls", "tls" (implicit TLS) or "none" (for a relay on a private network).
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

type transport struct {
	defaultPort int
	dial        gomail.DialContextFunc
	// startTLSPolicy is NoTLS for implicit TLS too, since dial has already done the handshake.
	startTLSPolicy gomail.TLSPolicy
}

var transportBySecurity = map[string]transport{
	"starttls": {defaultPort: 587, dial: new(net.Dialer).DialContext, startTLSPolicy: gomail.TLSMandatory},
	"tls":      {defaultPort: 465, dial: new(tls.Dialer).DialContext, startTLSPolicy: gomail.NoTLS},
	"none":     {defaultPort: 25, dial: new(net.Dialer).DialContext, startTLSPolicy: gomail.NoTLS},
}

// SMTPSender delivers each message over its own SMTP connection.
type SMTPSender struct {
	config    SMTPConfig
	transport transport
}

// NewSMTPSender checks config without connecting.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an email address, got %q", config.From)
	}
	transport, isKnown := transportBySecurity[config.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", config.Security)
	}
	if config.Username != "" && config.Security == "none" {
		return nil, errors.New("SMTP_SECURITY must be starttls or tls when SMTP_USERNAME is set, got none")
	}
	sender := &SMTPSender{config: config, transport: transport}
	if _, err := sender.newClient(transport.dial); err != nil {
		return nil, err
	}
	return sender, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing, err := s.buildMessage(message)
	if err != nil {
		return err
	}
	// go-mail observes ctx only while it dials, and leaves the connection open after a failed
	// handshake or authentication. Closing the connection with ctx covers both.
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	client, err := s.newClient(func(dialContext context.Context, network, address string) (net.Conn, error) {
		connection, err := s.transport.dial(dialContext, network, address)
		if err == nil {
			context.AfterFunc(ctx, func() { _ = connection.Close() }) // It fails only when already closed.
		}
		return connection, err
	})
	if err != nil {
		return err
	}
	// A failure of RSET or QUIT comes after the server accepted the message, and a retry would repeat it.
	if err := client.DialAndSendWithContext(ctx, outgoing); err != nil && !outgoing.IsDelivered() {
		return fmt.Errorf("send mail: %w", cmp.Or(ctx.Err(), err))
	}
	return nil
}

func (s *SMTPSender) newClient(dial gomail.DialContextFunc) (*gomail.Client, error) {
	options := []gomail.Option{
		gomail.WithPort(cmp.Or(s.config.Port, s.transport.defaultPort)),
		gomail.WithTLSPolicy(s.transport.startTLSPolicy),
		gomail.WithDialContextFunc(dial),
	}
	if s.config.Username != "" {
		// go-mail would prefer NTLM and CRAM-MD5, which servers also offer to accounts that cannot use them.
		options = append(options, gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin),
			gomail.WithUsername(s.config.Username), gomail.WithPassword(s.config.Password))
	}
	client, err := gomail.NewClient(s.config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return client, nil
}

func (s *SMTPSender) buildMessage(message Message) (*gomail.Msg, error) {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := outgoing.From(s.config.From); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	if err := outgoing.To(message.To); err != nil {
		return nil, fmt.Errorf("set recipient: %w", err)
	}
	if message.ReplyTo != "" {
		if err := outgoing.ReplyTo(message.ReplyTo); err != nil {
			return nil, fmt.Errorf("set reply address: %w", err)
		}
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	return outgoing, nil
}
