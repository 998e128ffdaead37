import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MetricChangeChip } from '~/components/search/MetricChangeChip';
import { Separator } from '~/components/ui/Card';
import { ScoreRing } from '~/components/ui/ScoreRing';
import { Skeleton, SkeletonGroup } from '~/components/ui/Skeleton';
import { Sparkline } from '~/components/ui/Sparkline';
import { Text } from '~/components/ui/Text';
import { countDays } from '~/contracts/calendarDay';
import type { CardFigures, SiteSummary } from '~/lib/dashboard/siteSummary';
import { getMetricChange } from '~/lib/search/metrics';
import { useIsAwaitingFigures } from '~/lib/search/useRefreshStatus';
import { useSearchText } from '~/lib/search/useSearchText';

const SPARKLINE_WIDTH_RATIO = 0.32;
const TREND_COLORS = { better: 'success', worse: 'danger' } as const;

export function SiteCardFigures({ summary }: { summary: SiteSummary }) {
  const { t } = useTranslation('dashboard');
  const { figures, links, auditScore, speedScore, actions } = summary;
  const isAwaitingFigures = useIsAwaitingFigures(links);

  function renderRows(clicksRow: ReactNode, secondaryFigures: ReactNode) {
    return (
      <>
        {clicksRow}
        <Separator />
        <View className="flex-row items-center justify-between gap-2">
          {secondaryFigures}
          <Score label={t('card.speed')} score={speedScore} />
        </View>
      </>
    );
  }

  if (figures) {
    const hasRealDrop = actions.some(({ kind }) => kind === 'trafficDrop');
    return renderRows(
      <ClicksRow figures={figures} hasRealDrop={hasRealDrop} />,
      <SecondaryFigures figures={figures} />
    );
  }
  if (isAwaitingFigures) {
    return renderRows(<ClicksRowSkeleton />, <Skeleton className="h-3.5 w-2/5 rounded-full" />);
  }
  return renderRows(
    <Text variant="caption" color="muted">
      {t(links.length > 0 ? 'card.noFigures' : 'card.notConnected')}
    </Text>,
    <Score label={t('card.audit')} score={auditScore} />
  );
}

function Score({ label, score }: { label: string; score: number | null }) {
  return (
    <View className="flex-row items-center gap-2">
      <ScoreRing score={score} size="small" />
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </View>
  );
}

function ClicksRow({ figures, hasRealDrop }: { figures: CardFigures; hasRealDrop: boolean }) {
  const { t } = useTranslation('dashboard');
  const { formatMetric, listEngines } = useSearchText();
  const { width } = useWindowDimensions();
  const { week, engines, dailyClicks, isStale } = figures;
  const activeTone = hasRealDrop ? 'danger' : 'accent';
  // Several engines do not fit beside the label.
  const separator = engines.length > 1 ? '\n' : ' · ';

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="headline">{formatMetric('clicks', week.current.clicks)}</Text>
          <MetricChangeChip metric="clicks" comparison={week} />
        </View>
        <Text variant="caption" color="muted">
          {`${t('card.clicks', { count: countDays(week.current.range) })}${separator}${listEngines(engines)}`}
        </Text>
      </View>
      <Sparkline
        values={dailyClicks}
        width={Math.round(width * SPARKLINE_WIDTH_RATIO)}
        height={46}
        tone={isStale ? 'neutral' : activeTone}
      />
    </View>
  );
}

function SecondaryFigures({ figures: { week, engines, position } }: { figures: CardFigures }) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatMetric, formatChange, listEngines } = useSearchText();
  const change = getMetricChange('impressions', week.current, week.previous);
  const positionLabel =
    position && engines.length > 1
      ? t('card.enginePosition', { engine: listEngines([position.engine]) })
      : t('common:metrics.position');

  return (
    <View className="flex-1 flex-row flex-wrap gap-x-3 gap-y-1">
      <View className="min-w-[44%]">
        <View className="flex-row items-baseline gap-1">
          <Text variant="label">{formatMetric('impressions', week.current.impressions)}</Text>
          {change && change.trend !== 'unchanged' && (
            <Text variant="captionStrong" color={TREND_COLORS[change.trend]}>
              {formatChange('impressions', change)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="muted">
          {t('common:metrics.impressions')}
        </Text>
      </View>
      <View className="min-w-[38%] flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text variant="label">{formatMetric('position', position?.value ?? null)}</Text>
          {position?.hasLittleData && (
            <Text variant="small" color="muted">
              {t('card.littleData')}
            </Text>
          )}
        </View>
        <Text variant="caption" color="muted">
          {positionLabel}
        </Text>
      </View>
    </View>
  );
}

function ClicksRowSkeleton() {
  return (
    <SkeletonGroup>
      <View className="h-[47px] flex-row items-center justify-between">
        <View className="gap-2">
          <Skeleton className="h-5 w-28 rounded-full" />
          <Skeleton className="h-3 w-20 rounded-full" />
        </View>
        <Skeleton className="h-10 w-1/3 rounded-tile" />
      </View>
    </SkeletonGroup>
  );
}
