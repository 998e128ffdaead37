import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { getErrorCode, type ErrorCode } from '~/contracts/errors';
import { useIsOnline } from '~/lib/network/useIsOnline';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';

import { fetchProduct, purchasePro, restorePurchases, verifyEntitlement } from './subscription';

/** A failure is not shown: the stored entitlement stays until the store answers. */
export function useEntitlementVerification(): void {
  const runtime = useRuntime();
  useForegroundEffect(
    useCallback(
      () => runtime.tasks.run('entitlement', ({ signal }) => verifyEntitlement(runtime, signal)),
      [runtime]
    )
  );
}

export function useProduct() {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['product', isOnline],
    queryFn: () => fetchProduct(runtime),
  });
}

export type StoreAction = 'purchase' | 'restore';
export type StoreProblem = ErrorCode | 'nothingToRestore';

/** One purchase or restore at a time. `onPro` is not called once the screen has closed. */
export function useStoreAction(onPro: (action: StoreAction) => void) {
  const runtime = useRuntime();
  const mutation = useExclusiveMutation({
    mutationFn: (action: StoreAction) =>
      action === 'purchase' ? purchasePro(runtime).then(() => true) : restorePurchases(runtime),
    meta: { handlesError: true },
  });
  const runAction = (action: StoreAction) =>
    mutation.mutate(action, { onSuccess: (isPro) => isPro && onPro(action) });

  let problem: StoreProblem | null = null;
  if (mutation.isError) problem = getErrorCode(mutation.error);
  else if (mutation.data === false) problem = 'nothingToRestore';

  return { runAction, pendingAction: mutation.isPending ? mutation.variables : null, problem };
}
