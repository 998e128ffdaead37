import { toASCII, toUnicode } from 'punycode/';

import { domainSchema, MAX_DOMAIN_LENGTH } from '~/contracts/domain';
import { trimPastedText } from '~/lib/text/trimPastedText';

export type DomainProblem =
  | 'empty'
  | 'emailAddress'
  | 'ipAddress'
  | 'missingDot'
  | 'containsSpace'
  | 'unsupportedScheme'
  | 'tooLong'
  | 'invalid';

type DomainResult = { domain: string } | { problem: DomainProblem };

const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SENTENCE_PUNCTUATION = '(),;';
/** Also matches the usual typing slips `https//`, `https:/` and `https:\\`. */
const WEB_PREFIX = /^(?:sc-domain:|https?(?::[/\\]*|\/\/)|\/\/)\s*/;
const MAX_INPUT_LENGTH = 4096;

/** Turns an address as people type or paste it into a lowercase punycode hostname. */
export function parseDomain(input: string): DomainResult {
  if (input.length > MAX_INPUT_LENGTH) return { problem: 'tooLong' };
  const text = foldCase(input.replace(INVISIBLE_CHARACTERS, ''));
  const address = trimPastedText(text, SENTENCE_PUNCTUATION).replace(WEB_PREFIX, '');
  if (/^[a-z][a-z0-9+]*:\/\//.test(address)) return { problem: 'unsupportedScheme' };

  const [authority = ''] = address.split(/[/\\?#]/);
  if (authority === '') return { problem: 'empty' };
  if (authority.includes('@')) return { problem: 'emailAddress' };
  if (/\s/.test(authority)) return { problem: 'containsSpace' };
  if (/^\[|^[\da-f]*:[\da-f]*:/.test(authority)) return { problem: 'ipAddress' };

  const hostname = authority.replace(/:\d*$/, '').replace(/。/g, '.').replace(/\.$/, '');
  if (/^\d+(?:\.\d+){3}$/.test(hostname)) return { problem: 'ipAddress' };
  if (!/^[\p{L}\p{M}\p{N}.-]+$/u.test(hostname)) return { problem: 'invalid' };
  if (!hostname.replace(/^www\.(?=[^.]*$)/, '').includes('.')) return { problem: 'missingDot' };

  const domain = toASCII(hostname);
  if (domain.length > MAX_DOMAIN_LENGTH) return { problem: 'tooLong' };
  return domainSchema.safeParse(domain).success ? { domain } : { problem: 'invalid' };
}

/** Default lowercasing turns `İ` into two code points, which would name another domain. */
function foldCase(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/İ|i\u0307/g, 'i')
    .toLowerCase();
}

/** The Unicode form of a stored domain. */
export function getDisplayDomain(domain: string): string {
  try {
    return toUnicode(domain);
  } catch {
    // A label can start with `xn--` and still not be punycode.
    return domain;
  }
}

/** `www.example.com` and `example.com` have the same bare domain. */
export function getBareDomain(domain: string): string {
  return domain.replace(/^www\./, '');
}
