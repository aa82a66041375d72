package main

import (
	"bytes"
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"covestly/internal/deal"
	"covestly/internal/file"
	"covestly/test/testfile"
)

type sampleDeal struct {
	poster string
	// groupName is empty for the poster's connections.
	groupName string
	terms     deal.Terms
	// age backdates a deal for connections. A group's deal is as new as its card.
	age time.Duration
	// closingDayCount is the number of days from today to the closing date; 0 means no date.
	closingDayCount int
	// attachmentRows are the content of the PDF that terms.AttachmentName names.
	attachmentRows     [][2]string
	interestedLogins   []string
	extraInterestCount int
	isClosed           bool
}

var sampleDeals = []sampleDeal{
	{
		poster: "elena", age: 19 * dayDuration, interestedLogins: []string{"alex"}, isClosed: true,
		terms: deal.Terms{
			Title: "Saguaro Flats Renovation", Sponsor: "Soto Properties", Category: "real_estate", Relation: "sponsor",
			Summary:       "Interior upgrades for 24 units in Tucson. The raise is full. Thank you to everyone who looked.",
			MinimumAmount: "50000", Currency: "USD", TargetReturnPercent: 11,
		},
	},
	{
		poster: "alex", age: 6 * dayDuration, closingDayCount: 75, interestedLogins: []string{"elena", "tom", "marcus"},
		terms: deal.Terms{
			Title: "Prairie Community Solar", Sponsor: "Brightfield Energy", Category: "energy", Relation: "investor",
			Summary:       "Three solar arrays in Illinois with 20-year subscriber contracts. I put in the minimum last year and have had four distributions.",
			MinimumAmount: "10000", Currency: "USD", TargetReturnPercent: 7.5, Link: "https://example.com/prairie-solar",
		},
	},
	{
		poster: "tom", age: 3 * dayDuration,
		terms: deal.Terms{
			Title: "Ledgerline Seed Round", Sponsor: "Ledgerline, Inc.", Category: "startup", Relation: "no_stake",
			Summary: "A former colleague is raising for bookkeeping software for small landlords. Not my kind of risk, but happy to introduce you.",
		},
	},
	{
		poster: "marcus", age: dayDuration, closingDayCount: 9, interestedLogins: []string{"alex"},
		terms: deal.Terms{
			Title: "Harbor Bridge Loan Fund II", Sponsor: "Bell Street Credit", Category: "private_credit", Relation: "sponsor",
			Summary:       "First-lien loans of 6 to 18 months on small commercial buildings, at no more than 65% of value. Pays monthly, with a one-year lockup.",
			MinimumAmount: "50000", Currency: "USD", TargetReturnPercent: 9.5, Link: "https://example.com/harbor-bridge",
		},
	},
	{
		poster: "priya", groupName: "Multifamily Club", closingDayCount: 48,
		interestedLogins: []string{"elena", "marcus", "dana"}, extraInterestCount: 6,
		terms: deal.Terms{
			Title: "Maple Court Apartments", Sponsor: "Northgate Partners", Category: "real_estate", Relation: "investor",
			Summary: "A 96-unit garden complex in Columbus, built in 1998 and 94% leased. The plan is to renovate half of the units and sell in year five.\n\n" +
				"This is my third deal with Northgate. Their K-1s have always arrived by March.",
			MinimumAmount: "25000", Currency: "USD", TargetReturnPercent: 12,
			Link: "https://example.com/maple-court", AttachmentName: "Maple Court summary.pdf",
		},
		attachmentRows: [][2]string{
			{"Purchase price", "$11,400,000"},
			{"Equity raise", "$4,200,000"},
			{"Loan", "5.6% fixed, 7 years"},
			{"Preferred return", "7%"},
			{"Asset management fee", "1.5% of revenue"},
		},
	},
}

func seedDeals(ctx context.Context, s *seeder) error {
	for _, sample := range sampleDeals {
		dealID, err := createSampleDeal(ctx, s, sample)
		if err != nil {
			return err
		}
		if err := seedDealActivity(ctx, s, dealID, sample); err != nil {
			return err
		}
	}
	return nil
}

func createSampleDeal(ctx context.Context, s *seeder, sample sampleDeal) (string, error) {
	posterID, draft := s.members[sample.poster].ID, deal.Draft{Terms: sample.terms}
	if sample.groupName != "" {
		draft.GroupID = new(s.groups[sample.groupName].ID)
	}
	if sample.closingDayCount > 0 {
		draft.Terms.ClosingDate = time.Now().AddDate(0, 0, sample.closingDayCount).Format(time.DateOnly)
	}
	if sample.attachmentRows != nil {
		content := testfile.RenderPDF(0, testfile.Page{Title: sample.terms.Title, Subtitle: "Sample offering summary", Rows: sample.attachmentRows})
		upload, err := s.app.Services.Files.Upload(ctx, posterID, file.PurposeDealAttachment, bytes.NewReader(content))
		if err != nil {
			return "", err
		}
		draft.Terms.AttachmentKey = upload.Key
	}
	view, err := s.app.Services.Deals.Create(ctx, posterID, draft)
	if err != nil {
		return "", err
	}
	return view.ID, s.app.DB.Write(ctx, func(tx *gorm.DB) error {
		return tx.Model(&view.Deal).Update("created_at", view.CreatedAt.Add(-sample.age)).Error
	})
}

func seedDealActivity(ctx context.Context, s *seeder, dealID string, sample sampleDeal) error {
	memberIDs := slices.Clone(s.extraMemberIDs[:sample.extraInterestCount])
	for _, login := range sample.interestedLogins {
		memberIDs = append(memberIDs, s.members[login].ID)
	}
	for _, memberID := range memberIDs {
		if _, err := s.app.Services.Deals.AddInterest(ctx, memberID, dealID); err != nil {
			return err
		}
	}
	if !sample.isClosed {
		return nil
	}
	_, err := s.app.Services.Deals.Close(ctx, s.members[sample.poster].ID, dealID)
	return err
}
