import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import type { PropertyLinkWithStatus } from '~/lib/connections/connectionStore';
import { useRetryableFailureCount } from '~/lib/search/useRefreshStatus';

/** A single failure is retried from its site's Overview. */
const MIN_FAILURE_COUNT = 2;

interface FailedRefreshBannerProps {
  links: readonly PropertyLinkWithStatus[];
  onRetry: () => void;
}

export function FailedRefreshBanner({ links, onRetry }: FailedRefreshBannerProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  if (useRetryableFailureCount(links) < MIN_FAILURE_COUNT) return null;
  return (
    <Banner
      icon={CircleAlert}
      tone="warning"
      title={t('failedRefresh.title')}
      message={t('failedRefresh.message')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
