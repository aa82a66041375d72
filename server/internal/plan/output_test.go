package plan

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/llm"
)

const validOutput = `{"summary":"On track.","assumptions":["No debt."],"steps":[
	{"title":"Build a reserve","detail":"Six months."},
	{"title":"Invest monthly","detail":"Automate it.","isDone":true}]}`

func TestApplyOutput_RejectsInvalidOutput(t *testing.T) {
	for name, content := range map[string]string{
		"not JSON":          "Here is your plan",
		"truncated JSON":    validOutput[:40],
		"null":              "null",
		"no steps":          `{"summary":"On track.","steps":[],"assumptions":[]}`,
		"blank summary":     strings.Replace(validOutput, "On track.", " ", 1),
		"blank step title":  strings.Replace(validOutput, "Build a reserve", "", 1),
		"oversized summary": strings.Replace(validOutput, "On track.", strings.Repeat("a", maxTextLength+1), 1),
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorIs(t, applyOutput(&Plan{}, content, time.Now()), llm.ErrInvalidResponse)
		})
	}
}

func TestApplyOutput_MarksOnlyPreviouslyCompletedStepsDone(t *testing.T) {
	plan := Plan{Steps: []Step{{Title: "Pay off the card", IsDone: true}, {Title: "Build a reserve", IsDone: true}}}

	require.NoError(t, applyOutput(&plan, validOutput, time.Now()))

	assert.Equal(t, []Step{
		{Title: "Build a reserve", Detail: "Six months.", IsDone: true},
		{Title: "Invest monthly", Detail: "Automate it."},
	}, plan.Steps)
}

func TestFormatChance_NeverStatesCertainty(t *testing.T) {
	assert.Equal(t, "under 1%", formatChance(0))
	assert.Equal(t, "over 99%", formatChance(0.9996))
}

func FuzzApplyOutput(f *testing.F) {
	f.Add(validOutput)
	f.Add(`{"steps":[null]}`)
	f.Fuzz(func(t *testing.T, content string) {
		var plan Plan
		if applyOutput(&plan, content, time.Now()) != nil {
			require.Zero(t, plan)
			return
		}
		require.NotEmpty(t, plan.Summary)
		require.NotEmpty(t, plan.Steps)
	})
}
