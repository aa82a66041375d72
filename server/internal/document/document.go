// Package document implements the vault: documents, K-1 issuers, the K-1 checklist and the tax package.
//
// Its tables are owner-only, so every statement is limited to the owner in the context.
package document

import (
	"time"

	"covestly/internal/apperror"
)

// ErrReplaced reports a change that an amended K-1 has made impossible.
var ErrReplaced = apperror.New(apperror.Conflict, "document_replaced", "document is replaced by an amended K-1")

// Type classifies a document.
type Type string

// The document types.
const (
	TypeK1        Type = "k1"
	TypeTaxReturn Type = "tax_return"
	TypeStatement Type = "statement"
	TypeDeed      Type = "deed"
	TypeOther     Type = "other"
)

// Document is a file in a member's vault.
type Document struct {
	ID                 string
	OwnerID            string
	Name               string
	SearchText         string
	DocType            Type
	TaxYear            *int
	Notes              string
	IssuerID           *string
	ReplacesDocumentID *string
	FileKey            string
	MimeType           string
	SizeBytes          int64
	ContentHash        string
	UploadedAt         time.Time `gorm:"autoCreateTime"`

	Issuer    *Issuer
	Amendment *Amendment `gorm:"foreignKey:ReplacesDocumentID"`
}

// Amendment identifies the amended K-1 that replaces a document.
type Amendment struct {
	ID                 string
	ReplacesDocumentID string
}

// TableName implements schema.Tabler.
func (Amendment) TableName() string { return "documents" }

// Details are the fields of a document that its owner edits.
type Details struct {
	Name               string
	DocType            Type
	TaxYear            *int
	Notes              string
	IssuerID           *string
	ReplacesDocumentID *string
	// IsFinal is stored as the issuer's LastTaxYear.
	IsFinal bool
}

// IsFinal reports whether the document is a K-1 for its issuer's last tax year.
func (d Document) IsFinal() bool {
	return d.Issuer != nil && d.Issuer.LastTaxYear != nil && areEqual(d.Issuer.LastTaxYear, d.TaxYear)
}

func (d Document) isReplaced() bool {
	return d.Amendment != nil
}

func (d Document) getDetails() Details {
	return Details{
		Name:               d.Name,
		DocType:            d.DocType,
		TaxYear:            d.TaxYear,
		Notes:              d.Notes,
		IssuerID:           d.IssuerID,
		ReplacesDocumentID: d.ReplacesDocumentID,
		IsFinal:            d.IsFinal(),
	}
}

// areEqual compares two optional values.
func areEqual[T comparable](first, second *T) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}
