package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
	"covestly/internal/signedurl"
	"covestly/test/testfile"
)

var audienceExits = []struct {
	name  string
	start func(testing.TB, ...serverOption) dealAudience
	exit  func(a dealAudience)
}{
	{"connection is removed", startConnectionAudience, func(a dealAudience) {
		a.viewer.delete("/connections/" + *a.viewer.getMemberProfile(a.poster).Member.ConnectionID).requireStatus(http.StatusNoContent)
	}},
	{"poster blocks viewer", startConnectionAudience, func(a dealAudience) { a.poster.blockMember(a.viewer) }},
	{"viewer blocks poster", startConnectionAudience, func(a dealAudience) { a.viewer.blockMember(a.poster) }},
	{"viewer leaves group", startGroupAudience, func(a dealAudience) {
		a.viewer.post("/groups/"+a.groupID+"/leave", nil).requireStatus(http.StatusNoContent)
	}},
	{"owner removes viewer", startGroupAudience, func(a dealAudience) {
		a.owner.delete("/groups/" + a.groupID + "/members/" + a.viewer.id).requireStatus(http.StatusNoContent)
	}},
}

func (m *member) requireDealHidden(deal openapi.Deal) {
	t, path := m.server.t, "/deals/"+deal.ID
	t.Helper()
	for _, response := range []*response{
		m.get(path), m.put(path, buildDealRequest()), m.delete(path), m.post(path+"/close", nil), m.get(path + "/attachment-url"),
		m.put(path+"/interest", nil), m.delete(path + "/interest"), m.get(path + "/interests"),
	} {
		response.requireProblem(http.StatusNotFound, "not_found")
	}
	require.Empty(t, m.listDealTitles(""))
	require.Empty(t, m.listDealTitles("?filter=interested"))
	if deal.Group != nil {
		require.Empty(t, m.listDealTitles("?groupId="+deal.Group.ID))
	}
}

func TestDeal_IsHiddenFromConnectionOfConnection(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	stranger := a.server.signUp("Dana Kim")
	connectMembers(a.viewer, stranger)

	stranger.requireDealHidden(a.poster.createDealWithPDF(nil))
}

func TestDeal_IsHiddenWhileRequestIsPending(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	requester := a.server.signUp("Dana Kim")
	requester.requestConnection(a.poster)

	requester.requireDealHidden(a.poster.createDealWithPDF(nil))
}

func TestDeal_IsVisibleToLaterConnection(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	deal, newcomer := a.poster.createDeal(), a.server.signUp("Dana Kim")

	connectMembers(newcomer, a.poster)

	assert.Equal(t, []string{deal.Title}, newcomer.listDealTitles(""))
}

func TestGroupDeal_IsHiddenFromConnectionOutsideGroup(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	outsider := a.server.signUp("Dana Kim")
	connectMembers(outsider, a.poster)

	outsider.requireDealHidden(a.poster.createDealWithPDF(a.request))
}

func TestDeal_IsHiddenAfterLeavingAudience(t *testing.T) {
	t.Parallel()
	for _, testCase := range audienceExits {
		t.Run(testCase.name, func(t *testing.T) {
			a := testCase.start(t)
			deal := a.viewer.addDealInterest(a.poster.createDealWithPDF(a.request).ID)

			testCase.exit(a)

			a.viewer.requireDealHidden(deal)
		})
	}
}

func TestDownloadDealAttachment_RejectsEarlierURLAfterLeavingAudience(t *testing.T) {
	t.Parallel()
	for _, testCase := range audienceExits {
		t.Run(testCase.name, func(t *testing.T) {
			a := testCase.start(t)
			signedURL := a.viewer.getDealAttachmentURL(a.poster.createDealWithPDF(a.request).ID)
			require.Equal(t, testfile.CreatePDF("Summary"), a.server.downloadFile(signedURL))

			testCase.exit(a)

			a.server.newVisitor().get(signedURL).requireProblem(http.StatusNotFound, "not_found")
		})
	}
}

