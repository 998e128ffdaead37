import { getLinkingURL } from 'expo-linking';

import { isOAuthRunning } from '~/lib/connections/connectWithOAuth';
import { parseOAuthReturn } from '~/lib/connections/finishOAuth';

const OAUTH_RETURN_PATTERN = /(^|\/)oauth\/?([?#]|$)/;

/**
 * Android delivers the OAuth return as a link too. The app stays on its screen while a browser
 * session waits for that link, and otherwise opens the screen that finishes the sign-in.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  // Android restores an ended app with its original intent, which the router reports as `path`. The
  // link follows before the router listens, and only expo-linking records it.
  const url = (initial && getLinkingURL()) || path;
  if (!OAUTH_RETURN_PATTERN.test(url)) return path;
  if (!initial && isOAuthRunning()) return null;
  return `/connect/return?${new URLSearchParams(parseOAuthReturn(url))}`;
}
