import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { Chip } from '~/components/ui/Chip';
import { Text } from '~/components/ui/Text';
import { MAX_KEYWORD_LENGTH } from '~/contracts/keyword';
import { useFormatter } from '~/lib/i18n/useFormatter';
import {
  SKIP_REASONS,
  type ParsedKeywordList,
  type SeparatorMode,
} from '~/lib/keywords/parseKeywordList';

const MAX_VISIBLE_TEXT_COUNT = 12;

interface ParsedListPreviewProps {
  parsedList: ParsedKeywordList;
  onChangeSeparatorMode: (separatorMode: SeparatorMode) => void;
}

/** What the text was read as, so that nothing is dropped or changed unseen. */
export function ParsedListPreview({ parsedList, onChangeSeparatorMode }: ParsedListPreviewProps) {
  const { t } = useTranslation('keywords');
  const { formatInteger } = useFormatter();
  const { keywords, skippedLines, hasIgnoredColumns, separatorMode } = parsedList;
  const otherMode = separatorMode === 'split' ? 'keep' : 'split';

  return (
    <>
      {keywords.length > 0 && (
        <Card className="gap-2.5">
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="title" role="heading" className="shrink">
              {t('add.ready')}
            </Text>
            <Chip label={formatInteger(keywords.length)} tone="success" />
          </View>
          <TextTags texts={keywords} />
          {hasIgnoredColumns && (
            <Text variant="caption" color="muted">
              {t('add.ignoredColumns')}
            </Text>
          )}
        </Card>
      )}
      {separatorMode && (
        <Button
          label={t(`add.separatorModes.${otherMode}`)}
          variant="link"
          size="compact"
          onPress={() => onChangeSeparatorMode(otherMode)}
        />
      )}
      {skippedLines.length > 0 && (
        <Card className="gap-2.5">
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="title" role="heading" className="shrink">
              {t('add.skipped')}
            </Text>
            <Chip label={formatInteger(skippedLines.length)} tone="warning" />
          </View>
          {SKIP_REASONS.map((reason) => {
            const lines = skippedLines.filter((line) => line.reason === reason);
            if (lines.length === 0) return null;
            return (
              <View key={reason} className="gap-1.5">
                <Text variant="caption" color="muted">
                  {t(`add.skipReasons.${reason}`, { maxLength: MAX_KEYWORD_LENGTH })}
                </Text>
                <TextTags texts={lines.map(({ text }) => text)} />
              </View>
            );
          })}
        </Card>
      )}
    </>
  );
}

function TextTags({ texts }: { texts: readonly string[] }) {
  const { t } = useTranslation('keywords');
  const remainingCount = texts.length - MAX_VISIBLE_TEXT_COUNT;

  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {texts.slice(0, MAX_VISIBLE_TEXT_COUNT).map((text, index) => (
        <View key={index} className="max-w-full rounded-tile bg-background px-2.5 py-1.5">
          <Text variant="label" numberOfLines={1}>
            {text}
          </Text>
        </View>
      ))}
      {remainingCount > 0 && (
        <Text variant="caption" color="muted" className="px-1">
          {t('add.more', { remainingCount })}
        </Text>
      )}
    </View>
  );
}
