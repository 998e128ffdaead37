import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '~/components/billing/ReadOnlyBanner';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { DiscardSheet } from '~/components/ui/DiscardSheet';
import { Hero } from '~/components/ui/Hero';
import { ScreenFrame } from '~/components/ui/Screen';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { TextField } from '~/components/ui/TextField';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import type { Keyword } from '~/lib/keywords/keywordStore';
import type { ParsedKeywordList } from '~/lib/keywords/parseKeywordList';
import { useAddKeywords } from '~/lib/keywords/useAddKeywords';
import { useKeywordForm } from '~/lib/keywords/useKeywordForm';
import { goBack } from '~/lib/navigation/goBack';
import { useDiscardGuard } from '~/lib/navigation/useDiscardGuard';
import { showToast } from '~/lib/showToast';
import type { Site } from '~/lib/sites/site';
import { getSiteName } from '~/lib/sites/siteName';

import { KeywordLimitCaption } from './KeywordLimitCaption';
import { ParsedListPreview } from './ParsedListPreview';
import { TopQueryPicker } from './TopQueryPicker';

const INPUT_MODES = ['typing', 'topQueries'] as const;
export type KeywordInputMode = (typeof INPUT_MODES)[number];

interface AddKeywordsScreenProps {
  site: Site;
  trackedKeywords: readonly Keyword[];
  /** The source of the top queries. Without it, keywords can only be typed. */
  link: PropertyLink | undefined;
  initialMode: KeywordInputMode;
}

export function AddKeywordsScreen({
  site,
  trackedKeywords,
  link,
  initialMode,
}: AddKeywordsScreenProps) {
  const { t } = useTranslation('keywords');
  const [mode, setMode] = useState(initialMode);
  const addMutation = useAddKeywords(site.id);
  const { form, text, selectedQueries, parsedList, wasSubmitted } = useKeywordForm(
    trackedKeywords,
    submitList
  );
  const keywordCount = parsedList.keywords.length;
  const skippedCount = parsedList.skippedLines.length;
  const guard = useDiscardGuard(keywordCount + skippedCount > 0);

  function submitList({ keywords }: ParsedKeywordList) {
    // The field shows why there is nothing to add.
    if (keywords.length === 0) setMode('typing');
    else addMutation.mutate(keywords, { onSuccess: confirmAndClose });
  }

  function confirmAndClose({ added }: { added: Keyword[] }) {
    showToast('success', t('add.added', { count: added.length }), {
      description: skippedCount > 0 ? t('add.skippedCount', { count: skippedCount }) : undefined,
    });
    guard.allowLeaving();
    goBack();
  }

  const controls = (
    <>
      <ReadOnlyBanner siteId={site.id} />
      {link && (
        <SegmentedControl
          accessibilityLabel={t('add.source')}
          options={INPUT_MODES.map((value) => ({ value, label: t(`add.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
    </>
  );
  const emptyListError = t(skippedCount > 0 ? 'add.nothingNew' : 'add.required');

  return (
    <ScreenFrame
      title={t('addKeywords')}
      subtitle={getSiteName(site)}
      footer={
        <>
          <KeywordLimitCaption trackedCount={trackedKeywords.length} addedCount={keywordCount} />
          <Button
            label={
              keywordCount > 0 ? t('add.submit', { count: keywordCount }) : t('add.submitEmpty')
            }
            isLoading={addMutation.isPending || addMutation.isSuccess}
            onPress={form.handleSubmit}
          />
        </>
      }>
      {link && mode === 'topQueries' ? (
        <TopQueryPicker
          link={link}
          trackedKeywords={trackedKeywords}
          selectedQueries={selectedQueries}
          onChange={(queries) => form.setFieldValue('selectedQueries', queries)}
          controls={controls}
        />
      ) : (
        <ScrollBody hero={<Hero>{controls}</Hero>}>
          <Card>
            <TextField
              label={t('add.label')}
              placeholder={t('add.placeholder')}
              hint={t('add.hint')}
              error={
                wasSubmitted && keywordCount === 0 && !addMutation.isSuccess ? emptyListError : null
              }
              value={text}
              onChangeText={(value) => form.setFieldValue('text', value)}
              multiline
              autoFocus={initialMode === 'typing'}
              autoCapitalize="none"
              autoCorrect={false}
            />
          </Card>
          <ParsedListPreview
            parsedList={parsedList}
            onChangeSeparatorMode={(value) => form.setFieldValue('separatorMode', value)}
          />
        </ScrollBody>
      )}
      <DiscardSheet guard={guard} />
    </ScreenFrame>
  );
}
