import { useTranslation } from 'react-i18next';

import type { SearchFigures } from '~/contracts/searchFigures';
import { useSearchText } from '~/lib/search/useSearchText';

export function useKeywordText() {
  const { t } = useTranslation('keywords');
  const { formatMetric } = useSearchText();

  const describeCount = (metric: 'clicks' | 'impressions', count: number) =>
    t(metric, { count, value: formatMetric(metric, count) });
  const describePosition = (position: number | null) =>
    t('position', { value: formatMetric('position', position) });

  return {
    /** `412 clicks`, `4.8M clicks` */
    describeCount,
    /** `Position 7.4` */
    describePosition,
    /** `412 clicks · 9.8K impressions` */
    describeTraffic: ({ clicks, impressions }: SearchFigures) =>
      `${describeCount('clicks', clicks)} · ${describeCount('impressions', impressions)}`,
    /** `Position 7.4 · 412 clicks` */
    describeRanking: ({ position, clicks }: SearchFigures) =>
      `${describePosition(position)} · ${describeCount('clicks', clicks)}`,
  };
}
