package valuation

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"covestly/internal/aijob"
	"covestly/internal/llm"
	"covestly/internal/money"
	"covestly/internal/validation"
)

const (
	maxHistoryCount    = 100
	maxTitleLength     = 80
	maxReasoningLength = 3000
)

// modelOutput keeps amounts as text, so that none is rounded.
type modelOutput struct {
	IsIdentified *bool       `json:"isIdentified"`
	AssetName    string      `json:"assetName"`
	Reasoning    string      `json:"reasoning"`
	Low          json.Number `json:"low"`
	Mid          json.Number `json:"mid"`
	High         json.Number `json:"high"`
	Confidence   string      `json:"confidence"`
}

// applyOutput makes content the valuation's latest estimate. It returns llm.ErrInvalidResponse
// or aijob.ErrUnidentifiedAsset.
func applyOutput(valuation *Valuation, content string, now time.Time) error {
	output, err := llm.DecodeOutput[modelOutput](content)
	if err != nil {
		return err
	}
	if output.IsIdentified != nil && !*output.IsIdentified {
		return aijob.ErrUnidentifiedAsset
	}
	estimate, err := parseEstimate(output, valuation.Currency)
	if err != nil {
		return fmt.Errorf("%w: %w", llm.ErrInvalidResponse, err)
	}
	if err := llm.NormalizeOutputText("reasoning", &output.Reasoning, maxReasoningLength); err != nil {
		return err
	}

	if valuation.Title == "" {
		valuation.Title = formatTitle(output.AssetName)
	}
	valuation.Estimate, valuation.Reasoning = estimate, output.Reasoning
	history := slices.Insert(valuation.History, 0, DatedEstimate{Estimate: estimate, EstimatedAt: now.UTC().Truncate(time.Millisecond)})
	valuation.History = history[:min(len(history), maxHistoryCount)]
	return nil
}

func parseEstimate(output modelOutput, currency money.Currency) (Estimate, error) {
	low, lowErr := currency.ParseAmount("low", expandExponent(output.Low))
	mid, midErr := currency.ParseAmount("mid", expandExponent(output.Mid))
	high, highErr := currency.ParseAmount("high", expandExponent(output.High))
	if err := errors.Join(lowErr, midErr, highErr); err != nil {
		return Estimate{}, err
	}
	if low.Compare(mid) > 0 || mid.Compare(high) > 0 {
		return Estimate{}, errors.New("amounts must satisfy low <= mid <= high")
	}
	if !slices.Contains([]string{"low", "medium", "high"}, output.Confidence) {
		return Estimate{}, fmt.Errorf("confidence must be low, medium or high, got %.16q", output.Confidence)
	}
	return Estimate{Low: low, Mid: mid, High: high, Confidence: output.Confidence}, nil
}

// expandExponent returns a number such as 1.5e6 as a plain decimal, and any other unchanged. This
// is exact, because a valid amount has at most 15 significant digits, which a float64 preserves.
func expandExponent(number json.Number) string {
	value, err := number.Float64()
	if err != nil || !strings.ContainsAny(number.String(), "eE") {
		return number.String()
	}
	return strconv.FormatFloat(value, 'f', -1, 64)
}

// formatTitle truncates a long name, since that is no reason to discard a valid estimate.
func formatTitle(assetName string) string {
	singleLine := []rune(validation.NormalizeLine(assetName))
	return strings.TrimSpace(string(singleLine[:min(len(singleLine), maxTitleLength)]))
}
