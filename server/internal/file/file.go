// Package file stores members' uploads, attaches them to records and serves them through signed URLs.
//
// A file lives as long as the record that it is attached to. The record's table deletes the file's
// row by trigger, and the cleanup job then removes the encrypted blobs.
package file

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"covestly/internal/apperror"
)

// MaxSizeBytes is the size limit of one upload: 25 MB.
const MaxSizeBytes = 25 << 20

// Errors of uploads and attachments.
var (
	ErrTooLarge        = apperror.New(apperror.TooLarge, "file_too_large", fmt.Sprintf("file must be at most %d bytes", MaxSizeBytes))
	ErrImageTooLarge   = apperror.New(apperror.TooLarge, "image_too_large", "photo has too many pixels")
	ErrQuotaExceeded   = apperror.New(apperror.TooLarge, "storage_quota_exceeded", "storage quota is exceeded")
	ErrUnsupportedType = apperror.New(apperror.UnsupportedType, "unsupported_file_type", "file type is not supported")
	ErrUnavailable     = apperror.New(apperror.Unprocessable, "file_unavailable", "file key cannot be attached")
)

// Purpose names the kind of record that an upload may be attached to.
type Purpose string

// The purposes of an upload.
const (
	PurposeDocument       Purpose = "document"
	PurposeDealAttachment Purpose = "deal_attachment"
	PurposeProfilePhoto   Purpose = "profile_photo"
	PurposeGroupPhoto     Purpose = "group_photo"
	PurposeMessageImage   Purpose = "message_image"
	PurposeValuationPhoto Purpose = "valuation_photo"
)

// isPhoto reports whether uploads are encoded again and get a thumbnail, instead of being stored unchanged.
func (p Purpose) isPhoto() bool {
	return p != PurposeDocument && p != PurposeDealAttachment
}

// File describes a stored upload.
type File struct {
	Key        string `gorm:"primaryKey"`
	UploaderID string
	Purpose    Purpose
	MimeType   string
	SizeBytes  int64
	// ContentHash is the hexadecimal SHA-256 digest of the stored content.
	ContentHash string
	IsAttached  bool
	CreatedAt   time.Time
}

// Attach marks an upload as used, inside the transaction that writes the referencing record.
// It returns ErrUnavailable unless key is an unattached upload of uploaderID for purpose.
func Attach(tx *gorm.DB, uploaderID, key string, purpose Purpose) (File, error) {
	update := tx.Model(&File{}).
		Where("key = ? AND uploader_id = ? AND purpose = ? AND NOT is_attached", key, uploaderID, purpose).
		Update("is_attached", true)
	if update.Error != nil {
		return File{}, fmt.Errorf("attach file: %w", update.Error)
	}
	if update.RowsAffected == 0 {
		return File{}, ErrUnavailable.WithMessage("file key must name an unattached %s upload of the caller, got %q", purpose, key)
	}
	return findFile(tx, key)
}
