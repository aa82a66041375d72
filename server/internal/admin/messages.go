package admin

import (
	"time"

	"covestly/internal/moderation"
)

// ActionRequest is the body of POST /actions.
type ActionRequest struct {
	Kind moderation.ActionKind
	moderation.Target
	moderation.Annotation
}

// Ticket is an item of GET /tickets.
type Ticket struct {
	Reference string
	Handle    string
	Email     string
	Subject   string
	Body      string
	CreatedAt time.Time
	MailedAt  *time.Time
}
