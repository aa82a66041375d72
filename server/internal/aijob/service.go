package aijob

import (
	"cmp"
	"context"
	"log/slog"
	"sync"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/llm"
	"covestly/internal/notification"
	"covestly/internal/push"
	"covestly/internal/queue"
	"covestly/internal/realtime"
)

// Dependencies are the services that every kind of AI record uses.
type Dependencies struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Logger        *slog.Logger
	Model         llm.Model
	Queue         *queue.Queue
	Hub           *realtime.Hub
	Notifications *notification.Service
}

// Definition is what differs between the kinds of AI record.
type Definition[R Record] struct {
	// Resource also names the kind in the daily limit and in the queue.
	Resource   realtime.Resource
	PushTarget push.Target
	// The push titles are fixed, because a member's own title may hold an amount.
	ReadyPushTitle  string
	FailedPushTitle string
	BuildRequest    func(ctx context.Context, record R) (llm.Request, error)
	// ApplyOutput validates the model's output and writes it to record. Its error fails the attempt.
	ApplyOutput func(record *R, content string) error
	// OutputColumns are the columns that ApplyOutput writes.
	OutputColumns []string
}

// Service manages the records of one kind. Its methods act on the records of the context's
// owner, and return apperror.ErrNotFound for any other.
type Service[R Record] struct {
	dependencies Dependencies
	definition   Definition[R]
	// runningAttempts holds the attempt ids that this process is working on.
	runningAttempts sync.Map
}

// NewService registers the kind's task handler with the queue.
func NewService[R Record](dependencies Dependencies, definition Definition[R]) *Service[R] {
	service := &Service[R]{dependencies: dependencies, definition: definition}
	dependencies.Queue.RegisterHandler(service.getKind(), service.processTask)
	return service
}

// Get returns one record.
func (s *Service[R]) Get(ctx context.Context, id string) (R, error) {
	return findRecord[R](s.dependencies.DB.Read(ctx), id)
}

// List returns a page of records, newest first.
func (s *Service[R]) List(ctx context.Context, page database.PageRequest) (database.Page[R], error) {
	return database.Paginate(s.dependencies.DB.Read(ctx), page, database.Keyset[R]{
		Columns:    []string{"created_at", "id"},
		Descending: true,
		GetValues:  func(record R) []any { return []any{record.getJob().CreatedAt, record.getJob().ID} },
	})
}

// Insert stores the pending record that buildRecord returns and queues its first attempt. An empty
// id is generated. When the owner already has a record with this id, Insert returns that one.
// It returns ErrDailyLimitReached past the limit.
func (s *Service[R]) Insert(ctx context.Context, id string, buildRecord func(tx *gorm.DB, job Job) (R, error)) (R, error) {
	id = cmp.Or(id, database.NewID())
	return s.writeAndEnqueue(ctx, id, func(tx *gorm.DB) error {
		return database.CreateOnce(tx.Model(new(R)), id, func() error {
			now := s.dependencies.Clock.Now()
			if err := countRequest(tx, s.getKind(), now); err != nil {
				return err
			}
			record, err := buildRecord(tx, Job{ID: id, Status: StatusPending, AttemptID: database.NewID(), RequestedAt: now})
			if err != nil {
				return err
			}
			return tx.Create(&record).Error
		})
	})
}

// Restart calls updateInputs and, unless the record is pending, begins an attempt that counts
// toward the daily limit. The previous result stays. Past the limit, nothing changes.
func (s *Service[R]) Restart(ctx context.Context, id string, updateInputs func(tx *gorm.DB, record R) error) (R, error) {
	return s.writeAndEnqueue(ctx, id, func(tx *gorm.DB) error {
		record, err := findRecord[R](tx, id)
		if err != nil {
			return err
		}
		if err := updateInputs(tx, record); err != nil || record.getJob().Status == StatusPending {
			return err
		}
		return s.beginAttempt(tx, id, 0)
	})
}

// Retry begins another attempt of a failed record, and returns any other record unchanged.
func (s *Service[R]) Retry(ctx context.Context, id string) (R, error) {
	return s.writeAndEnqueue(ctx, id, func(tx *gorm.DB) error {
		record, err := findRecord[R](tx, id)
		if err != nil || record.getJob().Status != StatusFailed {
			return err
		}
		return s.beginAttempt(tx, id, record.getJob().RetryCount+1)
	})
}

// UpdateColumn applies change to the record and stores the one column that it wrote.
func (s *Service[R]) UpdateColumn(ctx context.Context, id, column string, change func(record *R) error) (R, error) {
	return s.writeAndPublish(ctx, id, func(tx *gorm.DB) error {
		record, err := findRecord[R](tx, id)
		if err != nil {
			return err
		}
		if err := change(&record); err != nil {
			return err
		}
		return tx.Select(column).Updates(&record).Error
	})
}

// Delete removes a record. The result of a running attempt is discarded.
func (s *Service[R]) Delete(ctx context.Context, id string) error {
	var record R
	err := s.dependencies.DB.Write(ctx, func(tx *gorm.DB) (err error) {
		if record, err = findRecord[R](tx, id); err != nil {
			return err
		}
		return tx.Delete(&record).Error
	})
	if err != nil {
		return err
	}
	s.publishChange(record.getJob())
	return nil
}

// beginAttempt counts toward the daily limit, except for the first retries of a request.
func (s *Service[R]) beginAttempt(tx *gorm.DB, id string, retryCount int) error {
	now := s.dependencies.Clock.Now()
	if retryCount == 0 || retryCount > freeRetryCount {
		if err := countRequest(tx, s.getKind(), now); err != nil {
			return err
		}
	}
	return tx.Model(new(R)).Where("id = ?", id).Updates(map[string]any{
		"status":         StatusPending,
		"failure_reason": "",
		"attempt_id":     database.NewID(),
		"retry_count":    retryCount,
		"requested_at":   now,
	}).Error
}

func (s *Service[R]) writeAndEnqueue(ctx context.Context, id string, write func(tx *gorm.DB) error) (R, error) {
	record, err := s.writeAndPublish(ctx, id, write)
	if err != nil || record.getJob().Status != StatusPending {
		return record, err
	}
	return record, s.enqueueAttempt(record.getJob())
}

// writeAndPublish returns the record as write left it.
func (s *Service[R]) writeAndPublish(ctx context.Context, id string, write func(tx *gorm.DB) error) (R, error) {
	var record R
	err := s.dependencies.DB.Write(ctx, func(tx *gorm.DB) (err error) {
		if err = write(tx); err != nil {
			return err
		}
		record, err = findRecord[R](tx, id)
		return err
	})
	if err == nil {
		s.publishChange(record.getJob())
	}
	return record, err
}

func (s *Service[R]) publishChange(job Job) {
	s.dependencies.Hub.PublishResourceChanged(s.definition.Resource, job.ID, job.OwnerID)
}

func (s *Service[R]) getKind() string {
	return string(s.definition.Resource)
}

func findRecord[R Record](query *gorm.DB, id string) (R, error) {
	return database.FindOne[R](query.Where("id = ?", id))
}
