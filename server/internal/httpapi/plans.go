package httpapi

import (
	"context"

	"covestly/internal/openapi"
	"covestly/internal/plan"
	"covestly/internal/projection"
)

// ListPlans implements GET /plans.
func (s *Server) ListPlans(ctx context.Context, request openapi.ListPlansRequestObject) (openapi.ListPlansResponseObject, error) {
	page, err := s.Plans.List(ctx, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListPlans200JSONResponse{Items: mapSlice(page.Items, toPlan), NextCursor: toOptional(page.NextCursor)}, nil
}

// CreatePlan implements POST /plans.
func (s *Server) CreatePlan(ctx context.Context, request openapi.CreatePlanRequestObject) (openapi.CreatePlanResponseObject, error) {
	body := request.Body
	record, err := s.Plans.Create(ctx, plan.CreateInput{
		ID:       fromOptional(body.ID),
		Title:    body.Title,
		Scenario: body.Scenario,
		Goals:    body.Goals,
		ProjectionInput: plan.ProjectionInput{
			Currency:            fromOptional(body.Currency),
			InitialBalance:      fromOptional(body.InitialBalance),
			MonthlyContribution: fromOptional(body.MonthlyContribution),
			TargetAmount:        fromOptional(body.TargetAmount),
			HorizonYears:        body.HorizonYears,
			Risk:                projection.Risk(body.Risk),
		},
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreatePlan201JSONResponse(toPlan(record)), nil
}

// GetPlan implements GET /plans/{id}.
func (s *Server) GetPlan(ctx context.Context, request openapi.GetPlanRequestObject) (openapi.GetPlanResponseObject, error) {
	record, err := s.Plans.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetPlan200JSONResponse(toPlan(record)), nil
}

// DeletePlan implements DELETE /plans/{id}.
func (s *Server) DeletePlan(ctx context.Context, request openapi.DeletePlanRequestObject) (openapi.DeletePlanResponseObject, error) {
	return openapi.DeletePlan204Response{}, s.Plans.Delete(ctx, request.ID)
}

// RegeneratePlan implements POST /plans/{id}/regenerate.
func (s *Server) RegeneratePlan(ctx context.Context, request openapi.RegeneratePlanRequestObject) (openapi.RegeneratePlanResponseObject, error) {
	record, err := s.Plans.Regenerate(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.RegeneratePlan200JSONResponse(toPlan(record)), nil
}

// RetryPlan implements POST /plans/{id}/retry.
func (s *Server) RetryPlan(ctx context.Context, request openapi.RetryPlanRequestObject) (openapi.RetryPlanResponseObject, error) {
	record, err := s.Plans.Retry(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.RetryPlan200JSONResponse(toPlan(record)), nil
}

// UpdatePlanStep implements PATCH /plans/{id}/steps/{order}.
func (s *Server) UpdatePlanStep(ctx context.Context, request openapi.UpdatePlanStepRequestObject) (openapi.UpdatePlanStepResponseObject, error) {
	record, err := s.Plans.SetStepDone(ctx, request.ID, request.Order, request.Body.IsDone)
	if err != nil {
		return nil, err
	}
	return openapi.UpdatePlanStep200JSONResponse(toPlan(record)), nil
}

// CreateProjection implements POST /projections.
func (s *Server) CreateProjection(_ context.Context, request openapi.CreateProjectionRequestObject) (openapi.CreateProjectionResponseObject, error) {
	body := request.Body
	result, err := plan.CalculateProjection(plan.ProjectionInput{
		Currency:            body.Currency,
		InitialBalance:      body.InitialBalance,
		MonthlyContribution: body.MonthlyContribution,
		TargetAmount:        fromOptional(body.TargetAmount),
		HorizonYears:        body.HorizonYears,
		Risk:                projection.Risk(body.Risk),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateProjection200JSONResponse(*toProjection(result)), nil
}

func toPlan(record plan.Plan) openapi.Plan {
	steps := make([]openapi.PlanStep, len(record.Steps))
	for index, step := range record.Steps {
		steps[index] = openapi.PlanStep{Order: index + 1, Title: step.Title, Detail: step.Detail, IsDone: step.IsDone}
	}
	return openapi.Plan{
		ID:                  record.ID,
		OwnerID:             record.OwnerID,
		Title:               record.Title,
		Scenario:            record.Scenario,
		Goals:               record.Goals,
		HorizonYears:        record.HorizonYears,
		Risk:                openapi.RiskTolerance(record.Risk),
		Status:              openapi.AiStatus(record.Status),
		FailureReason:       toOptional(openapi.AiFailureReason(record.FailureReason)),
		Summary:             toOptional(record.Summary),
		Steps:               steps,
		Assumptions:         append([]string{}, record.Assumptions...),
		Currency:            toOptional(string(record.Currency)),
		InitialBalance:      toOptional(string(record.InitialBalance)),
		MonthlyContribution: toOptional(string(record.MonthlyContribution)),
		TargetAmount:        toOptional(string(record.TargetAmount)),
		Projection:          toProjection(record.Projection),
		GeneratedAt:         record.GeneratedAt,
		CreatedAt:           record.CreatedAt,
	}
}

func toProjection(result *plan.Projection) *openapi.Projection {
	if result == nil {
		return nil
	}
	return &openapi.Projection{
		StockPercent: result.StockPercent,
		BondPercent:  result.BondPercent,
		YearlyPercentiles: mapSlice(result.YearlyPercentiles, func(entry plan.YearlyPercentiles) openapi.YearlyPercentiles {
			return openapi.YearlyPercentiles{Year: entry.Year, P10: string(entry.P10), P50: string(entry.P50), P90: string(entry.P90)}
		}),
		SuccessProbability:          result.SuccessProbability,
		RequiredMonthlyContribution: toOptional(string(result.RequiredMonthlyContribution)),
	}
}
