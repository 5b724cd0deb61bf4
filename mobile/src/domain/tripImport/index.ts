export { findImportFileError, UNREADABLE_FILE_MESSAGE } from './importFile';
export { parseTripsCsv, parseTripsCsvInChunks } from './parseTripsCsv';
export { type ImportPlan, planImport, type StateDayCount } from './planImport';
export type { AmbiguousDate, DateOrder, ImportOptions, ParsedImport, RowError } from './types';
