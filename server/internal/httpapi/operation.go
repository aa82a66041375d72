package httpapi

import (
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// routeKey identifies a route as Gin writes it, such as GET /plans/:id.
type routeKey struct {
	method string
	path   string
}

// operation is what the middleware reads from one operation of openapi.yaml.
type operation struct {
	isPublic         bool
	isStreaming      bool
	isAddressLimited bool
	parameters       openapi3.Parameters
	// bodySchema is nil unless the operation takes JSON.
	bodySchema     *openapi3.Schema
	isBodyRequired bool
}

func indexOperations(specification *openapi3.T) map[routeKey]operation {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]operation{}
	for path, pathItem := range specification.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[routeKey{method, toGinPath.Replace(path)}] = newOperation(pathItem, definition)
		}
	}
	return operations
}

func newOperation(pathItem *openapi3.PathItem, definition *openapi3.Operation) operation {
	result := operation{
		isPublic:         definition.Security != nil && len(*definition.Security) == 0,
		isStreaming:      definition.Extensions["x-streaming"] == true,
		isAddressLimited: definition.Extensions["x-address-limited"] == true,
		parameters:       slices.Concat(pathItem.Parameters, definition.Parameters),
	}
	if body := definition.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		result.bodySchema = body.Value.Content["application/json"].Schema.Value
		result.isBodyRequired = body.Value.Required
	}
	return result
}
