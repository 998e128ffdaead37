import { AppError, getErrorCode } from '~/contracts/errors';
import { parseHttpUrl } from '~/functions/src/http/url';
import { DEFAULT_TIMEOUTS } from '~/functions/src/website/limits';
import type { WebsiteDependencies } from '~/functions/src/websiteFunctions';

import { devNetwork, isLoopbackUrl, loopbackNetwork } from './networks';

type UrlOperation = (dependencies: WebsiteDependencies, url: URL) => Promise<object>;

/** The line that a command prints for `argument`, which is a URL or a bare domain. */
export async function runOnUrl(operation: UrlOperation, argument: string): Promise<object> {
  const startMs = performance.now();
  try {
    const url = parseHttpUrl(argument.includes('://') ? argument : `https://${argument.trim()}`);
    if (!url) throw new AppError('invalidInput', 'The argument is not an HTTP(S) URL.');
    const network = isLoopbackUrl(url) ? loopbackNetwork : devNetwork;
    const result = await operation({ network, timeouts: DEFAULT_TIMEOUTS }, url);
    const durationMs = Math.round(performance.now() - startMs);
    const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
    return { url: argument, durationMs, peakMemoryMb, ...result };
  } catch (error) {
    return { url: argument, error: getErrorCode(error), message: String(error) };
  }
}

/** Runs `operation` on each command-line argument in turn, and prints one JSON line for each. */
export async function runUrlCommand(commandName: string, operation: UrlOperation) {
  const urlArguments = process.argv.slice(2);
  if (urlArguments.length === 0) {
    console.error(`Usage: npm run -s ${commandName} -- URL...`);
    process.exitCode = 2;
  }
  for (const argument of urlArguments) {
    console.log(JSON.stringify(await runOnUrl(operation, argument)));
  }
}
