-- +goose Up

CREATE TABLE conversations (
    id              TEXT PRIMARY KEY,
    kind            TEXT NOT NULL CHECK (kind IN ('direct', 'group')),
    group_id        TEXT UNIQUE REFERENCES groups (id) ON DELETE CASCADE,
    revision        INTEGER NOT NULL,
    last_message_id TEXT,
    last_message_at TIMESTAMP NOT NULL,
    CHECK ((kind = 'group') = (group_id IS NOT NULL))
) WITHOUT ROWID;

-- peer_id is the other member of a direct conversation.
CREATE TABLE participants (
    conversation_id      TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
    user_id              TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    peer_id              TEXT REFERENCES users (id) ON DELETE SET NULL,
    read_sequence_number INTEGER NOT NULL,
    is_muted             BOOLEAN NOT NULL,
    PRIMARY KEY (conversation_id, user_id)
) WITHOUT ROWID;
CREATE INDEX participants_by_user ON participants (user_id);
CREATE UNIQUE INDEX participants_by_peer ON participants (peer_id, user_id) WHERE peer_id IS NOT NULL;

-- +goose StatementBegin
CREATE TRIGGER participants_delete_abandoned_conversation AFTER DELETE ON participants
BEGIN
    DELETE FROM conversations
    WHERE id = OLD.conversation_id AND kind = 'direct'
      AND NOT EXISTS (SELECT 1 FROM participants WHERE conversation_id = OLD.conversation_id);
END;
-- +goose StatementEnd

-- A message row is deleted only with its conversation, so reply_to_message_id needs no foreign key.
CREATE TABLE messages (
    id                  TEXT PRIMARY KEY,
    conversation_id     TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
    sender_id           TEXT REFERENCES users (id) ON DELETE SET NULL,
    client_id           TEXT NOT NULL,
    sequence_number     INTEGER NOT NULL,
    revision            INTEGER NOT NULL,
    text                TEXT NOT NULL,
    image_key           TEXT,
    reply_to_message_id TEXT,
    deal_id             TEXT,
    is_deleted          BOOLEAN NOT NULL,
    sent_at             TIMESTAMP NOT NULL,
    UNIQUE (sender_id, client_id)
);
-- The last two columns let unread counts read the index alone.
CREATE INDEX messages_by_sequence_number ON messages (conversation_id, sequence_number, sender_id, is_deleted);
-- Holds changed messages only, so that sending does not write to it.
CREATE INDEX messages_by_revision ON messages (conversation_id, revision) WHERE revision > sequence_number;
CREATE INDEX messages_by_deal ON messages (deal_id) WHERE deal_id IS NOT NULL;

-- +goose StatementBegin
CREATE TRIGGER messages_release_image_on_delete AFTER DELETE ON messages WHEN OLD.image_key IS NOT NULL
BEGIN
    DELETE FROM files WHERE key = OLD.image_key;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER messages_release_image_on_update AFTER UPDATE OF image_key ON messages
WHEN OLD.image_key IS NOT NEW.image_key
BEGIN
    DELETE FROM files WHERE key = OLD.image_key;
END;
-- +goose StatementEnd

-- Deleting an account clears its messages in one new revision of each conversation, so that the
-- other participants' apps drop their cached copies at the next catch-up.
-- +goose StatementBegin
CREATE TRIGGER users_clear_messages BEFORE DELETE ON users
BEGIN
    UPDATE conversations SET revision = revision + 1
    WHERE id IN (SELECT conversation_id FROM messages WHERE sender_id = OLD.id);
    UPDATE messages
    SET text = '', image_key = NULL, reply_to_message_id = NULL, deal_id = NULL, is_deleted = TRUE,
        revision = (SELECT revision FROM conversations WHERE id = messages.conversation_id)
    WHERE sender_id = OLD.id;
END;
-- +goose StatementEnd
