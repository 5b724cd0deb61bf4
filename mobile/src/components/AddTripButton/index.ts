export * from './AddTripButton';
