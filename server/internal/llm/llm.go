// Package llm is the server's interface to a language model, with its Chat Completions client.
package llm

import (
	"context"
	"encoding/json"
	"errors"
)

// The failures that a Model reports. Any other error means that the model could not be reached.
var (
	ErrTimeout         = errors.New("model request timed out")
	ErrRefused         = errors.New("model refused the request")
	ErrInvalidResponse = errors.New("model response is invalid")
)

// Request asks for one JSON object.
type Request struct {
	// Instructions is the system message. It never holds a member's text.
	Instructions string
	// Input is the user message: a JSON object, so that a member's text stays a quoted value.
	Input      json.RawMessage
	JPEGImages [][]byte
	// OutputName identifies OutputSchema, a JSON Schema without references.
	OutputName   string
	OutputSchema json.RawMessage
}

// Model generates text. The caller validates it, because servers do not enforce the whole schema.
type Model interface {
	GenerateJSON(ctx context.Context, request Request) (string, error)
}
