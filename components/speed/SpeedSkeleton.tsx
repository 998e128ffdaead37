import { View } from 'react-native';

import { Card, ListCard } from '~/components/ui/Card';
import { Skeleton, SkeletonGroup } from '~/components/ui/Skeleton';
import { LAB_METRICS } from '~/contracts/speed';

export function SpeedSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-4">
        <View className="flex-row items-center gap-4">
          <Skeleton className="h-[104px] w-[104px] rounded-full" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-5 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-4/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
        </View>
        <Skeleton className="h-14 rounded-button" />
      </Card>
      <ListCard>
        {LAB_METRICS.map((metric) => (
          <View key={metric} className="gap-3 py-4">
            <Skeleton className="h-3.5 w-2/5 rounded-full" />
            <Skeleton className="h-1.5 rounded-full" />
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
