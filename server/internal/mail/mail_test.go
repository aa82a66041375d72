package mail_test

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/mail"
	"covestly/test/testsmtp"
)

func sendMessage(t *testing.T, config mail.SMTPConfig, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSend_KeepsMemberTextAsText(t *testing.T) {
	server := testsmtp.Start(t)
	message := mail.Message{
		To:      "support@example.com",
		ReplyTo: "alex@example.com",
		Subject: "Zażółć\r\nBcc: sam@example.com",
		Body:    "税\n.\nQUIT\n",
	}

	require.NoError(t, sendMessage(t, server.Config, message))

	assert.Equal(t, []mail.Message{message}, server.ListMessages())
}

func TestSend_RefusesServerWithoutSTARTTLS(t *testing.T) {
	server := testsmtp.Start(t)
	config := server.Config
	config.Security = "starttls"

	err := sendMessage(t, config, mail.Message{To: "alex@example.com"})

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.ListMessages())
}

func TestNewSMTPSender_RefusesUnknownSecurity(t *testing.T) {
	_, err := mail.NewSMTPSender(mail.SMTPConfig{Host: "127.0.0.1", Port: 25, From: "a@example.com", Security: "ssl"})

	assert.ErrorContains(t, err, `SMTP_SECURITY must be starttls, tls or none, got "ssl"`)
}

func TestEnqueue_DropsMessageInsteadOfBlocking(t *testing.T) {
	var log strings.Builder
	stoppedOutbox := mail.NewOutbox(nil, slog.New(slog.NewTextHandler(&log, nil)))

	for range 2000 {
		stoppedOutbox.Enqueue(mail.Message{})
	}

	assert.Contains(t, log.String(), "the outbox is full")
}
