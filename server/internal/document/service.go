package document

import (
	"cmp"
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covestly/internal/database"
	"covestly/internal/file"
	"covestly/internal/search"
	"covestly/internal/signedurl"
)

// Service reads and writes the vault of the owner in the context.
type Service struct {
	db     *database.DB
	files  *file.Service
	signer *signedurl.Signer
	clock  clockwork.Clock
}

// NewService returns the vault service.
func NewService(db *database.DB, files *file.Service, signer *signedurl.Signer, clock clockwork.Clock) *Service {
	return &Service{db: db, files: files, signer: signer, clock: clock}
}

// CreateInput describes a new document. ID is optional; repeating one returns the existing document.
type CreateInput struct {
	ID      string
	FileKey string
	Details Details
}

// Create adds an upload of ownerID to the vault. It returns file.ErrUnavailable, ErrReplaced or a validation error.
func (s *Service) Create(ctx context.Context, ownerID string, input CreateInput) (Document, error) {
	id := cmp.Or(input.ID, database.NewID())
	var created Document
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		err = database.CreateOnce(tx.Model(&Document{}), id, func() error { return insertDocument(tx, ownerID, id, input) })
		if err != nil {
			return err
		}
		created, err = findDocument(tx, id)
		return err
	})
	return created, err
}

func insertDocument(tx *gorm.DB, ownerID, id string, input CreateInput) error {
	upload, err := file.Attach(tx, ownerID, input.FileKey, file.PurposeDocument)
	if err != nil {
		return err
	}
	document := Document{
		ID:          id,
		FileKey:     upload.Key,
		MimeType:    upload.MimeType,
		SizeBytes:   upload.SizeBytes,
		ContentHash: upload.ContentHash,
	}
	if err := applyDetails(tx, &document, input.Details); err != nil {
		return err
	}
	return tx.Omit(clause.Associations).Create(&document).Error
}

// Update lets edit change a document's current details, and stores the result.
// It returns apperror.ErrNotFound, ErrReplaced or a validation error.
func (s *Service) Update(ctx context.Context, id string, edit func(*Details)) (Document, error) {
	var document Document
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if document, err = findDocument(tx, id); err != nil {
			return err
		}
		details := document.getDetails()
		edit(&details)
		if err := applyDetails(tx, &document, details); err != nil {
			return err
		}
		err = tx.Model(&Document{ID: id}).
			Select("name", "search_text", "doc_type", "tax_year", "notes", "issuer_id", "replaces_document_id").
			Updates(document).Error
		if err != nil {
			return fmt.Errorf("update document: %w", err)
		}
		document, err = findDocument(tx, id)
		return err
	})
	return document, err
}

// Delete removes a document and its file. The K-1 that it replaced becomes current again, unless a
// later amendment exists, which then replaces that K-1.
func (s *Service) Delete(ctx context.Context, id string) error {
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		document, err := findDocument(tx, id)
		if err != nil {
			return err
		}
		if err := tx.Delete(&Document{ID: id}).Error; err != nil {
			return fmt.Errorf("delete document: %w", err)
		}
		if !document.isReplaced() {
			return withdrawFinalMark(tx, document)
		}
		return tx.Model(&Document{ID: document.Amendment.ID}).Update("replaces_document_id", document.ReplacesDocumentID).Error
	})
}

// applyDetails validates details, records their effect on the issuer and copies them to document.
func applyDetails(tx *gorm.DB, document *Document, details Details) error {
	if err := applyK1Rules(tx, *document, &details); err != nil {
		return err
	}
	document.Name = details.Name
	document.SearchText = search.BuildText(details.Name)
	document.DocType = details.DocType
	document.TaxYear = details.TaxYear
	document.Notes = details.Notes
	document.IssuerID = details.IssuerID
	document.ReplacesDocumentID = details.ReplacesDocumentID
	return nil
}
