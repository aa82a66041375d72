package httpapi

import (
	"context"

	"covestly/internal/connection"
	"covestly/internal/openapi"
)

// SearchMembers implements GET /users.
func (s *Server) SearchMembers(ctx context.Context, request openapi.SearchMembersRequestObject) (openapi.SearchMembersResponseObject, error) {
	params := request.Params
	page, err := s.Connections.SearchMembers(ctx, getUserID(ctx), fromOptional(params.Query), toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.SearchMembers200JSONResponse{Items: mapSlice(page.Items, s.toMember), NextCursor: toOptional(page.NextCursor)}, nil
}

// ListSuggestedMembers implements GET /users/suggestions.
func (s *Server) ListSuggestedMembers(ctx context.Context, _ openapi.ListSuggestedMembersRequestObject) (openapi.ListSuggestedMembersResponseObject, error) {
	members, err := s.Connections.SuggestMembers(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListSuggestedMembers200JSONResponse{Items: mapSlice(members, s.toMember)}, nil
}

// GetMemberProfile implements GET /users/{id}.
func (s *Server) GetMemberProfile(ctx context.Context, request openapi.GetMemberProfileRequestObject) (openapi.GetMemberProfileResponseObject, error) {
	profile, err := s.Connections.GetProfile(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetMemberProfile200JSONResponse{
		Member:            s.toMember(profile.Member),
		AboutMe:           profile.AboutMe,
		MutualConnections: mapSlice(profile.MutualConnections, s.toUserSummary),
		RequestAllowedAt:  profile.RequestAllowedAt,
		CreatedAt:         profile.CreatedAt,
	}, nil
}

// ListBlocks implements GET /blocks.
func (s *Server) ListBlocks(ctx context.Context, request openapi.ListBlocksRequestObject) (openapi.ListBlocksResponseObject, error) {
	page, err := s.Connections.ListBlocks(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListBlocks200JSONResponse{Items: mapSlice(page.Items, s.toBlock), NextCursor: toOptional(page.NextCursor)}, nil
}

// BlockMember implements PUT /blocks/{id}.
func (s *Server) BlockMember(ctx context.Context, request openapi.BlockMemberRequestObject) (openapi.BlockMemberResponseObject, error) {
	return openapi.BlockMember204Response{}, s.Connections.Block(ctx, getUserID(ctx), request.ID)
}

// UnblockMember implements DELETE /blocks/{id}.
func (s *Server) UnblockMember(ctx context.Context, request openapi.UnblockMemberRequestObject) (openapi.UnblockMemberResponseObject, error) {
	return openapi.UnblockMember204Response{}, s.Connections.Unblock(ctx, getUserID(ctx), request.ID)
}

// GetInvitationCounts implements GET /invitations/counts.
func (s *Server) GetInvitationCounts(ctx context.Context, _ openapi.GetInvitationCountsRequestObject) (openapi.GetInvitationCountsResponseObject, error) {
	requestCount, err := s.Connections.CountIncomingRequests(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	inviteCount, err := s.Groups.CountReceivedInvites(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetInvitationCounts200JSONResponse{ConnectionRequestCount: requestCount, GroupInviteCount: inviteCount}, nil
}

func (s *Server) toMember(member connection.Member) openapi.Member {
	return openapi.Member{
		User:                  s.toUserSummary(member.User),
		Interests:             member.Interests,
		ConnectionState:       openapi.ConnectionState(member.State),
		ConnectionID:          toOptional(member.ConnectionID),
		MutualConnectionCount: member.MutualConnectionCount,
	}
}

func (s *Server) toBlock(block connection.Block) openapi.Block {
	return openapi.Block{User: s.toUserSummary(block.Blocked), CreatedAt: block.CreatedAt}
}
