package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strconv"
	"strings"
)

const (
	// maxBatchSize is gorush's default core.max_notification.
	maxBatchSize     = 100
	maxResponseBytes = 1 << 20

	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2

	// androidChannelID is the notification channel that the app creates.
	androidChannelID = "default"
)

// deadTokenErrors are the lowercase errors of a permanently invalid token. gorush passes on the
// reason of APNs, and the message of FCM without its error code. Errors that a misconfigured
// gateway also causes, such as BadDeviceToken, are absent.
var deadTokenErrors = []string{
	"unregistered",                       // APNs 410
	"expiredtoken",                       // APNs 410
	"notregistered",                      // FCM UNREGISTERED
	"requested entity was not found",     // FCM UNREGISTERED
	"not a valid fcm registration token", // FCM INVALID_ARGUMENT
}

// GorushSender posts notifications to a gorush gateway. The gateway reports dead tokens only when
// it runs with core.sync enabled.
type GorushSender struct {
	endpointURL string
	iosBundleID string
}

// NewGorushSender returns a sender for the gateway at gatewayURL.
func NewGorushSender(gatewayURL, iosBundleID string) *GorushSender {
	return &GorushSender{endpointURL: strings.TrimSuffix(gatewayURL, "/") + "/api/push", iosBundleID: iosBundleID}
}

type gorushNotification struct {
	// ID is the device's index in its batch. The gateway masks tokens in its response.
	ID       string         `json:"notif_id"`
	Tokens   []string       `json:"tokens"`
	Platform int            `json:"platform"`
	Title    string         `json:"title"`
	Message  string         `json:"message"`
	Priority string         `json:"priority"`
	Sound    string         `json:"sound"`
	Data     map[string]any `json:"data"`
	Topic    string         `json:"topic,omitempty"`
	ThreadID string         `json:"thread-id,omitempty"`
	Android  map[string]any `json:"android,omitempty"`
}

type gorushResponse struct {
	// AcceptedCount omits the notifications of a disabled platform, which get no log entry either.
	AcceptedCount int              `json:"counts"`
	Logs          []gorushLogEntry `json:"logs"`
}

type gorushLogEntry struct {
	ID    string `json:"notif_id"`
	Type  string `json:"type"`
	Error string `json:"error"`
}

type tapData struct {
	Target   Target `json:"target"`
	TargetID string `json:"targetId,omitempty"`
}

// Send delivers payload to devices and returns the tokens that are permanently invalid. The
// result is meaningful also with an error, which reports the other failures.
func (s *GorushSender) Send(ctx context.Context, devices []Device, payload Payload) ([]string, error) {
	var deadTokens []string
	var failures []error
	for batch := range slices.Chunk(devices, maxBatchSize) {
		response, err := s.postBatch(ctx, batch, payload)
		if err != nil {
			return deadTokens, fmt.Errorf("post to push gateway: %w", err)
		}
		if response.AcceptedCount < len(batch) {
			failures = append(failures, fmt.Errorf("push gateway accepted %d of %d notifications: ios.enabled or android.enabled is off",
				response.AcceptedCount, len(batch)))
		}
		for _, entry := range response.Logs {
			index, err := strconv.Atoi(entry.ID)
			switch {
			case entry.Type != "failed-push":
			case err != nil || index < 0 || index >= len(batch):
				failures = append(failures, fmt.Errorf("push gateway reported unknown notif_id %q", entry.ID))
			case isDeadTokenError(entry.Error):
				deadTokens = append(deadTokens, batch[index].Token)
			default:
				// An APNs transport error quotes the request URL, which ends with the token.
				reason := strings.ReplaceAll(entry.Error, batch[index].Token, "[token]")
				failures = append(failures, fmt.Errorf("push to %s device failed: %s", batch[index].Platform, reason))
			}
		}
	}
	return deadTokens, errors.Join(failures...)
}

func (s *GorushSender) postBatch(ctx context.Context, devices []Device, payload Payload) (gorushResponse, error) {
	notifications := make([]gorushNotification, len(devices))
	for index, device := range devices {
		notifications[index] = s.buildNotification(index, device, payload)
	}
	body, err := json.Marshal(map[string]any{"notifications": notifications})
	if err != nil {
		return gorushResponse{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.endpointURL, bytes.NewReader(body))
	if err != nil {
		return gorushResponse{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return gorushResponse{}, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return gorushResponse{}, fmt.Errorf("expected status 200, got %d", response.StatusCode)
	}
	var result gorushResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result); err != nil {
		return gorushResponse{}, fmt.Errorf("decode response: %w", err)
	}
	return result, nil
}

func (s *GorushSender) buildNotification(index int, device Device, payload Payload) gorushNotification {
	notification := gorushNotification{
		ID:       strconv.Itoa(index),
		Tokens:   []string{device.Token},
		Title:    payload.Title,
		Message:  payload.Body,
		Priority: "high",
		Sound:    "default",
		// expo-notifications exposes only the "body" key of remote data to the app.
		Data: map[string]any{"body": tapData{Target: payload.Target, TargetID: payload.TargetID}},
	}
	switch device.Platform {
	case PlatformIOS:
		notification.Platform = gorushPlatformIOS
		// On Android, a topic would address every subscriber of an FCM topic instead.
		notification.Topic = s.iosBundleID
		notification.ThreadID = payload.TargetID
	case PlatformAndroid:
		notification.Platform = gorushPlatformAndroid
		notification.Android = map[string]any{"notification": map[string]string{"channel_id": androidChannelID}}
	}
	return notification
}

func isDeadTokenError(message string) bool {
	return slices.ContainsFunc(deadTokenErrors, func(deadTokenError string) bool {
		return strings.Contains(strings.ToLower(message), deadTokenError)
	})
}
