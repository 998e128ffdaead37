import { useLocalSearchParams } from 'expo-router';

import { AddKeywordsScreen } from '~/components/keywords/AddKeywordsScreen';
import { useSite } from '~/contexts/SiteContext';
import { listActiveLinks } from '~/lib/connections/activeLink';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { listKeywords } from '~/lib/keywords/keywordStore';

export default function AddKeywordsRoute() {
  const site = useSite();
  const { mode, engine } = useLocalSearchParams<{ mode?: string; engine?: string }>();
  const links = useDatabaseQuery(['activeLinks', site.id], (database) =>
    listActiveLinks(database, site.id)
  );
  const keywords = useDatabaseQuery(['keywords', site.id], (database) =>
    listKeywords(database, site.id)
  );
  if (!links || !keywords) return null;

  return (
    <AddKeywordsScreen
      site={site}
      trackedKeywords={keywords}
      link={links.find((link) => link.engine === engine) ?? links[0]}
      initialMode={mode === 'topQueries' ? mode : 'typing'}
    />
  );
}
