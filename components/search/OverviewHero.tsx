import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Hero } from '~/components/ui/Hero';
import { Icon } from '~/components/ui/Icon';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';
import { getHeadline } from '~/lib/insights/headline';
import { isOutdated, type SearchView } from '~/lib/search/searchView';
import { useIsAwaitingFigures } from '~/lib/search/useRefreshStatus';
import { useSearchText } from '~/lib/search/useSearchText';
import type { SiteSearch } from '~/lib/search/useSiteSearch';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

import { EngineSwitch } from './EngineSwitch';
import { OverviewBanners } from './OverviewBanners';

export function OverviewHero({ search }: { search: SiteSearch }) {
  const { t } = useTranslation('search');
  const { clock } = useRuntime();
  const { describeHeadline } = useSearchText();
  const { view, viewLinks, options, option, selectOption } = search;
  const isAwaitingFigures = useIsAwaitingFigures(viewLinks);

  function describeView(searchView: SearchView) {
    const { current, previous } = searchView.week;
    const pastWeek = isOutdated(searchView, clock.getTimeMs()) ? current.range : undefined;
    return describeHeadline(getHeadline(current, previous), searchView.engines, pastWeek);
  }

  const headlineText = view && describeView(view);
  const waitingState = isAwaitingFigures ? 'loading' : 'unavailable';
  const emptyState = option === null ? 'notConnected' : waitingState;
  const hasCardBelow = view !== null || emptyState !== 'unavailable';

  return (
    <View className={hasCardBelow ? 'mb-0' : 'mb-3'}>
      <Hero
        headline={headlineText?.title ?? t(`${emptyState}.title`)}
        caption={view ? null : t(`${emptyState}.caption`)}
        overlap={hasCardBelow ? 80 : 0}>
        {view && headlineText && <HeadlineDetail view={view} detail={headlineText.detail} />}
        {option && <EngineSwitch options={options} value={option} onChange={selectOption} />}
        <OverviewBanners search={search} />
      </Hero>
    </View>
  );
}

/** Whether the change is real, and the dates that it covers. Opens the rule behind it. */
function HeadlineDetail({ view, detail }: { view: SearchView; detail: string }) {
  const { t } = useTranslation('search');
  const { formatDayRange } = useFormatter();
  const lastUpdatedText = useLastUpdatedText(view.fetchedAtMs);
  const isCompact = useIsCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { current, previous } = view.week;
  const currentText = formatDayRange(current.range);
  const rangeText = previous
    ? t('headline.ranges', { current: currentText, previous: formatDayRange(previous.range) })
    : currentText;

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('headline.explain')}
        onPress={() => setIsSheetOpen(true)}
        className="-mt-2 min-h-11 justify-center gap-0.5 px-1 active:opacity-60">
        <View className="flex-row items-center gap-1.5">
          <Text variant="label" className="shrink">
            {detail}
          </Text>
          <Icon icon={Info} size={16} />
        </View>
        <View className={isCompact ? 'flex-col' : 'flex-row flex-wrap gap-x-1'}>
          <Text variant="caption">{rangeText}</Text>
          {!isCompact && (
            <Text variant="caption" aria-hidden>
              ·
            </Text>
          )}
          <Text variant="caption">{lastUpdatedText}</Text>
        </View>
      </Pressable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('headline.explain')}>
        <Text variant="lead">{t('headline.explanation')}</Text>
        <View className="rounded-2xl bg-background p-4">
          <Text color="muted">{t('headline.lag')}</Text>
        </View>
      </Sheet>
    </>
  );
}
