package main

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/user"
)

// sampleConnections lists each member's accepted connections, every pair once.
var sampleConnections = map[string][]string{
	"alex":   {"elena", "marcus", "priya", "tom", "lena"},
	"dana":   {"elena", "marcus", "priya"},
	"marcus": {"priya", "sam", "jose"},
	"nora":   {"priya", "tom"},
	"elena":  {"priya", "jose", "nora"},
}

// sampleRequesters have asked to connect with Alex, the last one most recently.
var sampleRequesters = []string{"sam", "dana"}

// extraMemberNames belong to members who have no login and give the sample groups their size.
var extraMemberNames = []string{
	"Aisha Rahman", "Ben Carter", "Carla Mendes", "David Park", "Emma Lindqvist", "Farid Amini", "Grace Liu",
	"Henry Adams", "Ines Duarte", "Jamal Wright", "Kara O'Brien", "Luis Ortega", "Maya Cohen", "Nikhil Rao",
	"Olivia Grant", "Pavel Novak", "Quinn Foster", "Rosa Delgado", "Simon Achebe", "Tara Singh", "Umar Farouk",
	"Vera Kowalski", "Will Turner", "Xin Zhao", "Yusuf Demir", "Zoe Martin", "Andre Baptiste", "Bianca Rossi",
	"Colin Hughes", "Diana Petrov", "Ethan Brooks", "Fiona Walsh", "Gabriel Costa",
}

var extraMemberInterests = []string{"Multifamily", "Index funds", "Real estate", "Private credit", "Dividends"}

func seedPeople(ctx context.Context, s *seeder) error {
	sendRequest := func(requester, addressee string) error {
		_, _, err := s.app.Services.Connections.Request(ctx, s.members[requester].ID, s.members[addressee].ID)
		return err
	}
	for login, peers := range sampleConnections {
		for _, peer := range peers {
			if err := errors.Join(sendRequest(login, peer), sendRequest(peer, login)); err != nil {
				return err
			}
		}
	}
	for _, login := range sampleRequesters {
		if err := sendRequest(login, "alex"); err != nil {
			return err
		}
	}
	return seedExtraMembers(ctx, s)
}

func seedExtraMembers(ctx context.Context, s *seeder) error {
	for index, name := range extraMemberNames {
		var member user.User
		err := s.app.DB.Write(ctx, func(tx *gorm.DB) (err error) {
			member, err = user.Create(tx, fmt.Sprintf("member%d%s", index, sampleEmailDomain), "", name)
			return err
		})
		if err != nil {
			return err
		}
		interests := []string{extraMemberInterests[index%len(extraMemberInterests)]}
		if _, err := s.app.Services.Users.UpdateProfile(ctx, member.ID, user.ProfileChanges{Interests: &interests}); err != nil {
			return err
		}
		s.extraMemberIDs = append(s.extraMemberIDs, member.ID)
	}
	return nil
}
