export * from './YearPicker';
