export {
  countAdditions,
  describeAdditions,
  findTripLimitError,
  type ImportAdditions,
  SAVE_CHUNK_SIZE,
} from './additions';
export { planImportWithPurpose } from './chosenPurpose';
export { findImportFileError, MAX_ROW_COUNT, UNREADABLE_FILE_MESSAGE } from './importFile';
export { parseTripsCsv, parseTripsCsvInChunks } from './parseTripsCsv';
export { type ImportPlan, planImport, type StateDayCount } from './planImport';
export type { AmbiguousDate, DateOrder, ImportOptions, ParsedImport, RowError } from './types';
