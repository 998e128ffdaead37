import { createAccountFunctions, type AccountDependencies } from './accountFunctions';
import { createProviderFunctions, type ProviderDependencies } from './providerFunctions';
import { createSpeedFunctions, type SpeedDependencies } from './speedFunctions';
import { createWebsiteFunctions, type WebsiteDependencies } from './websiteFunctions';

interface FunctionDependencies {
  accounts: AccountDependencies;
  providers: ProviderDependencies;
  speed: SpeedDependencies;
  websites: WebsiteDependencies;
}

/** Every Cloud Function, keyed by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies) {
  return {
    ...createAccountFunctions(dependencies.accounts),
    ...createProviderFunctions(dependencies.providers),
    ...createSpeedFunctions(dependencies.speed),
    ...createWebsiteFunctions(dependencies.websites),
  };
}
