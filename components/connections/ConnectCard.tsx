import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { ListCard } from '~/components/ui/Card';
import { EmptyState } from '~/components/ui/EmptyState';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { useSite } from '~/contexts/SiteContext';
import { useConnectFlow } from '~/lib/connections/useConnectFlow';
import { useConnections } from '~/lib/connections/useConnections';
import { useIsOnline } from '~/lib/network/useIsOnline';

/** What a tab shows in place of search figures while the site has no linked property. */
export function ConnectCard() {
  const { t } = useTranslation('connections');
  const siteId = useSite().id;
  const isOnline = useIsOnline();
  const googleAccounts = useConnections()?.filter(({ engine }) => engine === 'google');
  const { connect, openAccount, pendingEngine } = useConnectFlow({ siteId }, router.navigate);
  const openChooser = () => router.navigate({ pathname: '/connect', params: { siteId } });

  function connectGoogle() {
    const [firstAccount, secondAccount] = googleAccounts ?? [];
    if (!firstAccount) connect('google');
    else if (secondAccount) openChooser();
    else openAccount(firstAccount.id);
  }

  return (
    <>
      <EmptyState icon={ChartLine} title={t('card.title')} message={t('card.message')}>
        <Button
          label={t('connect.google')}
          isDisabled={!isOnline}
          isLoading={pendingEngine !== null}
          onPress={connectGoogle}
        />
        <Button
          label={t('card.otherEngines')}
          variant="link"
          size="compact"
          onPress={openChooser}
        />
      </EmptyState>
      <ListCard>
        <ListRow
          leading={<IconTile icon={BookOpen} />}
          title={t('card.setupGuide')}
          subtitle={t('card.setupGuideHint')}
          onPress={() => router.navigate(`/sites/${siteId}/setup-guide`)}
        />
      </ListCard>
    </>
  );
}
