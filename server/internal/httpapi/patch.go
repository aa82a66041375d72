package httpapi

import "github.com/oapi-codegen/nullable"

// assignOptional stores a request field in target, unless the field is absent.
func assignOptional[T any](target, field *T) {
	if field != nil {
		*target = *field
	}
}

// assignNullable stores a request field in target, as nil when it is null, unless the field is absent.
func assignNullable[T any](target **T, field nullable.Nullable[T]) {
	switch {
	case field.IsNull():
		*target = nil
	case field.IsSpecified():
		*target = new(field.MustGet())
	}
}

// toRequestedKey returns the requestedKey of file.ReplaceAttachment: nil for an absent field, and
// an empty key for null.
func toRequestedKey(field nullable.Nullable[string]) *string {
	if !field.IsSpecified() {
		return nil
	}
	return new(field.GetOrEmpty())
}
