const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** "5,000" */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** "1 day" or "2 days" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Counts Unicode code points, as the server does. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
