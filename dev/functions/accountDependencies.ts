import type { AccountDependencies } from '~/functions/src/accountFunctions';

export function createDevAccountDependencies(): AccountDependencies {
  return {};
}
