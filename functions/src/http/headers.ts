/** Every value of each header, keyed by lowercase name. Values are bytes read as Latin-1. */
export type ResponseHeaders = Partial<Record<string, string[]>>;

interface HeaderLink {
  href: string;
  relations: string[];
}

/** Servers put raw UTF-8 in the URLs of headers; browsers percent-encode those bytes. */
export function escapeNonAsciiBytes(headerValue: string): string {
  return headerValue.replace(
    /[\x80-\xff]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`
  );
}

/** `mediaType` is null when the header is absent or says nothing, so the body decides. */
export function parseContentType(headers: ResponseHeaders) {
  const value = headers['content-type']?.join(',').toLowerCase() ?? '';
  const mediaTypes = value
    .split(',')
    .flatMap((part) => /^\s*([\w.+-]+\/[\w.+-]+)/.exec(part)?.[1] ?? [])
    .filter((mediaType) => !mediaType.endsWith('/unknown'));
  return {
    mediaType: mediaTypes.at(-1) ?? null,
    charset: /charset=["']?([\w.:-]+)/.exec(value)?.[1],
  };
}

export function parseLinkHeader(headers: ResponseHeaders): HeaderLink[] {
  const value = escapeNonAsciiBytes(headers.link?.join(',') ?? '');
  const links: HeaderLink[] = [];
  // Targets and quoted strings are matched whole, because both can hold commas and semicolons.
  const tokens = value.matchAll(/<([^<>]*)>|;\s*rel\s*=\s*(?:"([^"]*)"|([^\s;,]+))|"[^"]*"/gi);
  for (const [, href, quotedRelation, bareRelation] of tokens) {
    const relation = (quotedRelation ?? bareRelation)?.toLowerCase();
    if (href !== undefined) links.push({ href, relations: [] });
    else if (relation) links.at(-1)?.relations.push(...relation.split(/\s+/, 10));
  }
  return links;
}

/** Retry-After holds either seconds or an HTTP date. */
export function parseRetryAfterMs(headers: ResponseHeaders): number | null {
  const value = headers['retry-after']?.[0] ?? '';
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? null : Math.max(delayMs, 0);
}
