package deal

import (
	"context"
	"io"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/file"
	"covestly/internal/signedurl"
)

const attachmentMimeType = "application/pdf"

// Attachment is a deal's open PDF. The caller closes Content.
type Attachment struct {
	SizeBytes int64
	Content   io.ReadCloser
}

// SignAttachment signs a URL with which viewerID reads a deal's PDF. It returns
// apperror.ErrNotFound for a deal without one.
func (s *Service) SignAttachment(ctx context.Context, viewerID, dealID string) (signedurl.URL, error) {
	if _, err := s.findViewWithAttachment(ctx, viewerID, dealID); err != nil {
		return signedurl.URL{}, err
	}
	return s.signer.Sign(getAttachmentPath(viewerID, dealID)), nil
}

// OpenAttachment opens the PDF of a signed URL. It checks the audience again, so the URL stops
// working as soon as viewerID leaves it. It also returns the errors of signedurl.Signer.Verify.
func (s *Service) OpenAttachment(ctx context.Context, viewerID, dealID string, grant signedurl.Grant) (Attachment, error) {
	if err := s.signer.Verify(getAttachmentPath(viewerID, dealID), grant); err != nil {
		return Attachment{}, err
	}
	view, err := s.findViewWithAttachment(ctx, viewerID, dealID)
	if err != nil {
		return Attachment{}, err
	}
	content, err := s.files.OpenContent(ctx, view.AttachmentKey)
	return Attachment{SizeBytes: view.AttachmentSizeBytes, Content: content}, err
}

func (s *Service) findViewWithAttachment(ctx context.Context, viewerID, dealID string) (View, error) {
	view, err := s.Get(ctx, viewerID, dealID)
	if err == nil && view.AttachmentKey == "" {
		return View{}, apperror.ErrNotFound
	}
	return view, err
}

func attachPDF(tx *gorm.DB, posterID, key string) error {
	upload, err := file.Attach(tx, posterID, key, file.PurposeDealAttachment)
	if err == nil && upload.MimeType != attachmentMimeType {
		return apperror.NewFieldError("attachmentKey", apperror.FieldInvalid, "attachmentKey must name a PDF, got %s", upload.MimeType)
	}
	return err
}

func getAttachmentPath(viewerID, dealID string) string {
	return "/deals/" + dealID + "/attachment/" + viewerID
}
