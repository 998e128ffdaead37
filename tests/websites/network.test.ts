import http from 'node:http';

import { loopbackNetwork } from '~/dev/websites/networks';
import { runOnUrl } from '~/dev/websites/urlCommand';
import { auditSite } from '~/functions/src/audit/auditSite';
import { createNetwork, isPublicAddress, PUBLIC_POLICY } from '~/functions/src/http/network';
import { checkSsl } from '~/functions/src/ssl/checkSsl';
import { DEFAULT_TIMEOUTS } from '~/functions/src/website/limits';

import { createPage, listenOnLoopback, serveWebsites, TITLE } from './testWebsite';

const LOOPBACK = { address: '127.0.0.1', family: 4 };

async function startCountingServer(headers = {}, status = 200) {
  const counter = { connectionCount: 0 };
  const server = http.createServer((_request, response) =>
    response.writeHead(status, { 'content-type': 'text/html', ...headers }).end(createPage())
  );
  server.on('connection', () => counter.connectionCount++);
  return Object.assign(counter, { port: await listenOnLoopback(server) });
}

const runAudit = (network, url) => auditSite({ network, timeouts: DEFAULT_TIMEOUTS }, new URL(url));

describe('isPublicAddress', () => {
  it.each([
    ...['127.0.0.1', '0.0.0.0', '10.0.0.1', '172.16.0.1', '192.168.1.1', '169.254.0.1'],
    ...['100.64.0.1', '198.18.0.1', '192.0.2.1', '224.0.0.1', '255.255.255.255'],
    ...['::', '::1', '::7f00:1', '::ffff:10.0.0.1', 'fe80::1', 'fc00::1', 'fec0::1', 'ff02::1'],
    ...['64:ff9b::a00:1', '2002:a00:1::1', '2001:db8::1'],
  ])('refuses %s', (address) => {
    expect(isPublicAddress(address)).toBe(false);
  });

  it.each(['93.184.216.34', '172.32.0.1', '2606:2800:220:1::1'])('accepts %s', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });
});

describe('the address guard', () => {
  // Any port is allowed here, so that only the address rule stands before the test's own server.
  const guardedNetwork = createNetwork({ ...PUBLIC_POLICY, isPortAllowed: () => true });
  const NOT_PUBLIC = { code: 'siteAddressNotPublic' };

  it.each(['127.0.0.1', '2130706433', '[::ffff:127.0.0.1]', 'localhost'])(
    'does not connect to %s',
    async (host) => {
      const server = await startCountingServer();
      const audit = runAudit(guardedNetwork, `http://${host}:${server.port}`);
      await expect(audit).rejects.toMatchObject(NOT_PUBLIC);
      expect(server.connectionCount).toBe(0);
    }
  );

  it('checks the target of a redirect', async () => {
    const target = await startCountingServer();
    const entry = await startCountingServer({ location: `http://127.0.0.1:${target.port}/` }, 302);
    const resolveEndpoint = (url) =>
      (url.port === String(entry.port) ? loopbackNetwork : guardedNetwork).resolveEndpoint(url);
    const audit = runAudit({ resolveEndpoint }, `http://127.0.0.1:${entry.port}`);
    await expect(audit).rejects.toMatchObject(NOT_PUBLIC);
    expect(target.connectionCount).toBe(0);
  });

  it('allows only ports 80 and 443', () => {
    expect([22, 80, 443, 8080].filter(PUBLIC_POLICY.isPortAllowed)).toEqual([80, 443]);
  });

  it('keeps only the public addresses of a name', async () => {
    const publicAddress = { address: '93.184.216.34', family: 4 };
    const lookUpAddresses = async () => [LOOPBACK, publicAddress];
    const network = createNetwork({ ...PUBLIC_POLICY, lookUpAddresses });
    const { addresses } = await network.resolveEndpoint(new URL('https://site.example'));
    expect(addresses).toEqual([publicAddress]);
  });

  it('falls back to IPv4 when the IPv6 address does not answer', async () => {
    const { port } = await startCountingServer();
    const addresses = [{ address: '::1', family: 6 }, LOOPBACK];
    const network = { resolveEndpoint: async () => ({ addresses, port }) };
    expect((await runAudit(network, `http://site.example:${port}`)).pages[0].title).toBe(TITLE);
  });
});

describe('the URL commands', () => {
  it('audit a loopback URL with a port and a path', async () => {
    const url = `http://localhost:${(await startCountingServer()).port}/shop?page=2`;
    expect(await runOnUrl(auditSite, url)).toMatchObject({ url, pages: [{ url, title: TITLE }] });
  });

  it('check a loopback URL without TLS', async () => {
    const url = `http://127.0.0.1:${(await startCountingServer()).port}`;
    expect(await runOnUrl(checkSsl, url)).toMatchObject({ reachable: true, certExpiresAt: null });
  });

  it('check a loopback URL whose authority is unknown', async () => {
    const { ports } = await serveWebsites({ localhost: {} });
    expect(await runOnUrl(checkSsl, `https://localhost:${ports.https}`)).toMatchObject({
      reachable: true,
      certProblem: 'untrusted',
    });
  });

  it('report an argument that is not a web address', async () => {
    expect(await runOnUrl(auditSite, 'ftp://a')).toMatchObject({ error: 'invalidInput' });
  });

  it('resolve nothing but loopback for a loopback URL', async () => {
    const endpoint = loopbackNetwork.resolveEndpoint(new URL('https://site.example'));
    await expect(endpoint).rejects.toMatchObject({ fetchError: 'addressNotPublic' });
  });
});
