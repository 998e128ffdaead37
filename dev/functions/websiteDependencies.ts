import { DEFAULT_TIMEOUTS } from '~/functions/src/website/limits';
import type { WebsiteDependencies } from '~/functions/src/websiteFunctions';

import { devNetwork } from '../websites/networks';

export function createDevWebsiteDependencies(): WebsiteDependencies {
  return { network: devNetwork, timeouts: DEFAULT_TIMEOUTS };
}
