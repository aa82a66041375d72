package httpapi

import "covestly/internal/database"

// toOptional returns nil for the zero value, which a response then omits.
func toOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// fromOptional returns the zero value for an absent field.
func fromOptional[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// mapSlice never returns nil, so an empty list is encoded as [].
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

func toPageRequest(cursor *string, limit *int) database.PageRequest {
	return database.PageRequest{Cursor: fromOptional(cursor), Limit: fromOptional(limit)}
}
