export * from './Field';
export * from './useInputBoxStyle';
