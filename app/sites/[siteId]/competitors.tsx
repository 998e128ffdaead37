import { useTranslation } from 'react-i18next';

import { AddCompetitorForm } from '~/components/competitors/AddCompetitorForm';
import { BenefitList } from '~/components/competitors/BenefitList';
import { ComparisonScreen } from '~/components/competitors/ComparisonScreen';
import { LockedCompetitors } from '~/components/competitors/LockedCompetitors';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { useSite } from '~/contexts/SiteContext';
import { readComparison } from '~/lib/competitors/readComparison';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { getSiteName } from '~/lib/sites/siteName';

export default function CompetitorsScreen() {
  const { t } = useTranslation('competitors');
  const site = useSite();
  const { isPro } = useEntitlement();
  const rows = useDatabaseQuery(['comparison', site.id, site.domain], (database) =>
    readComparison(database, site)
  );
  const headerProps = { title: t('title'), subtitle: getSiteName(site) };

  if (!rows) {
    return (
      <Screen {...headerProps}>
        <ListSkeleton />
      </Screen>
    );
  }
  const hasCompetitors = rows.some(({ competitorId }) => competitorId !== null);
  if (hasCompetitors) return <ComparisonScreen rows={rows} />;
  if (!isPro) return <LockedCompetitors />;
  return (
    <Screen
      {...headerProps}
      hero={<Hero headline={t('empty.headline')} caption={t('empty.caption')} />}>
      <AddCompetitorForm rows={rows} />
      <BenefitList />
    </Screen>
  );
}
