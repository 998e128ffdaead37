import { measureSpeedContract } from '~/contracts/speed';
import { createDevSpeedDependencies } from '~/dev/functions/speedDependencies';
import { LOOPBACK_HOST } from '~/dev/ports';
import { setSpeedMode, SPEED_API_KEY } from '~/dev/speed/client';
import { startSpeedServer } from '~/dev/speed/server';
import { startHttpServer } from '~/dev/startHttpServer';
import { addCleanup } from '~/tests/support/cleanups';

import { createProductionSpeedDependencies } from '../speedFunctions';
import { measureSpeed } from './measureSpeed';

const FREE_ADDRESS = { port: 0, host: LOOPBACK_HOST };

let server;
let fetchSpy;
let warningSpy;

beforeEach(async () => {
  server = await startSpeedServer(FREE_ADDRESS);
  addCleanup(server.close);
  fetchSpy = jest.spyOn(globalThis, 'fetch');
  warningSpy = jest
    .spyOn(jest.requireActual('firebase-functions/logger'), 'warn')
    .mockImplementation();
  addCleanup(() => jest.restoreAllMocks());
});

function measureDomain(domain, { strategy = 'mobile', ...overrides } = {}) {
  return measureSpeed(
    { ...createDevSpeedDependencies(server.url), ...overrides },
    domain,
    strategy
  );
}

const listRequestedUrls = () => fetchSpy.mock.calls.map(([url]) => url);

it('returns the score, five lab metrics, field data and three improvements', async () => {
  const result = measureSpeedContract.output.parse(await measureDomain('lunaceramics.example'));

  expect(result).toEqual({
    url: 'https://lunaceramics.example/',
    score: 82,
    lab: { lcp: 3100, cls: 0.02, fcp: 1400, tbt: 240, speedIndex: 2900 },
    field: {
      status: 'available',
      metrics: { lcp: 2300, cls: 0.04, inp: 160 },
      period: { startDay: expect.any(String), endDay: expect.any(String) },
    },
    improvements: [
      expect.objectContaining({ auditId: 'image-delivery-insight' }),
      expect.objectContaining({ auditId: 'render-blocking-insight' }),
      expect.objectContaining({ auditId: 'unused-javascript' }),
    ],
  });
});

it('asks both APIs for the desktop figures', async () => {
  const { score, field } = await measureDomain('lunaceramics.example', { strategy: 'desktop' });
  expect([score, field.metrics.lcp]).toEqual([94, 920]);
});

it('tests the HTTP address of a site that refuses HTTPS', async () => {
  expect((await measureDomain('httponly.example')).url).toBe('http://httponly.example/');
});

it('returns a null score when Lighthouse found no LCP', async () => {
  const { score, lab } = await measureDomain('noscore.example');
  expect([score, lab.lcp, lab.fcp]).toEqual([null, null, 1400]);
});

describe('field data', () => {
  it('is insufficient when CrUX answers 404', async () => {
    expect((await measureDomain('northside.example')).field).toEqual({ status: 'insufficient' });
  });

  it('is queried with the origin of the final URL', async () => {
    expect((await measureDomain('redirecting.example')).field.status).toBe('available');
  });

  it('leaves a missing INP null instead of using a lab figure', async () => {
    const { field } = await measureDomain('noinp.example');
    expect(field.metrics).toEqual({ lcp: 2300, cls: 0.04, inp: null });
  });

  it('keeps the lab result when CrUX fails', async () => {
    const { score, field } = await measureDomain('cruxdown.example');
    expect([score, field]).toEqual([82, { status: 'failed' }]);
  });

  it('logs a CrUX failure without the domain', async () => {
    await measureDomain('cruxdown.example');
    expect(warningSpy.mock.calls).toEqual([[expect.not.stringContaining('cruxdown')]]);
  });

  it('keeps the lab result when CrUX never answers', async () => {
    const silentServer = await startHttpServer(() => undefined, FREE_ADDRESS);
    addCleanup(silentServer.close);
    const overrides = { cruxBaseUrl: silentServer.url, cruxTimeoutMs: 20 };
    expect((await measureDomain('northside.example', overrides)).score).toBe(58);
  });

  it("falls back to PageSpeed's copy, whose CLS is in hundredths", async () => {
    expect((await measureDomain('cruxfallback.example')).field).toEqual({
      status: 'available',
      metrics: { lcp: 2300, cls: 0.04, inp: 160 },
      period: null,
    });
  });
});

describe('failures', () => {
  it.each([
    ['down.example', 'siteUnreachable'],
    ['nodns.example', 'siteNotFound'],
    ['blocked.example', 'siteBlocked'],
    ['expired.example', 'siteCertificateInvalid'],
    ['blank.example', 'pageNotRendered'],
    ['quota.example', 'quotaExceeded'],
    ['malformed.example', 'providerResponseInvalid'],
  ])('rejects %s with %s, without naming the domain', async (domain, code) => {
    await expect(measureDomain(domain)).rejects.toMatchObject({
      code,
      message: expect.not.stringContaining(domain),
    });
  });

  it('retries HTTP 500 exactly once', async () => {
    await expect(measureDomain('lighthousedown.example')).rejects.toMatchObject({
      code: 'providerUnavailable',
    });
    expect(listRequestedUrls()).toHaveLength(2);
  });

  it('returns the result of a retry that succeeds', async () => {
    fetchSpy.mockResolvedValueOnce(new Response('{}', { status: 500 }));
    expect((await measureDomain('lunaceramics.example')).score).toBe(82);
  });

  it('rejects with timeout when PageSpeed is too slow', async () => {
    await expect(
      measureDomain('delay-60000.example', { pageSpeedTimeoutMs: 100 })
    ).rejects.toMatchObject({ code: 'timeout' });
  });

  it('rejects every domain in the quota mode', async () => {
    await setSpeedMode('quota', server.url);
    await expect(measureDomain('trailnotes.example')).rejects.toMatchObject({
      code: 'quotaExceeded',
    });
  });
});

describe('the API key', () => {
  it('is in no URL', async () => {
    await measureDomain('lunaceramics.example');
    const withoutKey = expect.not.stringContaining(SPEED_API_KEY);
    expect(listRequestedUrls()).toEqual([withoutKey, withoutKey]);
  });

  it('is not quoted when it is refused', async () => {
    await expect(
      measureDomain('lunaceramics.example', { getApiKey: () => 'refused-key' })
    ).rejects.toMatchObject({
      code: 'serverMisconfigured',
      message: expect.not.stringContaining('refused-key'),
    });
  });

  it('is named when its secret is not set', () => {
    expect(() => createProductionSpeedDependencies().getApiKey()).toThrow('PAGESPEED_API_KEY');
  });
});
