// Package valuation manages the model's estimates of what a member's assets are worth.
package valuation

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"covestly/internal/aijob"
	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/file"
	"covestly/internal/llm"
	"covestly/internal/money"
	"covestly/internal/push"
	"covestly/internal/realtime"
)

// ErrRequestInProgress refuses new inputs while the model works on the current ones.
var ErrRequestInProgress = apperror.New(apperror.Conflict, "request_in_progress", "description and photoKeys cannot change while status is pending")

// Valuation keeps its latest successful estimate, whatever its status.
type Valuation struct {
	aijob.Job
	// Title is empty until the member or the model names the asset.
	Title       string
	Category    string
	Currency    money.Currency
	Description string
	PhotoKeys   []string `gorm:"serializer:json"`

	// Estimate is empty before the first successful attempt.
	Estimate
	Reasoning string
	// History is newest first and includes the latest estimate.
	History []DatedEstimate `gorm:"serializer:json"`
}

// Estimate satisfies Low <= Mid <= High.
type Estimate struct {
	Low        money.Amount `json:"low"`
	Mid        money.Amount `json:"mid"`
	High       money.Amount `json:"high"`
	Confidence string       `json:"confidence"`
}

// DatedEstimate is an entry of a valuation's history.
type DatedEstimate struct {
	Estimate
	EstimatedAt time.Time `json:"estimatedAt"`
}

// CreateInput is a request for a valuation. ID and Title are optional.
type CreateInput struct {
	ID          string
	Title       string
	Category    string
	Currency    string
	Description string
	PhotoKeys   []string
}

// RerunInput replaces a valuation's inputs. A nil field keeps its value.
type RerunInput struct {
	Description *string
	PhotoKeys   *[]string
}

// Service manages the valuations of the context's owner.
type Service struct {
	*aijob.Service[Valuation]
	db *database.DB
}

// NewService registers the valuation worker with the queue.
func NewService(dependencies aijob.Dependencies, files *file.Service) *Service {
	return &Service{db: dependencies.DB, Service: aijob.NewService(dependencies, aijob.Definition[Valuation]{
		Resource:        realtime.ResourceValuation,
		PushTarget:      push.TargetValuation,
		ReadyPushTitle:  "Your valuation is ready",
		FailedPushTitle: "We couldn’t finish your valuation",
		BuildRequest: func(ctx context.Context, valuation Valuation) (llm.Request, error) {
			return buildRequest(ctx, files, valuation, dependencies.Clock.Now())
		},
		ApplyOutput: func(valuation *Valuation, content string) error {
			return applyOutput(valuation, content, dependencies.Clock.Now())
		},
		OutputColumns: []string{"title", "low", "mid", "high", "confidence", "reasoning", "history"},
	})}
}

// Create returns the pending valuation, a field error, the error of file.Attach, or
// aijob.ErrDailyLimitReached.
func (s *Service) Create(ctx context.Context, ownerID string, input CreateInput) (Valuation, error) {
	currency, err := money.ParseCurrency(input.Currency)
	if err != nil {
		return Valuation{}, err
	}
	valuation := Valuation{Title: input.Title, Category: input.Category, Currency: currency, Description: input.Description, PhotoKeys: input.PhotoKeys}
	if err := requireAssetDetails(valuation); err != nil {
		return Valuation{}, err
	}
	return s.Insert(ctx, input.ID, func(tx *gorm.DB, job aijob.Job) (Valuation, error) {
		valuation.Job = job
		return valuation, attachNewPhotos(tx, ownerID, input.PhotoKeys, nil)
	})
}

// Rerun requests a new estimate. It returns the errors of Create, or ErrRequestInProgress.
func (s *Service) Rerun(ctx context.Context, id string, input RerunInput) (Valuation, error) {
	return s.Restart(ctx, id, func(tx *gorm.DB, current Valuation) error {
		updated := current
		if input.Description != nil {
			updated.Description = *input.Description
		}
		if input.PhotoKeys != nil {
			updated.PhotoKeys = *input.PhotoKeys
		}
		if updated.Description == current.Description && slices.Equal(updated.PhotoKeys, current.PhotoKeys) {
			return nil
		}
		if current.Status == aijob.StatusPending {
			return ErrRequestInProgress
		}
		if err := requireAssetDetails(updated); err != nil {
			return err
		}
		if err := attachNewPhotos(tx, current.OwnerID, updated.PhotoKeys, current.PhotoKeys); err != nil {
			return err
		}
		return tx.Select("description", "photo_keys").Updates(&updated).Error
	})
}

// Rename sets the title, which the model then never replaces.
func (s *Service) Rename(ctx context.Context, id, title string) (Valuation, error) {
	return s.UpdateColumn(ctx, id, "title", func(valuation *Valuation) error {
		valuation.Title = title
		return nil
	})
}

func requireAssetDetails(valuation Valuation) error {
	if valuation.Description == "" && len(valuation.PhotoKeys) == 0 {
		return apperror.NewFieldError("description", apperror.FieldRequired, "description is required when photoKeys is empty")
	}
	return nil
}

func attachNewPhotos(tx *gorm.DB, ownerID string, keys, attachedKeys []string) error {
	for _, key := range keys {
		if slices.Contains(attachedKeys, key) {
			continue
		}
		if _, err := file.Attach(tx, ownerID, key, file.PurposeValuationPhoto); err != nil {
			return err
		}
	}
	return nil
}
