import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST } from '~/dev/ports';

const POLL_INTERVAL_MS = 200;

export interface DevService {
  name: string;
  /** The service counts as running when the first of these is listening. */
  ports: [number, ...number[]];
  /** Resolves once the service is ready. It runs until the command exits. */
  start(): Promise<void>;
}

/** A failure that the developer can fix. Commands print its message without a stack trace. */
export class SetupError extends Error {}

async function isPortListening(port: number): Promise<boolean> {
  const socket = net.connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortListening(port))) await sleep(POLL_INTERVAL_MS);
}

export async function listStoppedServices(services: DevService[]): Promise<DevService[]> {
  const isRunning = await Promise.all(services.map(({ ports }) => isPortListening(ports[0])));
  return services.filter((_, index) => !isRunning[index]);
}

export async function assertPortsAreFree(services: DevService[]): Promise<void> {
  for (const { name, ports } of services) {
    for (const port of ports) {
      if (!(await isPortListening(port))) continue;
      throw new SetupError(
        `Port ${port}, needed for ${name}, is in use. ` +
          `Stop the process that listens on it (lsof -i :${port} names it).`
      );
    }
  }
}
