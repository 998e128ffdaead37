import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import type { StoreAction, StoreProblem, useProduct } from '~/lib/billing/useStore';

import { StoreProblemBanner } from './StoreProblemBanner';

interface PurchaseFooterProps {
  productQuery: ReturnType<typeof useProduct>;
  pendingAction: StoreAction | null;
  problem: StoreProblem | null;
  onPurchase: () => void;
}

/** Nothing can be bought until the store has given its price. */
export function PurchaseFooter({
  productQuery,
  pendingAction,
  problem,
  onPurchase,
}: PurchaseFooterProps) {
  const { t } = useTranslation(['billing', 'common']);
  const { data: product, isFetching, refetch } = productQuery;

  return (
    <>
      {problem && <StoreProblemBanner problem={problem} />}
      {product ? (
        <Button
          label={t('paywall.subscribe', { price: product.priceText })}
          isLoading={pendingAction === 'purchase'}
          isDisabled={pendingAction === 'restore'}
          onPress={onPurchase}
        />
      ) : (
        <Button
          label={isFetching ? t('paywall.loadingPrice') : t('common:retry')}
          isLoading={isFetching}
          onPress={() => void refetch()}
        />
      )}
      <View className="-mb-3 items-center">
        <Text variant="caption" className="text-center">
          {t('paywall.renewalTerms')}
        </Text>
        <View className="-mt-2 flex-row">
          <LegalLink label={t('paywall.terms')} href="/settings/terms" />
          <LegalLink label={t('paywall.privacy')} href="/settings/privacy" />
        </View>
      </View>
    </>
  );
}

function LegalLink({ label, href }: { label: string; href: `/settings/${'terms' | 'privacy'}` }) {
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate(href)}
      className="min-h-11 justify-center px-2.5 active:opacity-60">
      <Text variant="caption" className="underline">
        {label}
      </Text>
    </Pressable>
  );
}
