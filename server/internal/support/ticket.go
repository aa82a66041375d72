package support

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/user"
)

const referenceLength = 8

// Ticket is a member's message to the operator.
type Ticket struct {
	ID        string
	UserID    string
	User      *user.User
	Subject   string
	Body      string
	CreatedAt time.Time
	// NextMailAt is the earliest time of the next delivery attempt, while MailedAt is nil.
	NextMailAt time.Time
	MailedAt   *time.Time
}

// TableName implements schema.Tabler.
func (Ticket) TableName() string { return "support_tickets" }

// GetReference returns the end of the id, which is random, for the member and the operator to quote.
func (t Ticket) GetReference() string {
	return strings.ToUpper(t.ID[len(t.ID)-referenceLength:])
}

// Draft describes a new ticket.
type Draft struct {
	// ID is optional. Repeating a CreateTicket with the same ID returns the first ticket.
	ID      string
	Subject string
	Body    string
}

// CreateTicket saves a ticket, which RunMailDelivery then mails. It returns apperror.ErrRateLimited.
func (s *Service) CreateTicket(ctx context.Context, userID string, draft Draft) (Ticket, error) {
	id := cmp.Or(draft.ID, database.NewID())
	var ticket Ticket
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		err = database.CreateOnce(tx.Model(&Ticket{}).Where("user_id = ?", userID), id, func() error {
			if err := s.ticketLimiter.Allow(userID); err != nil {
				return err
			}
			return tx.Create(&Ticket{ID: id, UserID: userID, Subject: draft.Subject, Body: draft.Body, NextMailAt: s.clock.Now()}).Error
		})
		if err != nil {
			return err
		}
		ticket, err = database.FindOne[Ticket](tx.Where("id = ?", id))
		return err
	})
	if err != nil {
		return Ticket{}, fmt.Errorf("create ticket: %w", err)
	}
	s.wakeMailDelivery()
	return ticket, nil
}

// ListTickets returns every member's tickets with their User, newest first. It is for the operator.
func (s *Service) ListTickets(ctx context.Context, page database.PageRequest) (database.Page[Ticket], error) {
	return database.Paginate(s.db.Read(ctx).Model(&Ticket{}).Preload("User"), page, database.Keyset[Ticket]{
		Columns:    []string{"created_at", "id"},
		Descending: true,
		GetValues:  func(ticket Ticket) []any { return []any{ticket.CreatedAt, ticket.ID} },
	})
}
