package httpapi

import (
	"context"

	"covestly/internal/document"
	"covestly/internal/openapi"
)

// ListDocuments implements GET /documents.
func (s *Server) ListDocuments(ctx context.Context, request openapi.ListDocumentsRequestObject) (openapi.ListDocumentsResponseObject, error) {
	params := request.Params
	filter := document.Filter{
		Query:    fromOptional(params.Query),
		DocType:  document.Type(fromOptional(params.DocType)),
		TaxYear:  params.TaxYear,
		IssuerID: params.IssuerID,
	}
	page, err := s.Documents.List(ctx, filter, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListDocuments200JSONResponse{Items: mapSlice(page.Items, toVaultDocument), NextCursor: toOptional(page.NextCursor)}, nil
}

// CreateDocument implements POST /documents.
func (s *Server) CreateDocument(ctx context.Context, request openapi.CreateDocumentRequestObject) (openapi.CreateDocumentResponseObject, error) {
	body := request.Body
	details := document.Details{
		Name:    body.Name,
		DocType: document.Type(body.DocType),
		Notes:   fromOptional(body.Notes),
		IsFinal: fromOptional(body.IsFinal),
	}
	assignNullable(&details.TaxYear, body.TaxYear)
	assignNullable(&details.IssuerID, body.IssuerID)
	assignNullable(&details.ReplacesDocumentID, body.ReplacesDocumentID)

	created, err := s.Documents.Create(ctx, getUserID(ctx), document.CreateInput{ID: fromOptional(body.ID), FileKey: body.FileKey, Details: details})
	if err != nil {
		return nil, err
	}
	return openapi.CreateDocument201JSONResponse(toVaultDocument(created)), nil
}

// GetDocument implements GET /documents/{id}.
func (s *Server) GetDocument(ctx context.Context, request openapi.GetDocumentRequestObject) (openapi.GetDocumentResponseObject, error) {
	found, err := s.Documents.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetDocument200JSONResponse(toVaultDocument(found)), nil
}

// UpdateDocument implements PATCH /documents/{id}.
func (s *Server) UpdateDocument(ctx context.Context, request openapi.UpdateDocumentRequestObject) (openapi.UpdateDocumentResponseObject, error) {
	body := request.Body
	updated, err := s.Documents.Update(ctx, request.ID, func(details *document.Details) {
		assignOptional(&details.Name, body.Name)
		assignOptional(&details.DocType, (*document.Type)(body.DocType))
		assignOptional(&details.Notes, body.Notes)
		assignOptional(&details.IsFinal, body.IsFinal)
		assignNullable(&details.TaxYear, body.TaxYear)
		assignNullable(&details.IssuerID, body.IssuerID)
		assignNullable(&details.ReplacesDocumentID, body.ReplacesDocumentID)
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateDocument200JSONResponse(toVaultDocument(updated)), nil
}

// DeleteDocument implements DELETE /documents/{id}.
func (s *Server) DeleteDocument(ctx context.Context, request openapi.DeleteDocumentRequestObject) (openapi.DeleteDocumentResponseObject, error) {
	return openapi.DeleteDocument204Response{}, s.Documents.Delete(ctx, request.ID)
}

func toVaultDocument(record document.Document) openapi.VaultDocument {
	response := openapi.VaultDocument{
		ID:                 record.ID,
		OwnerID:            record.OwnerID,
		Name:               record.Name,
		FileName:           record.GetFileName(),
		DocType:            openapi.DocumentType(record.DocType),
		TaxYear:            record.TaxYear,
		Notes:              record.Notes,
		FileKey:            record.FileKey,
		MimeType:           record.MimeType,
		SizeBytes:          record.SizeBytes,
		IsFinal:            record.IsFinal(),
		ReplacesDocumentID: record.ReplacesDocumentID,
		UploadedAt:         record.UploadedAt,
	}
	if record.Issuer != nil {
		response.Issuer = new(toIssuer(*record.Issuer))
	}
	if record.Amendment != nil {
		response.ReplacedByDocumentID = &record.Amendment.ID
	}
	return response
}
