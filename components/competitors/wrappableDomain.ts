import { getDisplayDomain } from '~/lib/sites/parseDomain';

/** Puts a zero-width space before each dot, so that a long domain wraps between its labels. */
export function getWrappableDomain(domain: string): string {
  return getDisplayDomain(domain).replaceAll('.', '\u200B.');
}
