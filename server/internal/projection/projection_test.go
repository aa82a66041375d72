package projection

import (
	"math"
	"slices"
	"testing"

	"covestly/test/testproperty"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

const (
	amountTolerance      = 0.03
	probabilityTolerance = 0.02
)

func TestMain(m *testing.M) {
	testproperty.RunWithFixedSeed(m)
}

func buildRetirementInput() Input {
	return Input{
		InitialBalance:      240_000,
		MonthlyContribution: 2_500,
		TargetAmount:        900_000,
		HorizonYears:        20,
		Portfolio:           portfolios[RiskMedium],
	}
}

func TestSimulate_MatchesReferencePercentiles(t *testing.T) {
	testCases := map[string]struct {
		input    Input
		expected Percentiles
	}{
		"low risk, closed form": {
			Input{InitialBalance: 100_000, HorizonYears: 20, Portfolio: portfolios[RiskLow]},
			Percentiles{P10: 95_203, P50: 154_960, P90: 252_227},
		},
		"medium risk, closed form": {
			Input{InitialBalance: 100_000, HorizonYears: 20, Portfolio: portfolios[RiskMedium]},
			Percentiles{P10: 94_553, P50: 186_265, P90: 366_933},
		},
		"with contributions, 2 million paths": {
			buildRetirementInput(),
			Percentiles{P10: 803_600, P50: 1_294_400, P90: 2_161_700},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := Simulate(testCase.input).YearlyPercentiles[20]

			assert.InEpsilon(t, testCase.expected.P10, actual.P10, amountTolerance)
			assert.InEpsilon(t, testCase.expected.P50, actual.P50, amountTolerance)
			assert.InEpsilon(t, testCase.expected.P90, actual.P90, amountTolerance)
		})
	}
}

func TestSimulate_MatchesReferenceGoal(t *testing.T) {
	goal := Simulate(buildRetirementInput()).Goal

	assert.InDelta(t, 0.833, goal.SuccessProbability, probabilityTolerance)
	assert.InEpsilon(t, 2_335, goal.RequiredMonthlyContribution, amountTolerance)
}

func TestSimulate_EqualsFutureValueWithZeroDeviation(t *testing.T) {
	portfolio := Portfolio{MeanLogReturn: 12 * math.Log1p(0.05/12)}

	result := Simulate(Input{InitialBalance: 100, MonthlyContribution: 100, HorizonYears: 10, Portfolio: portfolio})

	assert.InDelta(t, 15_692.93, result.YearlyPercentiles[10].P50, 0.005)
}

func TestSimulate_IsDeterministic(t *testing.T) {
	firstResult := Simulate(buildRetirementInput())

	assert.Equal(t, firstResult, Simulate(buildRetirementInput()))
}

func TestSimulate_HigherContributionRaisesEveryPercentile(t *testing.T) {
	input := buildRetirementInput()
	before := Simulate(input)

	input.MonthlyContribution++
	after := Simulate(input)

	for year := 1; year <= input.HorizonYears; year++ {
		assert.Greater(t, after.YearlyPercentiles[year].P10, before.YearlyPercentiles[year].P10)
		assert.Greater(t, after.YearlyPercentiles[year].P50, before.YearlyPercentiles[year].P50)
		assert.Greater(t, after.YearlyPercentiles[year].P90, before.YearlyPercentiles[year].P90)
	}
}

func TestSimulate_RequiredContributionGivesEightyPercent(t *testing.T) {
	input := buildRetirementInput()
	input.MonthlyContribution = Simulate(input).Goal.RequiredMonthlyContribution

	assert.InDelta(t, 0.8, Simulate(input).Goal.SuccessProbability, 0.0002)
}

func TestSimulate_RequiresNoContributionWhenInitialBalanceSuffices(t *testing.T) {
	input := buildRetirementInput()
	input.TargetAmount = 1_000

	assert.Zero(t, Simulate(input).Goal.RequiredMonthlyContribution)
}

func TestSimulate_HasNoGoalWithoutTarget(t *testing.T) {
	input := buildRetirementInput()
	input.TargetAmount = 0

	assert.Nil(t, Simulate(input).Goal)
}

func TestGetPortfolio_RejectsUnknownRisk(t *testing.T) {
	_, err := GetPortfolio("extreme")

	assert.ErrorContains(t, err, `got "extreme"`)
}

func TestSelectPercentiles_AgreesWithSorting(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		values := rapid.SliceOfN(rapid.Float64Range(0, 10), 2, 200).Draw(t, "values")
		sorted := slices.Sorted(slices.Values(values))
		expected := Percentiles{P10: sorted[len(sorted)/10], P50: sorted[len(sorted)/2], P90: sorted[len(sorted)*9/10]}

		require.Equal(t, expected, selectPercentiles(values))
	})
}

func BenchmarkSimulate_FiftyYears(b *testing.B) {
	input := buildRetirementInput()
	input.HorizonYears = 50
	for b.Loop() {
		Simulate(input)
	}
}
