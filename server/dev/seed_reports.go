package main

import (
	"context"

	"covestly/internal/moderation"
)

// seedReports gives the operator commands a report to show.
func seedReports(ctx context.Context, s *seeder) error {
	_, err := s.app.Services.Moderation.CreateReport(ctx, s.members["nora"].ID, moderation.Draft{
		Target:  moderation.Target{TargetType: moderation.TargetMember, TargetID: s.members["sam"].ID},
		Reason:  "spam",
		Details: "He emailed me the same fund pitch three times after finding my name here.",
	})
	return err
}
