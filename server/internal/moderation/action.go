package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/user"
)

// ActionKind says what the operator did.
type ActionKind string

// The action kinds.
const (
	ActionResolve   ActionKind = "resolve"
	ActionRemove    ActionKind = "remove"
	ActionSuspend   ActionKind = "suspend"
	ActionReinstate ActionKind = "reinstate"
)

// Annotation says who took an action, and why. No member sees it.
type Annotation struct {
	Operator string
	Note     string
}

// Action is the record of one change that the operator made.
type Action struct {
	ID   string
	Kind ActionKind
	// UserID and User are the member concerned. Once that account is deleted they are nil, and
	// TargetID is empty.
	UserID *string
	User   *user.Summary
	Target
	Annotation
	CreatedAt time.Time
}

// TableName implements schema.Tabler.
func (Action) TableName() string { return "moderation_actions" }

// ApplyAction takes and records the action of the given kind, and returns that action's errors.
func (s *Service) ApplyAction(ctx context.Context, kind ActionKind, target Target, annotation Annotation) error {
	if strings.TrimSpace(annotation.Operator) == "" || strings.TrimSpace(annotation.Note) == "" {
		return apperror.ErrValidation.WithMessage("operator and note must not be blank, got %q and %q", annotation.Operator, annotation.Note)
	}
	switch kind {
	case ActionResolve:
		return s.ResolveReport(ctx, target.TargetID, annotation)
	case ActionRemove:
		return s.RemoveContent(ctx, target, annotation)
	case ActionSuspend:
		return s.SuspendMember(ctx, target.TargetID, annotation)
	case ActionReinstate:
		return s.ReinstateMember(ctx, target.TargetID, annotation)
	default:
		return apperror.NewFieldError("kind", apperror.FieldInvalid, "kind must be resolve, remove, suspend or reinstate, got %q", kind)
	}
}

// ListActions returns the recorded actions, newest first.
func (s *Service) ListActions(ctx context.Context, page database.PageRequest) (database.Page[Action], error) {
	return database.Paginate(s.db.Read(ctx).Model(&Action{}).Preload("User"), page, database.Keyset[Action]{
		Columns:    []string{"created_at", "id"},
		Descending: true,
		GetValues:  func(action Action) []any { return []any{action.CreatedAt, action.ID} },
	})
}

func recordAction(tx *gorm.DB, kind ActionKind, userID string, target Target, annotation Annotation) error {
	action := Action{ID: database.NewID(), Kind: kind, UserID: &userID, Target: target, Annotation: annotation}
	if err := tx.Create(&action).Error; err != nil {
		return fmt.Errorf("record %s action: %w", kind, err)
	}
	return nil
}
