package test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"slices"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/realtime"
)

const (
	groupMessageData  = `{"conversationId": "<groupChat>", "clientId": "<newId>", "text": "Hi"}`
	directMessageData = `{"conversationId": "<directChat>", "clientId": "<newId>", "text": "Hi"}`
	groupReadData     = `{"conversationId": "<groupChat>", "sequenceNumber": 1}`
	directReadData    = `{"conversationId": "<directChat>", "sequenceNumber": 1}`
	groupTypingData   = `{"conversationId": "<groupChat>"}`
)

// statusByCode lets the frame table use the expectations of the HTTP table.
var statusByCode = map[string]int{"not_found": http.StatusNotFound, "connection_required": http.StatusForbidden}

type clientFrameRow struct {
	frameType, data string
	expected        statusByRole
}

// clientFrameTable has the outcome of each role's frame: 200 when it is accepted, 401 when the socket is closed.
var clientFrameTable = []clientFrameRow{
	{"auth", `{"accessToken": "<accessToken>"}`, expectForMembers(200)},
	{"ping", `null`, expectForMembers(200)},
	{"message.send", groupMessageData, expectForGroup(200, 200)},
	{"message.send", directMessageData, expectForConnection(200, 200)},
	{"message.send", `{"conversationId": "<blockedChat>", "clientId": "<newId>", "text": "Hi"}`, expectForOwner(403).with(roleBlocked, 403)},
	{"read", groupReadData, expectForGroup(200, 200)},
	{"read", directReadData, expectForConnection(200, 200)},
	{"typing", groupTypingData, expectForGroup(200, 200)},
	{"typing", `{"conversationId": "<blockedChat>"}`, expectForOwner(403).with(roleBlocked, 403)},
}

type serverEventRow struct {
	eventType string
	// causeEvent acts as the owner, whose socket it is given.
	causeEvent         func(f *accessFixture, socket *socketClient)
	expectedRecipients []role
}

// serverEventTable has the roles that receive each event, on sockets opened before any access was revoked.
var serverEventTable = []serverEventRow{
	{"socket.ready", func(f *accessFixture, _ *socketClient) { f.owner.connectSocket() }, nil},
	{"pong", sendOwnerFrame("ping", `null`), []role{roleOwner}},
	{"socket.error", sendOwnerFrame("typing", `{}`), []role{roleOwner}},
	{"message.rejected", sendOwnerFrame("message.send", `{"clientId": "1"}`), []role{roleOwner}},
	{"message.ack", sendOwnerFrame("message.send", groupMessageData), []role{roleOwner}},
	{"message.new", sendOwnerFrame("message.send", groupMessageData), []role{roleGroupMember}},
	{"message.new", sendOwnerFrame("message.send", directMessageData), []role{roleConnection}},
	{"typing", sendOwnerFrame("typing", groupTypingData), []role{roleGroupMember}},
	{"read", func(f *accessFixture, socket *socketClient) {
		f.members[roleConnection].insertMessages(f.expand("<directChat>"), 1)
		sendOwnerFrame("read", directReadData)(f, socket)
	}, []role{roleConnection, roleOwner}},
	{"message.updated", func(f *accessFixture, _ *socketClient) {
		f.owner.delete(f.expand("/conversations/<groupChat>/messages/<groupMessage>")).requireStatus(http.StatusOK)
	}, []role{roleGroupMember, roleOwner}},
	{"resource.changed", func(f *accessFixture, _ *socketClient) {
		f.expand("<plan>")
		f.server.waitForIdleQueue() // The worker publishes after the plan is readable as ready.
	}, []role{roleOwner}},
	{"resource.changed", createOwnerRecord("<groupDeal>"), []role{roleGroupMember, roleOwner}},
	{"resource.changed", createOwnerRecord("<connectionDeal>"), []role{roleConnection, roleOwner}},
}

func sendOwnerFrame(frameType, data string) func(*accessFixture, *socketClient) {
	return func(f *accessFixture, socket *socketClient) {
		socket.sendFrame(frameType, json.RawMessage(f.expandFor(roleOwner, data)))
	}
}

func createOwnerRecord(placeholder string) func(*accessFixture, *socketClient) {
	return func(f *accessFixture, _ *socketClient) { f.expand(placeholder) }
}

