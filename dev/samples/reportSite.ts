import { addDays, getPreviousRange, getRangeEndingOn } from '~/contracts/calendarDay';
import type { SpeedResult } from '~/contracts/speed';
import { insertAuditRun } from '~/lib/audit/auditRunStore';
import { addCompetitor } from '~/lib/competitors/competitorStore';
import { saveKeywordReport } from '~/lib/keywords/keywordFiguresStore';
import { addKeywords } from '~/lib/keywords/keywordStore';
import { saveSeries } from '~/lib/search/seriesStore';
import type { Runtime } from '~/lib/services/runtime';
import { createSite } from '~/lib/sites/siteStore';
import { insertSpeedRun } from '~/lib/speed/speedRunStore';

import { createAuditResult } from './auditResults';
import { createFlatSeries, insertLink } from './searchSeries';

/** A 96 × 48 PNG: a circle beside two bars. */
export const SAMPLE_LOGO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAGAAAAAwCAMAAADZyI/9AAAABlBMVEX///9bP8Tx/D66AAAAcklEQVR42u2XORLAIAwD0f8/nTYFzMQZrbm8PV43gNRacSN6A4/3K9SDnu8zaAw932KQYAMtkD4bFCFwaG2Be5l0AbDN3QLilpWgBGbBjyX2Fxhf01kC3482TWBLFQcHLz6b8uma7wcJDYfvaAkts0jnAaWCBy4ZbViCAAAAAElFTkSuQmCC';

interface ReportSiteOptions {
  displayName?: string;
  keywords?: readonly string[];
  competitorCount?: number;
}

function createSpeedResult(score: number): SpeedResult {
  return {
    url: 'https://shop.example/',
    score,
    lab: { lcp: 3100, cls: 0.02, fcp: 1400, tbt: 240, speedIndex: 2900 },
    field: { status: 'insufficient' },
    improvements: [],
  };
}

/** Stores a site with cached results for a report, without a request. Competitors need Pro. */
export async function createReportSite(
  runtime: Pick<Runtime, 'clock' | 'createId' | 'database'>,
  { displayName = 'My Shop', keywords = [], competitorCount = 0 }: ReportSiteOptions = {}
) {
  const nowMs = runtime.clock.getTimeMs();
  const endDay = addDays(new Date(nowMs).toISOString().slice(0, 10), -3);
  const site = await createSite(runtime, { domain: 'shop.example', displayName });
  await addKeywords(runtime, site.id, keywords);
  const competitorIds: (string | null)[] = [null];
  for (let index = 1; index <= competitorCount; index++) {
    competitorIds.push((await addCompetitor(runtime, site.id, `competitor-${index}.example`)).id);
  }

  await runtime.database.runTransaction(async (transaction) => {
    const source = await insertLink(transaction, site.id, 'google', `sc-domain:${site.domain}`);
    await saveSeries(transaction, source, createFlatSeries(endDay, 120), nowMs);

    const currentRange = getRangeEndingOn(endDay, 28);
    const report = {
      currentRange,
      previousRange: getPreviousRange(currentRange),
      isApproximate: false,
      positionInterval: 'day' as const,
      keywords: keywords.map((keyword, index) => ({
        keyword,
        current: { clicks: index % 90, impressions: 100 + index * 37, position: 1 + index / 10 },
        previous: { clicks: 5, impressions: 100, position: 1 + (index % 70) },
        positions: [],
      })),
    };
    await saveKeywordReport(transaction, source, report, { fetchedAtMs: nowMs });

    for (const [index, competitorId] of competitorIds.entries()) {
      const owner = { siteId: site.id, competitorId };
      const audit = createAuditResult(index % 2 === 0 ? ['metaMissing'] : ['titleTooLong']);
      await insertAuditRun(transaction, owner, audit, nowMs);
      const speed = createSpeedResult((82 + index * 29) % 100);
      await insertSpeedRun(transaction, { ...speed, ...owner, strategy: 'mobile', ranAtMs: nowMs });
    }
  });
  return site;
}
