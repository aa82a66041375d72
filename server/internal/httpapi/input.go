package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"covestly/internal/apperror"
	"covestly/internal/validation"
)

// maxJSONBodyBytes holds the longest valid body even when each character is written as an escape.
const maxJSONBodyBytes = 256 << 10

var errBodyTooLarge = apperror.New(apperror.TooLarge, "body_too_large",
	fmt.Sprintf("body must be at most %d bytes", maxJSONBodyBytes))

// normalizeParameters replaces the path and query parameters with their validated form.
// An empty query parameter counts as absent.
func normalizeParameters(c *gin.Context, operation operation) error {
	for index, pathParameter := range c.Params {
		definition := operation.parameters.GetByInAndName(openapi3.ParameterInPath, pathParameter.Key)
		value, err := validation.ParseParameter(definition, pathParameter.Value)
		if err != nil {
			return apperror.ErrNotFound.WithMessage("%s", apperror.From(err).Message)
		}
		c.Params[index].Value = value
	}

	receivedQuery, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		return apperror.ErrValidation.WithMessage("query string must be percent-encoded: %v", err)
	}
	query := url.Values{}
	for _, reference := range operation.parameters {
		definition := reference.Value
		if definition.In != openapi3.ParameterInQuery {
			continue
		}
		for _, text := range receivedQuery[definition.Name] {
			if text == "" {
				continue
			}
			value, err := validation.ParseParameter(definition, text)
			if err != nil {
				return err
			}
			query.Add(definition.Name, value)
		}
		if definition.Required && !query.Has(definition.Name) {
			return apperror.NewFieldError(definition.Name, apperror.FieldRequired, "%s is required", definition.Name)
		}
	}
	c.Request.URL.RawQuery = query.Encode()
	return nil
}

// normalizeBody replaces a JSON body with its validated form.
func normalizeBody(c *gin.Context, operation operation) error {
	if operation.bodySchema == nil {
		return nil
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	if err != nil {
		return apperror.ErrValidation.WithMessage("body was not received completely")
	}
	if len(body) == 0 && !operation.isBodyRequired {
		return nil
	}

	value, err := validation.ParseJSON(operation.bodySchema, body)
	if err != nil {
		return err
	}
	if body, err = json.Marshal(value); err != nil {
		return fmt.Errorf("encode normalized body: %w", err)
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}
