package document

import (
	"encoding/csv"
	"io"
	"strconv"
	"strings"
	"time"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
	// formulaPrefixes are the characters with which a spreadsheet starts a formula, and their full-width forms.
	formulaPrefixes = "=+-@\t\r＝＋－＠"
)

var indexHeader = []string{"File", "Name", "Type", "Tax year", "Issuer", "Amended", "Final", "Uploaded (UTC)", "Notes"}

func buildIndexRow(path string, document Document, taxYear int) []string {
	var issuerName string
	if document.Issuer != nil {
		issuerName = document.Issuer.Name
	}
	return []string{
		path,
		document.Name,
		typeLabels[document.DocType],
		strconv.Itoa(taxYear),
		issuerName,
		formatFlag(document.ReplacesDocumentID != nil),
		formatFlag(document.IsFinal()),
		document.UploadedAt.UTC().Format(time.DateOnly),
		document.Notes,
	}
}

func buildMissingRows(taxPackage TaxPackage) [][]string {
	rows := [][]string{{"Issuer", "Tax year"}}
	for _, issuer := range taxPackage.MissingIssuers {
		rows = append(rows, []string{issuer.Name, strconv.Itoa(taxPackage.TaxYear)})
	}
	return rows
}

func formatFlag(isSet bool) string {
	if isSet {
		return "Yes"
	}
	return ""
}

// writeSpreadsheetCSV writes RFC 4180 rows in which no cell is evaluated as a formula.
func writeSpreadsheetCSV(output io.Writer, rows [][]string) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	for _, row := range rows {
		cells := make([]string, len(row))
		for index, cell := range row {
			cells[index] = escapeFormula(cell)
		}
		if err := writer.Write(cells); err != nil {
			return err
		}
	}
	writer.Flush()
	return writer.Error()
}

func escapeFormula(cell string) string {
	if strings.IndexAny(cell, formulaPrefixes) == 0 {
		return "'" + cell
	}
	return cell
}
