import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Hero } from '~/components/ui/Hero';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { summarizeKeywords } from '~/lib/keywords/keywordTrend';
import type { KeywordList } from '~/lib/keywords/trackedKeyword';

interface KeywordHeroProps {
  list: KeywordList | undefined;
  onAdd: () => void;
  children: ReactNode;
}

export function KeywordHero({ list, onAdd, children }: KeywordHeroProps) {
  const { t } = useTranslation(['keywords', 'common']);
  const { formatDayRange } = useFormatter();
  const keywords = list?.keywords ?? [];
  const keywordWindow = keywords.some(({ snapshot }) => snapshot) ? list?.keywordWindow : null;
  const { kind, ...counts } = summarizeKeywords(keywords);
  const captionKey = keywordWindow?.isApproximate ? 'approximateCaption' : 'caption';

  return (
    <Hero
      headline={keywordWindow ? t(`headline.${kind}`, counts) : t('headline.title')}
      caption={
        keywordWindow
          ? t(`headline.${captionKey}`, { range: formatDayRange(keywordWindow.range) })
          : t('headline.emptyCaption')
      }
      action={
        keywords.length > 0 && (
          <Button
            label={t('common:add')}
            accessibilityLabel={t('addKeywords')}
            icon={Plus}
            size="compact"
            onPress={onAdd}
          />
        )
      }>
      {children}
    </Hero>
  );
}
