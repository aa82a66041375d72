package search

import (
	"cmp"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// MaxMatchCount is the most records that one query finds.
	MaxMatchCount = 200
	// maxScannedRowCount bounds the term rows that a query examines in each field.
	maxScannedRowCount = 2500
	insertBatchSize    = 500
	// termUpperBoundSuffix sorts after every character, so it ends a prefix range.
	termUpperBoundSuffix = "\U0010FFFF"
)

// field says where a term occurs. A lower value ranks higher.
type field int

const (
	fieldName field = iota + 1
	fieldDescription
)

// Index is a term table with the columns field, term and record_id.
type Index struct {
	table string
}

// The term tables of members and of public groups.
var (
	UserIndex  = Index{table: "user_search_terms"}
	GroupIndex = Index{table: "group_search_terms"}
)

type termRow struct {
	Field    field
	Term     string
	RecordID string
}

// replaceTerms makes recordID findable by exactly names and descriptions.
func (index Index) replaceTerms(tx *gorm.DB, recordID string, names, descriptions []string) error {
	if err := tx.Table(index.table).Where("record_id = ?", recordID).Delete(&termRow{}).Error; err != nil {
		return fmt.Errorf("delete %s of record %s: %w", index.table, recordID, err)
	}

	var rows []termRow
	for _, term := range extractTerms(names...) {
		rows = append(rows, termRow{Field: fieldName, Term: term, RecordID: recordID})
	}
	for _, term := range extractTerms(descriptions...) {
		rows = append(rows, termRow{Field: fieldDescription, Term: term, RecordID: recordID})
	}
	for batch := range slices.Chunk(rows, insertBatchSize) {
		if err := tx.Table(index.table).Create(batch).Error; err != nil {
			return fmt.Errorf("insert %s of record %s: %w", index.table, recordID, err)
		}
	}
	return nil
}

// MatchRecord returns a GORM scope that keeps the rows whose idColumn names a
// record that matches query. An empty query keeps every row. The scope
// examines each row, so the statement needs another, indexed condition.
func (index Index) MatchRecord(idColumn string, query Query) func(*gorm.DB) *gorm.DB {
	return index.matchTerms(idColumn, query.terms, fieldDescription)
}

// MatchRecordName is MatchRecord restricted to the record's names.
func (index Index) MatchRecordName(idColumn string, query Query) func(*gorm.DB) *gorm.DB {
	return index.matchTerms(idColumn, query.terms, fieldName)
}

func (index Index) matchTerms(idColumn string, terms []string, lastField field) func(*gorm.DB) *gorm.DB {
	return func(statement *gorm.DB) *gorm.DB {
		for _, term := range terms {
			statement = statement.Where(
				`EXISTS (SELECT 1 FROM ? AS matched
					WHERE matched.record_id = ? AND matched.term >= ? AND matched.term < ? AND +matched.field <= ?)`,
				clause.Table{Name: index.table}, clause.Column{Name: idColumn}, term, term+termUpperBoundSuffix, lastField)
		}
		return statement
	}
}

// FindMatches returns the ids of up to MaxMatchCount records that match query,
// best first: matches within the name precede those that need the description,
// and a whole word precedes a prefix. An empty query finds nothing. The work is
// bounded, so a query made only of very common terms may miss some records.
func (index Index) FindMatches(db *gorm.DB, query Query) ([]string, error) {
	if query.IsEmpty() {
		return nil, nil
	}
	terms, err := index.sortByRarity(db, query.terms)
	if err != nil {
		return nil, err
	}

	var recordIDs []string
	for _, pass := range searchPasses {
		if len(recordIDs) >= MaxMatchCount {
			break
		}
		if len(terms) == 1 && pass.scannedField != pass.lastField {
			continue
		}
		passIDs, err := index.runPass(db, pass, terms)
		if err != nil {
			return nil, err
		}
		recordIDs = MergeMatches(recordIDs, passIDs)
	}
	return recordIDs, nil
}

// searchPass finds the records that have the rarest term in scannedField and
// every other term in a field up to lastField.
type searchPass struct {
	scannedField field
	lastField    field
}

var searchPasses = []searchPass{
	{scannedField: fieldName, lastField: fieldName},
	{scannedField: fieldName, lastField: fieldDescription},
	{scannedField: fieldDescription, lastField: fieldDescription},
}

func (index Index) runPass(db *gorm.DB, pass searchPass, terms []string) ([]string, error) {
	var recordIDs []string
	err := db.Table("(?) AS candidates", index.scanPrefix(db, terms[0], pass.scannedField).Order("term, record_id")).
		Scopes(index.matchTerms("candidates.record_id", terms[1:], pass.lastField)).
		Limit(MaxMatchCount).
		Pluck("candidates.record_id", &recordIDs).Error
	if err != nil {
		return nil, fmt.Errorf("search %s: %w", index.table, err)
	}
	return recordIDs, nil
}

func (index Index) scanPrefix(db *gorm.DB, term string, fields ...field) *gorm.DB {
	return db.Table(index.table).Select("record_id").
		Where("field IN ? AND term >= ? AND term < ?", fields, term, term+termUpperBoundSuffix).
		Limit(maxScannedRowCount)
}

// sortByRarity orders terms by their row count, and longer terms first among equals.
func (index Index) sortByRarity(db *gorm.DB, terms []string) ([]string, error) {
	if len(terms) == 1 {
		return terms, nil
	}
	rowCounts := make(map[string]int64, len(terms))
	for _, term := range terms {
		var rowCount int64
		err := db.Table("(?) AS candidates", index.scanPrefix(db, term, fieldName, fieldDescription)).Count(&rowCount).Error
		if err != nil {
			return nil, fmt.Errorf("count %s: %w", index.table, err)
		}
		rowCounts[term] = rowCount
	}
	return slices.SortedStableFunc(slices.Values(terms), func(left, right string) int {
		return cmp.Or(cmp.Compare(rowCounts[left], rowCounts[right]), cmp.Compare(len(right), len(left)))
	}), nil
}

// MergeMatches concatenates ranked id lists without duplicates, up to MaxMatchCount ids.
func MergeMatches(idLists ...[]string) []string {
	var merged []string
	seen := make(map[string]bool)
	for _, id := range slices.Concat(idLists...) {
		if !seen[id] && len(merged) < MaxMatchCount {
			seen[id] = true
			merged = append(merged, id)
		}
	}
	return merged
}
