import type { ReactElement } from 'react';
import { useFileExports } from '../../hooks/useFileExports';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import { type ExportBlocker, YearExportSheet } from './YearExportSheet';

export function ExportCsvSheet({ onClose }: { onClose(): void }): ReactElement {
  const records = useRecords();
  const { syncWorker } = useTraveler();
  const { shareTripsCsv } = useFileExports();
  const firstSyncBlocker: ExportBlocker = {
    message: "Your saved trips haven't reached this phone yet. Connect to load them.",
    action: { label: 'Retry', onPress: syncWorker.syncNow },
  };

  return (
    <YearExportSheet
      title="Export CSV"
      description="A spreadsheet of one year's trips, with your days in each state."
      blocker={records.hasCompletedFirstSync ? undefined : firstSyncBlocker}
      onExport={year => shareTripsCsv(records, year)}
      onClose={onClose}
    />
  );
}
