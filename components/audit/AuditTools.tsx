import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { SitePlatformRow } from '~/components/platform/SitePlatformRow';
import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useSite } from '~/contexts/SiteContext';
import type { AuditRun } from '~/lib/audit/auditRunStore';
import { listOpenFindings } from '~/lib/audit/findings';
import { useSendToDeveloper } from '~/lib/audit/useSendToDeveloper';

export function AuditTools({ run }: { run: AuditRun }) {
  const { t } = useTranslation('audit');
  const site = useSite();
  const sendToDeveloper = useSendToDeveloper(run);
  const issues = listOpenFindings(run.findings).flatMap((finding) => finding.issues);
  return (
    <>
      <SectionHeader title={t('more')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Files} />}
          title={t('pages.title')}
          subtitle={t('pages.subtitle')}
          onPress={() => router.navigate(`/sites/${site.id}/audit-pages`)}
        />
        {issues.length > 0 && (
          <ListRow
            leading={<IconTile icon={Send} />}
            title={t('share.sendAll')}
            subtitle={t('share.sendAllHint')}
            onPress={() => sendToDeveloper(issues)}
          />
        )}
        <SitePlatformRow />
      </ListCard>
    </>
  );
}
