package file

import (
	"bytes"
	"errors"
	"image"
	"io"
	"math"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/icc"
	"golang.org/x/image/riff"
	"golang.org/x/image/webp"
)

// decodeWebP bypasses the imaging library's loader, which converts colors before the samples of a
// lossy image can be corrected.
func decodeWebP(source []byte) (decodedPhoto, error) {
	profileData, exif, err := readWebPMetadata(source)
	if err != nil {
		return decodedPhoto{}, err
	}
	pixels, err := webp.Decode(bytes.NewReader(source))
	if err != nil {
		return decodedPhoto{}, err
	}
	switch lossy := pixels.(type) {
	case *image.YCbCr:
		expandVideoRange(lossy)
	case *image.NYCbCrA:
		expandVideoRange(&lossy.YCbCr)
	}
	if len(profileData) > 0 {
		pixels, err = convertToSRGB(pixels, profileData)
	}
	return decodedPhoto{pixels: pixels, exif: exif}, err
}

func readWebPMetadata(source []byte) (profileData, exif []byte, err error) {
	_, chunks, err := riff.NewReader(bytes.NewReader(source))
	for err == nil {
		var chunkID riff.FourCC
		var chunk io.Reader
		chunkID, _, chunk, err = chunks.Next()
		switch string(chunkID[:]) {
		case "ICCP":
			profileData, err = io.ReadAll(chunk)
		case "EXIF":
			exif, err = io.ReadAll(chunk)
		}
	}
	if errors.Is(err, io.EOF) {
		return profileData, exif, nil
	}
	return nil, nil, err
}

// expandVideoRange converts lossy WebP's video-range samples to the full range that package image
// assumes. Without it, black and white turn gray.
func expandVideoRange(pixels *image.YCbCr) {
	const videoBlack, videoLumaSpan, videoChromaSpan, neutralChroma = 16, 219, 224, 128
	rescaleSamples(pixels.Y, videoBlack, 0, videoLumaSpan)
	rescaleSamples(pixels.Cb, neutralChroma, neutralChroma, videoChromaSpan)
	rescaleSamples(pixels.Cr, neutralChroma, neutralChroma, videoChromaSpan)
}

func rescaleSamples(samples []uint8, videoOrigin, fullOrigin, videoSpan int) {
	for index, sample := range samples {
		samples[index] = uint8(min(max(fullOrigin+(int(sample)-videoOrigin)*math.MaxUint8/videoSpan, 0), math.MaxUint8))
	}
}

func convertToSRGB(pixels image.Image, profileData []byte) (image.Image, error) {
	if err := checkICCProfile(profileData); err != nil {
		return nil, err
	}
	profile, err := icc.NewProfileReader(bytes.NewReader(profileData)).ReadProfile()
	if err != nil {
		return nil, err
	}
	const useBlackPointCompensation = true
	return imaging.ConvertToSRGB(profile, imaging.Relative, useBlackPointCompensation, imaging.AsNRGBA(pixels))
}
