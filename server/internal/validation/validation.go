// Package validation normalizes client input and enforces the limits that openapi.yaml declares.
// Every error that it returns for bad input is an apperror.ErrValidation.
package validation

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"net/mail"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"

	"covestly/internal/apperror"
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"email": openapi3.NewCallbackValidator(validateEmail),
		"uuid":  openapi3.NewRegexpFormatValidator(`^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`),
	}),
}

// Validator decodes JSON by the name of its schema.
type Validator struct {
	schemas openapi3.Schemas
}

// NewValidator returns a Validator for the component schemas of specification.
func NewValidator(specification *openapi3.T) *Validator {
	return &Validator{schemas: specification.Components.Schemas}
}

// DecodeJSON normalizes data, validates it against the named schema and stores it in target.
func (v *Validator) DecodeJSON(schemaName string, data []byte, target any) error {
	schema, ok := v.schemas[schemaName]
	if !ok {
		return fmt.Errorf("schema %q is not in the OpenAPI specification", schemaName)
	}
	value, err := ParseJSON(schema.Value, data)
	if err != nil {
		return err
	}
	if err := runtime.BindJSONValue(value, target); err != nil {
		return apperror.ErrValidation.WithMessage("a value is outside the range of its type in %s", schemaName)
	}
	return nil
}

// ParseJSON returns the normalized value of data, provided that it satisfies schema.
func ParseJSON(schema *openapi3.Schema, data []byte) (any, error) {
	// encoding/json would replace each invalid byte with U+FFFD.
	if !utf8.Valid(data) {
		return nil, apperror.ErrValidation.WithMessage("body must be encoded in UTF-8")
	}
	var value any
	if err := json.Unmarshal(bytes.TrimPrefix(data, []byte(string(byteOrderMark))), &value); err != nil {
		return nil, apperror.ErrValidation.WithMessage("body must be valid JSON: %v", err)
	}
	return parseValue(schema, value, nil)
}

// ParseParameter returns the normalized text of a query or path parameter, provided that it
// satisfies the parameter's schema.
func ParseParameter(parameter *openapi3.Parameter, text string) (string, error) {
	if !utf8.ValidString(text) {
		return "", apperror.NewFieldError(parameter.Name, apperror.FieldInvalid, "%s must be encoded in UTF-8", parameter.Name)
	}
	schema := parameter.Schema.Value
	if schema.Items != nil {
		schema = schema.Items.Value
	}

	// Text that is not of the declared type stays a string, which the schema then refuses.
	var value any = text
	if number, err := strconv.Atoi(text); err == nil && schema.Type.Is(openapi3.TypeInteger) {
		value = float64(number)
	} else if boolean, err := strconv.ParseBool(text); err == nil && schema.Type.Is(openapi3.TypeBoolean) {
		value = boolean
	}

	value, err := parseValue(schema, value, []string{parameter.Name})
	if normalizedText, ok := value.(string); ok {
		return normalizedText, err
	}
	return text, err
}

func parseValue(schema *openapi3.Schema, value any, path []string) (any, error) {
	var n normalizer
	value = n.normalizeValue(schema, value, path)
	n.fieldErrors = append(n.fieldErrors, toFieldErrors(schema.VisitJSON(value, schemaOptions...), path)...)
	if len(n.fieldErrors) > 0 {
		return nil, newValidationError(n.fieldErrors)
	}
	return value, nil
}

func validateEmail(text string) error {
	address, err := mail.ParseAddress(text)
	if err != nil || address.Address != text || !strings.Contains(text[strings.LastIndex(text, "@"):], ".") {
		return errors.New("expected an address such as name@example.com")
	}
	return nil
}
