import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { NumberedSteps } from '~/components/ui/NumberedSteps';
import { Text } from '~/components/ui/Text';
import { useOpenWebUrl } from '~/lib/urls/useOpenWebUrl';

const BING_WEBMASTER_URL = 'https://www.bing.com/webmasters';

export function BingKeyGuide() {
  const { t } = useTranslation('connections', { keyPrefix: 'bing' });
  const openWebUrl = useOpenWebUrl();
  return (
    <Card className="gap-4">
      <Text variant="title" role="heading">
        {t('stepsTitle')}
      </Text>
      <NumberedSteps steps={t('steps', { returnObjects: true })} />
      <Button
        label={t('open')}
        icon={ExternalLink}
        variant="secondary"
        size="compact"
        onPress={() => openWebUrl(BING_WEBMASTER_URL)}
      />
    </Card>
  );
}
