package main

import (
	"bytes"
	"context"
	"fmt"
	"strconv"
	"time"

	"covestly/internal/database"
	"covestly/internal/document"
	"covestly/internal/file"
	"covestly/test/testfile"
)

const sampleNotice = "Sample document. Every figure is invented."

var (
	receivedIssuerNames = []string{
		"Cedar Ridge Apartments", "Lakeview Medical Office", "Northgate Industrial I", "Juniper Senior Living", "Sunbelt Multifamily III",
	}
	missingIssuerNames = []string{
		"Blue Mesa Solar", "Foundry Ventures II", "Maple Court LP (IRA)", "Prairie Farmland Partners", "Riverside Marina LLC",
	}
)

// vaultSeeder keeps the first error, so that the sample data reads as a plain list.
type vaultSeeder struct {
	*seeder
	ownerID string
	taxYear int
	err     error
}

// seedDocuments gives Alex 7 of the 12 K-1s of the last tax year, and a few other documents.
func seedDocuments(ctx context.Context, s *seeder) error {
	v := &vaultSeeder{seeder: s, ownerID: s.members["alex"].ID, taxYear: time.Now().Year() - 1}
	ctx = database.WithOwner(ctx, v.ownerID)

	v.addDocument(ctx, document.Details{Name: "Federal return", DocType: document.TypeTaxReturn, TaxYear: new(v.taxYear - 1)}, 2900)
	for _, name := range missingIssuerNames {
		v.addIssuer(ctx, name)
	}
	for index, name := range receivedIssuerNames {
		details := v.describeK1(name, v.addIssuer(ctx, name))
		details.IsFinal = index == 0
		v.addDocument(ctx, details, 180+index*70)
	}
	mapleCourt := v.describeK1("Maple Court LP", v.addIssuer(ctx, "Maple Court LP"))
	mapleCourt.ReplacesDocumentID = new(v.addDocument(ctx, mapleCourt, 398))
	mapleCourt.Notes = "Corrects the depreciation in box 2."

	v.addDocument(ctx, document.Details{Name: "Duplex deed", DocType: document.TypeDeed, TaxYear: &v.taxYear}, 2150)
	v.addDocument(ctx, document.Details{Name: "Brokerage, December", DocType: document.TypeStatement, TaxYear: &v.taxYear}, 878)
	v.addDocument(ctx, document.Details{Name: "Federal return", DocType: document.TypeTaxReturn, TaxYear: &v.taxYear}, 3480)
	v.addDocument(ctx, v.describeK1("Harbor Storage Fund II", v.addIssuer(ctx, "Harbor Storage Fund II")), 1230)
	v.addDocument(ctx, mapleCourt, 410)
	return v.err
}

func (v *vaultSeeder) describeK1(name, issuerID string) document.Details {
	return document.Details{Name: name, DocType: document.TypeK1, TaxYear: &v.taxYear, IssuerID: &issuerID}
}

func (v *vaultSeeder) addIssuer(ctx context.Context, name string) string {
	if v.err != nil {
		return ""
	}
	issuer, err := v.app.Services.Documents.CreateIssuer(ctx, "", document.IssuerDetails{Name: name, FirstTaxYear: v.taxYear})
	v.err = err
	return issuer.ID
}

func (v *vaultSeeder) addDocument(ctx context.Context, details document.Details, sizeKilobytes int) string {
	if v.err != nil {
		return ""
	}
	content := testfile.RenderPDF(sizeKilobytes<<10, createSamplePages(details, sizeKilobytes)...)
	upload, err := v.app.Services.Files.Upload(ctx, v.ownerID, file.PurposeDocument, bytes.NewReader(content))
	if err != nil {
		v.err = err
		return ""
	}
	created, err := v.app.Services.Documents.Create(ctx, v.ownerID, document.CreateInput{FileKey: upload.Key, Details: details})
	v.err = err
	return created.ID
}

// createSamplePages derives its amounts from amountSeed, so that documents differ.
func createSamplePages(details document.Details, amountSeed int) []testfile.Page {
	summary := [][2]string{{"Name", "Alex Rivera"}, {"Tax year", strconv.Itoa(*details.TaxYear)}}
	if details.DocType != document.TypeK1 {
		return []testfile.Page{{Title: details.Name, Subtitle: sampleNotice, Rows: summary}}
	}
	formatAmount := func(factor int) string {
		amount := 1000 + amountSeed*factor
		return fmt.Sprintf("$%d,%03d", amount/1000, amount%1000)
	}
	return []testfile.Page{
		{Title: "Schedule K-1 (Form 1065)", Subtitle: sampleNotice, Rows: append(summary, [][2]string{
			{"Partnership", details.Name},
			{"Share of profit, loss and capital", "1.25%"},
			{"1  Ordinary business income", formatAmount(2)},
			{"2  Net rental real estate income", formatAmount(7)},
			{"5  Interest income", formatAmount(1)},
			{"19  Distributions", formatAmount(9)},
		}...)},
		{Title: "Capital account analysis", Subtitle: details.Name, Rows: [][2]string{
			{"Beginning capital account", formatAmount(120)},
			{"Ending capital account", formatAmount(121)},
		}},
	}
}
