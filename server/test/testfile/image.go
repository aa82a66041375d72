package testfile

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
)

// GPSDatum is the text that CreateJPEGWithEXIF stores in the GPS block.
const GPSDatum = "WGS-84 test datum"

// The colors of the two halves of a generated JPEG image.
var (
	LeftColor  = color.RGBA{R: 200, G: 30, B: 30, A: 255}
	RightColor = color.RGBA{R: 30, G: 30, B: 200, A: 255}
)

// CreateJPEG returns an image whose halves have LeftColor and RightColor.
func CreateJPEG(width, height int) []byte {
	pixels := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(pixels, pixels.Bounds(), image.NewUniform(RightColor), image.Point{}, draw.Src)
	draw.Draw(pixels, image.Rect(0, 0, width/2, height), image.NewUniform(LeftColor), image.Point{}, draw.Src)
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, pixels, nil); err != nil {
		panic(err)
	}
	return encoded.Bytes()
}

// CreateJPEGWithEXIF is CreateJPEG with an EXIF segment that holds orientation and a GPS block.
func CreateJPEGWithEXIF(width, height int, orientation uint16) []byte {
	const (
		orientationTag, gpsDirectoryTag, gpsDatumTag = 0x0112, 0x8825, 0x0012
		asciiType, shortType, longType               = 2, 3, 4
		gpsDirectoryOffset, gpsDatumOffset           = 38, 56
	)
	type entry struct {
		Tag, Type    uint16
		Count, Value uint32
	}
	datum := []byte(GPSDatum + "\x00")
	tiff := encodeBigEndian([]byte("MM\x00\x2a"), uint32(8),
		uint16(2), entry{orientationTag, shortType, 1, uint32(orientation) << 16}, entry{gpsDirectoryTag, longType, 1, gpsDirectoryOffset}, uint32(0),
		uint16(1), entry{gpsDatumTag, asciiType, uint32(len(datum)), gpsDatumOffset}, uint32(0),
		datum)
	payload := slices.Concat([]byte("Exif\x00\x00"), tiff)
	segment := encodeBigEndian([]byte{0xff, 0xe1}, uint16(len(payload)+2), payload)
	const startOfImageLength = 2
	return slices.Insert(CreateJPEG(width, height), startOfImageLength, segment...)
}

// CreateTransparentPNG returns a fully transparent image.
func CreateTransparentPNG(width, height int) []byte {
	var encoded bytes.Buffer
	if err := png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))); err != nil {
		panic(err)
	}
	return encoded.Bytes()
}

// CreatePNGWithDeclaredSize returns a tiny file whose header declares the given dimensions.
func CreatePNGWithDeclaredSize(width, height uint32) []byte {
	const chunkTypeOffset, dimensionsOffset, checksumOffset = 12, 16, 29
	content := CreateTransparentPNG(1, 1)
	copy(content[dimensionsOffset:], encodeBigEndian(width, height))
	binary.BigEndian.PutUint32(content[checksumOffset:], crc32.ChecksumIEEE(content[chunkTypeOffset:checksumOffset]))
	return content
}

// CreateHEICHeader returns the box by which a HEIC file is recognized.
func CreateHEICHeader() []byte {
	return []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")
}

func encodeBigEndian(values ...any) []byte {
	var encoded bytes.Buffer
	for _, value := range values {
		if err := binary.Write(&encoded, binary.BigEndian, value); err != nil {
			panic(err)
		}
	}
	return encoded.Bytes()
}
