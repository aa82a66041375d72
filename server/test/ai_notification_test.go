package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"covestly/internal/openapi"
	"covestly/internal/push"
)

func TestAINotification_PushForValuationHasNoTitleOrAmount(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.registerDevice()

	id := alex.createValuation(object{"title": "My $12,000 watch"}).ID

	expected := push.Payload{Title: "Your valuation is ready", Body: "Tap to read it.", Target: push.TargetValuation, TargetID: id}
	assert.Equal(t, expected, server.waitForPushes(1)[0].Payload)
}

func TestAINotification_PushReportsFailedPlan(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.failModelCalls()
	alex := server.signUp("Alex Rivera")
	alex.registerDevice()

	id := alex.createPlan().ID

	expected := push.Payload{Title: "We couldn’t finish your plan", Body: "Tap to try again.", Target: push.TargetPlan, TargetID: id}
	assert.Equal(t, expected, server.waitForPushes(1)[0].Payload)
}

func TestAINotification_SocketEventFollowsStoredResult(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	receiveCall := server.holdModelCalls()
	alex := server.signUp("Alex Rivera")
	id := alex.createPlan().ID
	socket := alex.connectSocket()

	receiveCall().respondWithSample()

	event := waitForEvent[openapi.ResourceChangedEvent](socket, "resource.changed")
	assert.Equal(t, openapi.ResourceChangedEvent{Resource: openapi.ChangedResourcePlan, ID: id}, event)
	assert.Equal(t, openapi.AiStatusReady, alex.getPlan(id).Status)
}
