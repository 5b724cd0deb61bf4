import { type ReactElement, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Columns } from '../../components/Columns';
import { DateField, type DateFieldHandle, MIN_DATE_FIELD_WIDTH } from '../../components/DateField';
import { FieldError } from '../../components/Field';
import type { CalendarDate } from '../../domain/calendarDate';
import type { DateRange } from '../../domain/dateRange';
import { getAllowedDateRange } from '../../domain/tripValidation';
import { useToday } from '../../hooks/useToday';
import type { TripForm } from './useTripForm';

interface DateFieldsProps {
  form: TripForm;
  /** True for a saved or prefilled trip. */
  hasInitialEndDate: boolean;
}

/** Until the end date is chosen, it follows the start date and its picker opens next. */
export function DateFields({ form, hasInitialEndDate }: DateFieldsProps): ReactElement {
  const { control, formState } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const [isEndDateChosen, setIsEndDateChosen] = useState(hasInitialEndDate);
  const endFieldRef = useRef<DateFieldHandle>(null);
  const allowedRange = getAllowedDateRange(useToday());
  const { errors } = formState;
  const errorMessage = (errors.startDate ?? errors.endDate)?.message;

  function setDateRange(range: DateRange): void {
    form.setValue('startDate', range.startDate, { shouldDirty: true });
    form.setValue('endDate', range.endDate, { shouldDirty: true });
    form.trigger(['startDate', 'endDate']);
  }

  function selectStartDate(date: CalendarDate): void {
    setDateRange({ startDate: date, endDate: isEndDateChosen && endDate > date ? endDate : date });
    if (!isEndDateChosen) {
      endFieldRef.current?.openPicker();
    }
  }

  function selectEndDate(date: CalendarDate): void {
    setDateRange({ startDate, endDate: date });
    setIsEndDateChosen(true);
  }

  return (
    <>
      <Columns minColumnWidth={MIN_DATE_FIELD_WIDTH}>
        <DateField
          label="Start date"
          value={startDate}
          allowedRange={allowedRange}
          hasError={Boolean(errors.startDate)}
          onChange={selectStartDate}
        />
        <DateField
          ref={endFieldRef}
          label="End date"
          value={endDate}
          allowedRange={allowedRange}
          hasError={Boolean(errors.endDate)}
          onChange={selectEndDate}
        />
      </Columns>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </>
  );
}
