export * from './ReconnectBanner';
