import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SiteAvatar } from '~/components/sites/SiteAvatar';
import { ListCard, ListCardItem } from '~/components/ui/Card';
import { ConfirmSheet } from '~/components/ui/ConfirmSheet';
import { Hero } from '~/components/ui/Hero';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { ScreenFrame } from '~/components/ui/Screen';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useRuntime } from '~/contexts/RuntimeContext';
import { listLinkedSites, type Connection } from '~/lib/connections/connectionStore';
import { disconnectAccount } from '~/lib/connections/manageConnections';
import { getPropertyName } from '~/lib/connections/matchProperties';
import { getRouteAfterConnect, useReconnect } from '~/lib/connections/useConnectFlow';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { goBack } from '~/lib/navigation/goBack';
import { getSiteName } from '~/lib/sites/siteName';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

import { AccountLabelForm } from './AccountLabelForm';
import { ConnectionStatusChip } from './ConnectionStatusChip';
import { ConnectionBanner } from './ReconnectBanner';

export function ConnectionScreen({ connection }: { connection: Connection }) {
  const { t } = useTranslation('connections');
  const { formatDate } = useFormatter();
  const runtime = useRuntime();
  const { id } = connection;
  const sites = useDatabaseQuery(['linkedSites', id], (database) => listLinkedSites(database, id));
  const { reconnect, isReconnecting } = useReconnect(connection);
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnect = useExclusiveMutation({
    mutationFn: () => disconnectAccount(runtime, id),
    onSuccess: goBack,
  });

  const header = (
    <>
      <Hero
        headline={connection.accountLabel}
        caption={t('detail.connectedOn', { date: formatDate(connection.connectedAtMs) })}
        action={<ConnectionStatusChip status={connection.status} />}
      />
      <View className="gap-3 px-4 pb-3">
        <ConnectionBanner connection={connection} />
        <AccountLabelForm connection={connection} />
        <ListCard>
          <ListRow
            leading={<IconTile icon={Download} />}
            title={t('detail.importSites')}
            onPress={() => router.navigate(getRouteAfterConnect(id, { next: 'import' }))}
          />
          {connection.status === 'active' && (
            <ListRow
              leading={<IconTile icon={RefreshCw} />}
              title={t(isReconnecting ? 'reconnect.pending' : 'reconnect.action')}
              hasChevron={false}
              onPress={reconnect}
            />
          )}
          <ListRow
            leading={<IconTile icon={Unplug} tone="danger" />}
            title={t('detail.disconnect')}
            titleColor="danger"
            hasChevron={false}
            onPress={() => setIsConfirming(true)}
          />
        </ListCard>
        {sites && (
          <SectionHeader
            title={t('siteCount', { count: sites.length })}
            description={sites.length === 0 ? t('detail.noSitesHint') : undefined}
          />
        )}
      </View>
    </>
  );

  return (
    <ScreenFrame title={t(`services.${connection.engine}`)}>
      <FlashList
        data={sites}
        keyExtractor={(site) => site.id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={<View className="h-6" />}
        renderItem={({ item: site, index }) => (
          <ListCardItem index={index} itemCount={sites?.length ?? 0}>
            <ListRow
              leading={<SiteAvatar domain={site.domain} displayName={site.displayName} />}
              title={addBreakPoints(getSiteName(site))}
              subtitle={addBreakPoints(getPropertyName(site.propertyId))}
              onPress={() => router.navigate(getRouteAfterConnect(id, { siteId: site.id }))}
            />
          </ListCardItem>
        )}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('detail.disconnectTitle')}
        message={t('detail.disconnectMessage')}
        confirmLabel={t('detail.disconnectConfirm')}
        onConfirm={disconnect.mutate}
        isLoading={disconnect.isPending || disconnect.isSuccess}
        isDestructive
      />
    </ScreenFrame>
  );
}
