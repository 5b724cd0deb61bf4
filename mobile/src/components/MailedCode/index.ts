export * from './CodeSentCard';
export * from './ResendCodeButton';
