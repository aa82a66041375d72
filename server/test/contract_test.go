package test

import (
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

// getContractRouter also validates the specification itself.
var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(specification)
})

// requireContractMatch fails the test when a response departs from openapi.yaml.
func requireContractMatch(request *http.Request, r *response) {
	r.t.Helper()
	router, err := getContractRouter()
	require.NoError(r.t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		r.requireProblem(http.StatusNotFound, "not_found")
		return
	}

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request:    request,
			PathParams: pathParameters,
			Route:      route,
		},
		Status: r.status,
		Header: r.header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			// A download has no schema to check, but its status must still be declared.
			ExcludeResponseBody: route.Operation.Responses.Status(r.status) != nil &&
				route.Operation.Extensions["x-streaming"] == true &&
				!strings.Contains(r.header.Get("Content-Type"), "json"),
		},
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.body)),
		"%s %s returned %d", request.Method, route.Path, r.status)
}
