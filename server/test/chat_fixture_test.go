package test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covestly/internal/chat"
	"covestly/internal/database"
	"covestly/internal/openapi"
)

// chatMember is a member with an open socket.
type chatMember struct {
	*member
	socket *socketClient
}

// directChat is two connected members and their empty conversation.
type directChat struct {
	server       *testServer
	id           string
	alex, marcus chatMember
}

// groupChat is a public group that alex owns, with two more members and no message.
type groupChat struct {
	server              *testServer
	id, groupID         string
	alex, marcus, priya chatMember
}

func (m *member) joinChat() chatMember {
	m.server.t.Helper()
	return chatMember{member: m, socket: m.connectSocket()}
}

func startDirectChat(t testing.TB, options ...serverOption) directChat {
	t.Helper()
	return startServer(t, options...).createDirectChat()
}

func (s *testServer) createDirectChat() directChat {
	s.t.Helper()
	alex, marcus := s.signUp("Alex Rivera"), s.signUp("Marcus Bell")
	return directChat{server: s, id: createDirectConversation(alex, marcus), alex: alex.joinChat(), marcus: marcus.joinChat()}
}

func startGroupChat(t testing.TB) groupChat {
	t.Helper()
	server := startServer(t)
	alex, marcus, priya := server.signUp("Alex Rivera"), server.signUp("Marcus Bell"), server.signUp("Priya Nair")
	id, groupID := createGroupConversation(alex, marcus, priya)
	return groupChat{server: server, id: id, groupID: groupID, alex: alex.joinChat(), marcus: marcus.joinChat(), priya: priya.joinChat()}
}

func createDirectConversation(first, second *member) string {
	first.server.t.Helper()
	connectMembers(first, second)
	return decodeBody[openapi.Conversation](first.post("/conversations", object{"userId": second.id}), http.StatusOK).ID
}

func createGroupConversation(owner *member, others ...*member) (conversationID, groupID string) {
	owner.server.t.Helper()
	group := createGroup(owner, "Multifamily Club", "public")
	for _, other := range others {
		other.post("/groups/"+group.ID+"/join", nil).requireStatus(http.StatusOK)
	}
	return *group.ConversationID, group.ID
}

// insertMessages stores count messages, whose texts are 1 to count, in one transaction.
func (m *member) insertMessages(conversationID string, count int) {
	t := m.server.t
	t.Helper()
	require.NoError(t, m.server.app.DB.Write(t.Context(), func(tx *gorm.DB) error {
		for index := range count {
			draft := chat.Draft{ConversationID: conversationID, SenderID: m.id, ClientID: database.NewID(), Text: strconv.Itoa(index + 1)}
			if _, err := chat.InsertMessage(tx, draft, m.server.clock.Now()); err != nil {
				return err
			}
		}
		return nil
	}))
}

func (m *member) getConversation(conversationID string) openapi.Conversation {
	m.server.t.Helper()
	return decodeBody[openapi.Conversation](m.get("/conversations/"+conversationID), http.StatusOK)
}

func (m *member) listConversations(query string) openapi.ConversationPage {
	m.server.t.Helper()
	return decodeBody[openapi.ConversationPage](m.get("/conversations"+query), http.StatusOK)
}

func (m *member) listMessages(conversationID, query string) openapi.MessagePage {
	m.server.t.Helper()
	return decodeBody[openapi.MessagePage](m.get("/conversations/"+conversationID+"/messages"+query), http.StatusOK)
}

func (m *member) listChanges(conversationID string, afterRevision int64) openapi.MessageChanges {
	m.server.t.Helper()
	path := "/conversations/" + conversationID + "/changes?afterRevision=" + strconv.FormatInt(afterRevision, 10)
	return decodeBody[openapi.MessageChanges](m.get(path), http.StatusOK)
}

func (m *member) deleteMessage(message openapi.Message) *response {
	m.server.t.Helper()
	return m.delete(getMessagePath(message))
}

// markRead sends a read frame and waits until the server has processed it.
func (m chatMember) markRead(conversationID string, sequenceNumber int64) {
	m.server.t.Helper()
	m.socket.sendFrame("read", object{"conversationId": conversationID, "sequenceNumber": sequenceNumber})
	m.socket.drainEventTypes()
}

func getMessagePath(message openapi.Message) string {
	return "/conversations/" + message.ConversationID + "/messages/" + message.ID
}

func getMessageTexts(messages []openapi.Message) []string {
	return mapItems(messages, func(message openapi.Message) string { return message.Text })
}
