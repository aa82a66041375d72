package test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/database"
	"covestly/internal/openapi"
)

func TestSendMessage_AckEventAndHistoryAreEqual(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.server.clock.Advance(1500 * time.Microsecond)

	ack := direct.alex.socket.sendText(direct.id, "hello")

	assert.Equal(t, "Alex Rivera", ack.Sender.DisplayName)
	assert.Equal(t, ack, readEvent[openapi.Message](direct.marcus.socket, "message.new"))
	assert.Equal(t, []openapi.Message{ack}, direct.marcus.listMessages(direct.id, "").Items)
}

func TestSendMessage_ReachesTheSendersOtherDevicesOnly(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	tablet := direct.server.signIn(direct.alex.email).connectSocket()

	direct.alex.socket.sendDraft(object{"conversationId": direct.id, "text": "hello"})

	assert.Equal(t, []string{"message.ack"}, direct.alex.socket.drainEventTypes())
	assert.Equal(t, []string{"message.new"}, tablet.drainEventTypes())
}

func TestSendMessage_ReachesEveryGroupMemberAndNoOutsider(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	outsider := group.server.signUp("Tom Okafor").connectSocket()

	group.marcus.socket.sendText(group.id, "hello")

	assert.Equal(t, []string{"message.new"}, group.alex.socket.drainEventTypes())
	assert.Equal(t, []string{"message.new"}, group.priya.socket.drainEventTypes())
	assert.Empty(t, outsider.drainEventTypes())
}

func TestSendMessage_DuplicateGetsTheOriginalAckAndNoSecondEvent(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	draft := object{"conversationId": direct.id, "clientId": "c1", "text": "hello"}
	original := direct.alex.socket.sendMessage(draft)

	assert.Equal(t, original, direct.alex.socket.sendMessage(draft))
	assert.Equal(t, []string{"message.new"}, direct.marcus.socket.drainEventTypes())
}

func TestSendMessage_DuplicateAfterARestartMakesOneMessageAndOnePush(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.marcus.registerDevice()
	draft := object{"conversationId": direct.id, "clientId": "c1", "text": "hello"}
	direct.alex.socket.sendDraft(draft)
	direct.server.waitForPushes(1)
	direct.server.restart()
	socket := direct.alex.connectSocket()

	socket.sendMessage(draft)
	socket.sendText(direct.id, "next")

	assert.Equal(t, []string{"next", "hello"}, getMessageTexts(direct.marcus.listMessages(direct.id, "").Items))
	assert.Equal(t, []string{"hello", "next"}, direct.server.collectPushBodies(2))
}

func TestSendMessage_DuplicateIsAcknowledgedAfterTheRightToPostEnded(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	draft := object{"conversationId": direct.id, "clientId": "c1", "text": "hello"}
	original := direct.alex.socket.sendMessage(draft)
	direct.marcus.blockMember(direct.alex.member)

	assert.Equal(t, original, direct.alex.socket.sendMessage(draft))
}

func TestSendMessage_ClientIDsOfDifferentSendersDoNotCollide(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.socket.sendMessage(object{"conversationId": direct.id, "clientId": "c1", "text": "one"})

	ack := direct.marcus.socket.sendMessage(object{"conversationId": direct.id, "clientId": "c1", "text": "two"})

	assert.Equal(t, "two", ack.Text)
}

func TestSendMessage_OrderIgnoresTheClock(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	direct.alex.socket.sendText(direct.id, "one")
	direct.server.clock.Advance(-24 * time.Hour)

	direct.alex.socket.sendText(direct.id, "two")

	assert.Equal(t, []string{"one", "two"}, getMessageTexts(direct.marcus.listChanges(direct.id, 0).Items))
}

func TestSendMessage_ConcurrentSendersProduceConsecutiveEvents(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	const countPerSender = 40

	for index := range countPerSender {
		group.alex.socket.sendDraft(object{"conversationId": group.id, "text": strconv.Itoa(index)})
		group.marcus.socket.sendDraft(object{"conversationId": group.id, "text": strconv.Itoa(index)})
	}

	receivedCounts := map[string]int{}
	for index := range 2 * countPerSender {
		message := readEvent[openapi.Message](group.priya.socket, "message.new")
		require.EqualValues(t, index+1, message.Revision)
		require.Equal(t, strconv.Itoa(receivedCounts[*message.SenderID]), message.Text)
		receivedCounts[*message.SenderID]++
	}
}

