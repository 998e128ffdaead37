import type { TFunction } from 'i18next';

import type { AuditPage, Evidence } from '~/contracts/audit';
import type { AuditReason } from '~/contracts/auditReasons';
import type { Formatter } from '~/lib/i18n/formatter';
import { getDisplayPath } from '~/lib/urls/displayUrl';

export interface EvidenceText {
  /** The page or file at fault: for a broken link, its target. */
  url: string;
  /** What was measured there. */
  detail: string | null;
  /** The site's own text, markup or image addresses. */
  excerpts: string[];
  /** For a broken link, the page that holds it. */
  sourceUrl: string | null;
}

export function describeEvidence(
  t: TFunction<'audit'>,
  { formatDate }: Formatter,
  reason: AuditReason,
  evidence: Evidence
): EvidenceText {
  const base = { url: evidence.url, detail: null, excerpts: [], sourceUrl: null };
  const quote = (text: string) => (text === '' ? t('evidence.noText') : `“${text}”`);

  switch (evidence.kind) {
    case 'page':
      return base;
    case 'text': {
      const detail = t('evidence.length', { count: evidence.length });
      return { ...base, detail, excerpts: [quote(evidence.text)] };
    }
    case 'value':
      return reason === 'canonicalAfterHeadEnded'
        ? { ...base, detail: t('evidence.endsHead'), excerpts: [`<${evidence.value}>`] }
        : { ...base, excerpts: [evidence.value] };
    case 'count': {
      const detail = t('evidence.count', { count: evidence.count });
      return { ...base, detail, excerpts: evidence.texts.map(quote) };
    }
    case 'images': {
      const counts = { missing: evidence.missingCount, total: evidence.imageCount };
      return { ...base, detail: t('evidence.images', counts), excerpts: evidence.imageUrls };
    }
    case 'link':
      return {
        url: evidence.targetUrl,
        detail: describeResponse(t, evidence),
        excerpts:
          evidence.linkText === '' ? [] : [`${t('evidence.linkText')} ${quote(evidence.linkText)}`],
        sourceUrl: evidence.url,
      };
    case 'response':
      return { ...base, detail: describeResponse(t, evidence) };
    case 'certificate': {
      const date = formatDate(Date.parse(evidence.expiresAt));
      return { ...base, detail: t('evidence.expiresAt', { date }) };
    }
  }
}

/** "Error 404", "HTTP 200" or "No answer in time". */
export function describeResponse(
  t: TFunction<'audit'>,
  { httpStatus, error }: Pick<AuditPage, 'httpStatus' | 'error'>
): string | null {
  if (error !== null) return t(`evidence.fetchErrors.${error}`);
  if (httpStatus === null) return null;
  return t(httpStatus >= 400 ? 'evidence.errorStatus' : 'evidence.status', { status: httpStatus });
}

/** The page's path, or "Home page". */
export function getPageLabel(t: TFunction<'audit'>, url: string): string {
  const path = getDisplayPath(url);
  return path === '/' ? t('pages.homePage') : path;
}
