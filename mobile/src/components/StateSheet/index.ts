export * from './StateSheet';
export * from './NoStateMatch';
