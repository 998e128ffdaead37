import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SitePlatformRow } from '~/components/platform/SitePlatformRow';
import { SetupSteps } from '~/components/setupGuide/SetupSteps';
import { Button } from '~/components/ui/Button';
import { ListCard } from '~/components/ui/Card';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useSite } from '~/contexts/SiteContext';
import { createSetupMessage, type VerificationMethod } from '~/lib/setupGuide/setupSteps';
import { getSiteName } from '~/lib/sites/siteName';
import { useShareText } from '~/lib/text/useShareText';

export default function SetupGuideScreen() {
  const { t } = useTranslation('setupGuide');
  const site = useSite();
  const [method, setMethod] = useState<VerificationMethod>('platform');
  const shareText = useShareText();

  return (
    <Screen
      title={t('title')}
      subtitle={getSiteName(site)}
      hero={<Hero headline={t('headline')} caption={t('caption')} overlap={32} />}
      footer={
        <Button
          label={t('send')}
          icon={Send}
          onPress={() => shareText(createSetupMessage(t, site))}
        />
      }>
      <ListCard>
        <SitePlatformRow />
      </ListCard>
      <SegmentedControl
        accessibilityLabel={t('methods.label')}
        surface="background"
        options={[
          { value: 'platform', label: t('methods.platform') },
          { value: 'dns', label: t('methods.dns') },
        ]}
        value={method}
        onChange={setMethod}
      />
      <SetupSteps method={method} />
    </Screen>
  );
}
