package test

import (
	"bytes"
	"cmp"
	"errors"
	"math/rand/v2"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/openapi"
)

const (
	maxMessagesPerKill = 150
	// maxPlansPerKill stays under the daily limit.
	maxPlansPerKill    = 10
	uploadPaddingBytes = 200 << 10
)

// retryingClient runs operations one after another. Like the app, it repeats an operation that a
// kill interrupted, with the same client-generated id.
type retryingClient struct {
	// createOperation returns nil when the client has nothing more to do until the next restart.
	createOperation  func() func() error
	pendingOperation func() error
}

// runUntilInterrupted returns only an error that a kill does not explain.
func (c *retryingClient) runUntilInterrupted() error {
	for {
		if c.pendingOperation == nil {
			if c.pendingOperation = c.createOperation(); c.pendingOperation == nil {
				return nil
			}
		}
		if err := c.pendingOperation(); errors.Is(err, errRefused) {
			return err
		} else if err != nil {
			return nil
		}
		c.pendingOperation = nil
	}
}

// killWorkload records what the server acknowledged. Only one client writes each field.
type killWorkload struct {
	chat              directChat
	clientIDsBySender map[string]*[]string
	messageCount      atomic.Int64
	contentByKey      map[string][]byte
	documentIDs       []string
	planIDsByOwner    map[*member][]string
	currentPlanOwner  *member
}

func (w *killWorkload) newSender(sender *member) *retryingClient {
	var socket *websocket.Conn
	clientIDs := new([]string)
	w.clientIDsBySender[sender.id] = clientIDs
	return &retryingClient{createOperation: func() func() error {
		clientID := uuid.NewString()
		return func() (err error) {
			if socket == nil {
				socket, err = sender.tryConnectSocket()
			}
			if err == nil {
				draft := object{"conversationId": w.chat.id, "clientId": clientID, "text": clientID}
				err = exchangeFrames(socket, "message.send", draft, "message.ack")
			}
			if err != nil {
				socket = nil
				return err
			}
			*clientIDs = append(*clientIDs, clientID)
			w.messageCount.Add(1)
			return nil
		}
	}}
}

func (w *killWorkload) newUploader() *retryingClient {
	return &retryingClient{createOperation: func() func() error {
		content, id, key := createRandomPDF(uploadPaddingBytes), uuid.NewString(), ""
		return func() (err error) {
			if key == "" {
				if key, err = w.chat.alex.tryUpload("document", bytes.NewReader(content)); err != nil {
					return err
				}
				w.contentByKey[key] = content
			}
			err = w.chat.alex.tryPost("/documents", object{"id": id, "fileKey": key, "name": id, "docType": "other"})
			if err == nil {
				w.documentIDs = append(w.documentIDs, id)
			}
			return err
		}
	}}
}

func (w *killWorkload) newPlanner() *retryingClient {
	return &retryingClient{createOperation: func() func() error {
		owner, id := w.currentPlanOwner, uuid.NewString()
		if len(w.planIDsByOwner[owner]) == maxPlansPerKill {
			return nil
		}
		return func() error {
			err := owner.tryPost("/plans", buildPlanRequest(object{"id": id}))
			if err == nil {
				w.planIDsByOwner[owner] = append(w.planIDsByOwner[owner], id)
			}
			return err
		}
	}}
}

func (w *killWorkload) requireMessages(t *testing.T) {
	stored := listAllPages[openapi.Message](w.chat.alex.member, "/conversations/"+w.chat.id+"/messages?limit=100")
	slices.SortFunc(stored, func(a, b openapi.Message) int { return cmp.Compare(a.SequenceNumber, b.SequenceNumber) })
	textsBySender := map[string][]string{}
	for index, message := range stored {
		require.EqualValues(t, index+1, message.SequenceNumber)
		textsBySender[*message.SenderID] = append(textsBySender[*message.SenderID], message.Text)
	}
	for senderID, clientIDs := range w.clientIDsBySender {
		require.Equal(t, *clientIDs, textsBySender[senderID])
	}
}

func (w *killWorkload) requireUploads(t *testing.T) {
	alex := w.chat.alex.member
	documents := listAllPages[openapi.VaultDocument](alex, "/documents?limit=100")
	require.ElementsMatch(t, w.documentIDs, mapItems(documents, func(document openapi.VaultDocument) string { return document.ID }))
	for key, content := range w.contentByKey {
		require.True(t, bytes.Equal(content, w.chat.server.downloadFile(alex.getFileURL(key))), "content of file %s", key)
	}
}

func (w *killWorkload) requirePlans(t *testing.T) (planCount int) {
	for owner, ids := range w.planIDsByOwner {
		require.Len(t, listAllPages[object](owner, "/plans?limit=100"), len(ids))
		for _, id := range ids {
			require.Equal(t, openapi.AiStatusReady, owner.waitForPlan(id).Status)
		}
		planCount += len(ids)
	}
	return planCount
}

func TestFault_KillsLoseAndDuplicateNothing(t *testing.T) {
	t.Parallel()
	server := startProcess(t, func(s *testServer) { s.model.Delay = 100 * time.Millisecond })
	workload := &killWorkload{
		chat:              server.createDirectChat(),
		clientIDsBySender: map[string]*[]string{},
		contentByKey:      map[string][]byte{},
		planIDsByOwner:    map[*member][]string{},
	}
	clients := []*retryingClient{
		workload.newSender(workload.chat.alex.member), workload.newSender(workload.chat.marcus.member),
		workload.newUploader(), workload.newPlanner(),
	}
	random := rand.New(rand.NewPCG(1, 2))

	for range killCount {
		workload.currentPlanOwner = server.signUp("Priya Nair")
		killAtCount := workload.messageCount.Load() + 1 + random.Int64N(maxMessagesPerKill)
		var running sync.WaitGroup
		for _, client := range clients {
			running.Go(func() { assert.NoError(t, client.runUntilInterrupted()) })
		}
		waitUntil(t, func() bool { return workload.messageCount.Load() >= killAtCount })
		server.kill()
		running.Wait()
		server.start()
	}
	for _, client := range clients {
		if client.pendingOperation != nil {
			require.NoError(t, client.pendingOperation())
		}
	}

	workload.requireMessages(t)
	workload.requireUploads(t)
	planCount := workload.requirePlans(t)
	server.requireDatabaseIntegrity()
	t.Logf("%d kills during %d messages, %d uploads and %d plans", killCount, workload.messageCount.Load(), len(workload.contentByKey), planCount)
}
