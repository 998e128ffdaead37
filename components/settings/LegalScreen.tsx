import { View } from 'react-native';

import { Card } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import type { IconComponent } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';

interface LegalScreenProps<Name extends string> {
  content: {
    title: string;
    headline: string;
    caption: string;
    sections: Record<Name, { title: string; body: string }>;
  };
  icons: Record<Name, IconComponent>;
}

export function LegalScreen<Name extends string>({ content, icons }: LegalScreenProps<Name>) {
  const { title, headline, caption, sections } = content;

  return (
    <Screen title={title} hero={<Hero headline={headline} caption={caption} />}>
      {(Object.keys(sections) as Name[]).map((name) => (
        <Card key={name} className="gap-2.5">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icons[name]} />
            <Text variant="title" role="heading" className="flex-1">
              {sections[name].title}
            </Text>
          </View>
          {sections[name].body.split('\n\n').map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
