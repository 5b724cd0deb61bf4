// The system pickers exchange instants. They run in UTC, at noon, so that the phone's time zone
// and time of day cannot shift a date.

import { getEarlierDate, getLaterDate, type CalendarDate } from '../../../domain/calendarDate';
import type { DatePickerProps } from '../../services';

export type DateBounds = Pick<DatePickerProps, 'minimumDate' | 'maximumDate'>;

interface PickerOptions {
  mode: 'date';
  timeZoneName: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

function getUtcNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function clampDate(date: CalendarDate, bounds: DateBounds): CalendarDate {
  return getEarlierDate(getLaterDate(date, bounds.minimumDate), bounds.maximumDate);
}

export function buildPickerOptions(value: CalendarDate, bounds: DateBounds): PickerOptions {
  return {
    mode: 'date',
    timeZoneName: 'UTC',
    value: getUtcNoon(clampDate(value, bounds)),
    minimumDate: getUtcNoon(bounds.minimumDate),
    maximumDate: getUtcNoon(bounds.maximumDate),
  };
}

/** Android's dialog applies `bounds` in the phone's time zone, so it can offer one day too many. */
export function getPickedDate(instant: Date, bounds: DateBounds): CalendarDate {
  return clampDate(instant.toISOString().slice(0, 10), bounds);
}
