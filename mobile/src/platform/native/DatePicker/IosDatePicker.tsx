import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  buildDate,
  getDayOfMonth,
  getDaysInMonth,
  getMonth,
  getYear,
  type CalendarDate,
} from '../../../domain/calendarDate';
import type { DatePickerProps } from '../../services';
import { buildPickerOptions, clampDate, getPickedDate, type DateBounds } from './pickerDates';

/**
 * UIDatePicker reports a tap and a turn of its month and year wheel with the same event. The wheel
 * changes the month and keeps the day, as far as the month's length and `bounds` allow.
 */
function isWheelChange(fromDate: CalendarDate, toDate: CalendarDate, bounds: DateBounds): boolean {
  const year = getYear(toDate);
  const month = getMonth(toDate);
  if (year === getYear(fromDate) && month === getMonth(fromDate)) {
    return false;
  }
  const dayOfMonth = Math.min(getDayOfMonth(fromDate), getDaysInMonth(year, month));
  return toDate === clampDate(buildDate(year, month, dayOfMonth), bounds);
}

export function IosDatePicker(props: DatePickerProps): ReactElement {
  const [highlightedDate, setHighlightedDate] = useState(clampDate(props.value, props));

  function handleChange(date: CalendarDate): void {
    setHighlightedDate(date);
    if (!isWheelChange(highlightedDate, date, props)) {
      props.onSelect(date);
    }
  }

  return props.renderSheet(
    <DateTimePicker
      {...buildPickerOptions(highlightedDate, props)}
      display="inline"
      accentColor={props.accentColor}
      onValueChange={(_event, instant) => handleChange(getPickedDate(instant, props))}
      style={styles.calendar}
    />,
    highlightedDate,
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
