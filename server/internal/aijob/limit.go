package aijob

import (
	"time"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
)

const (
	dailyLimit     = 20
	limitWindow    = 24 * time.Hour
	freeRetryCount = 3
)

// ErrDailyLimitReached carries the time from which the next request is possible.
var ErrDailyLimitReached = apperror.New(apperror.RateLimited, "daily_limit_reached", "the limit of 20 requests in 24 hours is reached")

// countedRequest is one use of the daily limit. It does not reference its record, so deleting
// the record refunds nothing.
type countedRequest struct {
	ID          string
	OwnerID     string
	Kind        string
	RequestedAt time.Time
}

func (countedRequest) TableName() string { return "ai_requests" }

// countRequest uses one of the owner's requests of this kind, or returns ErrDailyLimitReached.
// Write transactions are serialized, so concurrent requests cannot pass the limit together.
func countRequest(tx *gorm.DB, kind string, now time.Time) error {
	if err := tx.Where("kind = ? AND requested_at <= ?", kind, now.Add(-limitWindow)).Delete(&countedRequest{}).Error; err != nil {
		return err
	}
	var requests []countedRequest
	if err := tx.Where("kind = ?", kind).Order("requested_at").Find(&requests).Error; err != nil {
		return err
	}
	if len(requests) >= dailyLimit {
		return ErrDailyLimitReached.WithRetryAt(requests[0].RequestedAt.Add(limitWindow))
	}
	return tx.Create(&countedRequest{ID: database.NewID(), Kind: kind, RequestedAt: now}).Error
}
