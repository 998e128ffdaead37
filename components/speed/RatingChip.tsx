import { useTranslation } from 'react-i18next';

import { SEVERITY_ICONS } from '~/components/audit/severityIcons';
import { Chip } from '~/components/ui/Chip';
import { RATING_TONES, type Rating } from '~/lib/speed/thresholds';

const ICONS = {
  good: SEVERITY_ICONS.pass,
  needsWork: SEVERITY_ICONS.warn,
  poor: SEVERITY_ICONS.fail,
};

export function RatingChip({ rating }: { rating: Rating }) {
  const { t } = useTranslation('speed');
  return <Chip label={t(`rating.${rating}`)} tone={RATING_TONES[rating]} icon={ICONS[rating]} />;
}
