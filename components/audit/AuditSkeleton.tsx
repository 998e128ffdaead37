import { View } from 'react-native';

import { Card, ListCard } from '~/components/ui/Card';
import { Skeleton, SkeletonGroup } from '~/components/ui/Skeleton';

const ROW_COUNT = 4;

export function AuditSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-3.5">
        <View className="flex-row items-center gap-4">
          <Skeleton className="h-[104px] w-[104px] rounded-full" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-5 w-4/5 rounded-full" />
            <Skeleton className="h-3 w-3/5 rounded-full" />
          </View>
        </View>
        <Skeleton className="h-2 rounded-full" />
        <Skeleton className="h-14 rounded-button" />
      </Card>
      <ListCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3">
            <Skeleton className="h-9 w-9 rounded-tile" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-2/5 rounded-full" />
              <Skeleton className="h-3 w-3/5 rounded-full" />
            </View>
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
