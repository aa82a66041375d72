// Package money represents non-negative amounts as exact decimal strings.
package money

import (
	"math/big"
	"regexp"
	"strconv"
	"strings"

	"github.com/bojanz/currency"

	"covestly/internal/apperror"
)

// Currency is an ISO 4217 code. ParseCurrency returns a valid one.
type Currency string

// Amount is a decimal with exactly the fraction digits of its currency: "7.50" in EUR, "120000"
// in JPY, "1.234" in KWD. The API and the database hold the same text.
type Amount string

var amountPattern = regexp.MustCompile(`^[0-9]{1,12}(\.[0-9]{1,4})?$`)

// ParseCurrency returns a field error for "currency" unless code is an active ISO 4217 code.
func ParseCurrency(code string) (Currency, error) {
	if _, found := currency.GetDigits(code); !found {
		return "", apperror.NewFieldError("currency", apperror.FieldInvalid, "currency must be an ISO 4217 code, got %q", code)
	}
	return Currency(code), nil
}

// ParseAmount accepts only digits and one decimal point, because "7,50" has no single meaning,
// and it never rounds. Its error is a field error for field.
func (c Currency) ParseAmount(field, text string) (Amount, error) {
	if !amountPattern.MatchString(text) {
		return "", apperror.NewFieldError(field, apperror.FieldInvalid,
			"%s must be a non-negative decimal below 10^12 with a point and no grouping, got %.32q", field, text)
	}
	_, fraction, _ := strings.Cut(text, ".")
	digitCount := c.getFractionDigitCount()
	// "120000.00" in JPY loses nothing. "48.500" in EUR is refused, since it may mean 48500.
	if len(strings.TrimRight(fraction, "0")) > digitCount || len(fraction) > max(digitCount, 2) {
		return "", apperror.NewFieldError(field, apperror.FieldInvalid,
			"%s must have at most %d fraction digits in %s, got %q", field, digitCount, c, text)
	}
	return c.formatRational(Amount(text).toRational()), nil
}

// RoundFloat returns the amount nearest to value, which must be finite and not negative.
func (c Currency) RoundFloat(value float64) Amount {
	return Amount(strconv.FormatFloat(value, 'f', c.getFractionDigitCount(), 64))
}

// SumAmounts returns the exact sum of amounts in this currency.
func (c Currency) SumAmounts(amounts ...Amount) Amount {
	sum := new(big.Rat)
	for _, amount := range amounts {
		sum.Add(sum, amount.toRational())
	}
	return c.formatRational(sum)
}

func (c Currency) getFractionDigitCount() int {
	digitCount, _ := currency.GetDigits(string(c))
	return int(digitCount)
}

func (c Currency) formatRational(value *big.Rat) Amount {
	return Amount(value.FloatString(c.getFractionDigitCount()))
}

// Compare returns -1, 0 or 1 as a is less than, equal to or greater than other.
func (a Amount) Compare(other Amount) int {
	return a.toRational().Cmp(other.toRational())
}

// IsZero reports whether a is 0.
func (a Amount) IsZero() bool {
	return a.toRational().Sign() == 0
}

// Float64 returns the nearest float, for simulation only.
func (a Amount) Float64() float64 {
	value, _ := a.toRational().Float64()
	return value
}

// toRational returns 0 for the empty Amount, which stands for an absent one.
func (a Amount) toRational() *big.Rat {
	if value, isValid := new(big.Rat).SetString(string(a)); isValid {
		return value
	}
	return new(big.Rat)
}
