-- +goose Up

CREATE TABLE groups (
    id           TEXT PRIMARY KEY,
    name         TEXT NOT NULL,
    description  TEXT NOT NULL,
    visibility   TEXT NOT NULL CHECK (visibility IN ('public', 'private')),
    owner_id     TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    photo_key    TEXT,
    member_count INTEGER NOT NULL DEFAULT 0,
    created_at   TIMESTAMP NOT NULL
);
CREATE INDEX groups_by_owner ON groups (owner_id);
CREATE INDEX groups_by_size ON groups (visibility, member_count, id);

-- +goose StatementBegin
CREATE TRIGGER groups_release_photo_on_delete AFTER DELETE ON groups
BEGIN
    DELETE FROM files WHERE key = OLD.photo_key;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER groups_release_photo_on_update AFTER UPDATE OF photo_key ON groups
WHEN OLD.photo_key IS NOT NEW.photo_key
BEGIN
    DELETE FROM files WHERE key = OLD.photo_key;
END;
-- +goose StatementEnd

CREATE TABLE group_members (
    group_id  TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
    user_id   TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    role      TEXT NOT NULL CHECK (role IN ('owner', 'member')),
    joined_at TIMESTAMP NOT NULL,
    PRIMARY KEY (group_id, user_id)
) WITHOUT ROWID;
CREATE INDEX group_members_by_group ON group_members (group_id, role, joined_at, user_id);
CREATE INDEX group_members_by_user ON group_members (user_id, joined_at, group_id);

-- Triggers keep member_count, so that it also follows the cascade of an account deletion.
-- +goose StatementBegin
CREATE TRIGGER group_members_count_on_insert AFTER INSERT ON group_members
BEGIN
    UPDATE groups SET member_count = member_count + 1 WHERE id = NEW.group_id;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER group_members_count_on_delete AFTER DELETE ON group_members
BEGIN
    UPDATE groups SET member_count = member_count - 1 WHERE id = OLD.group_id;
END;
-- +goose StatementEnd

-- Members whom the owner removed. They return only by invite.
CREATE TABLE group_removals (
    group_id TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
    user_id  TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    PRIMARY KEY (group_id, user_id)
) WITHOUT ROWID;
CREATE INDEX group_removals_by_user ON group_removals (user_id);

CREATE TABLE group_invites (
    id         TEXT PRIMARY KEY,
    group_id   TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
    inviter_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    invitee_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status     TEXT NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'revoked')),
    created_at TIMESTAMP NOT NULL
);
CREATE UNIQUE INDEX group_invites_pending ON group_invites (group_id, invitee_id) WHERE status = 'pending';
CREATE INDEX group_invites_by_group ON group_invites (group_id, status, created_at, id);
CREATE INDEX group_invites_by_invitee ON group_invites (invitee_id, status, created_at, id);
CREATE INDEX group_invites_by_inviter ON group_invites (inviter_id, invitee_id);

-- +goose StatementBegin
CREATE TRIGGER blocks_revoke_group_invites AFTER INSERT ON blocks
BEGIN
    UPDATE group_invites SET status = 'revoked'
    WHERE status = 'pending'
      AND inviter_id IN (NEW.blocker_id, NEW.blocked_id)
      AND invitee_id IN (NEW.blocker_id, NEW.blocked_id);
END;
-- +goose StatementEnd

-- Holds the terms of public groups only.
CREATE TABLE group_search_terms (
    field     INTEGER NOT NULL,
    term      TEXT NOT NULL,
    record_id TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
    PRIMARY KEY (field, term, record_id)
) WITHOUT ROWID;
CREATE INDEX group_search_terms_by_record ON group_search_terms (record_id, term);
