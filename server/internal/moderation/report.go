package moderation

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/file"
	"covestly/internal/user"
)

// resolvedReportRetention leaves time for an appeal.
const resolvedReportRetention = 90 * 24 * time.Hour

// Report is a member's complaint, with a copy of its target at the time of the report.
type Report struct {
	ID string
	// ReporterID and Reporter are nil, and Details is empty, once the reporter's account is deleted.
	ReporterID *string
	Reporter   *user.Summary
	// AuthorID is the member who answers for the target. For a plan or valuation it is the reporter.
	AuthorID string
	Author   *user.Summary
	Target
	Reason     string
	Details    string
	Fields     []Field `gorm:"serializer:json"`
	Files      []file.Hold
	CreatedAt  time.Time
	ResolvedAt *time.Time
}

// Draft describes a new report.
type Draft struct {
	// ID is optional. Repeating a CreateReport with the same ID returns the first report.
	ID string
	Target
	Reason  string
	Details string
}

// CreateReport saves a report. It returns apperror.ErrNotFound for a target that reporterID cannot
// see, ErrOwnContent and apperror.ErrRateLimited.
func (s *Service) CreateReport(ctx context.Context, reporterID string, draft Draft) (Report, error) {
	id := cmp.Or(draft.ID, database.NewID())
	// A repetition is answered first, because the target may be gone by now.
	report, err := database.FindOne[Report](s.db.Read(ctx).Where("id = ? AND reporter_id = ?", id, reporterID))
	if !errors.Is(err, apperror.ErrNotFound) {
		return report, err
	}
	content, err := s.takeSnapshot(ctx, reporterID, draft.Target)
	if err != nil {
		return Report{}, err
	}
	if content.authorID == reporterID && !content.isModelOutput {
		return Report{}, ErrOwnContent
	}
	if err := s.dependencies.ReportLimiter.Allow(reporterID); err != nil {
		return Report{}, err
	}

	report = Report{
		ID: id, ReporterID: &reporterID, AuthorID: content.authorID, Target: draft.Target,
		Reason: draft.Reason, Details: draft.Details, Fields: removeEmptyFields(content.fields),
	}
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		return database.CreateOnce(tx.Model(&Report{}).Where("reporter_id = ?", reporterID), id, func() error {
			if err := tx.Create(&report).Error; err != nil {
				return err
			}
			return file.CreateHolds(tx, id, content.fileKeys)
		})
	})
	if err != nil {
		return Report{}, err
	}
	return findReport(s.db.Read(ctx), id)
}

// ListReports returns the open or the resolved reports, oldest first.
func (s *Service) ListReports(ctx context.Context, isResolved bool, page database.PageRequest) (database.Page[Report], error) {
	condition := "resolved_at IS NULL"
	if isResolved {
		condition = "resolved_at IS NOT NULL"
	}
	return database.Paginate(selectReports(s.db.Read(ctx)).Where(condition), page, database.Keyset[Report]{
		Columns:   []string{"created_at", "id"},
		GetValues: func(report Report) []any { return []any{report.CreatedAt, report.ID} },
	})
}

// CountOpenReports returns the number of reports that await the operator.
func (s *Service) CountOpenReports(ctx context.Context) (int64, error) {
	var reportCount int64
	err := s.db.Read(ctx).Model(&Report{}).Where("resolved_at IS NULL").Count(&reportCount).Error
	return reportCount, err
}

// GetReport returns a report, or apperror.ErrNotFound.
func (s *Service) GetReport(ctx context.Context, reportID string) (Report, error) {
	return findReport(s.db.Read(ctx), reportID)
}

// ResolveReport closes a report. It returns apperror.ErrNotFound and ErrAlreadyResolved.
func (s *Service) ResolveReport(ctx context.Context, reportID string, annotation Annotation) error {
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		report, err := findReport(tx, reportID)
		if err != nil {
			return err
		}
		if report.ResolvedAt != nil {
			return ErrAlreadyResolved
		}
		if err := tx.Model(&Report{ID: reportID}).Update("resolved_at", s.dependencies.Clock.Now()).Error; err != nil {
			return fmt.Errorf("resolve report %s: %w", reportID, err)
		}
		return recordAction(tx, ActionResolve, report.AuthorID, Target{TargetReport, reportID}, annotation)
	})
}

// DeleteExpiredReports deletes the reports that were resolved 90 days ago, and releases their files.
func (s *Service) DeleteExpiredReports(ctx context.Context) error {
	expiredReports := database.BulkWrite{Table: "reports", Condition: "resolved_at <= ?"}
	return s.db.WriteInBatches(ctx, expiredReports, s.dependencies.Clock.Now().Add(-resolvedReportRetention))
}

func selectReports(query *gorm.DB) *gorm.DB {
	return query.Model(&Report{}).Preload("Reporter").Preload("Author").Preload("Files")
}

func findReport(query *gorm.DB, reportID string) (Report, error) {
	return findNamed[Report](selectReports(query).Where("id = ?", reportID), TargetReport, reportID)
}

// findNamed is database.FindOne with an error that repeats what the operator typed.
func findNamed[T any](query *gorm.DB, targetType TargetType, name string) (T, error) {
	record, err := database.FindOne[T](query)
	if errors.Is(err, apperror.ErrNotFound) {
		return record, apperror.ErrNotFound.WithMessage("%s %q does not exist", targetType, name)
	}
	return record, err
}
