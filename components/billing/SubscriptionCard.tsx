import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';

import { BrandMark } from '~/components/ui/BrandMark';
import { Button } from '~/components/ui/Button';
import { ListCard } from '~/components/ui/Card';
import { Chip } from '~/components/ui/Chip';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { Text } from '~/components/ui/Text';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { useRuntime } from '~/contexts/RuntimeContext';
import { FREE_LIMITS } from '~/lib/billing/limits';
import { openPaywall } from '~/lib/billing/openPaywall';
import { useStoreAction } from '~/lib/billing/useStore';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { showToast } from '~/lib/showToast';
import { useColors } from '~/lib/theme/useColors';
import { useOpenWebUrl } from '~/lib/urls/useOpenWebUrl';

import { StoreProblemBanner } from './StoreProblemBanner';

const MANAGE_SUBSCRIPTION_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionCard() {
  const { t } = useTranslation('billing');
  const colors = useColors();
  const { isPro, productId } = useEntitlement();
  const { runAction, pendingAction, problem } = useStoreAction(() =>
    showToast('success', t('restored'))
  );
  const openWebUrl = useOpenWebUrl();

  return (
    <>
      <ListCard>
        <PlanSummary />
        {productId !== null && (
          <ListRow
            title={t('plan.manage')}
            leading={<IconTile icon={ExternalLink} />}
            onPress={() => openWebUrl(MANAGE_SUBSCRIPTION_URL)}
          />
        )}
        <ListRow
          title={t('restorePurchases')}
          subtitle={isPro ? null : t('restoreHint')}
          leading={<IconTile icon={RotateCcw} />}
          trailing={pendingAction && <ActivityIndicator color={colors.muted} />}
          hasChevron={false}
          onPress={() => runAction('restore')}
        />
      </ListCard>
      {problem && <StoreProblemBanner problem={problem} />}
    </>
  );
}

function PlanSummary() {
  const { t } = useTranslation('billing');
  const { formatDate } = useFormatter();
  const { clock } = useRuntime();
  const { isPro, expiresAtMs } = useEntitlement();

  function getDetails(): string | null {
    const isExpired = expiresAtMs !== null && expiresAtMs <= clock.getTimeMs();
    if (isExpired) return isPro ? null : t('plan.ended', { date: formatDate(expiresAtMs) });
    if (!isPro) return t('plan.freeDetails', { keywordLimit: FREE_LIMITS.keywordsPerSite });
    return expiresAtMs === null ? null : t('plan.paidUntil', { date: formatDate(expiresAtMs) });
  }
  const details = getDetails();

  return (
    <View className="gap-3.5 py-4">
      <View className="flex-row items-center gap-3">
        <BrandMark size={44} />
        <View className="flex-1">
          <Text variant="subheadline" role="heading">
            {t(isPro ? 'plan.pro' : 'plan.free')}
          </Text>
          {details && (
            <Text variant="caption" color="muted">
              {details}
            </Text>
          )}
        </View>
        {isPro && <Chip label={t('plan.active')} tone="success" icon={BadgeCheck} />}
      </View>
      {!isPro && (
        <Button
          label={t(expiresAtMs === null ? 'plan.upgrade' : 'plan.resubscribe')}
          onPress={() => openPaywall()}
        />
      )}
    </View>
  );
}
