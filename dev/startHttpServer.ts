import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A `port` of 0 takes a free one. */
export async function startHttpServer(
  handleRequest: RequestListener,
  { port, host }: { port: number; host: string }
) {
  // Only the client closes an idle socket. A test that is busy loading modules would miss the
  // server's close, and send its next request on that socket.
  const server = createServer({ keepAliveTimeout: 0 }, handleRequest);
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
