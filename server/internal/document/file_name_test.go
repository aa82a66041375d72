package document

import (
	"path/filepath"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func createPDFDocument(name string) Document {
	return Document{Name: name, MimeType: "application/pdf"}
}

func TestGetFileName_IsSafeAndHasTheExtensionOfItsType(t *testing.T) {
	testCases := map[string]struct{ name, expected string }{
		"keeps accents and other scripts":    {"Zeznanie żółć 税.pdf", "Zeznanie żółć 税.pdf"},
		"appends the extension":              {"Form 1040 v1.2", "Form 1040 v1.2.pdf"},
		"corrects a wrong extension":         {"scan.JPG", "scan.pdf"},
		"removes path traversal":             {"../x", "_x.pdf"},
		"replaces forbidden characters":      {"Q1: a\\b?\n", "Q1_ a_b__.pdf"},
		"replaces a right-to-left override":  {"a\u202Eexe", "a_exe.pdf"},
		"escapes a Windows device name":      {"CON", "_CON.pdf"},
		"substitutes a name of only dots":    {"..", "Document.pdf"},
		"truncates at a code point boundary": {strings.Repeat("税", 120), strings.Repeat("税", 66) + ".pdf"},
	}
	for description, testCase := range testCases {
		t.Run(description, func(t *testing.T) {
			require.Equal(t, testCase.expected, createPDFDocument(testCase.name).GetFileName())
		})
	}
}

func TestAllocatePath_NumbersNamesThatDifferOnlyInCase(t *testing.T) {
	paths := PathAllocator{}

	var allocated []string
	for _, name := range []string{"Deed", "deed (2)", "DEED"} {
		allocated = append(allocated, paths.AllocatePath("Other", createPDFDocument(name)))
	}

	require.Equal(t, []string{"Other/Deed.pdf", "Other/deed (2).pdf", "Other/DEED (3).pdf"}, allocated)
}

func FuzzGetFileName_ReturnsOneLocalSegment(f *testing.F) {
	for _, name := range []string{"../x", `..\x`, "/etc", ". .", strings.Repeat("😀", 120)} {
		f.Add(name)
	}
	f.Fuzz(func(t *testing.T, name string) {
		fileName := createPDFDocument(strings.ToValidUTF8(name, "")).GetFileName()

		require.True(t, filepath.IsLocal(fileName) && utf8.ValidString(fileName))
		require.NotRegexp(t, `^\.|[/\\]`, fileName)
		require.LessOrEqual(t, len(fileName), 255)
	})
}
