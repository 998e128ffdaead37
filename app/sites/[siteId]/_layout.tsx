import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack, useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '~/components/shell/NotFoundScreen';
import { SiteContext } from '~/contexts/SiteContext';
import { STACK_OPTIONS } from '~/lib/navigation/stackOptions';
import { useRouteSite } from '~/lib/sites/useRouteSite';

export default function SiteLayout() {
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  const site = useRouteSite(siteId);
  if (site === undefined) return null;
  if (site === null) return <NotFoundScreen />;

  // A sheet renders where its provider is, so this one gives sheets the site's context.
  return (
    <SiteContext value={site}>
      <BottomSheetModalProvider>
        <Stack screenOptions={STACK_OPTIONS} />
      </BottomSheetModalProvider>
    </SiteContext>
  );
}
