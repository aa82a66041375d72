// Package testredis runs a temporary redis-server from PATH, so tests never touch a developer's queue.
package testredis

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"net"
	"os/exec"
	"strconv"
	"strings"
	"sync/atomic"
)

const (
	databaseCount = 4096
	// The ports lie below the ephemeral range, so no other test's socket takes that of a stopped server.
	firstPort            = 10000
	portCount            = 8000
	maxStartAttemptCount = 5
)

// Server is a redis-server process on a free loopback port. It persists nothing.
type Server struct {
	address           string
	process           *exec.Cmd
	usedDatabaseCount atomic.Int64
}

// Start returns a server that accepts connections.
func Start() (*Server, error) {
	var err error
	for range maxStartAttemptCount {
		server := &Server{address: net.JoinHostPort("127.0.0.1", strconv.Itoa(firstPort+rand.IntN(portCount)))}
		if err = server.Resume(); err == nil {
			return server, nil
		}
	}
	return nil, err
}

// Resume starts a stopped server again, empty and at the same address.
func (s *Server) Resume() error {
	host, port, err := net.SplitHostPort(s.address)
	if err != nil {
		return err
	}
	s.process = exec.CommandContext(context.Background(), "redis-server",
		"--bind", host, "--port", port, "--save", "", "--databases", strconv.Itoa(databaseCount))
	output, err := s.process.StdoutPipe()
	if err != nil {
		return err
	}
	if err := s.process.Start(); err != nil {
		return fmt.Errorf("start redis-server, which must be on PATH: %w", err)
	}

	var lastLine string
	for lines := bufio.NewScanner(output); lines.Scan(); {
		lastLine = lines.Text()
		if strings.Contains(lastLine, "Ready to accept connections") {
			go func() { _, _ = io.Copy(io.Discard, output) }()
			return nil
		}
	}
	return errors.Join(fmt.Errorf("redis-server exited during startup: %s", lastLine), s.process.Wait())
}

// AllocateURL returns the URL of a logical database that no other caller has.
func (s *Server) AllocateURL() string {
	return fmt.Sprintf("redis://%s/%d", s.address, s.usedDatabaseCount.Add(1))
}

// Stop kills the process. Stopping a stopped server does nothing.
func (s *Server) Stop() {
	// Kill fails only for a process that has exited, and Wait reports the kill itself.
	_ = s.process.Process.Kill()
	_ = s.process.Wait()
}
