package main

import (
	"context"
	"slices"

	"covestly/internal/group"
)

type sampleGroup struct {
	name, description string
	visibility        group.Visibility
	owner             string
	members, invitees []string
	extraMemberCount  int
}

var sampleGroups = []sampleGroup{
	{
		name: "Watch Collectors", description: "Vintage and modern watches: what they sell for, and who to trust with a service.",
		visibility: group.VisibilityPublic, owner: "lena", members: []string{"alex", "marcus"}, extraMemberCount: 9,
	},
	{
		name: "Index Investors", description: "Low fees, broad markets and staying the course.",
		visibility: group.VisibilityPublic, owner: "tom", members: []string{"alex", "elena", "nora"}, extraMemberCount: 24,
	},
	{
		name: "Multifamily Club", description: "Limited partners comparing apartment deals, sponsors and K-1s.",
		visibility: group.VisibilityPrivate, owner: "alex", members: []string{"dana", "elena", "marcus", "priya"},
		invitees: []string{"tom"}, extraMemberCount: 33,
	},
	{
		name: "Climate Angels", description: "A small circle that reviews one early-stage climate company a month.",
		visibility: group.VisibilityPrivate, owner: "nora", members: []string{"priya"}, invitees: []string{"alex"}, extraMemberCount: 5,
	},
	{
		name: "Self-Storage Owners", description: "Occupancy, rate increases and buying a first facility.",
		visibility: group.VisibilityPublic, owner: "sam", members: []string{"marcus"}, extraMemberCount: 15,
	},
	{
		name: "Farmland and Timber", description: "Leases, water rights and land as a long-term holding.",
		visibility: group.VisibilityPublic, owner: "jose", extraMemberCount: 7,
	},
}

func seedGroups(ctx context.Context, s *seeder) error {
	s.groups = map[string]group.View{}
	for _, sample := range sampleGroups {
		if err := seedGroup(ctx, s, sample); err != nil {
			return err
		}
	}
	return nil
}

func seedGroup(ctx context.Context, s *seeder, sample sampleGroup) error {
	groups, ownerID := s.app.Services.Groups, s.members[sample.owner].ID
	view, err := groups.Create(ctx, ownerID, group.Draft{Name: sample.name, Description: sample.description, Visibility: sample.visibility})
	if err != nil {
		return err
	}
	s.groups[sample.name] = view

	memberIDs := slices.Clone(s.extraMemberIDs[:sample.extraMemberCount])
	for _, login := range sample.members {
		memberIDs = append(memberIDs, s.members[login].ID)
	}
	for _, memberID := range memberIDs {
		invite, err := groups.Invite(ctx, ownerID, view.ID, memberID)
		if err != nil {
			return err
		}
		if _, err := groups.AcceptInvite(ctx, memberID, invite.ID); err != nil {
			return err
		}
	}
	for _, login := range sample.invitees {
		if _, err := groups.Invite(ctx, ownerID, view.ID, s.members[login].ID); err != nil {
			return err
		}
	}
	return nil
}
