package test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/database"
	"covestly/internal/openapi"
	"covestly/internal/realtime"
)

// tablesWithoutMemberData are the tables in which a populatedAccount needs no row.
var tablesWithoutMemberData = []string{
	"deleted_accounts", "deleted_conversations", "deleted_files", "deleted_groups", "deleted_senders",
	"goose_db_version", "sqlite_sequence",
}

func (m *member) sendAccountDeletion(password string) *response {
	return m.sendJSON(http.MethodDelete, "/users/me", object{"password": password})
}

func (m *member) deleteAccount() {
	m.server.t.Helper()
	m.sendAccountDeletion(testPassword).requireStatus(http.StatusNoContent)
}

// runDeletionJobs runs the periodic jobs that finish a deletion, which the fake clock holds back.
func (s *testServer) runDeletionJobs() {
	s.t.Helper()
	require.NoError(s.t, s.app.Services.Accounts.FinishDeletions(s.t.Context()))
	require.NoError(s.t, s.app.Services.Groups.FinishDeletions(s.t.Context()))
	require.NoError(s.t, s.app.Services.Chat.PurgeDeletedConversations(s.t.Context()))
	require.NoError(s.t, s.app.Services.Files.RemoveDeletedFiles(s.t.Context()))
}

// readChangedResources returns "RESOURCE ID" for each of the next count resource.changed events.
func (c *socketClient) readChangedResources(count int) []string {
	resources := make([]string, count)
	for index := range resources {
		change := waitForEvent[struct{ Resource, ID string }](c, "resource.changed")
		resources[index] = change.Resource + " " + change.ID
	}
	return resources
}

func TestPopulatedAccount_HasRowInEveryTable(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)

	coveredTables := append(account.server.listTablesContaining(account.listTraces()), tablesWithoutMemberData...)

	assert.ElementsMatch(t, account.server.listTables(), coveredTables,
		"a new table needs a row in startPopulatedAccount, so that the deletion and export tests cover it")
}

func TestDeleteAccount_LeavesNoTraceInAnyTable(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)
	traces := account.listTraces()

	account.alex.deleteAccount()
	account.server.runDeletionJobs()

	assert.Empty(t, account.server.listTablesContaining(traces))
}

func TestDeleteAccount_OverwritesTextInDatabaseFile(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)

	account.alex.deleteAccount()
	account.server.runDeletionJobs()
	account.server.stop()

	content, err := os.ReadFile(filepath.Join(account.server.environment["DATA_DIRECTORY"], database.FileName))
	require.NoError(t, err)
	assert.Equal(t, -1, bytes.Index(content, []byte(markerText)))
}

func TestDeleteAccount_RemovesOnlyOwnBlobs(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)
	ownPaths := account.server.listBlobPaths()
	account.marcus.createDocument(object{})
	otherPaths := slices.DeleteFunc(account.server.listBlobPaths(), func(path string) bool { return slices.Contains(ownPaths, path) })
	require.NotEmpty(t, ownPaths)
	require.NotEmpty(t, otherPaths)

	account.alex.deleteAccount()
	account.server.runDeletionJobs()

	assert.Equal(t, otherPaths, account.server.listBlobPaths())
}

func TestDeleteAccount_RevokesSignedURLsAtOnce(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)
	signedURLs := []string{
		account.alex.getFileURL(account.document.FileKey),
		account.alex.getTaxPackageURL().URL,
		account.alex.getExportURL().URL,
		account.ownedGroup.Photo.ThumbnailURL,
		account.marcus.getDealAttachmentURL(account.deal.ID),
	}
	for _, signedURL := range signedURLs {
		account.server.downloadFile(signedURL)
	}

	account.alex.deleteAccount()

	for _, signedURL := range signedURLs {
		account.server.newVisitor().get(signedURL).requireProblem(http.StatusNotFound, "not_found")
	}
}

