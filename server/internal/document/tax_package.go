package document

import (
	"archive/zip"
	"context"
	"fmt"
	"io"

	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/signedurl"
	"covestly/internal/user"
)

// typeLabels name the archive's directories and fill the index's Type column.
var typeLabels = map[Type]string{
	TypeK1:        "K-1",
	TypeTaxReturn: "Tax return",
	TypeStatement: "Statement",
	TypeDeed:      "Deed",
	TypeOther:     "Other",
}

// TaxPackage is the content of one tax year's archive.
type TaxPackage struct {
	TaxYear        int
	Documents      []Document
	MissingIssuers []Issuer
}

// GetFileName returns the name of the archive.
func (p TaxPackage) GetFileName() string {
	return fmt.Sprintf("Tax package %d.zip", p.TaxYear)
}

// TaxPackageSummary describes a tax package before its download.
type TaxPackageSummary struct {
	FileName      string
	DocumentCount int
	MissingCount  int
	SizeBytes     int64
}

// SummarizeTaxPackage counts the documents of a tax year's package and the K-1s still missing.
func (s *Service) SummarizeTaxPackage(ctx context.Context, taxYear int) (TaxPackageSummary, error) {
	taxPackage, err := s.loadTaxPackage(ctx, taxYear, "id, replaces_document_id, issuer_id, size_bytes")
	if err != nil {
		return TaxPackageSummary{}, err
	}
	summary := TaxPackageSummary{
		FileName:      taxPackage.GetFileName(),
		DocumentCount: len(taxPackage.Documents),
		MissingCount:  len(taxPackage.MissingIssuers),
	}
	for _, document := range taxPackage.Documents {
		summary.SizeBytes += document.SizeBytes
	}
	return summary, nil
}

// loadTaxPackage returns the documents of a tax year, without replaced K-1s, and the K-1s still
// missing. It reads only documentColumns.
func (s *Service) loadTaxPackage(ctx context.Context, taxYear int, documentColumns string) (TaxPackage, error) {
	var taxPackage TaxPackage
	err := s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		documents, err := listCurrentDocuments(tx.Select(documentColumns), taxYear)
		if err != nil {
			return err
		}
		checklist, err := buildChecklist(tx, taxYear, documents)
		taxPackage = TaxPackage{TaxYear: taxYear, Documents: documents, MissingIssuers: checklist.ListMissingIssuers()}
		return err
	})
	return taxPackage, err
}

// SignTaxPackage returns a URL from which a phone's download manager can stream the archive to disk.
func (s *Service) SignTaxPackage(ownerID string, taxYear int) signedurl.URL {
	return s.signer.Sign(getTaxPackagePath(ownerID, taxYear))
}

// GetSignedTaxPackage returns a tax package to the holder of a signed URL. It returns the errors of
// signedurl.Signer.Verify, and apperror.ErrNotFound once the account is deleted.
func (s *Service) GetSignedTaxPackage(ctx context.Context, ownerID string, taxYear int, grant signedurl.Grant) (TaxPackage, error) {
	if err := s.signer.Verify(getTaxPackagePath(ownerID, taxYear), grant); err != nil {
		return TaxPackage{}, err
	}
	if _, err := database.FindOne[user.Summary](s.db.Read(ctx).Where("id = ?", ownerID).Scopes(user.ExcludeDeleted)); err != nil {
		return TaxPackage{}, err
	}
	return s.loadTaxPackage(database.WithOwner(ctx, ownerID), taxYear, "*")
}

// WriteTaxPackage streams the ZIP archive to output, one file at a time.
func (s *Service) WriteTaxPackage(ctx context.Context, taxPackage TaxPackage, output io.Writer) error {
	archive := zip.NewWriter(output)
	paths := PathAllocator{}
	indexRows := [][]string{indexHeader}
	for _, document := range taxPackage.Documents {
		path := paths.AllocatePath(typeLabels[document.DocType], document)
		if err := s.files.WriteArchiveEntry(ctx, archive, path, document.FileKey, document.UploadedAt); err != nil {
			return fmt.Errorf("archive document %s: %w", document.ID, err)
		}
		indexRows = append(indexRows, buildIndexRow(path, document, taxPackage.TaxYear))
	}
	if err := s.writeCSVEntry(archive, "Index.csv", indexRows); err != nil {
		return err
	}
	if err := s.writeCSVEntry(archive, "Missing K-1s.csv", buildMissingRows(taxPackage)); err != nil {
		return err
	}
	return archive.Close()
}

func (s *Service) writeCSVEntry(archive *zip.Writer, path string, rows [][]string) error {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: path, Modified: s.clock.Now().UTC()})
	if err != nil {
		return err
	}
	return writeSpreadsheetCSV(entry, rows)
}

func getTaxPackagePath(ownerID string, taxYear int) string {
	return fmt.Sprintf("/tax-packages/%s/%d", ownerID, taxYear)
}
