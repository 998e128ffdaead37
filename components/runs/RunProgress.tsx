import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';

interface RunProgressProps {
  title: string;
  detail: string;
  /** From 0 to 1. */
  ratio: number;
  hint: string;
  onCancel: () => void;
}

/** Replaces a Run button. Cancel lies below that button's area, so a double tap cannot hit both. */
export function RunProgress({ title, detail, ratio, hint, onCancel }: RunProgressProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      <View className="min-h-14 justify-between gap-2">
        <View>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        </View>
        <ProgressBar ratio={ratio} accessibilityLabel={title} />
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="caption" color="muted" className="flex-1">
          {hint}
        </Text>
        <Button label={t('cancel')} variant="secondary" size="compact" onPress={onCancel} />
      </View>
    </View>
  );
}
