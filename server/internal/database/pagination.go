package database

import (
	"bytes"
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"covestly/internal/apperror"
)

// DefaultPageLimit is the page size of a PageRequest without a Limit.
const DefaultPageLimit = 30

var errInvalidCursor = apperror.NewFieldError("cursor", apperror.FieldInvalid, "cursor must be a nextCursor of this list")

// PageRequest selects one page of a list. Its zero value selects the first page.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. NextCursor is empty on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor string
}

// Keyset is the total order of a list.
type Keyset[T any] struct {
	// Columns are never NULL, and together they are unique. They are trusted SQL.
	Columns    []string
	Descending bool
	// GetValues returns a row's value for each column: a string, an integer or a time.Time.
	GetValues func(row T) []any
}

// Paginate returns the rows of query that follow the request's cursor. With an index on the keyset,
// its cost does not grow with the page's depth. A malformed cursor is a validation error.
func Paginate[T any](query *gorm.DB, request PageRequest, keyset Keyset[T]) (Page[T], error) {
	comparison, direction := ">", " ASC"
	if keyset.Descending {
		comparison, direction = "<", " DESC"
	}
	if request.Cursor != "" {
		values, err := decodeCursor(request.Cursor, len(keyset.Columns))
		if err != nil {
			return Page[T]{}, err
		}
		query = query.Where("("+strings.Join(keyset.Columns, ", ")+") "+comparison+" ?", values)
	}
	for _, column := range keyset.Columns {
		query = query.Order(column + direction)
	}

	limit := cmp.Or(request.Limit, DefaultPageLimit)
	var rows []T
	if err := query.Limit(limit + 1).Find(&rows).Error; err != nil {
		return Page[T]{}, err
	}
	if len(rows) <= limit {
		return Page[T]{Items: rows}, nil
	}
	nextCursor, err := encodeCursor(keyset.GetValues(rows[limit-1]))
	return Page[T]{Items: rows[:limit], NextCursor: nextCursor}, err
}

func encodeCursor(values []any) (string, error) {
	storedValues := make([]any, len(values))
	for index, value := range values {
		storedValues[index] = toStoredValue(value)
	}
	encoded, err := json.Marshal(storedValues)
	if err != nil {
		return "", fmt.Errorf("encode cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(encoded), nil
}

// decodeCursor returns valueCount values, each a string or an int64.
func decodeCursor(cursor string, valueCount int) ([]any, error) {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return nil, errInvalidCursor
	}
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.UseNumber()
	var values []any
	if err := decoder.Decode(&values); err != nil || len(values) != valueCount {
		return nil, errInvalidCursor
	}
	for index, value := range values {
		switch typedValue := value.(type) {
		case string:
		case json.Number:
			if values[index], err = typedValue.Int64(); err != nil {
				return nil, errInvalidCursor
			}
		default:
			return nil, errInvalidCursor
		}
	}
	return values, nil
}
