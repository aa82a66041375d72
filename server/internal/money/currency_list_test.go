package money_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/bojanz/currency"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// src/utils/currencies.test.ts compares the app's currency picker with the same file.
func TestCurrencies_EqualTheListOfTheApp(t *testing.T) {
	content, err := os.ReadFile("testdata/fraction_digits.json")
	require.NoError(t, err)
	var expectedDigits map[string]uint8
	require.NoError(t, json.Unmarshal(content, &expectedDigits))

	acceptedDigits := map[string]uint8{}
	for _, code := range currency.GetCurrencyCodes() {
		acceptedDigits[code], _ = currency.GetDigits(code)
	}

	assert.Equal(t, expectedDigits, acceptedDigits)
}
