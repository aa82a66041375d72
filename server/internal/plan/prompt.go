package plan

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"math"
	"time"

	"covestly/internal/llm"
	"covestly/internal/money"
	"covestly/internal/projection"
)

var (
	//go:embed instructions.txt
	instructions string
	//go:embed output_schema.json
	outputSchema []byte
)

// modelInput is everything that the model learns about a plan. It has no name, address or id.
type modelInput struct {
	Today          string           `json:"today"`
	Title          string           `json:"title"`
	Scenario       string           `json:"scenario"`
	Goals          []string         `json:"goals"`
	HorizonYears   int              `json:"horizonYears"`
	RiskTolerance  projection.Risk  `json:"riskTolerance"`
	CompletedSteps []string         `json:"completedSteps,omitempty"`
	Projection     *projectionFacts `json:"projection,omitempty"`
}

type projectionFacts struct {
	Savings
	InvestmentMix               string       `json:"investmentMix"`
	WeakResult                  money.Amount `json:"weakResult"`
	TypicalResult               money.Amount `json:"typicalResult"`
	StrongResult                money.Amount `json:"strongResult"`
	ChanceOfReachingTarget      string       `json:"chanceOfReachingTarget,omitempty"`
	RequiredMonthlyContribution money.Amount `json:"monthlyContributionFor80PercentChance,omitempty"`
}

func buildRequest(plan Plan, now time.Time) (llm.Request, error) {
	input, err := json.Marshal(modelInput{
		Today:          now.UTC().Format(time.DateOnly),
		Title:          plan.Title,
		Scenario:       plan.Scenario,
		Goals:          plan.Goals,
		HorizonYears:   plan.HorizonYears,
		RiskTolerance:  plan.Risk,
		CompletedSteps: getCompletedStepTitles(plan),
		Projection:     getProjectionFacts(plan),
	})
	return llm.Request{Instructions: instructions, Input: input, OutputName: "plan", OutputSchema: outputSchema}, err
}

func getCompletedStepTitles(plan Plan) []string {
	var titles []string
	for _, step := range plan.Steps {
		if step.IsDone {
			titles = append(titles, step.Title)
		}
	}
	return titles
}

func getProjectionFacts(plan Plan) *projectionFacts {
	if plan.Projection == nil {
		return nil
	}
	finalYear := plan.Projection.YearlyPercentiles[plan.HorizonYears]
	facts := &projectionFacts{
		Savings:                     plan.Savings,
		InvestmentMix:               fmt.Sprintf("%d%% stocks, %d%% bonds", plan.Projection.StockPercent, plan.Projection.BondPercent),
		WeakResult:                  finalYear.P10,
		TypicalResult:               finalYear.P50,
		StrongResult:                finalYear.P90,
		RequiredMonthlyContribution: plan.Projection.RequiredMonthlyContribution,
	}
	if probability := plan.Projection.SuccessProbability; probability != nil {
		facts.ChanceOfReachingTarget = formatChance(*probability)
	}
	return facts
}

// formatChance never says 0% or 100%, since a simulation cannot show certainty.
func formatChance(probability float64) string {
	switch percent := math.Round(probability * 100); {
	case percent < 1:
		return "under 1%"
	case percent > 99:
		return "over 99%"
	default:
		return fmt.Sprintf("%.0f%%", percent)
	}
}
