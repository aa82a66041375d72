// Package admin connects the operator commands to the running server: the file through which they
// find it, the messages that they exchange, and the client.
package admin

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// EndpointFileName names the file in the data directory that exists while the server runs.
const EndpointFileName = "admin-endpoint.json"

// Endpoint locates the admin API. Whoever can read the data directory can call it; a web page or
// another user of the machine cannot.
type Endpoint struct {
	Address string `json:"address"`
	// Token is new at every start.
	Token string `json:"token"`
}

// Publish writes the endpoint file, readable by its owner only, and returns the function that removes it.
func (e Endpoint) Publish(dataDirectory string) (remove func() error, err error) {
	content, err := json.Marshal(e)
	if err != nil {
		return nil, err
	}
	path := filepath.Join(dataDirectory, EndpointFileName)
	if err := os.WriteFile(path, content, 0o600); err != nil {
		return nil, fmt.Errorf("publish admin endpoint: %w", err)
	}
	return func() error { return os.Remove(path) }, nil
}

// ReadEndpoint returns the endpoint of the server that runs on dataDirectory.
func ReadEndpoint(dataDirectory string) (Endpoint, error) {
	var endpoint Endpoint
	content, err := os.ReadFile(filepath.Join(dataDirectory, EndpointFileName))
	if errors.Is(err, fs.ErrNotExist) {
		return endpoint, fmt.Errorf("no server is running on DATA_DIRECTORY %q; start it with `covestly serve`", dataDirectory)
	}
	if err == nil {
		err = json.Unmarshal(content, &endpoint)
	}
	if err != nil {
		return endpoint, fmt.Errorf("read admin endpoint: %w", err)
	}
	return endpoint, nil
}
