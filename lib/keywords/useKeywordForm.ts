import { useForm, useStore } from '@tanstack/react-form';
import { useMemo } from 'react';

import type { Keyword } from './keywordStore';
import { parseKeywordList, type ParsedKeywordList, type SeparatorMode } from './parseKeywordList';

interface KeywordFormValues {
  text: string;
  selectedQueries: string[];
  /** Null until the user overrides how the text was read. */
  separatorMode: SeparatorMode | null;
}

const DEFAULT_VALUES: KeywordFormValues = { text: '', selectedQueries: [], separatorMode: null };

function parseValues({ text, ...options }: KeywordFormValues, tracked: readonly Keyword[]) {
  const trackedTexts = tracked.map((keyword) => keyword.text);
  return parseKeywordList(text, { ...options, trackedTexts });
}

/** The typed text and the picked queries, which together make one list. */
export function useKeywordForm(
  trackedKeywords: readonly Keyword[],
  onSubmit: (parsedList: ParsedKeywordList) => void
) {
  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    onSubmit: ({ value }) => onSubmit(parseValues(value, trackedKeywords)),
  });
  const values = useStore(form.store, (state) => state.values);
  const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const parsedList = useMemo(() => parseValues(values, trackedKeywords), [values, trackedKeywords]);
  return { form, ...values, parsedList, wasSubmitted };
}
