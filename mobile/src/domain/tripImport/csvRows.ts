import Papa from 'papaparse';
import { findColumns } from './columns';
import { InvalidFileError } from './errors';
import { MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from './importFile';

const DELIMITERS = [',', ';', '\t', '|'];
// Excel hides a first line such as "sep=;", so it has no row number.
const PREAMBLE_PATTERN = /^\uFEFF*(?:"?sep=(.)"?(?:\r\n|\r|\n))?/i;
const SAMPLE_LENGTH = 32_768;
const SAMPLE_ROW_COUNT = 50;
// Leaves room for titles, totals and repeated headers, which the row limit does not count.
const MAX_SCANNED_ROW_COUNT = MAX_ROW_COUNT * 2;
// Bounds the rescans: from each unclosed quote, papaparse can read to the end of the text.
const MAX_QUOTE_ERROR_COUNT = 200;

export interface CsvRow {
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

interface Dialect {
  delimiter: string;
  newline: '\r' | '\n';
}

function countHeaderColumns(sample: string, dialect: Dialect): number {
  const { data: rows } = Papa.parse<string[]>(sample, { ...dialect, preview: SAMPLE_ROW_COUNT });
  return Math.max(0, ...rows.map(cells => findColumns(cells).size));
}

/** Splitting at LF also reads CRLF and a mix of both: the CR is trimmed with the last cell. */
function detectNewline(sample: string): Dialect['newline'] {
  const unquotedText = sample.replace(/"[^"]*"/g, '');
  const [firstLineBreak = '\n'] = /[\r\n]+/.exec(unquotedText) ?? [];
  return firstLineBreak.includes('\n') ? '\n' : '\r';
}

/** papaparse infers a delimiter from row lengths, which a title or a decimal comma distorts. */
function detectDialect(text: string, delimiters: readonly string[]): Dialect {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const newline = detectNewline(sample);
  const columnCounts = delimiters.map(delimiter =>
    countHeaderColumns(sample, { delimiter, newline }),
  );
  return { delimiter: delimiters[columnCounts.indexOf(Math.max(...columnCounts))], newline };
}

/** Returns the rows that are not empty. After an unclosed quote, it resumes on the next line. */
export function readCsvRows(fileText: string): CsvRow[] {
  const [preamble = '', declaredDelimiter] = PREAMBLE_PATTERN.exec(fileText) ?? [];
  const csvText = fileText.slice(preamble.length);
  const dialect = detectDialect(csvText, declaredDelimiter ? [declaredDelimiter] : DELIMITERS);
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let quoteErrorCount = 0;

  /** Appends to `rows`, and returns the text after the line of the first quote error. */
  function readUntilQuoteError(text: string): string {
    let rowOffset = 0;
    let unreadText = '';
    Papa.parse<string[]>(text, {
      ...dialect,
      // Fast mode splits the whole text before the first step can refuse it.
      fastMode: false,
      step: ({ data: cells, errors, meta }, parser) => {
        const hasQuoteError = errors.length > 0;
        rowNumber += 1;
        if (cells.join('').trim() !== '') {
          rows.push({ rowNumber, cells, hasQuoteError });
        }
        if (rows.length > MAX_SCANNED_ROW_COUNT) {
          throw new InvalidFileError(TOO_MANY_ROWS_MESSAGE);
        }
        if (hasQuoteError) {
          quoteErrorCount += errors.length;
          unreadText = text.slice(text.indexOf(dialect.newline, rowOffset) + 1);
          parser.abort();
        }
        rowOffset = meta.cursor;
      },
    });
    return unreadText;
  }

  let remainingText = csvText + dialect.newline;
  while (remainingText !== '') {
    if (quoteErrorCount > MAX_QUOTE_ERROR_COUNT) {
      throw new InvalidFileError(
        `Many rows, such as row ${rowNumber}, have a quotation mark (") out of place. Remove those marks and choose the file again.`,
        rowNumber,
      );
    }
    remainingText = readUntilQuoteError(remainingText);
  }
  return rows;
}
