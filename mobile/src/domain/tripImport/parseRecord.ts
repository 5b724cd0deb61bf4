import type { DateRange } from '../dateRange';
import type { TripFields } from '../trip';
import { type TripErrors, validateDateRange, validateTrip } from '../tripValidation';
import { type DateCell, resolveDate } from './dateCell';
import { InvalidRowError, quoteCell } from './errors';
import { parseIncomeCell } from './incomeCell';
import { isForeignCountry, parseLocationCell, parseStateCell } from './locationCells';
import { parsePurposeCell } from './purposeCell';
import { getCell, getFreeText, type TripRecord } from './records';
import type { DateOrder, ImportOptions } from './types';

const SPLIT_AMOUNT_PATTERN = /\d,\d{2,3}(\.\d+)?\s*$/;

export interface RecordOptions extends ImportOptions {
  dateOrder: DateOrder;
  fileHasDecimalComma: boolean;
}

/** Empty extra cells are harmless, unless an unquoted "5,755.00" moved an empty cell there. */
function hasShiftedCells({ cells, header }: TripRecord): boolean {
  if (cells.length <= header.cells.length) {
    return false;
  }
  const incomeIndex = header.columns.get('income');
  const hasSplitAmount =
    incomeIndex !== undefined &&
    SPLIT_AMOUNT_PATTERN.test(`${cells[incomeIndex]},${cells[incomeIndex + 1]}`);
  return hasSplitAmount || cells.slice(header.cells.length).some(cell => cell.trim() !== '');
}

function assertWellFormed(record: TripRecord): void {
  if (record.hasQuoteError) {
    throw new InvalidRowError(
      'A cell starts with a quotation mark (") but doesn\'t end with one. Remove the mark or close it.',
    );
  }
  if (hasShiftedCells(record)) {
    throw new InvalidRowError(
      `This row has ${record.cells.length} cells, but the row of column names has ${record.header.cells.length}. Put quotation marks around any value with a comma in it, or name the extra column.`,
    );
  }
  const duration = getCell(record, 'duration');
  if (record.header.isDaily && parseFloat(duration) > 1) {
    throw new InvalidRowError(
      `This row has one date but a length of ${quoteCell(duration)}. Add an “End date” column.`,
    );
  }
}

/** Throws the editor's messages, each after the cell that it is about. */
function assertNoErrors(errors: TripErrors, record: TripRecord): void {
  if (Object.keys(errors).length === 0) {
    return;
  }
  const describeError = (message: string | undefined, label: string, cell: string): string[] =>
    message ? [`Check the ${label} ${quoteCell(cell)}. ${message}`] : [];
  const messages = [
    ...(errors.startDate
      ? describeError(errors.startDate, 'date', getCell(record, 'startDate'))
      : describeError(errors.endDate, 'date', getCell(record, 'endDate'))),
    ...describeError(errors.city, 'city', getCell(record, 'city') || getCell(record, 'location')),
    ...describeError(errors.incomeCents, 'income', getCell(record, 'income')),
    ...describeError(errors.notes, 'note', getCell(record, 'notes')),
  ];
  throw new InvalidRowError(messages.join(' '));
}

export function hasStateColumn({ header }: TripRecord): boolean {
  return header.columns.has('state') || header.columns.has('location');
}

function parseLocation(
  record: TripRecord,
  { defaultState }: RecordOptions,
): Pick<TripFields, 'state' | 'city'> {
  if (defaultState && !hasStateColumn(record)) {
    return { state: defaultState, city: null };
  }
  const location = getFreeText(record, 'location');
  return location && !record.header.columns.has('state')
    ? parseLocationCell(location)
    : { state: parseStateCell(getCell(record, 'state')), city: location };
}

/** Returns a trip, or the dates alone for days abroad. Throws InvalidRowError. */
export function parseRecord(
  record: TripRecord,
  [startCell, endCell]: readonly DateCell[],
  options: RecordOptions,
): TripFields | DateRange {
  const { today, dateOrder, fileHasDecimalComma } = options;
  assertWellFormed(record);
  const startDate = resolveDate(
    startCell,
    dateOrder,
    record.header.isDaily ? 'date' : 'start date',
  );
  const endDate = resolveDate(endCell, dateOrder, 'end date');
  if (isForeignCountry(getCell(record, 'country'), getCell(record, 'state'))) {
    assertNoErrors(validateDateRange({ startDate, endDate }, today), record);
    return { startDate, endDate };
  }
  const { state, city } = parseLocation(record, options);
  const trip: TripFields = {
    state,
    startDate,
    endDate,
    city: getFreeText(record, 'city') ?? city,
    purpose: parsePurposeCell(getCell(record, 'purpose')),
    incomeCents: parseIncomeCell(getCell(record, 'income'), fileHasDecimalComma),
    notes: getFreeText(record, 'notes'),
    source: 'manual',
  };
  assertNoErrors(validateTrip(trip, today), record);
  return trip;
}
