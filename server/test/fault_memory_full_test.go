//go:build faults

package test

import (
	"bytes"
	"image"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

func TestFault_LargestAcceptedPhotosFitMemoryCap(t *testing.T) {
	t.Parallel()
	server := startProcess(t)
	alex := server.signUp("Alex Rivera")
	// Each compresses to a small file, and decodes to 100 MB.
	images := []image.Image{image.NewNRGBA(image.Rect(0, 0, 5000, 5000)), image.NewNRGBA64(image.Rect(0, 0, 5000, 2500))}

	var uploads errgroup.Group
	for _, pixels := range slices.Repeat(images, 2) {
		var photo bytes.Buffer
		require.NoError(t, png.Encode(&photo, pixels))
		uploads.Go(func() error {
			_, err := alex.tryUpload("profile_photo", bytes.NewReader(photo.Bytes()))
			return err
		})
	}

	require.NoError(t, uploads.Wait())
}
