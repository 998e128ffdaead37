import { ReadOnlyBanner } from '~/components/billing/ReadOnlyBanner';
import { SitePlatformRow } from '~/components/platform/SitePlatformRow';
import { SiteFormScreen } from '~/components/sites/SiteFormScreen';
import { ListCard } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import { goBack } from '~/lib/navigation/goBack';
import { updateSite } from '~/lib/sites/siteStore';

export default function EditSiteScreen() {
  const runtime = useRuntime();
  const site = useSite();
  return (
    <SiteFormScreen
      site={site}
      hero={
        <Hero>
          <ReadOnlyBanner siteId={site.id} />
        </Hero>
      }
      saveSite={(input) => updateSite(runtime, site.id, input)}
      onSaved={goBack}>
      <ListCard>
        <SitePlatformRow />
      </ListCard>
    </SiteFormScreen>
  );
}
