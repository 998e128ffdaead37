import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="muted">{message}</Text>
      <View className="mt-2 gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="plain" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
