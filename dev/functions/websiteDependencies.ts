import type { WebsiteDependencies } from '~/functions/src/websiteFunctions';

export function createDevWebsiteDependencies(): WebsiteDependencies {
  return {};
}
