package document

import (
	"cmp"
	"context"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/search"
)

// maxIssuerCount bounds the issuer list and the checklist, which are not paged.
const maxIssuerCount = 500

// ErrIssuerLimitReached reports that a member already has the maximum number of issuers.
var ErrIssuerLimitReached = apperror.New(apperror.Conflict, "issuer_limit_reached",
	fmt.Sprintf("a member can have at most %d issuers", maxIssuerCount))

// Issuer is one holding in a partnership, from which a K-1 is expected each year. Names need not be unique.
type Issuer struct {
	ID       string
	OwnerID  string
	SortName string
	IssuerDetails
}

// IssuerDetails are the fields of an issuer that its owner edits.
type IssuerDetails struct {
	Name         string
	FirstTaxYear int
	LastTaxYear  *int
}

func (d IssuerDetails) coversTaxYear(taxYear int) bool {
	return d.FirstTaxYear <= taxYear && (d.LastTaxYear == nil || taxYear <= *d.LastTaxYear)
}

func (d IssuerDetails) validate() error {
	if d.LastTaxYear != nil && *d.LastTaxYear < d.FirstTaxYear {
		return apperror.NewFieldError("lastTaxYear", apperror.FieldOutOfRange,
			"lastTaxYear must be at least firstTaxYear %d, got %d", d.FirstTaxYear, *d.LastTaxYear)
	}
	return nil
}

// ListIssuers returns all issuers by name.
func (s *Service) ListIssuers(ctx context.Context) ([]Issuer, error) {
	return listIssuers(s.db.Read(ctx))
}

// CreateIssuer adds an issuer. id is optional; repeating one returns the existing issuer.
// It returns ErrIssuerLimitReached or a validation error.
func (s *Service) CreateIssuer(ctx context.Context, id string, details IssuerDetails) (Issuer, error) {
	if err := details.validate(); err != nil {
		return Issuer{}, err
	}
	id = cmp.Or(id, database.NewID())
	var issuer Issuer
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		err = database.CreateOnce(tx.Model(&Issuer{}), id, func() error { return insertIssuer(tx, id, details) })
		if err != nil {
			return err
		}
		issuer, err = findIssuer(tx, id)
		return err
	})
	return issuer, err
}

func insertIssuer(tx *gorm.DB, id string, details IssuerDetails) error {
	var issuerCount int64
	if err := tx.Model(&Issuer{}).Count(&issuerCount).Error; err != nil {
		return fmt.Errorf("count issuers: %w", err)
	}
	if issuerCount >= maxIssuerCount {
		return ErrIssuerLimitReached
	}
	return tx.Create(&Issuer{ID: id, SortName: search.FoldText(details.Name), IssuerDetails: details}).Error
}

// UpdateIssuer lets edit change an issuer's current details, and stores the result.
// It returns apperror.ErrNotFound or a validation error.
func (s *Service) UpdateIssuer(ctx context.Context, id string, edit func(*IssuerDetails)) (Issuer, error) {
	var issuer Issuer
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if issuer, err = findIssuer(tx, id); err != nil {
			return err
		}
		edit(&issuer.IssuerDetails)
		if err := issuer.validate(); err != nil {
			return err
		}
		return storeIssuer(tx, issuer)
	})
	return issuer, err
}

// DeleteIssuer removes an issuer and keeps its documents. It returns apperror.ErrNotFound.
func (s *Service) DeleteIssuer(ctx context.Context, id string) error {
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		issuer, err := findIssuer(tx, id)
		if err != nil {
			return err
		}
		return tx.Delete(&issuer).Error
	})
}

func findIssuer(query *gorm.DB, id string) (Issuer, error) {
	return database.FindOne[Issuer](query.Where("id = ?", id))
}

func listIssuers(query *gorm.DB) ([]Issuer, error) {
	var issuers []Issuer
	if err := query.Order("sort_name, id").Find(&issuers).Error; err != nil {
		return nil, fmt.Errorf("list issuers: %w", err)
	}
	return issuers, nil
}

func storeIssuer(tx *gorm.DB, issuer Issuer) error {
	issuer.SortName = search.FoldText(issuer.Name)
	if err := tx.Select("name", "sort_name", "first_tax_year", "last_tax_year").Updates(&issuer).Error; err != nil {
		return fmt.Errorf("update issuer: %w", err)
	}
	return nil
}
