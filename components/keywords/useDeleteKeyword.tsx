import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '~/components/ui/Button';
import { useRuntime } from '~/contexts/RuntimeContext';
import { deleteKeyword, restoreKeyword, type Keyword } from '~/lib/keywords/keywordStore';
import { showToast } from '~/lib/showToast';

/** One id, so that only the latest deletion offers its undo. */
const UNDO_TOAST_ID = 'keywordDeleted';
const UNDO_DURATION_MS = 8000;

interface Deletion {
  keyword: Keyword;
  /** The site's keyword count before the deletion. */
  previousCount: number;
}

/** The returned function resolves to false after a failure, which a toast has reported. */
export function useDeleteKeyword(): (deletion: Deletion) => Promise<boolean> {
  const { t } = useTranslation(['keywords', 'common']);
  const runtime = useRuntime();
  const restoreMutation = useMutation({
    mutationFn: ({ keyword, previousCount }: Deletion) =>
      restoreKeyword(runtime, keyword, previousCount),
  });

  function undoDeletion(deletion: Deletion) {
    toast.dismiss(UNDO_TOAST_ID);
    restoreMutation.mutate(deletion);
  }

  const deleteMutation = useMutation({
    mutationFn: ({ keyword }: Deletion) => deleteKeyword(runtime, keyword.id),
    onSuccess(_, deletion) {
      showToast('info', t('deleted'), {
        id: UNDO_TOAST_ID,
        description: deletion.keyword.text,
        duration: UNDO_DURATION_MS,
        // The toast library's action button has no accessibility role, and takes a row of its own.
        close: (
          <Button
            label={t('common:undo')}
            variant="secondary"
            size="compact"
            onPress={() => undoDeletion(deletion)}
          />
        ),
      });
    },
  });

  return (deletion) =>
    deleteMutation.mutateAsync(deletion).then(
      () => true,
      () => false
    );
}
