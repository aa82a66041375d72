package support

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/mail"
)

const (
	mailPollInterval = time.Minute
	mailRetryDelay   = 5 * time.Minute
	mailSendTimeout  = 30 * time.Second
)

// The member's text comes last, so that it cannot pass for one of the lines that the server wrote.
const ticketMailBody = `Ticket: %s
Member: @%s (%s)
Email: %s
Sent: %s

Everything below this line was written by the member.

%s
`

// RunMailDelivery mails each ticket until the mail server accepts it, and returns when ctx is canceled.
// Delivery is at least once: a crash between sending and recording repeats a mail.
func (s *Service) RunMailDelivery(ctx context.Context) error {
	ticker := s.clock.NewTicker(mailPollInterval)
	defer ticker.Stop()
	for {
		if err := s.mailDueTickets(ctx); err != nil && ctx.Err() == nil {
			s.logger.ErrorContext(ctx, "support mail delivery stopped early", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.Chan():
		case <-s.ticketCreated:
		}
	}
}

func (s *Service) wakeMailDelivery() {
	select {
	case s.ticketCreated <- struct{}{}:
	default:
	}
}

func (s *Service) mailDueTickets(ctx context.Context) error {
	for {
		ticket, err := database.FindOne[Ticket](s.db.Read(ctx).InnerJoins("User").
			Where("mailed_at IS NULL AND next_mail_at <= ?", s.clock.Now()).Order("next_mail_at, support_tickets.id"))
		if errors.Is(err, apperror.ErrNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("find due ticket: %w", err)
		}
		if err := s.mailTicket(ctx, ticket); err != nil {
			return fmt.Errorf("record mail attempt of ticket %s: %w", ticket.ID, err)
		}
	}
}

// mailTicket postpones a ticket that fails, so that it holds up no other ticket.
func (s *Service) mailTicket(ctx context.Context, ticket Ticket) error {
	sendContext, cancel := context.WithTimeout(ctx, mailSendTimeout)
	defer cancel()

	outcome := Ticket{MailedAt: new(s.clock.Now())}
	if err := s.mailer.Send(sendContext, s.buildMail(ticket)); err != nil {
		outcome = Ticket{NextMailAt: s.clock.Now().Add(mailRetryDelay)}
		s.logger.ErrorContext(ctx, "support mail failed", "ticketId", ticket.ID, "error", err)
	}
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Model(&Ticket{ID: ticket.ID}).Updates(outcome).Error
	})
}

func (s *Service) buildMail(ticket Ticket) mail.Message {
	return mail.Message{
		To:      s.operator.SupportEmail,
		ReplyTo: ticket.User.Email,
		Subject: fmt.Sprintf("[Covestly %s] %s", ticket.GetReference(), ticket.Subject),
		Body: fmt.Sprintf(ticketMailBody, ticket.ID, ticket.User.Handle, ticket.UserID, ticket.User.Email,
			ticket.CreatedAt.UTC().Format(time.RFC3339), ticket.Body),
	}
}
