import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SiteAvatar } from '~/components/sites/SiteAvatar';
import { Button } from '~/components/ui/Button';
import { ListCardItem } from '~/components/ui/Card';
import { EmptyState } from '~/components/ui/EmptyState';
import { Hero } from '~/components/ui/Hero';
import { ScreenFrame } from '~/components/ui/Screen';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { useRuntime } from '~/contexts/RuntimeContext';
import type { Connection } from '~/lib/connections/connectionStore';
import { importSites } from '~/lib/connections/importSites';
import { listImportableProperties } from '~/lib/connections/matchProperties';
import { useProperties } from '~/lib/connections/useConnections';
import type { Site } from '~/lib/sites/site';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

import { PropertyLoadState } from './PropertyLoadState';
import { PropertyRow } from './PropertyRow';
import { SwitchAccountButton } from './SwitchAccountButton';

interface ImportScreenProps {
  connection: Connection;
  sites: readonly Site[];
}

export function ImportScreen({ connection, sites }: ImportScreenProps) {
  const { t } = useTranslation('sites', { keyPrefix: 'import' });
  const runtime = useRuntime();
  const { isPro } = useEntitlement();
  const isCompact = useIsCompactLayout();
  const query = useProperties(connection);
  const siteDomains = sites.map(({ domain }) => domain);
  const properties = listImportableProperties(query.data ?? [], siteDomains);

  // Everything starts selected, unless the free plan makes the user choose.
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string> | null>(null);
  const allIds = new Set(properties.map(({ id }) => id));
  const selectedIds = chosenIds ?? (isPro || allIds.size === 1 ? allIds : new Set<string>());
  const selected = properties.filter(({ id }) => selectedIds.has(id));
  const isAllSelected = selected.length === properties.length;

  function toggleProperty(id: string) {
    const ids = new Set(selectedIds);
    if (!ids.delete(id)) ids.add(id);
    setChosenIds(ids);
  }

  const save = useExclusiveMutation({
    mutationFn: () => importSites(runtime, connection, selected),
    onSuccess: () => router.dismissTo('/'),
  });

  const hero = (
    <Hero
      headline={t('headline', { count: properties.length })}
      caption={t(isPro ? 'caption' : 'freeCaption')}
      action={
        properties.length > 1 && (
          <Button
            label={t(isAllSelected ? 'selectNone' : 'selectAll')}
            variant="translucent"
            size="compact"
            onPress={() => setChosenIds(isAllSelected ? new Set() : allIds)}
          />
        )
      }
    />
  );
  const emptyContent = (
    <View className="gap-3 px-4">
      <PropertyLoadState connection={connection} query={query} />
      {query.data && (
        <EmptyState
          icon={CircleCheck}
          title={t('nothingNew.title')}
          message={t('nothingNew.message')}>
          <Button label={t('nothingNew.action')} onPress={() => router.replace('/sites/new')} />
          <SwitchAccountButton
            connection={connection}
            purpose={{ next: 'import' }}
            variant="secondary"
          />
        </EmptyState>
      )}
    </View>
  );
  const footer = properties.length > 0 && (
    <Button
      label={selected.length === 0 ? t('choose') : t('add', { count: selected.length })}
      isDisabled={selected.length === 0}
      isLoading={save.isPending || save.isSuccess}
      onPress={save.mutate}
    />
  );

  return (
    <ScreenFrame title={t('title')} subtitle={connection.accountLabel} footer={footer}>
      <FlashList
        data={properties}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={properties.length > 0 ? hero : <Hero />}
        ListEmptyComponent={emptyContent}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} itemCount={properties.length}>
            <PropertyRow
              role="checkbox"
              property={item}
              leading={!isCompact && <SiteAvatar domain={item.host} displayName={null} />}
              isChecked={selectedIds.has(item.id)}
              onPress={() => toggleProperty(item.id)}
            />
          </ListCardItem>
        )}
      />
    </ScreenFrame>
  );
}
