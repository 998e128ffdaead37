import { HOUR_MS } from '~/contracts/duration';
import type { Engine } from '~/contracts/engine';
import { AppError } from '~/contracts/errors';
import {
  getKeywordFiguresContract,
  MAX_KEYWORDS_PER_CALL,
  type KeywordReport,
} from '~/contracts/search';
import { findActiveLink } from '~/lib/connections/activeLink';
import { callWithCredentials } from '~/lib/connections/callWithCredentials';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import type { Runtime } from '~/lib/services/runtime';
import type { TaskState } from '~/lib/tasks/taskStore';
import { isRecent } from '~/lib/time/isRecent';

import { readKeywordList, saveKeywordReport } from './keywordFiguresStore';
import type { TrackedKeyword } from './trackedKeyword';

const MAX_FIGURES_AGE_MS = HOUR_MS;

interface KeywordSource {
  siteId: string;
  engine: Engine;
}

export function getKeywordTaskKey({ siteId, engine }: KeywordSource): string {
  return `keywords:${siteId}:${engine}`;
}

/**
 * Fetches all of the site's keywords when `force` is set or their figures are over an hour old, and
 * otherwise only those without figures. Does nothing for a read-only site or without an active link.
 */
export function refreshKeywords(
  runtime: Runtime,
  source: KeywordSource,
  { force = false } = {}
): Promise<TaskState> {
  return runtime.tasks.run(getKeywordTaskKey(source), async ({ signal }) => {
    // A later pass picks up the keywords that were added while a request was in flight.
    let hasFetched = await fetchDueKeywords(runtime, source, force, signal);
    while (hasFetched) hasFetched = await fetchDueKeywords(runtime, source, false, signal);
  });
}

/** Resolves to false when nothing was due. */
async function fetchDueKeywords(
  runtime: Runtime,
  source: KeywordSource,
  force: boolean,
  signal: AbortSignal
): Promise<boolean> {
  const link = await findActiveLink(runtime.database, source);
  if (!link) return false;

  const list = await readKeywordList(runtime.database, source.siteId, source.engine);
  const isFullRefresh =
    force ||
    !isRecent(list.keywordWindow?.fetchedAtMs, runtime.clock.getTimeMs(), MAX_FIGURES_AGE_MS);
  const dueKeywords = list.keywords.filter(({ snapshot }) => isFullRefresh || !snapshot);
  if (dueKeywords.length === 0) return false;

  const report = await fetchKeywordReport(runtime, link, dueKeywords, signal);
  const isSameWindow = report.currentRange.endDay === list.keywordWindow?.range.endDay;
  // The engine has published a new day: one list never mixes the figures of two windows.
  if (!isFullRefresh && !isSameWindow) return fetchDueKeywords(runtime, source, true, signal);

  await runtime.database.runTransaction(async (transaction) => {
    const currentLink = await findActiveLink(transaction, source);
    if (currentLink?.propertyId !== link.propertyId) return;
    const fetchedAtMs = runtime.clock.getTimeMs();
    await saveKeywordReport(transaction, link, report, { fetchedAtMs, isPartial: !isFullRefresh });
  });
  return true;
}

async function fetchKeywordReport(
  runtime: Runtime,
  link: PropertyLink,
  keywords: readonly TrackedKeyword[],
  signal: AbortSignal
): Promise<KeywordReport> {
  const texts = keywords.slice(0, MAX_KEYWORDS_PER_CALL).map(({ text }) => text);
  const report = await callWithCredentials(runtime, link, (credentials) => {
    const input = { credentials, propertyId: link.propertyId, keywords: texts };
    return runtime.backend.call(getKeywordFiguresContract, input, { signal });
  });
  if (!texts.every((text, index) => report.keywords[index]?.keyword === text)) {
    throw new AppError('providerResponseInvalid', 'The report omits a requested keyword.');
  }
  if (keywords.length === texts.length) return report;

  const nextReport = await fetchKeywordReport(runtime, link, keywords.slice(texts.length), signal);
  if (nextReport.currentRange.endDay !== report.currentRange.endDay) {
    throw new AppError('providerUnavailable', 'currentRange.endDay changed between two batches.');
  }
  return { ...report, keywords: [...report.keywords, ...nextReport.keywords] };
}
