package file

import (
	"context"
	"fmt"
	"runtime"
	"sync"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"covestly/internal/blob"
	"covestly/internal/database"
	"covestly/internal/signedurl"
)

// processorsPerPhotoDecoder leaves most processors to other requests during a burst of photo uploads.
const processorsPerPhotoDecoder = 4

// Service stores and serves files.
type Service struct {
	db         *database.DB
	blobs      *blob.Store
	signer     *signedurl.Signer
	clock      clockwork.Clock
	quotaBytes int64

	photoDecoders *semaphore.Weighted
	uploadCounter uploadCounter
	// activeUploadKeys holds the keys whose blobs may exist before their rows do.
	activeUploadKeys sync.Map
}

// NewService returns a service that allows each member quotaBytes of storage.
func NewService(db *database.DB, blobs *blob.Store, signer *signedurl.Signer, clock clockwork.Clock, quotaBytes int64) *Service {
	decoderCount := max(1, runtime.GOMAXPROCS(0)/processorsPerPhotoDecoder)
	return &Service{
		db:            db,
		blobs:         blobs,
		signer:        signer,
		clock:         clock,
		quotaBytes:    quotaBytes,
		uploadCounter: uploadCounter{countByUploader: map[string]int{}},
		photoDecoders: semaphore.NewWeighted(int64(decoderCount)),
	}
}

// StorageUsage is the total size of a member's files, and its limit.
type StorageUsage struct {
	UsedBytes  int64
	QuotaBytes int64
}

// GetStorageUsage returns how much of the quota a member uses.
func (s *Service) GetStorageUsage(ctx context.Context, uploaderID string) (StorageUsage, error) {
	usedBytes, err := sumUsedBytes(s.db.Read(ctx), uploaderID)
	return StorageUsage{UsedBytes: usedBytes, QuotaBytes: s.quotaBytes}, err
}

func (s *Service) checkQuota(query *gorm.DB, uploaderID string, additionalBytes int64) error {
	usedBytes, err := sumUsedBytes(query, uploaderID)
	if err != nil {
		return err
	}
	if usedBytes+additionalBytes > s.quotaBytes {
		return ErrQuotaExceeded.WithMessage("file does not fit the storage quota: %d of %d bytes are used", usedBytes, s.quotaBytes)
	}
	return nil
}

func sumUsedBytes(query *gorm.DB, uploaderID string) (int64, error) {
	var usedBytes int64
	err := query.Model(&File{}).Where("uploader_id = ?", uploaderID).Select("COALESCE(SUM(size_bytes), 0)").Scan(&usedBytes).Error
	if err != nil {
		return 0, fmt.Errorf("sum storage usage: %w", err)
	}
	return usedBytes, nil
}

func findFile(query *gorm.DB, key string) (File, error) {
	return database.FindOne[File](query.Where("key = ?", key))
}
