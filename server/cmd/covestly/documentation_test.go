package main

import (
	"os"
	"regexp"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDeploymentGuide_ListsEveryVariableWithItsDefault(t *testing.T) {
	guide, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)
	variables, err := env.GetFieldParams(&settings{})
	require.NoError(t, err)

	for _, variable := range variables {
		expectedDefault := "none"
		if variable.NotEmpty {
			expectedDefault = "required"
		} else if variable.HasDefaultValue {
			expectedDefault = "`" + regexp.QuoteMeta(variable.DefaultValue) + "`"
		}
		row := regexp.MustCompile("\\| `" + variable.Key + "` +\\| " + expectedDefault + " +\\|")
		assert.True(t, row.Match(guide), "docs/deployment.md needs a row for %s with the default %s", variable.Key, expectedDefault)
	}
}
