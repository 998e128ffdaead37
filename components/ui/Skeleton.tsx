import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from './Card';

/** One placeholder shape on a card. `className` gives its size and radius: `h-4 w-24 rounded-full`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`bg-border ${className}`} />;
}

/** Wraps the skeleton of a screen, so that a screen reader announces it once as loading. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      {children}
    </View>
  );
}

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-4">
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
            <Skeleton className="h-6 w-12 rounded-full" />
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
