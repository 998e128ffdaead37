import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack, useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '~/components/shell/NotFoundScreen';
import { SiteContext } from '~/contexts/SiteContext';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useStackOptions } from '~/lib/navigation/useStackOptions';
import { findSite } from '~/lib/sites/siteStore';

export default function SiteLayout() {
  const stackOptions = useStackOptions();
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  const site = useDatabaseQuery(['site', siteId], (database) => findSite(database, siteId));
  if (site === undefined) return null;
  if (site === null) return <NotFoundScreen />;

  // A sheet renders where its provider is, so this one gives sheets the site's context.
  return (
    <SiteContext value={site}>
      <BottomSheetModalProvider>
        <Stack screenOptions={stackOptions} />
      </BottomSheetModalProvider>
    </SiteContext>
  );
}
