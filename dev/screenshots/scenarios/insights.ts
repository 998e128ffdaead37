import { addLinkedSites } from '~/dev/samples/linkedSites';
import { defineScenario } from '~/dev/screenshots/scenario';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { unlinkProperty } from '~/lib/connections/propertyLinks';
import { refreshInsights } from '~/lib/insights/refreshInsights';
import type { Site } from '~/lib/sites/site';
import { createSite } from '~/lib/sites/siteStore';

const LUNA = { domain: 'lunaceramics.example', displayName: 'Luna Ceramics' };

async function linkSite(runtime: NodeRuntime, input = LUNA) {
  return (await addLinkedSites(runtime, [input])).site;
}

async function seedInsights(runtime: NodeRuntime, input = LUNA) {
  const site = await linkSite(runtime, input);
  await refreshInsights(runtime, site.id);
  return site;
}

const getBreakdownUrl = (query: string) => (site: Site) => `/sites/${site.id}/breakdown?${query}`;
const getOpportunitiesUrl = (site: Site) => `/sites/${site.id}/opportunities`;

export const scenarios = [
  defineScenario({ name: 'queries', seed: seedInsights, url: getBreakdownUrl('view=all') }),
  defineScenario({
    name: 'losing-pages',
    seed: seedInsights,
    url: getBreakdownUrl('dimension=page&view=losers'),
  }),
  defineScenario({
    name: 'week-of-a-drop',
    seed: (runtime) =>
      seedInsights(runtime, { domain: 'northside.example', displayName: 'Northside Dental' }),
    url: (site) => `/sites/${site.id}`,
    steps: ({ page, t }) => page.getByText(t('search:nextActions.trafficDrop.subtitle')).click(),
  }),
  defineScenario({
    name: 'countries-huge',
    seed: (runtime) =>
      seedInsights(runtime, { domain: 'megamarket.example', displayName: 'Mega Market' }),
    url: getBreakdownUrl('dimension=country'),
  }),
  defineScenario({
    name: 'country-search',
    seed: seedInsights,
    url: getBreakdownUrl('dimension=country'),
    steps: ({ page }) => page.getByRole('searchbox').fill('UK'),
  }),
  defineScenario({
    name: 'no-match',
    seed: seedInsights,
    url: getBreakdownUrl('view=lost'),
    steps: ({ page }) => page.getByRole('searchbox').fill('tajine'),
  }),
  defineScenario({
    name: 'row',
    seed: seedInsights,
    url: getBreakdownUrl('view=winners'),
    steps: ({ page }) => page.getByText('handmade ceramic mugs', { exact: true }).click(),
  }),
  defineScenario({
    name: 'view-sheet',
    seed: seedInsights,
    url: getBreakdownUrl('dimension=device'),
    steps: ({ page, t }) => page.getByRole('button', { name: t('insights:viewLabel') }).click(),
  }),
  defineScenario({
    name: 'offline',
    async seed(runtime) {
      const site = await seedInsights(runtime);
      runtime.network.setOnline(false);
      return site;
    },
    url: getBreakdownUrl('view=all'),
  }),
  defineScenario({
    name: 'loading',
    seed: linkSite,
    url: getBreakdownUrl('view=all'),
    functionFaults: { getInsights: 'pending' },
  }),
  defineScenario({
    name: 'quota',
    seed: linkSite,
    url: getBreakdownUrl('view=all'),
    functionFaults: { getInsights: 'quotaExceeded' },
  }),
  defineScenario({
    name: 'expired',
    async seed(runtime) {
      const { site, account } = await addLinkedSites(runtime, [LUNA]);
      await account.setFault('revoked');
      await refreshInsights(runtime, site.id);
      return site;
    },
    url: getBreakdownUrl('view=all'),
  }),
  defineScenario({
    name: 'disconnected',
    async seed(runtime) {
      const site = await seedInsights(runtime);
      await unlinkProperty(runtime, site.id, 'google');
      return site;
    },
    url: getOpportunitiesUrl,
  }),
  defineScenario({ name: 'opportunities', seed: seedInsights, url: getOpportunitiesUrl }),
  defineScenario({
    name: 'no-opportunities',
    seed: (runtime) =>
      seedInsights(runtime, { domain: 'newsite.example', displayName: 'New Site' }),
    url: getOpportunitiesUrl,
  }),
  defineScenario({
    name: 'not-linked',
    seed: (runtime) => createSite(runtime, LUNA),
    url: getOpportunitiesUrl,
  }),
];
