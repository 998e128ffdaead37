import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero } from '~/components/ui/Hero';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';
import type { InspectedPage } from '~/lib/inspection/inspectionStore';

interface InspectionHeroProps {
  pages: InspectedPage[];
  /** Banners. */
  children: ReactNode;
}

export function InspectionHero({ pages, children }: InspectionHeroProps) {
  const { t } = useTranslation('inspection', { keyPrefix: 'hero' });
  const lastUpdatedText = useLastUpdatedText(pages[0]?.latest.inspectedAtMs);
  const count = pages.length;
  const indexedCount = pages.filter((page) => page.latest.status.verdict === 'indexed').length;

  function getHeadline(): string {
    if (count === 0) return t('question');
    if (indexedCount === count) return t('allIndexed', { count });
    if (indexedCount === 0) return t('noneIndexed', { count });
    return t('someIndexed', { count: indexedCount, total: count });
  }

  return (
    <Hero headline={getHeadline()} caption={lastUpdatedText ?? t('caption')}>
      {children}
    </Hero>
  );
}
