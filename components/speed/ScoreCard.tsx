import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ScoreChange } from '~/components/runs/ScoreChange';
import { Card } from '~/components/ui/Card';
import { ScoreRing } from '~/components/ui/ScoreRing';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';
import type { ScorePoint } from '~/lib/runs/scorePoint';
import type { SpeedRun } from '~/lib/speed/speedRunStore';
import { useSpeedText } from '~/lib/speed/useSpeedText';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

import { RatingLegend } from './RatingLegend';

const SCORE_RANGES = { good: '90–100', needsWork: '50–89', poor: '0–49' };

interface ScoreCardProps {
  run: SpeedRun;
  scores: readonly ScorePoint[];
  /** The Run button or the progress of a run. */
  children: ReactNode;
}

export function ScoreCard({ run, scores, children }: ScoreCardProps) {
  const { t } = useTranslation('speed');
  const { verdict, sentence } = useSpeedText().describeScore(run);
  const lastUpdatedText = useLastUpdatedText(run.ranAtMs);
  const isCompact = useIsCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card className="gap-4">
      <Pressable
        role="button"
        accessibilityHint={t('sheet.hint')}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-4 active:opacity-60">
        <ScoreRing score={run.score} size={isCompact ? 'medium' : 'large'} />
        <View className="flex-1 items-start gap-1">
          <Text variant="subheadline">{verdict}</Text>
          <Text variant="caption">{sentence}</Text>
          <Text variant="caption" color="muted">
            {lastUpdatedText}
          </Text>
          {run.score !== null && <ScoreChange points={scores} />}
        </View>
      </Pressable>
      {children}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('score.label')}>
        <Text color="muted">{t('score.explanation')}</Text>
        <RatingLegend ranges={SCORE_RANGES} />
        <Text variant="caption" color="muted">
          {t('score.variance')}
        </Text>
      </Sheet>
    </Card>
  );
}
