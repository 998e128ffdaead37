import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than a client's idle timeout, so the server never closes a socket about to be reused. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** A `port` of 0 takes a free one. */
export async function startHttpServer(
  handleRequest: RequestListener,
  { port, host }: { port: number; host: string }
) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handleRequest);
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close(): Promise<void> {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
