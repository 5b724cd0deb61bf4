import type { CalendarDate } from '../calendarDate';
import type { DateRange } from '../dateRange';
import type { StateCode } from '../states';
import type { TripFields } from '../trip';

export type DateOrder = 'monthFirst' | 'dayFirst';

export interface ImportOptions {
  today: CalendarDate;
  dateOrder?: DateOrder;
  /** Applies only to a file with no state column. */
  defaultState?: StateCode;
}

export interface RowError {
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: number;
  message: string;
}

/** A cell's text, and the date that it means in each order. */
export interface AmbiguousDate extends Record<DateOrder, CalendarDate> {
  text: string;
}

export interface ParsedImport {
  trips: TripFields[];
  abroadPeriods: DateRange[];
  errors: RowError[];
  /** When false, every trip has the purpose 'personal'. */
  hasPurposeColumn: boolean;
  /** When set, the lists are empty: ask the user, then parse again with this option. */
  requiredOption?: 'dateOrder' | 'defaultState';
  /** Set when `requiredOption` is 'dateOrder'. */
  ambiguousDate?: AmbiguousDate;
  /** Set when the whole file is refused. `errors` then holds the same message alone. */
  fileError?: string;
}
