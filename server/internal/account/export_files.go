package account

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"

	"covestly/internal/apperror"
	"covestly/internal/document"
	"covestly/internal/file"
)

// writeFiles writes each of the member's uploads, and then files.json, which maps file keys to paths.
func (s *Service) writeFiles(ctx context.Context, archive *zip.Writer, userID string) error {
	var uploads []file.File
	if err := s.db.Read(ctx).Where("uploader_id = ?", userID).Order("created_at, key").Find(&uploads).Error; err != nil {
		return err
	}
	documentPaths, err := s.allocateDocumentPaths(ctx)
	if err != nil {
		return err
	}

	var records []record
	for _, upload := range uploads {
		path, isDocument := documentPaths[upload.Key]
		if !isDocument {
			path = getFileDirectory(upload.Purpose) + "/" + upload.Key + file.GetExtension(upload.MimeType)
		}
		err := s.files.WriteArchiveEntry(ctx, archive, path, upload.Key, upload.CreatedAt)
		if errors.Is(err, apperror.ErrNotFound) {
			continue // The file was deleted during the download.
		}
		if err != nil {
			return fmt.Errorf("archive file %s: %w", upload.Key, err)
		}
		records = append(records, record{
			"key": upload.Key, "path": path, "purpose": upload.Purpose, "mimeType": upload.MimeType,
			"sizeBytes": upload.SizeBytes, "sha256": upload.ContentHash, "createdAt": upload.CreatedAt,
		})
	}

	array, err := s.createJSONEntry(archive, "files.json")
	if err != nil {
		return err
	}
	return errors.Join(array.appendRecords(records), array.close())
}

// allocateDocumentPaths returns, by file key, a path that carries the document's own name.
func (s *Service) allocateDocumentPaths(ctx context.Context) (map[string]string, error) {
	var documents []document.Document
	if err := s.db.Read(ctx).Select("name", "mime_type", "file_key").Order("uploaded_at, id").Find(&documents).Error; err != nil {
		return nil, err
	}
	allocator := document.PathAllocator{}
	paths := make(map[string]string, len(documents))
	for _, stored := range documents {
		paths[stored.FileKey] = allocator.AllocatePath(getFileDirectory(file.PurposeDocument), stored)
	}
	return paths, nil
}

func getFileDirectory(purpose file.Purpose) string {
	return "files/" + string(purpose)
}
