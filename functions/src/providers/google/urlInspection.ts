import { z } from 'zod';

import type { IndexStatus } from '~/contracts/inspection';
import type { Language } from '~/contracts/language';

import type { GoogleClient } from './googleClient';

const SEARCH_CONSOLE_ORIGIN = 'https://search.google.com/';
const LANGUAGE_CODES: Record<Language, string> = { en: 'en-US', tr: 'tr-TR' };

const VERDICTS: Record<string, IndexStatus['verdict']> = {
  PASS: 'indexed',
  NEUTRAL: 'excluded',
  FAIL: 'error',
};
const CRAWLERS: Record<string, IndexStatus['crawledAs']> = { MOBILE: 'mobile', DESKTOP: 'desktop' };
const FETCH_ERRORS: Record<string, IndexStatus['fetchError']> = {
  NOT_FOUND: 'notFound',
  SOFT_404: 'softNotFound',
  ACCESS_DENIED: 'accessDenied',
  ACCESS_FORBIDDEN: 'accessDenied',
  BLOCKED_4XX: 'accessDenied',
  SERVER_ERROR: 'serverError',
  REDIRECT_ERROR: 'redirectError',
  INTERNAL_CRAWL_ERROR: 'other',
  INVALID_URL: 'other',
};

const optionalTextSchema = z.string().default('');
const statusResultSchema = z.object({
  verdict: optionalTextSchema,
  coverageState: optionalTextSchema,
  lastCrawlTime: z.iso.datetime({ offset: true }).optional(),
  crawledAs: optionalTextSchema,
  googleCanonical: optionalTextSchema,
  userCanonical: optionalTextSchema,
  robotsTxtState: optionalTextSchema,
  indexingState: optionalTextSchema,
  pageFetchState: optionalTextSchema,
});
const responseSchema = z.object({
  inspectionResult: z.object({
    inspectionResultLink: optionalTextSchema,
    indexStatusResult: statusResultSchema.prefault({}),
  }),
});

export interface InspectionRequest {
  propertyId: string;
  url: string;
  language: Language;
}

export async function inspectUrl(
  client: GoogleClient,
  { propertyId, url, language }: InspectionRequest
): Promise<IndexStatus> {
  const { inspectionResult } = await client('/v1/urlInspection/index:inspect', responseSchema, {
    inspectionUrl: url,
    siteUrl: propertyId,
    languageCode: LANGUAGE_CODES[language],
  });
  const { indexStatusResult: result, inspectionResultLink: link } = inspectionResult;
  return {
    verdict: VERDICTS[result.verdict] ?? 'unknown',
    coverageState: result.coverageState || null,
    lastCrawlAtMs: result.lastCrawlTime ? Date.parse(result.lastCrawlTime) : null,
    crawledAs: CRAWLERS[result.crawledAs] ?? null,
    googleCanonical: result.googleCanonical || null,
    userCanonical: result.userCanonical || null,
    isBlockedByRobotsTxt:
      result.robotsTxtState === 'DISALLOWED' || result.pageFetchState === 'BLOCKED_ROBOTS_TXT',
    isBlockedByNoindex: ['BLOCKED_BY_META_TAG', 'BLOCKED_BY_HTTP_HEADER'].includes(
      result.indexingState
    ),
    fetchError: FETCH_ERRORS[result.pageFetchState] ?? null,
    searchConsoleUrl: link.startsWith(SEARCH_CONSOLE_ORIGIN) ? link : null,
  };
}
