// Package aijob runs the life cycle that plans and valuations share: the daily limit, attempts,
// status, recovery and notification. docs/ai.md describes it.
package aijob

import (
	"errors"
	"time"

	"covestly/internal/llm"
)

// Status is the state of a record's latest attempt.
type Status string

// The statuses.
const (
	StatusPending Status = "pending"
	StatusReady   Status = "ready"
	StatusFailed  Status = "failed"
)

// FailureReason tells the app why the latest attempt failed. It is empty for any other status.
type FailureReason string

// The failure reasons.
const (
	ReasonModelUnavailable  FailureReason = "model_unavailable"
	ReasonTimedOut          FailureReason = "timed_out"
	ReasonInvalidResponse   FailureReason = "invalid_response"
	ReasonRefused           FailureReason = "refused"
	ReasonUnidentifiedAsset FailureReason = "unidentified_asset"
)

// ErrUnidentifiedAsset reports that the model could not tell what it was asked to value.
var ErrUnidentifiedAsset = errors.New("model could not identify the asset")

// Job holds the columns that every AI record has. The record's model embeds it.
type Job struct {
	ID            string
	OwnerID       string
	Status        Status
	FailureReason FailureReason
	// AttemptID changes with every attempt, so the result of a superseded one is never stored.
	AttemptID string
	// RetryCount counts the retries since the record was created or restarted.
	RetryCount  int
	RequestedAt time.Time
	CreatedAt   time.Time
}

// Record is a GORM model that embeds Job.
type Record interface {
	getJob() Job
}

func (j Job) getJob() Job { return j }

func getFailureReason(err error) FailureReason {
	switch {
	case errors.Is(err, ErrUnidentifiedAsset):
		return ReasonUnidentifiedAsset
	case errors.Is(err, llm.ErrInvalidResponse):
		return ReasonInvalidResponse
	case errors.Is(err, llm.ErrRefused):
		return ReasonRefused
	case errors.Is(err, llm.ErrTimeout):
		return ReasonTimedOut
	default:
		return ReasonModelUnavailable
	}
}
