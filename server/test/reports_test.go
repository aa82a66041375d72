package test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/apperror"
	"covestly/internal/moderation"
	"covestly/internal/openapi"
)

// reportedImage is a message with an image that marcus sent and alex reported.
type reportedImage struct {
	directChat
	message  openapi.Message
	reportID string
}

func startReportedImage(t *testing.T) reportedImage {
	t.Helper()
	direct := startDirectChat(t)
	message := direct.marcus.socket.sendMessage(object{
		"conversationId": direct.id, "text": "Guaranteed 40% a month", "imageKey": direct.marcus.uploadPhoto("message_image"),
	})
	return reportedImage{direct, message, direct.alex.createReport("message", message.ID, object{"details": "He asked for a wire."})}
}

func TestCreateReport_CopiesEachKindOfTarget(t *testing.T) {
	t.Parallel()
	club := startGroupChat(t)
	alex, marcus := club.alex, club.marcus
	alex.patch("/users/me", object{"photoKey": alex.uploadPhoto("profile_photo")}).requireStatus(http.StatusOK)
	message := alex.socket.sendText(club.id, "Wire it today")
	deal := alex.createDealWithPDF(object{"groupId": club.groupID})
	dealCard := marcus.listMessages(club.id, "").Items[0]
	plan := marcus.waitForPlan(marcus.createPlan().ID)
	valuation := marcus.waitForValuation(marcus.createValuation(object{"photoKeys": []string{marcus.uploadPhoto("valuation_photo")}}).ID)

	for _, expected := range []struct {
		targetType, targetID, authorID, fieldName, fieldValue string
		fileCount                                             int
	}{
		{"member", alex.id, alex.id, "Name", "Alex Rivera", 1},
		{"message", message.ID, alex.id, "Text", "Wire it today", 0},
		{"message", dealCard.ID, alex.id, "Title", deal.Title, 1},
		{"group", club.groupID, alex.id, "Name", "Multifamily Club", 0},
		{"deal", deal.ID, alex.id, "Title", deal.Title, 1},
		{"plan", plan.ID, marcus.id, "Summary", *plan.Summary, 0},
		{"valuation", valuation.ID, marcus.id, "Reasoning", *valuation.Reasoning, 1},
	} {
		report := club.server.getReport(marcus.createReport(expected.targetType, expected.targetID))

		assert.Equal(t, expected.authorID, report.AuthorID, expected.targetType)
		assert.Contains(t, report.Fields, moderation.Field{Name: expected.fieldName, Value: expected.fieldValue}, expected.targetType)
		assert.Len(t, report.Files, expected.fileCount, expected.targetType)
	}
}

func TestCreateReport_HidesTargetsThatTheReporterCannotSee(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	alex, stranger := direct.alex, direct.server.signUp("Tom Okafor")

	for targetType, targetID := range map[string]string{
		"member":    uuid.NewString(),
		"message":   alex.socket.sendText(direct.id, "hello").ID,
		"group":     createGroup(alex.member, "Index Investors", "private").ID,
		"deal":      alex.createDeal().ID,
		"plan":      alex.createPlan().ID,
		"valuation": alex.createValuation().ID,
	} {
		stranger.sendReport(targetType, targetID).requireProblem(http.StatusNotFound, "not_found")
	}
}

func TestCreateReport_RefusesOwnContent(t *testing.T) {
	t.Parallel()
	alex := startServer(t).signUp("Alex Rivera")

	alex.sendReport("deal", alex.createDeal().ID).requireProblem(http.StatusUnprocessableEntity, "own_content")
}

func TestCreateReport_RefusesDeletedMessage(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	message := direct.marcus.socket.sendText(direct.id, "hello")
	direct.marcus.deleteMessage(message).requireStatus(http.StatusOK)

	direct.alex.sendReport("message", message.ID).requireProblem(http.StatusNotFound, "not_found")
}

func TestCreateReport_WorksAcrossABlock(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	message := direct.marcus.socket.sendText(direct.id, "Pay up")
	direct.marcus.blockMember(direct.alex.member)

	direct.alex.sendReport("member", direct.marcus.id).requireStatus(http.StatusCreated)
	direct.alex.sendReport("message", message.ID).requireStatus(http.StatusCreated)
}

func TestCreateReport_RepeatedIDReturnsTheFirstReport(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t)
	request := object{"id": uuid.NewString()}
	reportID := direct.alex.createReport("member", direct.marcus.id, request)

	repeatedID := direct.alex.createReport("member", direct.marcus.id, request, object{"reason": "spam"})

	assert.Equal(t, reportID, repeatedID)
	assert.Equal(t, "scam", direct.server.getReport(reportID).Reason)
}

func TestCreateReport_IsRateLimited(t *testing.T) {
	t.Parallel()
	direct := startDirectChat(t, withVariable("RATE_LIMIT_REPORTS_PER_MEMBER", "1/1h"))
	direct.alex.createReport("member", direct.marcus.id)

	direct.alex.sendReport("member", direct.marcus.id).requireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestReport_KeepsTextAndImageOfADeletedMessage(t *testing.T) {
	t.Parallel()
	reported := startReportedImage(t)
	expectedImage := reported.server.downloadFile(reported.message.Image.URL)
	reported.marcus.deleteMessage(reported.message).requireStatus(http.StatusOK)
	reported.server.runFileCleanup()
	outputDirectory := t.TempDir()

	output := reported.server.runCommand("reports", "show", reported.reportID, "--output-directory", outputDirectory)

	assert.Contains(t, output, "Guaranteed 40% a month")
	savedImage, err := os.ReadFile(filepath.Join(outputDirectory, reported.message.Image.Key+".jpg"))
	require.NoError(t, err)
	assert.Equal(t, expectedImage, savedImage)
}

func TestReport_KeepsNoSignedURLWorking(t *testing.T) {
	t.Parallel()
	reported := startReportedImage(t)

	reported.marcus.deleteMessage(reported.message).requireStatus(http.StatusOK)

	reported.server.newVisitor().get(reported.message.Image.URL).requireProblem(http.StatusNotFound, "not_found")
}

func TestReport_ExpiresWithItsFiles90DaysAfterResolution(t *testing.T) {
	t.Parallel()
	reported := startReportedImage(t)
	server := reported.server
	reported.marcus.deleteMessage(reported.message).requireStatus(http.StatusOK)
	openReportID := reported.alex.createReport("member", reported.marcus.id)
	server.runAction("reports", "resolve", reported.reportID)

	server.clock.Advance(90 * 24 * time.Hour)
	require.NoError(t, server.app.Services.Moderation.DeleteExpiredReports(t.Context()))
	require.NoError(t, server.app.Services.Files.RemoveDeletedFiles(t.Context()))

	_, err := server.app.Services.Moderation.GetReport(t.Context(), reported.reportID)
	require.ErrorIs(t, err, apperror.ErrNotFound)
	assert.Empty(t, server.listBlobPaths())
	assert.Nil(t, server.getReport(openReportID).ResolvedAt)
}

func TestReport_ExpiryKeepsTheFileOfALiveMessage(t *testing.T) {
	t.Parallel()
	reported := startReportedImage(t)
	server := reported.server
	server.runAction("reports", "resolve", reported.reportID)

	server.clock.Advance(90 * 24 * time.Hour)
	require.NoError(t, server.app.Services.Moderation.DeleteExpiredReports(t.Context()))
	server.runFileCleanup()

	assert.NotEmpty(t, server.downloadFile(server.app.Services.Files.SignImage(reported.message.Image.Key).URL))
}
