import { Stack, useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '~/components/shell/NotFoundScreen';
import { SheetProvider } from '~/components/ui/SheetProvider';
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
      <SheetProvider>
        <Stack screenOptions={STACK_OPTIONS} />
      </SheetProvider>
    </SiteContext>
  );
}
