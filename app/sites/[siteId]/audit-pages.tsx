import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import { useTranslation } from 'react-i18next';

import { PageList } from '~/components/audit/PageList';
import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';
import { ListSkeleton } from '~/components/ui/Skeleton';
import { useSite } from '~/contexts/SiteContext';
import { countPagesWithProblems } from '~/lib/audit/pages';
import { useAuditHistory } from '~/lib/audit/useAudit';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';
import { getSiteName } from '~/lib/sites/siteName';

export default function AuditPagesScreen() {
  const { t } = useTranslation('audit');
  const site = useSite();
  const run = useAuditHistory()?.latestRun;
  const lastUpdatedText = useLastUpdatedText(run?.ranAtMs);
  const count = run ? countPagesWithProblems(run.pages) : 0;
  const headline = count > 0 ? t('pages.needAttention', { count }) : t('pages.allFine');

  return (
    <Screen
      title={t('pages.title')}
      subtitle={getSiteName(site)}
      hero={run ? <Hero headline={headline} caption={lastUpdatedText} /> : undefined}>
      {run === undefined && <ListSkeleton rowCount={6} />}
      {run === null && (
        <EmptyState icon={Files} title={t('pages.noRunTitle')} message={t('pages.noRunMessage')}>
          <Button
            label={t('pages.goToAudit')}
            onPress={() => router.dismissTo(`/sites/${site.id}/audit`)}
          />
        </EmptyState>
      )}
      {run && <PageList run={run} />}
    </Screen>
  );
}
