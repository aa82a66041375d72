package projection

import "fmt"

// Risk is a member's risk tolerance.
type Risk string

// The risk tolerances.
const (
	RiskLow    Risk = "low"
	RiskMedium Risk = "medium"
	RiskHigh   Risk = "high"
)

// Portfolio is a mix of stocks and bonds with the distribution of its yearly real log return.
type Portfolio struct {
	StockPercent      int
	BondPercent       int
	MeanLogReturn     float64
	StandardDeviation float64
}

// docs/projection.md gives the sources of these figures.
var portfolios = map[Risk]Portfolio{
	RiskLow:    {StockPercent: 30, BondPercent: 70, MeanLogReturn: 0.0219, StandardDeviation: 0.0850},
	RiskMedium: {StockPercent: 60, BondPercent: 40, MeanLogReturn: 0.0311, StandardDeviation: 0.1183},
	RiskHigh:   {StockPercent: 85, BondPercent: 15, MeanLogReturn: 0.0386, StandardDeviation: 0.1585},
}

// GetPortfolio returns the portfolio that represents risk, or an error when risk is unknown.
func GetPortfolio(risk Risk) (Portfolio, error) {
	portfolio, found := portfolios[risk]
	if !found {
		return Portfolio{}, fmt.Errorf("risk must be low, medium or high, got %q", risk)
	}
	return portfolio, nil
}
