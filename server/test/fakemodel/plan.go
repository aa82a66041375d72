package fakemodel

import (
	"encoding/json"
	"fmt"

	"covestly/internal/llm"
)

const sampleNotice = "This is sample output from the development model."

type planInput struct {
	Goals         []string `json:"goals"`
	HorizonYears  int      `json:"horizonYears"`
	RiskTolerance string   `json:"riskTolerance"`
	Projection    struct {
		InvestmentMix          string `json:"investmentMix"`
		ChanceOfReachingTarget string `json:"chanceOfReachingTarget"`
	} `json:"projection"`
}

type planStep struct {
	Title  string `json:"title"`
	Detail string `json:"detail"`
}

func buildSamplePlan(request llm.Request) (string, error) {
	var input planInput
	if err := json.Unmarshal(request.Input, &input); err != nil {
		return "", err
	}

	summary := fmt.Sprintf("Over a %d-year horizon, steady saving matters more than taking extra risk.", input.HorizonYears)
	if chance := input.Projection.ChanceOfReachingTarget; chance != "" {
		summary += fmt.Sprintf(" If invested in %s, your chance of reaching the goal is %s.", input.Projection.InvestmentMix, chance)
	}
	steps := []planStep{
		{"Keep six months in cash", "So a bad year never forces a sale."},
		{"Clear high-interest debt", "Paying off a card beats any return that you can count on."},
		{"Automate your monthly saving", fmt.Sprintf("Move it on payday into low-cost, diversified funds that suit %s risk.", input.RiskTolerance)},
	}
	for _, goal := range input.Goals {
		steps = append(steps, planStep{fmt.Sprintf("Put a price on “%s”", goal), "Write down its cost and its date, and track it in an account of its own."})
	}
	steps = append(steps, planStep{"Review once a year", "Rebalance, and raise your saving whenever your pay rises."})

	output, err := json.Marshal(map[string]any{
		"summary":     summary + " " + sampleNotice,
		"steps":       steps,
		"assumptions": []string{"Your income keeps pace with inflation.", "You will not need this money before the horizon ends."},
	})
	return string(output), err
}
