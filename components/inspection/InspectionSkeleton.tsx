import { Card } from '~/components/ui/Card';
import { Skeleton, SkeletonGroup } from '~/components/ui/Skeleton';

/** The shape of the form. */
export function InspectionSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-3">
        <Skeleton className="h-3.5 w-2/5 rounded-full" />
        <Skeleton className="h-14 rounded-button" />
        <Skeleton className="h-3 w-3/5 rounded-full" />
        <Skeleton className="h-14 rounded-button" />
      </Card>
    </SkeletonGroup>
  );
}
