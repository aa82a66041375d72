package file

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"covestly/test/testfile"
)

// createPNGWithChunk inserts a chunk after the header chunk.
func createPNGWithChunk(chunkType string, declaredLength int, data []byte) []byte {
	const headerChunkEnd = 33
	chunk := slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(declaredLength)), []byte(chunkType), data, make([]byte, 4))
	return slices.Insert(testfile.CreateTransparentPNG(1, 1), headerChunkEnd, chunk...)
}

func createPNGWithProfile(t *testing.T, profile []byte) []byte {
	t.Helper()
	data := bytes.NewBufferString("name\x00\x00")
	deflater := zlib.NewWriter(data)
	_, err := deflater.Write(profile)
	require.NoError(t, err)
	require.NoError(t, deflater.Close())
	return createPNGWithChunk("iCCP", data.Len(), data.Bytes())
}

// createICCProfile returns an empty header followed by the given 32-bit fields.
func createICCProfile(fields ...uint32) []byte {
	profile := make([]byte, 128)
	for _, field := range fields {
		profile = binary.BigEndian.AppendUint32(profile, field)
	}
	return profile
}

func TestNormalizePhoto_RejectsMetadataThatWouldExhaustMemory(t *testing.T) {
	curveSignature := binary.BigEndian.Uint32([]byte("curv"))
	testCases := map[string]struct {
		source          []byte
		expectedMessage string
	}{
		"chunk length":     {createPNGWithChunk("eXIf", math.MaxInt32, nil), "longer than the file"},
		"animation":        {createPNGWithChunk("acTL", 8, make([]byte, 8)), "animation"},
		"inflated profile": {createPNGWithProfile(t, make([]byte, maxICCProfileBytes+1)), "one ICC profile of at most"},
		"tag count":        {createPNGWithProfile(t, createICCProfile(math.MaxUint32)), errICCProfileBounds.Error()},
		"tag length":       {createPNGWithProfile(t, createICCProfile(1, 0, 144, math.MaxInt32)), errICCProfileBounds.Error()},
		"curve length":     {createPNGWithProfile(t, createICCProfile(1, 0, 144, 12, curveSignature, 0, math.MaxUint32)), errICCProfileBounds.Error()},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := normalizePhoto(testCase.source)

			require.ErrorIs(t, err, ErrUnsupportedType)
			require.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestNormalizePhoto_AcceptsDamagedEXIF(t *testing.T) {
	source := bytes.Replace(testfile.CreateJPEGWithEXIF(8, 8, 6), []byte("MM\x00\x2a\x00"), []byte("MM\x00\x2a\xff"), 1)

	_, err := normalizePhoto(source)

	require.NoError(t, err)
}

func FuzzPhotoMetadata_StaysInsideItsInput(f *testing.F) {
	f.Add([]byte("II*\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00\x06\x00\x00\x00"))
	f.Add(createICCProfile(1, 0, 144, 0))
	f.Add(createPNGWithChunk("iCCP", 3, []byte("a\x00\x00")))

	f.Fuzz(func(t *testing.T, data []byte) {
		require.NotPanics(t, func() {
			readOrientation(data)
			_ = checkICCProfile(data)
			_ = checkPNGChunks(slices.Concat([]byte("\x89PNG\r\n\x1a\n"), data))
		})
	})
}
