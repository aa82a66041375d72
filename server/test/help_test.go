package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/database"
	"covestly/internal/openapi"
	"covestly/internal/support"
)

const supportMailRetryDelay = 5 * time.Minute

func (m *member) sendTicket(overrides ...object) *response {
	return m.post("/support/tickets", mergeObjects(object{"subject": "Missing K-1", "body": "It is not in the checklist."}, overrides...))
}

func (m *member) createTicket(overrides ...object) openapi.SupportTicket {
	m.server.t.Helper()
	return decodeBody[openapi.SupportTicket](m.sendTicket(overrides...), http.StatusCreated)
}

func (s *testServer) listTickets() []support.Ticket {
	s.t.Helper()
	page, err := s.app.Services.Support.ListTickets(s.t.Context(), database.PageRequest{})
	require.NoError(s.t, err)
	return page.Items
}

// createUnmailedTicket returns once the mail server has refused the ticket's first delivery.
func (m *member) createUnmailedTicket() {
	m.server.smtp.SetUnavailable(true)
	m.createTicket()
	waitUntil(m.server.t, func() bool { return m.server.listTickets()[0].NextMailAt.After(startTime) })
	m.server.smtp.SetUnavailable(false)
}

func (s *testServer) waitForMailCount(count int) {
	s.t.Helper()
	waitUntil(s.t, func() bool { return len(s.smtp.ListMessages()) == count })
}

func TestHelpArticles_HaveUniqueIDsAndAscendingOrder(t *testing.T) {
	t.Parallel()
	articles := decodeBody[openapi.HelpArticleList](startServer(t).signUp("Alex Rivera").get("/help/articles"), http.StatusOK).Items

	ids := mapItems(articles, func(article openapi.HelpArticle) string { return article.ID })
	assert.Subset(t, ids, []string{"projections", "ai-data", "who-can-read", "investment-scams"})
	for index, article := range articles {
		assert.Equal(t, index+1, article.Order)
		assert.NotContains(t, ids[:index], article.ID)
	}
}

func TestLegalLinks_ComeFromConfigurationForVisitors(t *testing.T) {
	t.Parallel()
	server := startServer(t, withVariable("TERMS_URL", "https://club.example/terms"))

	links := decodeBody[openapi.LegalLinks](server.newVisitor().get("/help/legal-links"), http.StatusOK)

	assert.Equal(t, openapi.LegalLinks{TermsURL: "https://club.example/terms", PrivacyPolicyURL: "https://example.com/privacy"}, links)
}

func TestCreateTicket_MailsSupportWithReplyAddress(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	ticket := alex.createTicket()

	alex.server.waitForMailCount(1)
	message := alex.server.smtp.ListMessages()[0]
	assert.Equal(t, "support@example.com", message.To)
	assert.Equal(t, alex.email, message.ReplyTo)
	assert.Equal(t, "[Covestly "+ticket.Reference+"] Missing K-1", message.Subject)
	assert.Contains(t, message.Body, "It is not in the checklist.")
}

func TestCreateTicket_KeepsLineBreakOutOfMailHeaders(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.createTicket(object{"subject": "Żółć\r\nBcc: other@example.com"})

	alex.server.waitForMailCount(1)
	assert.Contains(t, alex.server.smtp.ListMessages()[0].Subject, "Żółć Bcc: other@example.com")
}

func TestCreateTicket_RetriesFailedMail(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createUnmailedTicket()

	alex.server.clock.Advance(supportMailRetryDelay)

	alex.server.waitForMailCount(1)
}

func TestCreateTicket_MailsPendingTicketAfterRestart(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signUp("Alex Rivera").createUnmailedTicket()

	server.stop()
	server.clock.Advance(supportMailRetryDelay)
	server.start()

	server.waitForMailCount(1)
}

func TestCreateTicket_MailsEachTicketOnce(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.createTicket()
	alex.server.waitForMailCount(1)
	alex.server.clock.Advance(supportMailRetryDelay)

	alex.createTicket(object{"subject": "Second"})

	alex.server.waitForMailCount(2)
	assert.Contains(t, alex.server.smtp.ListMessages()[1].Subject, "Second")
}

func TestCreateTicket_RepeatedIDMakesNoDuplicate(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	first := alex.createTicket(object{"id": database.NewID()})

	assert.Equal(t, first, alex.createTicket(object{"id": first.ID}))
	assert.Len(t, alex.server.listTickets(), 1)
}

func TestCreateTicket_RefusesAnotherMembersID(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	ticket := server.signUp("Alex Rivera").createTicket()

	server.signUp("Marcus Bell").sendTicket(object{"id": ticket.ID}).requireFieldError("id", "taken")
}

func TestCreateTicket_EnforcesLengths(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.sendTicket(object{"subject": strings.Repeat("a", 121)}).requireFieldError("subject", "too_long")
	alex.sendTicket(object{"body": strings.Repeat("a", 4001)}).requireFieldError("body", "too_long")
}

func TestCreateTicket_IsRateLimited(t *testing.T) {
	t.Parallel()
	alex := startServer(t, withVariable("RATE_LIMIT_TICKETS_PER_MEMBER", "1/1h")).signUp("Alex Rivera")
	alex.createTicket()

	alex.sendTicket().requireProblem(http.StatusTooManyRequests, "rate_limited")
}
