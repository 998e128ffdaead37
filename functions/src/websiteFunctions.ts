export interface WebsiteDependencies {}

export function createProductionWebsiteDependencies(): WebsiteDependencies {
  return {};
}

export function createWebsiteFunctions(dependencies: WebsiteDependencies) {
  return {};
}
