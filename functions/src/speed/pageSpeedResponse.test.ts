import { getSiteProfile } from '~/dev/speed/siteProfiles';
import { createErrorBody, createPageSpeedBody } from '~/dev/speed/wireBodies';

import { parsePageSpeedResponse } from './pageSpeedResponse';

const PAGE_URL = 'https://lunaceramics.example/';

function createBody() {
  return createPageSpeedBody(PAGE_URL, PAGE_URL, getSiteProfile('lunaceramics.example', 'mobile'));
}

function parseBody(body, status = 200) {
  return parsePageSpeedResponse({ provider: 'pagespeed', status, body });
}

function parseWithAudit(auditId, audit) {
  const body = createBody();
  body.lighthouseResult.audits[auditId] = audit;
  return parseBody(body);
}

function parseWithScore(score) {
  const body = createBody();
  body.lighthouseResult.categories.performance.score = score;
  return parseBody(body);
}

function parseWithRuntimeError(code) {
  const body = createBody();
  body.lighthouseResult.runtimeError = { code, message: '' };
  return parseBody(body);
}

describe('a result', () => {
  it('rounds the score to an integer out of 100', () => {
    expect(parseWithScore(0.58).score).toBe(58);
  });

  it.each([null, 0])('keeps a score of %s', (score) => {
    expect(parseWithScore(score).score).toBe(score);
  });

  it('reads numericValue and ignores the localized displayValue', () => {
    const audit = { score: 0.7, numericValue: 3100.6, displayValue: '9,9 sn.' };
    expect(parseWithAudit('largest-contentful-paint', audit).lab.lcp).toBe(3101);
  });

  it('keeps three decimals of CLS', () => {
    expect(parseWithAudit('cumulative-layout-shift', { numericValue: 0.10149 }).lab.cls).toBe(
      0.101
    );
  });

  it('keeps a TBT of 0', () => {
    expect(parseWithAudit('total-blocking-time', { numericValue: 0 }).lab.tbt).toBe(0);
  });

  it('reports a metric without numericValue as null', () => {
    expect(parseWithAudit('total-blocking-time', { score: null }).lab.tbt).toBeNull();
  });

  it('survives an audit of an unknown shape', () => {
    expect(parseWithAudit('cache-insight', { score: 0, metricSavings: [] }).score).toBe(82);
  });

  it('has no embedded field data when the loading experience lacks metrics', () => {
    const body = { ...createBody(), originLoadingExperience: { initial_url: PAGE_URL } };
    expect(parseBody(body).embeddedField).toBeNull();
  });

  it('is discarded when it has a runtimeError', () => {
    expect(() => parseWithRuntimeError('NO_FCP')).toThrow(
      expect.objectContaining({ code: 'pageNotRendered' })
    );
  });

  it('is kept when its runtimeError is NO_ERROR', () => {
    expect(parseWithRuntimeError('NO_ERROR').score).toBe(82);
  });
});

describe.each([400, 500])('a page failure under HTTP %i', (status) => {
  it.each([
    ['FAILED_DOCUMENT_REQUEST. (Details: net::ERR_CONNECTION_FAILED)', 'siteUnreachable'],
    ['FAILED_DOCUMENT_REQUEST. (Details: net::ERR_TIMED_OUT)', 'siteTimeout'],
    ['FAILED_DOCUMENT_REQUEST. (Details: net::ERR_TOO_MANY_REDIRECTS)', 'siteRedirectLoop'],
    ['DNS_FAILURE.', 'siteNotFound'],
    ['ERRORED_DOCUMENT_REQUEST. (Status code: 404)', 'siteHttpError'],
    ['ERRORED_DOCUMENT_REQUEST. (Status code: 401)', 'siteHttpError'],
    ['ERRORED_DOCUMENT_REQUEST. (Status code: 403)', 'siteBlocked'],
    ['INSECURE_DOCUMENT_REQUEST.', 'siteCertificateInvalid'],
    ['CHROME_INTERSTITIAL_ERROR.', 'siteCertificateInvalid'],
    ['NOT_HTML.', 'siteNotHtml'],
    ['NO_FCP.', 'pageNotRendered'],
    ['PAGE_HUNG.', 'pageNotRendered'],
    ['FUTURE_CODE.', 'pageNotRendered'],
  ])('classifies %s as %s', (text, code) => {
    const body = createErrorBody(status, `Lighthouse returned error: ${text}`, 'lighthouseError');
    expect(() => parseBody(body, status)).toThrow(expect.objectContaining({ code }));
  });
});

it.each([
  [429, 'Quota exceeded.', 'rateLimitExceeded', 'quotaExceeded'],
  [403, 'Daily limit exceeded.', 'dailyLimitExceeded', 'quotaExceeded'],
  [403, 'The API is disabled.', 'accessNotConfigured', 'serverMisconfigured'],
  [400, 'API key not valid.', 'badRequest', 'serverMisconfigured'],
  [
    500,
    'Lighthouse returned error: Something went wrong.',
    'lighthouseError',
    'providerUnavailable',
  ],
])('classifies HTTP %i "%s" (%s) as %s', (status, message, reason, code) => {
  expect(() => parseBody(createErrorBody(status, message, reason), status)).toThrow(
    expect.objectContaining({ code })
  );
});
