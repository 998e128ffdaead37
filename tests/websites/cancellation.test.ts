import { createWebsiteFunctions } from '~/functions/src/websiteFunctions';
import { waitUntil } from '~/tests/support/waitUntil';

import { createPage, HOST, listPaths, serveWebsites } from './testWebsite';

/** Longer than the test may run, so that only the disconnection can end the audit. */
const TIMEOUTS = { pageTimeoutMs: 600_000, auditTimeoutMs: 600_000 };

async function startAudit(signal) {
  const links = listPaths(20);
  const silentRoutes = Object.fromEntries(links.map((path) => [path, () => {}]));
  const routes = { '/': createPage({ links }), ...silentRoutes };
  const { dependencies, traffic } = await serveWebsites({ [HOST]: { routes } }, TIMEOUTS);
  const call = createWebsiteFunctions(dependencies).auditSite.run(
    { auth: { uid: 'user' }, data: { domain: HOST } },
    { signal, sendChunk: async () => true }
  );
  return { traffic, settlement: Promise.allSettled([call]) };
}

describe('an audit whose caller disconnects', () => {
  it('closes its open requests and sends none of the queued ones', async () => {
    const controller = new AbortController();
    const { traffic, settlement } = await startAudit(controller.signal);
    const countLinkRequests = () => traffic.urls.filter((url) => /\/p\d+$/.test(url)).length;
    await waitUntil(() => expect(countLinkRequests()).toBe(10));

    controller.abort();
    await settlement;

    await waitUntil(() => expect(traffic.activeCount).toBe(0));
    expect(countLinkRequests()).toBe(10);
  });

  it('sends no request when that happened before it began', async () => {
    const { traffic, settlement } = await startAudit(AbortSignal.abort());

    await settlement;

    expect(traffic.urls).toEqual([]);
  });
});
