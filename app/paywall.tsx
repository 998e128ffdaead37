import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PlanComparison } from '~/components/billing/PlanComparison';
import { PurchaseFooter } from '~/components/billing/PurchaseFooter';
import { BrandScreen } from '~/components/ui/BrandScreen';
import { Button } from '~/components/ui/Button';
import { BackButton } from '~/components/ui/HeaderBar';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { getErrorCode } from '~/contracts/errors';
import { FREE_LIMITS, LIMIT_REASONS } from '~/lib/billing/limits';
import { useProduct, useStoreAction } from '~/lib/billing/useStore';
import { goBack } from '~/lib/navigation/goBack';
import { showToast } from '~/lib/showToast';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

export default function PaywallScreen() {
  const { t } = useTranslation(['billing', 'common']);
  const params = useLocalSearchParams<{ reason?: string }>();
  const { isPro } = useEntitlement();
  const isCompact = useIsCompactLayout();
  const productQuery = useProduct();
  const {
    runAction,
    pendingAction,
    problem: actionProblem,
  } = useStoreAction((action) => {
    showToast('success', t(action === 'purchase' ? 'purchased' : 'restored'));
    goBack();
  });
  const problem = actionProblem ?? (productQuery.error && getErrorCode(productQuery.error));
  // The mark gives way when the comparison would otherwise be pushed out of view.
  const hasMark = !isCompact && (isPro || !problem);
  const reason = isPro ? undefined : LIMIT_REASONS.find((value) => value === params.reason);
  const topic = isPro ? 'active' : (reason ?? 'general');

  return (
    <BrandScreen
      topBar={
        <>
          <BackButton kind="close" />
          {!isPro && (
            <Button
              label={t('restore')}
              accessibilityLabel={t('restorePurchases')}
              variant="plain"
              size="compact"
              isLoading={pendingAction === 'restore'}
              isDisabled={pendingAction === 'purchase'}
              onPress={() => runAction('restore')}
            />
          )}
        </>
      }
      illustration={hasMark ? undefined : false}
      headline={t(`paywall.${topic}.headline`)}
      message={t(`paywall.${topic}.message`, { keywordLimit: FREE_LIMITS.keywordsPerSite })}
      footer={
        isPro ? (
          <Button label={t('common:done')} onPress={goBack} />
        ) : (
          <PurchaseFooter
            productQuery={productQuery}
            pendingAction={pendingAction}
            problem={problem}
            onPurchase={() => runAction('purchase')}
          />
        )
      }>
      <PlanComparison reason={reason} />
    </BrandScreen>
  );
}
