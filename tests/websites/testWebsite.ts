import { once } from 'node:events';

import { auditSiteContract } from '~/contracts/audit';
import { createWebsiteServerNetwork } from '~/dev/websites/networks';
import { renderSitemap } from '~/dev/websites/renderSite';
import { createFileReply, sendRoute } from '~/dev/websites/website';
import { startWebsiteServer } from '~/dev/websites/websiteServer';
import { auditSite } from '~/functions/src/audit/auditSite';
import { createFindings } from '~/functions/src/audit/createFindings';
import { runPageChecks } from '~/functions/src/audit/runChecks';
import { DEFAULT_TIMEOUTS } from '~/functions/src/website/limits';
import { readResource } from '~/functions/src/website/resource';
import { addCleanup } from '~/tests/support/cleanups';

export const HOST = 'site.example';
export const ORIGIN = `https://${HOST}`;
export const TITLE = 'A title of the right length';
export const DESCRIPTION = 'A description that is long enough to pass, and no longer than that.';
export const HTTP_ORIGIN = `http://${HOST}`;
export const SITEMAP = createFileReply('application/xml', renderSitemap([`${ORIGIN}/`]));
/** Long enough for a loopback request on a busy machine, short enough to wait for. */
export const SHORT_TIMEOUTS = { pageTimeoutMs: 1500 };

/** Never reached, however busy the machine is. */
const PARSE_TIMEOUT_MS = 30_000;

/** A page that passes every check. Each part replaces its default markup. */
export function createPage({
  path = '/',
  title = `<title>${TITLE}</title>`,
  description = `<meta name="description" content="${DESCRIPTION}">`,
  canonical = `<link rel="canonical" href="${ORIGIN}${path}">`,
  head = '',
  heading = '<h1>Heading</h1>',
  body = '',
  links = [],
} = {}) {
  const anchors = links.map((href) => `<a href="${href}">Link</a>`).join('');
  return `<!doctype html><html><head>${head}${title}${description}${canonical}</head><body>${heading}${body}${anchors}</body></html>`;
}

export function listPaths(count) {
  return Array.from({ length: count }, (_, index) => `/p${index}`);
}

export function createTextFile(text) {
  return createFileReply('text/plain', text);
}

/** Answers with each route in turn, and then keeps to the last. */
export function createSequence(...routes) {
  return (request, response) =>
    sendRoute(routes.length > 1 ? routes.shift() : routes[0], request, response);
}

/** Serves `websites` by hostname, over healthy defaults. Any other hostname does not resolve. */
export async function serveWebsites(websites, timeouts = {}) {
  const defaultRoutes = {
    '/': createPage(),
    '/robots.txt': createTextFile('User-agent: *\nDisallow:'),
    '/sitemap.xml': SITEMAP,
  };
  const traffic = { urls: [], activeCount: 0, maxActiveCount: 0 };
  const server = await startWebsiteServer({
    findWebsite: (hostname) =>
      websites[hostname] && {
        ...websites[hostname],
        routes: { ...defaultRoutes, ...websites[hostname].routes },
      },
    onRequest(url, response) {
      traffic.urls.push(url);
      traffic.maxActiveCount = Math.max(traffic.maxActiveCount, ++traffic.activeCount);
      response.on('close', () => traffic.activeCount--);
    },
  });
  addCleanup(server.close);

  const serverNetwork = createWebsiteServerNetwork(server);
  const resolveEndpoint = async (url) => {
    if (websites[url.hostname]) return serverNetwork.resolveEndpoint(url);
    throw Object.assign(new Error('No such host.'), { code: 'ENOTFOUND' });
  };
  const dependencies = {
    network: { resolveEndpoint },
    timeouts: {
      ...DEFAULT_TIMEOUTS,
      retryDelayMs: 1,
      parseTimeoutMs: PARSE_TIMEOUT_MS,
      ...timeouts,
    },
  };
  return { dependencies, traffic, ports: server.ports };
}

/** Starts any kind of server on a free loopback port and returns the port. */
export async function listenOnLoopback(server) {
  const sockets = [];
  server.on('connection', (socket) => sockets.push(socket.on('error', () => {})));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => {
    sockets.forEach((socket) => socket.destroy());
    server.close();
  });
  return server.address().port;
}

export async function auditWebsites(websites, { timeouts, url = ORIGIN } = {}) {
  const { dependencies, traffic } = await serveWebsites(websites, timeouts);
  const progress = [];
  const onProgress = (chunk) => progress.push(chunk);
  const result = await auditSite(dependencies, new URL(url), { onProgress });
  return { ...auditSiteContract.output.parse(result), traffic, progress };
}

export function auditRoutes(routes, timeouts) {
  return auditWebsites({ [HOST]: { routes } }, { timeouts });
}

/** Saves the TLS handshakes, which are most of a small audit's CPU time. */
export function auditOverHttp(routes, timeouts) {
  const website = { routes, http: 'sameRoutes', certificate: 'none' };
  return auditWebsites({ [HOST]: website }, { timeouts, url: HTTP_ORIGIN });
}

/** Reads `html` as the home page's response, without a network. */
export function readHtml(
  html,
  { status = 200, headers = {}, parseTimeoutMs = PARSE_TIMEOUT_MS } = {}
) {
  const response = {
    url: new URL(ORIGIN),
    status,
    headers: { 'content-type': ['text/html; charset=utf-8'], ...headers },
    body: { bytes: Buffer.from(html), isTruncated: false },
  };
  return readResource(response, parseTimeoutMs);
}

/** Runs the five on-page checks on a home page, without a network. */
export function checkPage(parts, headers) {
  const crawl = { home: readHtml(createPage(parts), { headers }), links: [] };
  return { findings: createFindings(runPageChecks(crawl.home, crawl), crawl) };
}

export function getFinding(result, check) {
  return result.findings.find((finding) => finding.check === check);
}

/** A check's severity followed by its reasons, such as "warn titleTooLong". */
export function getVerdict(result, check) {
  const { severity, issues } = getFinding(result, check);
  return [severity, ...issues.map(({ reason }) => reason)].join(' ');
}

export function getEvidence(result, check) {
  return getFinding(result, check).issues[0].evidence[0];
}

export function listPagePaths(result) {
  return result.pages.map(({ url }) => url.replace(ORIGIN, '').replace(HTTP_ORIGIN, ''));
}
