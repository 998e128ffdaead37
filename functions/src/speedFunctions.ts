export interface SpeedDependencies {}

export function createProductionSpeedDependencies(): SpeedDependencies {
  return {};
}

export function createSpeedFunctions(dependencies: SpeedDependencies) {
  return {};
}
