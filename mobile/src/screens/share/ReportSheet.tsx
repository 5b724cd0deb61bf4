import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../domain/text';
import { useFileExports } from '../../hooks/useFileExports';
import { useIsOnline } from '../../hooks/useRuntime';
import { useTraveler } from '../../hooks/useTraveler';
import { countUnsyncedChanges } from '../../stores/operations';
import { type ExportBlocker, YearExportSheet } from './YearExportSheet';

interface ReportSheetProps {
  onReviewFailedChanges(): void;
  onClose(): void;
}

export function ReportSheet({ onReviewFailedChanges, onClose }: ReportSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { shareOwnReport } = useFileExports();
  const failedChangeCount = useStore(useTraveler().recordStore, ({ operations }) =>
    countUnsyncedChanges(operations.filter(({ failure }) => failure)),
  );

  function findBlocker(): ExportBlocker | undefined {
    if (failedChangeCount > 0) {
      return {
        message: `${formatCount(failedChangeCount, 'change')} couldn't be synced, so the report would be incomplete.`,
        action: { label: 'Review', onPress: onReviewFailedChanges },
      };
    }
    return isOnline ? undefined : { message: 'Reconnect to make a report.' };
  }

  return (
    <YearExportSheet
      title="Residency report"
      description="A PDF for your preparer or an auditor: days in each state, a calendar, a daily log and every trip."
      blocker={findBlocker()}
      onExport={shareOwnReport}
      onClose={onClose}
    />
  );
}
