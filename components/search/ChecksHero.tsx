import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '~/components/billing/ReadOnlyBanner';
import { Hero } from '~/components/ui/Hero';
import { OfflineBanner } from '~/components/ui/OfflineBanner';
import { useSite } from '~/contexts/SiteContext';
import type { SiteChecks } from '~/lib/dashboard/siteChecks';
import { isProblem, listNextActions } from '~/lib/insights/nextActions';

/** Overview's headline for a site that has check results and no search engine. */
export function ChecksHero({ checks }: { checks: SiteChecks }) {
  const { t } = useTranslation('search');
  const hasProblem = listNextActions({ ...checks, search: null }).some(isProblem);
  return (
    <Hero headline={t(hasProblem ? 'checks.hasProblem' : 'checks.noProblem')}>
      <OfflineBanner />
      <ReadOnlyBanner siteId={useSite().id} />
    </Hero>
  );
}
