package httpapi

import (
	"context"

	"covestly/internal/openapi"
	"covestly/internal/valuation"
)

// ListValuations implements GET /valuations.
func (s *Server) ListValuations(ctx context.Context, request openapi.ListValuationsRequestObject) (openapi.ListValuationsResponseObject, error) {
	page, err := s.Valuations.List(ctx, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListValuations200JSONResponse{Items: mapSlice(page.Items, s.toValuation), NextCursor: toOptional(page.NextCursor)}, nil
}

// CreateValuation implements POST /valuations.
func (s *Server) CreateValuation(ctx context.Context, request openapi.CreateValuationRequestObject) (openapi.CreateValuationResponseObject, error) {
	body := request.Body
	record, err := s.Valuations.Create(ctx, getUserID(ctx), valuation.CreateInput{
		ID:          fromOptional(body.ID),
		Title:       fromOptional(body.Title),
		Category:    string(body.Category),
		Currency:    body.Currency,
		Description: fromOptional(body.Description),
		PhotoKeys:   fromOptional(body.PhotoKeys),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateValuation201JSONResponse(s.toValuation(record)), nil
}

// GetValuationTotals implements GET /valuations/totals.
func (s *Server) GetValuationTotals(ctx context.Context, _ openapi.GetValuationTotalsRequestObject) (openapi.GetValuationTotalsResponseObject, error) {
	totals, err := s.Valuations.GetTotals(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.GetValuationTotals200JSONResponse{Totals: mapSlice(totals, toCurrencyTotal)}, nil
}

// GetValuation implements GET /valuations/{id}.
func (s *Server) GetValuation(ctx context.Context, request openapi.GetValuationRequestObject) (openapi.GetValuationResponseObject, error) {
	record, err := s.Valuations.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetValuation200JSONResponse(s.toValuation(record)), nil
}

// RenameValuation implements PATCH /valuations/{id}.
func (s *Server) RenameValuation(ctx context.Context, request openapi.RenameValuationRequestObject) (openapi.RenameValuationResponseObject, error) {
	record, err := s.Valuations.Rename(ctx, request.ID, request.Body.Title)
	if err != nil {
		return nil, err
	}
	return openapi.RenameValuation200JSONResponse(s.toValuation(record)), nil
}

// DeleteValuation implements DELETE /valuations/{id}.
func (s *Server) DeleteValuation(ctx context.Context, request openapi.DeleteValuationRequestObject) (openapi.DeleteValuationResponseObject, error) {
	return openapi.DeleteValuation204Response{}, s.Valuations.Delete(ctx, request.ID)
}

// RerunValuation implements POST /valuations/{id}/rerun.
func (s *Server) RerunValuation(ctx context.Context, request openapi.RerunValuationRequestObject) (openapi.RerunValuationResponseObject, error) {
	record, err := s.Valuations.Rerun(ctx, request.ID, valuation.RerunInput{Description: request.Body.Description, PhotoKeys: request.Body.PhotoKeys})
	if err != nil {
		return nil, err
	}
	return openapi.RerunValuation200JSONResponse(s.toValuation(record)), nil
}

// RetryValuation implements POST /valuations/{id}/retry.
func (s *Server) RetryValuation(ctx context.Context, request openapi.RetryValuationRequestObject) (openapi.RetryValuationResponseObject, error) {
	record, err := s.Valuations.Retry(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.RetryValuation200JSONResponse(s.toValuation(record)), nil
}

func (s *Server) toValuation(record valuation.Valuation) openapi.Valuation {
	return openapi.Valuation{
		ID:            record.ID,
		OwnerID:       record.OwnerID,
		Title:         record.Title,
		Category:      openapi.ValuationCategory(record.Category),
		Currency:      string(record.Currency),
		Description:   toOptional(record.Description),
		Photos:        mapSlice(record.PhotoKeys, func(key string) openapi.SignedImage { return *s.toSignedImage(&key) }),
		Status:        openapi.AiStatus(record.Status),
		FailureReason: toOptional(openapi.AiFailureReason(record.FailureReason)),
		Low:           toOptional(string(record.Low)),
		Mid:           toOptional(string(record.Mid)),
		High:          toOptional(string(record.High)),
		Confidence:    toOptional(openapi.ValuationConfidence(record.Confidence)),
		Reasoning:     toOptional(record.Reasoning),
		History:       mapSlice(record.History, toValuationEstimate),
		CreatedAt:     record.CreatedAt,
	}
}

func toValuationEstimate(estimate valuation.DatedEstimate) openapi.ValuationEstimate {
	return openapi.ValuationEstimate{
		Low:         string(estimate.Low),
		Mid:         string(estimate.Mid),
		High:        string(estimate.High),
		Confidence:  openapi.ValuationConfidence(estimate.Confidence),
		EstimatedAt: estimate.EstimatedAt,
	}
}

func toCurrencyTotal(total valuation.CurrencyTotal) openapi.ValuationCurrencyTotal {
	return openapi.ValuationCurrencyTotal{
		Currency:       string(total.Currency),
		ValuationCount: total.ValuationCount,
		Low:            string(total.Low),
		Mid:            string(total.Mid),
		High:           string(total.High),
		Categories: mapSlice(total.Categories, func(part valuation.CategoryTotal) openapi.ValuationCategoryTotal {
			return openapi.ValuationCategoryTotal{Category: openapi.ValuationCategory(part.Category), Mid: string(part.Mid)}
		}),
	}
}
