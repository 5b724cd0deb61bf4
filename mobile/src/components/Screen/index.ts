export * from './useScrollProps';
export * from './Screen';
