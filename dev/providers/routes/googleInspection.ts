import { z } from 'zod/v3';

import { DAY_MS } from '~/contracts/duration';

import { getRandom, hashText } from '../traffic/random';
import { ApiFailure } from './apiHandler';

export const inspectionRequestSchema = z.object({
  inspectionUrl: z.string().url(),
  siteUrl: z.string(),
  languageCode: z.string().default('en-US'),
});

interface Outcome {
  coverage: [english: string, turkish: string];
  fields: object;
}

const UNCRAWLED_FIELDS = {
  verdict: 'NEUTRAL',
  robotsTxtState: 'ROBOTS_TXT_STATE_UNSPECIFIED',
  indexingState: 'INDEXING_STATE_UNSPECIFIED',
  pageFetchState: 'PAGE_FETCH_STATE_UNSPECIFIED',
};

export function answerInspection(
  { inspectionUrl, siteUrl, languageCode }: z.infer<typeof inspectionRequestSchema>,
  host: string,
  nowMs: number
): object {
  const url = new URL(inspectionUrl);
  const isInProperty = siteUrl.startsWith('sc-domain:')
    ? `.${url.hostname}`.endsWith(`.${host}`)
    : url.href.startsWith(siteUrl);
  if (!isInProperty) throw new ApiFailure('noAccess');

  const { coverage, fields } = getOutcome(url, nowMs);
  const coverageState = coverage[languageCode.startsWith('tr') ? 1 : 0];
  const inspectionResultLink = `https://search.google.com/search-console/inspect?resource_id=${siteUrl}`;
  return {
    inspectionResult: { inspectionResultLink, indexStatusResult: { ...fields, coverageState } },
  };
}

/** A word in the URL selects the outcome. Any other URL is indexed. */
function getOutcome(url: URL, nowMs: number): Outcome {
  const crawlAgeMs = (1 + 12 * getRandom(hashText(url.href), 0)) * DAY_MS;
  const pageUrl = `https://${url.host}${url.pathname}`;
  const crawl = {
    verdict: 'NEUTRAL',
    robotsTxtState: 'ALLOWED',
    indexingState: 'INDEXING_ALLOWED',
    pageFetchState: 'SUCCESSFUL',
    crawledAs: 'MOBILE',
    lastCrawlTime: new Date(nowMs - crawlAgeMs).toISOString().replace(/\.\d+Z$/, 'Z'),
  };
  const canonicals = { googleCanonical: pageUrl, userCanonical: pageUrl };

  const outcomes: [RegExp, Outcome['coverage'], object][] = [
    [
      /newsite|\/new/,
      ['URL is unknown to Google', 'URL Google tarafından bilinmiyor'],
      UNCRAWLED_FIELDS,
    ],
    [
      /\/cart/,
      ['Blocked by robots.txt', 'Robots.txt tarafından engellendi'],
      { ...crawl, robotsTxtState: 'DISALLOWED', pageFetchState: 'BLOCKED_ROBOTS_TXT' },
    ],
    [
      /\/thank-you/,
      ['Excluded by ‘noindex’ tag', '"noindex" etiketi tarafından hariç tutuldu'],
      { ...crawl, indexingState: 'BLOCKED_BY_META_TAG', userCanonical: pageUrl },
    ],
    [
      /\/missing/,
      ['Not found (404)', 'Bulunamadı (404)'],
      { ...crawl, pageFetchState: 'NOT_FOUND' },
    ],
    [
      /\/error|\/\/down\./,
      ['Server error (5xx)', 'Sunucu hatası (5xx)'],
      { ...crawl, verdict: 'FAIL', pageFetchState: 'SERVER_ERROR' },
    ],
    [
      /\/tag/,
      ['Crawled - currently not indexed', 'Tarandı - Şu anda dizine eklenmiş değil'],
      { ...crawl, ...canonicals },
    ],
    [
      /-copy/,
      [
        'Duplicate, Google chose different canonical than user',
        'Kopya, Google kullanıcıdan farklı bir standart sayfa seçti',
      ],
      { ...crawl, ...canonicals, googleCanonical: pageUrl.replace('-copy', '') },
    ],
    [/^http:/, ['Page with redirect', 'Yönlendirmeli sayfa'], { ...crawl, ...canonicals }],
    [
      /\?/,
      ['Alternate page with proper canonical tag', 'Doğru standart etikete sahip alternatif sayfa'],
      { ...crawl, ...canonicals },
    ],
  ];
  const match = outcomes.find(([pattern]) => pattern.test(url.href));
  if (match) return { coverage: match[1], fields: match[2] };
  return {
    coverage: ['Submitted and indexed', 'Gönderildi ve dizine eklendi'],
    fields: { ...crawl, ...canonicals, verdict: 'PASS' },
  };
}
