package httpapi

import (
	"context"

	"covestly/internal/notification"
	"covestly/internal/openapi"
	"covestly/internal/push"
)

// RegisterDeviceToken implements PUT /device-token.
func (s *Server) RegisterDeviceToken(ctx context.Context, request openapi.RegisterDeviceTokenRequestObject) (openapi.RegisterDeviceTokenResponseObject, error) {
	identity := getIdentity(ctx)
	device := push.Device{UserID: identity.UserID, Token: request.Body.Token, Platform: push.Platform(request.Body.Platform)}
	return openapi.RegisterDeviceToken204Response{}, s.Notifications.RegisterDevice(ctx, identity.SessionID, device)
}

// GetNotificationPreferences implements GET /notification-preferences.
func (s *Server) GetNotificationPreferences(ctx context.Context, _ openapi.GetNotificationPreferencesRequestObject) (openapi.GetNotificationPreferencesResponseObject, error) {
	preferences, err := s.Notifications.GetPreferences(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetNotificationPreferences200JSONResponse(toNotificationPreferences(preferences)), nil
}

// UpdateNotificationPreferences implements PATCH /notification-preferences.
func (s *Server) UpdateNotificationPreferences(ctx context.Context, request openapi.UpdateNotificationPreferencesRequestObject) (openapi.UpdateNotificationPreferencesResponseObject, error) {
	preferences, err := s.Notifications.UpdatePreferences(ctx, getUserID(ctx), map[notification.Category]*bool{
		notification.CategoryMessages: request.Body.Messages,
		notification.CategoryInvites:  request.Body.Invites,
		notification.CategoryRequests: request.Body.Requests,
		notification.CategoryAIReady:  request.Body.AiReady,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateNotificationPreferences200JSONResponse(toNotificationPreferences(preferences)), nil
}

func toNotificationPreferences(preferences notification.Preferences) openapi.NotificationPreferences {
	return openapi.NotificationPreferences{
		Messages: preferences.IsEnabled(notification.CategoryMessages),
		Invites:  preferences.IsEnabled(notification.CategoryInvites),
		Requests: preferences.IsEnabled(notification.CategoryRequests),
		AiReady:  preferences.IsEnabled(notification.CategoryAIReady),
	}
}
