import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';
import { ApiError } from '../../api/apiError';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button, type ButtonProps } from '../../components/Button';
import { type Option, OptionList } from '../../components/OptionList';
import { Text } from '../../components/Text';
import { getYear } from '../../domain/calendarDate';
import { listYears } from '../../domain/dateRange';
import { filterByYear } from '../../domain/dayCounts';
import { formatCount } from '../../domain/text';
import type { TravelLog } from '../../domain/travelLog';
import type { ExportResult } from '../../hooks/useFileExports';
import { useToday } from '../../hooks/useToday';
import { useRecords } from '../../hooks/useTraveler';
import { UnsyncedChangesError } from '../../sync/flushQueue';
import { useTheme } from '../../theme';

/** Why the export is disabled, and what the user can do about it. */
export interface ExportBlocker {
  message: string;
  action?: ButtonProps;
}

interface YearExportSheetProps {
  title: string;
  description: string;
  blocker?: ExportBlocker;
  onExport(year: number): Promise<ExportResult>;
  onClose(): void;
}

function listYearOptions(
  { trips, abroadPeriods }: TravelLog,
  currentYear: number,
): Option<number>[] {
  return listYears([...trips, ...abroadPeriods], [currentYear]).map(year => ({
    value: year,
    label: String(year),
    caption: formatCount(filterByYear(trips, year).length, 'trip'),
  }));
}

/** Returns the latest year up to `currentYear` that has a trip. */
function getDefaultYear({ trips }: TravelLog, currentYear: number): number {
  return listYears(trips).find(year => year <= currentYear) ?? currentYear;
}

function describeExportError(error: unknown): string {
  if (error instanceof UnsyncedChangesError) {
    return `${formatCount(error.changeCount, 'change')} on this phone couldn't be sent, so the file would be incomplete. Check your connection and try again.`;
  }
  return error instanceof ApiError
    ? error.message
    : "The file couldn't be shared. Check that this phone has free space and try again.";
}

export function YearExportSheet({
  title,
  description,
  blocker,
  onExport,
  onClose,
}: YearExportSheetProps): ReactElement {
  const { colors } = useTheme();
  const records = useRecords();
  const currentYear = getYear(useToday());
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const yearOptions = useMemo(() => listYearOptions(records, currentYear), [records, currentYear]);
  const defaultYear = useMemo(() => getDefaultYear(records, currentYear), [records, currentYear]);
  const year = selectedYear ?? defaultYear;

  async function exportYear(): Promise<void> {
    setErrorMessage(null);
    try {
      // After a cancellation, onClose would close whichever sheet is open by then.
      if ((await onExport(year)) === 'completed') {
        onClose();
      }
    } catch (error) {
      setErrorMessage(describeExportError(error));
    }
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== null && !blocker && (
            <Banner tone="danger" icon={CircleAlert} message={errorMessage} />
          )}
          <Button label={`Export ${year}`} isDisabled={Boolean(blocker)} onPress={exportYear} />
        </>
      }>
      {blocker ? (
        <Banner tone="warning" icon={TriangleAlert} {...blocker} />
      ) : (
        <Text color={colors.textSecondary}>{description}</Text>
      )}
      <OptionList options={yearOptions} value={year} onSelect={setSelectedYear} />
    </BottomSheet>
  );
}
