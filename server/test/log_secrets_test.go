package test

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/llm"
)

// sendFailingRequests makes the server refuse, or fail on, input that holds markerText.
func (a *populatedAccount) sendFailingRequests() {
	a.server.newVisitor().post("/auth/login", object{"email": a.alex.email, "password": markerText}).requireStatus(http.StatusUnauthorized)
	a.alex.send(http.MethodPost, "/documents", "application/json", strings.NewReader(`{"name": `+markerText)).requireStatus(http.StatusBadRequest)
	a.alex.get("/" + markerText + "?query=" + markerText).requireStatus(http.StatusNotFound)
	a.alex.socket.requireRejection(object{"conversationId": a.alex.id, "text": markerText}, "not_found")

	a.server.model.SetResponder(func(_ context.Context, request llm.Request) (string, error) {
		return "", errors.New(string(request.Input))
	})
	a.alex.waitForPlan(a.alex.createPlan(object{"title": markerText}).ID)
	for _, output := range []string{markerText, `{"` + markerText + `": "` + markerText + `"}`} {
		a.server.setModelResult(output, nil)
		a.alex.waitForValuation(a.alex.createValuation().ID)
	}

	a.server.smtp.SetUnavailable(true)
	a.alex.createTicket(object{"subject": markerText, "body": markerText})
	waitUntil(a.server.t, func() bool { return strings.Contains(a.server.logs.String(), "support mail failed") })
}

func TestLog_HoldsNoSecretOrMemberText(t *testing.T) {
	t.Parallel()
	server := startProcess(t, withVariable("LOG_LEVEL", "debug"), withVariable("LLM_API_KEY", "the-key-of-the-model-server"))
	account := server.populateAccount()
	server.waitForMailCount(2) // The reset code and the ticket of the profile records.
	alex := account.alex
	secrets := []string{
		markerText, testPassword, alex.email, alex.getSession().AccessToken, alex.getSession().RefreshToken,
		server.fetchResetCode(account.marcus.email), alex.registerDevice(),
		server.environment["SECRET_KEY"], server.environment["FILE_ENCRYPTION_KEY"], server.environment["LLM_API_KEY"],
	}
	signedURLs := []string{
		alex.getFileURL(alex.uploadPhoto("profile_photo")), alex.getTaxPackageURL().URL,
		alex.getExportURL().URL, alex.getDealAttachmentURL(account.deal.ID),
	}
	for _, signedURL := range signedURLs {
		server.downloadFile(signedURL)
		parsed, err := url.Parse(signedURL)
		require.NoError(t, err)
		secrets = append(secrets, parsed.Query().Get("signature"))
	}
	alex.listDocumentNames("query=" + markerText)

	account.sendFailingRequests()
	server.stop()

	log := server.logs.String()
	require.Contains(t, log, "AI attempt failed")
	for index, secret := range secrets {
		assert.NotContains(t, strings.ToLower(log), strings.ToLower(secret), "secret %d", index)
	}
}
