import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '~/components/ui/BrandMark';
import { BrandScreen } from '~/components/ui/BrandScreen';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { Skeleton } from '~/components/ui/Skeleton';
import { Sparkline } from '~/components/ui/Sparkline';
import { Text } from '~/components/ui/Text';
import { useSyncStatus } from '~/contexts/SyncContext';

import { SettingsButton } from './DashboardHeader';

const ILLUSTRATION_LINE = [2, 4, 3, 6, 5, 8, 6, 9, 12, 10, 14];

export function EmptyDashboard() {
  const { t } = useTranslation(['dashboard', 'common', 'sync']);
  const isSignedIn = useSyncStatus().email !== null;
  return (
    <BrandScreen
      topBar={
        <>
          <BrandMark size={32} />
          <Text variant="title" className="flex-1">
            {t('common:appName')}
          </Text>
          <SettingsButton />
        </>
      }
      illustration={<CardIllustration />}
      headline={t('empty.title')}
      message={t('empty.message')}
      footer={
        <>
          <Button label={t('addSite')} icon={Plus} onPress={() => router.navigate('/sites/new')} />
          <Button
            label={t('empty.import')}
            icon={Download}
            variant="translucent"
            onPress={() => router.navigate('/sites/import')}
          />
          {!isSignedIn && (
            <Button
              label={t('sync:intro.signIn')}
              variant="plain"
              size="compact"
              onPress={() => router.navigate('/settings/account/sign-in')}
            />
          )}
        </>
      }
    />
  );
}

/** The outline of a site's card, without a name or a figure. */
function CardIllustration() {
  return (
    <View aria-hidden className="-rotate-3">
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon={Globe} />
          <View className="gap-2">
            <Skeleton className="h-3 w-24 rounded-full" />
            <Skeleton className="h-2.5 w-16 rounded-full" />
          </View>
        </View>
        <Sparkline values={ILLUSTRATION_LINE} width={184} height={52} />
      </Card>
    </View>
  );
}