// readPendingFrames returns the frames up to the rejection of an invalid message that it sends, or
// up to the socket's end. A ping would not do, since pong is one of the events under test.
func (c *socketClient) readPendingFrames() (frames []serverFrame, err error) {
	const lastClientID = "end-of-pending-frames"
	// The read reports a closed socket.
	_ = c.connection.WriteJSON(object{"type": "message.send", "data": object{"clientId": lastClientID}})
	for {
		payload, err := c.readPayload()
		if err != nil {
			return frames, err
		}
		var frame serverFrame
		require.NoError(c.t, json.Unmarshal(payload, &frame))
		if bytes.Contains(frame.Data, []byte(lastClientID)) {
			return frames, nil
		}
		frames = append(frames, frame)
	}
}

func (f *accessFixture) sendFrameAs(callerRole role, row clientFrameRow) (status int) {
	socket := f.server.dialSocket()
	data := json.RawMessage(f.expandFor(callerRole, row.data))
	if callerRole == roleVisitor {
		socket.sendFrame(row.frameType, data)
	} else {
		socket.sendFrame("auth", object{"accessToken": f.members[callerRole].getAccessToken()})
	}
	if _, err := socket.readPayload(); websocket.IsCloseError(err, realtime.CloseUnauthorized) {
		return http.StatusUnauthorized
	}

	socket.sendFrame(row.frameType, data)
	frames, err := socket.readPendingFrames()
	require.NoError(socket.t, err)
	for _, frame := range frames {
		if frame.Type == "message.rejected" || frame.Type == "socket.error" {
			return statusByCode[decodeEvent[struct{ Code string }](socket, frame).Code]
		}
	}
	return http.StatusOK
}

// listFrameTypes returns the types that a frame schema of openapi.yaml allows.
func listFrameTypes(t *testing.T, schemaName string) []any {
	t.Helper()
	specification, err := getSpecification()
	require.NoError(t, err)
	var frameTypes []any
	for _, frame := range specification.Components.Schemas[schemaName].Value.OneOf {
		frameTypes = append(frameTypes, frame.Value.Properties["type"].Value.Enum...)
	}
	return frameTypes
}

func TestAccess_EverySocketEventHasRow(t *testing.T) {
	t.Parallel()

	assert.Subset(t, mapItems(clientFrameTable, func(row clientFrameRow) any { return row.frameType }), listFrameTypes(t, "ClientFrame"))
	assert.Subset(t, mapItems(serverEventTable, func(row serverEventRow) any { return row.eventType }), listFrameTypes(t, "ServerFrame"))
}

func TestAccess_EachRoleGetsItsOutcomeOfFrame(t *testing.T) {
	t.Parallel()
	f := startAccessFixture(t).revokeAccess()

	for _, row := range clientFrameTable {
		for _, callerRole := range allRoles {
			assert.Equal(t, row.expected[callerRole], f.sendFrameAs(callerRole, row), "%s %s as %s", row.frameType, row.data, callerRole)
		}
	}
}

func TestAccess_EventReachesOnlyItsAudience(t *testing.T) {
	t.Parallel()
	for _, row := range serverEventTable {
		t.Run(row.eventType, func(t *testing.T) {
			t.Parallel()
			f := startAccessFixture(t)
			sockets := map[role]*socketClient{}
			for memberRole, member := range f.members {
				sockets[memberRole] = member.connectSocket()
			}
			f.revokeAccess()
			for _, socket := range sockets {
				_, _ = socket.readPendingFrames() // The suspended member's socket is closed.
			}
			sockets[roleVisitor] = f.server.dialSocket()

			row.causeEvent(f, sockets[roleOwner])

			var recipients []role
			// The owner comes first: the end of its pending frames shows that the event has been published.
			for _, recipientRole := range slices.Backward(allRoles) {
				frames, _ := sockets[recipientRole].readPendingFrames()
				if slices.ContainsFunc(frames, func(frame serverFrame) bool { return frame.Type == row.eventType }) {
					recipients = append(recipients, recipientRole)
				}
			}
			assert.ElementsMatch(t, row.expectedRecipients, recipients)
		})
	}
}
