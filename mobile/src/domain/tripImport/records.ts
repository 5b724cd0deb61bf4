import { removeFormulaGuard } from '../formulaGuard';
import { SUMMARY_HEADER } from '../tripExport';
import { type ColumnName, findColumns } from './columns';
import type { CsvRow } from './csvRows';
import { type DateCell, isDateCell, readDateCell } from './dateCell';
import { InvalidFileError } from './errors';
import { type Header, parseHeader, validateHeader } from './header';
import { MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from './importFile';

const DATE_HINT_PATTERN = /\d\D+\d/;
const TOTAL_LABEL_PATTERN = /^(grand |sub-?)?totals?\b|\btotals?:?$|^sum:?$/i;
const SUMMARY_ROW_PATTERN = /^[a-z]{2},\d+,\d+,[a-z]+$/;
const NO_HEADER_MESSAGE =
  'This file has no row of column names that Stayline knows. Add one above your trips, with “Start date”, “End date” and “State”.';

/** A row that should describe a trip, with the nearest header above it. */
export interface TripRecord extends CsvRow {
  header: Header;
}

function getRawCell({ cells, header }: TripRecord, columnName: ColumnName): string {
  const index = header.columns.get(columnName);
  return index === undefined ? '' : (cells[index] ?? '');
}

/** Returns the trimmed cell, or '' when the column or the cell is missing. */
export function getCell(record: TripRecord, columnName: ColumnName): string {
  return getRawCell(record, columnName).trim();
}

export function getFreeText(record: TripRecord, columnName: ColumnName): string | null {
  const cell = getRawCell(record, columnName);
  return removeFormulaGuard(record.header.isExport ? cell : cell.trim()) || null;
}

export function readDateCells(record: TripRecord): [start: DateCell, end: DateCell] {
  return [readDateCell(getCell(record, 'startDate')), readDateCell(getCell(record, 'endDate'))];
}

/** True for a row of totals, and for a row of the summary block of an export. */
function isAggregateRow({ cells }: CsvRow): boolean {
  const values = cells.map(cell => cell.trim().toLowerCase()).filter(value => value !== '');
  const line = values.join(',');
  return (
    line === SUMMARY_HEADER.join(',') ||
    SUMMARY_ROW_PATTERN.test(line) ||
    (TOTAL_LABEL_PATTERN.test(values[0]) && !values.some(isDateCell))
  );
}

/** Omits titles, headers and totals. A later header replaces the columns of an earlier one. */
export function listTripRecords(rows: readonly CsvRow[]): TripRecord[] {
  const records: TripRecord[] = [];
  let header: Header | null = null;
  for (const row of rows) {
    if (!header) {
      header = parseHeader(row);
      continue;
    }
    const record: TripRecord = { ...row, header };
    if (DATE_HINT_PATTERN.test(getCell(record, 'startDate'))) {
      records.push(record);
      continue;
    }
    // A note such as "Arrival" names one column; a header names several.
    const laterHeader = findColumns(row.cells).size > 1 ? parseHeader(row) : null;
    if (laterHeader) {
      header = laterHeader;
    } else if (!isAggregateRow(row)) {
      records.push(record);
    }
  }
  if (!header) {
    throw new InvalidFileError(NO_HEADER_MESSAGE);
  }
  if (records.length > MAX_ROW_COUNT) {
    throw new InvalidFileError(TOO_MANY_ROWS_MESSAGE);
  }
  new Set(records.map(record => record.header)).forEach(validateHeader);
  return records;
}
