import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { countDistinctDays } from '../../domain/dateRange';
import { formatCount } from '../../domain/text';
import { getAllowedDateRange } from '../../domain/tripValidation';
import { useToday } from '../../hooks/useToday';
import { useRecords } from '../../hooks/useTraveler';
import type { StackScreenProps } from '../routes';
import { DateRangeScreen } from './DateRangeScreen';
import { useCalendarActions } from './useCalendarActions';
import { useDateRangeForm } from './useDateRangeForm';

export function AbroadEditorScreen({ route }: StackScreenProps<'AbroadEditor'>): ReactElement {
  const { initialDate } = route.params;
  const today = useToday();
  const form = useDateRangeForm({ startDate: initialDate, endDate: initialDate });
  const { addAbroadPeriod } = useCalendarActions(form.markSaved);
  const tripDayCount = countDistinctDays(useRecords().trips, form.range);

  return (
    <DateRangeScreen
      title="Days abroad"
      form={form}
      allowedRange={getAllowedDateRange(today)}
      footer={
        <Button
          label="Save days abroad"
          isDisabled={form.errorMessage !== undefined}
          onPress={() => addAbroadPeriod(form.range)}
        />
      }>
      <Text variant="secondary">
        Log past or planned days outside the 50 states and DC. They count for no state. The days you
        leave and return also need a trip in the state you were in.
      </Text>
      {tripDayCount > 0 && (
        <Banner
          tone="info"
          icon={Info}
          title={`Overlaps your trips on ${formatCount(tripDayCount, 'day')}`}
          message="A day with a trip still counts for its state. Edit the trip if you weren't there."
        />
      )}
    </DateRangeScreen>
  );
}
