export * from './FormScreen';
