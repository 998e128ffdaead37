import { View } from 'react-native';

import { DashboardHeader } from '~/components/dashboard/DashboardHeader';
import { EmptyDashboard } from '~/components/dashboard/EmptyDashboard';
import { SiteList } from '~/components/dashboard/SiteList';
import { useSiteSort, useSiteSummaries } from '~/lib/dashboard/useDashboard';

export default function DashboardScreen() {
  const summaries = useSiteSummaries();
  const { sort, setSort } = useSiteSort();
  // Continues the splash screen until it is known whether there are any sites.
  if (!summaries || !sort) return <View className="flex-1 bg-brand" />;
  if (summaries.length === 0) return <EmptyDashboard />;

  return (
    <View className="flex-1 bg-background">
      <DashboardHeader />
      <SiteList summaries={summaries} sort={sort} onChangeSort={setSort} />
    </View>
  );
}
