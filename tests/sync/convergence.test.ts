import fc from 'fast-check';

import { createSimulationDatabases, runSimulation } from './simulation/simulation';
import { stepsArbitrary } from './simulation/steps';

it('three devices end up equal and lose nothing under any order of edits and faults', async () => {
  const databases = await createSimulationDatabases();

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSimulation(databases, steps)),
    { seed: 1, numRuns: 40, unbiased: true }
  );
});
