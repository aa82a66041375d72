package valuation

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/llm"
	"covestly/internal/money"
)

func buildOutput(low, mid, high string) string {
	return fmt.Sprintf(`{"isIdentified":true,"assetName":"Dive watch","reasoning":"Good condition.",
		"low":%s,"mid":%s,"high":%s,"confidence":"medium"}`, low, mid, high)
}

func TestApplyOutput_RejectsInvalidOutput(t *testing.T) {
	validOutput := buildOutput("1", "2", "3")
	for name, content := range map[string]string{
		"not JSON":           "About $500",
		"trailing text":      validOutput + " Hope this helps!",
		"empty object":       "{}",
		"low above mid":      buildOutput("10", "9", "11"),
		"mid above high":     buildOutput("1", "10", "9"),
		"negative amount":    buildOutput("-1", "2", "3"),
		"decimal comma":      buildOutput("1", `"7,50"`, "1000"),
		"grouping point":     buildOutput("1", `"48.500"`, "60000"),
		"null amount":        buildOutput("null", "2", "3"),
		"amount of 10^12":    buildOutput("1", "2", "1000000000000"),
		"exponent of 12":     buildOutput("1", "2", "1e12"),
		"exponent overflow":  buildOutput("1", "2", "1e999999999"),
		"unknown confidence": strings.Replace(validOutput, "medium", "certain", 1),
		"blank reasoning":    strings.Replace(validOutput, "Good condition.", " ", 1),
	} {
		t.Run(name, func(t *testing.T) {
			err := applyOutput(&Valuation{Currency: "EUR"}, content, time.Now())

			assert.ErrorIs(t, err, llm.ErrInvalidResponse)
		})
	}
}

func TestApplyOutput_AcceptsEqualAmounts(t *testing.T) {
	valuation := Valuation{Currency: "KWD"}

	require.NoError(t, applyOutput(&valuation, buildOutput("1.234", "1.234", "1.234"), time.Now()))

	assert.Equal(t, Estimate{Low: "1.234", Mid: "1.234", High: "1.234", Confidence: "medium"}, valuation.Estimate)
}

func TestApplyOutput_AcceptsExponentNotation(t *testing.T) {
	valuation := Valuation{Currency: "KWD"}

	require.NoError(t, applyOutput(&valuation, buildOutput("125e-2", "1e6", "9.99999999999999E+11"), time.Now()))

	assert.Equal(t, Estimate{Low: "1.250", Mid: "1000000.000", High: "999999999999.999", Confidence: "medium"}, valuation.Estimate)
}

func TestApplyOutput_TruncatesLongAssetName(t *testing.T) {
	valuation := Valuation{Currency: "USD"}
	content := strings.Replace(buildOutput("1", "2", "3"), "Dive watch", strings.Repeat("税", 200), 1)

	require.NoError(t, applyOutput(&valuation, content, time.Now()))

	assert.Equal(t, strings.Repeat("税", maxTitleLength), valuation.Title)
}

func TestApplyOutput_DropsOldestEstimateFromFullHistory(t *testing.T) {
	valuation := Valuation{Currency: "USD", History: make([]DatedEstimate, maxHistoryCount)}

	require.NoError(t, applyOutput(&valuation, buildOutput("1", "2", "3"), time.Now()))

	assert.Len(t, valuation.History, maxHistoryCount)
	assert.Equal(t, money.Amount("2.00"), valuation.History[0].Mid)
}

func FuzzApplyOutput(f *testing.F) {
	f.Add(buildOutput("1", "2.50", `"3"`))
	f.Add(buildOutput("1e2", `"7,50"`, "-3"))
	f.Fuzz(func(t *testing.T, content string) {
		valuation := Valuation{Currency: "USD"}
		if applyOutput(&valuation, content, time.Now()) != nil {
			require.Equal(t, Valuation{Currency: "USD"}, valuation)
			return
		}
		require.Regexp(t, `^\d+\.\d\d$`, string(valuation.Low))
		require.LessOrEqual(t, valuation.Low.Compare(valuation.Mid), 0)
		require.LessOrEqual(t, valuation.Mid.Compare(valuation.High), 0)
	})
}
