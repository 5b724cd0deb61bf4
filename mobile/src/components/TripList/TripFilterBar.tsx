import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CalendarDate, getYear } from '../../domain/calendarDate';
import { listYears } from '../../domain/dateRange';
import { STATE_NAMES, type StateCode } from '../../domain/states';
import type { Stay } from '../../domain/trip';
import { listRecentStates, type TripFilters } from '../../domain/tripHistory';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { StateSheet } from '../StateSheet';
import { YearPicker } from '../YearPicker';

const ALL_STATES_LABEL = 'All states';

interface TripFilterBarProps {
  trips: readonly Stay[];
  today: CalendarDate;
  filters: TripFilters;
  onChange(filters: TripFilters): void;
}

export function TripFilterBar({
  trips,
  today,
  filters,
  onChange,
}: TripFilterBarProps): ReactElement {
  const { year, state } = filters;
  const [isStateSheetOpen, setIsStateSheetOpen] = useState(false);
  const currentYear = getYear(today);
  const years = useMemo(
    () => [null, ...listYears(trips, [currentYear, year ?? currentYear])],
    [trips, currentYear, year],
  );

  function selectState(selectedState: StateCode | null): void {
    setIsStateSheetOpen(false);
    onChange({ year, state: selectedState });
  }

  return (
    <View style={styles.bar}>
      <YearPicker
        years={years}
        year={year}
        onChange={selectedYear => onChange({ year: selectedYear, state })}
      />
      <Chip
        name="State filter"
        value={state ? STATE_NAMES[state] : ALL_STATES_LABEL}
        onPress={() => setIsStateSheetOpen(true)}
      />
      {isStateSheetOpen && (
        <StateSheet
          title="Filter by state"
          value={state}
          priorityStates={listRecentStates(trips)}
          emptyOption={{ label: ALL_STATES_LABEL, onSelect: () => selectState(null) }}
          onSelect={selectState}
          onClose={() => setIsStateSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
