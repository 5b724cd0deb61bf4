import type { DateRange } from '../dateRange';
import type { TripFields } from '../trip';
import { readCsvRows } from './csvRows';
import { type DateCell, detectDateOrder } from './dateCell';
import { InvalidFileError, InvalidRowError } from './errors';
import { findImportTextError } from './importFile';
import { hasDecimalComma } from './incomeCell';
import { mergeAbroadDays, mergeTripDays } from './mergeDays';
import { hasStateColumn, parseRecord, type RecordOptions } from './parseRecord';
import { getCell, listTripRecords, readDateCells, type TripRecord } from './records';
import type { ImportOptions, ParsedImport, RowError } from './types';

const CHUNK_ROW_COUNT = 250;
const DATE_PASS_PROGRESS = 0.25;

/** Yields its progress, from 0 to 1, before each chunk of rows. */
type ChunkedTask<Result> = Generator<number, Result, void>;

function buildResult(fields: Partial<ParsedImport>): ParsedImport {
  return { trips: [], abroadPeriods: [], errors: [], hasPurposeColumn: false, ...fields };
}

function* readAllDateCells(records: readonly TripRecord[]): ChunkedTask<DateCell[][]> {
  const dateCells: DateCell[][] = [];
  for (let index = 0; index < records.length; index += CHUNK_ROW_COUNT) {
    yield (DATE_PASS_PROGRESS * index) / records.length;
    dateCells.push(...records.slice(index, index + CHUNK_ROW_COUNT).map(readDateCells));
  }
  return dateCells;
}

function* parseRecords(
  records: readonly TripRecord[],
  dateCells: readonly DateCell[][],
  options: RecordOptions,
): ChunkedTask<Partial<ParsedImport>> {
  const trips: TripFields[] = [];
  const tripDays: TripFields[] = [];
  const abroadPeriods: DateRange[] = [];
  const abroadDays: DateRange[] = [];
  const errors: RowError[] = [];
  for (const [index, record] of records.entries()) {
    if (index % CHUNK_ROW_COUNT === 0) {
      yield DATE_PASS_PROGRESS + ((1 - DATE_PASS_PROGRESS) * index) / records.length;
    }
    try {
      const entry = parseRecord(record, dateCells[index], options);
      if ('state' in entry) {
        (record.header.isDaily ? tripDays : trips).push(entry);
      } else {
        (record.header.isDaily ? abroadDays : abroadPeriods).push(entry);
      }
    } catch (error) {
      if (!(error instanceof InvalidRowError)) {
        throw error;
      }
      errors.push({ rowNumber: record.rowNumber, message: error.message });
    }
  }
  return {
    trips: [...trips, ...mergeTripDays(tripDays, options.today)],
    abroadPeriods: [...abroadPeriods, ...mergeAbroadDays(abroadDays, options.today)],
    errors,
  };
}

function readRecords(text: string): TripRecord[] | InvalidFileError {
  const textError = findImportTextError(text);
  try {
    return textError ? new InvalidFileError(textError) : listTripRecords(readCsvRows(text));
  } catch (error) {
    if (error instanceof InvalidFileError) {
      return error;
    }
    throw error;
  }
}

function* parseFile(text: string, options: ImportOptions): ChunkedTask<ParsedImport> {
  const records = readRecords(text);
  if (records instanceof InvalidFileError) {
    const { rowNumber, message } = records;
    return buildResult({ errors: [{ rowNumber, message }], fileError: message });
  }
  const hasPurposeColumn = records.some(record => record.header.columns.has('purpose'));
  const dateCells = yield* readAllDateCells(records);
  const dateOrder = options.dateOrder ?? detectDateOrder(dateCells.flat());
  if (typeof dateOrder !== 'string') {
    return buildResult({ hasPurposeColumn, requiredOption: 'dateOrder', ambiguousDate: dateOrder });
  }
  if (!options.defaultState && !records.every(hasStateColumn)) {
    return buildResult({ hasPurposeColumn, requiredOption: 'defaultState' });
  }
  const fileHasDecimalComma = records.some(record => hasDecimalComma(getCell(record, 'income')));
  const recordOptions = { ...options, dateOrder, fileHasDecimalComma };
  const entries = yield* parseRecords(records, dateCells, recordOptions);
  return buildResult({ hasPurposeColumn, ...entries });
}

export function parseTripsCsv(text: string, options: ImportOptions): ParsedImport {
  const task = parseFile(text, options);
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Gives the result of `parseTripsCsv`, and lets the screen render between chunks of rows. */
export async function parseTripsCsvInChunks(
  text: string,
  options: ImportOptions,
  onProgress: (fraction: number) => void,
): Promise<ParsedImport> {
  const task = parseFile(text, options);
  let step = task.next();
  while (!step.done) {
    onProgress(step.value);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    step = task.next();
  }
  return step.value;
}
