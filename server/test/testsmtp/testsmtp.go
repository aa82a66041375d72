// Package testsmtp runs an in-process SMTP server that keeps the mail it receives.
package testsmtp

import (
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"covestly/internal/mail"
)

// Server is an SMTP server on a free loopback port.
type Server struct {
	// Config points a mail.SMTPSender at the server.
	Config mail.SMTPConfig

	isUnavailable atomic.Bool

	mutex    sync.Mutex
	messages []mail.Message
}

// Start returns a server that stops when the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	address, ok := listener.Addr().(*net.TCPAddr)
	require.True(t, ok)

	server := &Server{Config: mail.SMTPConfig{
		Host:     address.IP.String(),
		Port:     address.Port,
		Security: "none",
		From:     "Covestly <no-reply@example.com>",
	}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if server.isUnavailable.Load() {
			return nil, errors.New("service unavailable")
		}
		return &session{server: server}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = errors.Join(smtpServer.Close(), listener.Close()) })
	return server
}

// SetUnavailable makes the server refuse, or accept again, every new session.
func (s *Server) SetUnavailable(isUnavailable bool) {
	s.isUnavailable.Store(isUnavailable)
}

// ListMessages returns the mail received so far, decoded, with one entry an envelope recipient.
func (s *Server) ListMessages() []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

type session struct {
	server     *Server
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               { s.recipients = nil }
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(data io.Reader) error {
	received, err := netmail.ReadMessage(data)
	if err != nil {
		return err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	body, bodyErr := io.ReadAll(quotedprintable.NewReader(received.Body))
	if err := errors.Join(subjectErr, bodyErr); err != nil {
		return err
	}

	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	for _, recipient := range s.recipients {
		s.server.messages = append(s.server.messages, mail.Message{
			To:      recipient,
			ReplyTo: strings.Trim(received.Header.Get("Reply-To"), "<>"),
			Subject: subject,
			Body:    strings.ReplaceAll(string(body), "\r\n", "\n"),
		})
	}
	return nil
}
