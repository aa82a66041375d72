-- +goose Up
CREATE TABLE ai_requests (
    id           TEXT PRIMARY KEY,
    owner_id     TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind         TEXT NOT NULL,
    requested_at TIMESTAMP NOT NULL
);
CREATE INDEX ai_requests_by_owner ON ai_requests (owner_id, kind, requested_at);

-- goals, projection, steps and assumptions hold JSON. An absent currency or amount is ''.
CREATE TABLE plans (
    id                   TEXT PRIMARY KEY,
    owner_id             TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status               TEXT NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    failure_reason       TEXT NOT NULL,
    attempt_id           TEXT NOT NULL,
    retry_count          INTEGER NOT NULL,
    requested_at         TIMESTAMP NOT NULL,
    created_at           TIMESTAMP NOT NULL,
    title                TEXT NOT NULL,
    scenario             TEXT NOT NULL,
    goals                TEXT NOT NULL,
    horizon_years        INTEGER NOT NULL,
    risk                 TEXT NOT NULL CHECK (risk IN ('low', 'medium', 'high')),
    currency             TEXT NOT NULL,
    initial_balance      TEXT NOT NULL,
    monthly_contribution TEXT NOT NULL,
    target_amount        TEXT NOT NULL,
    projection           TEXT,
    summary              TEXT NOT NULL,
    steps                TEXT,
    assumptions          TEXT,
    generated_at         TIMESTAMP
);
CREATE INDEX plans_by_owner ON plans (owner_id, created_at, id);
CREATE INDEX plans_pending ON plans (requested_at) WHERE status = 'pending';
