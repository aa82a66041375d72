package search

import (
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// maxQueryTermCount bounds the cost of a query. Further terms are ignored.
const maxQueryTermCount = 8

// Query is a parsed search box input. No character has a special meaning.
type Query struct {
	terms []string
}

// ParseQuery splits input into the terms that a text must match.
func ParseQuery(input string) Query {
	var terms []string
	for word := range strings.FieldsSeq(FoldText(input)) {
		for _, term := range extractQueryTerms(word) {
			if len(terms) < maxQueryTermCount && !slices.Contains(terms, term) {
				terms = append(terms, term)
			}
		}
	}
	return Query{terms: terms}
}

func extractQueryTerms(word string) []string {
	var terms []string
	for _, compound := range findCompounds(word) {
		if joined := strings.Join(findRuns(compound, isAlphanumeric), ""); joined != "" {
			terms = append(terms, truncateTerm([]rune(joined), maxWordTermLength))
		}
	}

	literalRuns := findRuns(word, isUnspaced)
	if len(terms) == 0 && len(literalRuns) == 0 {
		// Punctuation is optional beside letters, and literal on its own.
		literalRuns = []string{word}
	} else {
		literalRuns = append(literalRuns, findRuns(word, isSymbol)...)
	}
	for _, run := range literalRuns {
		for chunk := range slices.Chunk([]rune(run), maxSubstringTermLength) {
			terms = append(terms, string(chunk))
		}
	}
	return terms
}

// IsEmpty reports whether the input was blank.
func (query Query) IsEmpty() bool {
	return len(query.terms) == 0
}

// BuildText returns the value of a normalized search column for texts.
func BuildText(texts ...string) string {
	return " " + strings.Join(extractTerms(texts...), " ")
}

// MatchColumn returns a GORM scope that keeps the rows whose column, filled by
// BuildText, matches the query. An empty query keeps every row. The scope
// examines each row, so the statement needs another, indexed condition.
func (query Query) MatchColumn(column string) func(*gorm.DB) *gorm.DB {
	return func(statement *gorm.DB) *gorm.DB {
		for _, term := range query.terms {
			statement = statement.Where("instr(?, ?) > 0", clause.Column{Name: column}, " "+term)
		}
		return statement
	}
}
