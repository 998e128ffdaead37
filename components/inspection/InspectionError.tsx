import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import type { ErrorCode } from '~/contracts/errors';

interface InspectionErrorProps {
  errorCode: ErrorCode;
  onRetry?: () => void;
}

/** Inspection has a daily quota, which the general quota message does not mention. */
export function InspectionError({ errorCode, onRetry }: InspectionErrorProps) {
  const { t } = useTranslation(['inspection', 'errors']);
  if (errorCode !== 'quotaExceeded') return <ErrorBanner errorCode={errorCode} onRetry={onRetry} />;
  return (
    <Banner
      icon={Clock}
      tone="warning"
      title={t('errors:quotaExceeded.title')}
      message={t('dailyQuota')}
    />
  );
}
