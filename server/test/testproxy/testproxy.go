// Package testproxy runs a loopback TCP proxy that can make the server behind it appear to hang.
package testproxy

import (
	"io"
	"net"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards each connection to one target.
type Proxy struct {
	// Address is the host and port that clients connect to.
	Address string

	isHanging      atomic.Bool
	hasDroppedData atomic.Bool
}

// Start returns a proxy that stops accepting connections when the test ends.
func Start(t testing.TB, targetAddress string) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })

	proxy := &Proxy{Address: listener.Addr().String()}
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.forwardConnection(client, targetAddress)
		}
	}()
	return proxy
}

// SetHanging makes the proxy drop, or forward again, the data of both directions. Connections stay open.
func (p *Proxy) SetHanging(isHanging bool) {
	p.isHanging.Store(isHanging)
}

// HasDroppedData reports whether a connection has met the hang.
func (p *Proxy) HasDroppedData() bool {
	return p.hasDroppedData.Load()
}

func (p *Proxy) forwardConnection(client net.Conn, targetAddress string) {
	defer client.Close()
	target, err := net.Dial("tcp", targetAddress)
	if err != nil {
		return
	}
	go p.copyData(target, client)
	p.copyData(client, target)
}

func (p *Proxy) copyData(destination, source net.Conn) {
	defer destination.Close()
	// An error means that one side closed, which the deferred call passes on.
	_, _ = io.Copy(droppingWriter{proxy: p, destination: destination}, source)
}

type droppingWriter struct {
	proxy       *Proxy
	destination io.Writer
}

func (w droppingWriter) Write(data []byte) (int, error) {
	if w.proxy.isHanging.Load() {
		w.proxy.hasDroppedData.Store(true)
		return len(data), nil
	}
	return w.destination.Write(data)
}
