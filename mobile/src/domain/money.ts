import { formatInteger } from './text';

const CENTS_PER_DOLLAR = 100;
const DOLLAR_AMOUNT_PATTERN = /^\$?\s*([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** Returns the cents in an amount such as "1,234.5" or "$1234.50", or null for any other text. */
export function parseCents(text: string): number | null {
  const [, dollars = '', cents = ''] = DOLLAR_AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (dollars === '' && cents === '') {
    return null;
  }
  return Number(dollars.replaceAll(',', '') + cents.padEnd(2, '0'));
}

/** "8,250.00" */
export function formatAmount(cents: number): string {
  const fraction = String(cents % CENTS_PER_DOLLAR).padStart(2, '0');
  return `${formatInteger(Math.floor(cents / CENTS_PER_DOLLAR))}.${fraction}`;
}

/** "$8,250" or "$8,250.50" */
export function formatDollars(cents: number): string {
  return `$${formatAmount(cents).replace(/\.00$/, '')}`;
}
