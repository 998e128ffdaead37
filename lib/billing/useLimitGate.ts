import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/RuntimeContext';

import { findLimitReason } from './assertAllowed';
import type { LimitedAction } from './limits';
import { openPaywall } from './openPaywall';

type RunIfAllowed = (action: LimitedAction, onAllowed: () => void) => void;

/** Returns a function that calls `onAllowed` if the tier allows `action`, or opens the Paywall. */
export function useLimitGate(): RunIfAllowed {
  const { database } = useRuntime();
  const { mutate } = useMutation({
    mutationFn: (action: LimitedAction) => findLimitReason(database, action),
  });

  // `mutate` runs only its latest call's `onSuccess`, so a double tap acts once.
  return (action, onAllowed) =>
    mutate(action, { onSuccess: (reason) => (reason ? openPaywall(reason) : onAllowed()) });
}
