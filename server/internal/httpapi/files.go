package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"time"

	"covestly/internal/apperror"
	"covestly/internal/file"
	"covestly/internal/openapi"
	"covestly/internal/signedurl"
)

const uploadPartName = "file"

// UploadFile implements POST /files.
func (s *Server) UploadFile(ctx context.Context, request openapi.UploadFileRequestObject) (openapi.UploadFileResponseObject, error) {
	content, err := findUploadPart(request.Body)
	if err != nil {
		return nil, err
	}
	upload, err := s.Files.Upload(ctx, getUserID(ctx), file.Purpose(request.Params.Purpose), content)
	if err != nil {
		return nil, err
	}
	response := openapi.UploadFile201JSONResponse{Key: upload.Key, MimeType: upload.MimeType, SizeBytes: upload.SizeBytes}
	if upload.Purpose != file.PurposeDocument {
		return response, nil
	}

	duplicate, err := s.Documents.FindByContentHash(ctx, upload.ContentHash)
	if errors.Is(err, apperror.ErrNotFound) {
		return response, nil
	}
	if err != nil {
		return nil, err
	}
	response.DuplicateDocument = &openapi.DocumentReference{ID: duplicate.ID, Name: duplicate.Name}
	return response, nil
}

// GetFileURL implements GET /files/{key}/url.
func (s *Server) GetFileURL(ctx context.Context, request openapi.GetFileURLRequestObject) (openapi.GetFileURLResponseObject, error) {
	signed, err := s.Files.SignOwnUpload(ctx, getUserID(ctx), request.Key)
	if err != nil {
		return nil, err
	}
	return openapi.GetFileURL200JSONResponse{URL: signed.Path, ExpiresAt: signed.ExpiresAt}, nil
}

// DownloadFile implements GET /files/{key}/{variant}.
func (s *Server) DownloadFile(ctx context.Context, request openapi.DownloadFileRequestObject) (openapi.DownloadFileResponseObject, error) {
	grant := signedurl.Grant{ExpiresUnixSeconds: request.Params.Expires, Signature: request.Params.Signature}
	download, err := s.Files.OpenSigned(ctx, request.Key, file.Variant(request.Variant), grant)
	if err != nil {
		return nil, err
	}
	return fileResponse{request: getRequest(ctx), download: download}, nil
}

// GetStorageUsage implements GET /storage.
func (s *Server) GetStorageUsage(ctx context.Context, _ openapi.GetStorageUsageRequestObject) (openapi.GetStorageUsageResponseObject, error) {
	usage, err := s.Files.GetStorageUsage(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetStorageUsage200JSONResponse{UsedBytes: usage.UsedBytes, QuotaBytes: usage.QuotaBytes}, nil
}

func findUploadPart(body *multipart.Reader) (io.Reader, error) {
	for {
		part, err := body.NextPart()
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			return nil, file.ErrTooLarge
		}
		if err != nil {
			return nil, apperror.NewFieldError(uploadPartName, apperror.FieldRequired,
				"multipart body must have a part named %q: %v", uploadPartName, err)
		}
		if part.FormName() == uploadPartName {
			return part, nil
		}
	}
}

// fileResponse serves a file with support for Range requests.
type fileResponse struct {
	request  *http.Request
	download file.Download
}

func (r fileResponse) VisitDownloadFileResponse(writer http.ResponseWriter) error {
	defer r.download.Content.Close()

	header := writer.Header()
	header.Set("Content-Type", r.download.MimeType)
	if r.download.IsPhoto {
		header.Set("Cache-Control", fmt.Sprintf("private, max-age=%.0f", signedurl.Lifetime.Seconds()))
	} else {
		// A document is stored unchanged, so a browser must not render it on the API's origin.
		header.Set("Content-Disposition", "attachment")
	}
	http.ServeContent(writer, r.request, "", time.Time{}, r.download.Content)
	return nil
}
