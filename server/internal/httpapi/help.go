package httpapi

import (
	"context"

	"covestly/internal/openapi"
	"covestly/internal/support"
)

// ListHelpArticles implements GET /help/articles.
func (s *Server) ListHelpArticles(context.Context, openapi.ListHelpArticlesRequestObject) (openapi.ListHelpArticlesResponseObject, error) {
	return openapi.ListHelpArticles200JSONResponse{Items: mapSlice(s.Support.ListArticles(), toHelpArticle)}, nil
}

// GetLegalLinks implements GET /help/legal-links.
func (s *Server) GetLegalLinks(context.Context, openapi.GetLegalLinksRequestObject) (openapi.GetLegalLinksResponseObject, error) {
	operator := s.Support.GetOperator()
	return openapi.GetLegalLinks200JSONResponse{TermsURL: operator.TermsURL, PrivacyPolicyURL: operator.PrivacyPolicyURL}, nil
}

// CreateSupportTicket implements POST /support/tickets.
func (s *Server) CreateSupportTicket(ctx context.Context, request openapi.CreateSupportTicketRequestObject) (openapi.CreateSupportTicketResponseObject, error) {
	body := request.Body
	ticket, err := s.Support.CreateTicket(ctx, getUserID(ctx), support.Draft{ID: fromOptional(body.ID), Subject: body.Subject, Body: body.Body})
	if err != nil {
		return nil, err
	}
	return openapi.CreateSupportTicket201JSONResponse{
		ID:        ticket.ID,
		Reference: ticket.GetReference(),
		Subject:   ticket.Subject,
		Body:      ticket.Body,
		CreatedAt: ticket.CreatedAt,
	}, nil
}

func toHelpArticle(article support.Article) openapi.HelpArticle {
	return openapi.HelpArticle{
		ID:           article.ID,
		Title:        article.Title,
		Topic:        openapi.HelpTopic(article.Topic),
		BodyMarkdown: article.BodyMarkdown,
		Order:        article.Order,
	}
}
