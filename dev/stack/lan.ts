import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from '~/dev/ports';

import { SetupError } from './devService';
import { closeOnExit } from './runCommand';

export function findLanAddress(): string {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new SetupError('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

/** Makes the service that listens on loopback at `port` reachable at `lanAddress` too. */
export async function forwardPort(lanAddress: string, port: number): Promise<void> {
  const server = net.createServer((client) => {
    pipeline(client, net.connect(port, LOOPBACK_HOST), client, () => client.destroy());
  });
  await once(server.listen(port, lanAddress), 'listening');
  closeOnExit(server);
}
