import type { HttpResponse } from '../http/httpSession';
import type { Page } from './readPage';

// AWS WAF and SiteGround challenge with 202; 430 is Shopify's and 999 LinkedIn's refusal.
const BLOCKING_STATUSES = [202, 429, 430, 999];
const CHALLENGE_HEADERS = ['cf-mitigated', 'x-vercel-mitigated', 'x-amzn-waf-action', 'sg-captcha'];
const CHALLENGE_TITLE =
  /^(?:just a moment|bir dakika lütfen|one moment, please|attention required! \| cloudflare|checking your browser.*|vercel security checkpoint|ddos-guard|sucuri website firewall.*|pardon our interruption|client challenge|robot challenge screen|access to this page has been denied|508 resource limit is reached|your access to this site has been limited.*|access denied \| .* used cloudflare to restrict access(?: \| .*)?|making sure you're not a bot!)[.…]*$/i;
// Normal pages load some vendors' scripts too, so these count only on an error or an empty page.
const CHALLENGE_MARKUP =
  /_cf_chl_opt|captcha-delivery\.com|_Incapsula_Resource\?(?:SWUDNSAI|CWUDNSAI)|Incapsula incident|sucuri_cloudproxy_js|px-captcha|errors(?:\.|&#46;)edgesuite/;
const MAX_CHALLENGE_BYTES = 32 * 1024;

/** Whether throttling or a bot challenge answered in place of the site. */
export function isBlockedResponse({ status, headers, body }: HttpResponse, page: Page | null) {
  if (BLOCKING_STATUSES.includes(status)) return true;
  if (status === 503 && headers['retry-after']) return true;
  if (CHALLENGE_HEADERS.some((name) => headers[name])) return true;
  if (!page || status === 404 || status === 410) return false;

  const hasContent = !page.hasSparseText && page.links.length > 2;
  if (status < 400 && (hasContent || page.descriptions.length > 0)) return false;
  return (
    CHALLENGE_TITLE.test(page.titles[0] ?? '') ||
    CHALLENGE_MARKUP.test(body.bytes.toString('latin1', 0, MAX_CHALLENGE_BYTES))
  );
}
