import { useLocalSearchParams } from 'expo-router';

import { AddKeywordsScreen } from '~/components/keywords/AddKeywordsScreen';
import { useIsSiteReadOnly } from '~/contexts/EntitlementContext';
import { useSite } from '~/contexts/SiteContext';
import { usePropertyLinks } from '~/lib/connections/useConnections';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { listKeywords } from '~/lib/keywords/keywordStore';

export default function AddKeywordsRoute() {
  const site = useSite();
  const { mode, engine } = useLocalSearchParams<{ mode?: string; engine?: string }>();
  const isReadOnly = useIsSiteReadOnly(site.id);
  const links = usePropertyLinks(site.id);
  const keywords = useDatabaseQuery(['keywords', site.id], (database) =>
    listKeywords(database, site.id)
  );
  if (!links || !keywords) return null;

  const activeLinks = isReadOnly ? [] : links.filter(({ status }) => status === 'active');
  return (
    <AddKeywordsScreen
      site={site}
      trackedKeywords={keywords}
      link={activeLinks.find((link) => link.engine === engine) ?? activeLinks[0]}
      initialMode={mode === 'topQueries' ? mode : 'typing'}
    />
  );
}
