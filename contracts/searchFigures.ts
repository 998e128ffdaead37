import { z } from 'zod/v3';

import { integerSchema } from './schemas';

export const searchFiguresSchema = z.object({
  clicks: integerSchema.nonnegative(),
  impressions: integerSchema.nonnegative(),
  /** Null without impressions, and where the engine gives none (Bing's daily figures). */
  position: z.number().positive().nullable(),
});
export type SearchFigures = z.infer<typeof searchFiguresSchema>;

/** Sums clicks and impressions, and weights the position by the impressions that have one. */
export function sumFigures(rows: readonly SearchFigures[]): SearchFigures {
  let clicks = 0;
  let impressions = 0;
  let positionSum = 0;
  let positionWeight = 0;
  for (const row of rows) {
    clicks += row.clicks;
    impressions += row.impressions;
    if (row.position === null) continue;
    positionSum += row.position * row.impressions;
    positionWeight += row.impressions;
  }
  return {
    clicks,
    impressions,
    position: positionWeight > 0 ? positionSum / positionWeight : null,
  };
}
