// Package plan manages financial plans. The model writes a plan's words; the server does its arithmetic.
package plan

import (
	"context"
	"time"

	"gorm.io/gorm"

	"covestly/internal/aijob"
	"covestly/internal/apperror"
	"covestly/internal/llm"
	"covestly/internal/projection"
	"covestly/internal/push"
	"covestly/internal/realtime"
)

// Plan keeps its latest successful result, whatever its status.
type Plan struct {
	aijob.Job
	Title        string
	Scenario     string
	Goals        []string `gorm:"serializer:json"`
	HorizonYears int
	Risk         projection.Risk
	// Savings is empty and Projection is nil when the member gave no amounts.
	Savings
	Projection *Projection `gorm:"serializer:json"`

	Summary     string
	Steps       []Step   `gorm:"serializer:json"`
	Assumptions []string `gorm:"serializer:json"`
	GeneratedAt *time.Time
}

// Step is one action of a plan. Its order is its index plus 1.
type Step struct {
	Title  string `json:"title"`
	Detail string `json:"detail"`
	IsDone bool   `json:"isDone"`
}

// CreateInput is a request for a plan. ID is optional.
type CreateInput struct {
	ProjectionInput
	ID       string
	Title    string
	Scenario string
	Goals    []string
}

// Service manages the plans of the context's owner.
type Service struct {
	*aijob.Service[Plan]
}

// NewService registers the plan worker with the queue.
func NewService(dependencies aijob.Dependencies) *Service {
	return &Service{aijob.NewService(dependencies, aijob.Definition[Plan]{
		Resource:        realtime.ResourcePlan,
		PushTarget:      push.TargetPlan,
		ReadyPushTitle:  "Your plan is ready",
		FailedPushTitle: "We couldn’t finish your plan",
		BuildRequest: func(_ context.Context, plan Plan) (llm.Request, error) {
			return buildRequest(plan, dependencies.Clock.Now())
		},
		ApplyOutput: func(plan *Plan, content string) error {
			return applyOutput(plan, content, dependencies.Clock.Now())
		},
		OutputColumns: []string{"summary", "steps", "assumptions", "generated_at"},
	})}
}

// Create returns the pending plan, a field error for its amounts, or aijob.ErrDailyLimitReached.
func (s *Service) Create(ctx context.Context, input CreateInput) (Plan, error) {
	plan := Plan{Title: input.Title, Scenario: input.Scenario, Goals: input.Goals, HorizonYears: input.HorizonYears, Risk: input.Risk}
	if input.hasAmounts() {
		var err error
		if plan.Savings, err = parseSavings(input.ProjectionInput); err != nil {
			return Plan{}, err
		}
		if plan.Projection, err = projectSavings(plan.Savings, input.HorizonYears, input.Risk); err != nil {
			return Plan{}, err
		}
	}
	return s.Insert(ctx, input.ID, func(_ *gorm.DB, job aijob.Job) (Plan, error) {
		plan.Job = job
		return plan, nil
	})
}

// Regenerate requests a new result from the same inputs.
func (s *Service) Regenerate(ctx context.Context, id string) (Plan, error) {
	return s.Restart(ctx, id, func(*gorm.DB, Plan) error { return nil })
}

// SetStepDone returns apperror.ErrNotFound when the plan has no step with this order.
func (s *Service) SetStepDone(ctx context.Context, id string, order int, isDone bool) (Plan, error) {
	return s.UpdateColumn(ctx, id, "steps", func(plan *Plan) error {
		if order < 1 || order > len(plan.Steps) {
			return apperror.ErrNotFound.WithMessage("order must be between 1 and %d, got %d", len(plan.Steps), order)
		}
		plan.Steps[order-1].IsDone = isDone
		return nil
	})
}
