import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { NumberedSteps } from '~/components/ui/NumberedSteps';
import { Text } from '~/components/ui/Text';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { diagnoseUrl, OUTCOME_BY_DIAGNOSIS } from '~/lib/inspection/diagnosis';
import type { InspectedPage, Inspection } from '~/lib/inspection/inspectionStore';
import { TONE_COLORS } from '~/lib/theme/tone';
import { useOpenWebUrl } from '~/lib/urls/useOpenWebUrl';

import { InspectionFacts } from './InspectionFacts';
import { OUTCOME_APPEARANCES } from './outcomeAppearance';

/** The explanation, the evidence, what to do, and the page's earlier results. */
export function InspectionDetails({ page: { latest, earlier } }: { page: InspectedPage }) {
  const { t } = useTranslation('inspection');
  const openWebUrl = useOpenWebUrl();
  const diagnosis = diagnoseUrl(latest.url, latest.status);
  const { searchConsoleUrl } = latest.status;

  return (
    <>
      <Text color="muted">{t(`diagnoses.${diagnosis}.explanation`)}</Text>
      <InspectionFacts inspection={latest} />
      <Text variant="title" role="heading" className="mt-1">
        {t('nextSteps')}
      </Text>
      <NumberedSteps steps={t(`diagnoses.${diagnosis}.steps`).split('\n')} />
      {searchConsoleUrl && (
        <Button
          label={t('openSearchConsole')}
          icon={ExternalLink}
          variant="link"
          size="compact"
          onPress={() => openWebUrl(searchConsoleUrl)}
        />
      )}
      {earlier.length > 0 && (
        <Text variant="title" role="heading" className="mt-1">
          {t('earlierResults')}
        </Text>
      )}
      {earlier.map((inspection, index) => (
        <EarlierResult key={index} inspection={inspection} />
      ))}
    </>
  );
}

function EarlierResult({ inspection: { url, status, inspectedAtMs } }: { inspection: Inspection }) {
  const { t } = useTranslation('inspection');
  const { formatTimestamp } = useFormatter();
  const { clock } = useRuntime();
  const diagnosis = diagnoseUrl(url, status);
  const { icon, tone } = OUTCOME_APPEARANCES[OUTCOME_BY_DIAGNOSIS[diagnosis]];
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} size={16} color={TONE_COLORS[tone].text} strokeWidth={2.4} />
      <Text className="flex-1">{t(`diagnoses.${diagnosis}.label`)}</Text>
      <Text variant="caption" color="muted">
        {formatTimestamp(inspectedAtMs, clock.getTimeMs())}
      </Text>
    </View>
  );
}
