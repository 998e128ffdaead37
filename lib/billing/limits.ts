import { AppError } from '~/contracts/errors';

export const FREE_LIMITS = { siteCount: 1, connectionCount: 1, keywordsPerSite: 5 } as const;

export const LIMIT_REASONS = [
  'sites',
  'connections',
  'keywords',
  'competitors',
  'logo',
  'readOnlySite',
] as const;
export type LimitReason = (typeof LIMIT_REASONS)[number];

/** Everything that a tier restricts. Viewing, deleting and reconnecting are never restricted. */
export type LimitedAction =
  | { type: 'addSites'; count: number }
  | { type: 'addConnection' }
  | { type: 'addKeywords'; siteId: string; count: number }
  /** Undoes a deletion. `previousCount` is the site's keyword count before that deletion. */
  | { type: 'restoreKeyword'; siteId: string; previousCount: number }
  /** Edits the site, links a property to it, refreshes its figures or runs a check on it. */
  | { type: 'useSite'; siteId: string }
  /** Adds a competitor or runs a check on one. */
  | { type: 'useCompetitors' }
  /** Sets the report logo or prints it. */
  | { type: 'useLogo' };

export interface TierState {
  isPro: boolean;
  /** The first-created site, by `createdAtMs` and then `id`. Null when there is no site. */
  firstSiteId: string | null;
}

export interface Usage extends TierState {
  siteCount: number;
  connectionCount: number;
  /** The keyword count of the site that the action names, or 0 if it names none. */
  keywordCount: number;
}

export class LimitError extends AppError {
  constructor(readonly reason: LimitReason) {
    super('proRequired', `The free tier does not allow this action (reason: ${reason}).`);
    this.name = 'LimitError';
  }
}

/**
 * Without Pro, only the first-created site is active. It stays fully active: the keywords and
 * engines that it already has keep refreshing even where they exceed the free limits.
 */
export function isSiteReadOnly({ isPro, firstSiteId }: TierState, siteId: string): boolean {
  return !isPro && firstSiteId !== null && siteId !== firstSiteId;
}

/** The limit that forbids `action`, or null if the action is allowed. */
export function getLimitReason(usage: Usage, action: LimitedAction): LimitReason | null {
  if (usage.isPro) return null;

  switch (action.type) {
    case 'addSites':
      return action.count > Math.max(0, FREE_LIMITS.siteCount - usage.siteCount) ? 'sites' : null;
    case 'addConnection':
      return usage.connectionCount >= FREE_LIMITS.connectionCount ? 'connections' : null;
    case 'addKeywords':
      if (isSiteReadOnly(usage, action.siteId)) return 'readOnlySite';
      return action.count > getRemainingKeywordCount(usage.keywordCount) ? 'keywords' : null;
    case 'restoreKeyword': {
      const maxCount = Math.max(FREE_LIMITS.keywordsPerSite, action.previousCount);
      return usage.keywordCount >= maxCount ? 'keywords' : null;
    }
    case 'useSite':
      return isSiteReadOnly(usage, action.siteId) ? 'readOnlySite' : null;
    case 'useCompetitors':
      return 'competitors';
    case 'useLogo':
      return 'logo';
  }
}

/** How many more keywords the free tier allows on a site that has `keywordCount`. */
export function getRemainingKeywordCount(keywordCount: number): number {
  return Math.max(0, FREE_LIMITS.keywordsPerSite - keywordCount);
}
