package notification

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Category is a kind of notification that a member can turn off.
type Category string

// The categories, one for each toggle in the app's settings.
const (
	CategoryMessages Category = "messages"
	CategoryInvites  Category = "invites"
	CategoryRequests Category = "requests"
	CategoryAIReady  Category = "ai_ready"
)

// Preferences holds which categories a member receives.
type Preferences struct {
	disabledCategories []Category
}

// IsEnabled reports whether the member receives notifications of category.
func (p Preferences) IsEnabled(category Category) bool {
	return !slices.Contains(p.disabledCategories, category)
}

type disabledNotificationCategory struct {
	UserID   string   `gorm:"primaryKey"`
	Category Category `gorm:"primaryKey"`
}

// GetPreferences returns the preferences of userID. Every category is enabled by default.
func (s *Service) GetPreferences(ctx context.Context, userID string) (Preferences, error) {
	var preferences Preferences
	err := s.db.Read(ctx).Model(&disabledNotificationCategory{}).
		Where("user_id = ?", userID).Pluck("category", &preferences.disabledCategories).Error
	if err != nil {
		return Preferences{}, fmt.Errorf("find notification preferences: %w", err)
	}
	return preferences, nil
}

// UpdatePreferences enables or disables each category whose value is not nil.
func (s *Service) UpdatePreferences(ctx context.Context, userID string, changes map[Category]*bool) (Preferences, error) {
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		for category, isEnabled := range changes {
			if isEnabled == nil {
				continue
			}
			if err := setCategoryEnabled(tx, userID, category, *isEnabled); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return Preferences{}, fmt.Errorf("update notification preferences: %w", err)
	}
	return s.GetPreferences(ctx, userID)
}

func setCategoryEnabled(tx *gorm.DB, userID string, category Category, isEnabled bool) error {
	row := &disabledNotificationCategory{UserID: userID, Category: category}
	if isEnabled {
		return tx.Delete(row).Error
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row).Error
}
