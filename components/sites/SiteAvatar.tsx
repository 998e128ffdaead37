import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import type { Site } from '~/lib/sites/site';
import { getSiteName } from '~/lib/sites/siteName';

const FILL_CLASSES = [
  'bg-avatar-1',
  'bg-avatar-2',
  'bg-avatar-3',
  'bg-avatar-4',
  'bg-avatar-5',
  'bg-avatar-6',
];

/** The site's initial on a colour that its domain decides. */
export function SiteAvatar({ domain, displayName }: Pick<Site, 'domain' | 'displayName'>) {
  const [initial = ''] = getSiteName({ domain, displayName });
  const codeSum = [...domain].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  // The capital of `i` depends on the name's language, so that one letter stays as it is.
  const letter = initial === 'i' ? initial : initial.toUpperCase();
  return (
    <View
      aria-hidden
      className={`h-10 w-10 items-center justify-center rounded-tile ${FILL_CLASSES[codeSum % FILL_CLASSES.length]}`}>
      <Text variant="title" allowFontScaling={false}>
        {letter}
      </Text>
    </View>
  );
}
