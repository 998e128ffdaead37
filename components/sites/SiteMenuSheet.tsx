import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import Swords from 'lucide-react-native/icons/swords';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeparatedRows } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { Sheet } from '~/components/ui/Sheet';
import { useSite } from '~/contexts/SiteContext';
import { getSiteName } from '~/lib/sites/siteName';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

interface SiteMenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDelete: () => void;
}

export function SiteMenuSheet({ isOpen, onClose, onDelete }: SiteMenuSheetProps) {
  const { t } = useTranslation('sites');
  const site = useSite();
  const destinations = [
    { key: 'competitors', icon: Swords, path: `/sites/${site.id}/competitors` },
    { key: 'engines', icon: Plug, path: `/connect?siteId=${site.id}` },
    { key: 'setupGuide', icon: BookOpen, path: `/sites/${site.id}/setup-guide` },
    { key: 'edit', icon: Pencil, path: `/sites/${site.id}/edit` },
  ] as const;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={addBreakPoints(getSiteName(site), 0)}>
      <View>
        <SeparatedRows>
          {destinations.map(({ key, icon, path }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} />}
              title={t(`menu.${key}.title`)}
              subtitle={t(`menu.${key}.subtitle`)}
              onPress={() => {
                onClose();
                router.navigate(path);
              }}
            />
          ))}
          <ListRow
            leading={<IconTile icon={Trash} tone="danger" />}
            title={t('delete.action')}
            titleColor="danger"
            hasChevron={false}
            onPress={onDelete}
          />
        </SeparatedRows>
      </View>
    </Sheet>
  );
}
