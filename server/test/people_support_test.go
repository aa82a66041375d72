package test

import (
	"net/http"
	"net/url"

	"covestly/internal/openapi"
)

func (m *member) sendConnectionRequest(addressee *member) *response {
	return m.post("/connections", object{"addresseeId": addressee.id})
}

func (m *member) requestConnection(addressee *member) openapi.Connection {
	return decodeBody[openapi.Connection](m.sendConnectionRequest(addressee), http.StatusCreated)
}

func connectMembers(requester, addressee *member) openapi.Connection {
	request := requester.requestConnection(addressee)
	return decodeBody[openapi.Connection](addressee.post("/connections/"+request.ID+"/accept", nil), http.StatusOK)
}

func (m *member) blockMember(other *member) {
	m.put("/blocks/"+other.id, nil).requireStatus(http.StatusNoContent)
}

func (m *member) unblockMember(other *member) {
	m.delete("/blocks/" + other.id).requireStatus(http.StatusNoContent)
}

func (m *member) getMemberProfile(other *member) openapi.MemberProfile {
	return decodeBody[openapi.MemberProfile](m.get("/users/"+other.id), http.StatusOK)
}

func (m *member) getConnectionState(other *member) openapi.ConnectionState {
	return m.getMemberProfile(other).Member.ConnectionState
}

func (m *member) getInvitationCounts() openapi.InvitationCounts {
	return decodeBody[openapi.InvitationCounts](m.get("/invitations/counts"), http.StatusOK)
}

func (m *member) listMemberNames(path string) []string {
	return mapItems(decodeBody[openapi.MemberPage](m.get(path), http.StatusOK).Items,
		func(listed openapi.Member) string { return listed.User.DisplayName })
}

func (m *member) searchMemberNames(query string) []string {
	return m.listMemberNames("/users?query=" + url.QueryEscape(query))
}

func createGroup(owner *member, name, visibility string) openapi.Group {
	return decodeBody[openapi.Group](owner.post("/groups", object{"name": name, "visibility": visibility}), http.StatusCreated)
}

func (m *member) sendGroupInvite(groupID string, invitee *member) *response {
	return m.post("/groups/"+groupID+"/invites", object{"inviteeId": invitee.id})
}

func (m *member) inviteToGroup(groupID string, invitee *member) openapi.GroupInvite {
	return decodeBody[openapi.GroupInvite](m.sendGroupInvite(groupID, invitee), http.StatusCreated)
}

func addGroupMember(owner *member, groupID string, invitee *member) {
	invite := owner.inviteToGroup(groupID, invitee)
	invitee.post("/group-invites/"+invite.ID+"/accept", nil).requireStatus(http.StatusOK)
}

func (m *member) getGroup(groupID string) openapi.Group {
	return decodeBody[openapi.Group](m.get("/groups/"+groupID), http.StatusOK)
}

func (m *member) listGroupNames(path string) []string {
	return mapItems(decodeBody[openapi.GroupPage](m.get(path), http.StatusOK).Items,
		func(group openapi.Group) string { return group.Name })
}

func (m *member) listGroupMemberNames(groupID string) []string {
	return mapItems(decodeBody[openapi.GroupMemberPage](m.get("/groups/"+groupID+"/members"), http.StatusOK).Items,
		func(listed openapi.GroupMember) string { return listed.User.DisplayName })
}
