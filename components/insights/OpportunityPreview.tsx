import { router } from 'expo-router';

import { useSite } from '~/contexts/SiteContext';
import { useInsights } from '~/lib/insights/useInsights';

import { OpportunityLists } from './OpportunityLists';

/** The first opportunities, under the tracked keywords. */
export function OpportunityPreview() {
  const siteId = useSite().id;
  const { opportunities } = useInsights(siteId);
  if (!opportunities) return null;
  return (
    <OpportunityLists
      opportunities={opportunities}
      onSeeAll={() => router.navigate(`/sites/${siteId}/opportunities`)}
    />
  );
}
