import Blocks from 'lucide-react-native/icons/blocks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '~/components/ui/ChoiceSheet';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { Text } from '~/components/ui/Text';
import type { Platform } from '~/contracts/platform';
import { GUIDE_PLATFORMS } from '~/lib/platform/guidePlatform';

interface PlatformPickerProps {
  value: Platform;
  onChange: (platform: Platform) => void;
  isDetecting?: boolean;
}

/** A row for a `ListCard` that names the site's platform and opens a sheet to correct it. */
export function PlatformPicker({ value, onChange, isDetecting = false }: PlatformPickerProps) {
  const { t } = useTranslation('setupGuide');
  const [isOpen, setIsOpen] = useState(false);
  const isUnknown = value === 'unknown';

  return (
    <>
      <ListRow
        leading={<IconTile icon={Blocks} />}
        title={isUnknown && isDetecting ? t('picker.detecting') : t(`platforms.${value}`)}
        subtitle={t('picker.label')}
        trailing={
          <Text variant="label" color="accent">
            {t(isUnknown ? 'picker.choose' : 'picker.change')}
          </Text>
        }
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet<Platform>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('picker.title')}
        options={GUIDE_PLATFORMS.map((platform) => ({
          value: platform,
          title: t(`platforms.${platform}`),
          subtitle: platform === 'other' ? t('picker.otherHint') : undefined,
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
