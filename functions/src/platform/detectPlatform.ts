import type { Platform } from '~/contracts/platform';

import { getHomeTimeoutMs, visitHome } from '../website/visitHome';
import { runWithClient, type Visit, type WebsiteDependencies } from '../website/websiteClient';
import { matchPlatformHeaders } from './matchPlatform';

/** Headers outrank markup, and name the platform even on a password page or an error. */
export function getVisitPlatform({ resource }: Visit): Platform {
  if (!resource) return 'unknown';
  return matchPlatformHeaders(resource.headers) ?? resource.page?.markupPlatform ?? 'unknown';
}

export function detectPlatform(dependencies: WebsiteDependencies, url: URL): Promise<Platform> {
  const timeoutMs = getHomeTimeoutMs(dependencies.timeouts);
  return runWithClient({ ...dependencies, timeoutMs }, async (client) =>
    getVisitPlatform(await visitHome(client, url))
  );
}
