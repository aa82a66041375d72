package search

import (
	"slices"
	"strings"
	"unicode"
)

// Term lengths in code points. They bound the size of the index.
const (
	maxWordTermLength      = 32
	maxSubstringTermLength = 8
)

type characterClass int

const (
	classLetter characterClass = iota
	classDigit
	// classUnspaced is a letter of a script that has no spaces between words.
	classUnspaced
	// classSymbol carries meaning beside a word, as in "12%", "$5" and "C++".
	classSymbol
	// classPunctuation joins or surrounds words, as in "K-1" and "(draft)".
	classPunctuation
)

var unspacedScripts = []*unicode.RangeTable{
	unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul,
	unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar, unicode.Tibetan,
}

// prolongedSoundMark is a Japanese letter that Unicode assigns to no script.
const prolongedSoundMark = 'ー'

func classifyCharacter(character rune) characterClass {
	switch {
	case character > unicode.MaxLatin1 && unicode.In(character, unspacedScripts...), character == prolongedSoundMark:
		return classUnspaced
	case unicode.IsLetter(character), unicode.IsMark(character):
		return classLetter
	case unicode.IsNumber(character):
		return classDigit
	case unicode.IsSymbol(character), strings.ContainsRune("%*#", character):
		return classSymbol
	default:
		return classPunctuation
	}
}

func isAlphanumeric(character rune) bool {
	class := classifyCharacter(character)
	return class == classLetter || class == classDigit
}

func isUnspaced(character rune) bool { return classifyCharacter(character) == classUnspaced }

func isSymbol(character rune) bool { return classifyCharacter(character) == classSymbol }

func isSymbolOrPunctuation(character rune) bool {
	class := classifyCharacter(character)
	return class == classSymbol || class == classPunctuation
}

// findRuns returns the maximal runs of word whose characters satisfy isMember.
func findRuns(word string, isMember func(rune) bool) []string {
	return strings.FieldsFunc(word, func(character rune) bool { return !isMember(character) })
}

// findCompounds returns the parts of word that lie between unspaced runs.
func findCompounds(word string) []string {
	return strings.FieldsFunc(word, isUnspaced)
}

// extractTerms returns the distinct terms under which texts can be found, sorted.
func extractTerms(texts ...string) []string {
	var terms []string
	for word := range strings.FieldsSeq(FoldText(strings.Join(texts, " "))) {
		for _, compound := range findCompounds(word) {
			terms = append(terms, extractCompoundTerms(compound)...)
		}
		for _, run := range slices.Concat(findRuns(word, isUnspaced), findRuns(word, isSymbolOrPunctuation)) {
			terms = append(terms, extractSubstringTerms(run)...)
		}
	}
	slices.Sort(terms)
	return slices.Compact(terms)
}

// extractCompoundTerms returns the letters and digits of compound from the
// start of each of its parts: "jean-luc2" gives "jeanluc2", "luc2" and "2".
func extractCompoundTerms(compound string) []string {
	var characters []rune
	var partOffsets []int
	previousClass := classPunctuation
	for _, character := range compound {
		class := classifyCharacter(character)
		if isAlphanumeric(character) {
			if class != previousClass {
				partOffsets = append(partOffsets, len(characters))
			}
			characters = append(characters, character)
		}
		previousClass = class
	}

	terms := make([]string, len(partOffsets))
	for index, offset := range partOffsets {
		terms[index] = truncateTerm(characters[offset:], maxWordTermLength)
	}
	return terms
}

// extractSubstringTerms returns each suffix of run, so that a prefix match
// finds any part of it.
func extractSubstringTerms(run string) []string {
	characters := []rune(run)
	terms := make([]string, len(characters))
	for offset := range characters {
		terms[offset] = truncateTerm(characters[offset:], maxSubstringTermLength)
	}
	return terms
}

func truncateTerm(characters []rune, maxLength int) string {
	return string(characters[:min(len(characters), maxLength)])
}
