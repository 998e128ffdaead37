import { normalizeKeyword } from '~/contracts/keyword';

/** A document's path under `users/{uid}`. */
export type DocumentId = `sites/${string}` | `settings/${string}`;

export const PREFERENCES_DOCUMENT_ID = 'settings/preferences';
export const REPORT_DOCUMENT_ID = 'settings/report';
export const LOGO_DOCUMENT_ID = 'settings/logo';

export const DELETED_KEY = 'deleted';
export const KEYWORD_KEY_PREFIX = 'keyword:';
export const COMPETITOR_KEY_PREFIX = 'competitor:';

const SITE_ID_PREFIX = 'sites/';

/** One edit. `key` is a field name, a keyword key, a competitor key or `DELETED_KEY`. */
export interface Change {
  documentId: DocumentId;
  key: string;
  /** JSON. Null clears a field, or removes a keyword or competitor. */
  value: unknown;
}

export function getSiteDocumentId(siteId: string): DocumentId {
  return `${SITE_ID_PREFIX}${siteId}`;
}

/** Null for a settings document. */
export function getSiteId(documentId: DocumentId): string | null {
  return documentId.startsWith(SITE_ID_PREFIX) ? documentId.slice(SITE_ID_PREFIX.length) : null;
}

export function getKeywordKey(text: string): string {
  return KEYWORD_KEY_PREFIX + normalizeKeyword(text);
}

export function getCompetitorKey(domain: string): string {
  return COMPETITOR_KEY_PREFIX + domain;
}

export function isFieldChange({ key }: Change): boolean {
  return !key.startsWith(KEYWORD_KEY_PREFIX) && !key.startsWith(COMPETITOR_KEY_PREFIX);
}

export function createFieldChanges(documentId: DocumentId, fields: object): Change[] {
  return Object.entries(fields).map(([key, value]) => ({ documentId, key, value }));
}

export function createKeywordChange(keyword: {
  siteId: string;
  text: string;
  createdAtMs: number;
}): Change {
  const { siteId, text, createdAtMs } = keyword;
  const documentId = getSiteDocumentId(siteId);
  return { documentId, key: getKeywordKey(text), value: { text, createdAtMs } };
}

export function createCompetitorChange(competitor: {
  siteId: string;
  domain: string;
  createdAtMs: number;
}): Change {
  const { siteId, domain, createdAtMs } = competitor;
  const documentId = getSiteDocumentId(siteId);
  return { documentId, key: getCompetitorKey(domain), value: { domain, createdAtMs } };
}
