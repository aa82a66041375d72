package main

import (
	"image/color"
	"math"
)

// drawWatch returns a PNG illustration of a dive watch, which stands in for a member's photo.
func drawWatch() ([]byte, error) {
	const centerX, centerY = 50, 37.5
	steel, ivory := color.RGBA{203, 208, 216, 255}, color.RGBA{250, 243, 220, 255}
	scene := []shape{
		newRectangle(color.RGBA{231, 220, 203, 255}, 0, 75),
		newRectangle(color.RGBA{124, 79, 48, 255}, 26, 49),
		newDisc(steel, centerX, centerY-26, 3),
		newDisc(steel, centerX, centerY, 26),
		newDisc(color.RGBA{30, 58, 138, 255}, centerX, centerY, 24),
		newDisc(color.RGBA{15, 23, 42, 255}, centerX, centerY, 19.5),
		{ivory, []float32{50, 39, 44, 41, 38, 33, 45, 34, 51, 36}},
		{ivory, []float32{49, 37, 50, 28, 58, 23, 56, 31, 51, 38}},
		newDisc(steel, centerX, centerY, 1.6),
	}
	for hour := range 12 {
		sine, cosine := math.Sincos(float64(hour) * math.Pi / 6)
		scene = append(scene, newDisc(ivory, centerX+16.5*float32(cosine), centerY+16.5*float32(sine), 1.3))
	}
	return drawScene(scene, viewport{width: 100})
}
