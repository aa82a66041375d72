// Package projection simulates the growth of savings held in stocks and bonds.
// It is pure arithmetic; docs/projection.md describes the method.
package projection

import (
	"math"
	"math/rand/v2"
	"slices"
	"sync"
)

const (
	pathCount     = 10_000
	monthsPerYear = 12

	// The seed is fixed, so equal inputs give equal results and saving more never lowers a result.
	randomSeed = 2025

	// RequiredSuccessPercent is the chance that Goal.RequiredMonthlyContribution gives.
	RequiredSuccessPercent = 80
)

// Input is a savings schedule in today's money.
type Input struct {
	InitialBalance      float64
	MonthlyContribution float64
	// TargetAmount is 0 when there is no target.
	TargetAmount float64
	HorizonYears int
	Portfolio    Portfolio
}

// Percentiles are the 10th, 50th and 90th percentile of the balance at the end of a year.
type Percentiles struct {
	P10, P50, P90 float64
}

// Goal relates the final balances to Input.TargetAmount.
type Goal struct {
	SuccessProbability          float64
	RequiredMonthlyContribution float64
}

// Result is the outcome of a simulation.
type Result struct {
	// YearlyPercentiles is indexed by year, from 0 (the initial balance) to Input.HorizonYears.
	YearlyPercentiles []Percentiles
	// Goal is nil when the input has no target.
	Goal *Goal
}

// path is one sequence of returns. Its balance is linear in the initial balance and in the
// monthly contribution, so it stores the coefficient of each.
type path struct {
	initialBalanceFactor float64
	contributionFactor   float64
}

// advanceYear applies 12 months of monthGrowth, with a contribution at each month's end.
func (p *path) advanceYear(monthGrowth float64) {
	quarterGrowth := monthGrowth * monthGrowth * monthGrowth
	halfYearGrowth := quarterGrowth * quarterGrowth
	yearGrowth := halfYearGrowth * halfYearGrowth
	// The sum of monthGrowth^0 to monthGrowth^11, factored so that it needs no loop or division.
	annuityFactor := (1 + monthGrowth + monthGrowth*monthGrowth) * (1 + quarterGrowth) * (1 + halfYearGrowth)

	p.initialBalanceFactor *= yearGrowth
	p.contributionFactor = p.contributionFactor*yearGrowth + annuityFactor
}

func (p *path) getBalance(initialBalance, monthlyContribution float64) float64 {
	return initialBalance*p.initialBalanceFactor + monthlyContribution*p.contributionFactor
}

// drawMonthGrowths fills monthGrowths with one year's draws, each spread evenly over 12 months.
func drawMonthGrowths(monthGrowths []float64, portfolio Portfolio, random *rand.Rand) {
	for index := range monthGrowths {
		logReturn := portfolio.MeanLogReturn + portfolio.StandardDeviation*random.NormFloat64()
		monthGrowths[index] = math.Exp(logReturn / monthsPerYear)
	}
}

// Simulate runs 10,000 paths. input.HorizonYears must be at least 1.
func Simulate(input Input) Result {
	random := rand.New(rand.NewPCG(randomSeed, randomSeed)) //nolint:gosec // The simulation must be reproducible.
	paths := slices.Repeat([]path{{initialBalanceFactor: 1}}, pathCount)
	monthGrowths := make([]float64, pathCount)
	result := Result{YearlyPercentiles: make([]Percentiles, input.HorizonYears+1)}
	result.YearlyPercentiles[0] = Percentiles{P10: input.InitialBalance, P50: input.InitialBalance, P90: input.InitialBalance}

	// Drawing year by year gives a longer horizon the same early years as a shorter one.
	var selections sync.WaitGroup
	for year := 1; year <= input.HorizonYears; year++ {
		drawMonthGrowths(monthGrowths, input.Portfolio, random)
		balances := make([]float64, pathCount)
		for index := range paths {
			paths[index].advanceYear(monthGrowths[index])
			balances[index] = paths[index].getBalance(input.InitialBalance, input.MonthlyContribution)
		}
		// Selecting takes about as long as drawing, so it runs while the next year is drawn.
		selections.Go(func() { result.YearlyPercentiles[year] = selectPercentiles(balances) })
	}
	selections.Wait()
	if input.TargetAmount > 0 {
		result.Goal = evaluateGoal(input, paths)
	}
	return result
}

func evaluateGoal(input Input, paths []path) *Goal {
	successCount := 0
	breakEvenContributions := make([]float64, len(paths))
	for index, path := range paths {
		if path.getBalance(input.InitialBalance, input.MonthlyContribution) >= input.TargetAmount {
			successCount++
		}
		shortfall := max(0, input.TargetAmount-input.InitialBalance*path.initialBalanceFactor)
		breakEvenContributions[index] = shortfall / path.contributionFactor
	}
	return &Goal{
		SuccessProbability:          float64(successCount) / float64(len(paths)),
		RequiredMonthlyContribution: selectByRank(breakEvenContributions, len(paths)*RequiredSuccessPercent/100),
	}
}
