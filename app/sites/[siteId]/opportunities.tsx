import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import { InsightsBanner } from '~/components/insights/InsightsBanner';
import { InsightsPlaceholder } from '~/components/insights/InsightsPlaceholder';
import { OpportunityLists } from '~/components/insights/OpportunityLists';
import { Banner } from '~/components/ui/Banner';
import { EmptyState } from '~/components/ui/EmptyState';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import { useSite } from '~/contexts/SiteContext';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useInsights } from '~/lib/insights/useInsights';
import { getSiteName } from '~/lib/sites/siteName';

export default function OpportunitiesScreen() {
  const { t } = useTranslation('insights', { keyPrefix: 'opportunities' });
  const { formatDayRange } = useFormatter();
  const site = useSite();
  const state = useInsights(site.id);
  const { insights, opportunities } = state;
  const screenProps = { title: t('title'), subtitle: getSiteName(site), onRefresh: state.refresh };

  if (!insights || !opportunities) {
    return (
      <Screen {...screenProps}>
        <InsightsPlaceholder state={state} />
      </Screen>
    );
  }

  const count = opportunities.nearFirstPage.length + opportunities.rarelyClicked.length;
  const caption = t('caption', { range: formatDayRange(insights.ranges.current) });
  return (
    <Screen
      {...screenProps}
      hero={
        <Hero headline={t('headline', { count })} caption={caption} overlap={40}>
          <InsightsBanner state={state} />
        </Hero>
      }>
      {count === 0 ? (
        <EmptyState icon={Lightbulb} title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <Banner
          icon={Lightbulb}
          tone="accent"
          title={t('estimate.title')}
          message={t('estimate.message')}
        />
      )}
      <OpportunityLists opportunities={opportunities} />
      <Text variant="caption" color="muted" className="px-1">
        {t('rules')}
      </Text>
    </Screen>
  );
}
