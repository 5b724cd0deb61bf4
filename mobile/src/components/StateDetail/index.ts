export * from './StateDetail';
