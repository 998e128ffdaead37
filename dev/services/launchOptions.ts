import type { FakeOutcome, FakeTier } from '~/dev/billing/fakeBilling';

export const DEV_FIREBASE_APP_NAME = 'sitepano-dev';
export const SECRET_KEY_PREFIX = 'secret.';

/** What a script that drives the browser preview can set before the page loads. */
export interface LaunchOptions {
  isPanelHidden?: boolean;
  /** A SQL script that fills an in-memory database, which takes the place of the stored one. */
  databaseScript?: string;
  /** With `databaseScript`: a read whose SQL contains this text never resolves. */
  pendingRead?: string;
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
