package file

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
)

// uprightTransforms maps each EXIF orientation other than 1 to the transform that undoes it.
var uprightTransforms = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

func applyOrientation(pixels image.Image, exif []byte) image.Image {
	if transform, isRotated := uprightTransforms[readOrientation(exif)]; isRotated {
		return transform(pixels)
	}
	return pixels
}

// readOrientation returns the orientation tag of the first directory, or 0 without a readable one.
// The imaging library's EXIF parser is not used, because it reads every directory: it rejects a
// photo over any damaged tag, and never returns from directories that link to each other.
func readOrientation(exif []byte) uint16 {
	const headerLength, entryCountLength, entryLength, valueOffset, orientationTag = 8, 2, 12, 8, 0x0112
	tiff := bytes.TrimPrefix(exif, []byte("Exif\x00\x00"))
	if len(tiff) < headerLength {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directory := tiff[min(int(byteOrder.Uint32(tiff[4:])), len(tiff)):]
	if len(directory) < entryCountLength {
		return 0
	}
	entries := directory[entryCountLength:]
	for index := range min(int(byteOrder.Uint16(directory)), len(entries)/entryLength) {
		if entry := entries[index*entryLength:]; byteOrder.Uint16(entry) == orientationTag {
			return byteOrder.Uint16(entry[valueOffset:])
		}
	}
	return 0
}
