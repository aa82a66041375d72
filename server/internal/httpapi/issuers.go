package httpapi

import (
	"context"

	"covestly/internal/document"
	"covestly/internal/openapi"
)

// ListIssuers implements GET /issuers.
func (s *Server) ListIssuers(ctx context.Context, _ openapi.ListIssuersRequestObject) (openapi.ListIssuersResponseObject, error) {
	issuers, err := s.Documents.ListIssuers(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListIssuers200JSONResponse{Items: mapSlice(issuers, toIssuer)}, nil
}

// CreateIssuer implements POST /issuers.
func (s *Server) CreateIssuer(ctx context.Context, request openapi.CreateIssuerRequestObject) (openapi.CreateIssuerResponseObject, error) {
	details := document.IssuerDetails{Name: request.Body.Name, FirstTaxYear: request.Body.FirstTaxYear}
	assignNullable(&details.LastTaxYear, request.Body.LastTaxYear)
	issuer, err := s.Documents.CreateIssuer(ctx, fromOptional(request.Body.ID), details)
	if err != nil {
		return nil, err
	}
	return openapi.CreateIssuer201JSONResponse(toIssuer(issuer)), nil
}

// UpdateIssuer implements PATCH /issuers/{id}.
func (s *Server) UpdateIssuer(ctx context.Context, request openapi.UpdateIssuerRequestObject) (openapi.UpdateIssuerResponseObject, error) {
	issuer, err := s.Documents.UpdateIssuer(ctx, request.ID, func(details *document.IssuerDetails) {
		assignOptional(&details.Name, request.Body.Name)
		assignOptional(&details.FirstTaxYear, request.Body.FirstTaxYear)
		assignNullable(&details.LastTaxYear, request.Body.LastTaxYear)
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateIssuer200JSONResponse(toIssuer(issuer)), nil
}

// DeleteIssuer implements DELETE /issuers/{id}.
func (s *Server) DeleteIssuer(ctx context.Context, request openapi.DeleteIssuerRequestObject) (openapi.DeleteIssuerResponseObject, error) {
	return openapi.DeleteIssuer204Response{}, s.Documents.DeleteIssuer(ctx, request.ID)
}

func toIssuer(issuer document.Issuer) openapi.Issuer {
	return openapi.Issuer{ID: issuer.ID, Name: issuer.Name, FirstTaxYear: issuer.FirstTaxYear, LastTaxYear: issuer.LastTaxYear}
}
