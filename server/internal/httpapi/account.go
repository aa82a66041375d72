package httpapi

import (
	"context"
	"io"
	"net/http"

	"covestly/internal/auth"
	"covestly/internal/group"
	"covestly/internal/openapi"
	"covestly/internal/signedurl"
)

// ChangePassword implements PUT /users/me/password.
func (s *Server) ChangePassword(ctx context.Context, request openapi.ChangePasswordRequestObject) (openapi.ChangePasswordResponseObject, error) {
	return openapi.ChangePassword204Response{}, s.Auth.ChangePassword(ctx, getIdentity(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
}

// ListSessions implements GET /sessions.
func (s *Server) ListSessions(ctx context.Context, request openapi.ListSessionsRequestObject) (openapi.ListSessionsResponseObject, error) {
	caller := getIdentity(ctx)
	page, err := s.Auth.ListSessions(ctx, caller.UserID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(session auth.Session) openapi.DeviceSession {
		return openapi.DeviceSession{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			IsCurrent:  session.ID == caller.SessionID,
			CreatedAt:  session.CreatedAt,
			LastUsedAt: session.LastUsedAt,
		}
	})
	return openapi.ListSessions200JSONResponse{Items: items, NextCursor: toOptional(page.NextCursor)}, nil
}

// EndSession implements DELETE /sessions/{id}.
func (s *Server) EndSession(ctx context.Context, request openapi.EndSessionRequestObject) (openapi.EndSessionResponseObject, error) {
	return openapi.EndSession204Response{}, s.Auth.EndSession(ctx, getUserID(ctx), request.ID)
}

// GetAccountExportURL implements GET /users/me/export-url.
func (s *Server) GetAccountExportURL(ctx context.Context, _ openapi.GetAccountExportURLRequestObject) (openapi.GetAccountExportURLResponseObject, error) {
	export, err := s.Accounts.SignExport(ctx, getIdentity(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetAccountExportURL200JSONResponse{
		URL:       export.URL.Path,
		ExpiresAt: export.URL.ExpiresAt,
		FileName:  export.FileName,
		SizeBytes: export.EstimatedSizeBytes,
	}, nil
}

// DownloadAccountExport implements GET /account-exports/{sessionId}.
func (s *Server) DownloadAccountExport(ctx context.Context, request openapi.DownloadAccountExportRequestObject) (openapi.DownloadAccountExportResponseObject, error) {
	grant := signedurl.Grant{ExpiresUnixSeconds: request.Params.Expires, Signature: request.Params.Signature}
	export, err := s.Accounts.GetSignedExport(ctx, request.SessionID, grant)
	if err != nil {
		return nil, err
	}
	return archiveResponse{fileName: export.FileName, write: func(output io.Writer) error {
		return s.Accounts.WriteExport(ctx, export, output)
	}}, nil
}

func (r archiveResponse) VisitDownloadAccountExportResponse(writer http.ResponseWriter) error {
	return r.writeResponse(writer)
}

// GetDeletionPreview implements GET /users/me/deletion-preview.
func (s *Server) GetDeletionPreview(ctx context.Context, _ openapi.GetDeletionPreviewRequestObject) (openapi.GetDeletionPreviewResponseObject, error) {
	groups, err := s.Accounts.ListOwnedGroups(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetDeletionPreview200JSONResponse{OwnedGroups: mapSlice(groups, toOwnedGroup)}, nil
}

// DeleteAccount implements DELETE /users/me.
func (s *Server) DeleteAccount(ctx context.Context, request openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, s.Accounts.Delete(ctx, getUserID(ctx), request.Body.Password)
}

func toOwnedGroup(owned group.Group) openapi.OwnedGroup {
	return openapi.OwnedGroup{ID: owned.ID, Name: owned.Name, MemberCount: owned.MemberCount}
}
