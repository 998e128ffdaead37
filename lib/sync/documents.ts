import { z } from 'zod/v3';

import { domainSchema } from '~/contracts/domain';
import { keywordTextSchema } from '~/contracts/keyword';
import { languageSchema } from '~/contracts/language';
import { platformSchema } from '~/contracts/platform';
import { integerSchema, type Schema } from '~/contracts/schemas';
import { logoSchema } from '~/lib/report/reportSettingsStore';
import { MAX_DISPLAY_NAME_LENGTH } from '~/lib/sites/site';

import {
  getSiteId,
  LOGO_DOCUMENT_ID,
  PREFERENCES_DOCUMENT_ID,
  REPORT_DOCUMENT_ID,
  type DocumentId,
} from './changes';

/** Raise it with any change to the schemas below, and keep `firestore.rules` in step. */
export const SCHEMA_VERSION = 1;

const MAX_KEYWORD_COUNT = 10_000;
const MAX_COMPETITOR_COUNT = 1_000;
/** As JSON. With Firestore's overhead per array entry this stays under its 1 MiB limit. */
const MAX_DOCUMENT_BYTES = 750_000;

const revision = integerSchema.positive();
const metadata = { revision, schemaVersion: z.literal(SCHEMA_VERSION) };

const keywordEntrySchema = z.object({ text: keywordTextSchema, createdAtMs: integerSchema });
const competitorEntrySchema = z.object({ domain: domainSchema, createdAtMs: integerSchema });
const tombstoneSchema = z.object({ deleted: z.literal(true), revision });
const siteSchema = z.object({
  ...metadata,
  domain: domainSchema,
  // A character takes up to two UTF-16 code units.
  displayName: z
    .string()
    .max(2 * MAX_DISPLAY_NAME_LENGTH)
    .nullable(),
  platform: platformSchema,
  createdAtMs: integerSchema,
  sortOrder: integerSchema,
  keywords: z.array(keywordEntrySchema).max(MAX_KEYWORD_COUNT),
  competitors: z.array(competitorEntrySchema).max(MAX_COMPETITOR_COUNT),
});
const preferencesSchema = z.object({ ...metadata, language: languageSchema });
const reportSchema = z.object({ ...metadata, sections: z.array(z.string()).max(50) });
const logoDocumentSchema = z.object({ ...metadata, logo: logoSchema.nullable() });

export type KeywordEntry = z.infer<typeof keywordEntrySchema>;
export type CompetitorEntry = z.infer<typeof competitorEntrySchema>;
export type SiteDocument = z.infer<typeof siteSchema>;
export type SyncDocument =
  | SiteDocument
  | z.infer<typeof tombstoneSchema>
  | z.infer<typeof preferencesSchema>
  | z.infer<typeof reportSchema>
  | z.infer<typeof logoDocumentSchema>;

const SITE_OR_TOMBSTONE_SCHEMA = z.union([tombstoneSchema, siteSchema]);
const SETTINGS_SCHEMAS: Partial<Record<DocumentId, Schema<SyncDocument>>> = {
  [PREFERENCES_DOCUMENT_ID]: preferencesSchema,
  [REPORT_DOCUMENT_ID]: reportSchema,
  [LOGO_DOCUMENT_ID]: logoDocumentSchema,
};

/** Null when `data` is malformed or was written by a newer version of the app. */
export function parseDocument(documentId: DocumentId, data: unknown): SyncDocument | null {
  const isSite = getSiteId(documentId) !== null;
  const schema = isSite ? SITE_OR_TOMBSTONE_SCHEMA : SETTINGS_SCHEMAS[documentId];
  return schema?.safeParse(data).data ?? null;
}

export function isWithinSizeLimits(documentId: DocumentId, document: SyncDocument): boolean {
  const byteCount = new TextEncoder().encode(JSON.stringify(document)).length;
  return byteCount <= MAX_DOCUMENT_BYTES && parseDocument(documentId, document) !== null;
}

export function isTombstone(document: SyncDocument | null): boolean {
  return document !== null && 'deleted' in document;
}

export function isLiveSite(document: SyncDocument | null): document is SiteDocument {
  return document !== null && 'keywords' in document;
}
