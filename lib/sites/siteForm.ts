import { parseDomain, type DomainProblem } from './parseDomain';
import { MAX_DISPLAY_NAME_LENGTH } from './site';
import type { SiteInput } from './siteStore';

export interface SiteFormValues {
  address: string;
  name: string;
}

interface SiteFormResult {
  /** Null while a field has a problem. */
  input: SiteInput | null;
  domainProblem: DomainProblem | null;
  isNameTooLong: boolean;
}

export function parseSiteForm({ address, name }: SiteFormValues): SiteFormResult {
  const result = parseDomain(address);
  const displayName = name.replace(/\s+/g, ' ').trim();
  const isNameTooLong = displayName.length > MAX_DISPLAY_NAME_LENGTH;
  if ('problem' in result) return { input: null, domainProblem: result.problem, isNameTooLong };
  const input = { domain: result.domain, displayName: displayName || null };
  return { input: isNameTooLong ? null : input, domainProblem: null, isNameTooLong };
}
