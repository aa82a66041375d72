package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"covestly/internal/openapi"
)

func signUpWithProfile(server *testServer, displayName string, profile object) *member {
	created := server.signUp(displayName)
	created.patch("/users/me", profile).requireStatus(http.StatusOK)
	return created
}

func TestSearchMembers_MatchesNameHandleAboutMeAndInterests(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	signUpWithProfile(server, "José Álvarez", object{"handle": "grower_3", "aboutMe": "Ask me about a K-1.", "interests": []string{"Farmland"}})

	for _, query := range []string{"jose", "ALV", "@grower_3", "k1", "farm", "alvarez farmland"} {
		assert.Equal(t, []string{"José Álvarez"}, alex.searchMemberNames(query), "query %q", query)
	}
}

func TestSearchMembers_MatchesPunctuationLiterally(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	signUpWithProfile(server, "Emoticon User", object{"aboutMe": "Sold too early :("})
	signUpWithProfile(server, "Quote User", object{"aboutMe": `I "buy and hold".`})
	signUpWithProfile(server, "Percent User", object{"aboutMe": "Saving 20% a year"})

	assert.Equal(t, []string{"Emoticon User"}, alex.searchMemberNames(":("))
	assert.Equal(t, []string{"Quote User"}, alex.searchMemberNames(`"`))
	assert.Equal(t, []string{"Percent User"}, alex.searchMemberNames("%"))
}

func TestSearchMembers_MatchesAnyPartOfUnspacedScripts(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	signUpWithProfile(server, "王小明", object{"aboutMe": "我喜欢房地产投资"})

	assert.Equal(t, []string{"王小明"}, server.signUp("Alex Rivera").searchMemberNames("小明 地产"))
}

func TestSearchMembers_RanksHandleThenConnectionsThenNameThenAboutMe(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	signUpWithProfile(server, "About Match", object{"aboutMe": "I invest with Kim."})
	server.signUp("Kimberly Prefix")
	server.signUp("Kim Word")
	connectMembers(alex, server.signUp("Kimmy Connection"))
	signUpWithProfile(server, "Exact Handle", object{"handle": "kim"})

	assert.Equal(t, []string{"Exact Handle", "Kimmy Connection", "Kim Word", "Kimberly Prefix", "About Match"}, alex.searchMemberNames("kim"))
}

func TestSearchMembers_ForgetsEditedText(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	dana := signUpWithProfile(server, "Dana Kim", object{"aboutMe": "Accountant"})

	dana.patch("/users/me", object{"aboutMe": "Retired"}).requireStatus(http.StatusOK)

	assert.Empty(t, server.signUp("Alex Rivera").searchMemberNames("accountant"))
}

func TestSearchMembers_OmitsTheCaller(t *testing.T) {
	t.Parallel()
	assert.Empty(t, startServer(t).signUp("Alex Rivera").searchMemberNames("alex"))
}

func TestSearchMembers_DoesNotMatchEmailAddresses(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	assert.Empty(t, server.signUp("Alex Rivera").searchMemberNames(server.signUp("Dana Kim").email))
}

func TestSearchMembers_OmitsSuspendedMembers(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	server.setSuspendedAt(dana.id)

	assert.Empty(t, alex.searchMemberNames("dana"))
}

func TestSearchMembers_FindsNothingForBlankQuery(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signUp("Dana Kim")

	assert.Empty(t, server.signUp("Alex Rivera").searchMemberNames(" "))
}

func TestSearchMembers_PagesWithoutRepeats(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	var expectedIDs []string
	for index := range 5 {
		expectedIDs = append(expectedIDs, server.signUp(fmt.Sprintf("Investor %d", index)).id)
	}

	members := listAllPages[openapi.Member](server.signUp("Alex Rivera"), "/users?query=investor&limit=2")

	assert.ElementsMatch(t, expectedIDs, mapItems(members, func(found openapi.Member) string { return found.User.ID }))
}

func TestSearchMembers_RefusesMalformedCursor(t *testing.T) {
	t.Parallel()
	startServer(t).signUp("Alex Rivera").get("/users?query=dana&cursor=-1").requireFieldError("cursor", "invalid")
}

func TestGetMemberProfile_HidesSuspendedMember(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, dana := server.signUp("Alex Rivera"), server.signUp("Dana Kim")
	server.setSuspendedAt(dana.id)

	alex.get("/users/"+dana.id).requireProblem(http.StatusNotFound, "not_found")
}

func TestListSuggestedMembers_RanksMutualConnectionsThenInterests(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := signUpWithProfile(server, "Alex Rivera", object{"interests": []string{"Real estate"}})
	tom := server.signUp("Tom Okafor")
	connectMembers(alex, tom)
	connectMembers(tom, server.signUp("Mutual Connection"))
	signUpWithProfile(server, "Shared Interest", object{"interests": []string{"real Estate"}})
	server.signUp("Newest Member")

	assert.Equal(t, []string{"Mutual Connection", "Shared Interest", "Newest Member"}, alex.listMemberNames("/users/suggestions"))
}

func TestListSuggestedMembers_OmitsMembersWithARequest(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.requestConnection(server.signUp("Outgoing Request"))
	server.signUp("Incoming Request").requestConnection(alex)
	declineRequest(server.signUp("Declined Request"), alex)

	assert.Empty(t, alex.listMemberNames("/users/suggestions"))
}
