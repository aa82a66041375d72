package main

import "image/color"

// roadsterViews are the whole car, its front and its cockpit.
var roadsterViews = []viewport{{0, 0, 100}, {54, 28, 44}, {16, 22, 50}}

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
