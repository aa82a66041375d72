package httpapi

import (
	"context"

	"covestly/internal/database"
	"covestly/internal/group"
	"covestly/internal/openapi"
	"covestly/internal/search"
)

// ListGroups implements GET /groups.
func (s *Server) ListGroups(ctx context.Context, request openapi.ListGroupsRequestObject) (openapi.ListGroupsResponseObject, error) {
	page, err := s.Groups.List(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListGroups200JSONResponse(s.toGroupPage(page)), nil
}

// SearchPublicGroups implements GET /groups/public.
func (s *Server) SearchPublicGroups(ctx context.Context, request openapi.SearchPublicGroupsRequestObject) (openapi.SearchPublicGroupsResponseObject, error) {
	params := request.Params
	query := search.ParseQuery(fromOptional(params.Query))
	page, err := s.Groups.SearchPublic(ctx, getUserID(ctx), query, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.SearchPublicGroups200JSONResponse(s.toGroupPage(page)), nil
}

// CreateGroup implements POST /groups.
func (s *Server) CreateGroup(ctx context.Context, request openapi.CreateGroupRequestObject) (openapi.CreateGroupResponseObject, error) {
	body := request.Body
	view, err := s.Groups.Create(ctx, getUserID(ctx), group.Draft{
		ID:          fromOptional(body.ID),
		Name:        body.Name,
		Description: fromOptional(body.Description),
		Visibility:  group.Visibility(body.Visibility),
		PhotoKey:    body.PhotoKey,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateGroup201JSONResponse(s.toGroup(view)), nil
}

// GetGroup implements GET /groups/{id}.
func (s *Server) GetGroup(ctx context.Context, request openapi.GetGroupRequestObject) (openapi.GetGroupResponseObject, error) {
	view, err := s.Groups.Get(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetGroup200JSONResponse(s.toGroup(view)), nil
}

// UpdateGroup implements PATCH /groups/{id}.
func (s *Server) UpdateGroup(ctx context.Context, request openapi.UpdateGroupRequestObject) (openapi.UpdateGroupResponseObject, error) {
	body := request.Body
	changes := group.Changes{
		Name:        body.Name,
		Description: body.Description,
		Visibility:  (*group.Visibility)(body.Visibility),
		PhotoKey:    toRequestedKey(body.PhotoKey),
	}
	view, err := s.Groups.Update(ctx, getUserID(ctx), request.ID, changes)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateGroup200JSONResponse(s.toGroup(view)), nil
}

// DeleteGroup implements DELETE /groups/{id}.
func (s *Server) DeleteGroup(ctx context.Context, request openapi.DeleteGroupRequestObject) (openapi.DeleteGroupResponseObject, error) {
	return openapi.DeleteGroup204Response{}, s.Groups.Delete(ctx, getUserID(ctx), request.ID)
}

// JoinGroup implements POST /groups/{id}/join.
func (s *Server) JoinGroup(ctx context.Context, request openapi.JoinGroupRequestObject) (openapi.JoinGroupResponseObject, error) {
	view, err := s.Groups.Join(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.JoinGroup200JSONResponse(s.toGroup(view)), nil
}

// LeaveGroup implements POST /groups/{id}/leave.
func (s *Server) LeaveGroup(ctx context.Context, request openapi.LeaveGroupRequestObject) (openapi.LeaveGroupResponseObject, error) {
	return openapi.LeaveGroup204Response{}, s.Groups.Leave(ctx, getUserID(ctx), request.ID)
}

// ListGroupMembers implements GET /groups/{id}/members.
func (s *Server) ListGroupMembers(ctx context.Context, request openapi.ListGroupMembersRequestObject) (openapi.ListGroupMembersResponseObject, error) {
	page, err := s.Groups.ListMembers(ctx, getUserID(ctx), request.ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListGroupMembers200JSONResponse{Items: mapSlice(page.Items, s.toGroupMember), NextCursor: toOptional(page.NextCursor)}, nil
}

// RemoveGroupMember implements DELETE /groups/{id}/members/{userId}.
func (s *Server) RemoveGroupMember(ctx context.Context, request openapi.RemoveGroupMemberRequestObject) (openapi.RemoveGroupMemberResponseObject, error) {
	return openapi.RemoveGroupMember204Response{}, s.Groups.RemoveMember(ctx, getUserID(ctx), request.ID, request.UserID)
}

func (s *Server) toGroupPage(page database.Page[group.View]) openapi.GroupPage {
	return openapi.GroupPage{Items: mapSlice(page.Items, s.toGroup), NextCursor: toOptional(page.NextCursor)}
}

func (s *Server) toGroup(view group.View) openapi.Group {
	return openapi.Group{
		ID:             view.ID,
		Name:           view.Name,
		Description:    view.Description,
		Visibility:     openapi.GroupVisibility(view.Visibility),
		OwnerID:        view.OwnerID,
		Photo:          s.toSignedImage(view.PhotoKey),
		MemberCount:    view.MemberCount,
		MaxMemberCount: group.MaxMemberCount,
		Membership:     openapi.GroupMembership(view.Membership),
		ConversationID: toOptional(view.ConversationID),
		InviteID:       toOptional(view.InviteID),
		CreatedAt:      view.CreatedAt,
	}
}

func (s *Server) toGroupMember(member group.Member) openapi.GroupMember {
	return openapi.GroupMember{User: s.toUserSummary(member.User), Role: openapi.GroupRole(member.Role), JoinedAt: member.JoinedAt}
}
