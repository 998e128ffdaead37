import os from 'node:os';

import { assertPortsAreFree, listStoppedServices, SetupError, type DevService } from './devService';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface Resource {
  close(): unknown;
}

const resources: Resource[] = [];
let closing: Promise<unknown> | undefined;

/** Closes `resource` when the command ends, fails or is interrupted. */
export function closeOnExit(resource: Resource): void {
  resources.push(resource);
}

async function exit(exitCode: number): Promise<never> {
  await (closing ??= Promise.allSettled(resources.map((resource) => resource.close())));
  process.exit(exitCode);
}

/** Runs a command's `main`, closes what it started, and exits with the code that it resolves to. */
export function runCommand(main: () => Promise<number>): void {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => void exit(128 + os.constants.signals[signal]));
  }
  main().then(exit, (error: unknown) => {
    if (!closing) console.error(error instanceof SetupError ? error.message : error);
    return exit(1);
  });
}

export async function startServices(services: DevService[]): Promise<void> {
  await assertPortsAreFree(services);
  await Promise.all(
    services.map((service) => {
      console.log(`Starting ${service.name}…`);
      return service.start();
    })
  );
}

/** Starts those of `services` that `npm run dev` is not serving already. */
export async function ensureServices(services: DevService[]): Promise<void> {
  await startServices(await listStoppedServices(services));
}
