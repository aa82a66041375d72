// Package support implements the Help Center: its articles, the operator's legal links and support tickets.
package support

import (
	"log/slog"

	"github.com/jonboulle/clockwork"

	"covestly/internal/config"
	"covestly/internal/database"
	"covestly/internal/mail"
	"covestly/internal/ratelimit"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Logger        *slog.Logger
	Mailer        mail.Sender
	TicketLimiter *ratelimit.Limiter
}

// Service serves the articles, and saves and mails tickets.
type Service struct {
	db            *database.DB
	clock         clockwork.Clock
	logger        *slog.Logger
	mailer        mail.Sender
	ticketLimiter *ratelimit.Limiter

	operator config.Operator
	articles []Article
	// ticketCreated wakes RunMailDelivery.
	ticketCreated chan struct{}
}

// NewService returns a Service that mails tickets to operator.SupportEmail while RunMailDelivery is running.
func NewService(operator config.Operator, dependencies Dependencies) (*Service, error) {
	articles, err := loadArticles(articleFiles)
	if err != nil {
		return nil, err
	}
	return &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		logger:        dependencies.Logger,
		mailer:        dependencies.Mailer,
		ticketLimiter: dependencies.TicketLimiter,
		operator:      operator,
		articles:      articles,
		ticketCreated: make(chan struct{}, 1),
	}, nil
}

// ListArticles returns every article in reading order.
func (s *Service) ListArticles() []Article {
	return s.articles
}

// GetOperator returns the operator's contact and legal addresses.
func (s *Service) GetOperator() config.Operator {
	return s.operator
}
