package test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/internal/mail"
	"covestly/internal/openapi"
	"covestly/test/testproxy"
)

// hangService makes a service hang, and returns once the server waits for it.
func (p *serverProcess) hangService(proxy *testproxy.Proxy, callService func()) {
	p.t.Helper()
	proxy.SetHanging(true)
	for range hangingCallCount {
		callService()
	}
	waitUntil(p.t, proxy.HasDroppedData)
}

func (p *serverProcess) hangEveryService() {
	p.t.Helper()
	chat := p.createDirectChat()
	chat.marcus.registerDevice()
	p.hangService(p.modelProxy, func() { chat.alex.createPlan() })
	p.hangService(p.redisProxy, func() { chat.marcus.createPlan() })
	p.hangService(p.gatewayProxy, func() { chat.requireDelivery("Hello") })
	p.hangService(p.mailProxy, func() { p.requestPasswordReset(p.signUp("Priya Nair").email).requireStatus(http.StatusAccepted) })
}

func TestFault_CoreFeaturesWorkWhileEveryServiceHangs(t *testing.T) {
	t.Parallel()
	server := startProcess(t)

	server.hangEveryService()

	server.requireCoreFeatures()
}

func TestFault_ServerStopsWhileEveryServiceHangs(t *testing.T) {
	t.Parallel()
	server := startProcess(t)

	server.hangEveryService()

	server.stop()
}

func TestFault_HangingModelFailsPlanAndRetrySucceeds(t *testing.T) {
	t.Parallel()
	server := startProcess(t, withVariable("LLM_TIMEOUT", "3s"))
	alex := server.signUp("Alex Rivera")
	var id string

	server.hangService(server.modelProxy, func() { id = alex.createPlan().ID })

	require.Equal(t, new(openapi.AiFailureReasonTimedOut), alex.waitForPlan(id).FailureReason)
	server.modelProxy.SetHanging(false)
	alex.post("/plans/"+id+"/retry", nil).requireStatus(http.StatusOK)
	require.Equal(t, openapi.AiStatusReady, alex.waitForPlan(id).Status)
}

func TestFault_MailResumesAfterMailServerHangs(t *testing.T) {
	t.Parallel()
	server := startProcess(t)
	alex := server.signUp("Alex Rivera")
	server.hangService(server.mailProxy, func() { server.requestPasswordReset(server.signUp("Priya Nair").email) })

	server.mailProxy.SetHanging(false)
	server.requestPasswordReset(alex.email)

	waitUntil(t, func() bool {
		return slices.ContainsFunc(server.smtp.ListMessages(), func(message mail.Message) bool { return message.To == alex.email })
	})
}

func TestFault_PushesResumeAfterGatewayHangs(t *testing.T) {
	t.Parallel()
	server := startProcess(t)
	chat := server.createDirectChat()
	chat.marcus.registerDevice()
	server.hangService(server.gatewayProxy, func() { chat.requireDelivery("During the hang") })

	server.gatewayProxy.SetHanging(false)
	chat.requireDelivery("After the hang")

	waitUntil(t, func() bool { return strings.Contains(server.gatewayRequests.String(), "After the hang") })
}
