import type { ProviderDependencies } from '~/functions/src/providerFunctions';

export function createDevProviderDependencies(): ProviderDependencies {
  return {};
}
