import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/ui/ConfirmSheet';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import { getSiteName } from '~/lib/sites/siteName';
import { deleteSite } from '~/lib/sites/siteStore';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

interface DeleteSiteSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteSiteSheet({ isOpen, onClose }: DeleteSiteSheetProps) {
  const { t } = useTranslation('sites');
  const runtime = useRuntime();
  const site = useSite();
  const deletion = useExclusiveMutation({
    mutationFn: () => deleteSite(runtime, site.id),
    onSuccess: () => router.dismissTo('/'),
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('delete.title')}
      message={t('delete.message', { name: addBreakPoints(getSiteName(site)) })}
      confirmLabel={t('delete.confirm')}
      onConfirm={deletion.mutate}
      isLoading={deletion.isPending || deletion.isSuccess}
      isDestructive
    />
  );
}
