import type { CertificateProblem } from './ssl';

/**
 * Every reason a check can warn or fail for, with its check, its severity and the kind of evidence
 * it carries. Within a check, the most important reason comes first.
 */
export const AUDIT_REASONS = {
  // No title element, or the first one is blank.
  titleMissing: { check: 'title', severity: 'fail', evidence: 'page' },
  // Under TITLE_LENGTH.min characters.
  titleTooShort: { check: 'title', severity: 'warn', evidence: 'text' },
  // Over TITLE_LENGTH.max characters.
  titleTooLong: { check: 'title', severity: 'warn', evidence: 'text' },
  // Several title elements.
  titleMultiple: { check: 'title', severity: 'warn', evidence: 'count' },
  // Absent from a page that scripts fill in.
  titleNeedsJavaScript: { check: 'title', severity: 'warn', evidence: 'page' },
  // Not found in a page that could only be read in part.
  titleUnverified: { check: 'title', severity: 'warn', evidence: 'page' },

  // No description tag, or only blank ones.
  metaMissing: { check: 'meta', severity: 'fail', evidence: 'page' },
  // Under DESCRIPTION_LENGTH.min characters.
  metaTooShort: { check: 'meta', severity: 'warn', evidence: 'text' },
  // Over DESCRIPTION_LENGTH.max characters.
  metaTooLong: { check: 'meta', severity: 'warn', evidence: 'text' },
  // Several description tags.
  metaMultiple: { check: 'meta', severity: 'warn', evidence: 'count' },
  // The tag is in the body.
  metaOutsideHead: { check: 'meta', severity: 'warn', evidence: 'page' },
  // Absent from a page that scripts fill in.
  metaNeedsJavaScript: { check: 'meta', severity: 'warn', evidence: 'page' },
  // Not found in a page that could only be read in part.
  metaUnverified: { check: 'meta', severity: 'warn', evidence: 'page' },

  // No H1.
  h1Missing: { check: 'headings', severity: 'fail', evidence: 'page' },
  // Two or more H1s.
  h1Multiple: { check: 'headings', severity: 'fail', evidence: 'count' },
  // The only H1 has no text and no image alt.
  h1Empty: { check: 'headings', severity: 'warn', evidence: 'page' },
  // Absent from a page that scripts fill in.
  h1NeedsJavaScript: { check: 'headings', severity: 'warn', evidence: 'page' },
  // Not found in a page that could only be read in part.
  h1Unverified: { check: 'headings', severity: 'warn', evidence: 'page' },

  // More than half of a page's images have no alt text.
  altMostMissing: { check: 'alt', severity: 'fail', evidence: 'images' },
  // Some of a page's images, at most half, have no alt text.
  altSomeMissing: { check: 'alt', severity: 'warn', evidence: 'images' },

  // Neither a canonical link element nor a Link header.
  canonicalMissing: { check: 'canonical', severity: 'fail', evidence: 'page' },
  // The href is absent or blank.
  canonicalEmpty: { check: 'canonical', severity: 'fail', evidence: 'page' },
  // The href has no scheme or host. `value` is the href.
  canonicalRelative: { check: 'canonical', severity: 'fail', evidence: 'value' },
  // The href is not an HTTP(S) URL. `value` is the href.
  canonicalInvalid: { check: 'canonical', severity: 'fail', evidence: 'value' },
  // The page names different canonical URLs.
  canonicalConflicting: { check: 'canonical', severity: 'fail', evidence: 'count' },
  // The link is written in the head after an element that ends it. `value` is that tag's name.
  canonicalAfterHeadEnded: { check: 'canonical', severity: 'fail', evidence: 'value' },
  // The link is only in the body. `value` is the href.
  canonicalInBody: { check: 'canonical', severity: 'fail', evidence: 'value' },
  // The crawl found the target broken. `value` is the href.
  canonicalTargetBroken: { check: 'canonical', severity: 'warn', evidence: 'value' },
  // The target is on another domain. `value` is the href.
  canonicalOtherDomain: { check: 'canonical', severity: 'warn', evidence: 'value' },
  // An inner page names the home page. `value` is the href.
  canonicalPointsToHome: { check: 'canonical', severity: 'warn', evidence: 'value' },
  // An HTTPS page names an http: URL. `value` is the href.
  canonicalInsecure: { check: 'canonical', severity: 'warn', evidence: 'value' },
  // Absent from a page that scripts fill in.
  canonicalNeedsJavaScript: { check: 'canonical', severity: 'warn', evidence: 'page' },
  // Not found in a page that could only be read in part.
  canonicalUnverified: { check: 'canonical', severity: 'warn', evidence: 'page' },

  // The home page forbids indexing. `value` is the meta tag or header.
  homeNoindex: { check: 'robots', severity: 'fail', evidence: 'value' },
  // robots.txt keeps Google from the home page. `value` is the rule.
  robotsBlocksGoogle: { check: 'robots', severity: 'fail', evidence: 'value' },
  // robots.txt gives a 5xx or no response, so search engines may stop crawling.
  robotsUnreachable: { check: 'robots', severity: 'fail', evidence: 'response' },
  // robots.txt gives a 4xx or an HTML page. Crawling continues without it.
  robotsMissing: { check: 'robots', severity: 'fail', evidence: 'response' },
  // Only Bing is kept from the home page. `value` is the rule, meta tag or header.
  robotsBlocksBing: { check: 'robots', severity: 'warn', evidence: 'value' },
  // Only Yandex is kept from the home page. `value` is the rule, meta tag or header.
  robotsBlocksYandex: { check: 'robots', severity: 'warn', evidence: 'value' },
  // Bot protection or throttling kept the audit from robots.txt.
  robotsUnverified: { check: 'robots', severity: 'warn', evidence: 'response' },

  // No sitemap at a declared or a default location. The evidence lists what was tried.
  sitemapMissing: { check: 'sitemap', severity: 'fail', evidence: 'response' },
  // A valid sitemap is served with an error status, so search engines ignore it.
  sitemapErrorStatus: { check: 'sitemap', severity: 'fail', evidence: 'response' },
  // The sitemap lists no URL.
  sitemapEmpty: { check: 'sitemap', severity: 'warn', evidence: 'response' },
  // The sitemap is not well-formed, or lists no absolute URL.
  sitemapMalformed: { check: 'sitemap', severity: 'warn', evidence: 'response' },
  // The first sitemap of a sitemap index does not load.
  sitemapChildBroken: { check: 'sitemap', severity: 'warn', evidence: 'response' },
  // A sitemap that robots.txt declares is dead while another one works.
  sitemapDeclaredBroken: { check: 'sitemap', severity: 'warn', evidence: 'response' },
  // Bot protection, throttling or a timeout kept the audit from the sitemap.
  sitemapUnverified: { check: 'sitemap', severity: 'warn', evidence: 'response' },

  // The link ends in a 4xx other than 401 and 403.
  linkNotFound: { check: 'brokenLinks', severity: 'fail', evidence: 'link' },
  // The link ends in a 5xx.
  linkServerError: { check: 'brokenLinks', severity: 'fail', evidence: 'link' },
  // The link ends in a plain 401 or 403.
  linkAccessRefused: { check: 'brokenLinks', severity: 'fail', evidence: 'link' },
  // The link redirects endlessly, or to an invalid address.
  linkRedirectLoop: { check: 'brokenLinks', severity: 'fail', evidence: 'link' },
  // The link timed out or its connection failed, so no status was seen.
  linkNoResponse: { check: 'brokenLinks', severity: 'warn', evidence: 'link' },
  // Bot protection or throttling kept the audit from the link.
  linkBlocked: { check: 'brokenLinks', severity: 'warn', evidence: 'link' },
  // robots.txt closes the whole site to crawlers, so no link was requested.
  linksDisallowed: { check: 'brokenLinks', severity: 'warn', evidence: 'page' },

  // The site answers over plain HTTP only.
  httpsUnavailable: { check: 'https', severity: 'fail', evidence: 'response' },
  certificateExpired: { check: 'https', severity: 'fail', evidence: 'certificate' },
  certificateNotYetValid: { check: 'https', severity: 'fail', evidence: 'certificate' },
  certificateSelfSigned: { check: 'https', severity: 'fail', evidence: 'certificate' },
  certificateWrongHost: { check: 'https', severity: 'fail', evidence: 'certificate' },
  certificateUntrusted: { check: 'https', severity: 'fail', evidence: 'certificate' },
  // An HTTPS address redirects to plain HTTP. `value` is the redirect's target.
  httpsDowngrade: { check: 'https', severity: 'fail', evidence: 'value' },
  // HTTPS works, but http:// serves content instead of an HTTP redirect.
  httpNotRedirected: { check: 'https', severity: 'fail', evidence: 'response' },
  // HTTPS works, but http:// ends in an error status or a redirect loop.
  httpError: { check: 'https', severity: 'fail', evidence: 'response' },
  // The server omits an intermediate certificate.
  certificateIncompleteChain: { check: 'https', severity: 'warn', evidence: 'certificate' },
  // Port 80 does not answer: no redirect, but nothing insecure.
  httpPortClosed: { check: 'https', severity: 'warn', evidence: 'response' },
  // Bot protection, throttling or a custom port hid what http:// does.
  httpsUnverified: { check: 'https', severity: 'warn', evidence: 'response' },
} as const;

export type AuditReason = keyof typeof AUDIT_REASONS;

export const REASON_BY_CERTIFICATE_PROBLEM = {
  expired: 'certificateExpired',
  notYetValid: 'certificateNotYetValid',
  selfSigned: 'certificateSelfSigned',
  wrongHost: 'certificateWrongHost',
  untrusted: 'certificateUntrusted',
  incompleteChain: 'certificateIncompleteChain',
} as const satisfies Record<CertificateProblem, AuditReason>;
