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
)

// normalizedPhoto holds two upright sRGB JPEG images without metadata.
type normalizedPhoto struct {
	fullSize  []byte
	thumbnail []byte
}

// normalizePhoto decodes a JPEG, PNG or WebP image and encodes its pixels again, which drops all metadata.
func normalizePhoto(source []byte) (normalizedPhoto, error) {
	if err := checkDecodingCost(source); err != nil {
		return normalizedPhoto{}, err
	}
	decoded, err := imaging.Decode(bytes.NewReader(source), imaging.Backends(imaging.GO_IMAGE), imaging.Background(color.White))
	if err != nil {
		return normalizedPhoto{}, newUndecodablePhotoError(err)
	}
	fullSizeImage := imaging.Fit(decoded, maxPhotoEdgePixels, maxPhotoEdgePixels, imaging.CatmullRom)
	fullSize, err := encodeJPEG(fullSizeImage)
	if err != nil {
		return normalizedPhoto{}, err
	}
	thumbnail, err := encodeJPEG(imaging.Fit(fullSizeImage, maxThumbnailEdgePixels, maxThumbnailEdgePixels, imaging.Linear))
	if err != nil {
		return normalizedPhoto{}, err
	}
	return normalizedPhoto{fullSize: fullSize, thumbnail: thumbnail}, nil
}

// checkDecodingCost reads only the headers, and rejects a small file that would decode into a huge one.
func checkDecodingCost(source []byte) error {
	config, _, err := image.DecodeConfig(bytes.NewReader(source))
	if err != nil {
		return newUndecodablePhotoError(err)
	}
	if config.Width*config.Height > maxSourcePixelCount {
		return ErrImageTooLarge.WithMessage("photo must have at most %d pixels, got %d x %d",
			maxSourcePixelCount, config.Width, config.Height)
	}
	metadata, _, err := autometa.Load(bytes.NewReader(source))
	if err != nil {
		return newUndecodablePhotoError(err)
	}
	if metadata != nil && metadata.HasFrames {
		return ErrUnsupportedType.WithMessage("photo must be a still image, got an animation")
	}
	return nil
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
