package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

func TestOpenDirectConversation_ReturnsOneConversationToBothMembers(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	conversation := decodeBody[openapi.Conversation](direct.marcus.post("/conversations", object{"userId": direct.alex.id}), http.StatusOK)

	assert.Equal(t, direct.id, conversation.ID)
	assert.Equal(t, "Alex Rivera", conversation.Peer.DisplayName)
	assert.ElementsMatch(t, []string{direct.alex.id, direct.marcus.id}, *conversation.ParticipantIds)
	assert.True(t, conversation.CanPost)
}

func TestOpenDirectConversation_RequiresAnAcceptedConnection(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, tom := server.signUp("Alex Rivera"), server.signUp("Tom Okafor")

	for _, userID := range []string{tom.id, alex.id} {
		alex.post("/conversations", object{"userId": userID}).requireProblem(http.StatusForbidden, "connection_required")
	}
}

func TestGetConversation_StaysReadableAfterTheConnectionEnds(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.socket.sendText(direct.id, "hello")

	direct.marcus.blockMember(direct.alex.member)

	assert.False(t, direct.alex.getConversation(direct.id).CanPost)
	assert.Len(t, direct.alex.listMessages(direct.id, "").Items, 1)
}

func TestGetConversation_DescribesItsGroup(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)

	conversation := group.priya.getConversation(group.id)

	expected := openapi.ConversationGroup{ID: group.groupID, Name: "Multifamily Club", MemberCount: 3, OwnerID: group.alex.id}
	assert.Equal(t, &expected, conversation.Group)
	assert.True(t, conversation.CanPost)
}

func TestGetConversation_NamesBlockedMembersToTheBlockerOnly(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)

	group.priya.blockMember(group.marcus.member)

	assert.Equal(t, []string{group.marcus.id}, group.priya.getConversation(group.id).BlockedUserIds)
	assert.Empty(t, group.marcus.getConversation(group.id).BlockedUserIds)
}

func TestListConversations_PagesByLatestMessage(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	directID := createDirectConversation(group.alex.member, group.marcus.member)
	group.marcus.socket.sendText(directID, "older")
	group.server.clock.Advance(time.Second)
	newest := group.priya.socket.sendText(group.id, "newest")

	first := group.alex.listConversations("?limit=1")
	second := group.alex.listConversations("?limit=1&cursor=" + *first.NextCursor)

	assert.Equal(t, &newest, first.Items[0].LastMessage)
	assert.Equal(t, directID, second.Items[0].ID)
	assert.Nil(t, second.NextCursor)
}

func TestListConversations_OmitsADirectConversationWithoutMessages(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	assert.Empty(t, direct.marcus.listConversations("").Items)
}

func TestListConversations_OmitsADeletedGroup(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.priya.socket.sendText(group.id, "hello")
	require.Len(t, group.priya.listConversations("").Items, 1)

	group.alex.delete("/groups/" + group.groupID).requireStatus(http.StatusNoContent)

	assert.Empty(t, group.priya.listConversations("").Items)
}

func TestUpdateConversation_MutesForTheCallerOnly(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	muted := decodeBody[openapi.Conversation](direct.alex.patch("/conversations/"+direct.id, object{"isMuted": true}), http.StatusOK)

	assert.True(t, muted.IsMuted)
	assert.False(t, direct.marcus.getConversation(direct.id).IsMuted)
	assert.Equal(t, direct.id, readEvent[openapi.ResourceChangedEvent](direct.alex.socket, "resource.changed").ID)
}

func TestUnreadCount_ExcludesOwnMessages(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.alex.socket.sendText(direct.id, "one")
	direct.alex.socket.sendText(direct.id, "two")

	assert.Zero(t, direct.alex.getConversation(direct.id).UnreadCount)
	assert.Equal(t, 2, direct.marcus.getConversation(direct.id).UnreadCount)
}

func TestUnreadCount_ExcludesDeletedMessages(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.alex.deleteMessage(direct.alex.socket.sendText(direct.id, "hello")).requireStatus(http.StatusOK)

	assert.Zero(t, direct.marcus.getConversation(direct.id).UnreadCount)
}

func TestUnreadCount_ExcludesBlockedMembersInAGroup(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.priya.blockMember(group.marcus.member)

	group.marcus.socket.sendText(group.id, "collapsed")
	group.alex.socket.sendText(group.id, "shown")

	assert.Equal(t, 1, group.priya.getConversation(group.id).UnreadCount)
}

func TestUnreadCount_StopsAt100(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.alex.insertMessages(direct.id, 101)

	assert.Equal(t, 100, direct.marcus.getConversation(direct.id).UnreadCount)
}

func TestRead_IgnoresADelayedLowerMarker(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.insertMessages(direct.id, 5)
	direct.marcus.markRead(direct.id, 5)

	direct.marcus.markRead(direct.id, 3)

	assert.Zero(t, direct.marcus.getConversation(direct.id).UnreadCount)
	assert.Equal(t, []string{"read"}, direct.alex.socket.drainEventTypes())
}

func TestRead_DoesNotCoverFutureMessages(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.marcus.markRead(direct.id, 1000)

	direct.alex.socket.sendText(direct.id, "hello")

	assert.Equal(t, 1, direct.marcus.getConversation(direct.id).UnreadCount)
}

func TestRead_IsSeenByTheDirectPeer(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.insertMessages(direct.id, 2)

	direct.marcus.markRead(direct.id, 2)

	expected := openapi.ReadEvent{ConversationID: direct.id, UserID: direct.marcus.id, SequenceNumber: 2}
	assert.Equal(t, expected, readEvent[openapi.ReadEvent](direct.alex.socket, "read"))
	assert.EqualValues(t, 2, direct.alex.getConversation(direct.id).PeerReadSequenceNumber)
}

func TestRead_InAGroupReachesOnlyTheReadersDevices(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.alex.insertMessages(group.id, 1)
	tablet := group.server.signIn(group.priya.email).connectSocket()

	group.priya.markRead(group.id, 1)

	assert.Equal(t, []string{"read"}, tablet.drainEventTypes())
	assert.Empty(t, group.alex.socket.drainEventTypes())
}

func TestTyping_ReachesOtherParticipantsWhoHaveNotBlockedTheTypist(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.priya.blockMember(group.marcus.member)

	group.marcus.socket.sendFrame("typing", object{"conversationId": group.id})

	expected := openapi.TypingEvent{ConversationID: group.id, UserID: group.marcus.id, DisplayName: "Marcus Bell"}
	assert.Equal(t, expected, readEvent[openapi.TypingEvent](group.alex.socket, "typing"))
	assert.NotContains(t, group.marcus.socket.drainEventTypes(), "typing")
	assert.NotContains(t, group.priya.socket.drainEventTypes(), "typing")
}

func TestReadAndTyping_AreRefusedToAnOutsider(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.insertMessages(direct.id, 1)
	outsider := direct.server.signUp("Tom Okafor").connectSocket()

	outsider.sendFrame("read", object{"conversationId": direct.id, "sequenceNumber": 1})
	outsider.sendFrame("typing", object{"conversationId": direct.id})

	for range 2 {
		assert.Equal(t, "not_found", readEvent[openapi.SocketErrorEvent](outsider, "socket.error").Code)
	}
	assert.Empty(t, direct.alex.socket.drainEventTypes())
}
