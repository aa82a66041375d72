// The fallback roots replace the system's, so that the sender trusts the test server's certificate.
//go:debug x509usefallbackroots=1

package mail_test

import (
	"cmp"
	"context"
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/mail"
)

const (
	relayUsername = "covestly"
	relayPassword = "pässword 1"
)

var resetMessage = mail.Message{To: "alex@example.com", Subject: "Your code", Body: "ABCD2345\n"}

// getTrustedTLSConfig returns a server configuration whose certificate is valid for 127.0.0.1.
var getTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	roots := x509.NewCertPool()
	roots.AddCert(source.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: source.TLS.Certificates}
})

// relay is a submission server for one connection. It accepts mail only after TLS and AUTH PLAIN.
type relay struct {
	// tlsConfig defaults to a trusted one.
	tlsConfig *tls.Config
	// afterData runs once the server has answered DATA.
	afterData func()

	connection      *smtp.Conn
	isAuthenticated bool
	hasMessage      bool
	recipients      chan string
}

func startRelay(t *testing.T, security string, server *relay) mail.SMTPConfig {
	t.Helper()
	server.recipients = make(chan string, 1)
	listener, config := listenForSMTP(t)
	config.Security, config.Username, config.Password = security, relayUsername, relayPassword
	tlsConfig := cmp.Or(server.tlsConfig, getTrustedTLSConfig())
	if security == "tls" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		server.connection = connection
		return server, nil
	}))
	smtpServer.TLSConfig = tlsConfig
	go func() { _ = smtpServer.Serve(listener) }()
	return config
}

func listenForSMTP(t *testing.T) (net.Listener, mail.SMTPConfig) {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	address, ok := listener.Addr().(*net.TCPAddr)
	require.True(t, ok)
	return listener, mail.SMTPConfig{Host: "127.0.0.1", Port: address.Port, Security: "none", From: "no-reply@example.com"}
}

// AuthMechanisms also offers two that the account cannot use, as servers that hash passwords do.
func (r *relay) AuthMechanisms() []string { return []string{"NTLM", "CRAM-MD5", sasl.Plain} }

func (r *relay) Auth(mechanism string) (sasl.Server, error) {
	if mechanism != sasl.Plain {
		return nil, smtp.ErrAuthFailed
	}
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != relayUsername || password != relayPassword {
			return smtp.ErrAuthFailed
		}
		r.isAuthenticated = true
		return nil
	}), nil
}

func (r *relay) Mail(string, *smtp.MailOptions) error {
	if !r.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (r *relay) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	r.recipients <- recipient
	return nil
}

func (r *relay) Data(data io.Reader) error {
	r.hasMessage = true
	_, err := io.Copy(io.Discard, data)
	return err
}

func (r *relay) Reset() {
	if r.hasMessage && r.afterData != nil {
		r.afterData()
	}
}

func (r *relay) Logout() error { return nil }

func TestSend_AuthenticatesOverTLS(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			server := &relay{}

			require.NoError(t, sendMessage(t, startRelay(t, security, server), resetMessage))

			assert.Equal(t, resetMessage.To, <-server.recipients)
		})
	}
}

func TestSend_RefusesUntrustedCertificate(t *testing.T) {
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	require.NoError(t, err)
	certificate, err := x509.CreateCertificate(rand.Reader, &x509.Certificate{}, &x509.Certificate{}, publicKey, privateKey)
	require.NoError(t, err)
	tlsConfig := &tls.Config{Certificates: []tls.Certificate{{Certificate: [][]byte{certificate}, PrivateKey: privateKey}}}
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			err := sendMessage(t, startRelay(t, security, &relay{tlsConfig: tlsConfig}), resetMessage)

			var verificationError *tls.CertificateVerificationError
			assert.ErrorAs(t, err, &verificationError)
		})
	}
}

func TestSend_ReportsIncorrectPassword(t *testing.T) {
	config := startRelay(t, "starttls", &relay{})
	config.Password = "incorrect"

	assert.ErrorContains(t, sendMessage(t, config, resetMessage), "535")
}

func TestSend_SucceedsWhenServerDisconnectsAfterAcceptingMessage(t *testing.T) {
	server := &relay{}
	server.afterData = func() { _ = server.connection.Conn().Close() }

	assert.NoError(t, sendMessage(t, startRelay(t, "starttls", server), resetMessage))
}

func TestSend_ClosesConnectionToSilentServerWhenContextEnds(t *testing.T) {
	listener, config := listenForSMTP(t)
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	go func() {
		defer cancel()
		connection, err := listener.Accept()
		if assert.NoError(t, err) {
			t.Cleanup(func() { _ = connection.Close() })
			_, _ = io.WriteString(connection, "220 ready\r\n")
			_, _ = connection.Read(make([]byte, 1))
		}
	}()

	assert.ErrorIs(t, sender.Send(ctx, resetMessage), context.Canceled)
}

func TestNewSMTPSender_RefusesCredentialsWithoutTLS(t *testing.T) {
	_, err := mail.NewSMTPSender(mail.SMTPConfig{Host: "127.0.0.1", From: "a@example.com", Security: "none", Username: relayUsername})

	assert.ErrorContains(t, err, "when SMTP_USERNAME is set")
}
