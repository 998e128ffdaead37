import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { SiteFormScreen } from '~/components/sites/SiteFormScreen';
import { ListCard } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { useRuntime } from '~/contexts/RuntimeContext';
import { createSite } from '~/lib/sites/siteStore';

export default function AddSiteScreen() {
  const { t } = useTranslation('sites');
  const runtime = useRuntime();
  return (
    <SiteFormScreen
      hero={<Hero headline={t('form.addHeadline')} caption={t('form.addCaption')} />}
      saveSite={(input) => createSite(runtime, input)}
      onSaved={(site) => router.replace(`/sites/${site.id}`)}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Download} />}
          title={t('import.entryTitle')}
          subtitle={t('import.entrySubtitle')}
          onPress={() => router.replace('/sites/import')}
        />
      </ListCard>
    </SiteFormScreen>
  );
}
