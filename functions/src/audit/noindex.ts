import type { Engine } from '~/contracts/engine';

import type { Resource } from '../website/resource';

const AGENT_NAMES: Record<Engine, string> = {
  google: 'googlebot',
  bing: 'bingbot',
  yandex: 'yandex',
};
const ALL_AGENTS = 'robots';
/** Directives with a value, whose names must not be taken for an agent prefix. */
const VALUE_DIRECTIVE = /(?:max-[a-z-]{1,20}|unavailable_after) ?: ?[^,;]*/g;

/** `content` is a directive list; in a header, a prefix such as `bingbot:` scopes what follows. */
function hasNoindex(content: string, initialAgent: string, agentName: string): boolean {
  const directives = content.toLowerCase().replace(/\s+/g, ' ').replace(VALUE_DIRECTIVE, '');
  let agent = initialAgent;
  for (const [, token = '', colon] of directives.matchAll(/([^\s,;:]+)( ?:)?/g)) {
    const isInScope = [ALL_AGENTS, '*', agentName].includes(agent);
    if (colon) agent = token;
    else if (isInScope && (token === 'noindex' || token === 'none')) return true;
  }
  return false;
}

/** The meta tag or header that keeps `engine` from indexing the page; null when it may. */
export function findNoindexDirective({ headers, page }: Resource, engine: Engine) {
  const agentName = AGENT_NAMES[engine];
  const tag = page?.robotsTags.find(({ name, content }) => hasNoindex(content, name, agentName));
  if (tag) return `<meta name="${tag.name}" content="${tag.content}">`;
  const header = headers['x-robots-tag']?.find((value) => hasNoindex(value, ALL_AGENTS, agentName));
  return header ? `X-Robots-Tag: ${header}` : null;
}
