package test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func getMethodsByOperation(t *testing.T) map[string]string {
	t.Helper()
	specification, err := openapi3.NewLoader().LoadFromFile("../openapi.yaml")
	require.NoError(t, err)
	methods := map[string]string{}
	for _, pathItem := range specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			methods[operation.OperationID] = method
		}
	}
	return methods
}

func (f *accessFixture) sendAs(callerRole role, method string, row accessRow) *response {
	t := f.server.t
	t.Helper()
	caller := f.server.newVisitor()
	if callerRole != roleVisitor {
		caller = f.members[callerRole].client
	}
	request := caller.newRequest(method, f.expand(row.path), strings.NewReader(f.expandFor(callerRole, row.body)))
	request.Header.Set("Content-Type", "application/json")
	if row.body == uploadBody {
		request.Header.Set("Content-Type", multipartContentType)
	}

	router, err := getContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	require.NoError(t, err)
	require.True(t, strings.EqualFold(row.operationID, route.Operation.OperationID), "%s is not the path of %s", row.path, row.operationID)
	return caller.sendRequest(request)
}

// checkRow checks each role's status, and that no JSON shows text from outside the role's audiences.
func (f *accessFixture) checkRow(method string, row accessRow) {
	t := f.server.t
	t.Helper()
	for _, callerRole := range allRoles {
		received := f.sendAs(callerRole, method, row)
		assert.Equal(t, row.expected[callerRole], received.status, "%s %s as %s: %.200s", method, row.path, callerRole, received.body)
		if !strings.Contains(received.header.Get("Content-Type"), "json") {
			continue
		}
		for _, text := range f.listForbiddenTexts(callerRole) {
			assert.NotContains(t, string(received.body), text, "%s %s as %s", method, row.path, callerRole)
		}
	}
}

func TestAccess_EveryOperationHasRow(t *testing.T) {
	t.Parallel()

	for operationID := range getMethodsByOperation(t) {
		hasRow := slices.ContainsFunc(accessTable, func(row accessRow) bool { return row.operationID == operationID })
		assert.True(t, hasRow, "accessTable has no row for operation %s", operationID)
	}
}

func TestAccess_EachRoleGetsItsStatus(t *testing.T) {
	t.Parallel()
	methods := getMethodsByOperation(t)
	// Reads share a fixture that holds every kind of record, so that each list has something to leak.
	readFixture := startAccessFixture(t).revokeAccess()
	readFixture.expand("<receivedRequest> <sentInvite> <receivedInvite> <groupMessage> <directMessage> " +
		"<groupDeal> <connectionDeal> <plan> <valuation> <issuer> <document>")

	for _, row := range accessTable {
		method := methods[row.operationID]
		if method == http.MethodGet {
			readFixture.checkRow(method, row)
			continue
		}
		t.Run(row.operationID, func(t *testing.T) {
			t.Parallel()
			startAccessFixture(t).revokeAccess().checkRow(method, row)
		})
	}
}
