package database

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covestly/internal/apperror"
)

// NewID returns a UUIDv7. Ids from one process increase, so they order rows with equal times.
func NewID() string {
	return uuid.Must(uuid.NewV7()).String()
}

// FindOne returns one row that matches query, or apperror.ErrNotFound.
func FindOne[T any](query *gorm.DB) (T, error) {
	var row T
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.ErrNotFound
	}
	return row, err
}

// Exists reports whether a row matches query, which must have a Model.
func Exists(query *gorm.DB) (bool, error) {
	var matches []int
	err := query.Select("1").Limit(1).Find(&matches).Error
	return len(matches) > 0, err
}

// BindQuery is db.Raw for arguments that are single values. Raw parses the query on every call to
// expand lists, which takes longer than SQLite needs for a lookup by key.
func BindQuery(db *gorm.DB, query string, arguments ...any) *gorm.DB {
	db = db.Raw("")
	db.Statement.SQL.WriteString(query)
	db.Statement.Vars = arguments
	return db
}
