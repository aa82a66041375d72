// Package testfile generates the files that tests and the sample data upload.
package testfile

import (
	"bytes"
	"fmt"
	"strings"
)

// Page is one US Letter page of ASCII text: a title above a table of labels and values.
type Page struct {
	Title    string
	Subtitle string
	Rows     [][2]string
}

var pdfStringEscaper = strings.NewReplacer(`\`, `\\`, "(", `\(`, ")", `\)`)

// CreatePDF returns a valid one-page PDF file that shows title.
func CreatePDF(title string) []byte {
	return RenderPDF(0, Page{Title: title})
}

// RenderPDF returns a valid PDF file. A comment of paddingBytes makes it as large as a scan.
func RenderPDF(paddingBytes int, pages ...Page) []byte {
	const firstPageObjectNumber = 5
	var pageReferences, pageObjects []string
	for index, page := range pages {
		objectNumber := firstPageObjectNumber + 2*index
		content := drawPage(page)
		pageReferences = append(pageReferences, fmt.Sprintf("%d 0 R", objectNumber))
		pageObjects = append(pageObjects,
			fmt.Sprintf("<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents %d 0 R "+
				"/Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>", objectNumber+1),
			fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(content), content))
	}
	objects := append([]string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		fmt.Sprintf("<< /Type /Pages /Kids [%s] /Count %d >>", strings.Join(pageReferences, " "), len(pages)),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>",
	}, pageObjects...)

	var body, crossReferences bytes.Buffer
	fmt.Fprintf(&body, "%%PDF-1.4\n%%%s\n", strings.Repeat("0", paddingBytes))
	for index, object := range objects {
		fmt.Fprintf(&crossReferences, "%010d 00000 n \n", body.Len())
		fmt.Fprintf(&body, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	fmt.Fprintf(&body, "xref\n0 %[1]d\n0000000000 65535 f \n%[2]strailer\n<< /Size %[1]d /Root 1 0 R >>\nstartxref\n%[3]d\n%%%%EOF\n",
		len(objects)+1, crossReferences.String(), body.Len())
	return body.Bytes()
}

func drawPage(page Page) string {
	const firstRowBaseline, rowHeight = 640, 34
	var content strings.Builder
	drawText := func(font string, size, x, y int, text string) {
		fmt.Fprintf(&content, "BT /%s %d Tf %d %d Td (%s) Tj ET\n", font, size, x, y, pdfStringEscaper.Replace(text))
	}
	drawText("Bold", 24, 54, 716, page.Title)
	drawText("Regular", 13, 54, 692, page.Subtitle)
	for index, row := range page.Rows {
		baseline := firstRowBaseline - index*rowHeight
		drawText("Regular", 13, 54, baseline, row[0])
		drawText("Bold", 13, 350, baseline, row[1])
		fmt.Fprintf(&content, "0.8 G 54 %[1]d m 558 %[1]d l S\n", baseline-12)
	}
	return content.String()
}
