import { useMutation, type MutateOptions, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * `useMutation` whose `mutate` does nothing while an earlier call is pending. `isPending` cannot
 * guard that: it changes only at the next render, which can come after a double tap's second press.
 */
export function useExclusiveMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>
) {
  const mutation = useMutation(options);
  const isPendingRef = useRef(false);

  function mutate(variables: Variables, callbacks?: MutateOptions<Data, Error, Variables>): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    const release = () => (isPendingRef.current = false);
    mutation.mutateAsync(variables, callbacks).then(release, release);
  }

  return { ...mutation, mutate };
}
