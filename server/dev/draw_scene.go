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

// drawScene returns a PNG illustration that stands in for a member's photo.
func drawScene(scene []shape, view viewport) ([]byte, error) {
	canvas := image.NewRGBA(image.Rect(0, 0, drawingWidth, drawingHeight))
	scale := drawingWidth / view.width
	for _, shape := range scene {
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
