package main

import (
	"context"
	"fmt"
	"strings"

	"covestly/internal/auth"
	"covestly/internal/user"
)

const (
	sampleEmailDomain = "@example.com"
	samplePassword    = "covestly-dev"
)

var sampleMembers = []struct {
	login, displayName, handle, aboutMe string
	interests                           []string
}{
	{
		"alex", "Alex Rivera", "alex_r", "Engineer and small landlord. Slowly building passive income.",
		[]string{"Real estate", "Index funds", "Classic cars"},
	},
	{
		"elena", "Elena Soto", "elena", "Architect who buys and restores small apartment buildings in Tucson.",
		[]string{"Real estate", "Renovation"},
	},
	{
		"marcus", "Marcus Bell", "mbell", "Fifteen years in commercial lending. I read the footnotes so you don't have to.",
		[]string{"Private credit", "Bonds"},
	},
	{
		"priya", "Priya Nair", "priya", "Physician and limited partner in nine apartment deals. Happy to compare notes on sponsors.",
		[]string{"Multifamily", "Tax planning"},
	},
	{
		"tom", "Tom Okafor", "tom_o", "Teacher with a three-fund portfolio, hoping to retire at 58.",
		[]string{"Index funds", "Early retirement"},
	},
	{
		"lena", "Lena Fischer", "lena_f", "I collect vintage dive watches and keep the rest in dividend stocks.",
		[]string{"Watches", "Dividends"},
	},
	{
		"dana", "Dana Kim", "dana_k", "CPA for real estate partnerships. Ask me about your K-1, just not in April.",
		[]string{"Tax planning", "Real estate"},
	},
	{
		"sam", "Sam Whitaker", "sam_w", "Sold my landscaping business last year and am learning to invest the proceeds.",
		[]string{"Self storage", "Small business"},
	},
	{
		"nora", "Nora Haddad", "nora_h", "Product manager making small angel investments in climate software.",
		[]string{"Angel investing", "Startups"},
	},
	{
		"jose", "José Álvarez", "jose_a", "Third-generation grower. Farmland, water rights and patience.",
		[]string{"Farmland", "Commodities"},
	},
}

func seedMembers(ctx context.Context, s *seeder) error {
	services := s.app.Services
	for _, sample := range sampleMembers {
		credentials := auth.Credentials{Email: sample.login + sampleEmailDomain, Password: samplePassword}
		grant, err := services.Auth.SignUp(ctx, credentials, sample.displayName)
		if err != nil {
			return err
		}
		if err := services.Auth.SignOut(ctx, grant.RefreshToken); err != nil {
			return err
		}
		changes := user.ProfileChanges{Handle: &sample.handle, AboutMe: &sample.aboutMe, Interests: &sample.interests}
		if s.members[sample.login], err = services.Users.UpdateProfile(ctx, grant.User.ID, changes); err != nil {
			return err
		}
	}
	return nil
}

func printTestLogins() {
	emails := make([]string, len(sampleMembers))
	for index, sample := range sampleMembers {
		emails[index] = sample.login + sampleEmailDomain
	}
	fmt.Printf("Test logins, all with the password %s: %s\n", samplePassword, strings.Join(emails, ", "))
}
