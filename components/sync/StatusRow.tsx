import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import type { IconComponent } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import type { Tone } from '~/lib/theme/tone';

interface StatusRowProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function StatusRow({ icon, tone, title, message, action }: StatusRowProps) {
  return (
    <View aria-live="polite">
      <ListRow title={title} subtitle={message} leading={<IconTile icon={icon} tone={tone} />} />
      {action && (
        <View className="items-start pb-3 pl-12">
          <Button {...action} variant="secondary" size="compact" />
        </View>
      )}
    </View>
  );
}
