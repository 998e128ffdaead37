export interface AccountDependencies {}

export function createProductionAccountDependencies(): AccountDependencies {
  return {};
}

export function createAccountFunctions(dependencies: AccountDependencies) {
  return {};
}
