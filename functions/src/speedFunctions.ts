import { defineSecret } from 'firebase-functions/params';

import { measureSpeedContract } from '~/contracts/speed';

import { createCallable } from './createCallable';
import { readParameter } from './readParameter';
import { measureSpeed } from './speed/measureSpeed';
import type { SpeedDependencies } from './speed/speedDependencies';

export type { SpeedDependencies };

/** Together they end before the contract's timeout, so that the app receives the cause. */
export const SPEED_TIMEOUTS = { pageSpeedTimeoutMs: 108_000, cruxTimeoutMs: 6000 };

/** A run takes 10 s or more and a device has few in flight, but a failure can return at once. */
const MAX_CALLS_PER_MINUTE = 120;

export function createProductionSpeedDependencies(): SpeedDependencies {
  const apiKey = defineSecret('PAGESPEED_API_KEY');
  return {
    ...SPEED_TIMEOUTS,
    pageSpeedBaseUrl: 'https://pagespeedonline.googleapis.com/pagespeedonline/v5',
    cruxBaseUrl: 'https://chromeuxreport.googleapis.com/v1',
    getApiKey: () => readParameter(apiKey),
    secrets: [apiKey],
  };
}

export function createSpeedFunctions(dependencies: SpeedDependencies) {
  return {
    measureSpeed: createCallable(
      measureSpeedContract,
      { maxCallsPerMinute: MAX_CALLS_PER_MINUTE, secrets: dependencies.secrets, memory: '512MiB' },
      ({ domain, strategy }) => measureSpeed(dependencies, domain, strategy)
    ),
  };
}
