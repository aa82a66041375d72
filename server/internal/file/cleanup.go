package file

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"covestly/internal/database"
)

const (
	// CleanupInterval is the period of RemoveDeletedFiles.
	CleanupInterval = time.Minute
	// OrphanScanInterval is the period of RemoveOrphanedBlobs, which reads the whole blob directory.
	OrphanScanInterval = 24 * time.Hour

	unattachedLifetime = 24 * time.Hour
	cleanupBatchSize   = 500
)

// deletedFile is the key of a deleted row whose blobs are still on disk.
type deletedFile struct {
	Key string `gorm:"primaryKey"`
}

// RemoveDeletedFiles deletes the uploads that stayed unattached for 24 hours, then removes the
// blobs of every deleted row. It waits while a backup holds the removal lock.
func (s *Service) RemoveDeletedFiles(ctx context.Context) error {
	expiredUploads := database.BulkWrite{Table: "files", Condition: "NOT is_attached AND created_at <= ?"}
	if err := s.db.WriteInBatches(ctx, expiredUploads, s.clock.Now().Add(-unattachedLifetime)); err != nil {
		return fmt.Errorf("delete unattached files: %w", err)
	}
	return s.runWithRemovalLock(ctx, func() error {
		for {
			var keys []string
			if err := s.db.Read(ctx).Model(&deletedFile{}).Limit(cleanupBatchSize).Pluck("key", &keys).Error; err != nil {
				return fmt.Errorf("list deleted files: %w", err)
			}
			if len(keys) == 0 {
				return nil
			}
			if err := s.removeBlobs(keys...); err != nil {
				return err
			}
			err := s.db.Write(ctx, func(tx *gorm.DB) error { return tx.Where("key IN ?", keys).Delete(&deletedFile{}).Error })
			if err != nil {
				return fmt.Errorf("dequeue deleted files: %w", err)
			}
		}
	})
}

// RemoveOrphanedBlobs removes the blobs that have no row, which a crash during an upload leaves.
// It waits while a backup holds the removal lock.
func (s *Service) RemoveOrphanedBlobs(ctx context.Context) error {
	return s.runWithRemovalLock(ctx, func() error {
		for names, err := range s.blobs.ListNames() {
			if err != nil {
				return err
			}
			for batch := range slices.Chunk(names, cleanupBatchSize) {
				if err := s.removeOrphansAmong(ctx, batch); err != nil {
					return err
				}
			}
		}
		return nil
	})
}

func (s *Service) removeOrphansAmong(ctx context.Context, blobNames []string) error {
	// An upload commits its row before it stops being active, so activity is checked before the rows.
	var inactiveKeys []string
	for _, name := range blobNames {
		key := parseBlobKey(name)
		if _, isActive := s.activeUploadKeys.Load(key); !isActive {
			inactiveKeys = append(inactiveKeys, key)
		}
	}
	retainedKeys, err := listRetainedKeys(s.db.Read(ctx), inactiveKeys)
	if err != nil {
		return err
	}
	orphanedKeys := slices.DeleteFunc(inactiveKeys, func(key string) bool { return slices.Contains(retainedKeys, key) })
	return s.removeBlobs(orphanedKeys...)
}

func (s *Service) removeBlobs(keys ...string) error {
	for _, key := range keys {
		for _, variant := range []Variant{VariantContent, VariantThumbnail} {
			if err := s.blobs.Remove(getBlobName(key, variant)); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *Service) runWithRemovalLock(ctx context.Context, remove func() error) error {
	unlock, err := s.blobs.LockRemoval(ctx)
	if err != nil {
		return err
	}
	return errors.Join(remove(), unlock())
}
