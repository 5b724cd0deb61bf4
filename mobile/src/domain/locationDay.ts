import type { CalendarDate } from './calendarDate';
import type { StateCode } from './states';

/** A date on which tracking found the phone in a state. It counts only through a trip. */
export interface LocationDay {
  id: string;
  date: CalendarDate;
  state: StateCode;
  /** True once the day became a trip or was dismissed. It never returns to false. */
  confirmed: boolean;
}

/** A traveler has one LocationDay per key, whichever device detected it. */
export function getLocationDayKey({ date, state }: Pick<LocationDay, 'date' | 'state'>): string {
  return `${date}:${state}`;
}
