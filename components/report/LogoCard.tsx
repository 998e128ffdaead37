import { useMutation } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Card, ListCard } from '~/components/ui/Card';
import { Chip } from '~/components/ui/Chip';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { Text } from '~/components/ui/Text';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useLimitGate } from '~/lib/billing/useLimitGate';
import { MAX_LOGO_LENGTH, setReportLogo } from '~/lib/report/reportSettingsStore';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';
import { LIGHT_COLORS } from '~/lib/theme/tokens';

export function LogoCard({ logo }: { logo: string | null }) {
  const { t } = useTranslation('report', { keyPrefix: 'logo' });
  const runtime = useRuntime();
  const { isPro } = useEntitlement();
  const runIfAllowed = useLimitGate();
  const pick = useExclusiveMutation({
    async mutationFn() {
      const dataUri = await runtime.imagePicker.pickImage(MAX_LOGO_LENGTH);
      if (dataUri !== null) await setReportLogo(runtime, dataUri);
    },
  });
  const remove = useMutation({ mutationFn: () => setReportLogo(runtime, null) });
  const pickLogo = () => runIfAllowed({ type: 'useLogo' }, pick.mutate);

  if (logo === null) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon={ImageIcon} />}
          title={t('add')}
          subtitle={t('hint')}
          trailing={!isPro && <Chip label={t('pro')} tone="accent" />}
          onPress={pickLogo}
        />
      </ListCard>
    );
  }

  return (
    <Card className="gap-3">
      <Text variant="label">{t('title')}</Text>
      {/* White in both themes, like the page that the logo is printed on. */}
      <View
        className="rounded-2xl border border-border p-3"
        style={{ backgroundColor: LIGHT_COLORS.surface }}>
        <Image
          accessible
          role="img"
          aria-label={t('title')}
          source={{ uri: logo }}
          resizeMode="contain"
          className="h-16 w-full"
        />
      </View>
      {!isPro && (
        <Text variant="caption" color="warning">
          {t('lapsed')}
        </Text>
      )}
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button
            label={t('replace')}
            variant="secondary"
            size="compact"
            isLoading={pick.isPending}
            onPress={pickLogo}
          />
        </View>
        <View className="flex-1">
          <Button label={t('remove')} variant="danger" size="compact" onPress={remove.mutate} />
        </View>
      </View>
    </Card>
  );
}
