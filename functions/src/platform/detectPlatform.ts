import type { Platform } from '~/contracts/platform';

import { visitHome } from '../website/visitHome';
import { runWithClient, type Visit, type WebsiteDependencies } from '../website/websiteClient';
import { matchPlatformHeaders } from './matchPlatform';

/** Headers outrank markup, and name the platform even on a password page or an error. */
export function getVisitPlatform({ resource }: Visit): Platform {
  if (!resource) return 'unknown';
  return matchPlatformHeaders(resource.headers) ?? resource.page?.markupPlatform ?? 'unknown';
}

export function detectPlatform(dependencies: WebsiteDependencies, url: URL): Promise<Platform> {
  return runWithClient(dependencies, 2 * dependencies.timeouts.pageTimeoutMs, async (client) =>
    getVisitPlatform(await visitHome(client, url))
  );
}
