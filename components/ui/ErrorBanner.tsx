import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type ErrorCode } from '~/contracts/errors';
import type { Tone } from '~/lib/theme/tone';

import { Banner } from './Banner';
import type { IconComponent } from './Icon';

const APPEARANCES: Partial<Record<ErrorCode, { icon: IconComponent; tone: Tone }>> = {
  offline: { icon: WifiOff, tone: 'neutral' },
  quotaExceeded: { icon: Clock, tone: 'warning' },
  rateLimited: { icon: Clock, tone: 'warning' },
  noAccess: { icon: Lock, tone: 'danger' },
};

interface ErrorBannerProps {
  errorCode: ErrorCode;
  onRetry?: () => void;
}

/** The cause of a failure in the user's words, with a retry. */
export function ErrorBanner({ errorCode, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation(['errors', 'common']);
  return (
    <Banner
      {...(APPEARANCES[errorCode] ?? { icon: CircleAlert, tone: 'danger' })}
      title={t(`${errorCode}.title`)}
      message={t(`${errorCode}.message`)}
      action={onRetry && { label: t('common:retry'), onPress: onRetry }}
    />
  );
}

/** A mutation's failure, if it needs a message: a limit opens the Paywall, and a cancel needs none. */
export function MutationErrorBanner({ error }: { error: Error | null }) {
  const errorCode = error && getErrorCode(error);
  if (!errorCode || errorCode === 'proRequired' || errorCode === 'cancelled') return null;
  return <ErrorBanner errorCode={errorCode} />;
}
