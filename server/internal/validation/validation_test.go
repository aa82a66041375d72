package validation

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/apperror"
)

const specification = `
openapi: 3.0.3
components:
  schemas:
    Title: { type: string, minLength: 2, maxLength: 3 }
    Draft:
      type: object
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/Title' }
        subtitle: { nullable: true, allOf: [{ $ref: '#/components/schemas/Title' }] }
        tags: { type: array, items: { $ref: '#/components/schemas/Title' } }
        year: { type: integer, maximum: 2100 }
`

type draft struct {
	Title    string   `json:"title"`
	Subtitle *string  `json:"subtitle"`
	Tags     []string `json:"tags"`
	Year     int      `json:"year"`
}

func decodeDraft(t testing.TB, data string) (draft, error) {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromData([]byte(specification))
	require.NoError(t, err)
	var decoded draft
	err = NewValidator(document).DecodeJSON("Draft", []byte(data), &decoded)
	return decoded, err
}

func TestNormalizeText_ReturnsTheStoredForm(t *testing.T) {
	for input, expected := range map[string]string{
		" \u00a0padded\t\n":  "padded",
		"one\r\ntwo\rthree":  "one\ntwo\nthree",
		"\uFEFFmarked":       "marked",
		"Jose\u0301":         "José",
		"nul\x00l\tcell":     "null\tcell",
		"bad\xffbyte":        "bad\uFFFDbyte",
		"👩\u200d💻 stays one": "👩\u200d💻 stays one",
	} {
		assert.Equal(t, expected, NormalizeText(input))
	}
}

func FuzzNormalizeText_IsIdempotent(f *testing.F) {
	f.Add("\uFEFF e\x00\u0301\r\n")
	f.Fuzz(func(t *testing.T, text string) {
		normalized := NormalizeText(text)
		assert.Equal(t, normalized, NormalizeText(normalized))
	})
}

func TestDecodeJSON_MeasuresNormalizedText(t *testing.T) {
	decoded, err := decodeDraft(t, `{"title": " Zoe\u0308 ", "subtitle": " 😀😀😀 ", "tags": [" ab\r\n"], "year": 2025}`)

	require.NoError(t, err)
	assert.Equal(t, draft{Title: "Zoë", Subtitle: new("😀😀😀"), Tags: []string{"ab"}, Year: 2025}, decoded)
}

func TestDecodeJSON_ReportsEveryInvalidField(t *testing.T) {
	_, err := decodeDraft(t, `{"subtitle": "abcd", "tags": ["ab", "c"], "year": 2101}`)

	require.ErrorIs(t, err, apperror.ErrValidation)
	assert.Equal(t, []apperror.FieldError{
		{Field: "subtitle", Code: "too_long", Message: "subtitle: maximum string length is 3, got 4"},
		{Field: "tags.1", Code: "too_short", Message: "tags.1: minimum string length is 2, got 1"},
		{Field: "title", Code: "required", Message: `title: property "title" is missing`},
		{Field: "year", Code: "out_of_range", Message: "year: number must be at most 2100, got 2101"},
	}, apperror.From(err).FieldErrors)
}

func TestDecodeJSON_RefusesNumberOutsideItsType(t *testing.T) {
	_, err := decodeDraft(t, `{"title": "ab", "year": -1e30}`)

	assert.ErrorIs(t, err, apperror.ErrValidation)
}

func TestParseParameter_ChecksDeclaredType(t *testing.T) {
	limit := openapi3.NewQueryParameter("limit").WithSchema(openapi3.NewIntegerSchema().WithMax(100))

	text, err := ParseParameter(limit, "100")

	require.NoError(t, err)
	assert.Equal(t, "100", text)
	for _, invalidText := range []string{"101", "1.5", "ten"} {
		_, err := ParseParameter(limit, invalidText)
		require.ErrorIs(t, err, apperror.ErrValidation, invalidText)
	}
}
