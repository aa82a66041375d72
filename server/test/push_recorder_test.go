package test

import (
	"context"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"

	"covestly/internal/push"
)

// sentPush is one call of the push sender.
type sentPush struct {
	push.Payload
	tokens []string
}

// pushRecorder is the test server's push sender.
type pushRecorder struct {
	// respond, when set before the first push, decides the outcome of each call.
	respond func(ctx context.Context) (deadTokens []string, err error)

	mutex  sync.Mutex
	pushes []sentPush
}

func (r *pushRecorder) Send(ctx context.Context, devices []push.Device, payload push.Payload) ([]string, error) {
	sent := sentPush{Payload: payload}
	for _, device := range devices {
		sent.tokens = append(sent.tokens, device.Token)
	}
	r.mutex.Lock()
	r.pushes = append(r.pushes, sent)
	r.mutex.Unlock()
	if r.respond == nil {
		return nil, nil
	}
	return r.respond(ctx)
}

func (r *pushRecorder) listPushes() []sentPush {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.pushes)
}

// waitForPushes returns the recorded pushes once there are at least count.
func (s *testServer) waitForPushes(count int) []sentPush {
	s.t.Helper()
	waitUntil(s.t, func() bool { return len(s.pushes.listPushes()) >= count })
	return s.pushes.listPushes()
}

// registerDevice gives the member's session a new push token, and returns it.
func (m *member) registerDevice() string {
	m.server.t.Helper()
	token := uuid.NewString()
	m.put("/device-token", object{"token": token, "platform": "ios"}).requireStatus(http.StatusNoContent)
	return token
}

// collectPushBodies waits for count pushes and stops the server, which completes every push that
// was queued before them. It returns the bodies of all pushes, sorted.
func (s *testServer) collectPushBodies(count int) []string {
	s.t.Helper()
	s.waitForPushes(count)
	s.stop()
	var bodies []string
	for _, sent := range s.pushes.listPushes() {
		bodies = append(bodies, sent.Body)
	}
	slices.Sort(bodies)
	return bodies
}
