package document

import (
	"cmp"
	"errors"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
)

// applyK1Rules validates the change from current to details, completes an amendment's details from
// the K-1 that it replaces, and updates the tax years of the issuers involved.
func applyK1Rules(tx *gorm.DB, current Document, details *Details) error {
	if current.isReplaced() && !hasSameK1Identity(current.getDetails(), *details) {
		return ErrReplaced.WithMessage("docType, taxYear, issuerId and replacesDocumentId of replaced document %s cannot change", current.ID)
	}
	if err := resolveAmendment(tx, current.ID, details); err != nil {
		return err
	}
	if err := validateK1Fields(*details); err != nil {
		return err
	}
	if hasSameK1Identity(current.getDetails(), *details) && current.IsFinal() == details.IsFinal {
		return nil
	}
	return updateIssuerTaxYears(tx, current, *details)
}

func hasSameK1Identity(first, second Details) bool {
	return first.DocType == second.DocType &&
		areEqual(first.TaxYear, second.TaxYear) &&
		areEqual(first.IssuerID, second.IssuerID) &&
		areEqual(first.ReplacesDocumentID, second.ReplacesDocumentID)
}

// resolveAmendment cannot create a cycle: its target is not yet replaced, and a replaced document's
// own link is fixed.
func resolveAmendment(tx *gorm.DB, documentID string, details *Details) error {
	if details.ReplacesDocumentID == nil {
		return nil
	}
	replaced, err := findDocument(tx, *details.ReplacesDocumentID)
	if err != nil && !errors.Is(err, apperror.ErrNotFound) {
		return err
	}
	if err != nil || replaced.ID == documentID || replaced.DocType != TypeK1 {
		return apperror.NewFieldError("replacesDocumentId", apperror.FieldInvalid,
			"replacesDocumentId must name another K-1 of the caller, got %s", *details.ReplacesDocumentID)
	}
	if replaced.isReplaced() && replaced.Amendment.ID != documentID {
		return ErrReplaced.WithMessage("document %s is already replaced by %s", replaced.ID, replaced.Amendment.ID)
	}

	details.TaxYear = cmp.Or(details.TaxYear, replaced.TaxYear)
	details.IssuerID = cmp.Or(details.IssuerID, replaced.IssuerID)
	if !areEqual(details.TaxYear, replaced.TaxYear) || !areEqual(details.IssuerID, replaced.IssuerID) {
		return apperror.NewFieldError("replacesDocumentId", apperror.FieldInvalid,
			"taxYear and issuerId must equal those of replaced document %s", replaced.ID)
	}
	return nil
}

func validateK1Fields(details Details) error {
	switch {
	case details.DocType != TypeK1 && (details.IssuerID != nil || details.ReplacesDocumentID != nil):
		return apperror.NewFieldError("docType", apperror.FieldInvalid,
			"docType must be k1 when issuerId or replacesDocumentId is set, got %s", details.DocType)
	case details.IssuerID != nil && details.TaxYear == nil:
		return apperror.NewFieldError("taxYear", apperror.FieldRequired, "taxYear is required when issuerId is set")
	case details.IsFinal && details.IssuerID == nil:
		return apperror.NewFieldError("issuerId", apperror.FieldRequired, "issuerId is required when isFinal is true")
	default:
		return nil
	}
}

// updateIssuerTaxYears withdraws the last tax year that current marked, then makes the range of the
// new issuer start no later than the K-1, and end with it when it is final.
func updateIssuerTaxYears(tx *gorm.DB, current Document, details Details) error {
	if current.IsFinal() {
		if err := clearLastTaxYear(tx, *current.Issuer); err != nil {
			return err
		}
	}
	if details.IssuerID == nil {
		return nil
	}
	issuer, err := findIssuer(tx, *details.IssuerID)
	if errors.Is(err, apperror.ErrNotFound) {
		return apperror.NewFieldError("issuerId", apperror.FieldInvalid, "issuerId must name an issuer of the caller, got %s", *details.IssuerID)
	}
	if err != nil {
		return err
	}
	issuer.FirstTaxYear = min(issuer.FirstTaxYear, *details.TaxYear)
	if details.IsFinal {
		issuer.LastTaxYear = details.TaxYear
	}
	return storeIssuer(tx, issuer)
}

// withdrawFinalMark reopens the issuer's range when deleted was the only K-1 of its last tax year.
// Otherwise a K-1 that was uploaded by mistake would keep later years off the checklist.
func withdrawFinalMark(tx *gorm.DB, deleted Document) error {
	if !deleted.IsFinal() {
		return nil
	}
	hasOtherK1, err := database.Exists(tx.Model(&Document{}).Where("issuer_id = ? AND tax_year = ?", deleted.IssuerID, deleted.TaxYear))
	if err != nil || hasOtherK1 {
		return err
	}
	return clearLastTaxYear(tx, *deleted.Issuer)
}

func clearLastTaxYear(tx *gorm.DB, issuer Issuer) error {
	issuer.LastTaxYear = nil
	return storeIssuer(tx, issuer)
}
