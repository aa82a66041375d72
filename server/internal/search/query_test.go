package search_test

import (
	"strings"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/database"
	"covestly/internal/search"
	"covestly/test/testdb"
)

func isMatch(t *testing.T, db *database.DB, text, input string) bool {
	t.Helper()
	row := db.Read(t.Context()).Table("(SELECT ? AS search_text) AS texts", search.BuildText(text))
	isFound, err := database.Exists(row.Scopes(search.ParseQuery(input).MatchColumn("search_text")))
	require.NoError(t, err)
	return isFound
}

func TestQuery_Matches(t *testing.T) {
	testCases := []struct{ name, text, input string }{
		{"another letter case", "Elena Soto", "ELENA"},
		{"a word prefix", "Elena Soto", "sot"},
		{"words in another order", "Elena Soto", "soto el"},
		{"text with accents", "Zeznanie żółć", "zolc"},
		{"input with decomposed accents", "Jose", "Jose\u0301"},
		{"the German sharp s", "Straße", "strasse"},
		{"the Turkish dotted capital I", "İpek Yılmaz", "ipek yilmaz"},
		{"full-width letters", "ＲＥＩＴ", "reit"},
		{"a hyphenated word without its hyphen", "Schedule K-1", "k1"},
		{"a plain word with a hyphen", "Schedule k1", "K-1"},
		{"a compound typed as separate words", "401(k)", "401 k"},
		{"a later part of a compound", "Jean-Luc", "luc"},
		{"a number inside a file name", "return2024.pdf", "2024"},
		{"a typographic apostrophe", "O’Brien", "o'brien"},
		{"an ampersand", "AT&T", "at&t"},
		{"a handle typed with an at sign", "dana_k", "@dana_k"},
		{"an SQL keyword", "stocks and bonds", "AND"},
		{"the middle of Chinese text", "我喜欢房地产投资", "地产"},
		{"one Chinese character", "税务申报", "务"},
		{"a long Japanese phrase", "私はインデックスファンドが好きです", "インデックスファンドが好き"},
		{"the middle of Thai text", "การลงทุนระยะยาว", "ลงทุน"},
		{"a Latin word inside Chinese text", "投资REIT基金", "reit"},
		{"an emoticon", "Missed the dip :(", ":("},
		{"a quotation mark", `They call me "Buy and hold."`, `"`},
		{"a percent sign", "Targeting 12% a year", "%"},
		{"a number with its percent sign", "Targeting 12% a year", "12%"},
		{"an emoji", "Landlord🏠", "🏠"},
		{"input with a byte-order mark and a line ending", "Elena", "\ufeff elena\r\n"},
		{"blank input", "Elena", "  "},
	}
	db := testdb.Open(t, clockwork.NewFakeClock())
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.True(t, isMatch(t, db, testCase.text, testCase.input))
		})
	}
}

func TestQuery_DoesNotMatch(t *testing.T) {
	testCases := []struct{ name, text, input string }{
		{"the middle of a Latin word", "Elena", "lena"},
		{"only one of two words", "Elena Soto", "elena kim"},
		{"an absent emoticon", "Bought the dip :)", ":("},
		{"an absent quotation mark", "Elena", `"`},
		{"a percent sign as a wildcard", "Elena", "%"},
		{"a trailing percent sign as a wildcard", "Elena", "el%"},
		{"an underscore as a wildcard", "Elena", "_"},
		{"an asterisk as a wildcard", "Elena", "el*"},
		{"kana without its voicing mark", "ガス", "カス"},
		{"Hindi with another vowel sign", "किताब", "कुताब"},
	}
	db := testdb.Open(t, clockwork.NewFakeClock())
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.False(t, isMatch(t, db, testCase.text, testCase.input))
		})
	}
}

func TestParseQuery_IsEmptyForInvisibleInput(t *testing.T) {
	assert.True(t, search.ParseQuery(" \t\u200b\x00").IsEmpty())
}

func FuzzParseQuery_FindsItsOwnText(f *testing.F) {
	for _, seed := range []string{
		"K-1", ":(", `"`, "%", "O'Brien", "@jane", "AT&T", "żółć 税", "C++", "👩‍👩‍👧", "\xff\x00", strings.Repeat("a-", 100),
	} {
		f.Add(seed)
	}
	db := testdb.Open(f, clockwork.NewFakeClock())
	f.Fuzz(func(t *testing.T, text string) {
		assert.True(t, isMatch(t, db, text, text))
	})
}
