-- +goose Up
CREATE TABLE issuers (
    id             TEXT PRIMARY KEY,
    owner_id       TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    name           TEXT NOT NULL,
    sort_name      TEXT NOT NULL,
    first_tax_year INTEGER NOT NULL,
    last_tax_year  INTEGER CHECK (last_tax_year >= first_tax_year)
);

CREATE INDEX issuers_by_owner ON issuers (owner_id, sort_name, id);

CREATE TABLE documents (
    id                   TEXT PRIMARY KEY,
    owner_id             TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    name                 TEXT NOT NULL,
    search_text          TEXT NOT NULL,
    doc_type             TEXT NOT NULL CHECK (doc_type IN ('k1', 'tax_return', 'statement', 'deed', 'other')),
    tax_year             INTEGER,
    issuer_id            TEXT REFERENCES issuers (id) ON DELETE SET NULL,
    replaces_document_id TEXT UNIQUE REFERENCES documents (id) ON DELETE SET NULL,
    file_key             TEXT NOT NULL,
    mime_type            TEXT NOT NULL,
    size_bytes           INTEGER NOT NULL,
    content_hash         TEXT NOT NULL,
    uploaded_at          TIMESTAMP NOT NULL,
    notes                TEXT NOT NULL
);

-- The trailing columns let a filter or a search skip rows without reading them.
CREATE INDEX documents_by_owner ON documents (owner_id, uploaded_at, id, doc_type, search_text);
CREATE INDEX documents_by_tax_year ON documents (owner_id, tax_year, uploaded_at, id, doc_type, search_text);
CREATE INDEX documents_by_content ON documents (owner_id, content_hash);
-- Every statement names the owner. Without that column here, SQLite reads all the owner's documents.
CREATE INDEX documents_by_issuer ON documents (issuer_id, owner_id, uploaded_at, id) WHERE issuer_id IS NOT NULL;
CREATE INDEX documents_by_replaced ON documents (owner_id, replaces_document_id) WHERE replaces_document_id IS NOT NULL;

-- +goose StatementBegin
CREATE TRIGGER documents_release_file_on_delete AFTER DELETE ON documents
BEGIN
    DELETE FROM files WHERE key = OLD.file_key;
END;
-- +goose StatementEnd
