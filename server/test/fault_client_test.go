package test

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gorilla/websocket"
)

// The functions of this file return their errors, for use on other goroutines and against a server
// that may be killed.

// errRefused distinguishes an answer of the server from a broken connection.
var errRefused = errors.New("the server refused the request")

// trySend stores a successful response's JSON in result, which may be nil.
func (c *client) trySend(method, path, contentType string, body io.Reader, result any) error {
	request := c.newRequest(method, path, body)
	request.Header.Set("Content-Type", contentType)
	received, err := c.server.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer received.Body.Close()
	content, err := io.ReadAll(received.Body)
	switch {
	case err != nil:
		return err
	case received.StatusCode >= http.StatusBadRequest:
		return fmt.Errorf("%w: %s %s: %s", errRefused, method, path, content)
	case result == nil:
		return nil
	default:
		return json.Unmarshal(content, result)
	}
}

func (c *client) tryGet(path string, result any) error {
	return c.trySend(http.MethodGet, path, "", nil, result)
}

func (c *client) tryPost(path string, body object) error {
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return err
	}
	return c.trySend(http.MethodPost, path, "application/json", bytes.NewReader(encodedBody), nil)
}

func (c *client) tryUpload(purpose string, content io.Reader) (key string, err error) {
	body := io.MultiReader(strings.NewReader(multipartPrefix), content, strings.NewReader(multipartSuffix))
	var upload struct{ Key string }
	err = c.trySend(http.MethodPost, "/files?purpose="+purpose, multipartContentType, body, &upload)
	return upload.Key, err
}

func (m *member) tryConnectSocket() (*websocket.Conn, error) {
	connection, handshake, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(m.server.url, "http")+"/ws", nil)
	if err != nil {
		return nil, err
	}
	defer handshake.Body.Close()
	m.server.t.Cleanup(func() { _ = connection.Close() }) // A test may already have closed it.
	return connection, exchangeFrames(connection, "auth", object{"accessToken": m.getAccessToken()}, "socket.ready")
}

// exchangeFrames sends a frame and reads until one has expectedType.
func exchangeFrames(connection *websocket.Conn, frameType string, data object, expectedType string) error {
	if err := connection.SetReadDeadline(time.Now().Add(conditionTimeout)); err != nil {
		return err
	}
	if err := connection.WriteJSON(object{"type": frameType, "data": data}); err != nil {
		return err
	}
	for {
		var frame serverFrame
		if err := connection.ReadJSON(&frame); err != nil || frame.Type == expectedType {
			return err
		}
		if frame.Type == "message.rejected" || frame.Type == "socket.error" {
			return fmt.Errorf("%w: %s", errRefused, frame.Data)
		}
	}
}
