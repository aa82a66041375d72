-- +goose Up

-- audience_id lets one index serve both kinds of audience. It is not a generated column, because
-- SQLite reads the table's row for those even when an index holds them.
CREATE TABLE deals (
    id                    TEXT PRIMARY KEY,
    poster_id             TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    group_id              TEXT REFERENCES groups (id) ON DELETE CASCADE,
    audience_id           TEXT NOT NULL CHECK (audience_id = coalesce(group_id, poster_id)),
    title                 TEXT NOT NULL,
    sponsor               TEXT NOT NULL,
    category              TEXT NOT NULL,
    relation              TEXT NOT NULL CHECK (relation IN ('sponsor', 'investor', 'no_stake')),
    minimum_amount        TEXT NOT NULL,
    currency              TEXT NOT NULL,
    target_return_percent REAL NOT NULL,
    closing_date          TEXT NOT NULL,
    attachment_key        TEXT NOT NULL,
    attachment_name       TEXT NOT NULL,
    created_at            TIMESTAMP NOT NULL,
    edited_at             TIMESTAMP,
    closed_at             TIMESTAMP,
    search_text           TEXT NOT NULL,
    link                  TEXT NOT NULL,
    summary               TEXT NOT NULL
);
-- The columns after id let the feed and its filters read the index alone.
CREATE INDEX deals_by_audience ON deals (audience_id, created_at, id, poster_id, category, closing_date, closed_at);
-- A search reads each audience's texts in one range. The feed keeps the narrower index.
CREATE INDEX deals_by_audience_with_text ON deals (audience_id, created_at, id, poster_id, category, closing_date, closed_at, search_text);
CREATE INDEX deals_by_poster ON deals (poster_id, created_at, id);
CREATE INDEX deals_by_group ON deals (group_id) WHERE group_id IS NOT NULL;

-- +goose StatementBegin
CREATE TRIGGER deals_release_attachment_on_delete AFTER DELETE ON deals
BEGIN
    DELETE FROM files WHERE key = OLD.attachment_key;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER deals_release_attachment_on_update AFTER UPDATE OF attachment_key ON deals
WHEN OLD.attachment_key <> NEW.attachment_key
BEGIN
    DELETE FROM files WHERE key = OLD.attachment_key;
END;
-- +goose StatementEnd

-- A group's deal goes with its message, so a group owner who deletes the card removes the deal.
-- +goose StatementBegin
CREATE TRIGGER messages_delete_deal AFTER UPDATE OF deal_id ON messages
WHEN OLD.deal_id IS NOT NULL AND NEW.deal_id IS NULL
BEGIN
    DELETE FROM deals WHERE id = OLD.deal_id;
END;
-- +goose StatementEnd

CREATE TABLE deal_interests (
    deal_id    TEXT NOT NULL REFERENCES deals (id) ON DELETE CASCADE,
    user_id    TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at TIMESTAMP NOT NULL,
    PRIMARY KEY (user_id, deal_id)
) WITHOUT ROWID;
CREATE INDEX deal_interests_by_deal ON deal_interests (deal_id, created_at, user_id);

-- Leaving a deal's audience withdraws the member's interest in it.
-- +goose StatementBegin
CREATE TRIGGER connection_edges_withdraw_deal_interests AFTER DELETE ON connection_edges
BEGIN
    DELETE FROM deal_interests
    WHERE user_id = OLD.user_id AND deal_id IN (SELECT id FROM deals WHERE audience_id = OLD.peer_id);
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER group_members_withdraw_deal_interests AFTER DELETE ON group_members
BEGIN
    DELETE FROM deal_interests
    WHERE user_id = OLD.user_id AND deal_id IN (SELECT id FROM deals WHERE group_id = OLD.group_id);
END;
-- +goose StatementEnd
