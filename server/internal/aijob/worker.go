package aijob

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/llm"
	"covestly/internal/notification"
	"covestly/internal/push"
)

const (
	// RecoveryInterval is how often RecoverPending must run.
	RecoveryInterval = 15 * time.Second
	// Together with RecoveryInterval, attemptTimeout keeps a record pending for under 5 minutes.
	attemptTimeout = 4*time.Minute + 30*time.Second
)

// attempt is the payload of a task. It holds only ids, so Redis stores nothing that a member wrote.
type attempt struct {
	ID       string `json:"attemptId"`
	RecordID string `json:"recordId"`
	OwnerID  string `json:"ownerId"`
}

func getAttempt(job Job) attempt {
	return attempt{ID: job.AttemptID, RecordID: job.ID, OwnerID: job.OwnerID}
}

// RecoverPending fails the attempts that have timed out and enqueues the others again, since a
// restart or Redis may have lost their tasks. A duplicate task does nothing.
func (s *Service[R]) RecoverPending(ctx context.Context) error {
	var records []R
	err := s.dependencies.DB.Read(database.WithoutOwnerScope(ctx)).
		Select("id", "owner_id", "attempt_id", "requested_at").
		Where("status = 'pending'"). // A literal, so that SQLite uses the partial index.
		Order("requested_at").
		Find(&records).Error
	if err != nil {
		return err
	}
	for _, record := range records {
		job := record.getJob()
		if s.dependencies.Clock.Since(job.RequestedAt) < attemptTimeout {
			err = errors.Join(err, s.enqueueAttempt(job))
		} else {
			err = errors.Join(err, s.finishAttempt(database.WithOwner(ctx, job.OwnerID), getAttempt(job), "", llm.ErrTimeout))
		}
	}
	return err
}

func (s *Service[R]) enqueueAttempt(job Job) error {
	payload, err := json.Marshal(getAttempt(job))
	if err != nil {
		return err
	}
	s.dependencies.Queue.Enqueue(s.getKind(), payload)
	return nil
}

func (s *Service[R]) processTask(ctx context.Context, payload []byte) error {
	var current attempt
	if err := json.Unmarshal(payload, &current); err != nil {
		return fmt.Errorf("decode task payload: %w", err)
	}
	if _, isRunning := s.runningAttempts.LoadOrStore(current.ID, nil); isRunning {
		return nil
	}
	defer s.runningAttempts.Delete(current.ID)

	ctx = database.WithOwner(ctx, current.OwnerID)
	record, err := findPendingRecord[R](s.dependencies.DB.Read(ctx), current)
	if err != nil {
		return ignoreNotFound(err)
	}
	content, modelErr := s.callModel(ctx, record)
	// At shutdown ctx is canceled and this write fails, so the next start resumes the attempt.
	return s.finishAttempt(ctx, current, content, modelErr)
}

func (s *Service[R]) callModel(ctx context.Context, record R) (string, error) {
	request, err := s.definition.BuildRequest(ctx, record)
	if err != nil {
		return "", fmt.Errorf("build model request: %w", err)
	}
	return s.dependencies.Model.GenerateJSON(ctx, request)
}

// finishAttempt stores content or, when attemptErr is set or content is invalid, the failure.
// It does nothing when the attempt is no longer the record's pending one.
func (s *Service[R]) finishAttempt(ctx context.Context, current attempt, content string, attemptErr error) error {
	err := s.dependencies.DB.Write(ctx, func(tx *gorm.DB) error {
		// The record is read again, because the member may have edited it during the model call.
		record, err := findPendingRecord[R](tx, current)
		if err != nil {
			return err
		}
		if attemptErr == nil {
			attemptErr = s.definition.ApplyOutput(&record, content)
		}
		if attemptErr != nil {
			return tx.Model(&record).Updates(map[string]any{"status": StatusFailed, "failure_reason": getFailureReason(attemptErr)}).Error
		}
		if err := tx.Select(s.definition.OutputColumns).Updates(&record).Error; err != nil {
			return err
		}
		return tx.Model(&record).Update("status", StatusReady).Error
	})
	if err != nil {
		return ignoreNotFound(err)
	}

	payload := push.Payload{Title: s.definition.ReadyPushTitle, Body: "Tap to read it.", Target: s.definition.PushTarget, TargetID: current.RecordID}
	if attemptErr != nil {
		s.dependencies.Logger.WarnContext(ctx, "AI attempt failed", "kind", s.getKind(), "recordId", current.RecordID, "error", attemptErr)
		payload.Title, payload.Body = s.definition.FailedPushTitle, "Tap to try again."
	}
	s.dependencies.Hub.PublishResourceChanged(s.definition.Resource, current.RecordID, current.OwnerID)
	s.dependencies.Notifications.Notify(notification.Notification{
		RecipientIDs: []string{current.OwnerID}, Category: notification.CategoryAIReady, Payload: payload,
	})
	return nil
}

func findPendingRecord[R Record](query *gorm.DB, current attempt) (R, error) {
	return findRecord[R](query.Where("attempt_id = ? AND status = ?", current.ID, StatusPending), current.RecordID)
}

// ignoreNotFound accepts that an attempt has finished, was superseded or lost its record.
func ignoreNotFound(err error) error {
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	return err
}
