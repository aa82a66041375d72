-- +goose Up

-- The table is also the durable queue of the support mail: a ticket is pending until mailed_at is set.
CREATE TABLE support_tickets (
    id           TEXT PRIMARY KEY,
    user_id      TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    subject      TEXT NOT NULL,
    body         TEXT NOT NULL,
    created_at   TIMESTAMP NOT NULL,
    next_mail_at TIMESTAMP NOT NULL,
    mailed_at    TIMESTAMP
);
CREATE INDEX support_tickets_by_user ON support_tickets (user_id);
CREATE INDEX support_tickets_by_age ON support_tickets (created_at, id);
CREATE INDEX support_tickets_pending ON support_tickets (next_mail_at, id) WHERE mailed_at IS NULL;
