package httpapi

import (
	"context"

	"covestly/internal/moderation"
	"covestly/internal/openapi"
)

// CreateReport implements POST /reports.
func (s *Server) CreateReport(ctx context.Context, request openapi.CreateReportRequestObject) (openapi.CreateReportResponseObject, error) {
	body := request.Body
	report, err := s.Moderation.CreateReport(ctx, getUserID(ctx), moderation.Draft{
		ID:      fromOptional(body.ID),
		Target:  moderation.Target{TargetType: moderation.TargetType(body.TargetType), TargetID: body.TargetID},
		Reason:  string(body.Reason),
		Details: fromOptional(body.Details),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateReport201JSONResponse{ID: report.ID, CreatedAt: report.CreatedAt}, nil
}
