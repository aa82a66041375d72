package notification

import (
	"context"
	"errors"
	"sync"
	"time"

	"covestly/internal/push"
)

const (
	queueCapacity = 4096
	workerCount   = 16
	sendTimeout   = 10 * time.Second
	// maxBodyLength, in code points, keeps a payload below the 4 KB limit of APNs and FCM.
	maxBodyLength = 200
)

// Notification is one payload for all devices of its recipients.
type Notification struct {
	RecipientIDs []string
	Category     Category
	Payload      push.Payload
}

// Notify queues a notification and returns at once. Call it after the commit. Recipients who turned
// the category off get nothing. A notification that fails or finds the queue full is dropped.
func (s *Service) Notify(notification Notification) {
	if s.sender == nil || len(notification.RecipientIDs) == 0 {
		return
	}
	select {
	case s.queue <- notification:
	default:
		s.logger.Warn("push queue is full, dropping notification", "category", notification.Category, "capacity", queueCapacity)
	}
}

// Run sends queued notifications until ctx is done.
func (s *Service) Run(ctx context.Context) {
	var workers sync.WaitGroup
	for range workerCount {
		workers.Go(func() { s.processQueue(ctx) })
	}
	workers.Wait()
}

func (s *Service) processQueue(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case notification := <-s.queue:
			if err := s.sendNotification(ctx, notification); err != nil && ctx.Err() == nil {
				s.logger.Warn("send push notification", "category", notification.Category, "error", err)
			}
		}
	}
}

func (s *Service) sendNotification(ctx context.Context, notification Notification) error {
	// A cancellable context costs the SQLite driver one goroutine for each row of this lookup.
	devices, err := s.findDevices(context.WithoutCancel(ctx), notification.RecipientIDs, notification.Category)
	if err != nil || len(devices) == 0 {
		return err
	}
	payload := notification.Payload
	payload.Body = truncateBody(payload.Body)

	sendContext, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	deadTokens, err := s.sender.Send(sendContext, devices, payload)
	return errors.Join(err, s.deleteTokens(ctx, deadTokens))
}

func truncateBody(body string) string {
	codePoints := []rune(body)
	if len(codePoints) <= maxBodyLength {
		return body
	}
	return string(codePoints[:maxBodyLength-1]) + "…"
}
