import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstructionList } from '~/components/audit/InstructionList';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import { useSite } from '~/contexts/SiteContext';
import {
  getPropertyAddress,
  getVerificationSteps,
  SEARCH_CONSOLE_URL,
  type VerificationMethod,
} from '~/lib/setupGuide/setupSteps';
import { useOpenWebUrl } from '~/lib/urls/useOpenWebUrl';

/** One card for each place that the owner works in: Search Console, the site, and back again. */
export function SetupSteps({ method }: { method: VerificationMethod }) {
  const { t } = useTranslation('setupGuide');
  const site = useSite();
  const openWebUrl = useOpenWebUrl();
  return (
    <>
      <Card className="gap-3">
        <InstructionList
          title={t('addProperty.title')}
          steps={t(`addProperty.${method}`, { returnObjects: true })}
        />
        <View className="rounded-tile bg-background p-3">
          <Text variant="caption" color="muted">
            {t(`address.${method}`)}
          </Text>
          <Text variant="label" selectable>
            {getPropertyAddress(site.domain, method)}
          </Text>
        </View>
        <Button
          label={t('openSearchConsole')}
          icon={ArrowUpRight}
          variant="secondary"
          onPress={() => openWebUrl(SEARCH_CONSOLE_URL)}
        />
      </Card>
      <Card>
        <InstructionList {...getVerificationSteps(t, site.platform, method)} />
      </Card>
      <Card className="gap-4">
        <InstructionList
          title={t('finish.title')}
          steps={t(`finish.${method}`, { returnObjects: true })}
        />
        <Button
          label={t('connect')}
          variant="secondary"
          onPress={() => router.navigate(`/connect?siteId=${site.id}&engine=google`)}
        />
      </Card>
    </>
  );
}
