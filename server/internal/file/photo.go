package file

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"
)

const (
	maxPhotoEdgePixels     = 1600
	maxThumbnailEdgePixels = 480
	photoJPEGQuality       = 85

	// maxSourcePixelCount admits a 24-megapixel camera and bounds the memory of one decoder.
	maxSourcePixelCount = 25_000_000
	// maxSourceEdgePixels is JPEG's own limit. Resizing allocates 64 bytes for each pixel of an edge.
	maxSourceEdgePixels = 65_535
)

// By default one resize occupies every processor, and chat messages wait for it.
func init() {
	imaging.SetMaxProcs(1)
}

// normalizedPhoto holds two upright sRGB JPEG images without metadata.
type normalizedPhoto struct {
	fullSize  []byte
	thumbnail []byte
}

// decodedPhoto holds sRGB pixels to which the EXIF orientation is not yet applied.
type decodedPhoto struct {
	pixels image.Image
	exif   []byte
}

// normalizePhoto decodes a JPEG, PNG or WebP image and encodes its pixels again, which drops all metadata.
func normalizePhoto(source []byte) (normalizedPhoto, error) {
	config, format, err := image.DecodeConfig(bytes.NewReader(source))
	if err != nil {
		return normalizedPhoto{}, newUndecodablePhotoError(err)
	}
	maxPixelCount := getMaxPixelCount(config.ColorModel)
	if max(config.Width, config.Height) > maxSourceEdgePixels || config.Width*config.Height > maxPixelCount {
		return normalizedPhoto{}, ErrImageTooLarge.WithMessage("photo must have at most %d pixels and %d on an edge, got %d x %d",
			maxPixelCount, maxSourceEdgePixels, config.Width, config.Height)
	}
	decoded, err := decodePhoto(source, format)
	if err != nil {
		return normalizedPhoto{}, newUndecodablePhotoError(err)
	}

	// Resizing comes first, because each later step copies the pixels.
	resized := imaging.Fit(decoded.pixels, maxPhotoEdgePixels, maxPhotoEdgePixels, imaging.CatmullRom)
	upright := applyOrientation(imaging.PasteOntoBackground(resized, color.White), decoded.exif)
	fullSize, err := encodeJPEG(upright)
	if err != nil {
		return normalizedPhoto{}, err
	}
	thumbnail, err := encodeJPEG(imaging.Fit(upright, maxThumbnailEdgePixels, maxThumbnailEdgePixels, imaging.Linear))
	if err != nil {
		return normalizedPhoto{}, err
	}
	return normalizedPhoto{fullSize: fullSize, thumbnail: thumbnail}, nil
}

// getMaxPixelCount halves the limit for 16-bit color, whose pixels take twice the memory.
func getMaxPixelCount(model color.Model) int {
	if model == color.RGBA64Model || model == color.NRGBA64Model {
		return maxSourcePixelCount / 2
	}
	return maxSourcePixelCount
}

func decodePhoto(source []byte, format string) (decodedPhoto, error) {
	if format == "webp" {
		return decodeWebP(source)
	}
	if format == "png" {
		if err := checkPNGChunks(source); err != nil {
			return decodedPhoto{}, err
		}
	}
	metadata, _, err := autometa.Load(bytes.NewReader(source))
	if err != nil {
		return decodedPhoto{}, err
	}
	if metadata == nil {
		return decodedPhoto{}, fmt.Errorf("%s header is malformed", format)
	}
	profile, err := metadata.ICCProfileData()
	if err != nil {
		return decodedPhoto{}, err
	}
	if err := checkICCProfile(profile); err != nil {
		return decodedPhoto{}, err
	}
	pixels, err := imaging.Decode(bytes.NewReader(source), imaging.Backends(imaging.GO_IMAGE), imaging.AutoOrientation(false))
	return decodedPhoto{pixels: pixels, exif: metadata.ExifData()}, err
}

func encodeJPEG(pixels image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, pixels, &jpeg.Options{Quality: photoJPEGQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}

func newUndecodablePhotoError(cause error) error {
	return ErrUnsupportedType.WithMessage("photo cannot be decoded: %v", cause)
}
