package money_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"covestly/internal/money"
	"covestly/test/testproperty"
)

const usd = money.Currency("USD")

func TestMain(m *testing.M) {
	testproperty.RunWithFixedSeed(m)
}

func TestParseCurrency_RejectsUnknownCode(t *testing.T) {
	for _, code := range []string{"", "usd", "ZZZ", "DOLLAR"} {
		_, err := money.ParseCurrency(code)

		assert.Error(t, err, code)
	}
}

func TestParseAmount_UsesFractionDigitsOfCurrency(t *testing.T) {
	testCases := []struct {
		currency money.Currency
		text     string
		expected money.Amount
	}{
		{"JPY", "120000", "120000"},
		{"JPY", "120000.00", "120000"},
		{"KWD", "1.234", "1.234"},
		{"EUR", "7.5", "7.50"},
		{"USD", "010", "10.00"},
	}
	for _, testCase := range testCases {
		amount, err := testCase.currency.ParseAmount("amount", testCase.text)

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, amount)
	}
}

func TestParseAmount_RejectsOtherNotations(t *testing.T) {
	for _, text := range []string{"", "7,50", "1,000", "48.500", "-1", "+1", "1e3", "1/2", "0x10", ".5", "5.", "$5", " 5", "5\n", "NaN", "٥"} {
		_, err := usd.ParseAmount("amount", text)

		assert.Error(t, err, "%q", text)
	}
}

func TestParseAmount_RejectsFractionFinerThanCurrency(t *testing.T) {
	_, err := money.Currency("JPY").ParseAmount("amount", "1.5")

	assert.ErrorContains(t, err, "at most 0 fraction digits in JPY")
}

func TestParseAmount_RejectsOneTrillion(t *testing.T) {
	_, err := usd.ParseAmount("amount", "1000000000000")

	assert.ErrorContains(t, err, "below 10^12")
}

func TestParseAmount_KeepsValueOrRefusesIt(t *testing.T) {
	digitCounts := map[money.Currency]int{"JPY": 0, "USD": 2, "KWD": 3}
	rapid.Check(t, func(t *rapid.T) {
		currency := rapid.SampledFrom([]money.Currency{"JPY", "USD", "KWD"}).Draw(t, "currency")
		whole := rapid.Int64Range(0, 1e12-1).Draw(t, "whole")
		fraction := rapid.StringMatching(`[05]{1,4}`).Draw(t, "fraction")

		amount, err := currency.ParseAmount("amount", fmt.Sprintf("%d.%s", whole, fraction))

		mayBeGrouping := len(fraction) > 2 && len(fraction) > digitCounts[currency]
		if mayBeGrouping || len(strings.TrimRight(fraction, "0")) > digitCounts[currency] {
			require.Error(t, err)
			return
		}
		require.NoError(t, err)
		expected := fmt.Sprintf("%d.%s", whole, (fraction + "000")[:digitCounts[currency]])
		require.Equal(t, money.Amount(strings.TrimSuffix(expected, ".")), amount)
	})
}

func TestSumAmounts_EqualsSumOfCents(t *testing.T) {
	formatCents := func(cents int64) string { return fmt.Sprintf("%d.%02d", cents/100, cents%100) }
	rapid.Check(t, func(t *rapid.T) {
		var amounts []money.Amount
		var totalCents int64
		for _, cents := range rapid.SliceOf(rapid.Int64Range(0, 1e14-1)).Draw(t, "cents") {
			amount, err := usd.ParseAmount("amount", formatCents(cents))
			require.NoError(t, err)
			amounts = append(amounts, amount)
			totalCents += cents
		}

		require.Equal(t, money.Amount(formatCents(totalCents)), usd.SumAmounts(amounts...))
	})
}

func TestCompare_OrdersByValue(t *testing.T) {
	assert.Negative(t, money.Amount("9.00").Compare("10.00"))
}

func TestRoundFloat_UsesFractionDigitsOfCurrency(t *testing.T) {
	assert.Equal(t, money.Amount("1235"), money.Currency("JPY").RoundFloat(1234.56))
}
