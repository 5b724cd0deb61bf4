import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatDateRange } from '../../domain/dateFormat';
import { countDays } from '../../domain/dateRange';
import type { ResidencyStatus } from '../../domain/residencyStatus';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { PURPOSE_LABELS } from '../../domain/trip';
import { spacing, statusTones, useTheme } from '../../theme';
import { Badge } from '../Badge';
import { Text } from '../Text';
import { getTripAnnotation, type ListedTrip } from './tripRowText';

const MIN_TITLE_WIDTH = 100;

export interface TripRowContentProps {
  trip: ListedTrip;
  today: CalendarDate;
  /** The status of the trip's state, which colors the badge. */
  status?: ResidencyStatus;
}

export function TripRowContent({ trip, today, status }: TripRowContentProps): ReactElement {
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const annotation = getTripAnnotation(trip, today);
  const syncColors = {
    pending: tones.neutral.text,
    failed: tones.danger.text,
    conflict: tones.warning.text,
  };
  return (
    <View style={styles.row}>
      <Badge content={trip.state} tone={status ? statusTones[status] : 'neutral'} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="rowTitle"
            numberOfLines={2}
            style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            {trip.city ?? STATE_NAMES[trip.state]}
          </Text>
          <Text variant="rowTitle">{formatCount(countDays(trip), 'day')}</Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption">
            {formatDateRange(trip)} · {PURPOSE_LABELS[trip.purpose]}
          </Text>
          {annotation !== undefined && (
            <Text variant="caption" color={trip.sync && syncColors[trip.sync.status]}>
              {annotation}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
