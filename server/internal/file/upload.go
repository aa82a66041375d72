package file

import (
	"bufio"
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covestly/internal/apperror"
)

// Upload streams content to disk and records it as an unattached file. It returns ErrTooLarge,
// ErrUnsupportedType, ErrImageTooLarge, ErrQuotaExceeded or apperror.ErrRateLimited, and keeps
// nothing after an error.
func (s *Service) Upload(ctx context.Context, uploaderID string, purpose Purpose, content io.Reader) (File, error) {
	if err := s.uploadCounter.acquire(uploaderID); err != nil {
		return File{}, err
	}
	defer s.uploadCounter.release(uploaderID)

	// A member without one free byte is refused before the body is read.
	if err := s.checkQuota(s.db.Read(ctx), uploaderID, 1); err != nil {
		return File{}, err
	}

	// A random key spreads the blobs evenly over their subdirectories.
	upload := File{Key: uuid.NewString(), UploaderID: uploaderID, Purpose: purpose}
	s.activeUploadKeys.Store(upload.Key, struct{}{})
	defer s.activeUploadKeys.Delete(upload.Key)

	if err := s.storeUpload(ctx, &upload, content); err != nil {
		return File{}, errors.Join(err, s.removeBlobs(upload.Key))
	}
	return upload, nil
}

func (s *Service) storeUpload(ctx context.Context, upload *File, content io.Reader) error {
	body := bufio.NewReaderSize(&uploadReader{source: content}, mimeDetectionLength)
	header, err := body.Peek(mimeDetectionLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return err
	}
	mimeType, err := detectMimeType(header, upload.Purpose)
	if err != nil {
		return err
	}
	if err := s.writeContent(upload, mimeType, body); err != nil {
		return err
	}
	if upload.Purpose.isPhoto() {
		if err := s.replaceWithNormalizedPhoto(ctx, upload); err != nil {
			return err
		}
	}
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		if err := s.checkQuota(tx, upload.UploaderID, upload.SizeBytes); err != nil {
			return err
		}
		return tx.Create(upload).Error
	})
}

func (s *Service) writeContent(upload *File, mimeType string, content io.Reader) error {
	hash := sha256.New()
	sizeBytes, err := s.blobs.Write(getBlobName(upload.Key, VariantContent), io.TeeReader(content, hash))
	if err != nil {
		return err
	}
	upload.MimeType = mimeType
	upload.SizeBytes = sizeBytes
	upload.ContentHash = hex.EncodeToString(hash.Sum(nil))
	return nil
}

// replaceWithNormalizedPhoto reads the source back from disk only once a decoder is free, so slow
// and waiting uploads hold neither memory nor a decoder.
func (s *Service) replaceWithNormalizedPhoto(ctx context.Context, upload *File) error {
	if err := s.photoDecoders.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.photoDecoders.Release(1)

	source, err := s.readBlob(getBlobName(upload.Key, VariantContent))
	if err != nil {
		return err
	}
	photo, err := normalizePhoto(source)
	if err != nil {
		return err
	}
	if _, err := s.blobs.Write(getBlobName(upload.Key, VariantThumbnail), bytes.NewReader(photo.thumbnail)); err != nil {
		return err
	}
	return s.writeContent(upload, mimeTypeJPEG, bytes.NewReader(photo.fullSize))
}

// uploadReader enforces MaxSizeBytes, and reports a failure of the client's stream as a client error.
type uploadReader struct {
	source    io.Reader
	readBytes int64
}

func (r *uploadReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	r.readBytes += int64(byteCount)
	if r.readBytes > MaxSizeBytes {
		return 0, ErrTooLarge
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, apperror.NewFieldError("file", apperror.FieldInvalid, "upload ended after %d bytes: %v", r.readBytes, err)
	}
	return byteCount, err
}
