const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** "5,000" */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** "day" or "days" */
export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 day" or "2 days" */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatInteger(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** Counts Unicode code points, as the server does. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
