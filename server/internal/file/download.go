package file

import (
	"archive/zip"
	"context"
	"io"
	"strings"
	"time"

	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/signedurl"
)

// Variant selects one of a file's renditions.
type Variant string

// Every file has VariantContent; photos also have VariantThumbnail.
const (
	VariantContent   Variant = "content"
	VariantThumbnail Variant = "thumbnail"
)

const blobNameSeparator = "."

// isOutsideDeletedConversation drops a message's photo whose row awaits the purge of its conversation.
const isOutsideDeletedConversation = `NOT EXISTS (
	SELECT 1 FROM messages WHERE image_key = files.key AND +conversation_id IN deleted_conversations)`

// SignedImage gives access to a photo and its thumbnail.
type SignedImage struct {
	Key          string
	URL          string
	ThumbnailURL string
	ExpiresAt    time.Time
}

// Download is an open file. The caller closes Content.
type Download struct {
	MimeType string
	IsPhoto  bool
	Content  io.ReadSeekCloser
}

func (s *Service) signContent(key string) signedurl.URL {
	return s.signer.Sign(getURLPath(key, VariantContent))
}

// SignImage signs the URLs of a photo and its thumbnail without a query of the database. The caller
// has checked that the recipient may read the record that references key.
func (s *Service) SignImage(key string) SignedImage {
	content := s.signContent(key)
	thumbnail := s.signer.Sign(getURLPath(key, VariantThumbnail))
	return SignedImage{Key: key, URL: content.Path, ThumbnailURL: thumbnail.Path, ExpiresAt: content.ExpiresAt}
}

// SignOwnUpload signs a URL for a file of uploaderID. Another member's key is apperror.ErrNotFound.
func (s *Service) SignOwnUpload(ctx context.Context, uploaderID, key string) (signedurl.URL, error) {
	upload, err := database.FindOne[File](s.db.Read(ctx).Where("key = ? AND uploader_id = ?", key, uploaderID))
	if err != nil {
		return signedurl.URL{}, err
	}
	return s.signContent(upload.Key), nil
}

// OpenSigned opens the file of a signed URL. It returns the errors of signedurl.Signer.Verify, and
// apperror.ErrNotFound once the file's row or the conversation of its message is deleted.
func (s *Service) OpenSigned(ctx context.Context, key string, variant Variant, grant signedurl.Grant) (Download, error) {
	if err := s.signer.Verify(getURLPath(key, variant), grant); err != nil {
		return Download{}, err
	}
	return s.openVariant(s.db.Read(ctx).Where(isOutsideDeletedConversation), key, variant)
}

// OpenContent opens a file for the server's own use, without an access check.
func (s *Service) OpenContent(ctx context.Context, key string) (io.ReadCloser, error) {
	download, err := s.openVariant(s.db.Read(ctx), key, VariantContent)
	return download.Content, err
}

// WriteArchiveEntry streams a file into a ZIP archive, without an access check.
func (s *Service) WriteArchiveEntry(ctx context.Context, archive *zip.Writer, path, key string, modifiedAt time.Time) error {
	content, err := s.OpenContent(ctx, key)
	if err != nil {
		return err
	}
	defer content.Close()

	// PDF and image files are compressed already.
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Store, Modified: modifiedAt.UTC()})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}

// ReadContent returns a whole file for the server's own use, without an access check.
func (s *Service) ReadContent(ctx context.Context, key string) ([]byte, error) {
	stored, err := findFile(s.db.Read(ctx), key)
	if err != nil {
		return nil, err
	}
	return s.readBlob(getBlobName(stored.Key, VariantContent))
}

func (s *Service) openVariant(query *gorm.DB, key string, variant Variant) (Download, error) {
	stored, err := findFile(query, key)
	if err != nil {
		return Download{}, err
	}
	content, err := s.blobs.Open(getBlobName(stored.Key, variant))
	if err != nil {
		return Download{}, err
	}
	return Download{MimeType: stored.MimeType, IsPhoto: stored.Purpose.isPhoto(), Content: content}, nil
}

func (s *Service) readBlob(name string) ([]byte, error) {
	content, err := s.blobs.Open(name)
	if err != nil {
		return nil, err
	}
	defer content.Close()
	return io.ReadAll(content)
}

func getURLPath(key string, variant Variant) string {
	return "/files/" + key + "/" + string(variant)
}

func getBlobName(key string, variant Variant) string {
	return key + blobNameSeparator + string(variant)
}

func parseBlobKey(blobName string) string {
	key, _, _ := strings.Cut(blobName, blobNameSeparator)
	return key
}
