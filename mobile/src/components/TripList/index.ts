export * from './TripDetails';
export * from './TripList';
export * from './TripRow';
