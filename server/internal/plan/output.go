package plan

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"covestly/internal/llm"
)

// These limits are well above what the instructions ask for, so only a degenerate output fails.
const (
	maxStepCount       = 20
	maxAssumptionCount = 20
	maxStepTitleLength = 200
	maxTextLength      = 2000
)

type modelOutput struct {
	Summary     string   `json:"summary"`
	Steps       []Step   `json:"steps"`
	Assumptions []string `json:"assumptions"`
}

// applyOutput replaces the plan's result. A step stays done when its title is unchanged.
func applyOutput(plan *Plan, content string, now time.Time) error {
	output, err := parseOutput(content)
	if err != nil {
		return err
	}
	completedTitles := getCompletedStepTitles(*plan)
	for index, step := range output.Steps {
		output.Steps[index].IsDone = slices.Contains(completedTitles, step.Title)
	}
	plan.Summary, plan.Steps, plan.Assumptions, plan.GeneratedAt = output.Summary, output.Steps, output.Assumptions, &now
	return nil
}

func parseOutput(content string) (modelOutput, error) {
	output, err := llm.DecodeOutput[modelOutput](content)
	if err != nil {
		return modelOutput{}, err
	}
	if count := len(output.Steps); count == 0 || count > maxStepCount {
		return modelOutput{}, fmt.Errorf("%w: steps must have 1 to %d items, got %d", llm.ErrInvalidResponse, maxStepCount, count)
	}
	if count := len(output.Assumptions); count > maxAssumptionCount {
		return modelOutput{}, fmt.Errorf("%w: assumptions must have at most %d items, got %d", llm.ErrInvalidResponse, maxAssumptionCount, count)
	}

	textErrors := []error{llm.NormalizeOutputText("summary", &output.Summary, maxTextLength)}
	for index := range output.Steps {
		textErrors = append(textErrors,
			llm.NormalizeOutputText("steps.title", &output.Steps[index].Title, maxStepTitleLength),
			llm.NormalizeOutputText("steps.detail", &output.Steps[index].Detail, maxTextLength))
	}
	for index := range output.Assumptions {
		textErrors = append(textErrors, llm.NormalizeOutputText("assumptions", &output.Assumptions[index], maxTextLength))
	}
	return output, errors.Join(textErrors...)
}
