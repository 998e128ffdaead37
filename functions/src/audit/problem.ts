import type { Evidence } from '~/contracts/audit';
import type { AUDIT_REASONS, AuditReason } from '~/contracts/auditReasons';

import { countCodePoints, truncateText } from '../html/text';
import type { PageResource } from '../website/resource';
import { getVisitOutcome, type Visit } from '../website/websiteClient';

export const MAX_EVIDENCE_TEXT_LENGTH = 300;
const MAX_EVIDENCE_TEXT_COUNT = 5;

type EvidenceOf<Kind> = Extract<Evidence, { kind: Kind }>;

/** One occurrence of a reason, with the kind of evidence that AUDIT_REASONS declares for it. */
export type Problem = {
  [Reason in AuditReason]: {
    reason: Reason;
    evidence: EvidenceOf<(typeof AUDIT_REASONS)[Reason]['evidence']>;
  };
}[AuditReason];

export function createPageEvidence(url: URL): EvidenceOf<'page'> {
  return { kind: 'page', url: url.href };
}

export function createTextEvidence(url: URL, text: string): EvidenceOf<'text'> {
  const length = countCodePoints(text);
  return {
    kind: 'text',
    url: url.href,
    text: truncateText(text, MAX_EVIDENCE_TEXT_LENGTH),
    length,
  };
}

export function createValueEvidence(url: URL, value: string): EvidenceOf<'value'> {
  return { kind: 'value', url: url.href, value: truncateText(value, MAX_EVIDENCE_TEXT_LENGTH) };
}

export function createCountEvidence(url: URL, allTexts: string[]): EvidenceOf<'count'> {
  const texts = allTexts
    .slice(0, MAX_EVIDENCE_TEXT_COUNT)
    .map((text) => truncateText(text, MAX_EVIDENCE_TEXT_LENGTH));
  return { kind: 'count', url: url.href, count: allTexts.length, texts };
}

export function createResponseEvidence(visit: Visit): EvidenceOf<'response'> {
  return { kind: 'response', url: visit.url.href, ...getVisitOutcome(visit) };
}

/** A tag's absence is a fault only when the audit saw everything that a search engine sees. */
export function createAbsenceProblem(
  { url, page }: PageResource,
  tag: 'title' | 'meta' | 'h1' | 'canonical'
): Problem {
  const evidence = createPageEvidence(url);
  const mayFollowTruncation = page.isTruncated && (tag === 'h1' || !page.hasBodyContent);
  if (mayFollowTruncation) return { reason: `${tag}Unverified`, evidence };
  if (page.needsJavaScript) return { reason: `${tag}NeedsJavaScript`, evidence };
  return { reason: `${tag}Missing`, evidence };
}
