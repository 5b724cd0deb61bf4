import { buildDate, type CalendarDate, getDaysInMonth } from '../calendarDate';
import { MONTH_NAMES } from '../dateFormat';
import { InvalidRowError, quoteCell } from './errors';
import type { AmbiguousDate, DateOrder } from './types';

const MAX_DATE_LENGTH = 60;
const TWO_DIGIT_YEAR_PIVOT = 70;
const NUMERIC_DATE_PATTERN = /^\d+[-/.]\d+[-/.]\d+$/;
const WEEKDAY_PATTERN = /^'?(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+)?/;
const TIME_PATTERN =
  /(?:t|,?\s+(?:at\s+)?)\d{1,2}(?::\d\d[\d:.]*(?:\s*[ap]\.?m\.?)?|\s*[ap]\.?m\.?)\s*(?:z|utc|[a-z]{1,3}t)?\s*(?:[+-][\d:]+)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})([-/. ])(\d{1,2}|[a-z]+)\2(\d{1,2})$/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2}|[a-z]+)[-/.\s]+(\d{1,2}|[a-z]+)[-/.,'\s]+(\d{4}|\d\d)$/;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b(?: of)?/;
// A serial number is not converted: its epoch is 1900 or 1904, depending on the workbook.
const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;
const ORDER_LABELS: Record<DateOrder, string> = { monthFirst: 'month', dayFirst: 'day' };

/** A cell's date in each order: null where it has none, and equal where order does not matter. */
export interface DateCell extends Record<DateOrder, CalendarDate | null> {
  text: string;
  /** True when the text has the form of a date, even one such as February 30. */
  hasDateFormat: boolean;
}

/** Returns 0 for a word that is not a month. */
function parseMonth(text: string): number {
  const isAbbreviationOf = (name: string): boolean =>
    text.length >= 3 && name.toLowerCase().startsWith(text);
  return Number(text) || MONTH_NAMES.findIndex(isAbbreviationOf) + 1;
}

function parseYear(text: string): number {
  const year = Number(text);
  return text.length > 2 ? year : year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function parseDateParts(yearText: string, monthText: string, dayText: string): CalendarDate | null {
  const year = parseYear(yearText);
  const month = parseMonth(monthText);
  const day = Number(dayText);
  const isValid = month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
  return isValid ? buildDate(year, month, day) : null;
}

/** A time is dropped without conversion: the date counts as the traveler wrote it. */
function normalizeDateText(text: string): string {
  // Most cells need none of the replacements, which are slow without a JIT compiler.
  if (NUMERIC_DATE_PATTERN.test(text)) {
    return text;
  }
  return text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_PATTERN, '$1-$2-$3');
}

export function readDateCell(text: string): DateCell {
  const dateText = text.length > MAX_DATE_LENGTH ? '' : normalizeDateText(text);
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(dateText);
  if (yearFirstMatch) {
    const [, year, , month, day] = yearFirstMatch;
    const date = parseDateParts(year, month, day);
    return { text, hasDateFormat: true, monthFirst: date, dayFirst: date };
  }
  const yearLastMatch = YEAR_LAST_PATTERN.exec(dateText);
  if (!yearLastMatch) {
    return { text, hasDateFormat: false, monthFirst: null, dayFirst: null };
  }
  const [, firstPart, secondPart, year] = yearLastMatch;
  const monthFirst = parseDateParts(year, firstPart, secondPart);
  const dayFirst = parseDateParts(year, secondPart, firstPart);
  if (/[a-z]/.test(dateText)) {
    const date = monthFirst ?? dayFirst;
    return { text, hasDateFormat: true, monthFirst: date, dayFirst: date };
  }
  return { text, hasDateFormat: true, monthFirst, dayFirst };
}

export function isDateCell(cell: string): boolean {
  return readDateCell(cell.trim()).hasDateFormat;
}

/** Returns the order that a file's dates prove, or else a date that depends on the order. */
export function detectDateOrder(cells: readonly DateCell[]): DateOrder | AmbiguousDate {
  const monthFirstCount = cells.filter(cell => cell.monthFirst && !cell.dayFirst).length;
  const dayFirstCount = cells.filter(cell => cell.dayFirst && !cell.monthFirst).length;
  const provenOrderCount = [monthFirstCount, dayFirstCount].filter(count => count > 0).length;
  if (provenOrderCount !== 1) {
    for (const { text, monthFirst, dayFirst } of cells) {
      if (monthFirst && dayFirst && monthFirst !== dayFirst) {
        return { text, monthFirst, dayFirst };
      }
    }
  }
  return dayFirstCount > monthFirstCount ? 'dayFirst' : 'monthFirst';
}

/** Returns the cell's date, or throws InvalidRowError. `label` names the cell to the user. */
export function resolveDate(cell: DateCell, dateOrder: DateOrder, label: string): CalendarDate {
  const date = cell[dateOrder];
  if (date) {
    return date;
  }
  if (cell.text === '') {
    throw new InvalidRowError(`The ${label} is empty. Fill it in, even for a one-day trip.`);
  }
  const subject = `The ${label} ${quoteCell(cell.text)}`;
  if (cell.monthFirst || cell.dayFirst) {
    throw new InvalidRowError(
      `${subject} doesn't have the ${ORDER_LABELS[dateOrder]} first, like the rest of the file. Swap its day and month.`,
    );
  }
  if (SERIAL_NUMBER_PATTERN.test(cell.text)) {
    throw new InvalidRowError(
      `${subject} was saved as a number. Format that column as dates and save the file again.`,
    );
  }
  throw new InvalidRowError(
    cell.hasDateFormat
      ? `${subject} isn't on the calendar. Check its day and month.`
      : `${subject} isn't a full date. Write the month, day and year, like Mar 17, 2026.`,
  );
}
