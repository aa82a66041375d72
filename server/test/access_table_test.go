package test

// statusByRole is the expected status of each role.
type statusByRole map[role]int

func expectForEveryone(status int) statusByRole {
	statuses := statusByRole{}
	for _, callerRole := range allRoles {
		statuses[callerRole] = status
	}
	return statuses
}

// expectForMembers refuses the two roles that have no session.
func expectForMembers(status int) statusByRole {
	return expectForEveryone(status).with(roleVisitor, 401).with(roleSuspended, 401)
}

// expectForOwner answers every other member as if the record did not exist.
func expectForOwner(status int) statusByRole {
	return expectForMembers(404).with(roleOwner, status)
}

func expectForGroup(memberStatus, ownerStatus int) statusByRole {
	return expectForOwner(ownerStatus).with(roleGroupMember, memberStatus)
}

func expectForConnection(connectionStatus, ownerStatus int) statusByRole {
	return expectForOwner(ownerStatus).with(roleConnection, connectionStatus)
}

func (s statusByRole) with(callerRole role, status int) statusByRole {
	s[callerRole] = status
	return s
}

// accessRow is one request, which each role sends in turn. accessFixture resolves each <placeholder>.
type accessRow struct {
	operationID, path, body string
	expected                statusByRole
}

const (
	planBody       = `{"title": "Retire", "scenario": "I own a duplex and rent it out", "goals": ["Retire"], "horizonYears": 20, "risk": "low"}`
	projectionBody = `{"currency": "USD", "initialBalance": "1", "monthlyContribution": "1", "horizonYears": 1, "risk": "low"}`
	dealFields     = `"title": "Maple Court", "sponsor": "Northgate", "category": "fund", "summary": "96 units", "relation": "investor"`
	uploadBody     = multipartPrefix + "%PDF-1.4\n" + multipartSuffix
	// signatureSuffix invalidates the signature at the end of a URL.
	signatureSuffix = "A"
)

