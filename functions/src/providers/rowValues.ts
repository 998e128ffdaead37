import { z } from 'zod';

import type { Property } from '~/contracts/search';
import type { SearchFigures } from '~/contracts/searchFigures';

/** Google and Yandex send counts as doubles. */
export const countSchema = z.number().nonnegative().transform(Math.round);

export const isoDateSchema = z.iso.date();

/** Ranks start at 1. The engines send 0, -1, null or nothing where there is no position. */
export function createFigures(
  clicks: number,
  impressions: number,
  position?: number | null
): SearchFigures {
  const hasPosition = impressions > 0 && typeof position === 'number' && position >= 1;
  return { clicks, impressions, position: hasPosition ? position : null };
}

/** Null for a property that is not a website, such as `android-app://…` or `sc-set:…`. */
export function createProperty(id: string, kind: Property['kind'], url: string): Property | null {
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) return null;
  const { hostname, href } = new URL(url);
  return { id, kind, host: hostname, url: href };
}
