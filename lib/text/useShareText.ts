import { useRuntime } from '~/contexts/RuntimeContext';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

/** Opens the share sheet, and ignores a second tap while it is open. */
export function useShareText(): (text: string) => void {
  const { documents } = useRuntime();
  return useExclusiveMutation({ mutationFn: (text: string) => documents.shareText(text) }).mutate;
}
