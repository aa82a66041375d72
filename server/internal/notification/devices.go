package notification

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"covestly/internal/push"
)

type deviceToken struct {
	SessionID string `gorm:"primaryKey"`
	UserID    string
	Token     string
	Platform  push.Platform
	UpdatedAt time.Time
}

// RegisterDevice makes device the one push address of a session. It takes the token from any other
// session, so a phone that changed accounts receives only the pushes of the current one.
func (s *Service) RegisterDevice(ctx context.Context, sessionID string, device push.Device) error {
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		if err := tx.Where("session_id = ? OR token = ?", sessionID, device.Token).Delete(&deviceToken{}).Error; err != nil {
			return err
		}
		return tx.Create(&deviceToken{
			SessionID: sessionID,
			UserID:    device.UserID,
			Token:     device.Token,
			Platform:  device.Platform,
		}).Error
	})
	if err != nil {
		return fmt.Errorf("register device token: %w", err)
	}
	return nil
}

// findDevices returns the devices of those userIDs who have category enabled.
func (s *Service) findDevices(ctx context.Context, userIDs []string, category Category) ([]push.Device, error) {
	var devices []push.Device
	err := s.db.Read(ctx).Raw(`
		SELECT user_id, token, platform FROM device_tokens
		WHERE user_id IN ? AND NOT EXISTS (
			SELECT 1 FROM disabled_notification_categories AS disabled
			WHERE disabled.user_id = device_tokens.user_id AND disabled.category = ?
		)`, userIDs, category).Find(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("find device tokens: %w", err)
	}
	return devices, nil
}

func (s *Service) deleteTokens(ctx context.Context, tokens []string) error {
	if len(tokens) == 0 {
		return nil
	}
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Where("token IN ?", tokens).Delete(&deviceToken{}).Error
	})
}
