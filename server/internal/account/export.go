package account

import (
	"archive/zip"
	"context"
	"fmt"
	"io"
	"time"

	"covestly/internal/auth"
	"covestly/internal/database"
	"covestly/internal/signedurl"
)

// estimatedRecordBytes is the typical size of an archive's compressed JSON files.
const estimatedRecordBytes = 64 << 10

// Export identifies the archive of one member's data.
type Export struct {
	UserID   string
	FileName string
}

// SignedExport is an Export with the URL from which a phone's download manager can stream it to disk.
type SignedExport struct {
	Export
	URL                signedurl.URL
	EstimatedSizeBytes int64
}

// SignExport returns a URL that works until it expires or the caller's session ends.
// It returns apperror.ErrRateLimited.
func (s *Service) SignExport(ctx context.Context, caller auth.Identity) (SignedExport, error) {
	if err := s.exportLimiter.Allow(caller.UserID); err != nil {
		return SignedExport{}, err
	}
	usage, err := s.files.GetStorageUsage(ctx, caller.UserID)
	if err != nil {
		return SignedExport{}, err
	}
	return SignedExport{
		Export:             s.newExport(caller.UserID),
		URL:                s.signer.Sign(getExportPath(caller.SessionID)),
		EstimatedSizeBytes: usage.UsedBytes + estimatedRecordBytes,
	}, nil
}

// GetSignedExport returns the errors of signedurl.Signer.Verify, and apperror.ErrNotFound once the session has ended.
func (s *Service) GetSignedExport(ctx context.Context, sessionID string, grant signedurl.Grant) (Export, error) {
	if err := s.signer.Verify(getExportPath(sessionID), grant); err != nil {
		return Export{}, err
	}
	session, err := s.auth.GetSession(ctx, sessionID)
	if err != nil {
		return Export{}, err
	}
	return s.newExport(session.UserID), nil
}

// WriteExport streams the ZIP archive to output. It is not a snapshot: a transaction would hold one
// of the few read connections for as long as the slowest download.
func (s *Service) WriteExport(ctx context.Context, export Export, output io.Writer) error {
	ctx = database.WithOwner(ctx, export.UserID)
	archive := zip.NewWriter(output)
	for _, dataset := range datasets {
		if err := s.writeDataset(ctx, archive, dataset, export.UserID); err != nil {
			return fmt.Errorf("export table %s: %w", dataset.table, err)
		}
	}
	if err := s.writeFiles(ctx, archive, export.UserID); err != nil {
		return fmt.Errorf("export files: %w", err)
	}
	return archive.Close()
}

func (s *Service) newExport(userID string) Export {
	return Export{UserID: userID, FileName: fmt.Sprintf("Covestly export %s.zip", s.clock.Now().UTC().Format(time.DateOnly))}
}

func getExportPath(sessionID string) string {
	return "/account-exports/" + sessionID
}
