export * from './RefreshErrorBanner';
