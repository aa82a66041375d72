package main

import (
	"bytes"
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/file"
	"covestly/internal/valuation"
)

func seedValuations(ctx context.Context, s *seeder) error {
	ownerID := s.members["alex"].ID
	ctx = database.WithOwner(ctx, ownerID)

	roadster := buildRoadsterValuation()
	for _, view := range roadsterViews {
		photo, err := drawScene(buildRoadsterScene(), view)
		if err != nil {
			return err
		}
		uploaded, err := s.app.Services.Files.Upload(ctx, ownerID, file.PurposeValuationPhoto, bytes.NewReader(photo))
		if err != nil {
			return err
		}
		roadster.PhotoKeys = append(roadster.PhotoKeys, uploaded.Key)
	}

	return s.app.DB.Write(ctx, func(tx *gorm.DB) error {
		for _, key := range roadster.PhotoKeys {
			if _, err := file.Attach(tx, ownerID, key, file.PurposeValuationPhoto); err != nil {
				return err
			}
		}
		return tx.Create([]valuation.Valuation{buildDuplexValuation(), roadster, buildWatchValuation()}).Error
	})
}

// addEstimate makes estimate the latest one, dated ageInDays ago.
func addEstimate(sample valuation.Valuation, ageInDays int, estimate valuation.Estimate) valuation.Valuation {
	entry := valuation.DatedEstimate{Estimate: estimate, EstimatedAt: time.Now().UTC().AddDate(0, 0, -ageInDays)}
	sample.Estimate, sample.History = estimate, slices.Insert(sample.History, 0, entry)
	return sample
}

func buildDuplexValuation() valuation.Valuation {
	return addEstimate(valuation.Valuation{
		Job:         buildFinishedJob(28),
		Title:       "Elm Street duplex",
		Category:    "real_estate",
		Currency:    "USD",
		Description: "1950s brick duplex in Columbus, Ohio. 2,400 sq ft, two 2-bedroom units, each rented at $1,750 a month.",
		Reasoning:   "The rents support this range for a fully let duplex. The age of the roof is the main unknown, and an inspection report would narrow it.",
	}, 28, valuation.Estimate{Low: "469000.00", Mid: "512000.00", High: "555000.00", Confidence: "medium"})
}

func buildRoadsterValuation() valuation.Valuation {
	roadster := addEstimate(valuation.Valuation{
		Job:         buildFinishedJob(223),
		Title:       "1968 roadster",
		Category:    "vehicle",
		Currency:    "USD",
		Description: "Red two-seater, 74,000 miles, repainted in 2019. Always garaged.",
		Reasoning:   "The paint and interior look well kept. A photo of the engine number would narrow the range.",
	}, 223, valuation.Estimate{Low: "36000.00", Mid: "45000.00", High: "56000.00", Confidence: "low"})
	return addEstimate(roadster, 0, valuation.Estimate{Low: "41000.00", Mid: "48500.00", High: "58000.00", Confidence: "medium"})
}

func buildWatchValuation() valuation.Valuation {
	return addEstimate(valuation.Valuation{
		Job:         buildFinishedJob(240),
		Title:       "Steel dive watch",
		Category:    "watch",
		Currency:    "USD",
		Description: "41 mm Swiss automatic with a black ceramic bezel, bought new in 2021. Box and papers.",
		Reasoning:   "Recent steel dive watches trade often, and the box and papers add to the price. The range assumes light wear and no polishing.",
	}, 69, valuation.Estimate{Low: "11500.00", Mid: "13200.00", High: "15000.00", Confidence: "high"})
}
