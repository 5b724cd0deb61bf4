import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusTag } from '../../components/StatusTag';
import { Text } from '../../components/Text';
import { formatDateRangeWithYear } from '../../domain/dateFormat';
import { countDays } from '../../domain/dateRange';
import { formatDollars } from '../../domain/money';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { PURPOSE_LABELS, type TripFields } from '../../domain/trip';
import type { StateDayCount } from '../../domain/tripImport';
import { useRecords } from '../../hooks/useTraveler';
import { spacing, statusTones } from '../../theme';
import type { PreviewEntry } from './previewItems';

function DayCountRow({
  state,
  dayCount,
  addedDayCount,
  thresholdDays,
  status,
}: StateDayCount): ReactElement {
  const { homeState } = useRecords();
  return (
    <View accessible style={styles.dayCountRow}>
      <View style={styles.line}>
        <Text variant="rowTitle">
          {STATE_NAMES[state]}
          {state === homeState && ' · Home'}
        </Text>
        <StatusTag status={status} />
      </View>
      <ProgressBar
        value={dayCount}
        tentativeValue={addedDayCount}
        maximum={thresholdDays}
        tone={statusTones[status]}
      />
      <View style={styles.line}>
        <Text variant="caption">
          {dayCount} of {formatCount(thresholdDays, 'day')}
        </Text>
        <Text variant="caption">
          {addedDayCount > 0 ? `+${formatCount(addedDayCount, 'day')}` : 'no change'}
        </Text>
      </View>
    </View>
  );
}

function describeTrip(trip: TripFields, showsPurpose: boolean): string {
  return [
    formatCount(countDays(trip), 'day'),
    showsPurpose && PURPOSE_LABELS[trip.purpose],
    trip.incomeCents !== null && formatDollars(trip.incomeCents),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface PreviewRowProps {
  entry: PreviewEntry;
  showsPurpose: boolean;
}

export function PreviewRow({ entry, showsPurpose }: PreviewRowProps): ReactElement {
  if ('rowNumber' in entry) {
    return (
      <ListRow
        icon={CircleAlert}
        title={`Row ${entry.rowNumber}`}
        description={entry.message}
        isDestructive
      />
    );
  }
  if ('dayCount' in entry) {
    return <DayCountRow {...entry} />;
  }
  if ('state' in entry) {
    return (
      <ListRow
        leading={<Badge content={entry.state} tone="neutral" />}
        title={entry.city ? `${entry.city}, ${entry.state}` : STATE_NAMES[entry.state]}
        description={formatDateRangeWithYear(entry)}
        caption={describeTrip(entry, showsPurpose)}
      />
    );
  }
  return (
    <ListRow
      leading={<Badge content={Globe} tone="info" />}
      title="Abroad"
      description={formatDateRangeWithYear(entry)}
      caption={formatCount(countDays(entry), 'day')}
    />
  );
}

const styles = StyleSheet.create({
  dayCountRow: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
