-- +goose Up

-- A report holds a copy of author_id's content, so it is deleted with that account. It outlives its
-- target, so target_id has no foreign key. fields holds JSON.
CREATE TABLE reports (
    id          TEXT PRIMARY KEY,
    reporter_id TEXT REFERENCES users (id) ON DELETE SET NULL,
    author_id   TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    target_type TEXT NOT NULL,
    target_id   TEXT NOT NULL,
    reason      TEXT NOT NULL,
    created_at  TIMESTAMP NOT NULL,
    resolved_at TIMESTAMP,
    details     TEXT NOT NULL,
    fields      TEXT NOT NULL
);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_author ON reports (author_id);
CREATE INDEX reports_by_state ON reports (resolved_at, created_at, id);

-- +goose StatementBegin
CREATE TRIGGER users_clear_report_details BEFORE DELETE ON users
BEGIN
    UPDATE reports SET details = '' WHERE reporter_id = OLD.id;
END;
-- +goose StatementEnd

-- A hold keeps a file's blobs on disk after the file's row is deleted.
CREATE TABLE file_holds (
    report_id TEXT NOT NULL REFERENCES reports (id) ON DELETE CASCADE,
    key       TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    PRIMARY KEY (report_id, key)
) WITHOUT ROWID;
CREATE INDEX file_holds_by_key ON file_holds (key);

DROP TRIGGER files_queue_blob_removal;

-- +goose StatementBegin
CREATE TRIGGER files_queue_blob_removal AFTER DELETE ON files
WHEN NOT EXISTS (SELECT 1 FROM file_holds WHERE key = OLD.key)
BEGIN
    INSERT INTO deleted_files (key) VALUES (OLD.key);
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER file_holds_queue_blob_removal AFTER DELETE ON file_holds
WHEN NOT EXISTS (SELECT 1 FROM files WHERE key = OLD.key)
 AND NOT EXISTS (SELECT 1 FROM file_holds WHERE key = OLD.key)
BEGIN
    INSERT INTO deleted_files (key) VALUES (OLD.key);
END;
-- +goose StatementEnd

-- An action outlives the member that it concerned.
CREATE TABLE moderation_actions (
    id          TEXT PRIMARY KEY,
    kind        TEXT NOT NULL,
    user_id     TEXT REFERENCES users (id) ON DELETE SET NULL,
    target_type TEXT NOT NULL,
    target_id   TEXT NOT NULL,
    operator    TEXT NOT NULL,
    note        TEXT NOT NULL,
    created_at  TIMESTAMP NOT NULL
);
CREATE INDEX moderation_actions_by_user ON moderation_actions (user_id);
CREATE INDEX moderation_actions_by_age ON moderation_actions (created_at, id);

-- +goose StatementBegin
CREATE TRIGGER users_clear_action_targets BEFORE DELETE ON users
BEGIN
    UPDATE moderation_actions SET target_id = '' WHERE user_id = OLD.id;
END;
-- +goose StatementEnd
