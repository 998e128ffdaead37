// Usage: npx tsx tests/sync/simulation/countFailures.ts SEED_COUNT [FIRST_SEED]
import fc from 'fast-check';

import { createSimulationDatabases, runSimulation } from './simulation';
import { stepsArbitrary } from './steps';

async function countFailures(seedCount: number, firstSeed: number) {
  const databases = await createSimulationDatabases();
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const [steps] = fc.sample(stepsArbitrary, { seed, numRuns: 1, unbiased: true });
    await runSimulation(databases, steps).catch((error) => {
      if (++failureCount <= 3) console.log(`Seed ${seed}: ${error.message.split('\n')[0]}`);
    });
  }
  console.log(`${failureCount} of ${seedCount} seeds failed.`);
  // A failed seed leaves uploads waiting, and their timers would keep the process alive.
  process.exit(failureCount === 0 ? 0 : 1);
}

void countFailures(Number(process.argv[2] ?? 10_000), Number(process.argv[3] ?? 0));