func TestDealInterest_IsWithdrawnAfterLeavingAudience(t *testing.T) {
	t.Parallel()
	for _, testCase := range audienceExits {
		t.Run(testCase.name, func(t *testing.T) {
			a := testCase.start(t)
			deal := a.viewer.addDealInterest(a.poster.createDeal(a.request).ID)

			testCase.exit(a)

			assert.Zero(t, a.poster.getDeal(deal.ID).InterestCount)
		})
	}
}

func TestDownloadDealAttachment_RejectsURLOfAnotherViewer(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	signedURL := a.viewer.getDealAttachmentURL(a.poster.createDealWithPDF(nil).ID)

	a.server.newVisitor().get(strings.Replace(signedURL, a.viewer.id, a.poster.id, 1)).requireProblem(http.StatusForbidden, "invalid_signature")
}

func TestDownloadDealAttachment_RejectsExpiredURL(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	signedURL := a.viewer.getDealAttachmentURL(a.poster.createDealWithPDF(nil).ID)

	a.server.clock.Advance(signedurl.Lifetime)

	a.server.newVisitor().get(signedURL).requireProblem(http.StatusForbidden, "url_expired")
}

func TestGetFileURL_HidesDealAttachmentFromAudience(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	deal := a.poster.createDealWithPDF(nil)

	a.viewer.get("/files/"+deal.Attachment.Key+"/url").requireProblem(http.StatusNotFound, "not_found")
}

func TestGroupDeal_LeavesFeedOfMemberWhoBlockedPoster(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	a.poster.createDeal(a.request)

	a.viewer.blockMember(a.poster)

	assert.Empty(t, a.viewer.listDealTitles(""))
}

func TestGroupDeal_DoesNotRevealBlockToBlockedMember(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.viewer.addDealInterest(a.poster.createDeal(a.request).ID)

	a.poster.blockMember(a.viewer)

	assert.Equal(t, deal, a.viewer.getDeal(deal.ID))
}

func TestListDealInterests_OmitsMemberWhomPosterBlocked(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.viewer.addDealInterest(a.poster.createDeal(a.request).ID)

	a.poster.blockMember(a.viewer)

	assert.Empty(t, a.poster.listInterestedNames(deal.ID))
}

func TestDeal_IsHiddenWhilePosterIsSuspended(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	deal := a.viewer.addDealInterest(a.poster.createDealWithPDF(nil).ID)

	a.server.setSuspendedAt(a.poster.id)

	a.viewer.requireDealHidden(deal)
}

func TestUpdateDeal_RejectsPosterWhoLeftGroup(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.poster.createDeal(a.request)

	a.poster.post("/groups/"+a.groupID+"/leave", nil).requireStatus(http.StatusNoContent)

	a.poster.put("/deals/"+deal.ID, buildDealRequest(object{"title": "Other"})).requireProblem(http.StatusForbidden, "forbidden")
	assert.False(t, a.poster.getDeal(deal.ID).CanEdit)
}

func TestDeleteDeal_AllowsPosterWhoLeftGroup(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.poster.createDeal(a.request)
	a.poster.post("/groups/"+a.groupID+"/leave", nil).requireStatus(http.StatusNoContent)
	require.Equal(t, []string{deal.Title}, a.poster.listDealTitles("?filter=posted"))

	a.poster.delete("/deals/" + deal.ID).requireStatus(http.StatusNoContent)

	a.viewer.requireDealHidden(deal)
}

func TestUpdateDeal_KeepsAudience(t *testing.T) {
	t.Parallel()
	a := startGroupAudience(t)
	deal := a.poster.createDeal()

	a.poster.updateDeal(deal.ID, a.request, object{"title": "Other"})

	a.viewer.requireDealHidden(deal)
}

func TestDeal_RejectsPosterOnlyOperationsFromAudience(t *testing.T) {
	t.Parallel()
	a := startConnectionAudience(t)
	path := "/deals/" + a.poster.createDeal().ID

	for _, response := range []*response{
		a.viewer.put(path, buildDealRequest()), a.viewer.delete(path), a.viewer.post(path+"/close", nil), a.viewer.get(path + "/interests"),
	} {
		response.requireProblem(http.StatusForbidden, "forbidden")
	}
}
