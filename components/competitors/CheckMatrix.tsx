import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { SEVERITY_ICONS } from '~/components/audit/severityIcons';
import { Icon } from '~/components/ui/Icon';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';
import { AUDIT_CHECKS, type AuditCheck } from '~/contracts/audit';
import { SEVERITY_TONES } from '~/lib/audit/findings';
import { findOwnRow, type ComparisonRow } from '~/lib/competitors/comparison';
import { getBareDomain, getDisplayDomain } from '~/lib/sites/parseDomain';
import { TONE_COLORS } from '~/lib/theme/tone';
import { useColors } from '~/lib/theme/useColors';

const MAX_FONT_SCALE = 1.3;
/** Fixed, so that the pinned columns and the scrolling ones line up. */
const CELL_HEIGHT = 44;
const MIN_COLUMN_WIDTH = 62;

/** The nine checks down the side. The site's column is pinned, and the competitors scroll. */
export function CheckMatrix({ rows }: { rows: ComparisonRow[] }) {
  const { t } = useTranslation(['competitors', 'audit']);
  const cellHeight = CELL_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [listWidth, setListWidth] = useState(0);
  const ownRow = findOwnRow(rows);
  const competitorRows = rows.filter((row) => row !== ownRow && row.audit !== null);
  if (!ownRow || competitorRows.length === 0) return null;

  const columnWidth = Math.max(MIN_COLUMN_WIDTH, listWidth / competitorRows.length);
  const isScrollable = listWidth > 0 && MIN_COLUMN_WIDTH * competitorRows.length > listWidth;
  return (
    <>
      <SectionHeader
        title={t('checks.title')}
        description={isScrollable ? t('checks.scrollHint') : undefined}
      />
      <View className="flex-row overflow-hidden rounded-card bg-surface py-1 pl-4">
        <View aria-hidden className="w-[104px]" style={{ paddingTop: cellHeight }}>
          {AUDIT_CHECKS.map((check) => (
            <View
              key={check}
              className="justify-center border-t border-border pr-1"
              style={{ height: cellHeight }}>
              <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t(`audit:checks.${check}.name`)}
              </Text>
            </View>
          ))}
        </View>
        <View className="border-x border-border">
          <SiteColumn row={ownRow} width={48} cellHeight={cellHeight} />
        </View>
        <FlatList
          horizontal
          className="flex-1"
          data={competitorRows}
          keyExtractor={({ domain }) => domain}
          initialNumToRender={4}
          windowSize={5}
          getItemLayout={(_, index) => ({
            index,
            length: columnWidth,
            offset: columnWidth * index,
          })}
          onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
          renderItem={({ item }) => (
            <SiteColumn row={item} width={columnWidth} cellHeight={cellHeight} />
          )}
        />
      </View>
    </>
  );
}

interface SiteColumnProps {
  row: ComparisonRow;
  width: number;
  cellHeight: number;
}

function SiteColumn({ row, width, cellHeight }: SiteColumnProps) {
  const { t } = useTranslation('competitors');
  const isOwnSite = row.competitorId === null;
  const domain = getDisplayDomain(getBareDomain(row.domain));
  const [name, ...suffixLabels] = domain.split('.');
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={{ width }}>
      <View aria-hidden className="justify-center px-0.5" style={{ height: cellHeight }}>
        <Text variant="smallStrong" className="text-center" {...textProps}>
          {isOwnSite ? t('you') : name}
        </Text>
        {!isOwnSite && (
          <Text variant="small" color="muted" className="text-center" {...textProps}>
            .{suffixLabels.join('.')}
          </Text>
        )}
      </View>
      {AUDIT_CHECKS.map((check) => (
        <CheckCell key={check} row={row} domain={domain} check={check} height={cellHeight} />
      ))}
    </View>
  );
}

interface CheckCellProps {
  row: ComparisonRow;
  domain: string;
  check: AuditCheck;
  height: number;
}

function CheckCell({ row, domain, check, height }: CheckCellProps) {
  const { t } = useTranslation(['competitors', 'audit']);
  const colors = useColors();
  const severity = row.audit?.severities[check];
  const tone = TONE_COLORS[severity ? SEVERITY_TONES[severity] : 'neutral'];
  const resultText = severity ? t(`audit:severities.${severity}`) : t('checks.notAudited');
  return (
    <View
      accessible
      role="img"
      aria-label={`${domain}, ${t(`audit:checks.${check}.name`)}: ${resultText}`}
      className="items-center justify-center border-t border-border"
      style={{ height }}>
      <View
        className="h-7 w-7 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[tone.fill] }}>
        <Icon
          icon={severity ? SEVERITY_ICONS[severity] : Minus}
          size={15}
          color={tone.text}
          strokeWidth={2.6}
        />
      </View>
    </View>
  );
}
