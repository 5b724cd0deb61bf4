import type { ReactElement } from 'react';
import { formatCount } from '../../domain/text';
import { useFileExports } from '../../hooks/useFileExports';
import { useSyncState } from '../../hooks/useSyncState';
import { type ExportBlocker, YearExportSheet } from './YearExportSheet';

interface ReportSheetProps {
  onReviewFailedChanges(): void;
  onClose(): void;
}

export function ReportSheet({ onReviewFailedChanges, onClose }: ReportSheetProps): ReactElement {
  const { isOnline, rejectedChangeCount } = useSyncState();
  const { shareOwnReport } = useFileExports();

  function findBlocker(): ExportBlocker | undefined {
    if (rejectedChangeCount > 0) {
      return {
        message: `${formatCount(rejectedChangeCount, 'change')} didn't sync, so the report would be incomplete.`,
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
