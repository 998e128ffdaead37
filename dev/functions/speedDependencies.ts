import type { SpeedDependencies } from '~/functions/src/speedFunctions';

export function createDevSpeedDependencies(): SpeedDependencies {
  return {};
}
