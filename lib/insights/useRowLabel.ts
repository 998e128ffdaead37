import { useTranslation } from 'react-i18next';

import { useSite } from '~/contexts/SiteContext';
import type { BreakdownDimension } from '~/contracts/insights';
import { useCurrentLanguage } from '~/lib/i18n/useFormatter';

import { getRowLabel } from './rowLabel';

export function useRowLabel(dimension: BreakdownDimension): (key: string) => string {
  const { t } = useTranslation('insights');
  const context = { t, language: useCurrentLanguage(), siteDomain: useSite().domain };
  return (key) => getRowLabel(context, dimension, key);
}
