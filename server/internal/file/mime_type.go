package file

import (
	"slices"

	"github.com/gabriel-vasile/mimetype"
)

// mimeDetectionLength is the number of leading bytes from which the type is detected.
const mimeDetectionLength = 4096

const mimeTypeJPEG = "image/jpeg"

var (
	photoMimeTypes    = []string{mimeTypeJPEG, "image/png", "image/webp"}
	documentMimeTypes = slices.Concat(photoMimeTypes, []string{"application/pdf", "image/heic", "image/heif", "image/tiff"})
)

// GetExtension returns the file name extension, with its dot, of a stored file's MIME type.
func GetExtension(mimeType string) string {
	return mimetype.Lookup(mimeType).Extension()
}

// detectMimeType returns the type of a file that starts with header, or ErrUnsupportedType.
func detectMimeType(header []byte, purpose Purpose) (string, error) {
	allowedTypes := documentMimeTypes
	if purpose.isPhoto() {
		allowedTypes = photoMimeTypes
	}
	detectedType := mimetype.Detect(header).String()
	if !slices.Contains(allowedTypes, detectedType) {
		return "", ErrUnsupportedType.WithMessage("content of a %s must be one of %v, got %s", purpose, allowedTypes, detectedType)
	}
	return detectedType, nil
}
