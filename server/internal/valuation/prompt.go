package valuation

import (
	"context"
	_ "embed"
	"encoding/json"
	"time"

	"covestly/internal/file"
	"covestly/internal/llm"
	"covestly/internal/money"
)

var (
	//go:embed instructions.txt
	instructions string
	//go:embed output_schema.json
	outputSchema []byte
)

// modelInput and the photos are everything that the model learns about a valuation. Earlier
// estimates are left out, so that they do not anchor the new one.
type modelInput struct {
	Today       string         `json:"today"`
	Title       string         `json:"title,omitempty"`
	Category    string         `json:"category"`
	Currency    money.Currency `json:"currency"`
	Description string         `json:"description,omitempty"`
}

func buildRequest(ctx context.Context, files *file.Service, valuation Valuation, now time.Time) (llm.Request, error) {
	input, err := json.Marshal(modelInput{
		Today:       now.UTC().Format(time.DateOnly),
		Title:       valuation.Title,
		Category:    valuation.Category,
		Currency:    valuation.Currency,
		Description: valuation.Description,
	})
	if err != nil {
		return llm.Request{}, err
	}
	request := llm.Request{Instructions: instructions, Input: input, OutputName: "valuation", OutputSchema: outputSchema}
	for _, key := range valuation.PhotoKeys {
		photo, err := files.ReadContent(ctx, key)
		if err != nil {
			return llm.Request{}, err
		}
		request.JPEGImages = append(request.JPEGImages, photo)
	}
	return request, nil
}
