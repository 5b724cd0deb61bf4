import { TRIPS_HEADER } from '../tripExport';
import { type ColumnIndexes, findColumns, normalizeHeading } from './columns';
import type { CsvRow } from './csvRows';
import { isDateCell } from './dateCell';
import { InvalidFileError, quoteCell } from './errors';

export interface Header extends CsvRow {
  columns: ColumnIndexes;
  /** True when each row has one date, which `columns` gives as both its start and its end. */
  isDaily: boolean;
  /** True for the app's own export, where spaces around a city or a note are part of it. */
  isExport: boolean;
}

/** Returns null unless `row` names a date column. A row that also has a date in it is a title. */
export function parseHeader(row: CsvRow): Header | null {
  const columns = findColumns(row.cells);
  const startIndex = columns.get('startDate') ?? columns.get('date');
  if (startIndex === undefined || row.hasQuoteError || row.cells.some(isDateCell)) {
    return null;
  }
  const isDaily = !columns.has('startDate') && !columns.has('endDate');
  columns.set('startDate', startIndex);
  if (isDaily) {
    columns.set('endDate', startIndex);
  }
  const isExport = TRIPS_HEADER.every((name, index) => row.cells[index]?.startsWith(name));
  return { ...row, columns, isDaily, isExport };
}

/** Throws InvalidFileError when reading rows under `header` would need a guess. */
export function validateHeader({ cells, columns, rowNumber }: Header): void {
  const headings = cells.map(normalizeHeading);
  for (const index of columns.values()) {
    if (headings.indexOf(headings[index]) !== index) {
      throw new InvalidFileError(
        `Row ${rowNumber} has two columns named ${quoteCell(cells[index])}. Rename or remove one of them.`,
        rowNumber,
      );
    }
  }
  if (!columns.has('endDate')) {
    throw new InvalidFileError(
      `Row ${rowNumber} has a column for start dates but none for end dates. Name that column “End date”. If each row is one day, name the start column “Date”.`,
      rowNumber,
    );
  }
}
