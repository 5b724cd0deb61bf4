import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Columns } from '../../components/Columns';
import { DateField, MIN_DATE_FIELD_WIDTH } from '../../components/DateField';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { FieldError } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { type CalendarDate, getLaterDate } from '../../domain/calendarDate';
import { countDays, type DateRange } from '../../domain/dateRange';
import { formatCount } from '../../domain/text';
import type { DateRangeForm } from './useDateRangeForm';

interface DateRangeScreenProps {
  title: string;
  form: DateRangeForm;
  allowedRange: DateRange;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that starts with the two date fields of `form`, whose order it keeps valid. */
export function DateRangeScreen({
  title,
  form,
  allowedRange,
  footer,
  children,
}: DateRangeScreenProps): ReactElement {
  const navigation = useNavigation();
  const { range, setRange, errorMessage } = form;
  const dayCount = countDays(range);

  function selectStartDate(startDate: CalendarDate): void {
    setRange({
      startDate,
      endDate: dayCount === 1 ? startDate : getLaterDate(startDate, range.endDate),
    });
  }

  return (
    <Screen
      title={title}
      subtitle={`${formatCount(dayCount, 'day')} selected`}
      onBack={navigation.goBack}
      footer={footer}>
      <Columns minColumnWidth={MIN_DATE_FIELD_WIDTH}>
        <DateField
          label="Start date"
          value={range.startDate}
          allowedRange={allowedRange}
          onChange={selectStartDate}
        />
        <DateField
          label="End date"
          value={range.endDate}
          allowedRange={{ startDate: range.startDate, endDate: allowedRange.endDate }}
          hasError={errorMessage !== undefined}
          onChange={endDate => setRange({ ...range, endDate })}
        />
      </Columns>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {children}
      <DiscardChangesGuard
        hasChanges={form.hasUnsavedChanges}
        message="The dates you chose won't be logged."
      />
    </Screen>
  );
}
