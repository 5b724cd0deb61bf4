export * from './TextField';
export * from './FormTextField';
export * from './fieldPresets';
