package validation

import (
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"golang.org/x/text/unicode/norm"

	"covestly/internal/apperror"
)

// normalizer rewrites a decoded JSON value as its schema directs. It also enforces x-maxBytes, which
// the schema validator does not know.
type normalizer struct {
	fieldErrors []apperror.FieldError
}

func (n *normalizer) normalizeValue(schema *openapi3.Schema, value any, path []string) any {
	switch typedValue := value.(type) {
	case string:
		return n.normalizeString(schema, typedValue, path)
	case []any:
		return n.normalizeArray(schema, typedValue, path)
	case map[string]any:
		n.normalizeObject(schema, typedValue, path)
	}
	return value
}

// normalizeArray truncates an array that it refuses as too long. The schema validator would
// otherwise allocate an error for each of its items.
func (n *normalizer) normalizeArray(schema *openapi3.Schema, items []any, path []string) []any {
	for _, part := range listParts(schema) {
		if part.MaxItems != nil && uint64(len(items)) > *part.MaxItems {
			reason := fmt.Sprintf("maximum number of items is %d, got %d", *part.MaxItems, len(items))
			n.fieldErrors = append(n.fieldErrors, newFieldError(path, apperror.FieldTooLong, reason))
			items = items[:*part.MaxItems]
		}
		if part.Items == nil {
			continue
		}
		for index, item := range items {
			items[index] = n.normalizeValue(part.Items.Value, item, append(path, strconv.Itoa(index)))
		}
	}
	return items
}

// normalizeObject drops undeclared properties. encoding/json matches names without regard to case,
// so an undeclared "DISPLAYNAME" would otherwise reach a handler unvalidated.
func (n *normalizer) normalizeObject(schema *openapi3.Schema, object map[string]any, path []string) {
	parts := listParts(schema)
	for name, value := range object {
		index := slices.IndexFunc(parts, func(part *openapi3.Schema) bool { return part.Properties[name] != nil })
		if index < 0 {
			n.checkLetterCase(parts, name, path)
			delete(object, name)
			continue
		}
		object[name] = n.normalizeValue(parts[index].Properties[name].Value, value, append(path, name))
	}
}

// checkLetterCase refuses a name that differs from a declared one only in case. Dropping it would
// report success for a change that was not made.
func (n *normalizer) checkLetterCase(parts []*openapi3.Schema, name string, path []string) {
	for _, part := range parts {
		for declaredName := range part.Properties {
			if strings.EqualFold(name, declaredName) {
				reason := fmt.Sprintf("property names are case-sensitive, got %q", name)
				n.fieldErrors = append(n.fieldErrors, newFieldError(append(path, declaredName), apperror.FieldInvalid, reason))
			}
		}
	}
}

func (n *normalizer) normalizeString(schema *openapi3.Schema, text string, path []string) string {
	parts := listParts(schema)
	if slices.ContainsFunc(parts, func(part *openapi3.Schema) bool { return part.Format == "password" }) {
		// Keyboards differ in how they encode an accent. Every other character of a password counts.
		text = norm.NFC.String(text)
	} else {
		text = NormalizeText(text)
	}
	for _, part := range parts {
		switch part.Extensions["x-normalize"] {
		case "line":
			text = NormalizeLine(text)
		case "lowercase":
			text = strings.ToLower(text)
		case "handle":
			text = strings.ToLower(strings.TrimPrefix(text, "@"))
		}
		if maxBytes, ok := part.Extensions["x-maxBytes"].(float64); ok && len(text) > int(maxBytes) {
			reason := fmt.Sprintf("maximum size is %d bytes, got %d", int(maxBytes), len(text))
			n.fieldErrors = append(n.fieldErrors, newFieldError(path, apperror.FieldTooLong, reason))
		}
	}
	return text
}

// listParts returns schema and, recursively, the schemas of its allOf.
func listParts(schema *openapi3.Schema) []*openapi3.Schema {
	parts := []*openapi3.Schema{schema}
	for _, base := range schema.AllOf {
		parts = append(parts, listParts(base.Value)...)
	}
	return parts
}
