package file

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
)

// The imaging library allocates whatever length a photo's metadata declares, and the Go runtime
// cannot recover from an allocation that fails. The checks in this file run before the library.

// maxICCProfileBytes is above the size of the largest common press profiles.
const maxICCProfileBytes = 4 << 20

var errICCProfileBounds = errors.New("ICC profile declares more data than it holds")

// checkPNGChunks rejects a chunk that is longer than the file, an animation and a compression bomb.
func checkPNGChunks(source []byte) error {
	const signatureLength, chunkHeaderLength, checksumLength = 8, 8, 4
	hasProfile := false
	for remaining := source[signatureLength:]; len(remaining) >= chunkHeaderLength; {
		chunkType := string(remaining[4:chunkHeaderLength])
		dataEnd := chunkHeaderLength + readLength(remaining)
		if dataEnd+checksumLength > len(remaining) {
			return fmt.Errorf("PNG chunk %q is longer than the file", chunkType)
		}
		switch chunkType {
		case "IEND":
			return nil
		case "acTL", "fcTL":
			return errors.New("PNG is an animation")
		case "iCCP":
			if hasProfile || measureInflatedProfile(remaining[chunkHeaderLength:dataEnd]) > maxICCProfileBytes {
				return fmt.Errorf("PNG must have one ICC profile of at most %d bytes", maxICCProfileBytes)
			}
			hasProfile = true
		}
		remaining = remaining[dataEnd+checksumLength:]
	}
	return nil
}

// measureInflatedProfile stops counting just past maxICCProfileBytes. The decoder reports a corrupt stream.
func measureInflatedProfile(chunkData []byte) int64 {
	const nameTerminatorAndMethod = "\x00\x00"
	_, compressed, _ := bytes.Cut(chunkData, []byte(nameTerminatorAndMethod))
	inflater, err := zlib.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return 0
	}
	sizeBytes, _ := io.CopyN(io.Discard, inflater, maxICCProfileBytes+1)
	return sizeBytes
}

// checkICCProfile requires the tag table, each tag and each curve to lie inside profile, which may be empty.
func checkICCProfile(profile []byte) error {
	const tagCountOffset, tagTableOffset, tagEntryLength = 128, 132, 12
	if len(profile) == 0 {
		return nil
	}
	if len(profile) < tagTableOffset || tagTableOffset+readLength(profile[tagCountOffset:])*tagEntryLength > len(profile) {
		return errICCProfileBounds
	}
	for index := range readLength(profile[tagCountOffset:]) {
		entry := profile[tagTableOffset+index*tagEntryLength:]
		if tagOffset, tagLength := readLength(entry[4:]), readLength(entry[8:]); tagOffset+tagLength > len(profile) {
			return errICCProfileBounds
		}
	}

	// Curves are also nested inside other tags, so they are found by their signature.
	const curveSignature, pointCountOffset, pointLength = "curv", 4, 2
	for _, curve, isFound := bytes.Cut(profile, []byte(curveSignature)); isFound; _, curve, isFound = bytes.Cut(curve, []byte(curveSignature)) {
		if len(curve) >= pointCountOffset+4 && readLength(curve[pointCountOffset:])*pointLength > len(curve) {
			return errICCProfileBounds
		}
	}
	return nil
}

func readLength(data []byte) int {
	return int(binary.BigEndian.Uint32(data))
}
