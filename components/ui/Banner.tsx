import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import type { Tone } from '~/lib/theme/tone';

import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const BANNER_CLASS_NAME = 'flex-row items-center gap-3 rounded-card bg-surface px-4 py-3';

interface BannerProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string | null;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
}

/** A notice that sits above cached data and never replaces it. */
export function Banner({ icon, tone = 'neutral', title, message, action }: BannerProps) {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {message ? (
          <Text variant="caption" color="muted">
            {message}
          </Text>
        ) : null}
        {action && (
          <View className="mt-1 flex-row items-center gap-0.5">
            <Text variant="captionStrong" color="accent" className="shrink">
              {action.label}
            </Text>
            <Icon icon={ChevronRight} size={14} color="accent" strokeWidth={2.6} />
          </View>
        )}
      </View>
    </>
  );
  if (!action) {
    return (
      <View aria-live="polite" className={BANNER_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => action.onPress()}
      className={`${BANNER_CLASS_NAME} active:opacity-70`}>
      {content}
    </Pressable>
  );
}
