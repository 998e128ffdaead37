import { defineScenario } from '~/dev/screenshots/scenario';
import type { Runtime } from '~/lib/services/runtime';
import { createSite } from '~/lib/sites/siteStore';

const createLuna = (runtime: Runtime) =>
  createSite(runtime, { domain: 'lunaceramics.example', displayName: 'Luna Ceramics' });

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
    url: (site) => `/sites/${site.id}/edit`,
    steps: ({ page, t }) => page.getByLabel(t('sites:form.address')).fill('örnek.example'),
  }),
  defineScenario({
    name: 'menu',
    seed: createLuna,
    url: (site) => `/sites/${site.id}`,
    steps: ({ page, t }) => page.getByRole('button', { name: t('sites:menu.open') }).click(),
  }),
  defineScenario({
    name: 'delete',
    seed: createLuna,
    url: (site) => `/sites/${site.id}`,
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('sites:menu.open') }).click();
      await page.getByRole('button', { name: t('sites:delete.action') }).click();
    },
  }),
];
