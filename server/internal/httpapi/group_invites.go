package httpapi

import (
	"context"

	"covestly/internal/database"
	"covestly/internal/group"
	"covestly/internal/openapi"
)

// ListInviteCandidates implements GET /groups/{id}/invite-candidates.
func (s *Server) ListInviteCandidates(ctx context.Context, request openapi.ListInviteCandidatesRequestObject) (openapi.ListInviteCandidatesResponseObject, error) {
	params := request.Params
	page, err := s.Groups.ListCandidates(ctx, getUserID(ctx), request.ID, fromOptional(params.Query), toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListInviteCandidates200JSONResponse{
		Items: mapSlice(page.Items, s.toInviteCandidate), NextCursor: toOptional(page.NextCursor),
	}, nil
}

// ListSentGroupInvites implements GET /groups/{id}/invites.
func (s *Server) ListSentGroupInvites(ctx context.Context, request openapi.ListSentGroupInvitesRequestObject) (openapi.ListSentGroupInvitesResponseObject, error) {
	page, err := s.Groups.ListSentInvites(ctx, getUserID(ctx), request.ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListSentGroupInvites200JSONResponse(s.toGroupInvitePage(page)), nil
}

// CreateGroupInvite implements POST /groups/{id}/invites.
func (s *Server) CreateGroupInvite(ctx context.Context, request openapi.CreateGroupInviteRequestObject) (openapi.CreateGroupInviteResponseObject, error) {
	invite, err := s.Groups.Invite(ctx, getUserID(ctx), request.ID, request.Body.InviteeID)
	if err != nil {
		return nil, err
	}
	return openapi.CreateGroupInvite201JSONResponse(s.toGroupInvite(invite)), nil
}

// ListReceivedGroupInvites implements GET /group-invites.
func (s *Server) ListReceivedGroupInvites(ctx context.Context, request openapi.ListReceivedGroupInvitesRequestObject) (openapi.ListReceivedGroupInvitesResponseObject, error) {
	page, err := s.Groups.ListReceivedInvites(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListReceivedGroupInvites200JSONResponse(s.toGroupInvitePage(page)), nil
}

// RevokeGroupInvite implements DELETE /group-invites/{id}.
func (s *Server) RevokeGroupInvite(ctx context.Context, request openapi.RevokeGroupInviteRequestObject) (openapi.RevokeGroupInviteResponseObject, error) {
	return openapi.RevokeGroupInvite204Response{}, s.Groups.RevokeInvite(ctx, getUserID(ctx), request.ID)
}

// AcceptGroupInvite implements POST /group-invites/{id}/accept.
func (s *Server) AcceptGroupInvite(ctx context.Context, request openapi.AcceptGroupInviteRequestObject) (openapi.AcceptGroupInviteResponseObject, error) {
	view, err := s.Groups.AcceptInvite(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.AcceptGroupInvite200JSONResponse(s.toGroup(view)), nil
}

// DeclineGroupInvite implements POST /group-invites/{id}/decline.
func (s *Server) DeclineGroupInvite(ctx context.Context, request openapi.DeclineGroupInviteRequestObject) (openapi.DeclineGroupInviteResponseObject, error) {
	return openapi.DeclineGroupInvite204Response{}, s.Groups.DeclineInvite(ctx, getUserID(ctx), request.ID)
}

func (s *Server) toInviteCandidate(candidate group.Candidate) openapi.InviteCandidate {
	return openapi.InviteCandidate{User: s.toUserSummary(candidate.User), Membership: openapi.GroupMembership(candidate.Membership)}
}

func (s *Server) toGroupInvitePage(page database.Page[group.Invite]) openapi.GroupInvitePage {
	return openapi.GroupInvitePage{Items: mapSlice(page.Items, s.toGroupInvite), NextCursor: toOptional(page.NextCursor)}
}

func (s *Server) toGroupInvite(invite group.Invite) openapi.GroupInvite {
	return openapi.GroupInvite{
		ID:        invite.ID,
		Group:     s.toGroup(invite.Group),
		Inviter:   s.toUserSummary(invite.Inviter),
		Invitee:   s.toUserSummary(invite.Invitee),
		Status:    openapi.GroupInviteStatus(invite.Status),
		CreatedAt: invite.CreatedAt,
	}
}
