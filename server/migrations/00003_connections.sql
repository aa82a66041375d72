-- +goose Up

-- One row for each pair of members, whichever of them asked.
CREATE TABLE connections (
    id           TEXT PRIMARY KEY,
    requester_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    addressee_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status       TEXT NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
    created_at   TIMESTAMP NOT NULL,
    updated_at   TIMESTAMP NOT NULL,
    UNIQUE (requester_id, addressee_id),
    CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX connections_by_pair ON connections (min(requester_id, addressee_id), max(requester_id, addressee_id));
CREATE INDEX connections_by_requester ON connections (requester_id, status, created_at, id);
CREATE INDEX connections_by_addressee ON connections (addressee_id, status, created_at, id);

-- The adjacency list of accepted connections: one row in each direction.
CREATE TABLE connection_edges (
    user_id       TEXT NOT NULL,
    peer_id       TEXT NOT NULL,
    connection_id TEXT NOT NULL REFERENCES connections (id) ON DELETE CASCADE,
    PRIMARY KEY (user_id, peer_id)
) WITHOUT ROWID;
CREATE INDEX connection_edges_by_connection ON connection_edges (connection_id);

-- +goose StatementBegin
CREATE TRIGGER connections_add_edges_on_insert AFTER INSERT ON connections WHEN NEW.status = 'accepted'
BEGIN
    INSERT INTO connection_edges (user_id, peer_id, connection_id)
    VALUES (NEW.requester_id, NEW.addressee_id, NEW.id), (NEW.addressee_id, NEW.requester_id, NEW.id);
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER connections_add_edges_on_accept AFTER UPDATE OF status ON connections
WHEN NEW.status = 'accepted' AND OLD.status <> 'accepted'
BEGIN
    INSERT INTO connection_edges (user_id, peer_id, connection_id)
    VALUES (NEW.requester_id, NEW.addressee_id, NEW.id), (NEW.addressee_id, NEW.requester_id, NEW.id);
END;
-- +goose StatementEnd

-- A block is not a connection status, because each side blocks and unblocks independently.
CREATE TABLE blocks (
    blocker_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    blocked_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at TIMESTAMP NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
) WITHOUT ROWID;
CREATE INDEX blocks_by_blocker ON blocks (blocker_id, created_at, blocked_id);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

-- Lists of people skip suspended members without reading each member's row.
CREATE INDEX users_suspended ON users (id) WHERE suspended_at IS NOT NULL;

-- search.IndexUser derives the remaining tables from a profile.
CREATE TABLE user_search_terms (
    field     INTEGER NOT NULL,
    term      TEXT NOT NULL,
    record_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    PRIMARY KEY (field, term, record_id)
) WITHOUT ROWID;
CREATE INDEX user_search_terms_by_record ON user_search_terms (record_id, term);

CREATE TABLE user_sort_keys (
    user_id  TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    sort_key TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE user_interest_tags (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    tag     TEXT NOT NULL,
    PRIMARY KEY (user_id, tag)
) WITHOUT ROWID;
CREATE INDEX user_interest_tags_by_tag ON user_interest_tags (tag, user_id);
