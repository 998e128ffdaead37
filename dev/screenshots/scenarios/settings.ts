import { defineScenario } from '~/dev/screenshots/scenario';

export const scenarios = [
  defineScenario({ name: 'free', url: '/settings' }),
  defineScenario({ name: 'pro', tier: 'pro', url: '/settings' }),
  defineScenario({ name: 'lapsed', tier: 'expired', url: '/settings' }),
  defineScenario({
    name: 'nothing-to-restore',
    url: '/settings',
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('billing:restorePurchases') }).click(),
  }),
  defineScenario({ name: 'privacy', url: '/settings/privacy' }),
  defineScenario({ name: 'terms', url: '/settings/terms' }),
];
