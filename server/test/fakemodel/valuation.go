package fakemodel

import (
	"encoding/json"
	"hash/crc32"

	"covestly/internal/llm"
)

type sampleAsset struct {
	name         string
	typicalPrice int
	missingFact  string
}

var sampleAssetsByCategory = map[string]sampleAsset{
	"real_estate": {"Three-bedroom house", 420_000, "The floor area and the age of the roof"},
	"vehicle":     {"Classic convertible", 38_000, "A photo of the engine number"},
	"watch":       {"Steel automatic watch", 6_000, "A photo of the reference number"},
	"jewelry":     {"Gold ring with a stone", 3_000, "A grading report"},
	"art":         {"Framed oil painting", 4_000, "A photo of the signature"},
	"collectible": {"Vintage collectible", 2_000, "A photo of the maker’s mark"},
	"electronics": {"Mirrorless camera", 1_000, "The exact model number"},
	"business":    {"Small service business", 250_000, "Three years of profit figures"},
	"other":       {"Household item", 500, "The maker and the year"},
}

func buildSampleValuation(request llm.Request) (string, error) {
	var input struct {
		Category string `json:"category"`
	}
	if err := json.Unmarshal(request.Input, &input); err != nil {
		return "", err
	}
	asset := sampleAssetsByCategory[input.Category]
	// The price varies with the input, so that a re-run with other words changes the estimate.
	pricePercent := 90 + int(crc32.ChecksumIEEE(request.Input)%21)
	mid := asset.typicalPrice * pricePercent / 100

	confidence := "low"
	if len(request.JPEGImages) > 0 {
		confidence = "medium"
	}
	output, err := json.Marshal(map[string]any{
		"isIdentified": !containsPhrase(request, UnidentifiedPhrase),
		"assetName":    asset.name,
		"reasoning":    "The range assumes good condition and a private sale. " + asset.missingFact + " would narrow it. " + sampleNotice,
		"low":          mid * 85 / 100,
		"mid":          mid,
		"high":         mid * 120 / 100,
		"confidence":   confidence,
	})
	return string(output), err
}
