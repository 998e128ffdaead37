import { View } from 'react-native';

import { Card, ListCard } from '~/components/ui/Card';
import { Skeleton, SkeletonGroup } from '~/components/ui/Skeleton';
import { SEARCH_METRICS } from '~/lib/search/metrics';

export function OverviewSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-4">
        <View className="flex-row items-center justify-between">
          <Skeleton className="h-4 w-28 rounded-full" />
          <Skeleton className="h-6 w-20 rounded-full" />
        </View>
        <Skeleton className="h-40 rounded-tile" />
      </Card>
      <ListCard>
        {SEARCH_METRICS.map((metric) => (
          <View key={metric} className="h-12 flex-row items-center gap-5">
            <Skeleton className="mr-auto h-3.5 w-24 rounded-full" />
            <Skeleton className="h-3.5 w-10 rounded-full" />
            <Skeleton className="h-6 w-16 rounded-full" />
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
