package document

import (
	"context"

	"gorm.io/gorm"
)

// Checklist lists the K-1s that a member expects for one tax year.
type Checklist struct {
	Items []ChecklistItem
}

// ChecklistItem is an issuer and its newest current K-1, which is nil while it is missing.
type ChecklistItem struct {
	Issuer   Issuer
	Document *Document
}

// ListMissingIssuers returns the issuers whose K-1 has not arrived.
func (c Checklist) ListMissingIssuers() []Issuer {
	var issuers []Issuer
	for _, item := range c.Items {
		if item.Document == nil {
			issuers = append(issuers, item.Issuer)
		}
	}
	return issuers
}

// GetChecklist returns an item for each issuer that covers taxYear or has a K-1 for it, by name.
func (s *Service) GetChecklist(ctx context.Context, taxYear int) (Checklist, error) {
	var checklist Checklist
	err := s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		documents, err := listCurrentDocuments(tx.Where("doc_type = ?", TypeK1), taxYear)
		if err != nil {
			return err
		}
		checklist, err = buildChecklist(tx, taxYear, documents)
		return err
	})
	return checklist, err
}

// buildChecklist takes the current documents of taxYear, oldest first.
func buildChecklist(tx *gorm.DB, taxYear int, documents []Document) (Checklist, error) {
	issuers, err := listIssuers(tx)
	if err != nil {
		return Checklist{}, err
	}
	documentsByIssuerID := map[string]*Document{}
	for _, document := range documents {
		if document.IssuerID != nil {
			documentsByIssuerID[*document.IssuerID] = &document
		}
	}
	var checklist Checklist
	for _, issuer := range issuers {
		if document := documentsByIssuerID[issuer.ID]; document != nil || issuer.coversTaxYear(taxYear) {
			checklist.Items = append(checklist.Items, ChecklistItem{Issuer: issuer, Document: document})
		}
	}
	return checklist, nil
}
