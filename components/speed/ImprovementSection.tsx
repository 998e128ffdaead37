import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '~/components/ui/Card';
import { Chip } from '~/components/ui/Chip';
import { Icon } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';
import type { Improvement } from '~/contracts/speed';
import type { SpeedRun } from '~/lib/speed/speedRunStore';
import { useSpeedText } from '~/lib/speed/useSpeedText';
import { useOpenWebUrl } from '~/lib/urls/useOpenWebUrl';

function getPageSpeedUrl({ url, strategy }: SpeedRun): string {
  return `https://pagespeed.web.dev/analysis?url=${encodeURIComponent(url)}&form_factor=${strategy}`;
}

export function ImprovementSection({ run }: { run: SpeedRun }) {
  const { t } = useTranslation('speed');
  const openWebUrl = useOpenWebUrl();
  const hasImprovements = run.improvements.length > 0;
  // Without a score Lighthouse has skipped its estimates, so an empty list would mislead.
  if (!hasImprovements && run.score === null) return null;

  return (
    <>
      <SectionHeader
        title={t('improvements.title')}
        description={hasImprovements ? t('improvements.caption') : undefined}
      />
      <ListCard>
        {run.improvements.map((improvement, index) => (
          <ImprovementRow key={improvement.auditId} improvement={improvement} rank={index + 1} />
        ))}
        {hasImprovements ? (
          <ListRow
            title={t('improvements.openReport')}
            titleColor="accent"
            trailing={<Icon icon={ExternalLink} size={18} color="accent" />}
            hasChevron={false}
            onPress={() => openWebUrl(getPageSpeedUrl(run))}
          />
        ) : (
          <ListRow
            leading={<IconTile icon={Check} tone="success" />}
            title={t('improvements.none')}
          />
        )}
      </ListCard>
    </>
  );
}

function ImprovementRow({ improvement, rank }: { improvement: Improvement; rank: number }) {
  const { title, advice, savings } = useSpeedText().describeImprovement(improvement);
  return (
    <View accessible className="flex-row gap-3 py-3.5">
      <View className="h-7 w-7 items-center justify-center rounded-full bg-brand">
        <Text variant="captionStrong" allowFontScaling={false}>
          {rank}
        </Text>
      </View>
      <View className="flex-1 gap-1 pt-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {advice}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {savings.map((label, index) => (
            <Chip key={label} label={label} tone={index === 0 ? 'success' : 'neutral'} />
          ))}
        </View>
      </View>
    </View>
  );
}
