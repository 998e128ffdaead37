import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { SeparatedRows } from '~/components/ui/Card';
import { ConfirmSheet } from '~/components/ui/ConfirmSheet';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { ListRow } from '~/components/ui/ListRow';
import { ScoreRing } from '~/components/ui/ScoreRing';
import { Sheet } from '~/components/ui/Sheet';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import {
  getScore,
  SCORE_COLUMNS,
  type ComparisonRow,
  type ScoreColumn,
} from '~/lib/competitors/comparison';
import { deleteCompetitor } from '~/lib/competitors/competitorStore';
import { getRowTarget, getRowTaskKey } from '~/lib/competitors/runComparison';
import { useComparisonRow } from '~/lib/competitors/useComparisonRow';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';
import { getDisplayDomain } from '~/lib/sites/parseDomain';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

interface RowSheetProps {
  row: ComparisonRow | undefined;
  canRun: boolean;
  onClose: () => void;
}

export function RowSheet({ row, canRun, onClose }: RowSheetProps) {
  const { t } = useTranslation('competitors');
  const runtime = useRuntime();
  const site = useSite();
  const [rowToRemove, setRowToRemove] = useState<ComparisonRow | null>(null);
  const removal = useMutation({
    async mutationFn() {
      if (!rowToRemove?.competitorId) return;
      await deleteCompetitor(runtime, rowToRemove.competitorId);
      runtime.tasks.cancel(getRowTaskKey(getRowTarget(site, rowToRemove)));
    },
    onSuccess: () => setRowToRemove(null),
  });

  function askToRemove() {
    setRowToRemove(row ?? null);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={row !== undefined}
        onClose={onClose}
        title={addBreakPoints(getDisplayDomain(row?.domain ?? ''), 0)}>
        {row && <RowDetails row={row} canRun={canRun} onClose={onClose} onRemove={askToRemove} />}
      </Sheet>
      <ConfirmSheet
        isOpen={rowToRemove !== null}
        onClose={() => setRowToRemove(null)}
        title={t('details.removeTitle')}
        message={t('details.removeMessage', {
          domain: getDisplayDomain(rowToRemove?.domain ?? ''),
        })}
        confirmLabel={t('details.removeConfirm')}
        onConfirm={removal.mutate}
        isLoading={removal.isPending}
        isDestructive
      />
    </>
  );
}

interface RowDetailsProps extends RowSheetProps {
  row: ComparisonRow;
  onRemove: () => void;
}

function RowDetails({ row, canRun, onClose, onRemove }: RowDetailsProps) {
  const { t } = useTranslation('competitors');
  const { state, run, cancel } = useComparisonRow(row);

  function runAndClose() {
    run();
    onClose();
  }

  return (
    <>
      <View>
        <SeparatedRows>
          {SCORE_COLUMNS.map((column) => (
            <ScoreRow key={column} row={row} column={column} />
          ))}
        </SeparatedRows>
      </View>
      {state.status === 'failed' && (
        <View className="rounded-card border border-border">
          <ErrorBanner errorCode={state.errorCode} />
        </View>
      )}
      <View className="gap-2">
        {state.status === 'running' ? (
          <Button label={t('run.cancelOne')} variant="secondary" onPress={cancel} />
        ) : (
          <Button label={t('run.one')} icon={RotateCw} isDisabled={!canRun} onPress={runAndClose} />
        )}
        {row.competitorId !== null && (
          <Button label={t('details.remove')} icon={Trash} variant="danger" onPress={onRemove} />
        )}
      </View>
    </>
  );
}

function ScoreRow({ row, column }: { row: ComparisonRow; column: ScoreColumn }) {
  const { t } = useTranslation('competitors');
  return (
    <ListRow
      leading={<ScoreRing score={getScore(row, column)} size="small" />}
      title={t(`details.${column}`)}
      subtitle={useLastUpdatedText(row[column]?.ranAtMs) ?? t('run.notRun')}
    />
  );
}
