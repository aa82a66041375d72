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

// deadTokenErrors are the lowercase APNs reasons and FCM messages for a token that is permanently
// invalid. Errors that a misconfigured gateway also causes, such as BadDeviceToken, are absent.
var deadTokenErrors = []string{
	"unregistered",
	"expiredtoken",
	"notregistered",
	"requested entity was not found",
	"not a valid fcm registration token",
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
		entries, err := s.postBatch(ctx, batch, payload)
		if err != nil {
			return deadTokens, fmt.Errorf("post to push gateway: %w", err)
		}
		for _, entry := range entries {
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

func (s *GorushSender) postBatch(ctx context.Context, devices []Device, payload Payload) ([]gorushLogEntry, error) {
	notifications := make([]gorushNotification, len(devices))
	for index, device := range devices {
		notifications[index] = s.buildNotification(index, device, payload)
	}
	body, err := json.Marshal(map[string]any{"notifications": notifications})
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.endpointURL, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("expected status 200, got %d", response.StatusCode)
	}
	var result struct {
		Logs []gorushLogEntry `json:"logs"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result); err != nil {
		return nil, fmt.Errorf("decode response: %w", err)
	}
	return result.Logs, nil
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
