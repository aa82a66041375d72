package httpapi

import (
	"context"

	"covestly/internal/openapi"
	"covestly/internal/user"
)

// GetCurrentUser implements GET /users/me.
func (s *Server) GetCurrentUser(ctx context.Context, _ openapi.GetCurrentUserRequestObject) (openapi.GetCurrentUserResponseObject, error) {
	member, err := s.Users.Get(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetCurrentUser200JSONResponse(s.toCurrentUser(member)), nil
}

// UpdateCurrentUser implements PATCH /users/me.
func (s *Server) UpdateCurrentUser(ctx context.Context, request openapi.UpdateCurrentUserRequestObject) (openapi.UpdateCurrentUserResponseObject, error) {
	body := request.Body
	changes := user.ProfileChanges{
		DisplayName: body.DisplayName,
		Handle:      body.Handle,
		AboutMe:     body.AboutMe,
		Interests:   body.Interests,
		PhotoKey:    toRequestedKey(body.PhotoKey),
	}
	member, err := s.Users.UpdateProfile(ctx, getUserID(ctx), changes)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCurrentUser200JSONResponse(s.toCurrentUser(member)), nil
}

func (s *Server) toCurrentUser(member user.User) openapi.CurrentUser {
	return openapi.CurrentUser{
		ID:          member.ID,
		Email:       member.Email,
		DisplayName: member.DisplayName,
		Handle:      member.Handle,
		Photo:       s.toSignedImage(member.PhotoKey),
		AboutMe:     member.AboutMe,
		Interests:   member.Interests,
		CreatedAt:   member.CreatedAt,
	}
}

func (s *Server) toUserSummary(summary user.Summary) openapi.UserSummary {
	return openapi.UserSummary{
		ID:          summary.ID,
		DisplayName: summary.DisplayName,
		Handle:      summary.Handle,
		Photo:       s.toSignedImage(summary.PhotoKey),
	}
}
