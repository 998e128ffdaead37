import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { RunProgress } from '~/components/runs/RunProgress';
import { Button } from '~/components/ui/Button';
import type { AuditProgress } from '~/contracts/audit';
import { getPageLabel } from '~/lib/audit/evidenceText';
import { useAuditTask } from '~/lib/audit/useAudit';
import { useRunBlocker } from '~/lib/tasks/useRunBlocker';

/** The Run button, or the server's progress while an audit runs. */
export function AuditRunControl() {
  const { t } = useTranslation('audit');
  const { state, start, cancel } = useAuditTask();
  const isBlocked = useRunBlocker() !== null;
  if (state.status === 'running') {
    return <AuditRunProgress progress={state.progress} onCancel={cancel} />;
  }
  return <Button label={t('run')} icon={RotateCw} isDisabled={isBlocked} onPress={start} />;
}

interface AuditRunProgressProps {
  progress: AuditProgress | null;
  onCancel: () => void;
}

function AuditRunProgress({ progress, onCancel }: AuditRunProgressProps) {
  const { t } = useTranslation('audit');
  const { completedCount = 0, totalCount = 0 } = progress ?? {};

  function getStageText(): string {
    if (!progress) return t('progress.starting');
    if (completedCount >= totalCount) return t('progress.finishing');
    return t('progress.pages', { completed: completedCount, total: totalCount });
  }

  return (
    <RunProgress
      title={getStageText()}
      detail={progress ? getPageLabel(t, progress.url) : t('pages.homePage')}
      // The extra step is the site-wide checks, which may end after the last page.
      ratio={completedCount / (totalCount + 1)}
      hint={t('progress.hint')}
      onCancel={onCancel}
    />
  );
}