func TestDeleteAccount_EndsEverySessionAndSocket(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	phone := server.signUp("Alex Rivera").joinChat()
	tablet := server.signIn(phone.email).joinChat()

	phone.deleteAccount()

	for _, device := range []chatMember{phone, tablet} {
		device.socket.requireClose(realtime.CloseUnauthorized)
		device.get("/users/me").requireProblem(http.StatusUnauthorized, "unauthenticated")
		server.refreshSession(device.getSession().RefreshToken).requireProblem(http.StatusUnauthorized, "invalid_refresh_token")
	}
}

func TestDeleteAccount_RefusesIncorrectPassword(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.sendAccountDeletion("not the password").requireProblem(http.StatusBadRequest, "incorrect_password")

	alex.get("/users/me").requireStatus(http.StatusOK)
}

func TestDeleteAccount_KeepsOtherMembersMessagesInReadOnlyChat(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)

	account.alex.deleteAccount()

	assert.False(t, account.marcus.getConversation(account.directConversationID).CanPost)
	messages := account.marcus.listMessages(account.directConversationID, "").Items
	assert.ElementsMatch(t, []string{"Written by Marcus", ""}, getMessageTexts(messages))
}

func TestDeleteAccount_DeletesOwnedGroupsAndLeavesOthers(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)

	account.alex.deleteAccount()

	account.marcus.get("/groups/"+account.ownedGroup.ID).requireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, 1, account.marcus.getGroup(account.joinedGroup.ID).MemberCount)
}

func TestDeleteAccount_TellsOtherMembersWhatToRefetch(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)
	socket := account.marcus.connectSocket()

	account.alex.deleteAccount()

	assert.Subset(t, socket.readChangedResources(6), []string{
		"connection " + account.alex.id,
		"group " + account.ownedGroup.ID,
		"group " + account.joinedGroup.ID,
		"deal " + account.deal.ID,
	})
}

func TestDeleteAccount_TellsGroupThatMemberHadLeft(t *testing.T) {
	t.Parallel()
	chat := startGroupChat(t)
	chat.priya.socket.sendText(chat.id, "Goodbye")
	chat.priya.post("/groups/"+chat.groupID+"/leave", nil).requireStatus(http.StatusNoContent)
	socket := chat.marcus.connectSocket()

	chat.priya.deleteAccount()

	assert.Equal(t, []string{"group " + chat.groupID}, socket.readChangedResources(1))
}

func TestDeleteAccount_DiscardsPendingPlanOfGroupOwner(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex, marcus := server.signUp("Alex Rivera"), server.signUp("Marcus Bell")
	group := createGroup(alex, "Multifamily Club", "private")
	addGroupMember(alex, group.ID, marcus)
	receiveCall := server.holdModelCalls()
	plan := alex.createPlan()
	call := receiveCall()

	alex.deleteAccount()
	call.respondWithSample()
	server.waitForIdleQueue()
	server.runDeletionJobs()

	assert.Empty(t, server.listTablesContaining([]string{alex.id, group.ID, plan.ID}))
}

func TestDeleteAccount_FreesEmailAddressAndHandle(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	alex := server.signUp("Alex Rivera")
	alex.deleteAccount()

	body := object{"email": alex.email, "password": testPassword, "displayName": "Alex Rivera"}
	session := decodeBody[openapi.AuthSession](server.newVisitor().post("/auth/signup", body), http.StatusCreated)

	assert.Equal(t, alex.handle, session.User.Handle)
	assert.NotEqual(t, alex.id, session.User.ID)
}

func TestDeletionPreview_NamesOnlyOwnedGroups(t *testing.T) {
	t.Parallel()
	account := startPopulatedAccount(t)

	preview := decodeBody[openapi.DeletionPreview](account.alex.get("/users/me/deletion-preview"), http.StatusOK)

	assert.Equal(t, []openapi.OwnedGroup{{ID: account.ownedGroup.ID, Name: markerText, MemberCount: 2}}, preview.OwnedGroups)
}
