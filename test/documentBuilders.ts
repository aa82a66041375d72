import type { Issuer, K1ChecklistItem, VaultDocument } from '../src/services/generated/schema';
import { FakeServer } from './fakeServer';

/** The year whose K-1s the vault tracks by default. */
export const FILING_TAX_YEAR = new Date().getFullYear() - 1;

export function buildIssuer(overrides: Partial<Issuer> = {}): Issuer {
  return { id: 'issuer-1', name: 'Maple Court LP', firstTaxYear: 2020, ...overrides };
}

export function buildDocument(overrides: Partial<VaultDocument> = {}): VaultDocument {
  return {
    id: 'document-1',
    ownerId: 'user-alex',
    name: 'Maple K-1',
    fileName: 'Maple K-1.pdf',
    docType: 'k1',
    taxYear: FILING_TAX_YEAR,
    notes: '',
    fileKey: 'file-1',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    isFinal: false,
    uploadedAt: '2026-03-02T12:00:00Z',
    ...overrides,
  };
}

interface VaultContent {
  documents?: VaultDocument[];
  issuers?: Issuer[];
}

/** Returns a server that serves the given vault and accepts one more document. */
export function createVaultServer({ documents = [], issuers = [] }: VaultContent = {}) {
  const server = new FakeServer();
  const items = issuers.map((issuer): K1ChecklistItem => {
    const document = documents.find((candidate) => candidate.issuer?.id === issuer.id);
    return { issuer, document, status: document ? 'received' : 'missing' };
  });
  const receivedCount = items.filter(({ document }) => document).length;

  server.on('GET /documents', () => ({ items: documents }));
  server.on('GET /issuers', () => ({ items: issuers }));
  server.on('GET /storage', () => ({ usedBytes: 4.5 * 2 ** 30, quotaBytes: 5 * 2 ** 30 }));
  server.on('GET /tax-years', () => ({ items: [2019] }));
  server.on(`GET /tax-years/${FILING_TAX_YEAR}/k1-checklist`, () => ({
    taxYear: FILING_TAX_YEAR,
    receivedCount,
    missingCount: items.length - receivedCount,
    items,
  }));
  server.on('POST /files', () => ({ key: 'file-new', mimeType: 'application/pdf', sizeBytes: 1 }));
  server.on('POST /documents', () => buildDocument({ id: 'document-new' }));
  for (const document of documents) {
    const urlRoute = `GET /files/${document.fileKey}/url`;
    server.on(`GET /documents/${document.id}`, () => document);
    server.on(`PATCH /documents/${document.id}`, () => document);
    server.on(urlRoute, () => ({ url: `/signed/${server.getRequests(urlRoute).length}` }));
  }
  return server;
}
