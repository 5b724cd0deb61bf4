import { removeFormulaGuard } from '../formulaGuard';
import { STATUS_LABELS } from '../residencyStatus';
import { SUMMARY_HEADER } from '../tripExport';
import { type ColumnName, findColumns } from './columns';
import type { CsvRow } from './csvRows';
import { type DateCell, isDateCell, readDateCell } from './dateCell';
import { InvalidFileError } from './errors';
import { type Header, parseHeader, validateHeader } from './header';
import { MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from './importFile';
import { findState } from './locationCells';

const DATE_HINT_PATTERN = /\d\D+\d|^\d{5}/;
const TOTAL_LABEL_PATTERN = /^(grand |sub-?)?totals?\b|\btotals?:?$|^sum:?$/i;
const NO_BREAK_SPACE_PATTERN = /[\u00A0\u202F]/g;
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
  const text = record.header.isExport ? cell : cell.trim().replace(NO_BREAK_SPACE_PATTERN, ' ');
  return removeFormulaGuard(text) || null;
}

export function readDateCells(record: TripRecord): [start: DateCell, end: DateCell] {
  const startCell = readDateCell(getCell(record, 'startDate'));
  return [startCell, record.header.isDaily ? startCell : readDateCell(getCell(record, 'endDate'))];
}

/** True for totals, for the summary block of an export, and for a template's unused row. */
function isAuxiliaryRow(record: TripRecord): boolean {
  const values = record.cells.map(cell => cell.trim().toLowerCase()).filter(value => value !== '');
  if (record.hasQuoteError || values.some(isDateCell)) {
    return false;
  }
  return (
    TOTAL_LABEL_PATTERN.test(values[0]) ||
    SUMMARY_HEADER.every(name => values.includes(name)) ||
    values.some(value => Object.hasOwn(STATUS_LABELS, value)) ||
    [...record.header.columns.keys()].every(name => name === 'duration' || !getCell(record, name))
  );
}

/** Sorting a whole sheet moves its header below the trips, which must not pass for a title. */
function listRecordsAbove(header: Header, rows: readonly CsvRow[]): TripRecord[] {
  return rows
    .filter(row => row.rowNumber < header.rowNumber)
    .map(row => ({ ...row, header }))
    .filter(
      record => isDateCell(getCell(record, 'startDate')) && findState(getCell(record, 'state')),
    );
}

/** Omits titles, headers and totals. A later header replaces the columns of an earlier one. */
export function listTripRecords(rows: readonly CsvRow[]): TripRecord[] {
  let records: TripRecord[] = [];
  let header: Header | null = null;
  for (const row of rows) {
    if (!header) {
      header = parseHeader(row);
      records = header ? listRecordsAbove(header, rows) : [];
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
    } else if (!isAuxiliaryRow(record)) {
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
