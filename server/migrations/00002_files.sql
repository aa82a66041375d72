-- +goose Up
CREATE TABLE files (
    key          TEXT PRIMARY KEY,
    uploader_id  TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    purpose      TEXT NOT NULL,
    mime_type    TEXT NOT NULL,
    size_bytes   INTEGER NOT NULL,
    content_hash TEXT NOT NULL,
    is_attached  BOOLEAN NOT NULL,
    created_at   TIMESTAMP NOT NULL
);

-- Covers the sum of a member's storage.
CREATE INDEX files_by_uploader ON files (uploader_id, size_bytes);
CREATE INDEX files_unattached_by_age ON files (created_at) WHERE NOT is_attached;

-- The keys whose blobs the cleanup job has yet to remove.
CREATE TABLE deleted_files (
    key TEXT PRIMARY KEY
);

-- +goose StatementBegin
CREATE TRIGGER files_queue_blob_removal AFTER DELETE ON files
BEGIN
    INSERT INTO deleted_files (key) VALUES (OLD.key);
END;
-- +goose StatementEnd

-- Each table that holds a file key deletes the file's row by trigger, so that cascades are covered too.
-- A deleted user needs no such trigger, because uploader_id cascades.
-- +goose StatementBegin
CREATE TRIGGER users_release_photo_on_update AFTER UPDATE OF photo_key ON users
WHEN OLD.photo_key IS NOT NEW.photo_key
BEGIN
    DELETE FROM files WHERE key = OLD.photo_key;
END;
-- +goose StatementEnd
