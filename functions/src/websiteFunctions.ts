import { auditSiteContract } from '~/contracts/audit';
import { detectPlatformContract } from '~/contracts/platform';
import { checkSslContract } from '~/contracts/ssl';

import { auditSite } from './audit/auditSite';
import { createCallable } from './createCallable';
import { publicNetwork } from './http/network';
import { detectPlatform } from './platform/detectPlatform';
import { checkSsl } from './ssl/checkSsl';
import { DEFAULT_TIMEOUTS } from './website/limits';
import { getHomeUrl } from './website/visitHome';
import type { WebsiteDependencies } from './website/websiteClient';

export type { WebsiteDependencies };

/** Parsing holds whole pages in memory and blocks the thread, so an instance takes few calls. */
const PARSING_OPTIONS = { memory: '2GiB', concurrency: 4 } as const;

export function createProductionWebsiteDependencies(): WebsiteDependencies {
  return { network: publicNetwork, timeouts: DEFAULT_TIMEOUTS };
}

export function createWebsiteFunctions(dependencies: WebsiteDependencies) {
  return {
    auditSite: createCallable(
      auditSiteContract,
      { ...PARSING_OPTIONS, maxCallsPerMinute: 120 },
      ({ domain }, { sendProgress, signal }) =>
        auditSite(dependencies, getHomeUrl(domain), { onProgress: sendProgress, signal })
    ),
    checkSsl: createCallable(checkSslContract, { maxCallsPerMinute: 1200 }, ({ domain }) =>
      checkSsl(dependencies, getHomeUrl(domain))
    ),
    detectPlatform: createCallable(
      detectPlatformContract,
      { ...PARSING_OPTIONS, maxCallsPerMinute: 300 },
      async ({ domain }) => ({ platform: await detectPlatform(dependencies, getHomeUrl(domain)) })
    ),
  };
}
