import { getBareDomain, parseDomain, type DomainProblem } from '~/lib/sites/parseDomain';

import type { ComparisonEntry } from './comparison';

type CompetitorProblem = DomainProblem | 'ownSite' | 'duplicate';

/** Parses `input` like a site's address. With or without `www.`, it must not be in `entries`. */
export function parseCompetitorDomain(
  input: string,
  entries: Pick<ComparisonEntry, 'competitorId' | 'domain'>[]
): { domain: string } | { problem: CompetitorProblem } {
  const result = parseDomain(input);
  if ('problem' in result) return result;
  const bareDomain = getBareDomain(result.domain);
  const match = entries.find(({ domain }) => getBareDomain(domain) === bareDomain);
  if (!match) return result;
  return { problem: match.competitorId === null ? 'ownSite' : 'duplicate' };
}
