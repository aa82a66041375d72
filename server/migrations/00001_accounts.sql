-- +goose Up
CREATE TABLE users (
    id            TEXT PRIMARY KEY NOT NULL,
    email         TEXT NOT NULL UNIQUE COLLATE NOCASE,
    password_hash TEXT NOT NULL,
    display_name  TEXT NOT NULL,
    handle        TEXT NOT NULL UNIQUE,
    photo_key     TEXT,
    about_me      TEXT NOT NULL DEFAULT '',
    interests     TEXT NOT NULL DEFAULT '[]',
    suspended_at  TIMESTAMP,
    created_at    TIMESTAMP NOT NULL
);

-- Ending a session deletes its row.
CREATE TABLE sessions (
    id           TEXT PRIMARY KEY NOT NULL,
    user_id      TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    device_name  TEXT NOT NULL,
    generation   INTEGER NOT NULL,
    created_at   TIMESTAMP NOT NULL,
    last_used_at TIMESTAMP NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id, last_used_at, id);
CREATE INDEX sessions_by_last_use ON sessions (last_used_at);

-- An address without an account gets a row too, with no user_id, so both cases take the same time.
CREATE TABLE password_resets (
    email_hash    TEXT PRIMARY KEY NOT NULL,
    user_id       TEXT REFERENCES users (id) ON DELETE CASCADE,
    code_hash     TEXT NOT NULL,
    attempt_count INTEGER NOT NULL,
    expires_at    TIMESTAMP NOT NULL
);
CREATE INDEX password_resets_by_user ON password_resets (user_id);
