package test

import (
	"fmt"
	"io"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/test/testproxy"
)

const (
	// memoryCapKiB bounds the heap and the thread stacks of every server process.
	memoryCapKiB = 512 << 10
	// processorCount makes the size of the server's pools the same on every machine.
	processorCount    = 2
	reportedLogLength = 8000
)

var serverAddressPattern = regexp.MustCompile(`"msg":"server started","address":"([^"]+)"`)

var buildServerBinary = sync.OnceValues(func() (string, error) {
	path := filepath.Join(buildDirectory, "covestly")
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", path, "../cmd/covestly").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build the server: %w: %s", err, output)
	}
	return path, nil
})

// serverProcess is the production binary, on the real clock and under a memory cap. It reaches
// each outside service through a proxy. The embedded testServer has no app.
type serverProcess struct {
	*testServer
	modelProxy, mailProxy, gatewayProxy, redisProxy *testproxy.Proxy
	// gatewayRequests holds the body of each request that reached the push gateway.
	gatewayRequests *logBuffer

	command *exec.Cmd
	exited  chan struct{}
}

func startProcess(t testing.TB, options ...serverOption) *serverProcess {
	t.Helper()
	p := &serverProcess{testServer: newTestServer(t), gatewayRequests: &logBuffer{}}
	redisURL, err := url.Parse(p.environment["REDIS_URL"])
	require.NoError(t, err)
	p.redisProxy = testproxy.Start(t, redisURL.Host)
	p.modelProxy = startProxiedHandler(t, p.model)
	p.gatewayProxy = startProxiedHandler(t, http.HandlerFunc(p.recordGatewayRequest))
	p.mailProxy = testproxy.Start(t, net.JoinHostPort(p.smtp.Config.Host, strconv.Itoa(p.smtp.Config.Port)))
	mailHost, mailPort, err := net.SplitHostPort(p.mailProxy.Address)
	require.NoError(t, err)

	maps.Copy(p.environment, map[string]string{
		"GOMAXPROCS":       strconv.Itoa(processorCount),
		"HTTP_ADDRESS":     "127.0.0.1:0",
		"METRICS_ADDRESS":  "127.0.0.1:0",
		"REDIS_URL":        "redis://" + p.redisProxy.Address + redisURL.Path,
		"LLM_BASE_URL":     "http://" + p.modelProxy.Address,
		"LLM_MODEL":        "sample",
		"PUSH_GATEWAY_URL": "http://" + p.gatewayProxy.Address,
		"SMTP_HOST":        mailHost,
		"SMTP_PORT":        mailPort,
		"SMTP_SECURITY":    "none",
		"MAIL_FROM":        p.smtp.Config.From,

		"RATE_LIMIT_MESSAGES_PER_MEMBER": "1000000/1m",
	})
	for _, option := range options {
		option(p.testServer)
	}
	p.start()
	return p
}

func startProxiedHandler(t testing.TB, handler http.Handler) *testproxy.Proxy {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return testproxy.Start(t, server.Listener.Addr().String())
}

func (p *serverProcess) recordGatewayRequest(writer http.ResponseWriter, request *http.Request) {
	// Both calls fail only when the server process was killed.
	_, _ = io.Copy(p.gatewayRequests, request.Body)
	_, _ = io.WriteString(writer, `{"logs": []}`)
}

// start runs the binary with an empty log, and waits until it listens.
func (p *serverProcess) start() {
	p.t.Helper()
	binaryPath, err := buildServerBinary()
	require.NoError(p.t, err)
	command := exec.Command("sh", "-c", fmt.Sprintf(`ulimit -d %d; exec "$0" serve`, memoryCapKiB), binaryPath)
	for name, value := range p.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	logs, exited := &logBuffer{}, make(chan struct{})
	command.Stdout, command.Stderr = logs, logs
	require.NoError(p.t, command.Start())
	go func() {
		_ = command.Wait() // stop reads the outcome from ProcessState.
		close(exited)
	}()

	p.command, p.logs, p.exited = command, logs, exited
	p.t.Cleanup(func() {
		p.kill()
		if p.t.Failed() && p.command == command {
			p.t.Logf("server exit: %s, end of its log:\n%s", command.ProcessState, logs.getTail(reportedLogLength))
		}
	})
	waitUntil(p.t, func() bool { return p.hasExited() || serverAddressPattern.MatchString(logs.String()) })
	require.False(p.t, p.hasExited(), "the server exited during startup")
	p.url = "http://" + serverAddressPattern.FindStringSubmatch(logs.String())[1]
}

// kill ends the process with SIGKILL, so it finishes nothing.
func (p *serverProcess) kill() {
	_ = p.command.Process.Kill() // Kill fails only for a process that has exited.
	<-p.exited
}

// stop sends SIGTERM and requires a clean exit.
func (p *serverProcess) stop() {
	p.t.Helper()
	p.httpClient.CloseIdleConnections()
	require.NoError(p.t, p.command.Process.Signal(syscall.SIGTERM))
	waitUntil(p.t, p.hasExited)
	assert.Zero(p.t, p.command.ProcessState.ExitCode())
}

func (p *serverProcess) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}

func (b *logBuffer) getTail(length int) string {
	text := b.String()
	return text[max(0, len(text)-length):]
}
