package test

import (
	"context"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/database"
	"covestly/internal/realtime"
)

// interruptAccountDeletion leaves the deletion of m's account unfinished.
func (m *member) interruptAccountDeletion(triggerEvent string) {
	allowWrites := m.server.failWrites(triggerEvent)
	m.sendAccountDeletion(testPassword).requireStatus(http.StatusInternalServerError)
	allowWrites()
}

// interruptPurge fails the batch that holds the last message. operation is DELETE or UPDATE.
func (s *testServer) interruptPurge(operation string, purge func(context.Context) error) {
	allowWrites := s.failWrites(fmt.Sprintf(
		"%s ON messages WHEN (SELECT count(*) FROM messages WHERE NOT is_deleted) = 1", operation))
	require.ErrorContains(s.t, purge(s.t.Context()), "interrupted")
	allowWrites()
}

func (s *testServer) waitUntilNoTableContains(traces ...string) {
	s.t.Helper()
	waitUntil(s.t, func() bool { return len(s.listTablesContaining(traces)) == 0 })
}

func TestInterruptedAccountDeletion_FinishesAfterRestart(t *testing.T) {
	t.Parallel()
	for _, triggerEvent := range []string{"DELETE ON support_tickets", "DELETE ON connections", "INSERT ON deleted_senders"} {
		t.Run(triggerEvent, func(t *testing.T) {
			t.Parallel()
			account := startPopulatedAccount(t)
			account.alex.interruptAccountDeletion(triggerEvent)

			account.server.restart()

			account.server.waitUntilNoTableContains(account.alex.id, account.alex.email)
			account.server.runDeletionJobs()
			assert.Empty(t, account.server.listTablesContaining([]string{markerText, account.ownedGroup.ID}))
		})
	}
}

func TestInterruptedAccountDeletion_FinishesAfterRestore(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)
	account.alex.interruptAccountDeletion("UPDATE ON participants")

	account.server.restoreBackup(account.server.createBackup())
	account.server.start()

	account.server.waitUntilNoTableContains(account.alex.id, account.alex.email)
}

func TestInterruptedAccountDeletion_LocksTheMemberOut(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.alex.interruptAccountDeletion("DELETE ON connections")

	direct.alex.socket.requireClose(realtime.CloseUnauthorized)
	direct.alex.get("/users/me").requireProblem(http.StatusUnauthorized, "unauthenticated")
	direct.server.attemptSignIn(direct.alex.email, testPassword).requireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestInterruptedAccountDeletion_TakesOneRevision(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	message := direct.alex.socket.sendText(direct.id, "hello")
	direct.alex.interruptAccountDeletion("UPDATE ON deleted_accounts")

	direct.server.runDeletionJobs()

	assert.Equal(t, message.Revision+1, direct.marcus.getConversation(direct.id).Revision)
}

func TestInterruptedAccountDeletion_TellsPeerWhenResumed(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.socket.sendText(direct.id, "hello")
	direct.alex.interruptAccountDeletion("INSERT ON deleted_senders")
	socket := direct.marcus.connectSocket()

	direct.server.runDeletionJobs()

	assert.Equal(t, []string{"connection " + direct.alex.id}, socket.readChangedResources(1))
}

func TestInterruptedGroupDeletion_FinishesAfterRestart(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	deal := group.priya.createDeal(object{"groupId": group.groupID})
	group.marcus.addDealInterest(deal.ID)
	allowWrites := group.server.failWrites("DELETE ON deals")
	group.alex.delete("/groups/" + group.groupID).requireStatus(http.StatusInternalServerError)
	allowWrites()

	group.server.restart()

	group.server.waitUntilNoTableContains(group.groupID)
}

func TestInterruptedSenderPurge_ChangesNoRead(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.insertMessages(direct.id, database.BatchSize+1)
	direct.alex.deleteAccount()
	expected := direct.marcus.readConversationState(direct.id)

	direct.server.interruptPurge("UPDATE", direct.server.app.Services.Accounts.FinishDeletions)

	assert.Equal(t, expected, direct.marcus.readConversationState(direct.id))
}

func TestInterruptedConversationPurge_FinishesAfterRestart(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.priya.insertMessages(group.id, database.BatchSize+1)
	group.deleteGroup()
	group.server.interruptPurge("DELETE", group.server.app.Services.Chat.PurgeDeletedConversations)

	group.server.restart()

	group.server.waitUntilNoTableContains(group.id)
}
