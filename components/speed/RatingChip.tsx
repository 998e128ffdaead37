import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/ui/Chip';
import { RATING_TONES, type Rating } from '~/lib/speed/thresholds';

const ICONS = { good: Check, needsWork: TriangleAlert, poor: X };

export function RatingChip({ rating }: { rating: Rating }) {
  const { t } = useTranslation('speed');
  return <Chip label={t(`rating.${rating}`)} tone={RATING_TONES[rating]} icon={ICONS[rating]} />;
}
