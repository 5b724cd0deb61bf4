import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, type CalendarDate } from '../../domain/calendarDate';
import type { DateRange } from '../../domain/dateRange';
import { IconButton } from '../IconButton';

interface StepperProps {
  unit: 'month' | 'year';
  range: DateRange;
  allowedRange: DateRange;
  /** Receives the date just before or just after `range`. */
  onStep(date: CalendarDate): void;
  children: ReactNode;
}

export function Stepper({
  unit,
  range,
  allowedRange,
  onStep,
  children,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={`Previous ${unit}`}
        variant="plain"
        isDisabled={range.startDate <= allowedRange.startDate}
        onPress={() => onStep(addDays(range.startDate, -1))}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={`Next ${unit}`}
        variant="plain"
        isDisabled={range.endDate >= allowedRange.endDate}
        onPress={() => onStep(addDays(range.endDate, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
