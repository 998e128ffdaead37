import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import type { AuditIssue } from '~/contracts/audit';
import { AppError } from '~/contracts/errors';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { parseWebUrl } from '~/lib/urls/displayUrl';

import type { AuditRun } from './auditRunStore';
import { createDeveloperMessage } from './developerMessage';

/** Opens the share sheet, and ignores a second tap while it is open. */
export function useShareText(): (text: string) => void {
  const { documents } = useRuntime();
  const share = useMutation({ mutationFn: (text: string) => documents.shareText(text) });
  return (text) => {
    if (!share.isPending) share.mutate(text);
  };
}

/** Opens the share sheet with the given issues of `run`. */
export function useSendToDeveloper(run: AuditRun): (issues: readonly AuditIssue[]) => void {
  const { t } = useTranslation('audit');
  const formatter = useFormatter();
  const site = useSite();
  const shareText = useShareText();
  return (issues) => shareText(createDeveloperMessage(t, formatter, { site, run, issues }));
}

/** Opens an HTTP(S) URL in the browser, and refuses every other scheme. */
export function useOpenWebUrl(): (url: string) => void {
  const { openUrl } = useRuntime();
  return useMutation({
    mutationFn: async (url: string) => {
      if (!parseWebUrl(url)) throw new AppError('invalidInput', 'url is not an HTTP(S) URL.');
      await openUrl(url);
    },
  }).mutate;
}
