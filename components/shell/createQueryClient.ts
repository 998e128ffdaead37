import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import { getErrorCode } from '~/contracts/errors';
import { LimitError } from '~/lib/billing/limits';
import { openPaywall } from '~/lib/billing/openPaywall';
import { showToast } from '~/lib/showToast';

declare module '@tanstack/react-query' {
  interface Register {
    /** `handlesError`: the screen shows the failure itself, so no toast does. */
    mutationMeta: { handlesError?: boolean };
  }
}

export function createQueryClient(translator: i18n): QueryClient {
  const mutationCache = new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (error instanceof LimitError) return openPaywall(error.reason);
      const errorCode = getErrorCode(error);
      if (errorCode === 'cancelled' || mutation.meta?.handlesError) return;
      showToast('error', translator.t(`errors:${errorCode}.title`), {
        description: translator.t(`errors:${errorCode}.message`),
      });
    },
  });

  // SQLite works offline, and `Backend` reports being offline itself, so nothing is ever paused.
  return new QueryClient({
    mutationCache,
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      // A mutation's variables can hold a password or a key, so none outlives its screen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
