const OAUTH_RETURN_PATTERN = /(^|\/)oauth\/?([?#]|$)/;

/**
 * Android delivers the OAuth return as a link too. A running app stays on its screen while the
 * browser session consumes it. After a cold start the PKCE verifier is gone and the code is
 * useless, so the user lands where the connection can be started again.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!OAUTH_RETURN_PATTERN.test(path)) return path;
  return initial ? '/settings/connections' : null;
}
