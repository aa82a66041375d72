package main

import (
	"bytes"
	"image"
	"image/color"
	"image/png"

	"golang.org/x/image/vector"
)

const (
	drawingWidth  = 800
	drawingHeight = 600
)

// viewport selects a part of the scene, which is 100 units wide and 75 high.
type viewport struct{ left, top, width float32 }

// roadsterViews are the whole car, its front and its cockpit.
var roadsterViews = []viewport{{0, 0, 100}, {54, 28, 44}, {16, 22, 50}}

// shape is a closed curve: a start point, then a control point and an end point for each segment.
type shape struct {
	fill   color.RGBA
	points []float32
}

func newRectangle(fill color.RGBA, top, bottom float32) shape {
	return shape{fill, []float32{0, top, 50, top, 100, top, 100, top, 100, bottom, 50, bottom, 0, bottom}}
}

func newDisc(fill color.RGBA, x, y, radius float32) shape {
	diagonal, control := radius*0.7071, radius*0.4142
	return shape{fill, []float32{
		x + radius, y, x + radius, y + control, x + diagonal, y + diagonal, x + control, y + radius, x, y + radius,
		x - control, y + radius, x - diagonal, y + diagonal, x - radius, y + control, x - radius, y,
		x - radius, y - control, x - diagonal, y - diagonal, x - control, y - radius, x, y - radius,
		x + control, y - radius, x + diagonal, y - diagonal, x + radius, y - control, x + radius, y,
	}}
}

func buildRoadsterScene() []shape {
	tire, chrome := color.RGBA{31, 36, 48, 255}, color.RGBA{222, 227, 234, 255}
	scene := []shape{
		newRectangle(color.RGBA{203, 226, 246, 255}, 0, 75),
		{color.RGBA{148, 184, 150, 255}, []float32{0, 36, 22, 20, 48, 32, 78, 42, 100, 26, 100, 40, 100, 60, 50, 60, 0, 60}},
		newRectangle(color.RGBA{120, 128, 140, 255}, 53, 75),
		{color.RGBA{240, 248, 255, 255}, []float32{50, 32, 52, 32, 53, 32, 56, 36, 60, 41, 57, 41, 54, 41}},
		{color.RGBA{146, 96, 58, 255}, []float32{33, 42, 31, 34, 35, 35, 38, 36, 39, 42}},
		{color.RGBA{196, 36, 42, 255}, []float32{8, 52, 5, 42, 18, 40, 28, 39, 36, 41, 48, 42, 58, 40, 86, 39, 92, 46, 95, 53, 88, 54, 50, 55, 12, 54}},
		{chrome, []float32{36, 46, 50, 45, 64, 46, 50, 47, 36, 46}},
		newDisc(color.RGBA{255, 243, 196, 255}, 89, 46, 1.7),
	}
	for _, x := range []float32{25, 75} {
		scene = append(scene, newDisc(tire, x, 53, 7.5), newDisc(chrome, x, 53, 4.5), newDisc(tire, x, 53, 1.2))
	}
	return scene
}

// drawRoadster returns a PNG illustration that stands in for a member's photo.
func drawRoadster(view viewport) ([]byte, error) {
	canvas := image.NewRGBA(image.Rect(0, 0, drawingWidth, drawingHeight))
	scale := drawingWidth / view.width
	for _, shape := range buildRoadsterScene() {
		getPoint := func(index int) (float32, float32) {
			return (shape.points[index] - view.left) * scale, (shape.points[index+1] - view.top) * scale
		}
		rasterizer := vector.NewRasterizer(drawingWidth, drawingHeight)
		rasterizer.MoveTo(getPoint(0))
		for index := 2; index < len(shape.points); index += 4 {
			controlX, controlY := getPoint(index)
			endX, endY := getPoint(index + 2)
			rasterizer.QuadTo(controlX, controlY, endX, endY)
		}
		rasterizer.ClosePath()
		rasterizer.Draw(canvas, canvas.Bounds(), image.NewUniform(shape.fill), image.Point{})
	}
	var encoded bytes.Buffer
	err := png.Encode(&encoded, canvas)
	return encoded.Bytes(), err
}
