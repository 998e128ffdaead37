import { getRandom, hashText } from './random';

/** Points of `[days before the last complete day, traffic level]`, interpolated linearly. */
export type Trend = [age: number, level: number][];

export interface SiteProfile {
  brand: string;
  dailyImpressions: number;
  queryCount: number;
  /** The search term of each page, by path. */
  topics: Record<string, string>;
  /** `*` stands for a topic. */
  templates: string[];
  trend: Trend;
  /** Sunday first. */
  weekdayLevels: number[];
  /** Weights by ISO 3166-1 alpha-3 code. */
  countries: Record<string, number>;
}

const toTrend = (ages: number[], levels: number[]): Trend =>
  ages.map((age, index) => [age, levels[index] ?? 1]);

const TREND_AGES = [0, 6, 7, 13, 56, 180, 480];
const GROWING = toTrend(TREND_AGES, [1.27, 1.21, 1.03, 0.99, 0.86, 0.62, 0.4]);
const DROPPING = toTrend(TREND_AGES, [0.62, 0.7, 0.96, 1, 1.04, 0.95, 0.85]);
const STEADY = toTrend(TREND_AGES, [1, 1, 1, 1, 0.96, 1.2, 0.75]);

const SHOP_WEEK = [1.12, 1.04, 0.98, 0.95, 0.93, 0.9, 1.08];
const OFFICE_WEEK = [0.62, 1.24, 1.2, 1.15, 1.1, 1.01, 0.68];
const ENGLISH_COUNTRIES = { usa: 52, gbr: 18, can: 11, aus: 8, deu: 5, tur: 3, nld: 3 };

const splitList = (text: string) => text.split(', ');
const SHOP_TEMPLATES = splitList(
  '*, best *, * set, buy * online, * gift, small *, large *, * sale, blue *, white *, modern *, * near me, unique *, * uk'
);
const SERVICE_TEMPLATES = splitList(
  '*, * near me, * cost, best *, affordable *, * reviews, * prices, same day *, local *, * open saturday, how much is *'
);

/** Gives each term the path `<directory>/<term>`. */
function createTopics(directory: string, terms: string): SiteProfile['topics'] {
  const toSlug = (term: string) =>
    term
      .replaceAll('ı', 'i')
      .normalize('NFD')
      .replaceAll(' ', '-')
      .replace(/[^a-z-]/g, '');
  return Object.fromEntries(splitList(terms).map((term) => [`${directory}/${toSlug(term)}`, term]));
}

const GENERIC_PROFILE: SiteProfile = {
  brand: '',
  dailyImpressions: 0,
  queryCount: 60,
  topics: createTopics(
    '/services',
    'consultation, gift card, membership, online booking, workshop, private session'
  ),
  templates: SERVICE_TEMPLATES,
  trend: STEADY,
  weekdayLevels: OFFICE_WEEK,
  countries: ENGLISH_COUNTRIES,
};

const PROFILES: Record<string, Partial<SiteProfile>> = {
  'lunaceramics.example': {
    brand: 'luna ceramics',
    dailyImpressions: 4200,
    queryCount: 160,
    topics: createTopics(
      '/collections',
      'handmade ceramic mugs, stoneware dinner plates, pottery vase, ceramic planter, espresso cups, ramen bowl, speckled mug, matcha bowl, butter dish, serving platter, ceramic teapot, candle holder'
    ),
    templates: SHOP_TEMPLATES,
    trend: GROWING,
    weekdayLevels: SHOP_WEEK,
  },
  'northside.example': {
    brand: 'northside dental',
    dailyImpressions: 2100,
    queryCount: 90,
    topics: createTopics(
      '/treatments',
      'emergency dentist, teeth whitening, dental implants, root canal, clear aligners, family dentist, dental cleaning, wisdom tooth removal, veneers'
    ),
    trend: DROPPING,
    countries: { usa: 94, can: 4, mex: 2 },
  },
  'trailnotes.example': {
    brand: 'trail notes',
    dailyImpressions: 11_000,
    queryCount: 140,
    topics: createTopics(
      '/blog',
      'lycian way, west highland way, tour du mont blanc, alta via, laugavegur trail, kungsleden, john muir trail, camino portugues, overland track, fishermens trail, west coast trail, milford track'
    ),
    templates: splitList(
      '*, * itinerary, * packing list, * map, * difficulty, best time to hike *, * cost, * camping, * in 5 days, * solo, * water sources, * gpx'
    ),
    weekdayLevels: SHOP_WEEK,
  },
  'kahvedukkani.example': {
    brand: 'kahve dükkanı',
    dailyImpressions: 7,
    queryCount: 30,
    topics: createTopics(
      '/urunler',
      'türk kahvesi, filtre kahve, çekirdek kahve, damla sakızlı kahve, ısı ayarlı cezve, dibek kahvesi'
    ),
    templates: splitList('*, * fiyatları, istanbul *, en iyi *, * siparişi'),
    weekdayLevels: SHOP_WEEK,
    countries: { tur: 90, deu: 7, aze: 3 },
  },
  'megamarket.example': {
    brand: 'mega market',
    dailyImpressions: 9_400_000,
    queryCount: 3200,
    topics: createTopics(
      '/c',
      'air fryer, running shoes, wireless earbuds, office chair, robot vacuum, coffee machine, mattress, laptop, winter jacket, standing desk, backpack, electric toothbrush, gaming monitor, yoga mat, sofa bed, smart watch, suitcase, blender, usb-c cable, desk lamp'
    ),
    templates: SHOP_TEMPLATES,
    weekdayLevels: SHOP_WEEK,
  },
  'newsite.example': { brand: 'new site', dailyImpressions: 0, queryCount: 0 },
};

/** A domain without a profile gets a size and a trend from its name. */
export function getProfile(domain: string): SiteProfile {
  const sampleProfile = PROFILES[domain];
  if (sampleProfile) return { ...GENERIC_PROFILE, ...sampleProfile };

  const seed = hashText(domain);
  const trends = [STEADY, STEADY, STEADY, GROWING, DROPPING];
  return {
    ...GENERIC_PROFILE,
    brand: domain.split('.')[0] ?? domain,
    dailyImpressions: 200 * 40 ** getRandom(seed, 0),
    trend: trends[Math.floor(getRandom(seed, 1) * trends.length)] ?? STEADY,
  };
}

export function getTrendLevel(trend: Trend, age: number): number {
  const nextIndex = trend.findIndex(([pointAge]) => pointAge >= age);
  const [nextAge, nextLevel] = trend.at(nextIndex) ?? [0, 1];
  const previousPoint = trend[nextIndex - 1];
  if (!previousPoint) return nextLevel;
  const [previousAge, previousLevel] = previousPoint;
  const fraction = (age - previousAge) / (nextAge - previousAge);
  return previousLevel + (nextLevel - previousLevel) * fraction;
}
