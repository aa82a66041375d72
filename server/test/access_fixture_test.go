package test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covestly/internal/moderation"
	"covestly/internal/openapi"
)

// role is a caller's relation to the owner of the fixture's records.
type role string

const (
	roleVisitor     role = "visitor"
	roleStranger    role = "stranger"
	roleConnection  role = "connection"
	roleGroupMember role = "group member"
	// These three roles had access and lost it.
	roleFormerMember role = "former member"
	roleBlocked      role = "blocked member"
	roleSuspended    role = "suspended member"
	roleOwner        role = "owner"
)

// allRoles ends with the owner, whose request may delete the record.
var allRoles = []role{
	roleVisitor, roleStranger, roleConnection, roleGroupMember, roleFormerMember, roleBlocked, roleSuspended, roleOwner,
}

// Each record's text holds the marker of its audience.
const (
	ownerMarker      = "for-the-owner-only"
	connectionMarker = "for-the-connection-only"
	groupMarker      = "for-the-group-only"
)

var placeholderPattern = regexp.MustCompile(`<\w+>`)

// accessFixture has a member for each role but the visitor. It creates a record on first use.
type accessFixture struct {
	server  *testServer
	members map[role]*member
	owner   *member
	// values holds the placeholders that have been resolved.
	values map[string]string
}

// startAccessFixture still gives access to the roles that lose it in revokeAccess.
func startAccessFixture(t testing.TB) *accessFixture {
	t.Helper()
	f := &accessFixture{server: startServer(t), members: map[role]*member{}}
	for _, memberRole := range allRoles[1:] {
		f.members[memberRole] = f.server.signUp("Member " + string(memberRole))
	}
	f.owner = f.members[roleOwner]

	group := createGroup(f.owner, groupMarker, "private")
	for _, memberRole := range []role{roleGroupMember, roleFormerMember, roleSuspended} {
		addGroupMember(f.owner, group.ID, f.members[memberRole])
	}
	connectMembers(f.owner, f.members[roleSuspended])
	connection := f.members[roleConnection]
	f.values = map[string]string{
		"<owner>":       f.owner.id,
		"<ownerEmail>":  f.owner.email,
		"<groupMember>": f.members[roleGroupMember].id,
		"<group>":       group.ID,
		"<groupChat>":   *group.ConversationID,
		"<connection>":  connectMembers(f.owner, connection).ID,
		"<directChat>":  decodeBody[openapi.Conversation](f.owner.post("/conversations", object{"userId": connection.id}), http.StatusOK).ID,
		"<blockedChat>": createDirectConversation(f.owner, f.members[roleBlocked]),
	}
	return f
}

func (f *accessFixture) revokeAccess() *accessFixture {
	t := f.server.t
	t.Helper()
	f.owner.delete(f.expand("/groups/<group>/members/") + f.members[roleFormerMember].id).requireStatus(http.StatusNoContent)
	f.owner.blockMember(f.members[roleBlocked])
	require.NoError(t, f.server.app.Services.Moderation.SuspendMember(
		t.Context(), f.members[roleSuspended].id, moderation.Annotation{Operator: "dana"}))
	return f
}

// expand replaces each <placeholder> with the id, key or URL of one of the owner's records.
func (f *accessFixture) expand(text string) string {
	return placeholderPattern.ReplaceAllStringFunc(text, func(placeholder string) string {
		if f.values[placeholder] == "" {
			f.values[placeholder] = f.createValue(placeholder)
		}
		return f.values[placeholder]
	})
}

// expandFor also replaces the placeholders that differ for each caller.
func (f *accessFixture) expandFor(callerRole role, text string) string {
	email, session := "unknown@example.com", openapi.AuthSession{AccessToken: "none", RefreshToken: "none"}
	if caller := f.members[callerRole]; caller != nil {
		email, session = caller.email, caller.getSession()
	}
	return f.expand(strings.NewReplacer(
		"<callerEmail>", email, "<accessToken>", session.AccessToken, "<refreshToken>", session.RefreshToken,
		"<password>", testPassword, "<newId>", uuid.NewString(),
	).Replace(text))
}

func (f *accessFixture) createValue(placeholder string) string {
	owner := f.owner
	switch placeholder {
	case "<session>":
		return owner.listSessions()[0].ID
	case "<outsider>":
		return f.server.signUp("Priya Nair").id
	case "<receivedRequest>":
		return f.server.signUp("Priya Nair").requestConnection(owner).ID
	case "<publicGroup>":
		return createGroup(owner, "Index Investors", "public").ID
	case "<sentInvite>":
		return owner.inviteToGroup(f.expand("<group>"), f.server.signUp("Priya Nair")).ID
	case "<receivedInvite>":
		inviter := f.server.signUp("Priya Nair")
		return inviter.inviteToGroup(createGroup(inviter, ownerMarker, "private").ID, owner).ID
	case "<groupMessage>":
		return owner.connectSocket().sendText(f.expand("<groupChat>"), groupMarker).ID
	case "<directMessage>":
		return owner.connectSocket().sendText(f.expand("<directChat>"), connectionMarker).ID
	case "<groupDeal>":
		return owner.createDealWithPDF(object{"title": groupMarker, "groupId": f.expand("<group>")}).ID
	case "<connectionDeal>":
		return owner.createDealWithPDF(object{"title": connectionMarker}).ID
	case "<plan>":
		return owner.waitForPlan(owner.createPlan(object{"title": ownerMarker}).ID).ID
	case "<valuation>":
		return owner.waitForValuation(owner.createValuation(object{"title": ownerMarker}).ID).ID
	case "<issuer>":
		return owner.createIssuer(ownerMarker, 2024).ID
	case "<document>":
		return owner.createDocument(object{"name": ownerMarker}).ID
	case "<documentFile>":
		return owner.uploadFile("document", createRandomPDF(0)).Key
	case "<profilePhoto>":
		return owner.uploadPhoto("profile_photo")
	case "<valuationPhoto>":
		return owner.uploadPhoto("valuation_photo")
	case "<fileURL>":
		return owner.getFileURL(f.expand("<documentFile>"))
	case "<exportURL>":
		return owner.getExportURL().URL
	case "<taxPackageURL>":
		return owner.getTaxPackageURL().URL
	case "<attachmentURL>":
		return owner.getDealAttachmentURL(f.expand("<groupDeal>"))
	default:
		require.Failf(f.server.t, "unknown placeholder", "%s", placeholder)
		return ""
	}
}

// listForbiddenTexts returns the texts that no response or event may show to callerRole.
func (f *accessFixture) listForbiddenTexts(callerRole role) []string {
	switch callerRole {
	case roleOwner:
		return []string{f.members[roleConnection].email, f.members[roleGroupMember].email, f.members[roleBlocked].email}
	case roleConnection:
		return []string{f.owner.email, ownerMarker, groupMarker}
	case roleGroupMember:
		return []string{f.owner.email, ownerMarker, connectionMarker}
	default:
		return []string{f.owner.email, ownerMarker, connectionMarker, groupMarker}
	}
}
