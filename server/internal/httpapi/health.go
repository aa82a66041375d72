package httpapi

import (
	"context"

	"covestly/internal/openapi"
)

// GetHealth implements GET /healthz. It leaves Redis out, since only AI requests need it.
func (s *Server) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	if err := s.db.Ping(ctx); err != nil {
		return nil, err
	}
	return openapi.GetHealth200JSONResponse{Status: openapi.HealthStatusOk}, nil
}
