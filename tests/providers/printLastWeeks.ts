// Run as a child process, because a process reads its time zone only at start.
import { ENGINES } from '~/contracts/engine';
import { fetchDailySeries } from '~/functions/src/providers/dailySeries';
import { createFormatter } from '~/lib/i18n/formatter';

import { createStandInAdapter } from './adapters';

async function printLastWeeks(nowMs) {
  const weeks = {};
  for (const engine of ENGINES) {
    const site = { weeks: [{ clicks: 120 }, { clicks: 700 }] };
    const { adapter, propertyId } = await createStandInAdapter(engine, { nowMs, site });
    const { range, days } = await fetchDailySeries(adapter, propertyId, 7);
    const clicks = days.reduce((sum, day) => sum + day.clicks, 0);
    weeks[engine] = `${createFormatter('en').formatDayRange(range)}: ${clicks}`;
  }
  console.log(JSON.stringify(weeks));
}

void printLastWeeks(Date.parse(process.argv[2]));
