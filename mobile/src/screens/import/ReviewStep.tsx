import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useRecords, useSyncStatus, useTraveler } from '../../hooks/useTraveler';
import { ImportLayout } from './ImportLayout';
import { PreviewStep } from './PreviewStep';
import { DateOrderStep, StateStep } from './QuestionSteps';
import type { DraftProps } from './useImportFlow';

/** Collects whatever the preview still needs, and then shows it. */
export function ReviewStep(props: DraftProps): ReactElement {
  const { hasCompletedFirstSync } = useRecords();
  const { isSyncing } = useSyncStatus();
  const { syncWorker } = useTraveler();
  const { fileName, parsed } = props.draft;

  if (parsed.ambiguousDate) {
    return <DateOrderStep {...props} ambiguousDate={parsed.ambiguousDate} />;
  }
  if (parsed.requiredOption === 'defaultState') {
    return <StateStep {...props} />;
  }
  if (!hasCompletedFirstSync) {
    return (
      <ImportLayout subtitle={fileName}>
        <EmptyState
          icon={CloudDownload}
          tone="warning"
          title="Waiting for your saved trips"
          message="They haven't reached this phone yet, so Stayline can't tell which rows you already have. Connect once, and the preview will appear."
          action={{ label: 'Retry', isBusy: isSyncing, onPress: syncWorker.syncNow }}
        />
      </ImportLayout>
    );
  }
  return <PreviewStep {...props} />;
}
