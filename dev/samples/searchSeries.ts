import { getRangeEndingOn, listDays, type CalendarDay } from '~/contracts/calendarDay';
import type { Engine } from '~/contracts/engine';
import type { DailySeries } from '~/contracts/search';
import type { SearchFigures } from '~/contracts/searchFigures';
import {
  findConnection,
  insertConnection,
  upsertPropertyLinks,
} from '~/lib/connections/connectionStore';
import type { Transaction } from '~/lib/database/database';
import type { SeriesSource } from '~/lib/search/seriesStore';

/** `dayCount` days that end on `endDay`, with the same figures on each. */
export function createFlatSeries(
  endDay: CalendarDay,
  dayCount: number,
  figures: Partial<SearchFigures> = {}
): DailySeries {
  const range = getRangeEndingOn(endDay, dayCount);
  const days = listDays(range).map((day) => ({
    day,
    clicks: 10,
    impressions: 200,
    position: 8,
    ...figures,
  }));
  return { range, days };
}

/** Links a property through a connection that has no secret, for code that makes no request. */
export async function insertLink(
  transaction: Transaction,
  siteId: string,
  engine: Engine = 'google',
  propertyId = 'property'
): Promise<SeriesSource> {
  if (!(await findConnection(transaction, engine))) {
    await insertConnection(transaction, {
      id: engine,
      engine,
      status: 'active',
      accountLabel: engine,
      connectedAtMs: 0,
    });
  }
  await upsertPropertyLinks(transaction, [{ siteId, engine, connectionId: engine, propertyId }]);
  return { siteId, engine, propertyId };
}
