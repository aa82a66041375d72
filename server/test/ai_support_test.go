package test

import (
	"context"
	"errors"
	"net/http"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"covestly/internal/llm"
	"covestly/internal/openapi"
	"covestly/test/fakemodel"
)

// modelCall is a request that waits for the test to send its output.
type modelCall struct {
	request llm.Request
	output  chan<- string
}

func (c modelCall) respondWithSample() {
	output, err := fakemodel.BuildSampleOutput(c.request)
	if err != nil {
		panic(err)
	}
	c.output <- output
}

// holdModelCalls suspends every later model call, and returns a function that waits for the next one.
func (s *testServer) holdModelCalls() (receiveCall func() modelCall) {
	calls := make(chan modelCall, 100)
	s.model.SetResponder(func(ctx context.Context, request llm.Request) (string, error) {
		output := make(chan string, 1)
		calls <- modelCall{request: request, output: output}
		select {
		case <-ctx.Done():
			return "", ctx.Err()
		case content := <-output:
			return content, nil
		}
	})
	return func() modelCall {
		s.t.Helper()
		waitUntil(s.t, func() bool { return len(calls) > 0 })
		return <-calls
	}
}

// waitForIdleQueue returns once no worker is running a task.
func (s *testServer) waitForIdleQueue() {
	s.t.Helper()
	redisOptions, err := asynq.ParseRedisURI(s.environment["REDIS_URL"])
	require.NoError(s.t, err)
	inspector := asynq.NewInspector(redisOptions)
	defer inspector.Close()
	queueNames, err := inspector.Queues()
	require.NoError(s.t, err)
	require.Len(s.t, queueNames, 1)

	waitUntil(s.t, func() bool {
		tasks, err := inspector.ListActiveTasks(queueNames[0])
		return err == nil && len(tasks) == 0
	})
}

func (s *testServer) setModelResult(content string, err error) {
	s.model.SetResponder(func(context.Context, llm.Request) (string, error) { return content, err })
}

func (s *testServer) failModelCalls() {
	s.setModelResult("", errors.New("connection refused"))
}

// buildPlanRequest returns a valid request with overrides applied.
func buildPlanRequest(overrides ...object) object {
	return mergeObjects(object{
		"title": "Retire at 60", "scenario": "I own a duplex and rent it out", "goals": []string{"Retire early"},
		"horizonYears": 20, "risk": "medium",
	}, overrides...)
}

func buildSavings() object {
	return object{"currency": "USD", "initialBalance": "240000", "monthlyContribution": "2500", "targetAmount": "900000"}
}

// buildValuationRequest returns a valid request with overrides applied.
func buildValuationRequest(overrides ...object) object {
	return mergeObjects(object{"category": "watch", "currency": "USD", "description": "A steel dive watch"}, overrides...)
}

func (m *member) createPlan(overrides ...object) openapi.Plan {
	m.server.t.Helper()
	return decodeBody[openapi.Plan](m.post("/plans", buildPlanRequest(overrides...)), http.StatusCreated)
}

func (m *member) getPlan(id string) openapi.Plan {
	m.server.t.Helper()
	return decodeBody[openapi.Plan](m.get("/plans/"+id), http.StatusOK)
}

// waitForPlan returns the plan once it is no longer pending.
func (m *member) waitForPlan(id string) openapi.Plan {
	m.server.t.Helper()
	waitUntil(m.server.t, func() bool { return m.getPlan(id).Status != openapi.AiStatusPending })
	return m.getPlan(id)
}

func (m *member) createValuation(overrides ...object) openapi.Valuation {
	m.server.t.Helper()
	return decodeBody[openapi.Valuation](m.post("/valuations", buildValuationRequest(overrides...)), http.StatusCreated)
}

func (m *member) getValuation(id string) openapi.Valuation {
	m.server.t.Helper()
	return decodeBody[openapi.Valuation](m.get("/valuations/"+id), http.StatusOK)
}

// waitForValuation returns the valuation once it is no longer pending.
func (m *member) waitForValuation(id string) openapi.Valuation {
	m.server.t.Helper()
	waitUntil(m.server.t, func() bool { return m.getValuation(id).Status != openapi.AiStatusPending })
	return m.getValuation(id)
}
