import { defineScenario } from '~/dev/screenshots/scenario';

export const scenarios = [
  defineScenario({ name: 'onboarding', isOnboarded: false }),
  defineScenario({ name: 'not-found', url: '/sites/unknown' }),
];
