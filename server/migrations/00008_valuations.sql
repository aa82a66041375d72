-- +goose Up
-- photo_keys and history hold JSON arrays. The amounts and confidence are '' before the first estimate.
CREATE TABLE valuations (
    id             TEXT PRIMARY KEY,
    owner_id       TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status         TEXT NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    failure_reason TEXT NOT NULL,
    attempt_id     TEXT NOT NULL,
    retry_count    INTEGER NOT NULL,
    requested_at   TIMESTAMP NOT NULL,
    created_at     TIMESTAMP NOT NULL,
    title          TEXT NOT NULL,
    category       TEXT NOT NULL,
    currency       TEXT NOT NULL,
    low            TEXT NOT NULL,
    mid            TEXT NOT NULL,
    high           TEXT NOT NULL,
    confidence     TEXT NOT NULL,
    description    TEXT NOT NULL,
    photo_keys     TEXT,
    reasoning      TEXT NOT NULL,
    history        TEXT
);
CREATE INDEX valuations_by_owner ON valuations (owner_id, created_at, id);
CREATE INDEX valuations_pending ON valuations (requested_at) WHERE status = 'pending';

-- +goose StatementBegin
CREATE TRIGGER valuations_release_photos_on_delete AFTER DELETE ON valuations
BEGIN
    DELETE FROM files WHERE key IN (SELECT value FROM json_each(OLD.photo_keys));
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER valuations_release_photos_on_update AFTER UPDATE OF photo_keys ON valuations
BEGIN
    DELETE FROM files WHERE key IN (
        SELECT value FROM json_each(OLD.photo_keys) EXCEPT SELECT value FROM json_each(NEW.photo_keys)
    );
END;
-- +goose StatementEnd
