import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BreakdownList } from '~/components/insights/BreakdownList';
import { InsightsBanner } from '~/components/insights/InsightsBanner';
import { InsightsPlaceholder } from '~/components/insights/InsightsPlaceholder';
import { ScreenFrame } from '~/components/ui/Screen';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { useSite } from '~/contexts/SiteContext';
import { breakdownDimensionSchema, breakdownViewSchema } from '~/contracts/insights';
import { useInsights } from '~/lib/insights/useInsights';
import { getSiteName } from '~/lib/sites/siteName';

export default function BreakdownScreen() {
  const { t } = useTranslation('insights');
  const site = useSite();
  const { dimension, view } = useLocalSearchParams();
  const state = useInsights(site.id);

  return (
    <ScreenFrame title={t('breakdownTitle')} subtitle={getSiteName(site)}>
      {state.insights ? (
        <BreakdownList
          insights={state.insights}
          activeLink={state.activeLink}
          banner={<InsightsBanner state={state} />}
          initialDimension={breakdownDimensionSchema.safeParse(dimension).data}
          initialView={breakdownViewSchema.safeParse(view).data}
        />
      ) : (
        <ScrollBody>
          <InsightsPlaceholder state={state} />
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
