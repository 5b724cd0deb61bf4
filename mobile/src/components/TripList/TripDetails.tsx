import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TripFields } from '../../domain/trip';
import { compareTripDetails, listTripDetails } from '../../domain/tripFormat';
import { fonts, spacing, useTheme } from '../../theme';
import { List } from '../List';
import { Text } from '../Text';

interface TripDetailsProps {
  trip: TripFields;
  /** Limits the rows to the state, the dates and the differences from this version. */
  comparedTrip?: TripFields;
}

export function TripDetails({ trip, comparedTrip }: TripDetailsProps): ReactElement {
  const { tones } = useTheme();
  const details = comparedTrip ? compareTripDetails(trip, comparedTrip) : listTripDetails(trip);
  return (
    <List>
      {details.map(({ label, value, isDifferent }) => (
        <View key={label} accessible style={styles.row}>
          <Text variant="caption" style={styles.label}>
            {isDifferent ? `${label} · differs` : label}
          </Text>
          <Text color={isDifferent ? tones.warning.text : undefined} style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { textTransform: 'lowercase' },
  value: { flexShrink: 1, fontFamily: fonts.medium },
});
