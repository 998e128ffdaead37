import { defineScenario } from '~/dev/screenshots/scenario';
import { MIGRATIONS } from '~/lib/database/migrations';

export const scenarios = [
  defineScenario({ name: 'onboarding', isOnboarded: false }),
  defineScenario({ name: 'not-found', url: '/sites/unknown' }),
  defineScenario({
    name: 'launch-error',
    seed: ({ database }) =>
      database.runTransaction((transaction) =>
        transaction.run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)
      ),
  }),
];
