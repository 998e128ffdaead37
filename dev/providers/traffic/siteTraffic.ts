import type { Engine } from '~/contracts/engine';
import { sumFigures, type SearchFigures } from '~/contracts/searchFigures';

import type { FiguresOverride, SiteOverrides } from '../accountOptions';
import { getProfile, getTrendLevel, type SiteProfile } from './profiles';
import { createQuery, createQueryCatalog, type CatalogQuery } from './queryCatalog';
import { getRandom, hashText, splitCount } from './random';

const ENGINE_SCALES: Record<Engine, number> = { google: 1, bing: 0.11, yandex: 0.05 };
const WEEK_DAY_COUNT = 7;
const WINDOW_DAY_COUNT = 28;
const NO_FIGURES: SearchFigures = { clicks: 0, impressions: 0, position: null };

/** Days are numbered from 1970-01-01. */
export interface SiteTraffic {
  domain: string;
  profile: SiteProfile;
  queries: CatalogQuery[];
  getQueryFigures(query: CatalogQuery, dayNumber: number): SearchFigures;
  getTotals(dayNumber: number): SearchFigures;
}

interface TrafficOptions {
  engine: Engine;
  domain: string;
  /** The day that trends and overrides count back from. */
  lastCompleteDayNumber: number;
  overrides?: SiteOverrides;
}

export function createSiteTraffic(options: TrafficOptions): SiteTraffic {
  const { engine, domain, lastCompleteDayNumber, overrides = {} } = options;
  const baseProfile = getProfile(overrides.profile ?? domain);
  const profile = {
    ...baseProfile,
    queryCount: overrides.queryCount ?? baseProfile.queryCount,
    dailyImpressions: baseProfile.dailyImpressions * ENGINE_SCALES[engine],
  };
  const siteSeed = hashText(`${engine} ${domain}`);

  const weekFigures = (overrides.weeks ?? []).flatMap((week) =>
    spreadFigures(week, WEEK_DAY_COUNT)
  );
  const keywordFigures = new Map(
    Object.entries(overrides.keywords ?? {}).map(([text, { current, previous }]) => [
      text,
      [current, previous].flatMap((window) => spreadFigures(window, WINDOW_DAY_COUNT)),
    ])
  );
  const queries = [
    ...[...keywordFigures.keys()].map((text) => ({ ...createQuery(text, 0), text })),
    ...createQueryCatalog(domain, profile).filter(({ text }) => !text || !keywordFigures.has(text)),
  ];

  const getDayLevel = memoize((dayNumber) => {
    const weekday = (dayNumber + 4) % 7;
    const trendLevel = getTrendLevel(profile.trend, lastCompleteDayNumber - dayNumber);
    const noise = 0.96 + 0.08 * getRandom(siteSeed, dayNumber);
    return (profile.weekdayLevels[weekday] ?? 1) * trendLevel * noise;
  });

  function getQueryFigures(query: CatalogQuery, dayNumber: number): SearchFigures {
    const age = lastCompleteDayNumber - dayNumber;
    const exactFigures = query.text === null ? undefined : keywordFigures.get(query.text);
    if (exactFigures) return exactFigures[age] ?? NO_FIGURES;
    return generateFigures(query, { age, dayNumber, siteSeed, level: getDayLevel(dayNumber) });
  }

  const getTotals = memoize(
    (dayNumber) =>
      weekFigures[lastCompleteDayNumber - dayNumber] ??
      sumFigures(queries.map((query) => getQueryFigures(query, dayNumber)))
  );

  return { domain, profile, queries, getQueryFigures, getTotals };
}

function generateFigures(
  query: CatalogQuery,
  day: { age: number; dayNumber: number; siteSeed: number; level: number }
): SearchFigures {
  const draw = (index: number) => getRandom(query.seed ^ day.siteSeed, day.dayNumber * 4 + index);
  const isCurrent = day.age < WINDOW_DAY_COUNT;
  const queryLevel = isCurrent ? query.currentLevel : query.previousLevel;
  const meanImpressions = query.dailyImpressions * day.level * queryLevel;
  const impressions = Math.floor(meanImpressions * (0.8 + 0.4 * draw(0)) + draw(1));
  if (impressions === 0) return NO_FIGURES;

  // The rank moves over the three weeks around the start of the current window.
  const progress = Math.min(Math.max((WINDOW_DAY_COUNT + 7 - day.age) / 21, 0), 1);
  const meanPosition =
    query.previousPosition + (query.position - query.previousPosition) * progress;
  const position = Math.max(1, meanPosition * (0.92 + 0.16 * draw(2)));
  const clickRate = (query.clickFactor * 0.3) / position;
  return { clicks: Math.floor(impressions * clickRate + draw(3)), impressions, position };
}

/** Daily figures, newest first, that sum to exactly `override`. */
function spreadFigures(override: FiguresOverride | undefined, dayCount: number): SearchFigures[] {
  if (!override) return Array.from({ length: dayCount }, () => NO_FIGURES);
  const { clicks = 0, impressions = Math.max(clicks * 25, dayCount * 5), position = 12 } = override;
  const weights = Array.from({ length: dayCount }, (_, age) => 1 + 0.15 * Math.sin(age));
  const dailyImpressions = splitCount(impressions, weights);
  const dailyClicks = splitCount(clicks, dailyImpressions);
  return dailyImpressions.map((count, age) =>
    count > 0 ? { clicks: dailyClicks[age] ?? 0, impressions: count, position } : NO_FIGURES
  );
}

function memoize<Value>(compute: (dayNumber: number) => Value): (dayNumber: number) => Value {
  const values = new Map<number, Value>();
  return (dayNumber) => {
    const value = values.get(dayNumber) ?? compute(dayNumber);
    values.set(dayNumber, value);
    return value;
  };
}
