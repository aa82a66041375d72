package operator

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEscapeLine_EscapesOnlyNonGraphicCharacters(t *testing.T) {
	cases := map[string]struct{ line, expected string }{
		"escape sequence":        {"\x1b[2Jclear", `\x1b[2Jclear`},
		"8-bit control":          {"\u009b2J", `\u009b2J`},
		"carriage return":        {"safe\rforged", `safe\rforged`},
		"right-to-left override": {"deal\u202efdp.exe", `deal\u202efdp.exe`},
		"ordinary text":          {"Żółć 税 👍 O'Brien", "Żółć 税 👍 O'Brien"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, escapeLine(testCase.line))
		})
	}
}

func TestEntry_MarksEveryLineOfAValue(t *testing.T) {
	report := entry{heading: "Report 1"}
	report.addField("Details", "first\nReport 2")

	assert.Equal(t, "Report 1\n  Details       | first\n                | Report 2\n", report.String())
}
