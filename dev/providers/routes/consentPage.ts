import type { OAuthEngine } from '~/contracts/oauth';

import { AGENCY_ACCOUNT_ID, DEFAULT_ACCOUNT_ID } from '../identifiers';

const PRODUCT_NAMES: Record<OAuthEngine, string> = {
  google: 'Google Search Console',
  yandex: 'Yandex Webmaster',
};

/** The form posts to the page's own URL, so no request value is written into the HTML. */
export function renderConsentPage(engine: OAuthEngine): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in sign-in</title>
<style>
  body { font: 16px/1.4 system-ui, sans-serif; margin: 0 auto; max-width: 420px; padding: 24px; }
  aside { background: #fff0cb; border-radius: 8px; color: #875000; padding: 12px; }
  input, button { box-sizing: border-box; font: inherit; margin-top: 8px; padding: 12px; width: 100%; }
</style>
<aside>Development stand-in. This is not ${PRODUCT_NAMES[engine]}; its figures are generated.</aside>
<h1>Let Sitepano read your search data?</h1>
<form method="post">
  <label>Account <input name="account" value="${DEFAULT_ACCOUNT_ID}" autocapitalize="none"></label>
  <p><b>${DEFAULT_ACCOUNT_ID}</b> holds the sample sites, <b>${AGENCY_ACCOUNT_ID}</b> holds 40 sites.</p>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
</form>
</html>`;
}
