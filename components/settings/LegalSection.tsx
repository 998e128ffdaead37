import { View } from 'react-native';

import { Card } from '~/components/ui/Card';
import type { IconComponent } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { Text } from '~/components/ui/Text';

interface LegalSectionProps {
  icon: IconComponent;
  title: string;
  body: string;
}

export function LegalSection({ icon, title, body }: LegalSectionProps) {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <Text variant="title" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      {body.split('\n\n').map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}
