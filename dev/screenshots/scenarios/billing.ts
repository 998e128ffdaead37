import type { FakeOutcome } from '~/dev/billing/fakeBilling';
import { defineScenario, type StepContext } from '~/dev/screenshots/scenario';
import { LIMIT_REASONS } from '~/lib/billing/limits';

const subscribe = ({ page }: StepContext<unknown>) =>
  page.getByRole('button', { name: '$4.99' }).click();
const restore = ({ page, t }: StepContext<unknown>) =>
  page.getByRole('button', { name: t('billing:restorePurchases') }).click();

const definePaywallState = (name: string, outcome: FakeOutcome, steps?: typeof subscribe) =>
  defineScenario({
    name,
    seed: async ({ billing }) => billing.setOutcome(outcome),
    url: '/paywall?reason=keywords',
    steps,
  });

export const scenarios = [
  defineScenario({ name: 'paywall', url: '/paywall' }),
  ...LIMIT_REASONS.map((reason) =>
    defineScenario({ name: `paywall-${reason}`, url: `/paywall?reason=${reason}` })
  ),
  definePaywallState('loading', 'hang'),
  definePaywallState('store-unavailable', 'unavailable'),
  definePaywallState('failed', 'fail', subscribe),
  definePaywallState('cancelled', 'cancel', subscribe),
  definePaywallState('nothing-to-restore', 'succeed', restore),
  defineScenario({
    name: 'offline',
    seed: async ({ network }) => network.setOnline(false),
    url: '/paywall',
  }),
  defineScenario({ name: 'already-pro', tier: 'pro', url: '/paywall' }),
];
