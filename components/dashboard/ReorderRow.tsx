import { selectionAsync } from 'expo-haptics';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import type { MoveDirection } from '~/lib/dashboard/moveSite';
import type { Site } from '~/lib/sites/site';
import { getSiteName } from '~/lib/sites/siteName';

import { SiteName } from './SiteName';

const MOVE_BUTTONS = [
  { direction: 'first', icon: ArrowUpToLine },
  { direction: 'up', icon: ArrowUp },
  { direction: 'down', icon: ArrowDown },
] as const;

interface ReorderRowProps {
  site: Site;
  isFirst: boolean;
  isLast: boolean;
  onMove: (direction: MoveDirection) => void;
}

export function ReorderRow({ site, isFirst, isLast, onMove }: ReorderRowProps) {
  const { t } = useTranslation('dashboard');
  const name = getSiteName(site);

  function moveRow(direction: MoveDirection) {
    void selectionAsync();
    onMove(direction);
  }

  return (
    <View className="-mr-2 flex-row items-center py-1.5">
      <View className="min-w-0 flex-1 pr-2">
        <SiteName site={site} variant="label" />
      </View>
      {MOVE_BUTTONS.map(({ direction, icon }) => (
        <IconButton
          key={direction}
          icon={icon}
          variant="plain"
          accessibilityLabel={t(`reorder.move.${direction}`, { name })}
          isDisabled={direction === 'down' ? isLast : isFirst}
          onPress={() => moveRow(direction)}
        />
      ))}
    </View>
  );
}
