export * from './DiscardChangesGuard';
