// Package fakemodel is a stand-in for the language model, for tests and the dev entry.
package fakemodel

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"sync"
	"time"

	"covestly/internal/llm"
)

// A request whose text contains one of these phrases, in any letter case, gets that outcome.
const (
	// FailurePhrase fails every other attempt, starting with the first, so that Retry succeeds.
	FailurePhrase = "simulate failure"
	// UnidentifiedPhrase makes a valuation answer that it cannot identify the asset.
	UnidentifiedPhrase = "simulate unidentified"
)

// Responder replaces the sample output.
type Responder func(ctx context.Context, request llm.Request) (string, error)

// Model implements llm.Model with sample output. Its zero value answers at once.
type Model struct {
	// Delay precedes each answer, so that the pending state can be seen.
	Delay time.Duration

	mutex        sync.Mutex
	responder    Responder
	failedInputs map[string]bool
}

// SetResponder handles later requests with responder; nil restores the sample output.
func (m *Model) SetResponder(responder Responder) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.responder = responder
}

// GenerateJSON implements llm.Model.
func (m *Model) GenerateJSON(ctx context.Context, request llm.Request) (string, error) {
	select {
	case <-ctx.Done():
		return "", ctx.Err()
	case <-time.After(m.Delay):
	}
	if responder := m.getResponder(); responder != nil {
		return responder(ctx, request)
	}
	if containsPhrase(request, FailurePhrase) && m.toggleFailure(string(request.Input)) {
		return "", errors.New("simulated model failure")
	}
	return BuildSampleOutput(request)
}

// BuildSampleOutput returns a valid answer to request.
func BuildSampleOutput(request llm.Request) (string, error) {
	switch request.OutputName {
	case "plan":
		return buildSamplePlan(request)
	case "valuation":
		return buildSampleValuation(request)
	default:
		return "", fmt.Errorf("no sample output for OutputName %q", request.OutputName)
	}
}

func (m *Model) getResponder() Responder {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.responder
}

// toggleFailure reports whether this attempt for input fails.
func (m *Model) toggleFailure(input string) bool {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.failedInputs == nil {
		m.failedInputs = map[string]bool{}
	}
	m.failedInputs[input] = !m.failedInputs[input]
	return m.failedInputs[input]
}

func containsPhrase(request llm.Request, phrase string) bool {
	return strings.Contains(strings.ToLower(string(request.Input)), phrase)
}
