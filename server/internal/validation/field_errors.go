package validation

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"covestly/internal/apperror"
)

// maxFieldErrorCount keeps the response small when a long array has an error in every item.
const maxFieldErrorCount = 20

var fieldCodeByKeyword = map[string]string{
	"required":  apperror.FieldRequired,
	"nullable":  apperror.FieldRequired,
	"minLength": apperror.FieldTooShort,
	"minItems":  apperror.FieldTooShort,
	"maxLength": apperror.FieldTooLong,
	"maxItems":  apperror.FieldTooLong,
	"minimum":   apperror.FieldOutOfRange,
	"maximum":   apperror.FieldOutOfRange,
}

func newFieldError(path []string, code, reason string) apperror.FieldError {
	field := cmp.Or(strings.Join(path, "."), "body")
	return apperror.FieldError{Field: field, Code: code, Message: field + ": " + reason}
}

// toFieldErrors flattens an error of the schema validator for the value at path.
func toFieldErrors(err error, path []string) []apperror.FieldError {
	var fieldErrors []apperror.FieldError
	//nolint:errorlint // errors.As would skip the outer error of this tree, which holds the path.
	switch typedError := err.(type) {
	case nil:
	case openapi3.MultiError:
		for _, child := range typedError {
			fieldErrors = append(fieldErrors, toFieldErrors(child, path)...)
		}
	case *openapi3.SchemaError:
		if causes, ok := errors.AsType[openapi3.MultiError](typedError.Origin); ok && typedError.SchemaField == "allOf" {
			return toFieldErrors(causes, path)
		}
		fieldPath := slices.Concat(path, typedError.JSONPointer())
		code := cmp.Or(fieldCodeByKeyword[typedError.SchemaField], apperror.FieldInvalid)
		fieldErrors = append(fieldErrors, newFieldError(fieldPath, code, describeViolation(typedError)))
	default:
		fieldErrors = append(fieldErrors, newFieldError(path, apperror.FieldInvalid, "value does not match its schema"))
	}
	return fieldErrors
}

// describeViolation adds the offending size or number to the reason, and never the text itself.
func describeViolation(violation *openapi3.SchemaError) string {
	if _, isLimit := fieldCodeByKeyword[violation.SchemaField]; !isLimit {
		return violation.Reason
	}
	switch value := violation.Value.(type) {
	case string:
		return fmt.Sprintf("%s, got %d", violation.Reason, utf8.RuneCountInString(value))
	case []any:
		return fmt.Sprintf("%s, got %d", violation.Reason, len(value))
	case float64:
		return fmt.Sprintf("%s, got %g", violation.Reason, value)
	default:
		return violation.Reason
	}
}

// newValidationError reports the first error of each field, sorted by field.
func newValidationError(fieldErrors []apperror.FieldError) error {
	slices.SortStableFunc(fieldErrors, func(a, b apperror.FieldError) int { return cmp.Compare(a.Field, b.Field) })
	fieldErrors = slices.CompactFunc(fieldErrors, func(a, b apperror.FieldError) bool { return a.Field == b.Field })

	err := apperror.ErrValidation.WithMessage("%s", fieldErrors[0].Message)
	err.FieldErrors = fieldErrors[:min(len(fieldErrors), maxFieldErrorCount)]
	return err
}
