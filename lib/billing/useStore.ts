import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { getErrorCode, type ErrorCode } from '~/contracts/errors';
import { useIsOnline } from '~/lib/network/useIsOnline';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';

import { fetchProduct, purchasePro, restorePurchases, verifyEntitlement } from './subscription';

/** A failure is not shown: the stored entitlement stays until the store answers. */
export function useEntitlementVerification(): void {
  const runtime = useRuntime();
  useForegroundEffect(
    useCallback(() => runtime.tasks.run('entitlement', () => verifyEntitlement(runtime)), [runtime])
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
  const mutation = useMutation({
    mutationFn: (action: StoreAction) =>
      action === 'purchase' ? purchasePro(runtime).then(() => true) : restorePurchases(runtime),
    meta: { handlesError: true },
  });
  // `isPending` changes only at the next render, after a double tap's second press.
  const isRunningRef = useRef(false);

  function runAction(action: StoreAction) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(action, {
      onSuccess: (isPro) => isPro && onPro(action),
      onSettled: () => (isRunningRef.current = false),
    });
  }

  let problem: StoreProblem | null = null;
  if (mutation.isError) problem = getErrorCode(mutation.error);
  else if (mutation.data === false) problem = 'nothingToRestore';

  return { runAction, pendingAction: mutation.isPending ? mutation.variables : null, problem };
}
