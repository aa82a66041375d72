package file

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/test/testfile"
)

func decodeJPEG(t *testing.T, content []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

func requireSimilarColor(t *testing.T, expected, actual color.Color) {
	t.Helper()
	const channelTolerance = 8 << 8
	expectedRed, expectedGreen, expectedBlue, _ := expected.RGBA()
	red, green, blue, _ := actual.RGBA()
	require.InDeltaSlice(t, []uint32{expectedRed, expectedGreen, expectedBlue}, []uint32{red, green, blue}, channelTolerance)
}

func TestNormalizePhoto_AppliesEXIFOrientation(t *testing.T) {
	const rotateClockwise = 6

	photo, err := normalizePhoto(testfile.CreateJPEGWithEXIF(80, 40, rotateClockwise))

	require.NoError(t, err)
	pixels := decodeJPEG(t, photo.fullSize)
	require.Equal(t, image.Pt(40, 80), pixels.Bounds().Size())
	requireSimilarColor(t, testfile.LeftColor, pixels.At(20, 10))
	requireSimilarColor(t, testfile.RightColor, pixels.At(20, 70))
}

func TestNormalizePhoto_DropsGPSMetadata(t *testing.T) {
	photo, err := normalizePhoto(testfile.CreateJPEGWithEXIF(80, 40, 1))

	require.NoError(t, err)
	require.NotContains(t, string(photo.fullSize), testfile.GPSDatum)
	require.NotContains(t, string(photo.thumbnail), testfile.GPSDatum)
}

func TestNormalizePhoto_FillsTransparencyWithWhite(t *testing.T) {
	photo, err := normalizePhoto(testfile.CreateTransparentPNG(16, 16))

	require.NoError(t, err)
	requireSimilarColor(t, color.White, decodeJPEG(t, photo.fullSize).At(8, 8))
}

func TestNormalizePhoto_KeepsBlackAndWhiteOfLossyWebP(t *testing.T) {
	// 32 x 16 pixels: a black half and a white half. Go has no WebP encoder.
	source, err := base64.StdEncoding.DecodeString("UklGRjIAAABXRUJQVlA4ICYAAABQAgCdASogABAALiUYjEYREREBABIlpAAD2UAA/v7uxb/7P9AAAA==")
	require.NoError(t, err)

	photo, err := normalizePhoto(source)

	require.NoError(t, err)
	pixels := decodeJPEG(t, photo.fullSize)
	requireSimilarColor(t, color.Black, pixels.At(4, 8))
	requireSimilarColor(t, color.White, pixels.At(28, 8))
}

func TestNormalizePhoto_LimitsLongEdge(t *testing.T) {
	photo, err := normalizePhoto(testfile.CreateJPEG(2000, 100))

	require.NoError(t, err)
	require.Equal(t, image.Pt(1600, 80), decodeJPEG(t, photo.fullSize).Bounds().Size())
	require.Equal(t, image.Pt(480, 24), decodeJPEG(t, photo.thumbnail).Bounds().Size())
}

func TestNormalizePhoto_KeepsOnePixelOfNarrowImage(t *testing.T) {
	photo, err := normalizePhoto(testfile.CreateJPEG(4000, 1))

	require.NoError(t, err)
	require.Equal(t, image.Pt(1600, 1), decodeJPEG(t, photo.fullSize).Bounds().Size())
}

func TestNormalizePhoto_RejectsHugeDimensionsBeforeDecoding(t *testing.T) {
	_, err := normalizePhoto(testfile.CreatePNGWithDeclaredSize(60_000, 60_000))

	require.ErrorIs(t, err, ErrImageTooLarge)
}

func TestNormalizePhoto_RejectsLongEdgeWithinPixelLimit(t *testing.T) {
	for _, size := range [][2]uint32{{maxSourcePixelCount, 1}, {1, maxSourcePixelCount}} {
		_, err := normalizePhoto(testfile.CreatePNGWithDeclaredSize(size[0], size[1]))

		require.ErrorIs(t, err, ErrImageTooLarge, "size %v", size)
	}
}

func TestNormalizePhoto_RejectsTruncatedImage(t *testing.T) {
	source := testfile.CreateJPEG(400, 400)

	_, err := normalizePhoto(source[:len(source)/2])

	require.ErrorIs(t, err, ErrUnsupportedType)
}

func BenchmarkNormalizePhoto(b *testing.B) {
	source := testfile.CreateJPEG(1600, 1200)
	for b.Loop() {
		_, err := normalizePhoto(source)
		require.NoError(b, err)
	}
}

func TestNormalizePhoto_HalvesPixelLimitFor16BitColor(t *testing.T) {
	var source bytes.Buffer
	require.NoError(t, png.Encode(&source, image.NewNRGBA64(image.Rect(0, 0, 1, 1))))
	header := source.Bytes()[12:33] // The IHDR chunk: type, data and checksum.
	binary.BigEndian.PutUint32(header[4:], 5000)
	binary.BigEndian.PutUint32(header[8:], 2501)
	binary.BigEndian.PutUint32(header[17:], crc32.ChecksumIEEE(header[:17]))

	_, err := normalizePhoto(source.Bytes())

	require.ErrorIs(t, err, ErrImageTooLarge)
}
