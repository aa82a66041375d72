package document

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"

	"covestly/internal/file"
	"covestly/internal/search"
)

const (
	// maxBaseNameBytes leaves room for a number and an extension in the 255 bytes that file systems allow.
	maxBaseNameBytes = 200
	fallbackBaseName = "Document"
)

var (
	// knownExtensionPattern matches the extensions of the vault's types, which a name may state wrongly.
	knownExtensionPattern = regexp.MustCompile(`(?i)\.(pdf|jpe?g|png|webp|hei[cf]|tiff?)$`)
	// unsafeCharacterPattern matches what a file system forbids, and the controls that reorder displayed text.
	unsafeCharacterPattern = regexp.MustCompile(`[/\\:*?"<>|\p{Cc}\x{202A}-\x{202E}\x{2066}-\x{2069}]`)
	// windowsDeviceNamePattern matches the names that Windows reserves, with any extension.
	windowsDeviceNamePattern = regexp.MustCompile(`(?i)^(con|prn|aux|nul|com\d|lpt\d)(\.|$)`)
)

// GetFileName returns the document's name as one safe path segment, with the extension of its real type.
func (d Document) GetFileName() string {
	return sanitizeBaseName(d.Name) + file.GetExtension(d.MimeType)
}

func sanitizeBaseName(name string) string {
	name = knownExtensionPattern.ReplaceAllString(name, "")
	name = unsafeCharacterPattern.ReplaceAllString(name, "_")
	if len(name) > maxBaseNameBytes {
		name = strings.ToValidUTF8(name[:maxBaseNameBytes], "")
	}
	name = strings.Trim(name, ". ")
	if windowsDeviceNamePattern.MatchString(name) {
		return "_" + name
	}
	return cmp.Or(name, fallbackBaseName)
}

// PathAllocator hands out archive paths that stay distinct on file systems that ignore letter case.
type PathAllocator map[string]bool

// AllocatePath returns an unused path for document inside directory.
func (allocated PathAllocator) AllocatePath(directory string, document Document) string {
	basePath := directory + "/" + sanitizeBaseName(document.Name)
	extension := file.GetExtension(document.MimeType)
	path := basePath + extension
	for number := 2; allocated[search.FoldText(path)]; number++ {
		path = fmt.Sprintf("%s (%d)%s", basePath, number, extension)
	}
	allocated[search.FoldText(path)] = true
	return path
}
