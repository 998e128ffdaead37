import { createFunctions } from '~/functions/src/createFunctions';

import { createDevAccountDependencies } from './accountDependencies';
import { createDevProviderDependencies } from './providerDependencies';
import { createDevSpeedDependencies } from './speedDependencies';
import { createDevWebsiteDependencies } from './websiteDependencies';

module.exports = createFunctions({
  accounts: createDevAccountDependencies(),
  providers: createDevProviderDependencies(),
  speed: createDevSpeedDependencies(),
  websites: createDevWebsiteDependencies(),
});
