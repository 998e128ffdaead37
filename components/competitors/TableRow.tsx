import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { ScoreRing } from '~/components/ui/ScoreRing';
import { Text } from '~/components/ui/Text';
import { getScore, SCORE_COLUMNS, type ComparisonRow } from '~/lib/competitors/comparison';
import { useComparisonRow } from '~/lib/competitors/useComparisonRow';
import { addBreakPoints } from '~/lib/text/addBreakPoints';
import { useColors } from '~/lib/theme/useColors';

import { SCORE_COLUMN_CLASSES } from './TableHeader';

interface TableRowProps {
  row: ComparisonRow;
  isLast: boolean;
  canRun: boolean;
  onPress: () => void;
}

export function TableRow({ row, isLast, canRun, onPress }: TableRowProps) {
  const { t } = useTranslation(['competitors', 'common', 'errors']);
  const colors = useColors();
  const { domain, state, retry } = useComparisonRow(row);
  const isOwnSite = row.competitorId === null;
  const isLeader = row.rank === 1;
  const runningStep = state.status === 'running' ? (state.progress ?? 'queued') : null;
  const isUntested = state.status === 'idle' && !row.speed && !row.audit;
  const statusKey = runningStep ?? (isUntested ? 'notRun' : null);
  const statusText = statusKey && t(`run.${statusKey}`);

  const labelParts = [
    domain,
    isOwnSite && t('you'),
    isLeader ? t('leader') : row.rank && `${t('table.rank')} ${row.rank}`,
    ...SCORE_COLUMNS.map(
      (column) => `${t(`table.${column}`)} ${getScore(row, column) ?? t('common:noScore')}`
    ),
    statusText,
  ];
  const fillClassName = isLeader ? 'bg-avatar-6' : 'bg-transparent';
  const edgeClassName = isLast ? 'rounded-b-card' : 'border-b border-border';

  return (
    <View className={`mx-4 bg-surface p-1.5 ${edgeClassName}`}>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        className={`min-h-14 flex-row items-center rounded-2xl py-1.5 pl-1.5 active:opacity-60 ${fillClassName}`}>
        <View className="mr-1.5 min-w-6 items-center">
          {isLeader ? (
            <Icon icon={Crown} size={18} strokeWidth={2.4} />
          ) : (
            <Text variant="captionStrong" color="muted" maxFontSizeMultiplier={1.3}>
              {row.rank ?? '–'}
            </Text>
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant={isOwnSite ? 'strong' : 'label'} numberOfLines={2}>
            {addBreakPoints(domain, 0)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            {isOwnSite && (
              <View className="rounded-full bg-foreground px-2 py-0.5">
                <Text variant="smallStrong" color="surface">
                  {t('you')}
                </Text>
              </View>
            )}
            {(statusText ?? isLeader) && (
              <Text variant="caption" color={isLeader ? 'foreground' : 'muted'} className="shrink">
                {statusText ?? t('leader')}
              </Text>
            )}
          </View>
        </View>
        {SCORE_COLUMNS.map((column) => (
          <View key={column} className={`items-center ${SCORE_COLUMN_CLASSES[column]}`}>
            {runningStep === column ? (
              <ActivityIndicator color={colors.accent} aria-hidden />
            ) : (
              <ScoreRing score={getScore(row, column)} size="small" />
            )}
          </View>
        ))}
      </Pressable>
      {state.status === 'failed' && (
        <View className="mt-1 min-h-11 flex-row items-center gap-1.5 rounded-2xl bg-danger-fill pl-1.5 pr-2.5">
          <View className="w-6 items-center">
            <Icon icon={CircleAlert} size={16} color="danger" />
          </View>
          <Text variant="caption" color="danger" className="flex-1 py-1.5" aria-live="polite">
            {t(`errors:${state.errorCode}.title`)}
          </Text>
          {canRun && (
            <IconButton
              accessibilityLabel={t('run.retry', { domain })}
              icon={RotateCw}
              variant="plain"
              onPress={retry}
            />
          )}
        </View>
      )}
    </View>
  );
}
