package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"covestly/internal/openapi"
)

func TestListDeals_MergesAudiencesNewestFirstAcrossPages(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	connectMembers(a.viewer, a.owner)
	a.owner.createDeal(object{"title": "1"})
	a.poster.createDeal(a.request, object{"title": "2"})
	a.viewer.createDeal(object{"title": "3"})
	a.server.clock.Advance(time.Second)
	a.owner.createDeal(object{"title": "4"})
	a.owner.createDeal(a.request, object{"title": "5"})

	deals := listAllPages[openapi.Deal](a.viewer, "/deals?limit=2")

	assert.Equal(t, []string{"5", "4", "3", "2", "1"}, mapItems(deals, func(deal openapi.Deal) string { return deal.Title }))
}

func TestListDeals_FiltersByCategory(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	a.poster.createDeal()
	a.poster.createDeal(object{"title": "Solar", "category": "energy"})

	assert.Equal(t, []string{"Solar"}, a.viewer.listDealTitles("?category=energy"))
}

func TestListDeals_FiltersByGroup(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	a.poster.createDeal()
	a.poster.createDeal(a.request, object{"title": "In group"})

	assert.Equal(t, []string{"In group"}, a.poster.listDealTitles("?groupId="+a.groupID))
}

func TestListDeals_FiltersByInterest(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	a.poster.createDeal()
	a.viewer.addDealInterest(a.poster.createDeal(object{"title": "Marked"}).ID)

	assert.Equal(t, []string{"Marked"}, a.viewer.listDealTitles("?filter=interested"))
}

func TestListDeals_FiltersByPoster(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	a.poster.createDeal()
	a.viewer.createDeal(object{"title": "Own"})

	assert.Equal(t, []string{"Own"}, a.viewer.listDealTitles("?filter=posted"))
}

func TestListDeals_ClosingSoonCoversFourteenDaysFromToday(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	a.poster.createDeal()
	for _, date := range []string{"2026-03-02", "2026-03-03", "2026-03-17", "2026-03-18"} {
		a.poster.createDeal(object{"title": date, "closingDate": date})
	}

	assert.Equal(t, []string{"2026-03-17", "2026-03-03"}, a.viewer.listDealTitles("?filter=closing_soon&today=2026-03-03"))
	assert.Equal(t, []string{"2026-03-03", "2026-03-02"}, a.viewer.listDealTitles("?filter=closing_soon"))
}

func TestListDeals_ClosingSoonOmitsClosedDeal(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	a.poster.closeDeal(a.poster.createDeal(object{"closingDate": "2026-03-05"}).ID)

	assert.Empty(t, a.viewer.listDealTitles("?filter=closing_soon"))
}

func TestListDeals_SearchesTitleSponsorAndSummary(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	a.poster.createDeal()
	a.poster.createDeal(object{"title": "Café Row", "sponsor": "O'Brien & Co", "summary": "Twelve shops"})

	for _, query := range []string{"CAFE", "obrien", "twel+shop"} {
		assert.Equal(t, []string{"Café Row"}, a.viewer.listDealTitles("?query="+query), query)
	}
}

func TestListDeals_TreatsWildcardAsText(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	a.poster.createDeal()

	assert.Empty(t, a.viewer.listDealTitles("?query=%25"))
}

func TestListDeals_SearchesEditedTerms(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	a.poster.updateDeal(a.poster.createDeal().ID, object{"title": "Birch Lane"})

	assert.Empty(t, a.viewer.listDealTitles("?query=maple"))
	assert.Equal(t, []string{"Birch Lane"}, a.viewer.listDealTitles("?query=birch"))
}

func TestAddDealInterest_CountsMemberOnce(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	dealID := a.poster.createDeal().ID
	a.viewer.addDealInterest(dealID)

	deal := a.viewer.addDealInterest(dealID)

	assert.True(t, deal.IsInterested)
	assert.Equal(t, 1, deal.InterestCount)
}

func TestAddDealInterest_RejectsPoster(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)

	a.poster.put("/deals/"+a.poster.createDeal().ID+"/interest", nil).requireProblem(http.StatusForbidden, "forbidden")
}

func TestAddDealInterest_RejectsClosedDeal(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	deal := a.poster.closeDeal(a.poster.createDeal().ID)

	a.viewer.put("/deals/"+deal.ID+"/interest", nil).requireProblem(http.StatusConflict, "deal_closed")
}

func TestRemoveDealInterest_WorksOnClosedDeal(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	dealID := a.viewer.addDealInterest(a.poster.createDeal().ID).ID
	a.poster.closeDeal(dealID)

	deal := decodeBody[openapi.Deal](a.viewer.delete("/deals/"+dealID+"/interest"), http.StatusOK)

	assert.False(t, deal.IsInterested)
	assert.Zero(t, deal.InterestCount)
}

func TestListDealInterests_NamesMembersNewestFirst(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	dealID := a.viewer.addDealInterest(a.poster.createDeal(a.request).ID).ID
	a.server.clock.Advance(time.Second)
	a.owner.addDealInterest(dealID)

	assert.Equal(t, []string{"Alex Rivera", "Marcus Bell"}, a.poster.listInterestedNames(dealID))
}
