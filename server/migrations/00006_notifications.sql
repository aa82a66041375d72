-- +goose Up

-- A token belongs to one session, so ending the session stops its pushes.
CREATE TABLE device_tokens (
    session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    user_id    TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    token      TEXT NOT NULL UNIQUE,
    platform   TEXT NOT NULL CHECK (platform IN ('ios', 'android')),
    updated_at TIMESTAMP NOT NULL
) WITHOUT ROWID;
CREATE INDEX device_tokens_by_user ON device_tokens (user_id);

-- Every category is enabled unless it has a row here.
CREATE TABLE disabled_notification_categories (
    user_id  TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    category TEXT NOT NULL CHECK (category IN ('messages', 'invites', 'requests', 'ai_ready')),
    PRIMARY KEY (user_id, category)
) WITHOUT ROWID;
