package test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

func TestInput_TextOfOtherClientsIsStoredInOneForm(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	for _, notes := range []string{"Café\nRenée", "Café\r\nRenée\r\n", "\uFEFFCafé\rRenée", "  Cafe\u0301\nRene\u0301e\u00A0"} {
		assert.Equal(t, "Café\nRenée", alex.createDocument(object{"notes": notes}).Notes, "%q", notes)
	}
}

func TestInput_UppercaseIDNamesSameRecord(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	id := alex.createDocument(object{}).ID

	assert.Equal(t, id, alex.getDocument(strings.ToUpper(id)).ID)
}

func TestInput_PropertyInAnotherLetterCaseIsRefusedInsteadOfIgnored(t *testing.T) {
	t.Parallel()

	startServer(t).signUp("Alex Rivera").patch("/users/me", object{"AboutMe": "Hi"}).requireFieldError("aboutMe", "invalid")
}

func TestInput_BodyInAnotherEncodingIsRefusedByName(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	for encoding, body := range map[string]string{"Latin-1": "{\"aboutMe\": \"Caf\xe9\"}", "UTF-16": "\xff\xfe{\x00}\x00"} {
		problem := alex.send(http.MethodPatch, "/users/me", "application/json", strings.NewReader(body)).
			requireProblem(http.StatusBadRequest, "validation_failed")
		assert.Contains(t, problem.Detail, "UTF-8", encoding)
	}
}

func TestInput_QueryInAnotherEncodingIsRefusedByName(t *testing.T) {
	t.Parallel()

	startServer(t).signUp("Alex Rivera").get("/documents?query=Caf%E9").requireFieldError("query", "invalid")
}

func TestInput_MalformedQueryIsRefusedInsteadOfIgnored(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	for _, query := range []string{"query=100%", "query=a;b"} {
		alex.get("/documents?"+query).requireProblem(http.StatusBadRequest, "validation_failed")
	}
}

// listUnboundedValues returns the paths of the strings and arrays in schema that have no size limit.
func listUnboundedValues(schema *openapi3.Schema, path string) []string {
	var paths []string
	hasBoundedText := schema.MaxLength != nil || len(schema.Enum) > 0 || schema.Format == "uuid" ||
		schema.Extensions["x-maxBytes"] != nil || (schema.Pattern != "" && !strings.ContainsAny(schema.Pattern, "*+"))
	if (schema.Type.Is("string") && !hasBoundedText) || (schema.Type.Is("array") && schema.MaxItems == nil) {
		paths = append(paths, path)
	}
	for name, property := range schema.Properties {
		paths = append(paths, listUnboundedValues(property.Value, path+"."+name)...)
	}
	for _, part := range slices.Concat(schema.AllOf, schema.OneOf, openapi3.SchemaRefs{schema.Items}) {
		if part != nil {
			paths = append(paths, listUnboundedValues(part.Value, path)...)
		}
	}
	return paths
}

func TestInput_EveryStringAndArrayHasSizeLimit(t *testing.T) {
	t.Parallel()
	specification, err := openapi.GetSpec()
	require.NoError(t, err)

	paths := listUnboundedValues(specification.Components.Schemas["ClientFrame"].Value, "ClientFrame")
	for _, pathItem := range specification.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			for _, parameter := range slices.Concat(pathItem.Parameters, operation.Parameters) {
				paths = append(paths, listUnboundedValues(parameter.Value.Schema.Value, operation.OperationID+"."+parameter.Value.Name)...)
			}
			if operation.RequestBody != nil {
				for _, content := range operation.RequestBody.Value.Content {
					paths = append(paths, listUnboundedValues(content.Schema.Value, operation.OperationID)...)
				}
			}
		}
	}

	assert.Empty(t, paths)
}
