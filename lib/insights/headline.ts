import type { SearchFigures } from '~/contracts/searchFigures';
import { getPercentChange } from '~/lib/search/metrics';

const MIN_SIGNIFICANT_DIFFERENCE = 5;
const STANDARD_DEVIATION_COUNT = 2;
/** Under this many previous clicks, chance alone gives percentages that look alarming. */
const MIN_PERCENT_BASE_CLICKS = 50;
const MIN_POSITION_SHIFT_RATIO = 0.1;

/** A position averaged over fewer impressions than this is marked as based on little data. */
const MIN_POSITION_IMPRESSIONS = 20;

export type ChangeDriver = 'impressions' | 'position' | 'ctr';

export type Headline =
  /** No clicks in this period, and none before. */
  | { kind: 'noClicks'; impressions: number }
  /** The engine has not published a whole previous period. */
  | { kind: 'noComparison'; clicks: number }
  /** The change rounds to 0%. */
  | { kind: 'unchanged' }
  /** A change within normal variation, on counts too small for a percentage. */
  | { kind: 'fewClicks'; clicks: number; previousClicks: number }
  | { kind: 'new'; clicks: number; isSignificant: boolean }
  /** `percent` is unsigned and rounded. `driver` is null within normal variation. */
  | { kind: 'rise' | 'drop'; percent: number; isSignificant: boolean; driver: ChangeDriver | null };

/**
 * The difference of two Poisson counts with one mean has a standard deviation of about
 * `√(current + previous)`, so unchanged traffic passes this test in about 5% of comparisons.
 */
export function isSignificantChange(current: number, previous: number): boolean {
  const noiseBound = STANDARD_DEVIATION_COUNT * Math.sqrt(current + previous);
  return Math.abs(current - previous) >= Math.max(MIN_SIGNIFICANT_DIFFERENCE, noiseBound);
}

export function hasLittlePositionData({ position, impressions }: SearchFigures): boolean {
  return position !== null && impressions < MIN_POSITION_IMPRESSIONS;
}

export function getHeadline(current: SearchFigures, previous: SearchFigures | null): Headline {
  const { clicks, impressions } = current;
  if (clicks === 0 && !previous?.clicks) return { kind: 'noClicks', impressions };
  if (!previous) return { kind: 'noComparison', clicks };

  const isSignificant = isSignificantChange(clicks, previous.clicks);
  if (previous.clicks === 0) return { kind: 'new', clicks, isSignificant };

  const percent = Math.abs(getPercentChange(clicks, previous.clicks));
  if (percent === 0) return { kind: 'unchanged' };
  if (!isSignificant && previous.clicks < MIN_PERCENT_BASE_CLICKS) {
    return { kind: 'fewClicks', clicks, previousClicks: previous.clicks };
  }
  return {
    kind: clicks > previous.clicks ? 'rise' : 'drop',
    percent,
    isSignificant,
    driver: isSignificant ? findChangeDriver(current, previous) : null,
  };
}

/**
 * Impressions, if their change at the previous click rate explains at least half of the change in
 * clicks. Otherwise the click rate moved, which a position shift in the same direction explains.
 */
function findChangeDriver(current: SearchFigures, previous: SearchFigures): ChangeDriver {
  const clickChange = current.clicks - previous.clicks;
  const impressionEffect =
    ((current.impressions - previous.impressions) * previous.clicks) / previous.impressions;
  if (impressionEffect / clickChange >= 0.5) return 'impressions';

  if (current.position === null || previous.position === null) return 'ctr';
  if (hasLittlePositionData(current) || hasLittlePositionData(previous)) return 'ctr';
  const improvementRatio = (previous.position - current.position) / previous.position;
  return improvementRatio * Math.sign(clickChange) >= MIN_POSITION_SHIFT_RATIO ? 'position' : 'ctr';
}
