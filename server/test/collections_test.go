package test

import (
	"maps"
	"net/http"
)

// mergeObjects copies overrides into base, later ones last, and returns base.
func mergeObjects(base object, overrides ...object) object {
	for _, override := range overrides {
		maps.Copy(base, override)
	}
	return base
}

// listAllPages follows nextCursor from path, which must have a query string.
func listAllPages[Item any](m *member, path string) []Item {
	var items []Item
	for cursor := ""; ; {
		page := decodeBody[struct {
			Items      []Item `json:"items"`
			NextCursor string `json:"nextCursor"`
		}](m.get(path+cursor), http.StatusOK)
		items = append(items, page.Items...)
		if page.NextCursor == "" {
			return items
		}
		cursor = "&cursor=" + page.NextCursor
	}
}

func mapItems[Item, Result any](items []Item, convert func(Item) Result) []Result {
	results := make([]Result, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}
