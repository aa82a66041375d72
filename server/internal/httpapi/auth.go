package httpapi

import (
	"context"

	"covestly/internal/auth"
	"covestly/internal/openapi"
)

// SignUp implements POST /auth/signup.
func (s *Server) SignUp(ctx context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	body := request.Body
	grant, err := s.Auth.SignUp(ctx, toCredentials(body.Email, body.Password, body.DeviceName), body.DisplayName)
	if err != nil {
		return nil, err
	}
	return openapi.SignUp201JSONResponse(s.toAuthSession(grant)), nil
}

// SignIn implements POST /auth/login.
func (s *Server) SignIn(ctx context.Context, request openapi.SignInRequestObject) (openapi.SignInResponseObject, error) {
	body := request.Body
	grant, err := s.Auth.SignIn(ctx, toCredentials(body.Email, body.Password, body.DeviceName))
	if err != nil {
		return nil, err
	}
	return openapi.SignIn200JSONResponse(s.toAuthSession(grant)), nil
}

// RefreshSession implements POST /auth/refresh.
func (s *Server) RefreshSession(ctx context.Context, request openapi.RefreshSessionRequestObject) (openapi.RefreshSessionResponseObject, error) {
	grant, err := s.Auth.Refresh(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return openapi.RefreshSession200JSONResponse(s.toAuthSession(grant)), nil
}

// SignOut implements POST /auth/logout.
func (s *Server) SignOut(ctx context.Context, request openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	return openapi.SignOut204Response{}, s.Auth.SignOut(ctx, request.Body.RefreshToken)
}

// RequestPasswordReset implements POST /auth/password-reset.
func (s *Server) RequestPasswordReset(ctx context.Context, request openapi.RequestPasswordResetRequestObject) (openapi.RequestPasswordResetResponseObject, error) {
	return openapi.RequestPasswordReset202Response{}, s.Auth.RequestPasswordReset(ctx, request.Body.Email)
}

// ConfirmPasswordReset implements POST /auth/password-reset/confirm.
func (s *Server) ConfirmPasswordReset(ctx context.Context, request openapi.ConfirmPasswordResetRequestObject) (openapi.ConfirmPasswordResetResponseObject, error) {
	body := request.Body
	grant, err := s.Auth.ConfirmPasswordReset(ctx, toCredentials(body.Email, body.Password, body.DeviceName), body.Code)
	if err != nil {
		return nil, err
	}
	return openapi.ConfirmPasswordReset200JSONResponse(s.toAuthSession(grant)), nil
}

func toCredentials(email, password string, deviceName *string) auth.Credentials {
	return auth.Credentials{Email: email, Password: password, DeviceName: fromOptional(deviceName)}
}

func (s *Server) toAuthSession(grant auth.Grant) openapi.AuthSession {
	return openapi.AuthSession{
		AccessToken:  grant.AccessToken,
		RefreshToken: grant.RefreshToken,
		User:         s.toCurrentUser(grant.User),
	}
}
