package plan

import (
	"cmp"
	"math"

	"covestly/internal/apperror"
	"covestly/internal/money"
	"covestly/internal/projection"
)

// ProjectionInput holds amounts as the client sent them. An absent value is empty.
type ProjectionInput struct {
	Currency            string
	InitialBalance      string
	MonthlyContribution string
	TargetAmount        string
	HorizonYears        int
	Risk                projection.Risk
}

// Savings holds validated amounts. TargetAmount is empty when there is no target.
type Savings struct {
	Currency            money.Currency `json:"currency"`
	InitialBalance      money.Amount   `json:"initialBalance"`
	MonthlyContribution money.Amount   `json:"monthlyContribution"`
	TargetAmount        money.Amount   `json:"targetAmount,omitempty"`
}

// Projection is a simulation's result as amounts. A plan stores it, so that the chart keeps
// agreeing with the text that was written from it.
type Projection struct {
	StockPercent      int                 `json:"stockPercent"`
	BondPercent       int                 `json:"bondPercent"`
	YearlyPercentiles []YearlyPercentiles `json:"yearlyPercentiles"`
	// The last two fields are set only with a target.
	SuccessProbability          *float64     `json:"successProbability,omitempty"`
	RequiredMonthlyContribution money.Amount `json:"requiredMonthlyContribution,omitempty"`
}

// YearlyPercentiles is the range of the balance after Year years.
type YearlyPercentiles struct {
	Year int          `json:"year"`
	P10  money.Amount `json:"p10"`
	P50  money.Amount `json:"p50"`
	P90  money.Amount `json:"p90"`
}

// CalculateProjection returns the projection of input, or a field error. It stores nothing.
func CalculateProjection(input ProjectionInput) (*Projection, error) {
	savings, err := parseSavings(input)
	if err != nil {
		return nil, err
	}
	return projectSavings(savings, input.HorizonYears, input.Risk)
}

func (input ProjectionInput) hasAmounts() bool {
	return input.InitialBalance != "" || input.MonthlyContribution != "" || input.TargetAmount != ""
}

func parseSavings(input ProjectionInput) (Savings, error) {
	currency, err := money.ParseCurrency(input.Currency)
	if err != nil {
		return Savings{}, err
	}
	savings := Savings{Currency: currency}
	if savings.InitialBalance, err = currency.ParseAmount("initialBalance", cmp.Or(input.InitialBalance, "0")); err != nil {
		return Savings{}, err
	}
	if savings.MonthlyContribution, err = currency.ParseAmount("monthlyContribution", cmp.Or(input.MonthlyContribution, "0")); err != nil {
		return Savings{}, err
	}
	if input.TargetAmount == "" {
		return savings, nil
	}
	if savings.TargetAmount, err = currency.ParseAmount("targetAmount", input.TargetAmount); err != nil {
		return Savings{}, err
	}
	if savings.TargetAmount.IsZero() {
		return Savings{}, apperror.NewFieldError("targetAmount", apperror.FieldOutOfRange, "targetAmount must be greater than 0, got %s", input.TargetAmount)
	}
	return savings, nil
}

func projectSavings(savings Savings, horizonYears int, risk projection.Risk) (*Projection, error) {
	portfolio, err := projection.GetPortfolio(risk)
	if err != nil {
		return nil, err
	}
	simulation := projection.Simulate(projection.Input{
		InitialBalance:      savings.InitialBalance.Float64(),
		MonthlyContribution: savings.MonthlyContribution.Float64(),
		TargetAmount:        savings.TargetAmount.Float64(),
		HorizonYears:        horizonYears,
		Portfolio:           portfolio,
	})

	result := &Projection{StockPercent: portfolio.StockPercent, BondPercent: portfolio.BondPercent}
	for year, percentiles := range simulation.YearlyPercentiles {
		result.YearlyPercentiles = append(result.YearlyPercentiles, YearlyPercentiles{
			Year: year,
			P10:  savings.Currency.RoundFloat(percentiles.P10),
			P50:  savings.Currency.RoundFloat(percentiles.P50),
			P90:  savings.Currency.RoundFloat(percentiles.P90),
		})
	}
	if goal := simulation.Goal; goal != nil {
		result.SuccessProbability = &goal.SuccessProbability
		// Rounded up to a whole unit, so that saving this amount gives at least the stated chance.
		result.RequiredMonthlyContribution = savings.Currency.RoundFloat(math.Ceil(goal.RequiredMonthlyContribution))
	}
	return result, nil
}
