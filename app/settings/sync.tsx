import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { ListCard } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import { useSyncStatus } from '~/contexts/SyncContext';

const GROUPS = [
  {
    name: 'stored',
    tone: 'accent',
    rows: [
      { key: 'stored.records', icon: Globe },
      { key: 'stored.settings', icon: FileText },
      { key: 'stored.email', icon: Mail },
    ],
  },
  {
    name: 'local',
    tone: 'success',
    rows: [
      { key: 'local.secrets', icon: KeyRound },
      { key: 'local.results', icon: ChartLine },
    ],
  },
] as const;

export default function SyncExplanationScreen() {
  const { t } = useTranslation('sync');
  const { email } = useSyncStatus();
  const accountButtons = (
    <>
      <Button
        label={t('intro.createAccount')}
        onPress={() => router.navigate('/settings/account/create')}
      />
      <Button
        label={t('intro.signIn')}
        variant="plain"
        size="compact"
        onPress={() => router.navigate('/settings/account/sign-in')}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      hero={<Hero headline={t('intro.headline')} caption={t('intro.caption')} />}
      footer={email === null && accountButtons}>
      {GROUPS.map(({ name, tone, rows }) => (
        <ListCard key={name}>
          <Text variant="title" role="heading" className="py-3">
            {t(`intro.${name}.title`)}
          </Text>
          {rows.map(({ key, icon }) => (
            <ListRow
              key={key}
              title={t(`intro.${key}.title`)}
              subtitle={t(`intro.${key}.message`)}
              leading={<IconTile icon={icon} tone={tone} />}
            />
          ))}
        </ListCard>
      ))}
      <Text variant="caption" color="muted" className="px-1">
        {t('intro.note')}
      </Text>
    </Screen>
  );
}
