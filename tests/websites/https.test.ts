import { DAY_MS } from '~/contracts/duration';
import { checkSslContract } from '~/contracts/ssl';
import { createRedirect } from '~/dev/websites/website';
import { checkSsl } from '~/functions/src/ssl/checkSsl';

import {
  auditWebsites,
  createPage,
  getVerdict,
  HOST,
  ORIGIN,
  serveWebsites,
  SHORT_TIMEOUTS,
} from './testWebsite';

const HTTP_ONLY = { certificate: 'none', http: 'sameRoutes' };
const TO_WWW = { '/': createRedirect(`https://www.${HOST}/`) };

async function getHttpsVerdict(website) {
  return getVerdict(await auditWebsites({ [HOST]: website }), 'https');
}

async function checkWebsites(websites, timeouts) {
  const { dependencies } = await serveWebsites(websites, timeouts);
  const result = checkSslContract.output.parse(await checkSsl(dependencies, new URL(ORIGIN)));
  const dayCount = Math.ceil((Date.parse(result.certExpiresAt) - Date.now()) / DAY_MS);
  return { ...result, dayCount };
}

describe('the HTTPS check', () => {
  it.each([301, 302, 303, 307, 308])('passes a %i redirect', async (status) => {
    expect(await getHttpsVerdict({ http: createRedirect(ORIGIN, status) })).toBe('pass');
  });

  it('passes several hops', async () => {
    const apex = { http: createRedirect(`http://www.${HOST}/`) };
    const result = await auditWebsites({ [HOST]: apex, [`www.${HOST}`]: {} });
    expect(getVerdict(result, 'https')).toBe('pass');
  });

  const metaRefresh = `<meta http-equiv="refresh" content="0;url=${ORIGIN}/">`;
  const downgrade = { http: createPage(), routes: { '/': createRedirect(`http://${HOST}/`) } };
  it.each([
    ['content over HTTP', { http: 'sameRoutes' }, 'fail httpNotRedirected'],
    ['a meta refresh to HTTPS', { http: metaRefresh }, 'fail httpNotRedirected'],
    ['a 403 over HTTP', { http: { status: 403 } }, 'fail httpError'],
    ['a downgrade', downgrade, 'fail httpsDowngrade'],
    ['a closed port 80', { http: 'closed' }, 'warn httpPortClosed'],
    ['throttling over HTTP', { http: { status: 429 } }, 'warn httpsUnverified'],
  ])('judges %s', async (_name, website, verdict) => {
    expect(await getHttpsVerdict(website)).toBe(verdict);
  });

  it.each([
    [{ expiresInDays: -1 }, 'fail certificateExpired'],
    [{ startsInDays: 1 }, 'fail certificateNotYetValid'],
    [{ chain: 'selfSigned' }, 'fail certificateSelfSigned'],
    [{ hostname: 'other.example' }, 'fail certificateWrongHost'],
    [{ chain: 'withoutIntermediate' }, 'warn certificateIncompleteChain'],
  ])('judges the certificate %j as %s', async (certificate, verdict) => {
    expect(await getHttpsVerdict({ certificate })).toBe(verdict);
  });

  it('fails an HTTP-only site and runs the other eight checks', async () => {
    const result = await auditWebsites({ [HOST]: HTTP_ONLY });
    expect([getVerdict(result, 'https'), result.score]).toEqual(['fail httpsUnavailable', 89]);
  });

  it("audits the HTTP site when HTTPS shows the host's default page", async () => {
    const website = { certificate: { hostname: 'hosting.example' }, http: createPage() };
    expect((await auditWebsites({ [HOST]: website })).pages[0].url).toBe(`http://${HOST}/`);
  });
});

describe('checkSsl', () => {
  it('reads the certificate that SNI selects', async () => {
    const result = await checkWebsites({ [HOST]: { certificate: { expiresInDays: 10 } } });
    expect(result).toMatchObject({ httpStatus: 200, certProblem: null, dayCount: 10 });
  });

  it.each([
    [{ expiresInDays: -3 }, 'expired', -3],
    [{ expiresInDays: 30, chain: 'withoutIntermediate' }, 'incompleteChain', 30],
    [{ expiresInDays: 30, chain: 'selfSigned' }, 'selfSigned', 30],
    [{ expiresInDays: 30, hostname: 'other.example' }, 'wrongHost', 30],
    [{ expiresInDays: 30, startsInDays: 1 }, 'notYetValid', 30],
    [{ expiresInDays: -3, chain: 'withoutIntermediate' }, 'expired', -3],
    [{ expiresInDays: 30, chain: 'withoutIntermediate', hostname: 'a.example' }, 'wrongHost', 30],
  ])('is reachable with the date of %j', async (certificate, certProblem, dayCount) => {
    const result = await checkWebsites({ [HOST]: { certificate } });
    expect(result).toMatchObject({ reachable: true, certProblem, dayCount });
  });

  it.each([403, 500])('is reachable with status %i', async (status) => {
    const result = await checkWebsites({ [HOST]: { routes: { '/': { status } } } });
    expect(result).toMatchObject({ reachable: true, httpStatus: status, certProblem: null });
  });

  it('reports an expired certificate behind a redirect to www', async () => {
    const www = { certificate: { expiresInDays: -3 } };
    const result = await checkWebsites({ [HOST]: { routes: TO_WWW }, [`www.${HOST}`]: www });
    expect(result.certProblem).toBe('expired');
  });

  it('keeps its own certificate when it redirects to another site', async () => {
    const result = await checkWebsites({
      [HOST]: { routes: { '/': createRedirect('https://other.example/') } },
      'other.example': { certificate: { expiresInDays: -3 } },
    });
    expect(result.certProblem).toBeNull();
  });

  it('is reachable without a certificate on an HTTP-only site', async () => {
    const result = await checkWebsites({ [HOST]: HTTP_ONLY });
    expect(result).toMatchObject({ reachable: true, certExpiresAt: null });
  });

  it('is unreachable when nothing answers', async () => {
    const website = { routes: { '/': () => {} }, http: 'closed' };
    const result = await checkWebsites({ [HOST]: website }, SHORT_TIMEOUTS);
    expect(result).toMatchObject({ reachable: false, httpStatus: null, error: 'timeout' });
  });

  it('is unreachable when the domain does not resolve', async () => {
    expect(await checkWebsites({})).toMatchObject({ reachable: false, error: 'hostNotFound' });
  });
});
