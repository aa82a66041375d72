// Package testredis runs a temporary redis-server from PATH, so tests never touch a developer's queue.
package testredis

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"os/exec"
	"strconv"
	"strings"
	"sync/atomic"
)

const databaseCount = 4096

// Server is a redis-server process on a free loopback port. It persists nothing.
type Server struct {
	address           string
	process           *exec.Cmd
	usedDatabaseCount atomic.Int64
}

// Start returns a server that accepts connections.
func Start() (*Server, error) {
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("find a free port: %w", err)
	}
	server := &Server{address: listener.Addr().String()}
	if err := listener.Close(); err != nil {
		return nil, err
	}
	return server, server.Resume()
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
