export * from './ToggleRow';
