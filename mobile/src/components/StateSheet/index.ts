export * from './StateSheet';
