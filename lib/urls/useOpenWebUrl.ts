import { useRuntime } from '~/contexts/RuntimeContext';
import { AppError } from '~/contracts/errors';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

import { parseWebUrl } from './displayUrl';

/** Opens an HTTP(S) URL in the browser, and refuses every other scheme. */
export function useOpenWebUrl(): (url: string) => void {
  const { openUrl } = useRuntime();
  return useExclusiveMutation({
    async mutationFn(url: string) {
      if (!parseWebUrl(url)) throw new AppError('invalidInput', 'url is not an HTTP(S) URL.');
      await openUrl(url);
    },
  }).mutate;
}
