import { ReadOnlyBanner } from '~/components/billing/ReadOnlyBanner';
import { SiteFormScreen } from '~/components/sites/SiteFormScreen';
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
      onSaved={goBack}
    />
  );
}
