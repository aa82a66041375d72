package valuation

import (
	"cmp"
	"context"
	"slices"

	"covestly/internal/money"
)

// CurrencyTotal sums the latest estimates that are in one currency.
type CurrencyTotal struct {
	Currency       money.Currency
	ValuationCount int
	Low, Mid, High money.Amount
	// Categories is sorted by Mid, largest first.
	Categories []CategoryTotal
}

// CategoryTotal is one category's part of CurrencyTotal.Mid.
type CategoryTotal struct {
	Category string
	Mid      money.Amount
}

// GetTotals returns one total for each currency, the most used first. It sums in Go, because
// SQLite would sum decimal text as floats.
func (s *Service) GetTotals(ctx context.Context) ([]CurrencyTotal, error) {
	var valuations []Valuation
	err := s.db.Read(ctx).Select("currency", "category", "low", "mid", "high").Where("mid <> ''").Find(&valuations).Error
	if err != nil {
		return nil, err
	}

	valuationsByCurrency := map[money.Currency][]Valuation{}
	for _, valuation := range valuations {
		valuationsByCurrency[valuation.Currency] = append(valuationsByCurrency[valuation.Currency], valuation)
	}
	var totals []CurrencyTotal
	for currency, group := range valuationsByCurrency {
		totals = append(totals, sumValuations(currency, group))
	}
	slices.SortFunc(totals, func(a, b CurrencyTotal) int {
		return cmp.Or(cmp.Compare(b.ValuationCount, a.ValuationCount), cmp.Compare(a.Currency, b.Currency))
	})
	return totals, nil
}

func sumValuations(currency money.Currency, valuations []Valuation) CurrencyTotal {
	var lows, mids, highs []money.Amount
	midsByCategory := map[string][]money.Amount{}
	for _, valuation := range valuations {
		lows, mids, highs = append(lows, valuation.Low), append(mids, valuation.Mid), append(highs, valuation.High)
		midsByCategory[valuation.Category] = append(midsByCategory[valuation.Category], valuation.Mid)
	}

	total := CurrencyTotal{
		Currency:       currency,
		ValuationCount: len(valuations),
		Low:            currency.SumAmounts(lows...),
		Mid:            currency.SumAmounts(mids...),
		High:           currency.SumAmounts(highs...),
	}
	for category, categoryMids := range midsByCategory {
		total.Categories = append(total.Categories, CategoryTotal{Category: category, Mid: currency.SumAmounts(categoryMids...)})
	}
	slices.SortFunc(total.Categories, func(a, b CategoryTotal) int {
		return cmp.Or(b.Mid.Compare(a.Mid), cmp.Compare(a.Category, b.Category))
	})
	return total
}
