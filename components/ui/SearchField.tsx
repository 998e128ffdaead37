import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useColors } from '~/lib/theme/useColors';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder, which is also the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Sits on the brand field or the background. */
export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-surface pl-3.5">
      <Icon icon={Search} size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.6}
        className="min-h-11 min-w-0 flex-1 py-2 pr-2 font-roboto-regular text-[16px] text-foreground outline-none"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
