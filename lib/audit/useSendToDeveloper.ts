import { useTranslation } from 'react-i18next';

import { useSite } from '~/contexts/SiteContext';
import type { AuditIssue } from '~/contracts/audit';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useShareText } from '~/lib/text/useShareText';

import type { AuditRun } from './auditRunStore';
import { createDeveloperMessage } from './developerMessage';

/** Opens the share sheet with the given issues of `run`. */
export function useSendToDeveloper(run: AuditRun): (issues: readonly AuditIssue[]) => void {
  const { t } = useTranslation('audit');
  const formatter = useFormatter();
  const site = useSite();
  const shareText = useShareText();
  return (issues) => shareText(createDeveloperMessage(t, formatter, { site, run, issues }));
}
