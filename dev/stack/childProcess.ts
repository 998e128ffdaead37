import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { SetupError } from './devService';
import { LOG_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { closeOnExit } from './runCommand';

const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 200;
const ERROR_LOG_LINE_COUNT = 20;

interface ProcessOptions {
  command: string;
  args: string[];
  env?: Record<string, string>;
}

interface BackgroundOptions extends ProcessOptions {
  logFileName: string;
  /** The output that tells that the process is ready. */
  readyText: string;
}

/** Runs a process on this terminal and resolves to its exit code. */
export async function runInForeground({ command, args, env }: ProcessOptions): Promise<number> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  closeOnExit({ close: () => child.kill() });
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Starts a server process that runs until the command exits, and resolves once it is ready. */
export async function startInBackground(options: BackgroundOptions): Promise<void> {
  const { command, args, env, logFileName, readyText } = options;
  const logPath = path.join(LOG_DIRECTORY, logFileName);
  fs.mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logDescriptor = fs.openSync(logPath, 'w');

  // Detached, so that Ctrl-C reaches it once: on a second signal the Firebase CLI leaves Java running.
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  const exited = once(child, 'exit');
  closeOnExit({
    async close() {
      child.kill('SIGINT');
      await Promise.race([exited, sleep(STOP_TIMEOUT_MS)]);
      child.kill('SIGKILL');
    },
  });

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  for (;;) {
    const log = fs.readFileSync(logPath, 'utf8');
    if (log.includes(readyText)) return;
    if (child.exitCode !== null || child.signalCode !== null || Date.now() > deadlineMs) {
      const lastLines = log.split('\n').slice(-ERROR_LOG_LINE_COUNT).join('\n');
      throw new SetupError(`${command} did not start. The end of ${logPath}:\n${lastLines}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
