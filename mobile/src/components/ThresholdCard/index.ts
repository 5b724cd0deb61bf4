export * from './ThresholdCard';
