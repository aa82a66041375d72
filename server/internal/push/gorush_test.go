package push_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/push"
)

var (
	iosDevice      = push.Device{Token: "apns-token", Platform: push.PlatformIOS}
	androidDevice  = push.Device{Token: "fcm-token", Platform: push.PlatformAndroid}
	messagePayload = push.Payload{Title: "Alex", Body: "hello", Target: push.TargetConversation, TargetID: "c1"}
)

const successResponse = `{"success":"ok","counts":100,"logs":[]}`

// startGateway returns a sender whose gateway gives a fixed response, and the request bodies.
func startGateway(t *testing.T, status int, responseBody string) (*push.GorushSender, chan string) {
	t.Helper()
	requestBodies := make(chan string, 10)
	router := http.NewServeMux()
	router.HandleFunc("POST /api/push", func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		requestBodies <- string(body)
		writer.WriteHeader(status)
		_, err = io.WriteString(writer, responseBody)
		assert.NoError(t, err)
	})
	gateway := httptest.NewServer(router)
	t.Cleanup(gateway.Close)
	return push.NewGorushSender(gateway.URL+"/", "com.example.app"), requestBodies
}

func formatFailure(notificationID, reason string) string {
	return fmt.Sprintf(`{"counts":2,"logs":[{"notif_id":%q,"type":"failed-push","token":"****","error":%q}]}`, notificationID, reason)
}

func TestSend_UsesTheFormatOfEachPlatform(t *testing.T) {
	sender, requestBodies := startGateway(t, http.StatusOK, successResponse)

	_, err := sender.Send(t.Context(), []push.Device{iosDevice, androidDevice}, messagePayload)

	require.NoError(t, err)
	assert.JSONEq(t, `{"notifications":[
		{"notif_id":"0","tokens":["apns-token"],"platform":1,"title":"Alex","message":"hello",
		 "priority":"high","sound":"default","topic":"com.example.app","thread-id":"c1",
		 "data":{"body":{"target":"conversation","targetId":"c1"}}},
		{"notif_id":"1","tokens":["fcm-token"],"platform":2,"title":"Alex","message":"hello",
		 "priority":"high","sound":"default","android":{"notification":{"channel_id":"default"}},
		 "data":{"body":{"target":"conversation","targetId":"c1"}}}
	]}`, <-requestBodies)
}

func TestSend_SplitsRequestsAtTheGatewayLimit(t *testing.T) {
	sender, requestBodies := startGateway(t, http.StatusOK, successResponse)

	_, err := sender.Send(t.Context(), make([]push.Device, 249), messagePayload)

	require.NoError(t, err)
	for _, expectedCount := range []int{100, 100, 49} {
		var request struct{ Notifications []any }
		require.NoError(t, json.Unmarshal([]byte(<-requestBodies), &request))
		assert.Len(t, request.Notifications, expectedCount)
	}
}

func TestSend_ReturnsDeadTokensByNotificationID(t *testing.T) {
	for _, reason := range []string{
		"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found.",
		"The registration token is not a valid FCM registration token",
	} {
		sender, _ := startGateway(t, http.StatusOK, formatFailure("1", reason))

		deadTokens, err := sender.Send(t.Context(), []push.Device{iosDevice, androidDevice}, messagePayload)

		require.NoError(t, err)
		assert.Equal(t, []string{androidDevice.Token}, deadTokens)
	}
}

func TestSend_KeepsTokensThatAMisconfiguredGatewayRefuses(t *testing.T) {
	for _, reason := range []string{"BadDeviceToken", "DeviceTokenNotForTopic", "SenderId mismatch"} {
		sender, _ := startGateway(t, http.StatusOK, formatFailure("0", reason))

		deadTokens, err := sender.Send(t.Context(), []push.Device{iosDevice}, messagePayload)

		require.ErrorContains(t, err, reason)
		assert.Empty(t, deadTokens)
	}
}

func TestSend_ReportsADisabledPlatform(t *testing.T) {
	sender, _ := startGateway(t, http.StatusOK, `{"success":"ok","counts":1,"logs":[]}`)

	_, err := sender.Send(t.Context(), []push.Device{iosDevice, androidDevice}, messagePayload)

	require.ErrorContains(t, err, "accepted 1 of 2 notifications")
}

func TestSend_ReportsATransientFailureWithoutItsToken(t *testing.T) {
	sender, _ := startGateway(t, http.StatusOK, formatFailure("0", "Post /3/device/apns-token: timeout"))

	deadTokens, err := sender.Send(t.Context(), []push.Device{iosDevice}, messagePayload)

	require.EqualError(t, err, "push to ios device failed: Post /3/device/[token]: timeout")
	assert.Empty(t, deadTokens)
}

func TestSend_RejectsAnUnknownNotificationID(t *testing.T) {
	sender, _ := startGateway(t, http.StatusOK, formatFailure("7", "Unregistered"))

	deadTokens, err := sender.Send(t.Context(), []push.Device{iosDevice}, messagePayload)

	require.ErrorContains(t, err, `unknown notif_id "7"`)
	assert.Empty(t, deadTokens)
}

func TestSend_ReportsAnErrorStatus(t *testing.T) {
	sender, _ := startGateway(t, http.StatusBadRequest, `{}`)

	_, err := sender.Send(t.Context(), []push.Device{iosDevice}, messagePayload)

	require.ErrorContains(t, err, "got 400")
}
