package file

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/database"
)

// Hold keeps a file's content readable for a report, also after the file's row is deleted. It
// counts against no quota, and no signed URL reaches it.
type Hold struct {
	ReportID string `gorm:"primaryKey"`
	Key      string `gorm:"primaryKey"`
	MimeType string
}

// TableName implements schema.Tabler.
func (Hold) TableName() string { return "file_holds" }

// CreateHolds holds the files of keys until the report is deleted. It skips a key without a file.
func CreateHolds(tx *gorm.DB, reportID string, keys []string) error {
	err := tx.Exec("INSERT INTO file_holds (report_id, key, mime_type) SELECT ?, key, mime_type FROM files WHERE key IN ?", reportID, keys).Error
	if err != nil {
		return fmt.Errorf("hold files of report %s: %w", reportID, err)
	}
	return nil
}

// OpenHeld opens a file that a report holds, or returns apperror.ErrNotFound.
func (s *Service) OpenHeld(ctx context.Context, reportID, key string) (Download, error) {
	hold, err := database.FindOne[Hold](s.db.Read(ctx).Where("report_id = ? AND key = ?", reportID, key))
	if err != nil {
		return Download{}, err
	}
	content, err := s.blobs.Open(getBlobName(hold.Key, VariantContent))
	return Download{MimeType: hold.MimeType, Content: content}, err
}

// listRetainedKeys returns those of keys that have a file or a hold.
func listRetainedKeys(query *gorm.DB, keys []string) ([]string, error) {
	var retainedKeys []string
	err := query.Raw("SELECT key FROM files WHERE key IN ? UNION SELECT key FROM file_holds WHERE key IN ?", keys, keys).Scan(&retainedKeys).Error
	if err != nil {
		return nil, fmt.Errorf("find files of blobs: %w", err)
	}
	return retainedKeys, nil
}