// accessTable needs at least one row for each operation of openapi.yaml.
var accessTable = []accessRow{
	{"getHealth", "/healthz", "", expectForEveryone(200)},
	{"getLegalLinks", "/help/legal-links", "", expectForEveryone(200)},
	{"listHelpArticles", "/help/articles", "", expectForMembers(200)},
	{"createSupportTicket", "/support/tickets", `{"subject": "Help", "body": "Help"}`, expectForMembers(201)},

	{"signUp", "/auth/signup", `{"email": "<newId>@example.com", "password": "<password>", "displayName": "Sam"}`, expectForEveryone(201)},
	{"signIn", "/auth/login", `{"email": "<callerEmail>", "password": "<password>"}`, expectForMembers(200).with(roleSuspended, 403)},
	{"refreshSession", "/auth/refresh", `{"refreshToken": "<refreshToken>"}`, expectForMembers(200)},
	{"signOut", "/auth/logout", `{"refreshToken": "<refreshToken>"}`, expectForEveryone(204)},
	{"requestPasswordReset", "/auth/password-reset", `{"email": "<callerEmail>"}`, expectForEveryone(202)},
	{"confirmPasswordReset", "/auth/password-reset/confirm", `{"email": "<ownerEmail>", "code": "AAAAAAAA", "password": "<password>"}`, expectForEveryone(400)},

	{"getCurrentUser", "/users/me", "", expectForMembers(200)},
	{"updateCurrentUser", "/users/me", `{"aboutMe": "Hi"}`, expectForMembers(200)},
	{"updateCurrentUser", "/users/me", `{"photoKey": "<profilePhoto>"}`, expectForMembers(422).with(roleOwner, 200)},
	{"changePassword", "/users/me/password", `{"currentPassword": "<password>", "newPassword": "<newId>"}`, expectForMembers(204)},
	{"getDeletionPreview", "/users/me/deletion-preview", "", expectForMembers(200)},
	{"deleteAccount", "/users/me", `{"password": "<password>"}`, expectForMembers(204)},
	{"getAccountExportUrl", "/users/me/export-url", "", expectForMembers(200)},
	{"listSessions", "/sessions", "", expectForMembers(200)},
	{"endSession", "/sessions/<session>", "", expectForOwner(204)},
	{"registerDeviceToken", "/device-token", `{"token": "<newId>", "platform": "ios"}`, expectForMembers(204)},
	{"getNotificationPreferences", "/notification-preferences", "", expectForMembers(200)},
	{"updateNotificationPreferences", "/notification-preferences", `{"invites": false}`, expectForMembers(200)},

	// A signed URL is its own authority, and no access token replaces its signature.
	{"downloadFile", "<fileURL>", "", expectForEveryone(200)},
	{"downloadFile", "<fileURL>" + signatureSuffix, "", expectForEveryone(403)},
	{"downloadAccountExport", "<exportURL>", "", expectForEveryone(200)},
	{"downloadAccountExport", "<exportURL>" + signatureSuffix, "", expectForEveryone(403)},
	{"downloadTaxPackage", "<taxPackageURL>", "", expectForEveryone(200)},
	{"downloadTaxPackage", "<taxPackageURL>" + signatureSuffix, "", expectForEveryone(403)},
	{"downloadDealAttachment", "<attachmentURL>", "", expectForEveryone(200)},
	{"downloadDealAttachment", "<attachmentURL>" + signatureSuffix, "", expectForEveryone(403)},
	{"uploadFile", "/files?purpose=document", uploadBody, expectForMembers(201)},
	{"getFileUrl", "/files/<documentFile>/url", "", expectForOwner(200)},
	{"getStorageUsage", "/storage", "", expectForMembers(200)},

	{"searchMembers", "/users?query=member", "", expectForMembers(200)},
	{"listSuggestedMembers", "/users/suggestions", "", expectForMembers(200)},
	{"getMemberProfile", "/users/<owner>", "", expectForMembers(200)},
	{"listConnections", "/connections", "", expectForMembers(200)},
	{"listConnectionRequests", "/connections/requests?direction=incoming", "", expectForMembers(200)},
	{"requestConnection", "/connections", `{"addresseeId": "<owner>"}`, expectForMembers(201).with(roleConnection, 200).with(roleBlocked, 403).with(roleOwner, 400)},
	{"acceptConnection", "/connections/<receivedRequest>/accept", "", expectForOwner(200)},
	{"declineConnection", "/connections/<receivedRequest>/decline", "", expectForOwner(200)},
	{"removeConnection", "/connections/<connection>", "", expectForConnection(204, 404)}, // The connection removes it first.
	{"listBlocks", "/blocks", "", expectForMembers(200)},
	{"blockMember", "/blocks/<outsider>", "", expectForMembers(204)},
	{"unblockMember", "/blocks/<outsider>", "", expectForMembers(204)},
	{"getInvitationCounts", "/invitations/counts", "", expectForMembers(200)},

	{"listGroups", "/groups", "", expectForMembers(200)},
	{"searchPublicGroups", "/groups/public", "", expectForMembers(200)},
	{"createGroup", "/groups", `{"name": "Club", "visibility": "public"}`, expectForMembers(201)},
	{"createGroup", "/groups", `{"id": "<group>", "name": "Club", "visibility": "public"}`, expectForMembers(400).with(roleOwner, 201)},
	{"getGroup", "/groups/<group>", "", expectForGroup(200, 200)},
	{"getGroup", "/groups/<publicGroup>", "", expectForMembers(200)},
	{"updateGroup", "/groups/<group>", `{"description": "Hi"}`, expectForGroup(403, 200)},
	{"updateGroup", "/groups/<publicGroup>", `{"description": "Hi"}`, expectForMembers(403).with(roleOwner, 200)},
	{"deleteGroup", "/groups/<group>", "", expectForGroup(403, 204)},
	{"joinGroup", "/groups/<group>/join", "", expectForGroup(200, 200)},
	{"joinGroup", "/groups/<publicGroup>/join", "", expectForMembers(200)},
	{"leaveGroup", "/groups/<group>/leave", "", expectForGroup(204, 409)},
	{"listGroupMembers", "/groups/<group>/members", "", expectForGroup(200, 200)},
	{"listGroupMembers", "/groups/<publicGroup>/members", "", expectForMembers(403).with(roleOwner, 200)},
	{"removeGroupMember", "/groups/<group>/members/<groupMember>", "", expectForGroup(403, 204)},
	{"listInviteCandidates", "/groups/<group>/invite-candidates", "", expectForGroup(403, 200)},
	{"listSentGroupInvites", "/groups/<group>/invites", "", expectForGroup(403, 200)},
	{"createGroupInvite", "/groups/<group>/invites", `{"inviteeId": "<outsider>"}`, expectForGroup(403, 201)},
	{"listReceivedGroupInvites", "/group-invites", "", expectForMembers(200)},
	{"revokeGroupInvite", "/group-invites/<sentInvite>", "", expectForOwner(204)},
	{"acceptGroupInvite", "/group-invites/<receivedInvite>/accept", "", expectForOwner(200)},
	{"declineGroupInvite", "/group-invites/<receivedInvite>/decline", "", expectForOwner(204)},

	{"listConversations", "/conversations", "", expectForMembers(200)},
	// A direct chat stays readable after a block; clientFrameTable shows that it takes no message.
	{"openDirectConversation", "/conversations", `{"userId": "<owner>"}`, expectForMembers(403).with(roleConnection, 200).with(roleBlocked, 200)},
	{"getConversation", "/conversations/<groupChat>", "", expectForGroup(200, 200)},
	{"getConversation", "/conversations/<directChat>", "", expectForConnection(200, 200)},
	{"updateConversation", "/conversations/<groupChat>", `{"isMuted": true}`, expectForGroup(200, 200)},
	{"listMessages", "/conversations/<groupChat>/messages", "", expectForGroup(200, 200)},
	{"listMessages", "/conversations/<directChat>/messages", "", expectForConnection(200, 200)},
	{"listMessageChanges", "/conversations/<groupChat>/changes?afterRevision=0", "", expectForGroup(200, 200)},
	{"getMessage", "/conversations/<groupChat>/messages/<groupMessage>", "", expectForGroup(200, 200)},
	{"getMessage", "/conversations/<groupChat>/messages/<directMessage>", "", expectForMembers(404)},
	{"deleteMessage", "/conversations/<groupChat>/messages/<groupMessage>", "", expectForGroup(403, 200)},
	{"deleteMessage", "/conversations/<directChat>/messages/<directMessage>", "", expectForConnection(403, 200)},

	{"listPlans", "/plans", "", expectForMembers(200)},
	{"createPlan", "/plans", planBody, expectForMembers(201)},
	{"createPlan", "/plans", `{"id": "<plan>", ` + planBody[1:], expectForMembers(400).with(roleOwner, 201)},
	{"getPlan", "/plans/<plan>", "", expectForOwner(200)},
	{"deletePlan", "/plans/<plan>", "", expectForOwner(204)},
	{"regeneratePlan", "/plans/<plan>/regenerate", "", expectForOwner(200)},
	{"retryPlan", "/plans/<plan>/retry", "", expectForOwner(200)},
	{"updatePlanStep", "/plans/<plan>/steps/1", `{"isDone": true}`, expectForOwner(200)},
	{"createProjection", "/projections", projectionBody, expectForMembers(200)},

	{"listValuations", "/valuations", "", expectForMembers(200)},
	{"getValuationTotals", "/valuations/totals", "", expectForMembers(200)},
	{"createValuation", "/valuations", `{"category": "art", "currency": "USD", "photoKeys": ["<valuationPhoto>"]}`, expectForMembers(422).with(roleOwner, 201)},
	{"getValuation", "/valuations/<valuation>", "", expectForOwner(200)},
	{"renameValuation", "/valuations/<valuation>", `{"title": "Watch"}`, expectForOwner(200)},
	{"deleteValuation", "/valuations/<valuation>", "", expectForOwner(204)},
	{"rerunValuation", "/valuations/<valuation>/rerun", `{}`, expectForOwner(200)},
	{"retryValuation", "/valuations/<valuation>/retry", "", expectForOwner(200)},

	{"listDocuments", "/documents", "", expectForMembers(200)},
	{"createDocument", "/documents", `{"fileKey": "<documentFile>", "name": "Deed", "docType": "deed"}`, expectForMembers(422).with(roleOwner, 201)},
	{"getDocument", "/documents/<document>", "", expectForOwner(200)},
	{"updateDocument", "/documents/<document>", `{"name": "Deed"}`, expectForOwner(200)},
	{"deleteDocument", "/documents/<document>", "", expectForOwner(204)},
	{"listIssuers", "/issuers", "", expectForMembers(200)},
	{"createIssuer", "/issuers", `{"name": "Fund", "firstTaxYear": 2024}`, expectForMembers(201)},
	{"updateIssuer", "/issuers/<issuer>", `{"name": "Fund"}`, expectForOwner(200)},
	{"deleteIssuer", "/issuers/<issuer>", "", expectForOwner(204)},
	{"listTaxYears", "/tax-years", "", expectForMembers(200)},
	{"getK1Checklist", "/tax-years/2025/k1-checklist", "", expectForMembers(200)},
	{"getTaxPackageUrl", "/tax-years/2025/package-url", "", expectForMembers(200)},

	{"listDeals", "/deals", "", expectForMembers(200)},
	{"listDeals", "/deals?groupId=<group>", "", expectForMembers(200)},
	{"createDeal", "/deals", `{` + dealFields + `}`, expectForMembers(201)},
	{"createDeal", "/deals", `{"groupId": "<group>", ` + dealFields + `}`, expectForMembers(400).with(roleGroupMember, 201).with(roleOwner, 201)},
	{"getDeal", "/deals/<groupDeal>", "", expectForGroup(200, 200)},
	{"getDeal", "/deals/<connectionDeal>", "", expectForConnection(200, 200)},
	{"updateDeal", "/deals/<connectionDeal>", `{` + dealFields + `}`, expectForConnection(403, 200)},
	{"deleteDeal", "/deals/<groupDeal>", "", expectForGroup(403, 204)},
	{"closeDeal", "/deals/<connectionDeal>/close", "", expectForConnection(403, 200)},
	{"addDealInterest", "/deals/<groupDeal>/interest", "", expectForGroup(200, 403)},
	{"removeDealInterest", "/deals/<connectionDeal>/interest", "", expectForConnection(200, 200)},
	{"listDealInterests", "/deals/<groupDeal>/interests", "", expectForGroup(403, 200)},
	{"getDealAttachmentUrl", "/deals/<groupDeal>/attachment-url", "", expectForGroup(200, 200)},
	{"getDealAttachmentUrl", "/deals/<connectionDeal>/attachment-url", "", expectForConnection(200, 200)},

	{"createReport", "/reports", `{"targetType": "member", "targetId": "<outsider>", "reason": "spam"}`, expectForMembers(201)},
	{"createReport", "/reports", `{"targetType": "message", "targetId": "<groupMessage>", "reason": "spam"}`, expectForGroup(201, 422)},
	{"createReport", "/reports", `{"targetType": "deal", "targetId": "<connectionDeal>", "reason": "scam"}`, expectForConnection(201, 422)},
	{"createReport", "/reports", `{"targetType": "plan", "targetId": "<plan>", "reason": "misleading"}`, expectForOwner(201)},
}
