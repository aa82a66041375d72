package mail

import (
	"context"
	"log/slog"
	"sync"
	"time"
)

const (
	outboxCapacity = 1024
	workerCount    = 4
	sendTimeout    = 30 * time.Second
)

// Outbox sends mail in the background, so that no request waits for the mail server.
// It is in memory and makes one attempt: a message that fails is logged and dropped.
type Outbox struct {
	sender   Sender
	logger   *slog.Logger
	messages chan Message
}

// NewOutbox returns an outbox that delivers while Run is running.
func NewOutbox(sender Sender, logger *slog.Logger) *Outbox {
	return &Outbox{sender: sender, logger: logger, messages: make(chan Message, outboxCapacity)}
}

// Enqueue schedules message without blocking.
func (o *Outbox) Enqueue(message Message) {
	select {
	case o.messages <- message:
	default:
		o.logger.Error("mail dropped: the outbox is full", "capacity", outboxCapacity)
	}
}

// Run delivers messages until ctx is canceled.
func (o *Outbox) Run(ctx context.Context) error {
	var workers sync.WaitGroup
	for range workerCount {
		workers.Go(func() {
			for {
				select {
				case <-ctx.Done():
					return
				case message := <-o.messages:
					o.deliverMessage(ctx, message)
				}
			}
		})
	}
	workers.Wait()
	return nil
}

func (o *Outbox) deliverMessage(ctx context.Context, message Message) {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := o.sender.Send(ctx, message); err != nil {
		o.logger.ErrorContext(ctx, "mail delivery failed", "error", err)
	}
}
