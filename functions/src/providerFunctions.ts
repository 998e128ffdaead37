export interface ProviderDependencies {}

export function createProductionProviderDependencies(): ProviderDependencies {
  return {};
}

export function createProviderFunctions(dependencies: ProviderDependencies) {
  return {};
}
