package test

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"filippo.io/age"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/app"
	"covestly/internal/config"
	"covestly/internal/mail"
	"covestly/test/fakemodel"
	"covestly/test/testsmtp"
)

var startTime = time.Date(2026, time.March, 2, 9, 0, 0, 0, time.UTC)

// testServer is the application on a loopback port, with its own data and a fake clock.
type testServer struct {
	t      testing.TB
	app    *app.App
	url    string
	clock  *clockwork.FakeClock
	logs   *logBuffer
	smtp   *testsmtp.Server
	model  *fakemodel.Model
	pushes *pushRecorder

	environment map[string]string
	httpClient  *http.Client
	stop        func()
}

type serverOption func(*testServer)

// withVariable sets an environment variable of the server.
func withVariable(name, value string) serverOption {
	return func(s *testServer) { s.environment[name] = value }
}

func startServer(t testing.TB, options ...serverOption) *testServer {
	t.Helper()
	server := newTestServer(t)
	for _, option := range options {
		option(server)
	}
	server.start()
	t.Cleanup(func() {
		server.stop()
		if t.Failed() {
			t.Log("server log:\n" + server.logs.String())
		}
	})
	return server
}

// newTestServer returns the settings and stand-ins of a server that has not started.
func newTestServer(t testing.TB) *testServer {
	t.Helper()
	fileIdentity, err := age.GenerateX25519Identity()
	require.NoError(t, err)
	return &testServer{
		t:          t,
		clock:      clockwork.NewFakeClockAt(startTime),
		logs:       &logBuffer{},
		smtp:       testsmtp.Start(t),
		model:      &fakemodel.Model{},
		pushes:     &pushRecorder{},
		httpClient: &http.Client{Transport: &http.Transport{ExpectContinueTimeout: conditionTimeout}},
		environment: map[string]string{
			"DATA_DIRECTORY":      t.TempDir(),
			"REDIS_URL":           sharedRedis.AllocateURL(),
			"SECRET_KEY":          "a-secret-key-that-only-tests-use",
			"FILE_ENCRYPTION_KEY": fileIdentity.String(),
			"METRICS_ADDRESS":     "127.0.0.1:0",
			"PASSWORD_HASH_COST":  "4",
			"SUPPORT_EMAIL":       "support@example.com",
			"TERMS_URL":           "https://example.com/terms",
			"PRIVACY_POLICY_URL":  "https://example.com/privacy",
			// The fake clock stands still, so a limit regains nothing during a test.
			"RATE_LIMIT_AUTH_PER_ADDRESS":    "1000000/1m",
			"RATE_LIMIT_REQUESTS_PER_MEMBER": "1000000/1m",
		},
	}
}

func (s *testServer) newDependencies() app.Dependencies {
	mailer, err := mail.NewSMTPSender(s.smtp.Config)
	require.NoError(s.t, err)
	return app.Dependencies{
		Clock:      s.clock,
		Logger:     slog.New(slog.NewJSONHandler(s.logs, nil)),
		Mailer:     mailer,
		PushSender: s.pushes,
		Model:      s.model,
	}
}

func (s *testServer) start() {
	s.t.Helper()
	cfg, err := config.Load[config.Config](s.environment)
	require.NoError(s.t, err)
	application, err := app.New(s.t.Context(), cfg, s.newDependencies())
	require.NoError(s.t, err)
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- application.Serve(ctx, listener) }()

	s.app, s.url = application, "http://"+listener.Addr().String()
	s.stop = sync.OnceFunc(func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(s.t, <-result)
		assert.NoError(s.t, application.Close())
	})
}

// restart stops the server and starts it again on the same data. Clients follow it to its new port.
func (s *testServer) restart() {
	s.t.Helper()
	s.stop()
	s.start()
}

// logBuffer collects the server's log. It is safe for concurrent use.
type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
