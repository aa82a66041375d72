package main

import (
	"context"
	"time"

	"gorm.io/gorm"

	"covestly/internal/aijob"
	"covestly/internal/database"
	"covestly/internal/plan"
	"covestly/internal/projection"
)

func seedPlans(ctx context.Context, s *seeder) error {
	plans := []plan.Plan{buildRetirementPlan(), buildCollegePlan(), buildRentalPlan()}
	for index := range plans {
		sample := &plans[index]
		if sample.Status == aijob.StatusFailed {
			continue
		}
		sample.GeneratedAt = &sample.CreatedAt
		var err error
		sample.Projection, err = plan.CalculateProjection(plan.ProjectionInput{
			Currency:            string(sample.Currency),
			InitialBalance:      string(sample.InitialBalance),
			MonthlyContribution: string(sample.MonthlyContribution),
			TargetAmount:        string(sample.TargetAmount),
			HorizonYears:        sample.HorizonYears,
			Risk:                sample.Risk,
		})
		if err != nil {
			return err
		}
	}
	return s.app.DB.Write(database.WithOwner(ctx, s.members["alex"].ID), func(tx *gorm.DB) error {
		return tx.Create(&plans).Error
	})
}

func buildFinishedJob(ageInDays int) aijob.Job {
	createdAt := time.Now().UTC().AddDate(0, 0, -ageInDays)
	return aijob.Job{ID: database.NewID(), Status: aijob.StatusReady, AttemptID: database.NewID(), RequestedAt: createdAt, CreatedAt: createdAt}
}

func buildRetirementPlan() plan.Plan {
	return plan.Plan{
		Job:          buildFinishedJob(3),
		Title:        "Retire at 60",
		Scenario:     "I am 40, work as an engineer and own a duplex that I rent out. I put 8% into my 401(k), and my employer matches up to 12%.",
		Goals:        []string{"Retire early", "Keep the duplex"},
		HorizonYears: 20,
		Risk:         projection.RiskMedium,
		Savings:      plan.Savings{Currency: "USD", InitialBalance: "240000.00", MonthlyContribution: "2500.00", TargetAmount: "900000.00"},
		Summary:      "You’re in a good position. Steady saving matters more here than taking extra risk.",
		Steps: []plan.Step{
			{Title: "Keep six months in cash", Detail: "So a bad year never forces a sale.", IsDone: true},
			{Title: "Raise your 401(k) to 12%", Detail: "Gets the full employer match."},
			{Title: "Set aside a repair reserve", Detail: "A tenth of the duplex’s rent covers a roof or a vacancy.", IsDone: true},
			{Title: "Automate $2,500 a month", Detail: "Move it on payday into broad, low-cost index funds.", IsDone: true},
			{Title: "Add umbrella insurance", Detail: "A landlord’s liability can exceed a standard policy.", IsDone: true},
			{Title: "Budget health cover from 60 to 65", Detail: "It is the largest cost of retiring before Medicare."},
			{Title: "Rebalance every January", Detail: "Return to 60% stocks and 40% bonds."},
		},
		Assumptions: []string{
			"Your saving rises with inflation.",
			"The duplex and its rent are not part of the projection.",
			"You make no withdrawals before 60.",
		},
	}
}

func buildCollegePlan() plan.Plan {
	return plan.Plan{
		Job:          buildFinishedJob(12),
		Title:        "College fund",
		Scenario:     "My daughter is 6. I would like to cover four years at a state university without loans.",
		Goals:        []string{"Pay for college"},
		HorizonYears: 12,
		Risk:         projection.RiskLow,
		Savings:      plan.Savings{Currency: "USD", InitialBalance: "18000.00", MonthlyContribution: "550.00", TargetAmount: "110000.00"},
		Summary:      "The goal is within reach, with little to spare. A small increase now is easier than a large one later.",
		Steps: []plan.Step{
			{Title: "Open a 529 account", Detail: "Check first whether your state gives a deduction for its own plan.", IsDone: true},
			{Title: "Add $100 to the monthly transfer", Detail: "It gives you a margin for weak markets."},
			{Title: "Direct gifts to the account", Detail: "Birthday money has twelve years to grow."},
			{Title: "Move to cash from age 15", Detail: "Tuition cannot wait for a market to recover."},
		},
		Assumptions: []string{"Tuition rises with inflation.", "She receives no grant or scholarship."},
	}
}

func buildRentalPlan() plan.Plan {
	job := buildFinishedJob(20)
	job.Status, job.FailureReason = aijob.StatusFailed, aijob.ReasonModelUnavailable
	return plan.Plan{
		Job:          job,
		Title:        "Sell or keep the rental",
		Scenario:     "The duplex needs a new roof within three years, and a neighbor has offered to buy it.",
		Goals:        []string{"Decide on the offer", "Keep my rental income"},
		HorizonYears: 10,
		Risk:         projection.RiskMedium,
	}
}
