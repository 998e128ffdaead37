import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderBar } from '~/components/ui/HeaderBar';
import { IconButton } from '~/components/ui/IconButton';
import { useSite } from '~/contexts/SiteContext';
import { getSiteName, getSiteSubtitle } from '~/lib/sites/siteName';

import { DeleteSiteSheet } from './DeleteSiteSheet';
import { SiteMenuSheet } from './SiteMenuSheet';

export function SiteHeader() {
  const { t } = useTranslation('sites');
  const site = useSite();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <HeaderBar
        title={getSiteName(site)}
        subtitle={getSiteSubtitle(site)}
        actions={
          <>
            <IconButton
              icon={FileText}
              accessibilityLabel={t('report')}
              onPress={() => router.navigate(`/sites/${site.id}/report`)}
            />
            <IconButton
              icon={Ellipsis}
              accessibilityLabel={t('menu.open')}
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }
      />
      <SiteMenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        onDelete={() => setOpenSheet('delete')}
      />
      <DeleteSiteSheet isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
