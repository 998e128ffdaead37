import { z } from 'zod/v3';

import { AUDIT_REASONS, type AuditReason } from './auditReasons';
import { defineCallable } from './callable';
import { domainSchema } from './domain';
import { platformSchema } from './platform';
import { integerSchema } from './schemas';
import { fetchErrorSchema } from './ssl';

/** Inclusive bounds, in code points after NFC normalization. */
export const TITLE_LENGTH = { min: 10, max: 60 };
export const DESCRIPTION_LENGTH = { min: 50, max: 160 };
/** Internal links that are followed besides the home page. */
export const MAX_LINK_COUNT = 20;

const auditCheckSchema = z.enum([
  'title',
  'meta',
  'headings',
  'alt',
  'canonical',
  'robots',
  'sitemap',
  'brokenLinks',
  'https',
]);
export type AuditCheck = z.infer<typeof auditCheckSchema>;
export const AUDIT_CHECKS = auditCheckSchema.options;

const severitySchema = z.enum(['pass', 'warn', 'fail']);
export type Severity = z.infer<typeof severitySchema>;

const SEVERITY_WEIGHTS: Record<Severity, number> = { pass: 1, warn: 0.5, fail: 0 };

/** The score out of 100 for one severity per check. */
export function calculateScore(severities: Severity[]): number {
  const weightSum = severities.reduce((sum, severity) => sum + SEVERITY_WEIGHTS[severity], 0);
  return Math.round((weightSum / AUDIT_CHECKS.length) * 100);
}

export const auditReasonSchema = z.enum(
  Object.keys(AUDIT_REASONS) as [AuditReason, ...AuditReason[]]
);

/** Always an absolute HTTP(S) URL. Every other string is the site's own text, truncated. */
const url = z.string();
const outcome = { httpStatus: integerSchema.nullable(), error: fetchErrorSchema.nullable() };

/** `url` is the page or file to change. */
const evidenceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('page'), url }),
  z.object({ kind: z.literal('text'), url, text: z.string(), length: integerSchema }),
  z.object({ kind: z.literal('value'), url, value: z.string() }),
  // `texts` holds the first few of `count` titles, descriptions, H1s or canonical URLs.
  z.object({ kind: z.literal('count'), url, count: integerSchema, texts: z.array(z.string()) }),
  // `imageUrls` holds the first few of `missingCount` images; inline images have no URL.
  z.object({
    kind: z.literal('images'),
    url,
    missingCount: integerSchema,
    imageCount: integerSchema,
    imageUrls: z.array(url),
  }),
  // `url` is the first page that links to `targetUrl`.
  z.object({ kind: z.literal('link'), url, targetUrl: url, linkText: z.string(), ...outcome }),
  z.object({ kind: z.literal('response'), url, ...outcome }),
  z.object({ kind: z.literal('certificate'), url, expiresAt: z.string().datetime() }),
]);
export type Evidence = z.infer<typeof evidenceSchema>;

const auditIssueSchema = z.object({
  reason: auditReasonSchema,
  /** Occurrences (pages, links or files); `evidence` may hold fewer. */
  totalCount: integerSchema,
  evidence: z.array(evidenceSchema),
});
export type AuditIssue = z.infer<typeof auditIssueSchema>;

const auditFindingSchema = z.object({
  check: auditCheckSchema,
  /** The worst severity among `issues`. */
  severity: severitySchema,
  /** In the order of AUDIT_REASONS; empty for a pass. */
  issues: z.array(auditIssueSchema),
  /** The pages or files with the worst result. For brokenLinks, the links' targets. */
  affectedUrls: z.array(url),
  /** Images for alt, links for brokenLinks, 1 for the other site-wide checks, else pages. */
  checkedCount: integerSchema,
});
export type AuditFinding = z.infer<typeof auditFindingSchema>;

const pageStateSchema = z.enum([
  // The on-page checks ran.
  'checked',
  // An inner page that forbids indexing; its on-page checks are skipped.
  'noindex',
  // A working link to a file, such as a PDF.
  'notHtml',
  // A working link that redirects off the site, or to an address that the audit never requests.
  'redirectsAway',
  // A 4xx, a 5xx or an endless redirect.
  'broken',
  // Bot protection or throttling.
  'blocked',
  // No response; see `error`.
  'noResponse',
]);
export type PageState = z.infer<typeof pageStateSchema>;

const auditPageSchema = z.object({
  url,
  state: pageStateSchema,
  ...outcome,
  title: z.string().nullable(),
  metaDescription: z.string().nullable(),
  h1Count: integerSchema,
  /** As written in the page. */
  canonicalHref: z.string().nullable(),
  /** The on-page issues of this page, and those of the links that it holds. */
  reasons: z.array(auditReasonSchema),
});
export type AuditPage = z.infer<typeof auditPageSchema>;

/** Information that does not change the score. */
const auditNoteCodeSchema = z.enum([
  // These inner pages forbid indexing, so their on-page checks were skipped.
  'noindexPages',
  // Scripts fill in these pages, and the audit runs none.
  'needsJavaScript',
  // These pages exceed a size or markup limit; only their beginning was read.
  'truncatedPages',
  // The audit ran out of time before it checked these links.
  'deadlineReached',
]);
export type AuditNoteCode = z.infer<typeof auditNoteCodeSchema>;

const auditResultSchema = z.object({
  score: integerSchema.min(0).max(100),
  platform: platformSchema,
  /** Pages whose state is `checked`. */
  pagesChecked: integerSchema,
  /** One per check, in the order of AUDIT_CHECKS. */
  findings: z.array(auditFindingSchema),
  /** The home page first, then the links in crawl order. */
  pages: z.array(auditPageSchema),
  notes: z.array(z.object({ code: auditNoteCodeSchema, urls: z.array(url) })),
});
export type AuditResult = z.infer<typeof auditResultSchema>;

/** Sent once the home page is read, then after each link. `totalCount` grows as links are found. */
const auditProgressSchema = z.object({
  completedCount: integerSchema,
  totalCount: integerSchema,
  /** The page that was just read. */
  url,
});
export type AuditProgress = z.infer<typeof auditProgressSchema>;

/**
 * A home page that cannot be audited rejects with siteNotFound, siteUnreachable, siteTimeout,
 * siteBlocked, siteHttpError, siteRedirectLoop, siteNotHtml or siteAddressNotPublic.
 */
export const auditSiteContract = defineCallable({
  name: 'auditSite',
  input: z.object({ domain: domainSchema }),
  output: auditResultSchema,
  progress: auditProgressSchema,
  timeoutMs: 90_000,
});
