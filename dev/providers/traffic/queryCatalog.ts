import type { SiteProfile } from './profiles';
import { getRandom, hashText } from './random';

export interface CatalogQuery {
  /** Null for anonymized queries, which count in totals but never appear as rows. */
  text: string | null;
  /** Weights by path. */
  pages: Record<string, number>;
  seed: number;
  dailyImpressions: number;
  position: number;
  /** Multiplies the usual click rate of the position. */
  clickFactor: number;
  /** Traffic and position before the current 28-day window, relative to within it. */
  previousLevel: number;
  previousPosition: number;
  /** Zero for a query that stopped appearing. */
  currentLevel: number;
}

const ANONYMIZED_SHARE = 0.22;
const QUALIFIERS = ['2 pack', 'deals', 'for kids', 'for men', 'for women', 'on finance', 'reviews'];

/** By rank, so that every site has winners, losers, new and lost queries, and opportunities. */
const TRAITS_BY_RANK: Record<number, Partial<CatalogQuery>> = {
  0: { position: 1.2, previousPosition: 1.2, clickFactor: 0.6 },
  1: { position: 4.2, previousPosition: 6.1, previousLevel: 0.8 },
  3: { position: 7.4, previousPosition: 9.8, previousLevel: 0.75 },
  4: { position: 9.1, previousPosition: 5.6, previousLevel: 1.2 },
  5: { position: 12.3, previousPosition: 13.9 },
  6: { position: 3.4, previousPosition: 3.5, clickFactor: 0.2 },
  8: { position: 11.6, previousPosition: 7.2, previousLevel: 1.4 },
  9: { position: 14.8, previousPosition: 15.5 },
  11: { position: 5.8, previousLevel: 0 },
  13: { position: 2.6, previousPosition: 2.6, clickFactor: 0.25 },
  15: { previousPosition: 6.4, currentLevel: 0 },
  22: { position: 8.3, previousLevel: 0 },
  27: { previousPosition: 7.7, currentLevel: 0 },
};

/** The brand, then every topic under each template, with impressions that fall off by rank. */
export function createQueryCatalog(domain: string, profile: SiteProfile): CatalogQuery[] {
  const paths = Object.keys(profile.topics);
  const weights = Array.from({ length: profile.queryCount }, (_, rank) => 1 / (rank + 4));
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  const namedImpressions = profile.dailyImpressions * (1 - ANONYMIZED_SHARE);

  const namedQueries = weights.map((weight, rank) => {
    const { text, path } = rank === 0 ? { text: profile.brand, path: '/' } : getTerm(profile, rank);
    const query = createQuery(`${domain} ${text}`, rank);
    return {
      ...query,
      text,
      pages: rank % 3 === 1 ? { [path]: 0.85, '/': 0.15 } : { [path]: 1 },
      dailyImpressions: (namedImpressions * weight) / weightSum,
      ...TRAITS_BY_RANK[rank],
    };
  });
  const anonymizedQueries = paths.map((path) => ({
    ...createQuery(`${domain} ${path}`, profile.queryCount),
    pages: { [path]: 1 },
    dailyImpressions: (profile.dailyImpressions * ANONYMIZED_SHARE) / paths.length,
  }));
  return [...namedQueries, ...anonymizedQueries];
}

export function createQuery(seedText: string, rank: number): CatalogQuery {
  const seed = hashText(seedText);
  const position = 2.5 + getRandom(seed, -1) ** 1.6 * Math.min(14 + rank / 2, 45);
  return {
    text: null,
    pages: { '/': 1 },
    seed,
    dailyImpressions: 0,
    position,
    clickFactor: 0.85 + 0.35 * getRandom(seed, -2),
    previousLevel: 1,
    previousPosition: position * (0.9 + 0.2 * getRandom(seed, -3)),
    currentLevel: 1,
  };
}

function getTerm({ topics, templates }: SiteProfile, rank: number) {
  const entries = Object.entries(topics);
  const [path, topic] = entries[(rank - 1) % entries.length] ?? ['/', ''];
  const templateIndex = Math.floor((rank - 1) / entries.length);
  const text = (templates[templateIndex % templates.length] ?? '*').replace('*', topic);
  const cycle = Math.floor(templateIndex / templates.length);
  const qualifier = QUALIFIERS[cycle - 1] ?? `under ${cycle * 10}`;
  return { path, text: cycle === 0 ? text : `${text} ${qualifier}` };
}
