package search

import (
	"cmp"
	"strconv"

	"covestly/internal/apperror"
	"covestly/internal/database"
)

// PaginateMatches returns one page of a ranked id list. The list is short and
// has no sort column, so the cursor is an offset into it.
func PaginateMatches(ids []string, request database.PageRequest) (database.Page[string], error) {
	startOffset := 0
	if request.Cursor != "" {
		offset, err := strconv.ParseUint(request.Cursor, 10, 16)
		if err != nil {
			return database.Page[string]{}, apperror.NewFieldError(
				"cursor", apperror.FieldInvalid, "cursor must be the nextCursor of a search page, got %q", request.Cursor)
		}
		startOffset = min(int(offset), len(ids))
	}

	endOffset := min(startOffset+cmp.Or(request.Limit, database.DefaultPageLimit), len(ids))
	page := database.Page[string]{Items: ids[startOffset:endOffset]}
	if endOffset < len(ids) {
		page.NextCursor = strconv.Itoa(endOffset)
	}
	return page, nil
}
