export * from './YearOverview';
