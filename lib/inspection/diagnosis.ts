import type { IndexStatus } from '~/contracts/inspection';
import { getDisplayUrl } from '~/lib/urls/displayUrl';

/** Where a page stands. `elsewhere`: Google lists it under another URL, as the site asks. */
export type IndexOutcome = 'indexed' | 'elsewhere' | 'excluded' | 'error' | 'unknown';

export const OUTCOME_BY_DIAGNOSIS = {
  indexed: 'indexed',
  indexedButBlocked: 'indexed',
  alternate: 'elsewhere',
  duplicate: 'excluded',
  blockedByRobotsTxt: 'excluded',
  blockedByNoindex: 'excluded',
  neverCrawled: 'excluded',
  notSelected: 'excluded',
  notFound: 'error',
  softNotFound: 'error',
  accessDenied: 'error',
  serverError: 'error',
  redirectError: 'error',
  crawlError: 'error',
  unknown: 'unknown',
} as const satisfies Record<string, IndexOutcome>;
type Diagnosis = keyof typeof OUTCOME_BY_DIAGNOSIS;

export type CanonicalState = 'same' | 'different' | 'undeclared' | 'unselected';

/** The reason for the verdict, from Google's enums alone: `coverageState` is localized free text. */
export function diagnoseUrl(url: string, status: IndexStatus): Diagnosis {
  const { verdict, fetchError, googleCanonical } = status;
  if (verdict === 'indexed') return status.isBlockedByRobotsTxt ? 'indexedButBlocked' : 'indexed';
  if (status.isBlockedByRobotsTxt) return 'blockedByRobotsTxt';
  if (fetchError) return fetchError === 'other' ? 'crawlError' : fetchError;
  if (status.isBlockedByNoindex) return 'blockedByNoindex';
  if (verdict === 'error') return 'crawlError';
  if (verdict === 'unknown') return 'unknown';
  if (googleCanonical && !isSameUrl(googleCanonical, url)) {
    return compareCanonicals(status) === 'same' ? 'alternate' : 'duplicate';
  }
  return status.lastCrawlAtMs === null ? 'neverCrawled' : 'notSelected';
}

/** Null when Google reports neither canonical. */
export function compareCanonicals(status: IndexStatus): CanonicalState | null {
  const { googleCanonical, userCanonical } = status;
  if (!googleCanonical) return userCanonical ? 'unselected' : null;
  if (!userCanonical) return 'undeclared';
  return isSameUrl(googleCanonical, userCanonical) ? 'same' : 'different';
}

/** Ignores how characters are encoded, and the slash after a bare origin. */
function isSameUrl(first: string, second: string): boolean {
  const normalizeUrl = (url: string) => getDisplayUrl(url).replace(/^(\w+:\/\/[^/]+)$/, '$1/');
  return normalizeUrl(first) === normalizeUrl(second);
}
