package main

import (
	"context"
	"fmt"

	"covestly/internal/app"
	"covestly/internal/database"
	"covestly/internal/group"
	"covestly/internal/user"
)

// seedSteps run in order, so a step can use what the earlier ones left in the seeder.
var seedSteps = []func(ctx context.Context, s *seeder) error{
	seedMembers,
	seedPeople,
	seedGroups,
	seedChats,
	seedDeals,
	seedPlans,
	seedValuations,
	seedDocuments,
	seedReports,
	seedAccount,
}

type seeder struct {
	app *app.App
	// members is keyed by the part of the email address before the @.
	members map[string]user.User
	// extraMemberIDs are the members who have no login.
	extraMemberIDs []string
	// groups is keyed by name.
	groups map[string]group.View
}

// seedSampleData fills a database that has no members, and leaves any other as it is.
func seedSampleData(ctx context.Context, application *app.App) error {
	hasMembers, err := database.Exists(application.DB.Read(ctx).Model(&user.User{}))
	if err != nil || hasMembers {
		return err
	}
	s := &seeder{app: application, members: map[string]user.User{}}
	for _, step := range seedSteps {
		if err := step(ctx, s); err != nil {
			return fmt.Errorf("seed sample data: %w", err)
		}
	}
	return nil
}
