package document

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/search"
)

var newestFirst = database.Keyset[Document]{
	Columns:    []string{"uploaded_at", "id"},
	Descending: true,
	GetValues:  func(document Document) []any { return []any{document.UploadedAt, document.ID} },
}

// Filter narrows a list of documents. A zero field matches every document.
type Filter struct {
	Query    string
	DocType  Type
	TaxYear  *int
	IssuerID *string
}

// List returns one page of the documents that match filter, newest first.
func (s *Service) List(ctx context.Context, filter Filter, page database.PageRequest) (database.Page[Document], error) {
	query := preloadRelations(s.db.Read(ctx)).
		Where(&Document{DocType: filter.DocType, TaxYear: filter.TaxYear, IssuerID: filter.IssuerID}).
		Scopes(search.ParseQuery(filter.Query).MatchColumn("search_text"))
	return database.Paginate(query, page, newestFirst)
}

// Get returns a document, or apperror.ErrNotFound.
func (s *Service) Get(ctx context.Context, id string) (Document, error) {
	return findDocument(s.db.Read(ctx), id)
}

// FindByContentHash returns a document whose file has the given content, or apperror.ErrNotFound.
func (s *Service) FindByContentHash(ctx context.Context, contentHash string) (Document, error) {
	return database.FindOne[Document](s.db.Read(ctx).Where("content_hash = ?", contentHash))
}

// ListTaxYears returns the tax years that have a document, newest first.
func (s *Service) ListTaxYears(ctx context.Context) ([]int, error) {
	taxYears := []int{}
	err := s.db.Read(ctx).Model(&Document{}).Where("tax_year IS NOT NULL").
		Distinct().Order("tax_year DESC").Pluck("tax_year", &taxYears).Error
	if err != nil {
		return nil, fmt.Errorf("list tax years: %w", err)
	}
	return taxYears, nil
}

func findDocument(query *gorm.DB, id string) (Document, error) {
	return database.FindOne[Document](preloadRelations(query).Where("id = ?", id))
}

// listCurrentDocuments returns the documents of a tax year that no amendment replaces, oldest first.
func listCurrentDocuments(query *gorm.DB, taxYear int) ([]Document, error) {
	var documents []Document
	if err := query.Preload("Issuer").Where("tax_year = ?", taxYear).Order("uploaded_at, id").Find(&documents).Error; err != nil {
		return nil, fmt.Errorf("list documents of tax year %d: %w", taxYear, err)
	}
	// An amendment has the tax year of the K-1 that it replaces, so all of them are in this result.
	replacedIDs := map[string]bool{}
	for _, document := range documents {
		if document.ReplacesDocumentID != nil {
			replacedIDs[*document.ReplacesDocumentID] = true
		}
	}
	return slices.DeleteFunc(documents, func(document Document) bool { return replacedIDs[document.ID] }), nil
}

func preloadRelations(query *gorm.DB) *gorm.DB {
	return query.Preload("Issuer").Preload("Amendment")
}
