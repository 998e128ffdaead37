import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import type { ErrorCode } from '~/contracts/errors';
import type { PropertyLink } from '~/lib/connections/connectionStore';

interface RefreshErrorBannerProps {
  link: Pick<PropertyLink, 'siteId' | 'engine'>;
  errorCode: ErrorCode;
  onRetry: () => void;
  /** For a screen that shows several engines at once. */
  hasEngineName?: boolean;
}

/** Why an engine's figures could not be refreshed. Without access it offers another property. */
export function RefreshErrorBanner({
  link: { siteId, engine },
  errorCode,
  onRetry,
  hasEngineName,
}: RefreshErrorBannerProps) {
  const { t } = useTranslation(['search', 'errors', 'common']);
  const hasAccess = errorCode !== 'noAccess';
  if (hasAccess && !hasEngineName) return <ErrorBanner errorCode={errorCode} onRetry={onRetry} />;

  const error = t(`errors:${errorCode}.title`);
  const chooseProperty = () =>
    router.navigate({ pathname: '/connect', params: { siteId, engine } });
  return (
    <Banner
      icon={hasAccess ? CircleAlert : Lock}
      tone="danger"
      title={
        hasEngineName ? t('engineError', { engine: t(`common:engines.${engine}`), error }) : error
      }
      message={t(`errors:${errorCode}.message`)}
      action={
        hasAccess
          ? { label: t('common:retry'), onPress: onRetry }
          : { label: t('chooseProperty'), onPress: chooseProperty }
      }
    />
  );
}
