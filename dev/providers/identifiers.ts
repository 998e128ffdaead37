import type { Engine } from '~/contracts/engine';

/** Holds the sample sites. */
export const DEFAULT_ACCOUNT_ID = 'default';
/** Holds 40 sites. */
export const AGENCY_ACCOUNT_ID = 'agency';

export const OAUTH_CLIENT_ID = 'stand-in-client';
export const OAUTH_CLIENT_SECRET = 'stand-in-client-secret';

export const BING_KEY_PREFIX = 'bing-key-';

export function getBingApiKey(accountId: string): string {
  return BING_KEY_PREFIX + accountId;
}

/** The ID under which `engine` lists one of an account's `domains`. */
export function getPropertyId(engine: Engine, domain: string): string {
  const propertyIds = {
    google: `sc-domain:${domain}`,
    bing: `https://${domain}/`,
    yandex: `https:${domain}:443`,
  };
  return propertyIds[engine];
}
