package main

import (
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"covestly/internal/llm"
	"covestly/test/fakemodel"
)

// sampleOutputDelay is long enough to see the pending state.
const sampleOutputDelay = 2 * time.Second

// newModel returns the real client when LLM_BASE_URL is set, and otherwise the stand-in.
func newModel() (llm.Model, error) {
	if os.Getenv("LLM_BASE_URL") == "" {
		return &fakemodel.Model{Delay: sampleOutputDelay}, nil
	}
	clientConfig, err := env.ParseAs[llm.ClientConfig]()
	if err != nil {
		return nil, err
	}
	return llm.NewClient(clientConfig), nil
}
