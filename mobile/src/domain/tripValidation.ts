import { addYears, type CalendarDate, isCalendarDate } from './calendarDate';
import { countDays, type DateRange } from './dateRange';
import { formatAmount } from './money';
import type { StateCode } from './states';
import { countCharacters } from './text';
import type { TripFields } from './trip';

export const MAX_NOTES_LENGTH = 500;
const MAX_CITY_LENGTH = 100;
export const MAX_TRIP_DAYS = 366;
const MAX_INCOME_CENTS = 10_000_000_000;
const EARLIEST_TRIP_DATE = '1970-01-01';
// NUL and lone surrogates, which the server's database cannot store.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

export interface TripDraft extends Omit<TripFields, 'state'> {
  state: StateCode | null;
}

/** Maps each invalid field to a message for the user. A valid trip has no entry. */
export type TripErrors = Partial<Record<keyof TripFields, string>>;

export function getAllowedDateRange(today: CalendarDate): DateRange {
  return { startDate: EARLIEST_TRIP_DATE, endDate: addYears(today, 1) };
}

function omitEmptyErrors(errors: TripErrors): TripErrors {
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}

function findDateError(date: CalendarDate, allowedRange: DateRange): string | undefined {
  if (!isCalendarDate(date)) {
    return 'Choose a date.';
  }
  if (date < allowedRange.startDate) {
    return "Dates can't be before 1970.";
  }
  return date > allowedRange.endDate ? "Dates can't be more than 1 year in the future." : undefined;
}

function findSpanError(range: DateRange): string | undefined {
  if (range.endDate < range.startDate) {
    return 'The end date must be on or after the start date.';
  }
  return countDays(range) > MAX_TRIP_DAYS
    ? `A trip can last at most ${MAX_TRIP_DAYS} days. Split it in two.`
    : undefined;
}

function findIncomeError(incomeCents: number): string | undefined {
  return incomeCents < 0 || incomeCents > MAX_INCOME_CENTS
    ? `Enter an amount from $0 to $${formatAmount(MAX_INCOME_CENTS)}.`
    : undefined;
}

function findTextError(text: string, maxLength: number): string | undefined {
  if (countCharacters(text) > maxLength) {
    return `Use at most ${maxLength} characters.`;
  }
  return UNSTORABLE_CHARACTER_PATTERN.test(text)
    ? "This contains a character that can't be saved."
    : undefined;
}

/** The date rules that trips and days abroad share. */
export function validateDateRange(range: DateRange, today: CalendarDate): TripErrors {
  const allowedRange = getAllowedDateRange(today);
  return omitEmptyErrors({
    startDate: findDateError(range.startDate, allowedRange),
    endDate: findDateError(range.endDate, allowedRange) ?? findSpanError(range),
  });
}

export function validateTrip(draft: TripDraft, today: CalendarDate): TripErrors {
  return omitEmptyErrors({
    state: draft.state ? undefined : 'Choose a state.',
    city: findTextError(draft.city ?? '', MAX_CITY_LENGTH),
    ...validateDateRange(draft, today),
    incomeCents: findIncomeError(draft.incomeCents ?? 0),
    notes: findTextError(draft.notes ?? '', MAX_NOTES_LENGTH),
  });
}
