export * from './InlineNote';
