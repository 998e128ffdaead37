import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Plug from 'lucide-react-native/icons/plug';
import { useTranslation } from 'react-i18next';

import { SslBadge } from '~/components/ssl/SslBadge';
import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useSite } from '~/contexts/SiteContext';
import { ENGINES } from '~/contracts/engine';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { useSearchText } from '~/lib/search/useSearchText';
import type { SslCheck } from '~/lib/ssl/sslCheckStore';

interface SiteStatusProps {
  sslCheck: SslCheck | null;
  links: readonly PropertyLink[];
}

/** The end of Overview: the SSL badge, and the way to the site's connections. */
export function SiteStatus({ sslCheck, links }: SiteStatusProps) {
  const { t } = useTranslation('search');
  const { listEngines } = useSearchText();
  const site = useSite();
  const engines = ENGINES.filter((engine) => links.some((link) => link.engine === engine));

  return (
    <>
      <SectionHeader title={t('status.title')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Globe} />}
          title={t('status.ssl')}
          trailing={<SslBadge site={site} check={sslCheck} />}
        />
        <ListRow
          leading={<IconTile icon={Plug} />}
          title={t('status.connections')}
          subtitle={engines.length > 0 ? listEngines(engines) : t('status.noLink')}
          onPress={() => router.navigate('/settings/connections')}
        />
      </ListCard>
    </>
  );
}
