package test

import (
	"net/http"
	"strings"

	"github.com/stretchr/testify/require"
	"github.com/urfave/cli/v3"

	"covestly/cmd/covestly/operator"
	"covestly/internal/moderation"
	"covestly/internal/openapi"
)

func (m *member) sendReport(targetType, targetID string, overrides ...object) *response {
	return m.post("/reports", mergeObjects(object{"targetType": targetType, "targetId": targetID, "reason": "scam"}, overrides...))
}

// createReport returns the id of the report.
func (m *member) createReport(targetType, targetID string, overrides ...object) string {
	m.server.t.Helper()
	return decodeBody[openapi.Report](m.sendReport(targetType, targetID, overrides...), http.StatusCreated).ID
}

func (s *testServer) getReport(reportID string) moderation.Report {
	s.t.Helper()
	report, err := s.app.Services.Moderation.GetReport(s.t.Context(), reportID)
	require.NoError(s.t, err)
	return report
}

// tryCommand runs an operator command against the server and returns its output.
func (s *testServer) tryCommand(arguments ...string) (string, error) {
	s.waitUntilServing()
	var output strings.Builder
	root := &cli.Command{Name: "covestly", Writer: &output, ErrWriter: &output, Commands: operator.NewCommands(s.environment["DATA_DIRECTORY"])}
	err := root.Run(s.t.Context(), append([]string{"covestly"}, arguments...))
	return output.String(), err
}

func (s *testServer) runCommand(arguments ...string) string {
	s.t.Helper()
	output, err := s.tryCommand(arguments...)
	require.NoError(s.t, err)
	return output
}

// tryAction is tryCommand for a command that records an action.
func (s *testServer) tryAction(arguments ...string) error {
	_, err := s.tryCommand(append(arguments, "--operator", "dana", "--note", "Confirmed scam")...)
	return err
}

func (s *testServer) runAction(arguments ...string) {
	s.t.Helper()
	require.NoError(s.t, s.tryAction(arguments...))
}

// waitUntilServing relies on Serve opening the operator's addresses before it answers a request.
func (s *testServer) waitUntilServing() {
	s.t.Helper()
	s.newVisitor().get("/healthz").requireStatus(http.StatusOK)
}

func (s *testServer) runFileCleanup() {
	s.t.Helper()
	require.NoError(s.t, s.app.Services.Files.RemoveDeletedFiles(s.t.Context()))
	require.NoError(s.t, s.app.Services.Files.RemoveOrphanedBlobs(s.t.Context()))
}
