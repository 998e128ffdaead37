import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BreakdownList } from '~/components/insights/BreakdownList';
import { InsightsBanner } from '~/components/insights/InsightsBanner';
import { InsightsPlaceholder } from '~/components/insights/InsightsPlaceholder';
import { ScreenFrame } from '~/components/ui/Screen';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { useSite } from '~/contexts/SiteContext';
import { calendarDaySchema, getRangeEndingOn } from '~/contracts/calendarDay';
import { breakdownDimensionSchema, breakdownViewSchema } from '~/contracts/insights';
import { useInsights } from '~/lib/insights/useInsights';
import { useIsOnline } from '~/lib/network/useIsOnline';
import { WEEK_DAY_COUNT } from '~/lib/search/series';
import { getSiteName } from '~/lib/sites/siteName';

export default function BreakdownScreen() {
  const { t } = useTranslation('insights');
  const site = useSite();
  const { dimension, view, weekEndDay } = useLocalSearchParams();
  const state = useInsights(site.id);
  const canFetch = useIsOnline() && state.activeLink !== null;
  const endDay = calendarDaySchema.safeParse(weekEndDay).data;

  return (
    <ScreenFrame title={t('breakdownTitle')} subtitle={getSiteName(site)}>
      {state.insights ? (
        <BreakdownList
          insights={state.insights}
          activeLink={state.activeLink}
          banner={<InsightsBanner state={state} />}
          week={endDay && canFetch ? getRangeEndingOn(endDay, WEEK_DAY_COUNT) : undefined}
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
