import { useTranslation } from 'react-i18next';

import { useFormatter } from '~/lib/i18n/useFormatter';

import { createSpeedText, type SpeedText } from './speedText';

export function useSpeedText(): SpeedText {
  const { t } = useTranslation('speed');
  return createSpeedText(t, useFormatter());
}
