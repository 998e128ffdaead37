import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Chip } from '~/components/ui/Chip';
import { Sheet } from '~/components/ui/Sheet';
import { Skeleton, SkeletonGroup } from '~/components/ui/Skeleton';
import { Text } from '~/components/ui/Text';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';
import { diagnoseUrl, OUTCOME_BY_DIAGNOSIS } from '~/lib/inspection/diagnosis';
import type { InspectedPage } from '~/lib/inspection/inspectionStore';
import type { TaskState } from '~/lib/tasks/taskStore';
import { getDisplayUrl } from '~/lib/urls/displayUrl';

import { InspectionDetails } from './InspectionDetails';
import { InspectionError } from './InspectionError';
import { OUTCOME_APPEARANCES } from './outcomeAppearance';

interface InspectionSheetProps {
  /** Null closes the sheet. */
  url: string | null;
  /** The stored results for `url`. They stay visible while it is inspected again. */
  page?: InspectedPage;
  taskState: TaskState;
  canInspect: boolean;
  onInspect: (url: string) => void;
  onClose: () => void;
}

export function InspectionSheet(props: InspectionSheetProps) {
  const { url, page, taskState, canInspect, onInspect, onClose } = props;
  const { t } = useTranslation(['inspection', 'common']);
  const lastUpdatedText = useLastUpdatedText(page?.latest.inspectedAtMs);
  const diagnosis = page && diagnoseUrl(page.latest.url, page.latest.status);
  const outcome = diagnosis && OUTCOME_BY_DIAGNOSIS[diagnosis];
  const hasFailed = taskState.status === 'failed';
  const pendingTitle = t(hasFailed ? 'sheet.failed' : 'sheet.running');
  const pendingAction = hasFailed ? 'common:retry' : 'form.submit';

  return (
    <Sheet
      isOpen={url !== null}
      onClose={onClose}
      title={diagnosis ? t(`diagnoses.${diagnosis}.title`) : pendingTitle}
      badge={outcome && <Chip label={t(`outcomes.${outcome}`)} {...OUTCOME_APPEARANCES[outcome]} />}
      footer={
        <Button
          label={t(page ? 'sheet.inspectAgain' : pendingAction)}
          icon={RotateCw}
          isDisabled={!canInspect}
          isLoading={taskState.status === 'running'}
          onPress={() => url && onInspect(url)}
        />
      }>
      <View className="-mt-1 gap-0.5">
        <Text variant="captionStrong" selectable>
          {url && getDisplayUrl(url)}
        </Text>
        {lastUpdatedText && (
          <Text variant="caption" color="muted">
            {lastUpdatedText}
          </Text>
        )}
      </View>
      {hasFailed && (
        <View className="rounded-card border border-border">
          <InspectionError errorCode={taskState.errorCode} />
        </View>
      )}
      {page && <InspectionDetails page={page} />}
      {!page && !hasFailed && (
        <SkeletonGroup>
          <Skeleton className="h-3.5 w-11/12 rounded-full" />
          <Skeleton className="h-3.5 w-3/5 rounded-full" />
          <Skeleton className="h-40 rounded-2xl" />
        </SkeletonGroup>
      )}
    </Sheet>
  );
}
