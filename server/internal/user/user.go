// Package user stores members and their profiles.
package user

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

// User is a member's account and profile.
type User struct {
	ID           string
	Email        string
	PasswordHash string
	DisplayName  string
	Handle       string
	PhotoKey     *string
	AboutMe      string
	Interests    []string `gorm:"serializer:json"`
	// SuspendedAt is set while the member may not sign in or make requests.
	SuspendedAt *time.Time
	CreatedAt   time.Time
}

// Summary is the part of a user that other members see beside a message or in a list.
type Summary struct {
	ID          string
	DisplayName string
	Handle      string
	PhotoKey    *string
}

// TableName tells GORM that a Summary is a projection of the users table.
func (Summary) TableName() string {
	return "users"
}

// FindSummaries returns the summaries of the users in ids that exist, by id, in one query.
func FindSummaries(query *gorm.DB, ids []string) (map[string]Summary, error) {
	var summaries []Summary
	if err := query.Select("id", "display_name", "handle", "photo_key").Where("id IN ?", ids).Find(&summaries).Error; err != nil {
		return nil, fmt.Errorf("find user summaries: %w", err)
	}
	summaryByID := make(map[string]Summary, len(summaries))
	for _, summary := range summaries {
		summaryByID[summary.ID] = summary
	}
	return summaryByID, nil
}
