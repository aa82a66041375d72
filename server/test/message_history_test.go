package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covestly/internal/chat"
	"covestly/internal/database"
	"covestly/internal/openapi"
)

func TestListMessages_PagesFromTheNewest(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.insertMessages(direct.id, 4)

	first := direct.marcus.listMessages(direct.id, "?limit=2")
	second := direct.marcus.listMessages(direct.id, "?limit=2&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"4", "3"}, getMessageTexts(first.Items))
	assert.Equal(t, []string{"2", "1"}, getMessageTexts(second.Items))
	assert.Nil(t, second.NextCursor)
	assert.EqualValues(t, 4, second.Revision)
}

func TestListMessages_RefusesAMalformedCursor(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.alex.get("/conversations/"+direct.id+"/messages?cursor=abc").requireFieldError("cursor", "invalid")
}

func TestListMessages_NewMemberSeesTheWholeHistoryAsRead(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.alex.insertMessages(group.id, 2)
	tom := group.server.signUp("Tom Okafor")

	tom.post("/groups/"+group.groupID+"/join", nil).requireStatus(http.StatusOK)

	assert.Len(t, tom.listMessages(group.id, "").Items, 2)
	assert.Zero(t, tom.getConversation(group.id).UnreadCount)
}

func TestConversation_IsMissingForAFormerMember(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	message := group.priya.socket.sendText(group.id, "hello")
	group.alex.delete("/groups/" + group.groupID + "/members/" + group.priya.id).requireStatus(http.StatusNoContent)
	path := "/conversations/" + group.id

	for _, refused := range []*response{
		group.priya.get(path),
		group.priya.patch(path, object{"isMuted": true}),
		group.priya.get(path + "/messages"),
		group.priya.get(path + "/changes?afterRevision=0"),
		group.priya.get(getMessagePath(message)),
		group.priya.deleteMessage(message),
	} {
		refused.requireProblem(http.StatusNotFound, "not_found")
	}
	assert.Empty(t, group.priya.listConversations("").Items)
}

func TestGetMessage_RequiresTheMessagesOwnConversation(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	private := group.alex.socket.sendText(createDirectConversation(group.alex.member, group.marcus.member), "private")

	assert.Equal(t, private, decodeBody[openapi.Message](group.marcus.get(getMessagePath(private)), http.StatusOK))
	group.priya.get("/conversations/"+group.id+"/messages/"+private.ID).requireProblem(http.StatusNotFound, "not_found")
}

func TestListChanges_FillsTheGapBeforeALaterEvent(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	require.NoError(t, direct.marcus.socket.connection.Close())
	direct.alex.socket.sendText(direct.id, "m1")
	reconnected := direct.marcus.connectSocket()
	direct.alex.socket.sendText(direct.id, "m2")
	require.EqualValues(t, 2, readEvent[openapi.Message](reconnected, "message.new").Revision)

	changes := direct.marcus.listChanges(direct.id, 0)

	assert.Equal(t, []string{"m1", "m2"}, getMessageTexts(changes.Items))
	assert.EqualValues(t, 2, changes.Revision)
}

func TestListChanges_IncludesTheDeletionOfAnOlderMessage(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	first := direct.alex.socket.sendText(direct.id, "one")
	second := direct.alex.socket.sendText(direct.id, "two")
	deleted := decodeBody[openapi.Message](direct.alex.deleteMessage(first), http.StatusOK)

	assert.Equal(t, []openapi.Message{deleted}, direct.marcus.listChanges(direct.id, second.Revision).Items)
}

func TestListChanges_RequiresAReloadWhenFarBehind(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.insertMessages(direct.id, chat.MaxChangeCount+1)

	assert.Len(t, direct.marcus.listChanges(direct.id, 1).Items, chat.MaxChangeCount)
	assert.True(t, direct.marcus.listChanges(direct.id, 0).RequiresReload)
}

func TestListChanges_RequiresAReloadWhenAheadOfTheServer(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	assert.True(t, direct.marcus.listChanges(direct.id, 1).RequiresReload)
}

func TestListChanges_RequiresAReloadWhenOneRevisionClearedTooManyMessages(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	const messageCount = chat.MaxChangeCount + 2
	direct.alex.insertMessages(direct.id, messageCount)

	direct.alex.deleteAccount()

	assert.True(t, direct.marcus.listChanges(direct.id, messageCount).RequiresReload)
}

func TestDeleteMessage_ClearsTheContentForEveryone(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	message := direct.alex.socket.sendMessage(object{
		"conversationId": direct.id, "text": "hello", "imageKey": direct.alex.uploadPhoto("message_image"),
	})

	deleted := decodeBody[openapi.Message](direct.alex.deleteMessage(message), http.StatusOK)

	expected := message
	expected.Text, expected.Image, expected.IsDeleted, expected.Revision = "", nil, true, 2
	assert.Equal(t, expected, deleted)
	assert.Equal(t, expected, waitForEvent[openapi.Message](direct.marcus.socket, "message.updated"))
	direct.server.newVisitor().get(message.Image.URL).requireProblem(http.StatusNotFound, "not_found")
}

func TestDeleteMessage_ClearsItsQuotes(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	quoted := direct.alex.socket.sendText(direct.id, "secret")
	direct.marcus.socket.sendMessage(object{"conversationId": direct.id, "text": "what?", "replyToMessageId": quoted.ID})

	direct.alex.deleteMessage(quoted).requireStatus(http.StatusOK)

	quote := direct.marcus.listMessages(direct.id, "").Items[0].ReplyTo
	assert.True(t, quote.IsDeleted)
	assert.Empty(t, quote.Text)
}

func TestDeleteMessage_IsIdempotent(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	message := direct.alex.socket.sendText(direct.id, "hello")
	direct.alex.deleteMessage(message).requireStatus(http.StatusOK)

	direct.alex.deleteMessage(message).requireStatus(http.StatusOK)

	assert.Equal(t, []string{"message.new", "message.updated"}, direct.marcus.socket.drainEventTypes())
}

func TestDeleteMessage_OnlyTheGroupOwnerDeletesAnotherMembersMessage(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	message := group.marcus.socket.sendText(group.id, "hello")

	group.priya.deleteMessage(message).requireProblem(http.StatusForbidden, "forbidden")
	assert.True(t, decodeBody[openapi.Message](group.alex.deleteMessage(message), http.StatusOK).IsDeleted)
}

func TestDeleteMessage_RefusesTheDirectPeer(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.marcus.deleteMessage(direct.alex.socket.sendText(direct.id, "hello")).requireProblem(http.StatusForbidden, "forbidden")
}

func TestInsertMessage_PublishesADealFromTheCallersTransaction(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	draft := chat.Draft{ConversationID: group.id, SenderID: group.priya.id, ClientID: "deal", DealID: new(database.NewID())}
	var change chat.Change
	require.NoError(t, group.server.app.DB.Write(t.Context(), func(tx *gorm.DB) (err error) {
		change, err = chat.InsertMessage(tx, draft, group.server.clock.Now())
		return err
	}))

	group.server.app.Services.Chat.PublishChange(change)

	assert.Equal(t, draft.DealID, readEvent[openapi.Message](group.priya.socket, "message.new").DealID)
}

func TestDeletedAccount_MessagesAreClearedAtTheNextCatchUp(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.marcus.socket.sendText(direct.id, "kept")
	message := direct.alex.socket.sendText(direct.id, "cleared")

	direct.alex.deleteAccount()

	expected := message
	expected.Text, expected.SenderID, expected.Sender, expected.IsDeleted, expected.Revision = "", nil, nil, true, 3
	assert.Equal(t, []openapi.Message{expected}, direct.marcus.listChanges(direct.id, message.Revision).Items)
}

func TestDeletedAccount_LeavesAReadOnlyConversationWithoutAPeer(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.alex.deleteAccount()

	conversation := direct.marcus.getConversation(direct.id)
	assert.Nil(t, conversation.Peer)
	assert.False(t, conversation.CanPost)
}

func TestDeletedAccount_LastParticipantTakesTheConversationAlong(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.socket.sendText(direct.id, "hello")

	direct.alex.deleteAccount()
	direct.marcus.deleteAccount()
	direct.server.runDeletionJobs()

	hasMessages, err := database.Exists(direct.server.app.DB.Read(t.Context()).Table("messages"))
	require.NoError(t, err)
	assert.False(t, hasMessages)
}
