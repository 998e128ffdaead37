import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { ListCard, ListCardItem } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import { ScreenFrame } from '~/components/ui/Screen';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import type { Property } from '~/contracts/search';
import type { Connection } from '~/lib/connections/connectionStore';
import { rankProperties } from '~/lib/connections/matchProperties';
import { linkProperty, unlinkProperty } from '~/lib/connections/propertyLinks';
import { useProperties, usePropertyLinks } from '~/lib/connections/useConnections';
import { goBack } from '~/lib/navigation/goBack';
import { getDisplayDomain } from '~/lib/sites/parseDomain';

import { NoMatchingProperty } from './NoMatchingProperty';
import { PropertyLoadState } from './PropertyLoadState';
import { PropertyRow } from './PropertyRow';

export function PropertyPickerScreen({ connection }: { connection: Connection }) {
  const { t } = useTranslation('connections');
  const runtime = useRuntime();
  const { id: siteId, domain } = useSite();
  const { id: connectionId, engine } = connection;
  const query = useProperties(connection);
  const currentLink = usePropertyLinks(siteId)?.find((link) => link.connectionId === connectionId);
  const { matching, others } = rankProperties(domain, query.data ?? []);

  const [chosenId, setChosenId] = useState<string | null>(null);
  const linkedProperty = query.data?.find(({ id }) => id === currentLink?.propertyId);
  const selectedId = chosenId ?? linkedProperty?.id ?? matching[0]?.id;

  const save = useMutation({
    mutationFn: (propertyId: string | null) =>
      propertyId === null
        ? unlinkProperty(runtime, siteId, engine)
        : linkProperty(runtime, { siteId, engine, connectionId, propertyId }),
  });
  const saveLink = (propertyId: string | null) => save.mutate(propertyId, { onSuccess: goBack });

  const renderProperty = (property: Property) => (
    <PropertyRow
      key={property.id}
      role="radio"
      property={property}
      isChecked={property.id === selectedId}
      onPress={() => setChosenId(property.id)}
    />
  );

  const header = (
    <>
      <Hero
        headline={t('picker.headline')}
        caption={t('picker.caption', { label: connection.accountLabel })}
      />
      <View className="gap-3 px-4 pb-3">
        <PropertyLoadState connection={connection} query={query} />
        {matching.length > 0 && <ListCard>{matching.map(renderProperty)}</ListCard>}
        {query.data && matching.length === 0 && (
          <NoMatchingProperty
            connection={connection}
            isChecking={query.isFetching}
            onCheck={query.refetch}
          />
        )}
        {others.length > 0 && (
          <SectionHeader title={t('picker.others')} description={t('picker.othersHint')} />
        )}
      </View>
    </>
  );
  const footer = (selectedId ?? currentLink) && (
    <>
      {selectedId && (
        <Button
          label={t('picker.use')}
          isLoading={save.isPending || save.isSuccess}
          onPress={() => saveLink(selectedId)}
        />
      )}
      {currentLink && !save.isSuccess && (
        <Button
          label={t('picker.unlink')}
          variant="plain"
          size="compact"
          onPress={() => saveLink(null)}
        />
      )}
    </>
  );

  return (
    <ScreenFrame title={t('picker.title')} subtitle={getDisplayDomain(domain)} footer={footer}>
      <FlashList
        data={others}
        extraData={selectedId}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} itemCount={others.length}>
            {renderProperty(item)}
          </ListCardItem>
        )}
      />
    </ScreenFrame>
  );
}