func TestSendMessage_RejectsAnOutsiderAsForAMissingConversation(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	outsider := direct.server.signUp("Tom Okafor").connectSocket()

	outsider.requireRejection(object{"conversationId": direct.id, "text": "hello"}, "not_found")
	outsider.requireRejection(object{"conversationId": database.NewID(), "text": "hello"}, "not_found")
}

func TestSendMessage_RejectsBothSidesAfterABlock(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.marcus.blockMember(direct.alex.member)

	direct.alex.socket.requireRejection(object{"conversationId": direct.id, "text": "hello"}, "connection_required")
	direct.marcus.socket.requireRejection(object{"conversationId": direct.id, "text": "hello"}, "connection_required")
}

func TestSendMessage_RemovedMemberStopsReceivingAtOnce(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	group.alex.delete("/groups/" + group.groupID + "/members/" + group.priya.id).requireStatus(http.StatusNoContent)

	group.marcus.socket.sendText(group.id, "hello")

	assert.NotContains(t, group.priya.socket.drainEventTypes(), "message.new")
	group.priya.socket.requireRejection(object{"conversationId": group.id, "text": "hello"}, "not_found")
}

func TestSendMessage_RejectsBlankText(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.alex.socket.requireRejection(object{"conversationId": direct.id, "text": " \n "}, "validation_failed")
}

func TestSendMessage_LimitsTextTo4000CodePoints(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	escapedText := strings.Repeat(`\ud83d\ude00`, 4000)
	frame := `{"type":"message.send","data":{"conversationId":"` + direct.id + `","clientId":"c1","text":"` + escapedText + `"}}`

	require.NoError(t, direct.alex.socket.connection.WriteMessage(websocket.TextMessage, []byte(frame)))

	assert.Equal(t, strings.Repeat("😀", 4000), readEvent[openapi.Message](direct.alex.socket, "message.ack").Text)
	direct.alex.socket.requireRejection(object{"conversationId": direct.id, "text": strings.Repeat("😀", 4001)}, "validation_failed")
}

func TestSendMessage_RateLimitRecovers(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t, withVariable("RATE_LIMIT_MESSAGES_PER_MEMBER", "1/1s"))
	direct.alex.socket.sendText(direct.id, "one")
	draft := object{"conversationId": direct.id, "clientId": "c2", "text": "two"}
	direct.alex.socket.requireRejection(draft, "rate_limited")

	direct.server.clock.Advance(time.Second)

	assert.Equal(t, "two", direct.alex.socket.sendMessage(draft).Text)
}

func TestSendMessage_ImageIsReadableByTheRecipient(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)

	direct.alex.socket.sendMessage(object{"conversationId": direct.id, "imageKey": direct.alex.uploadPhoto("message_image")})

	image := readEvent[openapi.Message](direct.marcus.socket, "message.new").Image
	require.NotNil(t, image)
	direct.server.newVisitor().get(image.ThumbnailURL).requireStatus(http.StatusOK)
}

func TestSendMessage_RejectsAnotherMembersImage(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	imageKey := direct.marcus.uploadPhoto("message_image")

	direct.alex.socket.requireRejection(object{"conversationId": direct.id, "imageKey": imageKey}, "file_unavailable")
}

func TestSendMessage_ResolvesTheQuote(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	question := direct.marcus.socket.sendText(direct.id, "Fixed or floating?")

	answer := direct.alex.socket.sendMessage(object{"conversationId": direct.id, "text": "Fixed", "replyToMessageId": question.ID})

	expectedQuote := openapi.MessageQuote{ID: question.ID, SequenceNumber: 1, Sender: question.Sender, Text: question.Text}
	assert.Equal(t, &expectedQuote, answer.ReplyTo)
	assert.Equal(t, answer, direct.marcus.listMessages(direct.id, "").Items[0])
}

func TestSendMessage_RejectsAQuoteFromAnotherConversation(t *testing.T) {
	t.Parallel()
	group := startGroupChat(t)
	private := group.alex.socket.sendText(createDirectConversation(group.alex.member, group.marcus.member), "private")

	group.priya.socket.requireRejection(object{"conversationId": group.id, "text": "hi", "replyToMessageId": private.ID}, "validation_failed")
}
