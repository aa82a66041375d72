// Package mail sends plain-text mail.
package mail

import "context"

// Message is a plain-text mail to one recipient.
type Message struct {
	To string
	// ReplyTo is optional.
	ReplyTo string
	Subject string
	Body    string
}

// Sender delivers mail.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
