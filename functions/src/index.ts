import { createProductionAccountDependencies } from './accountFunctions';
import { createFunctions } from './createFunctions';
import { createProductionProviderDependencies } from './providerFunctions';
import { createProductionSpeedDependencies } from './speedFunctions';
import { createProductionWebsiteDependencies } from './websiteFunctions';

// Firebase deploys each property of the CommonJS exports as a function.
module.exports = createFunctions({
  accounts: createProductionAccountDependencies(),
  providers: createProductionProviderDependencies(),
  speed: createProductionSpeedDependencies(),
  websites: createProductionWebsiteDependencies(),
});
