// Package search implements the text matching that every search box shares.
//
// A text is split into terms, and it matches a query when each term of the
// query is a prefix of one of its terms. Small, already filtered sets store
// their terms in a column (BuildText, Query.MatchColumn). Members and public
// groups store theirs in a term table (IndexUser, IndexGroup, Index.FindMatches).
package search

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// accentMarks holds the combining marks that writers omit at will. It leaves
// out marks that spell a different word, such as Indic vowel signs and the
// Japanese voicing marks.
var accentMarks = &unicode.RangeTable{R16: []unicode.Range16{
	{Lo: 0x0300, Hi: 0x036f, Stride: 1}, // Latin, Greek and Cyrillic diacritics
	{Lo: 0x05b0, Hi: 0x05bd, Stride: 1}, // Hebrew vowel points
	{Lo: 0x064b, Hi: 0x065f, Stride: 1}, // Arabic vowel marks
}}

// letterReplacer covers the accented letters and typographic quotes that have
// no Unicode decomposition.
var letterReplacer = strings.NewReplacer(
	"ł", "l", "ø", "o", "đ", "d", "ð", "d", "ħ", "h", "ı", "i", "æ", "ae", "œ", "oe", "þ", "th",
	"‘", "'", "’", "'", "ʼ", "'", "“", `"`, "”", `"`,
)

// FoldText removes the differences that search ignores: letter case, accents,
// compatibility forms, invisible characters and repeated white space.
func FoldText(text string) string {
	decomposed := norm.NFKD.String(strings.ToValidUTF8(text, " "))
	unaccented := strings.Map(dropIgnorableRune, cases.Fold().String(decomposed))
	recomposed := norm.NFC.String(letterReplacer.Replace(unaccented))
	return strings.Join(strings.Fields(recomposed), " ")
}

func dropIgnorableRune(character rune) rune {
	switch {
	case unicode.IsControl(character):
		return ' '
	case unicode.In(character, accentMarks, unicode.Cf, unicode.Variation_Selector):
		return -1
	default:
		return character
	}
}
