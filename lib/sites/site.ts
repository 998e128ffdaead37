import type { Platform } from '~/contracts/platform';

export const MAX_DISPLAY_NAME_LENGTH = 80;

export interface Site {
  id: string;
  /** Lowercase punycode. Show it through `getDisplayDomain`. */
  domain: string;
  displayName: string | null;
  platform: Platform;
  createdAtMs: number;
  sortOrder: number;
}
