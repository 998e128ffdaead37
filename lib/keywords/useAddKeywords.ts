import { useRuntime } from '~/contexts/RuntimeContext';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

import { addKeywords } from './keywordStore';

/** A list past the free limit adds nothing and opens the Paywall. */
export function useAddKeywords(siteId: string) {
  const runtime = useRuntime();
  return useExclusiveMutation({
    mutationFn: (texts: readonly string[]) => addKeywords(runtime, siteId, texts),
  });
}
