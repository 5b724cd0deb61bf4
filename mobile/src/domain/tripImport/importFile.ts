import { formatInteger } from '../text';
import { TRIPS_HEADER } from '../tripExport';

export const MAX_ROW_COUNT = 5000;
const MAX_FILE_MEGABYTES = 2;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|numbers|ods)$/i;
const ZIP_SIGNATURE = 'PK\x03\x04';
const REPLACEMENT_CHARACTER = '\uFFFD';
const EXPORT_HEADER_LINE = TRIPS_HEADER.map(name => `"${name}"`).join(',');

export const UNREADABLE_FILE_MESSAGE =
  'Stayline can\'t read this file. Open it in your spreadsheet app, save it as "CSV UTF-8", and choose that copy.';
export const TOO_MANY_ROWS_MESSAGE = `This file has more than ${formatInteger(MAX_ROW_COUNT)} rows. Split it into smaller files and import each one.`;
const FILE_TOO_LARGE_MESSAGE = `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files and import each one.`;

/** Returns the reason to refuse a picked file without reading it. */
export function findImportFileError(file: {
  fileName: string;
  sizeBytes: number;
}): string | undefined {
  if (WORKBOOK_NAME_PATTERN.test(file.fileName)) {
    return UNREADABLE_FILE_MESSAGE;
  }
  return file.sizeBytes > MAX_FILE_BYTES ? FILE_TOO_LARGE_MESSAGE : undefined;
}

export function findImportTextError(text: string): string | undefined {
  // A UTF-16 code unit takes at least one byte in UTF-8.
  if (text.length > MAX_FILE_BYTES) {
    return FILE_TOO_LARGE_MESSAGE;
  }
  // In an export, U+FFFD is part of a saved note and does not indicate a decoding failure.
  const hasDecodingError =
    text.includes(REPLACEMENT_CHARACTER) && !text.includes(EXPORT_HEADER_LINE);
  return hasDecodingError || text.startsWith(ZIP_SIGNATURE) || text.includes('\0')
    ? UNREADABLE_FILE_MESSAGE
    : undefined;
}
