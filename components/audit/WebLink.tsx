import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text, type TextVariant } from '~/components/ui/Text';
import { useOpenWebUrl } from '~/lib/urls/useOpenWebUrl';

interface WebLinkProps {
  url: string;
  label: string;
  /** Lines above and below the label, which are part of the target. */
  overline?: string;
  caption?: string | null;
  variant?: TextVariant;
}

/** Opens one of the site's addresses in the browser. */
export function WebLink({ url, label, overline, caption, variant = 'label' }: WebLinkProps) {
  const openWebUrl = useOpenWebUrl();
  return (
    <Pressable
      role="link"
      onPress={() => openWebUrl(url)}
      className="min-h-11 justify-center py-1 active:opacity-60">
      {overline ? (
        <Text variant="caption" color="muted">
          {overline}
        </Text>
      ) : null}
      <View className="flex-row items-center gap-1">
        <Text variant={variant} color="accent" numberOfLines={3} className="min-w-0 shrink">
          {label}
        </Text>
        <Icon icon={ArrowUpRight} size={15} color="accent" />
      </View>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </Pressable>
  );
}
