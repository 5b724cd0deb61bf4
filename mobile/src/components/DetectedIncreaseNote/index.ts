export * from './DetectedIncreaseNote';
