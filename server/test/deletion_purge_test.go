package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/apperror"
	"covestly/internal/chat"
	"covestly/internal/database"
	"covestly/internal/moderation"
	"covestly/internal/openapi"
)

// These tests cover the time between a deletion's response and the purge of its messages. The fake
// clock holds the purge back.

// conversationState is every read that can show a message.
type conversationState struct {
	history       openapi.MessagePage
	changes       openapi.MessageChanges
	conversations openapi.ConversationPage
}

func (m *member) readConversationState(conversationID string) conversationState {
	return conversationState{m.listMessages(conversationID, ""), m.listChanges(conversationID, 0), m.listConversations("")}
}

func (c groupChat) deleteGroup() {
	c.alex.delete("/groups/" + c.groupID).requireStatus(http.StatusNoContent)
}

func TestDeleteAccount_LeavesOnlyMessagesToThePurge(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)
	traces := account.listTraces()

	account.alex.deleteAccount()

	assert.Subset(t, []string{"messages", "users", "deleted_accounts", "deleted_senders", "deleted_files"},
		account.server.listTablesContaining(traces), "a new table needs an entry in accountRemovals")
}

func TestDeleteAccount_ErasesProfileBeforeThePurge(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)

	account.alex.deleteAccount()

	assert.NotContains(t, account.server.listTablesContaining([]string{markerText, account.alex.email}), "users")
}

func TestDeleteAccount_PurgeChangesNoRead(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	quoted := group.priya.socket.sendMessage(object{
		"conversationId": group.id, "text": "quoted", "imageKey": group.priya.uploadPhoto("message_image"),
	})
	group.marcus.joinChat().socket.sendMessage(object{"conversationId": group.id, "text": "reply", "replyToMessageId": quoted.ID})
	group.priya.createDeal(object{"groupId": group.groupID})
	group.priya.insertMessages(group.id, database.BatchSize)
	group.priya.deleteAccount()
	expected := group.alex.readConversationState(group.id)

	group.server.runDeletionJobs()

	assert.Equal(t, expected, group.alex.readConversationState(group.id))
}

func TestDeleteAccount_HidesMessageFromANewQuote(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	quoted := group.priya.socket.sendText(group.id, "quoted")
	group.priya.deleteAccount()

	reply := group.marcus.joinChat().socket.sendMessage(object{"conversationId": group.id, "text": "reply", "replyToMessageId": quoted.ID})

	assert.Equal(t, &openapi.MessageQuote{ID: quoted.ID, SequenceNumber: quoted.SequenceNumber, IsDeleted: true}, reply.ReplyTo)
}

func TestDeleteAccount_HidesMemberFromBlocksAndRequests(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.alex.deleteAccount()

	direct.marcus.put("/blocks/"+direct.alex.id, nil).requireProblem(http.StatusNotFound, "not_found")
	direct.marcus.sendConnectionRequest(direct.alex.member).requireProblem(http.StatusNotFound, "not_found")
}

func TestDeleteAccount_CannotBeUndoneByReinstatement(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")
	alex.deleteAccount()

	err := alex.server.app.Services.Moderation.ReinstateMember(t.Context(), alex.id, moderation.Annotation{Operator: "dana"})

	require.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestDeleteAccount_PurgeRunsPeriodically(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)
	account.alex.deleteAccount()

	account.server.clock.Advance(chat.PurgeInterval)

	account.server.waitUntilNoTableContains(markerText, account.alex.id)
}

func TestDeleteGroup_RevokesPhotoURLsBeforeThePurge(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	message := group.priya.socket.sendMessage(object{"conversationId": group.id, "imageKey": group.priya.uploadPhoto("message_image")})
	group.server.downloadFile(message.Image.URL)

	group.deleteGroup()

	group.server.newVisitor().get(message.Image.URL).requireProblem(http.StatusNotFound, "not_found")
}

func TestDeleteGroup_RefusesARepeatedSendBeforeThePurge(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	message := group.priya.socket.sendText(group.id, "hello")

	group.deleteGroup()

	group.priya.connectSocket().requireRejection(object{"conversationId": group.id, "clientId": message.ClientID, "text": "hello"}, "not_found")
}

func TestDeleteGroup_OmitsMessagesFromExportBeforeThePurge(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.priya.socket.sendText(group.id, "hello")

	group.deleteGroup()

	assert.Empty(t, readExportRecords(t, group.priya.downloadExport())["sent_messages.json"])
}

func TestDeleteGroup_LeavesNoTraceAfterThePurge(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	imageKey := group.priya.uploadPhoto("message_image")
	group.priya.socket.sendMessage(object{"conversationId": group.id, "imageKey": imageKey})
	group.priya.insertMessages(group.id, database.BatchSize)

	group.deleteGroup()
	group.server.runDeletionJobs()

	assert.Empty(t, group.server.listTablesContaining([]string{group.id, group.groupID, imageKey}))
}
