package llm

import (
	"encoding/json"
	"fmt"
	"unicode/utf8"

	"covestly/internal/validation"
)

// DecodeOutput parses content as exactly one JSON value, or returns ErrInvalidResponse.
func DecodeOutput[T any](content string) (T, error) {
	var output T
	if err := json.Unmarshal([]byte(content), &output); err != nil {
		return output, fmt.Errorf("%w: %w", ErrInvalidResponse, err)
	}
	return output, nil
}

// NormalizeOutputText normalizes *text in place. It returns ErrInvalidResponse unless the result
// has between 1 and maxLength code points.
func NormalizeOutputText(field string, text *string, maxLength int) error {
	*text = validation.NormalizeText(*text)
	if length := utf8.RuneCountInString(*text); length == 0 || length > maxLength {
		return fmt.Errorf("%w: length of %s must be between 1 and %d, got %d", ErrInvalidResponse, field, maxLength, length)
	}
	return nil
}
