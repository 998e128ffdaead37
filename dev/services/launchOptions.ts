import type { FakeOutcome, FakeTier } from '~/dev/billing/fakeBilling';

export const DEV_FIREBASE_APP_NAME = 'sitepano-dev';
export const SECRET_KEY_PREFIX = 'secret.';

/** What a script that drives the browser preview can set before the page loads. */
export interface LaunchOptions {
  isPanelHidden?: boolean;
  /** A SQLite file to open in memory, in place of the stored database. */
  databaseBase64?: string;
  isOffline?: boolean;
  clockOffsetMs?: number;
  tier?: FakeTier;
  purchaseOutcome?: FakeOutcome;
  /** What the image picker returns, in place of a file dialog. */
  pickedImage?: string | null;
}

declare global {
  var sitepanoLaunchOptions: LaunchOptions | undefined;
}
