-- +goose Up

-- A large deletion takes many short transactions. These tables hold its state between them.

-- Accounts whose deletion is irreversible and unfinished. Once is_detached is set, only the messages
-- and an anonymous row in users remain.
CREATE TABLE deleted_accounts (
    user_id     TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    is_detached BOOLEAN NOT NULL
) WITHOUT ROWID;

-- Groups whose deletion is irreversible and unfinished.
CREATE TABLE deleted_groups (
    group_id TEXT PRIMARY KEY REFERENCES groups (id) ON DELETE CASCADE
) WITHOUT ROWID;

-- Every message of sender_id in the conversation counts as cleared in this revision.
CREATE TABLE deleted_senders (
    conversation_id TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
    sender_id       TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    revision        INTEGER NOT NULL,
    PRIMARY KEY (conversation_id, sender_id)
) WITHOUT ROWID;
CREATE INDEX deleted_senders_by_sender ON deleted_senders (sender_id);

-- Conversations that have no participant left.
CREATE TABLE deleted_conversations (
    conversation_id TEXT PRIMARY KEY REFERENCES conversations (id) ON DELETE CASCADE
) WITHOUT ROWID;

-- The messages table as it will be once the jobs have finished.
CREATE VIEW visible_messages AS
SELECT id, messages.conversation_id, client_id, sequence_number, sent_at,
    coalesce(deletion.revision, messages.revision)            AS revision,
    iif(deletion.revision IS NULL, messages.sender_id, NULL)  AS sender_id,
    iif(deletion.revision IS NULL, text, '')                  AS text,
    iif(deletion.revision IS NULL, image_key, NULL)           AS image_key,
    iif(deletion.revision IS NULL, reply_to_message_id, NULL) AS reply_to_message_id,
    iif(deletion.revision IS NULL, deal_id, NULL)             AS deal_id,
    iif(deletion.revision IS NULL, is_deleted, TRUE)          AS is_deleted
FROM messages
LEFT JOIN deleted_senders AS deletion USING (conversation_id, sender_id)
WHERE NOT EXISTS (SELECT 1 FROM deleted_conversations WHERE conversation_id = messages.conversation_id);

-- Lets a download check whether its photo belongs to a deleted conversation.
CREATE INDEX messages_by_image ON messages (image_key) WHERE image_key IS NOT NULL;

DROP TRIGGER participants_delete_abandoned_conversation;

-- +goose StatementBegin
CREATE TRIGGER participants_delete_abandoned_conversation AFTER DELETE ON participants
BEGIN
    INSERT INTO deleted_conversations (conversation_id)
    SELECT id FROM conversations
    WHERE id = OLD.conversation_id AND kind = 'direct'
      AND NOT EXISTS (SELECT 1 FROM participants WHERE conversation_id = OLD.conversation_id);
END;
-- +goose StatementEnd

-- Keeps the group's cascade from reaching the messages. A conversation without a group must have the
-- kind 'direct'.
-- +goose StatementBegin
CREATE TRIGGER groups_detach_conversation BEFORE DELETE ON groups
BEGIN
    INSERT INTO deleted_conversations (conversation_id) SELECT id FROM conversations WHERE group_id = OLD.id;
    DELETE FROM participants WHERE conversation_id = (SELECT id FROM conversations WHERE group_id = OLD.id);
    UPDATE conversations SET kind = 'direct', group_id = NULL WHERE group_id = OLD.id;
END;
-- +goose StatementEnd
