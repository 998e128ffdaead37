import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { ChoiceSheet } from '~/components/ui/ChoiceSheet';
import { SearchField } from '~/components/ui/SearchField';
import { SITE_SORTS, type SiteSort } from '~/lib/dashboard/sortSummaries';

interface SiteListControlsProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  sort: SiteSort;
  onChangeSort: (sort: SiteSort) => void;
}

export function SiteListControls({
  searchText,
  onChangeSearchText,
  sort,
  onChangeSort,
}: SiteListControlsProps) {
  const { t } = useTranslation('dashboard');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function editOrder() {
    setIsSheetOpen(false);
    onChangeSort('custom');
    router.navigate('/sites/reorder');
  }

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SearchField
          label={t('search.label')}
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      </View>
      <Button
        label={t(`sort.${sort}.short`)}
        accessibilityLabel={t('sort.button', { sort: t(`sort.${sort}.title`) })}
        icon={ArrowUpDown}
        variant="translucent"
        size="compact"
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('sort.title')}
        options={SITE_SORTS.map((value) => ({
          value,
          title: t(`sort.${value}.title`),
          subtitle: t(`sort.${value}.subtitle`),
        }))}
        value={sort}
        onChange={onChangeSort}
        footer={<Button label={t('reorder.open')} variant="secondary" onPress={editOrder} />}
      />
    </View>
  );
}
