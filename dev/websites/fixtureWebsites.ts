import { renderSite, type PageDefinition, type SiteDefinition } from './renderSite';
import { kahveDukkani } from './sites/kahveDukkani';
import { lunaCeramics } from './sites/lunaCeramics';
import { megaMarket } from './sites/megaMarket';
import { northsideDental } from './sites/northsideDental';
import { trailNotes } from './sites/trailNotes';
import type { Website } from './website';

const GENERIC_HOME: PageDefinition = {
  path: '/',
  label: 'Home',
  title: 'Welcome to our website',
  description: 'Who we are, what we make and how to reach us, all on a few short pages.',
};
const GENERIC_ABOUT: PageDefinition = {
  path: '/about',
  label: 'About',
  title: 'About our company',
  description: 'How we started, what we care about and the people that you will work with.',
};
const GENERIC_SITE: SiteDefinition = { pages: [GENERIC_HOME, GENERIC_ABOUT] };

const CHALLENGE_REPLY = {
  status: 403,
  headers: { 'cf-mitigated': 'challenge' },
  body: '<title>Just a moment...</title><p>Enable JavaScript and cookies to continue</p>',
};
const JAVASCRIPT_SHELL = '<!doctype html><div id="root"></div><script src="/app.js"></script>';

/** What sets each domain apart from the generic site, which passes every check. */
const FIXTURES: Record<string, Partial<Website> & { site?: SiteDefinition }> = {
  'lunaceramics.example': { site: lunaCeramics },
  'northside.example': { site: northsideDental, certificate: { expiresInDays: 10 } },
  'trailnotes.example': { site: trailNotes },
  'kahvedukkani.example': { site: kahveDukkani },
  'megamarket.example': { site: megaMarket },
  'newsite.example': {
    site: { pages: [{ path: '/', label: 'Coming soon', title: 'Home' }] },
    routes: { '/sitemap.xml': { status: 404 }, '/robots.txt': { status: 404 } },
  },
  'twoheadings.example': {
    site: { pages: [{ ...GENERIC_HOME, description: undefined, headings: ['Welcome', 'News'] }] },
  },
  'down.example': { certificate: 'none', http: 'closed' },
  'blocked.example': { routes: { '/': CHALLENGE_REPLY } },
  'javascript.example': { routes: { '/': JAVASCRIPT_SHELL } },
  'httponly.example': { certificate: 'none', http: 'sameRoutes' },
  'expired.example': { certificate: { expiresInDays: -3 } },
  'selfsigned.example': { certificate: { chain: 'selfSigned' } },
  'wronghost.example': { certificate: { hostname: 'hosting.example' } },
  'incompletechain.example': { certificate: { chain: 'withoutIntermediate' } },
};

export function findFixtureWebsite(hostname: string): Website | undefined {
  if (!hostname.endsWith('.example')) return undefined;
  const { site = GENERIC_SITE, ...website } = FIXTURES[hostname.replace(/^www\./, '')] ?? {};
  const origin = `${website.certificate === 'none' ? 'http' : 'https'}://${hostname}`;
  return { ...website, routes: { ...renderSite(origin, site), ...website.routes } };
}
