package validation

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const byteOrderMark = '\uFEFF'

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// NormalizeText returns text in the form that is stored and measured: valid UTF-8 in NFC, with LF
// line endings, and without byte-order marks, control characters or surrounding whitespace.
func NormalizeText(text string) string {
	text = strings.Map(dropNonPrinting, lineEndingReplacer.Replace(text))
	return strings.TrimSpace(norm.NFC.String(text))
}

// NormalizeLine is NormalizeText for a one-line value: each run of whitespace becomes one space.
func NormalizeLine(text string) string {
	return strings.Join(strings.Fields(NormalizeText(text)), " ")
}

func dropNonPrinting(character rune) rune {
	if character == byteOrderMark || (unicode.IsControl(character) && character != '\n' && character != '\t') {
		return -1
	}
	return character
}
