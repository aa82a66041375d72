package main

import (
	"context"
	"log/slog"

	"covestly/internal/mail"
	"covestly/internal/push"
)

// logMailer writes each mail to the log, where a developer or an end-to-end test reads it.
type logMailer struct {
	logger *slog.Logger
}

func (m logMailer) Send(ctx context.Context, message mail.Message) error {
	m.logger.InfoContext(ctx, "mail",
		"to", message.To, "replyTo", message.ReplyTo, "subject", message.Subject, "body", message.Body)
	return nil
}

// logPushSender writes one log entry for each device of a push.
type logPushSender struct {
	logger *slog.Logger
}

func (s logPushSender) Send(ctx context.Context, devices []push.Device, payload push.Payload) ([]string, error) {
	for _, device := range devices {
		s.logger.InfoContext(ctx, "push", "userId", device.UserID,
			"title", payload.Title, "body", payload.Body, "target", payload.Target, "targetId", payload.TargetID)
	}
	return nil, nil
}
