package test

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"covestly/internal/openapi"
	"covestly/internal/realtime"
)

// stalledDownloadCount exceeds the number of the server's read connections.
const stalledDownloadCount = 2*processorCount + 1

// startDownload returns a response whose body the caller may leave unread.
func (s *testServer) startDownload(signedURL string) io.Reader {
	s.t.Helper()
	received, err := s.httpClient.Do(s.newVisitor().newRequest(http.MethodGet, signedURL, nil))
	require.NoError(s.t, err)
	s.t.Cleanup(func() { require.NoError(s.t, received.Body.Close()) })
	require.Equal(s.t, http.StatusOK, received.StatusCode)
	return received.Body
}

// uploadLargeDocument returns the key of a file that is larger than the kernel's socket buffers.
func (m *member) uploadLargeDocument() string {
	m.server.t.Helper()
	key := m.uploadFile("document", createRandomPDF(20<<20)).Key
	m.createDocument(object{"fileKey": key, "taxYear": 2025})
	return key
}

// startStalledUpload sends the start of a file and nothing more.
func (m *member) startStalledUpload() {
	content, contentWriter := io.Pipe()
	m.server.t.Cleanup(func() { contentWriter.CloseWithError(io.ErrClosedPipe) })
	go func() {
		// The upload ends with an error, at the latest when the test does.
		_, _ = m.tryUpload("document", io.MultiReader(bytes.NewReader(createRandomPDF(100<<10)), content))
	}()
}

func TestFault_StalledDownloadsBlockNoOtherMember(t *testing.T) {
	t.Parallel()
	server := startProcess(t)
	alex := server.signUp("Alex Rivera")
	signedURLs := []string{alex.getFileURL(alex.uploadLargeDocument()), alex.getTaxPackageURL().URL, alex.getExportURL().URL}

	for _, signedURL := range signedURLs {
		for range stalledDownloadCount {
			server.startDownload(signedURL)
		}
	}

	server.requireCoreFeatures()
}

func TestFault_SocketThatStopsReadingIsClosedAndCatchesUp(t *testing.T) {
	t.Parallel()
	chat := startDirectChat(t)
	chat.alex.socket.sendText(chat.id, "First")
	hub, marcusOnly := chat.server.app.Services.Hub, []string{chat.marcus.id}

	// Events fill the kernel's buffers and then the socket's queue much faster than messages would.
	waitUntil(t, func() bool {
		for range 100 {
			hub.Publish(marcusOnly, realtime.Event{Type: "padding", Data: strings.Repeat("x", 16<<10)})
		}
		return hub.CountSockets() == 1
	})
	chat.alex.socket.sendText(chat.id, "Second")

	require.ElementsMatch(t, []string{"First", "Second"}, getMessageTexts(chat.marcus.listChanges(chat.id, 0).Items))
}

// This test is not parallel, so that the durations that it logs are the server's own.
func TestFault_AllSocketsReconnectAtOnce(t *testing.T) {
	const socketsPerMember = 4
	server := startProcess(t)
	members := signUpMembers(server.testServer, reconnectSocketCount/socketsPerMember)
	reconnectSockets := func() error {
		var reconnects errgroup.Group
		for index := range reconnectSocketCount {
			reconnects.Go(func() error {
				device := members[index%len(members)]
				if _, err := device.tryConnectSocket(); err != nil {
					return err
				}
				return device.tryGet("/conversations", &openapi.ConversationPage{})
			})
		}
		return reconnects.Wait()
	}
	require.NoError(t, reconnectSockets())
	server.kill()
	server.start()
	otherChat := server.createDirectChat()

	startedAt, outcome := time.Now(), make(chan error, 1)
	go func() { outcome <- reconnectSockets() }()
	var slowestExchange time.Duration
	for len(outcome) == 0 {
		exchangeStartedAt := time.Now()
		otherChat.requireDelivery("Still here")
		otherChat.marcus.listConversations("")
		slowestExchange = max(slowestExchange, time.Since(exchangeStartedAt))
	}

	require.NoError(t, <-outcome)
	t.Logf("%d sockets reconnected in %s; slowest message and list of other members: %s",
		reconnectSocketCount, time.Since(startedAt), slowestExchange)
}
