package main

import (
	"context"

	"covestly/internal/auth"
	"covestly/internal/support"
)

// seedAccount gives Alex two more signed-in devices, and the operator a support ticket.
func seedAccount(ctx context.Context, s *seeder) error {
	for _, deviceName := range []string{"iPad Air", "Pixel 9"} {
		credentials := auth.Credentials{Email: s.members["alex"].Email, Password: samplePassword, DeviceName: deviceName}
		if _, err := s.app.Services.Auth.SignIn(ctx, credentials); err != nil {
			return err
		}
	}
	_, err := s.app.Services.Support.CreateTicket(ctx, s.members["marcus"].ID, support.Draft{
		Subject: "Two K-1s from one partnership",
		Body:    "I hold the same fund personally and in my trust. Should I add it as two issuers?",
	})
	return err
}
