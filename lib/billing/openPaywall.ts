import { router } from 'expo-router';

import type { LimitReason } from './limits';

/** `navigate` keeps a double tap from stacking two Paywalls. */
export function openPaywall(reason?: LimitReason): void {
  router.navigate({ pathname: '/paywall', params: reason ? { reason } : {} });
}
