package database

import (
	"errors"

	"gorm.io/gorm"

	"covestly/internal/apperror"
)

// ErrIDTaken refuses a client-generated id that already names something of another member.
var ErrIDTaken = apperror.NewFieldError("id", apperror.FieldTaken, "id is in use")

// CreateOnce makes a create request with a client-generated id safe to repeat. ownRows selects the
// caller's rows, in a write transaction. create runs unless one of them has id, and its unique
// violation is reported as ErrIDTaken.
func CreateOnce(ownRows *gorm.DB, id string, create func() error) error {
	isRepeated, err := Exists(ownRows.Where("id = ?", id))
	if err != nil || isRepeated {
		return err
	}
	err = create()
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrIDTaken
	}
	return err
}
