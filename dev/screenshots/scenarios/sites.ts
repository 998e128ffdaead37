import { defineScenario } from '~/dev/screenshots/scenario';
import { createLuna, createReadOnlySeed } from '~/dev/screenshots/seeds';
import type { Site } from '~/lib/sites/site';
import { createSite } from '~/lib/sites/siteStore';

const LONG_DOMAIN = 'magaza.anadoluseramikveporselen.atolyeleribirligi.example';

const getSiteUrl = (site: Site) => `/sites/${site.id}`;
const getEditUrl = (site: Site) => `${getSiteUrl(site)}/edit`;

export const scenarios = [
  defineScenario({ name: 'add', url: '/sites/new' }),
  defineScenario({
    name: 'add-error',
    url: '/sites/new',
    async steps({ page, t }) {
      await page.getByLabel(t('sites:form.address')).fill('info@example.com');
      await page.getByRole('button', { name: t('sites:form.add') }).click();
    },
  }),
  defineScenario({
    name: 'discard',
    url: '/',
    async steps({ page, t }) {
      await page
        .getByRole('button', { name: t('dashboard:addSite') })
        .last()
        .click();
      await page.getByLabel(t('sites:form.address')).fill('example.com');
      await page.getByRole('button', { name: t('common:back') }).click();
    },
  }),
  defineScenario({
    name: 'edit',
    seed: createLuna,
    url: getEditUrl,
    steps: ({ page, t }) => page.getByLabel(t('sites:form.address')).fill('örnek.example'),
  }),
  defineScenario({
    name: 'edit-read-only',
    tier: 'pro',
    seed: createReadOnlySeed(createLuna),
    url: getEditUrl,
  }),
  defineScenario({
    name: 'menu-long-name',
    seed: (runtime) => createSite(runtime, { domain: LONG_DOMAIN, displayName: null }),
    url: getSiteUrl,
    steps: ({ page, t }) => page.getByRole('button', { name: t('sites:menu.open') }).click(),
  }),
  defineScenario({
    name: 'menu',
    seed: createLuna,
    url: getSiteUrl,
    steps: ({ page, t }) => page.getByRole('button', { name: t('sites:menu.open') }).click(),
  }),
  defineScenario({
    name: 'delete',
    seed: createLuna,
    url: getSiteUrl,
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('sites:menu.open') }).click();
      await page.getByRole('button', { name: t('sites:delete.action') }).click();
    },
  }),
];
