import { useTranslation } from 'react-i18next';

import { useFormatter } from '~/lib/i18n/useFormatter';

import { createSearchText } from './searchText';

export function useSearchText() {
  const { t } = useTranslation(['search', 'common']);
  return createSearchText(t, useFormatter());
}
