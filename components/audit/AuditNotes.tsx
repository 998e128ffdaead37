import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';
import type { AuditResult } from '~/contracts/audit';

/** What the run skipped or could not see. None of it changes the score. */
export function AuditNotes({ notes }: Pick<AuditResult, 'notes'>) {
  const { t } = useTranslation('audit');
  if (notes.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('notes.title')} />
      <ListCard>
        {notes.map(({ code, urls }) => (
          <View key={code} className="flex-row items-center gap-3 py-3">
            <IconTile icon={Info} />
            <Text variant="caption" className="flex-1">
              {t(`notes.${code}`, { count: urls.length })}
            </Text>
          </View>
        ))}
      </ListCard>
    </>
  );
}
